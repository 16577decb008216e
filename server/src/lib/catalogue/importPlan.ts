import { setImmediate as nextTurn } from 'node:timers/promises'
import {
  describeIssue,
  inBothLanguages,
  ProductChange,
  toArabicDigits,
  type StockedProduct,
} from '@saoek/domain'
import { faultText, repeatedSkuText } from '../../i18n/catalogue'
import { cellOf, SPEC_FIELD } from './columns'
import { isNumberField, type PriceList, type PriceRow } from './priceList'
import { revise, tidySku, type Fault } from './revision'

export interface Revision {
  record: StockedProduct
  /** Undefined for a new product. */
  stored?: StockedProduct
  /** The fields that differ from what is stored. */
  changed: string[]
}

export interface ImportPlan {
  revisions: (Revision & { row: number })[]
  faults: (Fault & { row: number })[]
  unchanged: number
}

const ROWS_A_TURN = 100

const meaning = <T>(value: T, ...words: string[]): [string, T][] =>
  words.map((word) => [word, value])
const WORDS = {
  kind: new Map([
    ...meaning('material', 'material', 'materials', 'วัสดุ', 'สินค้า'),
    ...meaning('service', 'service', 'services', 'บริการ'),
  ]),
  active: new Map([
    ...meaning(
      true,
      'true',
      'yes',
      'y',
      '1',
      'active',
      'ใช่',
      'จริง',
      'เปิด',
      'ขาย',
      'เปิดขาย',
      'ใช้งาน',
    ),
    ...meaning(
      false,
      'false',
      'no',
      'n',
      '0',
      'hidden',
      'inactive',
      'ไม่',
      'ไม่ใช่',
      'เท็จ',
      'ปิด',
      'ซ่อน',
      'เลิกขาย',
    ),
  ]),
}

const skuKey = (sku = ''): string => tidySku(sku).toLowerCase()

function isAmbiguous(field: string, cell: string, list: PriceList): boolean {
  if (field === 'stock') return /^[1-9]\d{0,2}\.\d{3}$/.test(toArabicDigits(cell))
  return (
    list.hasDecimalCommas &&
    field !== 'priceTHB' &&
    isNumberField(field) &&
    /^[1-9]\d{0,2},\d{3}(?![\d.,])/.test(toArabicDigits(cell))
  )
}

function readRow(
  { cells }: PriceRow,
  stored: StockedProduct | undefined,
  list: PriceList,
): Revision | Fault[] {
  const faults: Fault[] = []
  const typed: Record<string, unknown> = {}
  const specs: [string, string][] = []
  for (const [field, cell] of Object.entries(cells)) {
    if (isAmbiguous(field, cell, list)) faults.push({ field, text: faultText('ambiguous') })
    else if (field.startsWith(SPEC_FIELD)) specs.push([field.slice(SPEC_FIELD.length), cell])
    else if (field === 'kind' || field === 'active') {
      typed[field] = WORDS[field].get(toArabicDigits(cell).toLowerCase())
      if (typed[field] === undefined) faults.push({ field, text: faultText(field) })
    } else typed[field] = cell
  }
  if (specs.length) typed.specs = { ...stored?.specs, ...Object.fromEntries(specs) }
  if (stored) typed.sku = stored.sku

  const parsed = ProductChange.safeParse(typed, { reportInput: true })
  for (const issue of parsed.error?.issues ?? [])
    faults.push({
      field: issue.path.join('.'),
      text: inBothLanguages((language) => describeIssue(issue, language)),
    })
  if (!parsed.success || faults.length) return faults
  const { record, faults: lacks } = revise(stored, parsed.data)
  if (lacks.length) return lacks
  return {
    record,
    stored,
    changed: stored
      ? Object.keys(cells).filter((field) => cellOf(stored, field) !== cellOf(record, field))
      : [],
  }
}

/** What a price list would do to the products that it names. It lets other requests run meanwhile. */
export async function planImport(
  list: PriceList,
  products: StockedProduct[],
  zeroLedSkus: string[],
): Promise<ImportPlan> {
  const plan: ImportPlan = { revisions: [], faults: [], unchanged: 0 }
  const bySku = new Map(products.map((product) => [skuKey(product.sku), product]))
  const firstRows = new Map(
    list.rows.toReversed().map(({ cells, row }) => [skuKey(cells.sku), row]),
  )
  // Excel saves 00123 as 123. If 00123 is missing from the file, 123 would become its twin.
  const lostZeros = new Set(
    zeroLedSkus.filter((key) => !firstRows.has(key)).map((key) => key.replace(/^0+/, '')),
  )
  // A blank overrun on every row is a trailing delimiter. On some rows, it is a stray comma.
  const isRagged = list.rows.some(({ overrun }) => overrun === 'none')

  function judge(entry: PriceRow): Revision | Fault[] {
    const key = skuKey(entry.cells.sku)
    const [stored, first = entry.row] = [bySku.get(key), firstRows.get(key)]
    if (!key) return [{ field: 'sku', text: faultText('skuMissing') }]
    if (first !== entry.row) return [{ field: 'sku', text: repeatedSkuText(first) }]
    if (!stored && (lostZeros.has(key) || /^\d([.,]\d+)?e\+\d+$/.test(key)))
      return [{ field: 'sku', text: faultText('mangledSku') }]
    if (entry.overrun === 'filled' || (entry.overrun === 'blank' && isRagged))
      return [{ field: 'sku', text: faultText('extraCells') }]
    return readRow(entry, stored, list)
  }

  for (const [index, entry] of list.rows.entries()) {
    if (index % ROWS_A_TURN === 0) await nextTurn()
    const outcome = judge(entry)
    if (Array.isArray(outcome))
      plan.faults.push(...outcome.map((fault) => ({ ...fault, row: entry.row })))
    else if (outcome.stored && outcome.changed.length === 0) plan.unchanged++
    else plan.revisions.push({ ...outcome, row: entry.row })
  }
  return plan
}
