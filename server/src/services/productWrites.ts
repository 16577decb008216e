import { setImmediate as nextTurn } from 'node:timers/promises'
import type { ProductChange, StockedProduct } from '@saoek/domain'
import { refuseProduct } from '../i18n/catalogue'
import type { Backend } from '../lib/backend'
import type { Revision } from '../lib/catalogue/importPlan'
import { INDEX_VERSION, indexRowOf, type IndexRow } from '../lib/catalogue/indexRows'
import { spellingsIn } from '../lib/catalogue/productTerms'
import { revise } from '../lib/catalogue/revision'
import type { Tx } from '../lib/db'
import {
  addSpellings,
  claimIndexVersion,
  refreshStatistics,
  refreshShelves,
  refreshTiers,
  withdrawListings,
  writeListings,
} from '../models/productIndex'
import {
  findAllProductIds,
  findProducts,
  findProductsBySku,
  insertProducts,
  lockCatalogue,
  lockProductsForEdit,
  updateProducts,
} from '../models/products'
import { requirePublicPictures } from './files'

const ROWS_A_STATEMENT = 500
const ROWS_A_TURN = 25

export function* inBatches<T>(items: T[], size = ROWS_A_STATEMENT): Generator<T[]> {
  for (let at = 0; at < items.length; at += size) yield items.slice(at, at + size)
}

async function writeBatch(tx: Tx, batch: Revision[], rows: IndexRow[]): Promise<void> {
  const fresh = batch.filter(({ stored }) => !stored).map(({ record }) => record)
  const known = batch.filter(({ stored }) => stored).map(({ record }) => record)
  if (fresh.length) await insertProducts(tx, fresh)
  if (known.length)
    await withdrawListings(
      tx,
      known.map(({ id }) => id),
      known.filter(({ active }) => !active).map(({ id }) => id),
    )
  await writeListings(tx, rows)
}

function categoriesOf(revisions: Revision[]): string[] {
  return [
    ...new Set(
      revisions.flatMap(({ record, stored = record }) => [record.category, stored.category]),
    ),
  ]
}

/** Works out each batch while the database writes the one before. */
async function list(tx: Tx, revisions: Revision[]): Promise<void> {
  const runsSeen = new Set<string>()
  let writing = Promise.resolve()
  async function workOut(batch: Revision[]): Promise<IndexRow[]> {
    const rows: IndexRow[] = []
    for (const { record } of batch.filter(({ record }) => record.active)) {
      if (rows.push(indexRowOf(record, runsSeen)) % ROWS_A_TURN === 0) await nextTurn()
    }
    return rows
  }
  for (const batch of inBatches(revisions)) {
    const [rows] = await Promise.all([workOut(batch), writing])
    writing = writeBatch(tx, batch, rows)
  }
  await writing
  await addSpellings(tx, spellingsIn(runsSeen))
  if (revisions.length >= ROWS_A_STATEMENT) await refreshStatistics(tx)
  await refreshTiers(tx, categoriesOf(revisions))
}

/** The caller holds the catalogue's lock. */
export async function saveRevisions(tx: Tx, revisions: Revision[]): Promise<void> {
  const relisted = revisions.filter(({ changed }) => changed.join() !== 'stock')
  await list(tx, relisted)
  // Last, because from here to the commit a sale of these products has to wait.
  const edits = revisions.filter(({ stored }) => stored)
  await lockProductsForEdit(
    tx,
    edits.map(({ record }) => record.id),
  )
  for (const batch of inBatches(edits))
    await updateProducts(
      tx,
      batch.map(({ record, changed }) => ({
        ...record,
        stock: changed.includes('stock') ? record.stock : null,
      })),
    )
  await refreshShelves(tx, categoriesOf(relisted))
}

/** Creates a product, or changes the one with this `id`. */
export function saveProduct(
  { db, files }: Backend,
  { pictureIds, ...change }: ProductChange,
  id?: string,
): Promise<StockedProduct> {
  return db.transaction(async (tx) => {
    await lockCatalogue(tx)
    const [stored] = id ? await findProducts(tx, [id]) : []
    if (id && !stored) throw refuseProduct(404, 'product_not_found')
    const { record, faults } = revise(stored, change)
    if (faults.length) {
      const refusal = refuseProduct(422, 'product_invalid', faults[0].field, faults[0].text)
      throw faults.reduce((named, { field, text }) => named.at(field, text), refusal)
    }
    const [holder] = await findProductsBySku(tx, [record.sku])
    if (holder && holder.id !== id) throw refuseProduct(422, 'sku_taken').at('sku')
    if (pictureIds) {
      const pictures = await requirePublicPictures({ db: tx, files }, pictureIds, 'pictureIds')
      record.pictures = pictures.map(({ id, url, thumbhash }) => ({ id, url, thumbhash }))
    }
    await saveRevisions(tx, [
      { record, stored, changed: [...Object.keys(change), ...(pictureIds ? ['pictures'] : [])] },
    ])
    return (await findProducts(tx, [record.id]))[0]
  })
}

/** Works out every listing again after an upgrade has changed how that is done. */
export function rebuildStaleIndex({ db }: Backend): Promise<void> {
  return db.transaction(async (tx) => {
    if (!(await claimIndexVersion(tx, INDEX_VERSION))) return
    for (const ids of inBatches(await findAllProductIds(tx), 20 * ROWS_A_STATEMENT))
      await list(
        tx,
        (await findProducts(tx, ids)).map((record) => ({ record, stored: record, changed: [] })),
      )
  })
}
