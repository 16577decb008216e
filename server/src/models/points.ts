import type { PageOf, PageQuery, PointsEntry, PointsPurse } from '@saoek/domain'
import type { Db, Tx } from '../lib/db'
import { pageOf } from '../lib/paging'

/** Every change to an account's orders or points takes this lock first, so they run in turn. */
export async function lockPurse(tx: Tx, userId: string): Promise<PointsPurse> {
  const { rows } = await tx.query<PointsPurse>(
    `SELECT points_balance AS balance, points_owed AS owed FROM accounts
     WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  )
  return rows[0] ?? { balance: 0, owed: 0 }
}

export async function savePurse(
  tx: Tx,
  userId: string,
  { balance, owed }: PointsPurse,
): Promise<void> {
  const sql = 'UPDATE accounts SET points_balance = $2, points_owed = $3 WHERE id = $1'
  await tx.query(sql, [userId, balance, owed])
}

export async function insertPointsEntry(
  tx: Tx,
  entry: Omit<PointsEntry, 'id' | 'createdAt'>,
): Promise<void> {
  await tx.query(
    'INSERT INTO points_entries (user_id, delta, reason, ref_id) VALUES ($1, $2, $3, $4)',
    [entry.userId, entry.delta, entry.reason, entry.refId],
  )
}

export function pageOfPoints(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<PageOf<PointsEntry>> {
  const listing = {
    select: 'id, user_id AS "userId", delta, reason, ref_id AS "refId", created_at AS "createdAt"',
    from: 'points_entries',
    where: 'user_id = $1',
    values: [userId],
    orderBy: ['position'],
    descending: true,
  }
  return pageOf(db, listing, page)
}
