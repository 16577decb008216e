import type { StoredFile } from '@saoek/domain'
import { handOverFiles } from '../models/personalData'
import { requireOwnFiles, type FileAccess } from './files'

interface Attaching {
  ids: string[]
  field: string
  uploaderId: string
  /** Whose record they join. */
  ownerId: string
}

/** Files go with the record's owner: they outlast the staff who sent them, and not the owner. */
export async function attachFiles(
  access: FileAccess,
  { ids, field, uploaderId, ownerId }: Attaching,
): Promise<StoredFile[]> {
  const files = await requireOwnFiles(access, uploaderId, ids, field)
  if (ids.length > 0 && uploaderId !== ownerId) await handOverFiles(access.db, ids, ownerId)
  return files
}

export function urlsOf(files: { url: string }[]): string[] {
  return files.map(({ url }) => url)
}
