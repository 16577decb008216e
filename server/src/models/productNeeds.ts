import type { Language, MaterialOffers, NeedId, Product } from '@saoek/domain'
import type { Db } from '../lib/db'
import { cardSql, findCards } from './productListings'

/** The product nearest a tier's cost, on one side of it, whose stock passes a test. */
const nearest = (side: '>=' | '<', stockTest: string): string => `(
  SELECT product_id FROM product_needs n
  WHERE n.need = tier.need AND n.rate_thb ${side} tier.rate_thb
    AND (SELECT stock - held FROM products WHERE id = n.product_id) ${stockTest}
  ORDER BY ${side === '<' ? 'n.rate_thb DESC, n.position DESC' : 'n.rate_thb, n.position'} LIMIT 1)`

const BEST_STOCKED = ['* n.reach >= wanted.amount', '> 0', 'IS NOT NULL'].flatMap((test) => [
  nearest('>=', test),
  nearest('<', test),
])

/**
 * Prefers a product with enough in stock for the amount, then one with any. Paint and
 * waterproofing come with their other sizes of tin.
 */
export async function matchNeeds(
  db: Db,
  amounts: Map<NeedId, number>,
  language: Language,
): Promise<MaterialOffers> {
  const { rows } = await db.query<{ picks: MaterialOffers['picks'] | null; cards: string | null }>(
    `WITH picks AS MATERIALIZED (
       SELECT need, tier.tier, coalesce(${BEST_STOCKED}) AS id
       FROM unnest($1::text[], $2::numeric[]) AS wanted (need, amount) JOIN need_tiers tier USING (need)
     ), shown AS (
       SELECT id FROM picks UNION
       SELECT tin.id FROM picks, LATERAL (
         SELECT other.id FROM products own JOIN products other USING (family, kind)
         WHERE own.id = picks.id AND own.category IN ('paint', 'waterproofing') AND other.active
           AND other.specs -> 'colour' IS NOT DISTINCT FROM own.specs -> 'colour' LIMIT 12) AS tin
     )
     SELECT (SELECT json_object_agg(need, ids) FROM (
         SELECT need, json_agg(id ORDER BY tier) AS ids FROM picks GROUP BY need) AS tiers) AS picks,
       (SELECT string_agg(${cardSql('shown.id', language)}, ',') FROM shown) AS cards`,
    [[...amounts.keys()], [...amounts.values()]],
  )
  return { picks: rows[0].picks ?? {}, products: JSON.parse(`[${rows[0].cards ?? ''}]`) }
}

/** In-stock products for a need, spread evenly over its range of costs. */
export function findChoicesForNeed(db: Db, need: NeedId, language: Language): Promise<Product[]> {
  return findCards(
    db,
    language,
    `SELECT DISTINCT ON (band) id FROM (
       SELECT p.id, n.position, ntile(40) OVER (ORDER BY n.rate_thb, n.position) AS band
       FROM product_needs n JOIN products p ON p.id = n.product_id
       WHERE n.need = $1 AND p.stock > p.held) AS spread
     ORDER BY band, position`,
    [need],
  )
}
