import { readFile, stat } from 'node:fs/promises'
import { LIMITS } from '@saoek/domain'
import { SetupError } from '../config/settings'
import { tooLarge } from '../lib/receiveFile'
import { applyPriceList, previewPriceList } from '../services/priceLists'
import { withMigratedStorage } from './storage'

export async function importPrices(file: string, { preview = false }): Promise<void> {
  if ((await stat(file)).size > LIMITS.importBytes) throw tooLarge(file, LIMITS.importBytes)
  const bytes = await readFile(file)
  const outcome = await withMigratedStorage(async ({ db, report }) => {
    report(`Checking ${file}…`)
    const plan = await previewPriceList(db, bytes, 'en')
    if (preview || plan.errorCount > 0) return plan
    report(`Saving ${plan.created + plan.updated} products…`)
    return applyPriceList(db, bytes, 'en')
  })

  const { created, updated, unchanged, changes, errors, errorCount, ignoredColumns } = outcome
  if (ignoredColumns.length > 0) console.error(`Columns not read: ${ignoredColumns.join(', ')}`)
  for (const { row, column, message } of errors) console.error(`Row ${row}, ${column}: ${message}`)
  if (errorCount > 0) throw new SetupError(`Nothing was imported. Errors: ${errorCount}`)
  for (const { sku, fields } of preview ? changes : []) {
    console.log(
      `${sku}: ${fields.map(({ column, from, to }) => `${column} ${from} → ${to}`).join(', ') || 'new'}`,
    )
  }
  console.log(
    `${preview ? 'Would import' : 'Imported'} ${created} new, ${updated} changed, ${unchanged} unchanged.`,
  )
}
