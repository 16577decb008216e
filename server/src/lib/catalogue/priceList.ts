import { groupDigits, LIMITS, specDefinition, toArabicDigits } from '@saoek/domain'
import { CsvError } from 'csv-parse'
import { faultText, refuseProduct } from '../../i18n/catalogue'
import { Refusal } from '../refusal'
import { cleanCell, isWorkbook, readTables, unpackedBytes, type Table } from '../spreadsheet'
import { fieldForHeading, headingFor, SPEC_FIELD } from './columns'

export interface PriceRow {
  /** As a spreadsheet numbers it. */
  row: number
  /** The cells that are not blank, by field. */
  cells: Record<string, string>
  /** How far it runs past the header: 0, blank cells only, or cells with values. */
  overrun: 'none' | 'blank' | 'filled'
}

export interface PriceList {
  rows: PriceRow[]
  ignoredColumns: string[]
  /** Once a file writes 12,50 its 3,785 may be a fraction too. */
  hasDecimalCommas: boolean
}

const MOST_TITLE_ROWS = 50
const MOST_UNPACKED_BYTES = 8 * LIMITS.importBytes

const tooLong = (): Refusal =>
  refuseProduct(413, 'import_too_long', groupDigits(LIMITS.importRows)).at('file')

export function isNumberField(field: string): boolean {
  return (
    ['priceTHB', 'stock', 'weightKg'].includes(field) ||
    specDefinition(field.slice(SPEC_FIELD.length))?.type === 'number'
  )
}

function readHeader(cells: string[], row: number): (string | undefined)[] | undefined {
  const fields = cells.map(fieldForHeading)
  if (!fields.includes('sku') || fields.filter(Boolean).length < 2) return undefined
  const repeated = fields.find((field, index) => field && fields.indexOf(field) < index)
  if (repeated)
    throw refuseProduct(
      422,
      'import_invalid',
      row,
      headingFor(repeated),
      faultText('repeatedColumn'),
    )
  return fields
}

async function readTable(table: Table): Promise<PriceList | undefined> {
  const list: PriceList = { rows: [], ignoredColumns: [], hasDecimalCommas: false }
  let fields: (string | undefined)[] | undefined
  let headings: string[] = []
  let row = 0
  for await (const raw of table) {
    const typed = raw.map(cleanCell)
    row++
    if (!fields) {
      if (row > MOST_TITLE_ROWS) return undefined
      fields = readHeader((headings = typed), row)
      continue
    }
    if (typed.every((cell, index) => !cell || cell === headings[index])) continue
    const cells: PriceRow['cells'] = {}
    fields.forEach((field, index) => {
      if (!field || !typed[index]) return
      cells[field] = typed[index]
      list.hasDecimalCommas ||=
        typed[index].includes(',') &&
        isNumberField(field) &&
        /,\d{1,2}(?!\d)/.test(toArabicDigits(typed[index]))
    })
    const beyond = typed.slice(fields.length)
    const overrun = beyond.some(Boolean) ? 'filled' : beyond.length ? 'blank' : 'none'
    if (list.rows.push({ row, cells, overrun }) > LIMITS.importRows) throw tooLong()
  }
  list.ignoredColumns = headings.filter((heading) => heading && !fieldForHeading(heading))
  return fields && list
}

/** The rows of a CSV or xlsx file, from the first table in it that has a header we know. */
export async function readPriceList(bytes: Buffer): Promise<PriceList> {
  let refusal = refuseProduct(422, 'import_no_header')
  try {
    if (isWorkbook(bytes) && unpackedBytes(bytes) > MOST_UNPACKED_BYTES) throw tooLong()
    for await (const table of readTables(bytes)) {
      const list = await readTable(table).catch((error: unknown) => {
        if (!(error instanceof CsvError)) throw error
        refusal = refuseProduct(422, 'import_open_quote', Number(error.records) + 1)
      })
      if (list?.rows.length) return list
      if (list) refusal = refuseProduct(422, 'import_empty')
    }
  } catch (error) {
    refusal = error instanceof Refusal ? error : refuseProduct(422, 'import_unreadable')
  }
  throw refusal.at('file')
}
