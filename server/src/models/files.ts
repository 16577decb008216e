import type { StoredFile } from '@saoek/domain'
import type { Db } from '../lib/db'

export interface FileRow extends Omit<StoredFile, 'url'> {
  ownerId: string | null
  isPublic: boolean
}

export async function insertFile(db: Db, file: FileRow): Promise<void> {
  await db.query(
    `INSERT INTO files (id, owner_id, public, name, media_type, thumbhash)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [file.id, file.ownerId, file.isPublic, file.name, file.contentType, file.thumbhash],
  )
}

/** In the order of `ids`, leaving out those that are gone. */
export async function findFiles(db: Db, ids: string[]): Promise<FileRow[]> {
  if (ids.length === 0) return []
  const { rows } = await db.query<FileRow>(
    `SELECT id, owner_id AS "ownerId", public AS "isPublic", name, media_type AS "contentType",
       thumbhash
     FROM unnest($1::uuid[]) WITH ORDINALITY AS wanted (id, place) JOIN files USING (id)
     WHERE public OR owner_id IS NOT NULL
     ORDER BY place`,
    [ids],
  )
  return rows
}

export async function findOwnerlessFileIds(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    'SELECT id FROM files WHERE owner_id IS NULL AND NOT public',
  )
  return rows.map(({ id }) => id)
}

export async function deleteFile(db: Db, id: string): Promise<void> {
  await db.query('DELETE FROM files WHERE id = $1', [id])
}

export async function readLinkSecret(db: Db): Promise<string> {
  const { rows } = await db.query<{ value: string }>(
    `SELECT value FROM secrets WHERE name = 'links'`,
  )
  return rows[0].value
}
