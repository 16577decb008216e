import { purseAfter } from '@saoek/domain'
import { refuseCheckout } from '../i18n/checkout'
import type { Tx } from '../lib/db'
import { insertPointsEntry, lockPurse, savePurse } from '../models/points'

// These three are the only writers of a balance, and each keeps it equal to the sum of its entries.

export async function spendPoints(
  tx: Tx,
  userId: string,
  points: number,
  reason: 'redeem_order' | 'redeem_reward',
  refId: string,
): Promise<void> {
  if (points === 0) return
  const purse = await lockPurse(tx, userId)
  if (points > purse.balance) throw refuseCheckout(422, 'not_enough_points', purse.balance)
  await savePurse(tx, userId, purseAfter(purse, -points))
  await insertPointsEntry(tx, { userId, delta: -points, reason, refId })
}

/** What an earlier reversal left owing comes out of the credit, as an entry of its own. */
export async function creditPoints(
  tx: Tx,
  userId: string,
  points: number,
  reason: 'purchase' | 'reversal',
  refId: string,
): Promise<void> {
  if (points === 0) return
  const before = await lockPurse(tx, userId)
  const after = purseAfter(before, points)
  await savePurse(tx, userId, after)
  await insertPointsEntry(tx, { userId, delta: points, reason, refId })
  const repaid = before.owed - after.owed
  if (repaid > 0) await insertPointsEntry(tx, { userId, delta: -repaid, reason: 'reversal', refId })
}

/** Takes back earned points as far as the balance goes. The rest is owed. */
export async function reversePoints(
  tx: Tx,
  userId: string,
  points: number,
  refId: string,
): Promise<void> {
  if (points === 0) return
  const before = await lockPurse(tx, userId)
  const after = purseAfter(before, -points)
  await savePurse(tx, userId, after)
  await insertPointsEntry(tx, {
    userId,
    delta: after.balance - before.balance,
    reason: 'reversal',
    refId,
  })
}
