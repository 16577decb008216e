import type { Request } from 'express'
import { refuse } from '../i18n/frame'
import type { Database, Db, Tx } from './db'
import { sha256 } from './hash'

interface KeyedCall {
  account: { id: string }
  body: unknown
  req: Request
}

/**
 * Runs `work` in a transaction, once for each `Idempotency-Key` of an account and route. A repeat
 * waits for the first and gets its reply. A failure rolls the key back, so it can be tried again.
 */
export function once<Reply>(
  db: Database,
  { account, body, req }: KeyedCall,
  work: (tx: Tx) => Promise<Reply>,
): Promise<Reply> {
  const header = req.get('Idempotency-Key')
  if (!header) return db.transaction(work)
  const key = [account.id, `${req.method} ${req.route.path}`, sha256(header)]
  const requestHash = sha256(JSON.stringify([req.params, body]))
  const sameKey = 'user_id = $1 AND route = $2 AND key = $3'

  return db.transaction(async (tx) => {
    const claim = await tx.query(
      `INSERT INTO idempotency_keys (user_id, route, key, request_hash) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [...key, requestHash],
    )
    if (claim.rowCount === 1) {
      const reply = await work(tx)
      const saved = [...key, JSON.stringify(reply)]
      await tx.query(`UPDATE idempotency_keys SET reply = $4 WHERE ${sameKey}`, saved)
      return reply
    }
    const { rows } = await tx.query<{ reply: Reply }>(
      `SELECT reply FROM idempotency_keys WHERE ${sameKey} AND request_hash = $4`,
      [...key, requestHash],
    )
    if (!rows[0]) throw refuse(422, 'idempotency_key_reused')
    return rows[0].reply
  })
}

export async function forgetOldKeys(db: Db): Promise<void> {
  await db.query(`DELETE FROM idempotency_keys WHERE created_at < now() - interval '7 days'`)
}
