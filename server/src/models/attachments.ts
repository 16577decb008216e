import type { Db } from '../lib/db'

export async function markAttached(db: Db, ids: string[], uploaderId: string): Promise<void> {
  await db.query('UPDATE files SET attached = true WHERE id = ANY($1) AND owner_id = $2', [
    ids,
    uploaderId,
  ])
}

export async function handOverFiles(db: Db, ids: string[], ownerId: string): Promise<void> {
  await db.query('UPDATE files SET owner_id = $2 WHERE id = ANY($1)', [ids, ownerId])
}

/** Gives up the uploads of forms that were never sent. A private file with no owner is removed. */
export async function disownAbandonedUploads(db: Db): Promise<void> {
  await db.query(
    `UPDATE files SET owner_id = NULL
     WHERE NOT attached AND NOT public AND created_at < now() - interval '90 days'`,
  )
}
