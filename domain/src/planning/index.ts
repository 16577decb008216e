export * from './budget'
