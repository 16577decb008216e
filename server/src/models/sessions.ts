import type { Db } from '../lib/db'
import type { Account } from '../lib/sessionCache'

export async function insertSession(db: Db, userId: string, tokenHash: string): Promise<void> {
  await db.query(`INSERT INTO sessions VALUES ($1, $2, now() + interval '90 days')`, [
    tokenHash,
    userId,
  ])
}

export async function findSessionAccount(db: Db, tokenHash: string): Promise<Account | undefined> {
  const { rows } = await db.query<Account>(
    `SELECT id, role, token_hash AS "tokenHash" FROM sessions JOIN accounts ON id = user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  )
  return rows[0]
}

/** One session of an account or, with no hash, all of them. Returns the hashes deleted. */
export async function deleteSessions(db: Db, userId: string, hash?: string): Promise<string[]> {
  const { rows } = await db.query<{ hash: string }>(
    `DELETE FROM sessions WHERE user_id = $1 AND token_hash = COALESCE($2, token_hash)
     RETURNING token_hash AS hash`,
    [userId, hash],
  )
  return rows.map((row) => row.hash)
}

export async function deleteExpiredSessions(db: Db): Promise<void> {
  await db.query('DELETE FROM sessions WHERE expires_at < now()')
}
