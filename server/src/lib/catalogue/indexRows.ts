import {
  Exact,
  MEASURES,
  NEEDS,
  needsMetBy,
  priceBandOf,
  productCategory,
  workOutPacks,
  type StockedProduct,
} from '@saoek/domain'
import { sha256 } from '../hash'
import { nameOf, offered } from './productRecord'
import { productLexicon, productVector } from './productTerms'

/** Raise the number when `indexRowOf` or `requirementsOf` changes. Servers rebuild as they start. */
export const INDEX_VERSION = sha256(JSON.stringify([4, productLexicon.words, NEEDS]))

/** Keeps prices by the m² apart from prices by the metre, with the unmeasured last. */
const MEASURE_STEP = 1e13

export interface IndexRow {
  id: string
  kind: string
  category: string
  brand: string
  price_thb: string
  price_band: number
  comparable_order: string
  spec_facets: string[]
  terms: string
  card_en: string
  card_th: string
  needs: { need: string; reach: string; rate_thb: string }[]
}

export function indexRowOf(stocked: StockedProduct, runsSeen: Set<string>): IndexRow {
  const product = { ...offered(stocked, 'en'), stock: 0 }
  const { id, kind, category, specs, priceTHB, comparablePrice } = product
  const record = { ...stocked, specs }
  const measure = comparablePrice ? MEASURES.indexOf(comparablePrice.per) : MEASURES.length
  const card = JSON.stringify(product).slice(0, -'0}'.length)
  const [english, thai] = [product.name, nameOf(record, 'th')].map(
    (name) => `,"name":${JSON.stringify(name)}`,
  )
  return {
    id,
    kind,
    category,
    brand: record.brand ?? '',
    price_thb: priceTHB,
    price_band: priceBandOf(priceTHB),
    comparable_order: Exact.min(comparablePrice?.amountTHB ?? priceTHB, MEASURE_STEP)
      .plus(measure * MEASURE_STEP)
      .toFixed(),
    spec_facets: (productCategory(category)?.facets ?? [])
      .filter((key) => specs[key])
      .map((key) => `${key}:${specs[key]}`),
    terms: productVector(record, runsSeen),
    card_en: card,
    card_th: card.replace(english, () => thai),
    needs: (kind === 'material' ? needsMetBy(record) : []).flatMap((need) => {
      const working = workOutPacks(record, { ...NEEDS[need].rule, amount: 1 })
      // These only order products, so they need no decimal arithmetic.
      const reach = working && Number(working.size) / Number(working.needed)
      return reach
        ? [{ need, reach: reach.toFixed(6), rate_thb: (Number(priceTHB) / reach).toFixed(4) }]
        : []
    }),
  }
}
