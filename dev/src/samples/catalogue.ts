import { randomUUID } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import type { StockedProduct } from '@saoek/domain'
import type { Backend } from '@saoek/server/lib/backend'
import { thumbhashOf } from '@saoek/server/lib/pictures'
import { writeWhole } from '@saoek/server/lib/writeWhole'
import { insertFile } from '@saoek/server/models/files'
import { findProductsBySku, lockCatalogue } from '@saoek/server/models/products'
import { inBatches, saveRevisions } from '@saoek/server/services/productWrites'
import { importSamples } from '../catalogue/priceList'
import { SAMPLE_RANGE } from '../catalogue/range'
import { PICTURE_FOLDER, pictureFile } from '../catalogue/sample'
import type { SampleContext } from './context'

type StoredPicture = StockedProduct['pictures'][number]

/** The pictures are small WebP files already, so they are stored without re-encoding. */
async function storePicture({ db, files }: Backend, name: string): Promise<StoredPicture> {
  const bytes = await readFile(new URL(name, PICTURE_FOLDER))
  const [id, thumbhash] = [randomUUID(), await thumbhashOf(bytes)]
  await writeWhole(files.pathOf(id, true), bytes)
  await insertFile(db, {
    id,
    name,
    thumbhash,
    contentType: 'image/webp',
    ownerId: null,
    isPublic: true,
  })
  return { id, url: files.linkTo(id, true), thumbhash }
}

export async function loadCatalogueSamples({ backend, signIn }: SampleContext): Promise<void> {
  await importSamples(await signIn('ops'))

  const pictures = new Map<string, StoredPicture>()
  for (const names of inBatches(await readdir(PICTURE_FOLDER), 16))
    await Promise.all(
      names.map(async (name) => pictures.set(name, await storePicture(backend, name))),
    )

  const shown = new Map(
    SAMPLE_RANGE.map(({ sku, looks }) => [
      sku,
      looks.flatMap((look) => pictures.get(pictureFile(look)) ?? []),
    ]),
  )
  await backend.db.transaction(async (tx) => {
    await lockCatalogue(tx)
    const products = await findProductsBySku(tx, [...shown.keys()])
    await saveRevisions(
      tx,
      products.map((stored) => ({
        stored,
        record: { ...stored, pictures: shown.get(stored.sku) ?? [] },
        changed: ['pictures'],
      })),
    )
  })
}
