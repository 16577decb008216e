export * from './declineReason'
