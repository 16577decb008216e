import {
  companionsOf,
  comparisonObstacle,
  meetsNeed,
  MOST_COMPARED,
  needsMetBy,
  otherTinsOf,
  type Language,
  type Product,
  type RelatedProducts,
} from '@saoek/domain'
import { refuseProduct } from '../i18n/catalogue'
import { offered } from '../lib/catalogue/productRecord'
import type { Db } from '../lib/db'
import { findFamily, findInstaller, findNeighbours } from '../models/productListings'
import { matchNeeds } from '../models/productNeeds'
import { findProducts } from '../models/products'

const MOST_ALTERNATIVES = 6
const STANDARD_TIER = 1

export async function requireProduct(db: Db, id: string, language: Language): Promise<Product> {
  const [record] = await findProducts(db, [id])
  if (!record?.active) throw refuseProduct(404, 'product_not_found')
  return offered(record, language)
}

export async function productsToCompare(
  db: Db,
  typedIds: string[],
  language: Language,
): Promise<Product[]> {
  const ids = [...new Set(typedIds)]
  if (ids.length < 2) throw refuseProduct(422, 'compare_too_few').at('ids')
  if (ids.length > MOST_COMPARED) throw refuseProduct(422, 'compare_too_many').at('ids')
  const records = await findProducts(db, ids)
  if (records.length < ids.length) throw refuseProduct(404, 'product_not_found').at('ids')
  if (comparisonObstacle(records.slice(1), records[0]))
    throw refuseProduct(422, 'compare_mixed').at('ids')
  return records.filter(({ active }) => active).map((record) => offered(record, language))
}

/** One from each other family that is nearest in price and can do the same job. */
async function alternativesTo(db: Db, product: Product, language: Language): Promise<Product[]> {
  const needs = needsMetBy(product)
  const need = needs.includes('wet_floor_tile') ? 'wet_floor_tile' : needs[0]
  const { type, surface } = product.specs
  const facets =
    surface && product.category === 'tiles' ? [`surface:${surface}`] : type ? [`type:${type}`] : []
  const seen = new Set([product.family])
  return (await findNeighbours(db, product.id, facets, language))
    .filter(
      (other) => (other.stock > 0 || other.kind === 'service') && (!need || meetsNeed(other, need)),
    )
    .filter(({ family }) => !family || (!seen.has(family) && seen.add(family)))
    .slice(0, MOST_ALTERNATIVES)
}

async function companionsFor(
  db: Db,
  product: Product,
  language: Language,
): Promise<RelatedProducts['goesWith']> {
  const needs = companionsOf(product).map(({ need }) => need)
  const { picks, products } = await matchNeeds(
    db,
    new Map(needs.map((need) => [need, 1])),
    language,
  )
  const offers: RelatedProducts['goesWith'] = []
  for (const need of needs) {
    const pick = products.find(({ id }) => id === picks[need]?.[STANDARD_TIER])
    if (!pick) continue
    const isSeen =
      ['grout', 'roofing', 'flooring', 'doors'].includes(pick.category) && product.specs.colour
    const sameColour = (isSeen ? await findFamily(db, pick, language) : []).find(
      (other) =>
        other.specs.colour === product.specs.colour && other.stock > 0 && meetsNeed(other, need),
    )
    offers.push({ need, product: sameColour ?? pick, otherTins: otherTinsOf(pick, products) })
  }
  return offers
}

export async function relatedTo(
  db: Db,
  product: Product,
  language: Language,
): Promise<RelatedProducts> {
  const isMaterial = product.kind === 'material'
  const [family, alternatives, goesWith, installer = null] = await Promise.all([
    findFamily(db, product, language),
    alternativesTo(db, product, language),
    isMaterial ? companionsFor(db, product, language) : [],
    isMaterial ? findInstaller(db, product.category, language) : null,
  ])
  return { family, alternatives, goesWith, installer }
}
