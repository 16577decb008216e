import pg from 'pg'
import type { Db } from '../lib/db'

// These hold credentials and copies of replies, which say nothing of the person.
const PLUMBING_TABLES = ['sessions', 'idempotency_keys']

const OWNED_THROUGH_A_PARENT = {
  messages: `SELECT messages.* FROM messages JOIN threads ON threads.id = thread_id
    WHERE user_id = $1 ORDER BY thread_id, seq`,
  milestones:
    'SELECT milestones.* FROM milestones JOIN jobs ON jobs.id = job_id WHERE user_id = $1',
}

/** A person's rows in every table that has a `user_id`, so that no new table is forgotten. */
export async function readPersonalRows(db: Db, userId: string): Promise<Record<string, unknown[]>> {
  const { rows: tables } = await db.query<{ name: string }>(
    `SELECT table_name::text AS name FROM information_schema.columns
     WHERE table_schema = current_schema() AND column_name = 'user_id'
       AND table_name::text <> ALL($1)
     ORDER BY 1`,
    [PLUMBING_TABLES],
  )
  const rowsByTable: Record<string, unknown[]> = {}
  for (const { name } of tables) {
    const sql = `SELECT * FROM ${pg.escapeIdentifier(name)} WHERE user_id = $1`
    rowsByTable[name] = (await db.query(sql, [userId], { replan: true })).rows
  }
  for (const [name, sql] of Object.entries(OWNED_THROUGH_A_PARENT))
    rowsByTable[name] = (await db.query(sql, [userId])).rows
  return rowsByTable
}

export async function findPrivateFileIds(db: Db, ownerId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'SELECT id FROM files WHERE owner_id = $1 AND NOT public ORDER BY created_at',
    [ownerId],
  )
  return rows.map(({ id }) => id)
}

export async function deleteAccountRow(db: Db, userId: string): Promise<void> {
  // The inbox of each advisor who ever held a thread quotes what this person wrote.
  await db.query(
    `DELETE FROM notifications USING threads
     WHERE threads.user_id = $1 AND target_id = threads.id::text`,
    [userId],
  )
  await db.query('DELETE FROM accounts WHERE id = $1', [userId])
}
