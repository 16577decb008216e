import type { listStockedProducts, PageOf, Parsed, StockedProduct } from '@saoek/domain'
import type { Db, Tx } from '../lib/db'
import { pageOf } from '../lib/paging'

const COLUMNS = `p.id, p.sku, p.kind, p.category, p.name_en AS "nameEn", p.name_th AS "nameTh", p.brand,
  p.family, p.unit, p.price_thb AS "priceTHB", p.stock, p.held, p.weight_kg::float8 AS "weightKg",
  p.specs, p.pictures, p.active`

const GIVEN = `json_to_recordset($1) AS given (id uuid, sku text, kind text, category text,
  "nameEn" text, "nameTh" text, brand text, family text, unit text, "priceTHB" numeric, stock int,
  "weightKg" numeric, specs jsonb, pictures jsonb, active boolean)`

const VIEWS = {
  all: 'true',
  sold_out: `p.active AND p.kind = 'material' AND p.stock <= p.held`,
  hidden: 'NOT p.active',
}

const HAS_EVERY_WORD = `lower(concat_ws(' ', p.sku, p.name_en, p.name_th, p.brand))
  LIKE ALL (ARRAY(SELECT lower(unnest($1::text[]))))`

async function select(db: Db, rest: string, values?: unknown[]): Promise<StockedProduct[]> {
  return (await db.query<StockedProduct>(`SELECT ${COLUMNS} FROM products p ${rest}`, values)).rows
}

/** In the order of `ids`, hidden ones included. */
export function findProducts(db: Db, ids: string[]): Promise<StockedProduct[]> {
  return select(
    db,
    'JOIN unnest($1::uuid[]) WITH ORDINALITY AS wanted (id, place) USING (id) ORDER BY place',
    [ids],
  )
}

export function findProductsBySku(db: Db, skus: string[]): Promise<StockedProduct[]> {
  return select(db, 'WHERE lower(p.sku) = ANY (ARRAY(SELECT lower(unnest($1::text[]))))', [skus])
}

export async function findZeroLedSkus(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ sku: string }>(
    `SELECT sku FROM products WHERE sku ~ '^0[0-9]+$'`,
  )
  return rows.map(({ sku }) => sku)
}

export async function findAllProductIds(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM products ORDER BY position')
  return rows.map(({ id }) => id)
}

export async function findSpecKeys(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ key: string }>(
    'SELECT DISTINCT jsonb_object_keys(specs) AS key FROM products ORDER BY 1',
  )
  return rows.map(({ key }) => key)
}

export function pageOfStocked(
  db: Db,
  query: Parsed<typeof listStockedProducts, 'query'>,
): Promise<PageOf<StockedProduct>> {
  const patterns = query.q.match(/\S+/g)?.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
  const where = `${VIEWS[query.view]} AND ${patterns ? HAS_EVERY_WORD : 'true'}`
  const values = patterns ? [patterns] : []
  return pageOf(
    db,
    {
      select: COLUMNS,
      from: 'products p',
      where,
      values,
      orderBy: ['p.position'],
      descending: true,
    },
    query,
  )
}

/** Lets one edit or import change the catalogue at a time. Sales go on meanwhile. */
export async function lockCatalogue(tx: Tx): Promise<void> {
  await tx.query('SELECT FROM product_index FOR UPDATE')
}

export async function lockProductsForEdit(tx: Tx, ids: string[]): Promise<void> {
  await tx.query(
    'SELECT count(*) FROM (SELECT FROM products WHERE id = ANY ($1) ORDER BY id FOR UPDATE) AS locked',
    [ids],
    { replan: true },
  )
}

export async function insertProducts(tx: Tx, records: StockedProduct[]): Promise<void> {
  await tx.query(
    `INSERT INTO products (id, sku, kind, category, name_en, name_th, brand, family, unit, price_thb,
       stock, weight_kg, specs, pictures, active)
     SELECT * FROM ${GIVEN}`,
    [JSON.stringify(records)],
  )
}

/** A null `stock` keeps what is stored, which a sale may have changed since it was read. */
export async function updateProducts(
  tx: Tx,
  records: (Omit<StockedProduct, 'stock'> & { stock: number | null })[],
): Promise<void> {
  await tx.query(
    `UPDATE products p SET sku = given.sku, kind = given.kind, category = given.category,
       name_en = "nameEn", name_th = "nameTh", brand = given.brand, family = given.family,
       unit = given.unit, price_thb = "priceTHB", stock = coalesce(given.stock, p.stock),
       weight_kg = "weightKg", specs = given.specs, pictures = given.pictures, active = given.active
     FROM ${GIVEN} WHERE p.id = given.id`,
    [JSON.stringify(records)],
    { replan: true },
  )
}
