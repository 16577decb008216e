import { randomUUID } from 'node:crypto'
import {
  MOST_SPECS,
  productCategory,
  readProductCategory,
  readSpecKey,
  readSpecValue,
  readUnit,
  specDefinition,
  type Bilingual,
  type ProductChange,
  type Specs,
  type StockedProduct,
} from '@saoek/domain'
import { faultText } from '../../i18n/catalogue'

export interface Fault {
  field: string
  text: Bilingual
}

export const tidySku = (typed: string): string =>
  typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s/g, ' ')
    .trim()

function blankProduct(): StockedProduct {
  const unnamed = { nameEn: null, nameTh: null, brand: null, family: null, weightKg: null }
  return {
    id: randomUUID(),
    sku: '',
    kind: 'material',
    category: '',
    unit: '',
    priceTHB: '',
    stock: 0,
    held: 0,
    specs: {},
    pictures: [],
    active: true,
    ...unnamed,
  }
}

function readSpecs(category: string, typed: Specs, faults: Fault[]): Specs {
  const entries = Object.entries(typed).filter(([, value]) => value !== '')
  if (entries.length > MOST_SPECS) faults.push({ field: 'specs', text: faultText('tooManySpecs') })
  return Object.fromEntries(
    entries.map(([typedKey, typedValue]) => {
      const key = readSpecKey(typedKey)
      const value = readSpecValue(category, key, typedValue)
      if (value === undefined)
        faults.push({
          field: `specs.${key}`,
          text: faultText(specDefinition(key)?.type === 'size' ? 'size' : 'number'),
        })
      return [key, value ?? typedValue]
    }),
  )
}

/** A product with a change applied, by the same rules for the editor and for an import. */
export function revise(
  stored: StockedProduct | undefined,
  change: Omit<ProductChange, 'pictureIds'>,
): { record: StockedProduct; faults: Fault[] } {
  const faults: Fault[] = []
  const given = Object.entries(change)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [
      field,
      typeof value === 'string' ? value.replace(/\s/g, ' ') || null : value,
    ])
  const record: StockedProduct = { ...(stored ?? blankProduct()), ...Object.fromEntries(given) }
  record.sku = tidySku(record.sku)
  record.category = readProductCategory(record.category)
  record.unit = readUnit(record.unit)
  if (change.specs) record.specs = readSpecs(record.category, change.specs, faults)
  if (!stored && !change.kind) record.kind = productCategory(record.category)?.kind ?? 'material'

  for (const field of ['sku', 'category', 'unit', 'priceTHB'] as const)
    if (!record[field]) faults.push({ field, text: faultText('required') })
  if (!record.nameEn && !record.nameTh)
    faults.push({ field: 'nameTh', text: faultText('nameMissing') })
  return { record, faults }
}
