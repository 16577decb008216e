export { REPOSITORY } from '../../scripts/exportApp'

export const DEV_PORT = process.env.PORT || '4000'
