import { z } from 'zod'
import { endpoint, Moment, pageOf, PageQuery } from '../common'

/** A `reversal` above 0 gives back points that were used, and one below takes back earned ones. */
export const PointsReason = z.enum(['purchase', 'redeem_order', 'redeem_reward', 'reversal'])
export type PointsReason = z.infer<typeof PointsReason>

export const PointsEntry = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  delta: z.int(),
  reason: PointsReason,
  refId: z.uuid(),
  createdAt: Moment,
})
export type PointsEntry = z.infer<typeof PointsEntry>

export const listPoints = endpoint({
  method: 'get',
  path: '/points',
  summary: 'My points history, newest first. The balance is on the profile',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(PointsEntry),
})
