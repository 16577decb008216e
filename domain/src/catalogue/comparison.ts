import { formatPrice, formatQuantity, type Language } from '../common'
import type { ComparisonRow, Product } from '../wire/products'
import { formatComparablePrice } from './comparablePrice'
import { CATALOGUE_WORDS } from './i18n'
import { entryOf } from './labels'
import { describeAmount } from './packs'
import {
  serviceInclusions,
  shownSpecKeys,
  specDefinition,
  specLabel,
  specRank,
  specText,
} from './specs'
import { unitLabel } from './units'

export const MOST_COMPARED = 4

/** Why a product cannot join those already ticked, if it cannot. */
export function comparisonObstacle(
  ticked: Pick<Product, 'kind'>[],
  next: Pick<Product, 'kind'>,
): 'full' | 'mixed' | undefined {
  if (ticked.some(({ kind }) => kind !== next.kind)) return 'mixed'
  return ticked.length >= MOST_COMPARED ? 'full' : undefined
}

/** Marks the best figures. Nothing is best unless it beats another. */
export function markBest(
  figures: (number | undefined)[],
  better: 'higher' | 'lower' | undefined,
): boolean[] {
  const known = figures.filter((figure) => figure !== undefined)
  const best = better === 'higher' ? Math.max(...known) : Math.min(...known)
  return figures.map((figure) => better !== undefined && new Set(known).size > 1 && figure === best)
}

export function comparisonRows(products: Product[], language: Language): ComparisonRow[] {
  const words = CATALOGUE_WORDS[language]
  const alike = (read: (product: Product) => string | undefined): boolean =>
    new Set(products.map(read).filter(Boolean)).size <= 1

  function row(
    key: string,
    label: string,
    show: (product: Product) => string | null | undefined,
    best?: boolean[],
    help?: string,
  ): ComparisonRow {
    const cells = products.map((product, index) => ({
      text: show(product) || null,
      isBest: best?.[index] ?? false,
    }))
    return {
      key,
      label,
      help: help ?? null,
      cells,
      differs: cells.some(({ text }) => text !== cells[0].text),
    }
  }

  // A lower price is only a better one when it buys the same thing.
  const pricesCompare =
    alike(({ unit }) => unit) &&
    alike(({ category }) => category) &&
    products.every(({ comparablePrice }) => !comparablePrice)
  const comparables = products.map(({ comparablePrice }) =>
    comparablePrice ? Number(comparablePrice.amountTHB) : undefined,
  )
  return [
    row(
      'price',
      words.price,
      ({ priceTHB }) => formatPrice(priceTHB),
      markBest(
        products.map(({ priceTHB }) => Number(priceTHB)),
        pricesCompare ? 'lower' : undefined,
      ),
    ),
    row('unit', words.unit, ({ unit }) => unitLabel(unit, language)),
    row(
      'comparable',
      words.comparable,
      ({ comparablePrice }) => comparablePrice && formatComparablePrice(comparablePrice, language),
      markBest(
        comparables,
        alike(({ comparablePrice }) => comparablePrice?.per) ? 'lower' : undefined,
      ),
      words.comparableHelp,
    ),
    ...shownSpecKeys(products).map((key) => {
      const definition = specDefinition(key)
      const show = ({ category, specs }: Product): string | undefined =>
        entryOf(specs, key) && specText(category, key, specs[key], language)
      return row(
        `spec:${key}`,
        specLabel(key, language),
        show,
        markBest(
          products.map(({ specs }) => specRank(specs, key)),
          definition?.better,
        ),
        definition?.help[language],
      )
    }),
    row('includes', words.includes, ({ specs }) => serviceInclusions(specs, language).join('\n')),
    row('brand', words.brand, ({ brand }) => brand),
    row('weight', words.weight, ({ weightKg }) =>
      weightKg ? describeAmount(weightKg, 'kg', language) : null,
    ),
    row('stock', words.stock, ({ kind, stock }) =>
      kind === 'material' ? formatQuantity(stock) : null,
    ),
  ].filter(({ cells }) => cells.some(({ text }) => text !== null))
}
