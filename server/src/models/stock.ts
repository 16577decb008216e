import type { Bilingual } from '@saoek/domain'
import type { Db, Tx } from '../lib/db'

export interface Quantity {
  productId: string | null
  qty: number
}

export interface StockRow {
  id: string
  name: Bilingual
  kind: 'material' | 'service'
  active: boolean
  onHand: number
}

export const PRODUCT_NAME = `json_build_object(
  'en', COALESCE(name_en, name_th), 'th', COALESCE(name_th, name_en))`

const STOCK = `SELECT id, ${PRODUCT_NAME} AS name, kind, active, stock AS "onHand"
  FROM products WHERE id = ANY ($1::uuid[]) ORDER BY id`

export function quantityArrays(lines: Quantity[]): [(string | null)[], number[]] {
  return [lines.map((line) => line.productId), lines.map((line) => line.qty)]
}

export async function findStock(db: Db, productIds: string[]): Promise<StockRow[]> {
  return (await db.query<StockRow>(STOCK, [productIds])).rows
}

export async function lockStock(tx: Tx, lines: Quantity[]): Promise<StockRow[]> {
  return (await tx.query<StockRow>(`${STOCK} FOR NO KEY UPDATE`, [quantityArrays(lines)[0]])).rows
}

const SHIFTS = {
  hold: 'held = held + qty',
  release: 'held = held - qty',
  dispatch: 'held = held - qty, stock = stock - qty',
}

/** The caller has locked these products. */
export async function shiftStock(
  tx: Tx,
  shift: keyof typeof SHIFTS,
  lines: Quantity[],
): Promise<void> {
  await tx.query(
    `UPDATE products SET ${SHIFTS[shift]}
     FROM unnest($1::uuid[], $2::int[]) AS line (product_id, qty) WHERE id = product_id`,
    quantityArrays(lines),
  )
}
