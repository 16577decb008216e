/** Any other valid number pays. */
export const TEST_CARDS = {
  pays: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  bankConfirmation: '4000000000003220',
  slow: '4000000000000077',
  answerLostAfterCharging: '4000000000000259',
  errorBeforeCharging: '4000000000000119',
}
