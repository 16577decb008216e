import { extname } from 'node:path'
import { fileTypeFromBuffer } from 'file-type'
import { refuseFile } from '../i18n/files'
import type { ReceivedFile } from './receiveFile'

export const PHOTO_KINDS = ['jpg', 'png', 'webp', 'avif', 'gif', 'tif']
export const DESIGN_KINDS = ['pdf', 'dwg', 'skp', 'glb', 'zip', 'docx', 'xlsx', 'pptx']

const OTHER_SPELLINGS = new Map([
  ['jpeg', 'jpg'],
  ['jfif', 'jpg'],
  // A phone converts the photo and may keep its name.
  ['heic', 'jpg'],
  ['tiff', 'tif'],
])
const ZIP_END = 'PK\x05\x06'
const CLOSING_MARKS: Record<string, string | undefined> = {
  pdf: '%%EOF',
  zip: ZIP_END,
  docx: ZIP_END,
  xlsx: ZIP_END,
  pptx: ZIP_END,
}

/** What a file is by its content. It must be `accepted`, whole, and what its name says. */
export async function identifyFile(
  { name, bytes }: ReceivedFile,
  accepted: string[],
): Promise<{ isPhoto: boolean; mediaType: string }> {
  const ending = extname(name).slice(1).toLowerCase()
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined)
  const named = OTHER_SPELLINGS.get(ending) ?? (ending || found?.ext || '')
  if (!accepted.includes(named) || found?.ext === 'heic') {
    throw refuseFile(422, 'file_kind_refused', name, accepted.join(', ').toUpperCase()).at('file')
  }
  const isPhoto = PHOTO_KINDS.includes(named)
  if (!found || !(isPhoto ? PHOTO_KINDS.includes(found.ext) : found.ext === named)) {
    throw refuseFile(422, 'file_mislabelled', name).at('file')
  }
  if (!bytes.includes(CLOSING_MARKS[named] ?? '', -4096)) {
    throw refuseFile(422, 'file_damaged', name).at('file')
  }
  return { isPhoto, mediaType: isPhoto ? 'image/jpeg' : found.mime }
}
