import type { StoredFile } from '@saoek/domain'
import { handOverFiles, markAttached } from '../models/attachments'
import { requireOwnFiles, type FileAccess } from './files'

interface Attaching {
  ids: string[]
  field: string
  uploaderId: string
  /** Whose record they join, if not the uploader's. */
  ownerId?: string
}

/**
 * The one way that uploads join a record, and so are kept. They go with the record's owner: they
 * outlast the staff who sent them, and not the owner.
 */
export async function attachFiles(
  access: FileAccess,
  { ids, field, uploaderId, ownerId = uploaderId }: Attaching,
): Promise<StoredFile[]> {
  if (ids.length === 0) return []
  await markAttached(access.db, ids, uploaderId)
  const files = await requireOwnFiles(access, uploaderId, ids, field)
  if (uploaderId !== ownerId) await handOverFiles(access.db, ids, ownerId)
  return files
}

export function urlsOf(files: { url: string }[]): string[] {
  return files.map(({ url }) => url)
}
