import type { Db } from '../lib/db'

export async function listHomeownerIds(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT id FROM accounts WHERE role = 'homeowner' FOR KEY SHARE`,
  )
  return rows.map(({ id }) => id)
}
