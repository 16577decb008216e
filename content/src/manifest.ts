// One line for each rendered picture. It is only ever appended to, so that several renderers can
// share it, and a file's last line stands.
import { appendFile, readFile } from 'node:fs/promises'
import { join } from 'node:path'

export const MANIFEST_FILE = 'pictures.jsonl'

export interface RenderedPicture {
  file: string
  /** A hash of the scene, which tells whether the picture needs rendering again. */
  scene: string
  /** A hash of the file's bytes, for addresses that can be cached for good. */
  version: string
  /** Its blurred placeholder, in base 64. */
  thumbhash: string
}

export async function readJsonLines(path: string): Promise<unknown[]> {
  const lines = (await readFile(path, 'utf8')).split('\n').filter(Boolean)
  return lines.map((line) => JSON.parse(line))
}

export async function readManifest(folder: string): Promise<Map<string, RenderedPicture>> {
  const pictures = (await readJsonLines(join(folder, MANIFEST_FILE))) as RenderedPicture[]
  return new Map(pictures.map((picture) => [picture.file, picture]))
}

export const addToManifest = (folder: string, picture: RenderedPicture): Promise<void> =>
  appendFile(join(folder, MANIFEST_FILE), `${JSON.stringify(picture)}\n`)
