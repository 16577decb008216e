import { formatPrice, type Language } from '../common'
import { productCategory, productCategoryLabel } from './categories'
import { CATALOGUE_WORDS } from './i18n'
import { specLabel, specText } from './specs'

/** Where each price band starts, in baht. */
const PRICE_STEPS = [0, 100, 300, 600, 1500, 5000]

/** "0-100" up to "5000-". A band holds its start and not its end. */
export const PRICE_BANDS = PRICE_STEPS.map(
  (from, index) => `${from}-${PRICE_STEPS[index + 1] ?? ''}`,
)

export function priceBandOf(priceTHB: string): number {
  return PRICE_STEPS.filter((step) => Number(priceTHB) >= step).length - 1
}

/** A category's own specifications are offered once a list holds no other category. */
export function facetKeysFor(category = ''): string[] {
  return ['category', 'stock', ...(productCategory(category)?.facets ?? []), 'brand', 'price']
}

export function facetLabel(key: string, language: Language): string {
  const isGeneral = key === 'category' || key === 'stock' || key === 'brand' || key === 'price'
  return isGeneral ? CATALOGUE_WORDS[language][key] : specLabel(key, language)
}

export function facetValueLabel(
  category: string,
  key: string,
  value: string,
  language: Language,
): string {
  const words = CATALOGUE_WORDS[language]
  if (key === 'category') return productCategoryLabel(value, language)
  if (key === 'stock') return words.inStock
  if (key !== 'price' || !PRICE_BANDS.includes(value))
    return specText(category, key, value, language)
  const [from, to] = value.split('-')
  if (!to) return words.priceFrom(formatPrice(from))
  return from === '0'
    ? words.priceUnder(formatPrice(to))
    : `${formatPrice(from)}–${formatPrice(to)}`
}
