import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import sharp from 'sharp'
import { expect, it, onTestFinished } from 'vitest'
import { IDEAS_FILE, LIBRARY_FOLDER, readIdeas, readLibrary } from './index'
import { savePicture } from './savePicture'

const plain = (background) =>
  sharp({ create: { width: 80, height: 60, channels: 3, background } })
    .webp()
    .toBuffer()

it('lists only pictures that are on disk, each at its latest version', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'library-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await mkdir(join(folder, 'pictures'))
  await copyFile(join(LIBRARY_FOLDER, IDEAS_FILE), join(folder, IDEAS_FILE))
  const [
    {
      pictures: [cover, second],
    },
  ] = await readIdeas(folder)

  await savePicture(folder, cover.file, 'a', await plain('red'))
  await savePicture(folder, second.file, 'b', await plain('red'))
  const [before, unrendered] = await readLibrary(folder)
  await savePicture(folder, cover.file, 'c', await plain('blue'))
  await rm(join(folder, 'pictures', second.file))
  const [after] = await readLibrary(folder)

  expect(before.pictures).toMatchObject([cover, second])
  expect(unrendered.pictures).toEqual([])
  expect(after.pictures).toMatchObject([{ ...cover, scene: 'c' }])
  expect(after.pictures[0].version).not.toBe(before.pictures[0].version)
  expect(after.pictures[0].thumbhash).not.toBe(before.pictures[0].thumbhash)
})
