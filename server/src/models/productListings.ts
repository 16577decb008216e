import {
  PRICE_BANDS,
  type Language,
  type Product,
  type ProductQuery,
  type Shelf,
} from '@saoek/domain'
import { choicesByKey, type FacetGroup } from '../lib/catalogue/facetCounts'
import type { Db } from '../lib/db'

export interface ListingRequest extends Omit<ProductQuery, 'q' | 'cursor'> {
  language: Language
  search?: { match: string; rank: string }
  after?: [key: string, position: string]
}

export interface Listings {
  /** Products as JSON, with commas between. */
  cards: string
  /** Where the page ends, if more follows. */
  end: [key: string, position: string] | null
  /** Counted for a first page only. */
  total: number
  groups: FacetGroup[] | null
}

const USUAL_LIMIT = 24
const ONE_CATEGORY = '(SELECT min(category COLLATE "C") = max(category COLLATE "C") FROM found)'
const SORT_KEYS = {
  price_asc: 'price_thb',
  price_desc: 'price_thb',
  comparable_asc: 'comparable_order',
}

/** SQL for the JSON text of the product whose id is `id`. */
export function cardSql(id: string, language: Language): string {
  return `((SELECT card_${language} FROM product_cards WHERE product_id = ${id})
    || (SELECT greatest(stock - held, 0) FROM products WHERE id = ${id}) || '}')`
}

function conditionFor(key: string, values: string[], bind: (value: unknown) => string): string {
  if (key === 'stock') return 'in_stock'
  if (key === 'brand' || key === 'category') return `${key} = ANY (${bind(values)})`
  if (key === 'price')
    return `price_band = ANY (${bind(values.map((band) => PRICE_BANDS.indexOf(band)))})`
  return `spec_facets && ${bind(values.map((value) => `${key}:${value}`))}`
}

/** A page, its total and its facet groups in one statement. A search reads its matches once. */
export async function findListings(db: Db, request: ListingRequest): Promise<Listings> {
  const { search, kind, category, filter, sort, after, limit, language } = request
  const values: unknown[] = []
  const bind = (value: unknown): string => `$${values.push(value)}`

  const ofKind = kind ? `kind = '${kind}'` : 'true'
  const onShelf = category ? `category = ${bind(category)}` : 'true'
  const chosen = [
    onShelf,
    ...[...choicesByKey(filter)].map(([key, wanted]) => conditionFor(key, wanted, bind)),
  ].join(' AND ')
  const isRanked = search && sort === 'relevance'
  const key = isRanked
    ? `(-10000 * ts_rank('{0.1,0.3,0.6,1}', terms, ${bind(search.rank)}::tsquery))::int`
    : sort === 'relevance'
      ? 'position'
      : SORT_KEYS[sort]
  const order = sort === 'price_desc' ? 'key DESC, position DESC' : 'key, position'
  const keyType = sort === 'relevance' ? 'numeric::bigint' : 'numeric'
  const onward = after
    ? `(key, position) ${sort === 'price_desc' ? '<' : '>'} (${bind(after[0])}::${keyType}, ${bind(after[1])})`
    : 'true'
  const total =
    search || filter.length
      ? `count(*) FROM found WHERE ${chosen}`
      : `coalesce(sum(total), 0) FROM product_shelves WHERE ${ofKind} AND ${onShelf}`
  const groups = `json_agg(json_build_array(category, brand, price_band, in_stock, specs, count))
    FROM (SELECT category, brand, price_band, in_stock, count(*),
      CASE WHEN ${category ? onShelf : search ? ONE_CATEGORY : 'false'} THEN spec_facets END AS specs
      FROM found GROUP BY 1, 2, 3, 4, 6) AS alike`

  const { rows } = await db.query<Listings>(
    `WITH found AS ${search ? '' : 'NOT'} MATERIALIZED (
       SELECT product_id, position, category, brand, price_band, in_stock, spec_facets, ${key} AS key
       FROM product_listings
       WHERE ${ofKind} AND ${search ? `terms @@ ${bind(search.match)}::tsquery` : onShelf}
     ), page AS (
       SELECT *, row_number() OVER () AS place FROM (SELECT product_id, key, position FROM found
         WHERE ${chosen} AND ${onward} ORDER BY ${order} LIMIT ${limit + 1}) AS ordered
     )
     SELECT coalesce(string_agg(${cardSql('page.product_id', language)}, ',') FILTER (WHERE place <= ${limit}), '') AS cards,
       CASE WHEN count(*) > ${limit} THEN min(ARRAY[key::text, position::text]) FILTER (WHERE place = ${limit}) END AS end,
       (SELECT ${after ? 0 : total}) AS total, (SELECT ${request.facets ? groups : 'NULL'}) AS groups
     FROM page`,
    values,
    { replan: limit !== USUAL_LIMIT || filter.length > 0 },
  )
  return rows[0]
}

export async function findShelves(db: Db): Promise<Shelf[]> {
  return (
    await db.query<Shelf>(
      'SELECT kind, category, total, picture FROM product_shelves ORDER BY category',
      [],
    )
  ).rows
}

export async function findSpellings(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ words: string | null }>(
    `SELECT string_agg(word, ' ') AS words FROM product_words`,
    [],
  )
  return rows[0].words?.split(' ') ?? []
}

/** The products whose ids a query selects as `id`, in its order. */
export async function findCards(
  db: Db,
  language: Language,
  ids: string,
  values: unknown[],
): Promise<Product[]> {
  const { rows } = await db.query<{ card: string }>(
    `SELECT ${cardSql('picked.id', language)} AS card FROM (${ids}) AS picked`,
    values,
  )
  return rows.map(({ card }) => JSON.parse(card))
}

export function findFamily(
  db: Db,
  { family, kind, category }: Product,
  language: Language,
): Promise<Product[]> {
  return findCards(
    db,
    language,
    `SELECT id FROM products WHERE family = $1 AND kind = $2 AND category = $3 AND active
     ORDER BY position LIMIT 120`,
    [family, kind, category],
  )
}

/** Products of the same category and `facets` that are next to this one in comparable price. */
export function findNeighbours(
  db: Db,
  id: string,
  facets: string[],
  language: Language,
): Promise<Product[]> {
  const side = (comparison: string, direction: string): string => `(
    SELECT product_id AS id, comparable_order FROM product_listings
    WHERE category = own.category AND kind = own.kind AND spec_facets @> $2 AND product_id <> $1
      AND comparable_order ${comparison} own.comparable_order
    ORDER BY comparable_order ${direction} LIMIT 30)`
  return findCards(
    db,
    language,
    `SELECT near.id FROM product_listings own, LATERAL (${side('>=', 'ASC')} UNION ALL ${side('<', 'DESC')}) AS near
     WHERE own.product_id = $1 ORDER BY abs(near.comparable_order - own.comparable_order)`,
    [id, facets],
  )
}

export async function findInstaller(
  db: Db,
  category: string,
  language: Language,
): Promise<Product | undefined> {
  const ids = `SELECT p.id FROM product_listings l JOIN products p ON p.id = l.product_id
    WHERE l.kind = 'service' AND p.specs ->> 'installs' = $1 ORDER BY l.position LIMIT 1`
  return (await findCards(db, language, ids, [category]))[0]
}
