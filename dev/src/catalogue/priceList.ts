import { seeded } from '@saoek/content/kit/random'
import { writeCsv } from '@saoek/server/lib/spreadsheet'
import type { Client } from '../client'
import { SAMPLE_RANGE } from './range'
import type { Sample } from './sample'

const COLUMNS = [
  'sku',
  'category',
  'name_en',
  'name_th',
  'brand',
  'family',
  'unit',
  'price',
  'stock',
  'weight_kg',
]

/** Cheap goods are stocked deep. A few later members of a family are low or sold out. */
function stockOf({ sku, price }: Sample): number {
  const random = seeded(sku)
  if (sku.startsWith('SVC')) return 0
  const luck = sku.endsWith('-01') ? 1 : random()
  if (luck < 0.07) return luck < 0.04 ? 0 : Math.ceil(random(1, 9))
  return Math.round(random(1, 2) * (20 + 200_000 / price))
}

export function priceListOf(samples: Sample[]): string {
  const keys = [...new Set(samples.flatMap(({ specs }) => Object.keys(specs)))]
  const rows = samples.map((sample) => {
    const { sku, category, name, brand, family, unit, price, kg, specs } = sample
    const cells = [
      sku,
      category,
      ...name,
      brand?.en,
      family,
      unit,
      price,
      stockOf(sample),
      kg,
      ...keys.map((key) => specs[key]),
    ]
    return cells.map((cell) => String(cell ?? ''))
  })
  return writeCsv([[...COLUMNS, ...keys.map((key) => `spec:${key}`)], ...rows])
}

export async function importSamples(ops: Client, samples = SAMPLE_RANGE): Promise<void> {
  const { status, body } = await ops.upload(
    '/ops/products/import',
    priceListOf(samples),
    'samples.csv',
  )
  if (status !== 200) throw new Error(`The sample catalogue was refused: ${body.message}`)
}
