import { existsSync } from 'node:fs'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { LIMITS } from '@saoek/domain'
import pLimit from 'p-limit'
import sharp from 'sharp'
import { rgbaToThumbHash } from 'thumbhash'
import { refuseFile } from '../i18n/files'
import { tooLarge, type ReceivedFile } from './receiveFile'
import { writeWhole } from './writeWhole'

const LONGEST_SIDE = 2560

// Each picture is decoded once and then read from disk, so libvips' cache would only hold memory.
sharp.cache(false)
// Leaves half of Node's four worker threads free for files and compression.
const inTurn = pLimit(2)

export async function thumbhashOf(image: Buffer): Promise<string> {
  const small = sharp(image).resize(48, 48, { fit: 'inside' }).toColourspace('srgb').ensureAlpha()
  const { data, info } = await small.raw().toBuffer({ resolveWithObject: true })
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64')
}

/** An upright JPEG with no metadata. Clear ground turns white, so lines show in dark mode too. */
export async function cleanPhoto({ name, bytes }: ReceivedFile): Promise<Buffer> {
  if (bytes.length > LIMITS.photoBytes) throw tooLarge(name, LIMITS.photoBytes)
  const damaged = (): never => {
    throw refuseFile(422, 'file_damaged', name).at('file')
  }
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true })
  const { width, height } = await photo.metadata().catch(damaged)
  if (width * height > LIMITS.photoPixels) {
    throw refuseFile(413, 'photo_too_large', name, LIMITS.photoPixels / 1e6).at('file')
  }
  photo
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
  return inTurn(() => photo.jpeg({ quality: 86 }).toBuffer()).catch(damaged)
}

/** The path of `source` at a narrower width, made in `cacheDir` the first time it is asked for. */
export async function pictureAtWidth(
  source: string,
  cacheDir: string,
  width: number,
): Promise<string> {
  const { size, mtimeMs } = await stat(source)
  const derived = join(cacheDir, `${size}-${Math.round(mtimeMs)}-${width}.webp`)
  if (existsSync(derived)) return derived
  await inTurn(async () => {
    if (existsSync(derived)) return
    const resized = sharp(source).resize({ width, withoutEnlargement: true })
    await writeWhole(derived, await resized.webp({ quality: 76, effort: 2 }).toBuffer())
  })
  return derived
}
