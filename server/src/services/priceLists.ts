import type { ImportReport, Language, StockedProduct } from '@saoek/domain'
import { refuseProduct } from '../i18n/catalogue'
import { cellOf, COLUMN_FIELDS, headingFor, SPEC_FIELD } from '../lib/catalogue/columns'
import { planImport, type ImportPlan } from '../lib/catalogue/importPlan'
import { readPriceList, type PriceList } from '../lib/catalogue/priceList'
import { nameOf } from '../lib/catalogue/productRecord'
import { tidySku } from '../lib/catalogue/revision'
import type { Database, Db } from '../lib/db'
import { BYTE_ORDER_MARK, writeCsv } from '../lib/spreadsheet'
import {
  findAllProductIds,
  findProducts,
  findProductsBySku,
  findSpecKeys,
  findZeroLedSkus,
  lockCatalogue,
} from '../models/products'
import { inBatches, saveRevisions } from './productWrites'

const MOST_LISTED = 500

async function planFor(db: Db, list: PriceList): Promise<ImportPlan> {
  const stored: StockedProduct[] = []
  for (const rows of inBatches(list.rows))
    stored.push(
      ...(await findProductsBySku(
        db,
        rows.map(({ cells }) => tidySku(cells.sku ?? '').replaceAll('\0', '')),
      )),
    )
  return planImport(list, stored, await findZeroLedSkus(db))
}

function reportOf(
  { revisions, faults, unchanged }: ImportPlan,
  { ignoredColumns }: PriceList,
  language: Language,
): ImportReport {
  const updated = revisions.filter(({ stored }) => stored).length
  return {
    applied: false,
    created: revisions.length - updated,
    updated,
    unchanged,
    changes: revisions
      .filter(({ changed }, index) => index < MOST_LISTED || changed.includes('stock'))
      .map(({ row, record, stored = record, changed }) => ({
        row,
        sku: record.sku,
        name: nameOf(record, language),
        fields: changed.map((field) => ({
          column: headingFor(field),
          from: cellOf(stored, field),
          to: cellOf(record, field),
        })),
      })),
    errors: faults
      .slice(0, MOST_LISTED)
      .map(({ row, field, text }) => ({ row, column: headingFor(field), message: text[language] })),
    errorCount: faults.length,
    ignoredColumns,
  }
}

export async function previewPriceList(
  db: Db,
  bytes: Buffer,
  language: Language,
): Promise<ImportReport> {
  const list = await readPriceList(bytes)
  return reportOf(await planFor(db, list), list, language)
}

export async function applyPriceList(
  db: Database,
  bytes: Buffer,
  language: Language,
): Promise<ImportReport> {
  const list = await readPriceList(bytes)
  return db.transaction(async (tx) => {
    await lockCatalogue(tx)
    const plan = await planFor(tx, list)
    const report = reportOf(plan, list, language)
    const [fault] = plan.faults
    if (fault) {
      const { errors, errorCount } = report
      throw refuseProduct(422, 'import_invalid', fault.row, headingFor(fault.field), fault.text)
        .at('file')
        .with({ errors, errorCount })
    }
    await saveRevisions(tx, plan.revisions)
    return { ...report, applied: true }
  })
}

export async function writePriceList(db: Db): Promise<string> {
  const fields = [...COLUMN_FIELDS, ...(await findSpecKeys(db)).map((key) => SPEC_FIELD + key)]
  let text = BYTE_ORDER_MARK + writeCsv([fields.map(headingFor)])
  for (const ids of inBatches(await findAllProductIds(db)))
    text += writeCsv(
      (await findProducts(db, ids)).map((record) => fields.map((field) => cellOf(record, field))),
    )
  return text
}
