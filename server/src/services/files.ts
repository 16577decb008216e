import { randomUUID } from 'node:crypto'
import { parse } from 'node:path'
import type { StoredFile } from '@saoek/domain'
import { refuseFile } from '../i18n/files'
import type { Db } from '../lib/db'
import { DESIGN_KINDS, identifyFile, PHOTO_KINDS } from '../lib/fileKinds'
import type { FileStore } from '../lib/fileStore'
import { cleanPhoto, thumbhashOf } from '../lib/pictures'
import type { ReceivedFile } from '../lib/receiveFile'
import { writeWhole } from '../lib/writeWhole'
import {
  deleteFile,
  findFiles,
  findOwnerlessFileIds,
  insertFile,
  type FileRow,
} from '../models/files'

/** The backend itself, or `{ db: tx, files }` inside a transaction. */
export interface FileAccess {
  db: Db
  files: FileStore
}

function linked(files: FileStore, row: FileRow): StoredFile {
  const { id, name, contentType, thumbhash } = row
  return { id, url: files.linkTo(id, row.isPublic), name, contentType, thumbhash }
}

export async function storeFile(
  { db, files }: FileAccess,
  upload: ReceivedFile,
  holder: Pick<FileRow, 'ownerId' | 'isPublic'>,
  photoOnly = false,
): Promise<StoredFile> {
  const accepted = holder.isPublic || photoOnly ? PHOTO_KINDS : [...PHOTO_KINDS, ...DESIGN_KINDS]
  const { isPhoto, mediaType } = await identifyFile(upload, accepted)
  const bytes = isPhoto ? await cleanPhoto(upload) : upload.bytes
  const row: FileRow = {
    ...holder,
    id: randomUUID(),
    name: isPhoto ? `${parse(upload.name).name}.jpg` : upload.name,
    contentType: mediaType,
    thumbhash: isPhoto ? await thumbhashOf(bytes) : null,
  }
  await writeWhole(files.pathOf(row.id, row.isPublic), bytes)
  await insertFile(db, row)
  return linked(files, row)
}

/** Fresh links, in the order of `ids`. The caller has checked that the reader may see them. */
export async function linkFiles({ db, files }: FileAccess, ids: string[]): Promise<StoredFile[]> {
  return (await findFiles(db, ids)).map((row) => linked(files, row))
}

async function requireFiles(
  { db, files }: FileAccess,
  ids: string[],
  field: string,
  allowed: (row: FileRow) => boolean,
): Promise<StoredFile[]> {
  const rows = (await findFiles(db, ids)).filter(allowed)
  if (rows.length < ids.length) throw refuseFile(422, 'file_not_found').at(field)
  return rows.map((row) => linked(files, row))
}

/** Refuses `field` unless every id is a private upload of this account. */
export function requireOwnFiles(
  access: FileAccess,
  ownerId: string,
  ids: string[],
  field: string,
): Promise<StoredFile[]> {
  return requireFiles(access, ids, field, (row) => row.ownerId === ownerId && !row.isPublic)
}

/** Refuses `field` unless every id is a public picture. Their links never change. */
export function requirePublicPictures(
  access: FileAccess,
  ids: string[],
  field: string,
): Promise<StoredFile[]> {
  return requireFiles(access, ids, field, (row) => row.isPublic)
}

/** Removes the private files of deleted accounts. */
export async function removeOwnerlessFiles({ db, files }: FileAccess): Promise<void> {
  for (const id of await findOwnerlessFileIds(db)) {
    await files.removePrivate(id)
    await deleteFile(db, id)
  }
}
