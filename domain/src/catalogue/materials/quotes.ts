import { Exact, sumExact, type Language } from '../../common'
import type { MaterialOffers } from '../../wire/materials'
import type { Product } from '../../wire/products'
import { otherTinsOf } from '../calculator'
import { CATALOGUE_WORDS } from '../i18n'
import { NEEDS } from '../needs'
import { describeAmount, describeWorking, workOutPacks, type Demand, type Working } from '../packs'
import { faceOf } from '../specs'
import { unitLabel } from '../units'
import type { Requirement } from './requirements'

export type Wanted = Requirement & Pick<Demand, 'usage'>

/** What it takes to meet a requirement with one product. */
export interface MaterialQuote {
  product: Product
  working: Working | undefined
  cost: Exact
}

export function quoteFor(
  product: Product,
  { need, amount, wastePct, usage, openings }: Wanted,
): MaterialQuote {
  const { rule } = NEEDS[need]
  const face = openings && faceOf(product)
  const sets =
    face &&
    openings.reduce(
      (count, area) => count + Math.max(1, Math.round((area * 10_000) / face[0] / face[1])),
      0,
    )
  const working = workOutPacks(product, {
    ...rule,
    amount: sets ?? amount,
    wastePct: wastePct ?? rule.wastePct,
    usage: usage ?? rule.usage,
  })
  return { product, working, cost: new Exact(product.priceTHB).times(working?.packs ?? 0) }
}

/** A quote for each tier, cheapest first once packs are rounded. Empty if the shop has no match. */
export function tierQuotes(wanted: Wanted, { picks, products }: MaterialOffers): MaterialQuote[] {
  const byCost = (a: MaterialQuote, b: MaterialQuote): number => a.cost.comparedTo(b.cost)
  return (picks[wanted.need] ?? [])
    .flatMap((id) => products.find((product) => product.id === id) ?? [])
    .map((pick) => {
      const tins = otherTinsOf(pick, products).map((tin) => quoteFor(tin, wanted))
      return [
        quoteFor(pick, wanted),
        ...tins.filter(({ product, working }) => working && product.stock >= working.packs),
      ].sort(byCost)[0]
    })
    .sort(byCost)
}

/** Changes when ops repacks a product, which makes a typed quantity mean something else. */
export function packOf({ product, working }: MaterialQuote): string {
  return `${working?.size ?? ''} ${product.unit}`.trim()
}

export function describeQuote(
  { need, amount, openings }: Wanted,
  quote: MaterialQuote | undefined,
  language: Language,
): string {
  if (!quote?.working) return describeAmount(amount, NEEDS[need].rule.measure, language)
  const { working, product } = quote
  if (!openings) return describeWorking(working, product.unit, language)
  const sets = `${working.packs} ${unitLabel(product.unit, language, working.packs)}`
  return CATALOGUE_WORDS[language].glazed(
    openings.length,
    describeAmount(sumExact(openings), 'm2', language),
    sets,
  )
}
