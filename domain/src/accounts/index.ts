export * from '../wire/accounts'
export * from '../wire/notifications'
export * from '../wire/uploads'
