import type { Db } from '../lib/db'

export async function queueMail(db: Db, orderId: string): Promise<void> {
  await db.query('INSERT INTO mail_outbox (order_id) VALUES ($1)', [orderId])
}

/** Claiming a mail also sets its next try, in case this server dies or the mail server refuses. */
export async function claimDueMail(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ orderId: string }>(
    `UPDATE mail_outbox SET tries = tries + 1, send_at = now() + interval '2 minutes'
     WHERE order_id IN (
       SELECT order_id FROM mail_outbox WHERE send_at <= now()
       ORDER BY send_at LIMIT 10 FOR UPDATE SKIP LOCKED)
     RETURNING order_id AS "orderId"`,
  )
  return rows.map(({ orderId }) => orderId)
}

export async function postponeMail(db: Db, orderId: string): Promise<void> {
  await db.query(
    `UPDATE mail_outbox SET send_at = now() + 5 * 2 ^ least(tries, 9) * interval '1 second'
     WHERE order_id = $1`,
    [orderId],
  )
}

export async function removeMail(db: Db, orderId: string): Promise<void> {
  await db.query('DELETE FROM mail_outbox WHERE order_id = $1', [orderId])
}
