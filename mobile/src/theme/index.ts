export * from './measures'
export * from './palette'
export * from './styles'
export * from './type'
