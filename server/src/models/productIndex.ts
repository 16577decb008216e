import { NEED_IDS, NEEDS } from '@saoek/domain'
import type { IndexRow } from '../lib/catalogue/indexRows'
import type { Tx } from '../lib/db'

/** Where basic, standard and premium stand among the products that meet a need, by cost. */
const TIER_PERCENTILES = [0, 0.5, 0.85]

export async function withdrawListings(
  tx: Tx,
  changedIds: string[],
  hiddenIds: string[],
): Promise<void> {
  await tx.query(
    `WITH hidden AS (DELETE FROM product_listings WHERE product_id = ANY ($2))
     DELETE FROM product_needs WHERE product_id = ANY ($1)`,
    [changedIds, hiddenIds],
    { replan: true },
  )
}

export async function writeListings(tx: Tx, rows: IndexRow[]): Promise<void> {
  await tx.query(
    `WITH given AS (
       SELECT * FROM json_to_recordset($1) AS row (id uuid, kind text, category text, brand text,
         price_thb numeric, price_band smallint, comparable_order numeric, spec_facets text[],
         terms tsvector, card_en text, card_th text, needs json),
       LATERAL (SELECT position, family, stock > held AS in_stock FROM products WHERE id = row.id LIMIT 1) p
     ), cards AS (
       INSERT INTO product_cards SELECT id, card_en, card_th FROM given
       ON CONFLICT (product_id) DO UPDATE SET card_en = excluded.card_en, card_th = excluded.card_th
     ), needs AS (
       INSERT INTO product_needs SELECT id, position, need, reach, rate_thb
       FROM given, json_to_recordset(needs) AS met (need text, reach numeric, rate_thb numeric)
     )
     INSERT INTO product_listings
     SELECT id, position + ((SELECT count(*) FROM (SELECT FROM products elder
         WHERE elder.family = given.family AND elder.position < given.position
         ORDER BY elder.position LIMIT 20) AS elders) << 32),
       price_band, in_stock OR kind = 'service', kind, category, brand, price_thb, comparable_order,
       spec_facets, terms
     FROM given
     ON CONFLICT (product_id) DO UPDATE SET price_band = excluded.price_band, kind = excluded.kind,
       category = excluded.category, brand = excluded.brand, price_thb = excluded.price_thb,
       comparable_order = excluded.comparable_order, spec_facets = excluded.spec_facets,
       terms = excluded.terms, in_stock = CASE excluded.kind WHEN product_listings.kind
         THEN product_listings.in_stock ELSE excluded.in_stock END`,
    [JSON.stringify(rows)],
    { replan: true },
  )
}

export async function addSpellings(tx: Tx, words: string[]): Promise<void> {
  await tx.query('INSERT INTO product_words SELECT unnest($1::text[]) ON CONFLICT DO NOTHING', [
    words,
  ])
}

export async function refreshShelves(tx: Tx, categories: string[]): Promise<void> {
  await tx.query('DELETE FROM product_shelves WHERE category = ANY ($1)', [categories])
  await tx.query(
    `INSERT INTO product_shelves
     SELECT kind, category, count(*), (
       SELECT (p.pictures -> 0) - 'id' FROM product_listings l JOIN products p ON p.id = l.product_id
       WHERE l.category = shelf.category AND l.kind = shelf.kind AND p.pictures <> '[]'
       ORDER BY l.position LIMIT 1)
     FROM product_listings shelf WHERE category = ANY ($1) GROUP BY kind, category`,
    [categories],
    { replan: true },
  )
}

/** The tiers of the needs that some categories meet. */
export async function refreshTiers(tx: Tx, categories: string[]): Promise<void> {
  const needs = NEED_IDS.filter((need) => categories.includes(NEEDS[need].category))
  await tx.query('DELETE FROM need_tiers WHERE need = ANY ($1)', [needs])
  await tx.query(
    `INSERT INTO need_tiers SELECT need, place - 1, rate_thb
     FROM (SELECT need, percentile_disc($2::float8[]) WITHIN GROUP (ORDER BY rate_thb) AS rates
       FROM product_needs WHERE need = ANY ($1) GROUP BY need) AS spread,
       unnest(rates) WITH ORDINALITY AS tier (rate_thb, place)`,
    [needs, TIER_PERCENTILES],
    { replan: true },
  )
  // Until new terms are merged into the index, every search reads through all of them.
  await tx.query(`SELECT gin_clean_pending_list('product_listings_terms')`)
}

export async function refreshStatistics(tx: Tx): Promise<void> {
  await tx.query(`ANALYZE products (id, family, position), product_cards (product_id), product_needs,
    product_listings (product_id, position, kind, category, brand, price_band, in_stock)`)
}

/** Records the version, and says whether that changed it. */
export async function claimIndexVersion(tx: Tx, version: string): Promise<boolean> {
  const { rowCount } = await tx.query('UPDATE product_index SET version = $1 WHERE version <> $1', [
    version,
  ])
  return rowCount === 1
}
