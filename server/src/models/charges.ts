import type { Order } from '@saoek/domain'
import type { Db } from '../lib/db'
import { ORDER, type OrderRow } from './orders'

/** Records the attempt before the gateway is called. Of simultaneous callers, one gets the order. */
export async function beginCharge(
  db: Db,
  userId: string,
  id: string,
  card: Order['card'],
): Promise<OrderRow | undefined> {
  const { rows } = await db.query<OrderRow>(
    `UPDATE orders SET payment_state = 'confirming', charge_tries = charge_tries + 1, card = $3,
       charge_started_at = now(), follow_up_at = now() + interval '3 seconds'
     WHERE id = $2 AND user_id = $1 AND status = 'pending_payment'
       AND payment_state = 'not_charged' AND expires_at > now()
     RETURNING ${ORDER}`,
    [userId, id, card],
  )
  return rows[0]
}

/**
 * Claims the orders whose charge or refund is due another question, and sets the time of the next:
 * the older the charge, the longer the wait. One that the gateway has not heard of for a day is over.
 */
export async function claimFollowUps(db: Db): Promise<OrderRow[]> {
  const { rows } = await db.query<OrderRow>(
    `UPDATE orders SET follow_up_at = now() + CASE
       WHEN refund_state = 'pending' THEN least(10 * 2 ^ least(refund_failures, 9), 3600) * interval '1 second'
       WHEN payment_state <> 'not_charged' OR charge_started_at > now() - interval '1 day'
         THEN greatest((now() - charge_started_at) / 20, interval '2 seconds') END
     WHERE id IN (
       SELECT id FROM orders WHERE follow_up_at <= now()
       ORDER BY follow_up_at LIMIT 20 FOR UPDATE SKIP LOCKED)
     RETURNING ${ORDER}`,
  )
  return rows
}

export async function countRefundFailure(db: Db, id: string): Promise<void> {
  await db.query('UPDATE orders SET refund_failures = refund_failures + 1 WHERE id = $1', [id])
}
