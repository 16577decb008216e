import {
  comparablePriceOf,
  inLanguage,
  type Language,
  type Product,
  type StockedProduct,
} from '@saoek/domain'
import { withNamedSpecs } from './namedSpecs'

export function nameOf({ nameEn, nameTh }: StockedProduct, language: Language): string {
  return inLanguage({ en: nameEn, th: nameTh }, language)
}

/** A product as buyers see it. `stock` comes last, so that a stored card can end before it. */
export function offered(stocked: StockedProduct, language: Language): Product {
  const record = withNamedSpecs(stocked)
  const { id, sku, kind, category, brand, family, unit, priceTHB, specs, weightKg, active } = record
  return {
    id,
    sku,
    kind,
    category,
    name: nameOf(record, language),
    brand,
    family,
    unit,
    priceTHB,
    comparablePrice: kind === 'material' ? comparablePriceOf(record) : null,
    specs,
    pictures: record.pictures.map(({ url, thumbhash }) => ({ url, thumbhash })),
    imageUrls: record.pictures.map(({ url }) => url),
    weightKg,
    active,
    stock: Math.max(0, record.stock - record.held),
  }
}
