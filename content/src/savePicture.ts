import { createHash } from 'node:crypto'
import { rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'
import { rgbaToThumbHash } from 'thumbhash'
import { addToManifest } from './manifest'

/** Puts a picture in the library whole or not at all, and notes it in the manifest. */
export async function savePicture(
  folder: string,
  file: string,
  scene: string,
  webp: Buffer,
): Promise<void> {
  const { data, info } = await sharp(webp)
    .resize(64)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const thumbhash = Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64')
  const version = createHash('sha256').update(webp).digest('hex').slice(0, 8)
  const unfinished = join(folder, `${file}.part`)
  await writeFile(unfinished, webp)
  await rename(unfinished, join(folder, 'pictures', file))
  await addToManifest(folder, { file, scene, version, thumbhash })
}
