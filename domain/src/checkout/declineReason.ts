import { z } from 'zod'

export const DeclineReason = z.enum([
  'declined',
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'confirmation_failed',
])
export type DeclineReason = z.infer<typeof DeclineReason>
