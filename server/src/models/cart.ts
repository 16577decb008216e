import {
  LIMITS,
  type Bilingual,
  type Cart,
  type CartAddition,
  type CartLine,
  type CartLineChange,
  type DeliveryRule,
  type PointsPurse,
} from '@saoek/domain'
import type { Db, Tx } from '../lib/db'
import { DELIVERY_RULE } from './deliveryRules'
import type { OrderRow } from './orders'
import { PRODUCT_NAME, quantityArrays, type Quantity } from './stock'

/** Here `stock` is what is on hand less all that is held, which can be below 0. */
export type CartRow = Omit<CartLine, 'name'> & { name: Bilingual }

export interface CartFacts extends PointsPurse {
  lines: CartRow[]
  deliveryRule: DeliveryRule | null
  unpaid: (Cart['unpaidOrder'] & Pick<OrderRow, 'items' | 'pointsUsed'>) | null
}

const LINES = `
  SELECT product_id AS "productId", sku, ${PRODUCT_NAME} AS name, unit, qty,
    price_thb::text AS "unitPrice", pictures -> 0 AS picture,
    seen_price_thb::text AS "seenPriceTHB", stock - held AS stock,
    active AND kind = 'material' AS active, weight_kg::float8 AS "weightKg",
    saved_for_later AS "savedForLater",
    to_char(added_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') AS "addedAt"
  FROM cart_items JOIN products ON id = product_id
  WHERE user_id = $1`

/** All that the cart shows, in one round trip. */
export async function findCartFacts(db: Db, userId: string): Promise<CartFacts | undefined> {
  const { rows } = await db.query<CartFacts>(
    `SELECT points_balance AS balance, points_owed AS owed,
       (SELECT COALESCE(json_agg(line), '[]') 
        FROM (${LINES} ORDER BY added_at, product_id) line) AS lines,
       (SELECT to_json(rule) FROM (
          SELECT ${DELIVERY_RULE} FROM delivery_rules WHERE zone =
            (SELECT zone FROM addresses WHERE user_id = $1 ORDER BY preference DESC LIMIT 1)
        ) rule) AS "deliveryRule",
       (SELECT to_json(unpaid) FROM (
          SELECT id, pay_thb::text AS "payTHB", payment_state AS "paymentState", items,
            points_used AS "pointsUsed"
          FROM orders WHERE user_id = $1 AND work_id IS NULL AND status = 'pending_payment'
        ) unpaid) AS unpaid
     FROM accounts WHERE id = $1`,
    [userId],
  )
  return rows[0]
}

/** Locks the cart's products in the order of their ids, so that two carts cannot deadlock. */
export async function lockCartLines(tx: Tx, userId: string): Promise<CartRow[]> {
  const { rows } = await tx.query<CartRow>(
    `${LINES} AND NOT saved_for_later ORDER BY id FOR NO KEY UPDATE OF products`,
    [userId],
  )
  return rows.sort((a, b) => a.addedAt.localeCompare(b.addedAt))
}

/** Locks, in one sorted go, the products of a cart and of the unpaid order that it replaces. */
export async function lockProductsOfBoth(tx: Tx, userId: string, held: Quantity[]): Promise<void> {
  await tx.query(
    `SELECT 1 FROM products
     WHERE id = ANY ($2::uuid[] || ARRAY(SELECT product_id FROM cart_items WHERE user_id = $1))
     ORDER BY id FOR NO KEY UPDATE`,
    [userId, quantityArrays(held)[0]],
  )
}

/** False when the product is not a material on sale, or the cart is full. */
export async function saveCartLine(
  db: Db,
  userId: string,
  productId: string,
  change: CartLineChange,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO cart_items AS line (user_id, product_id, qty, saved_for_later, seen_price_thb, added_at)
     SELECT $1, id, $3, $4, COALESCE($5, price_thb), COALESCE($6, now()) FROM products
     WHERE id = $2 AND active AND kind = 'material'
       AND (SELECT count(*) FROM cart_items WHERE user_id = $1 AND product_id <> $2) < ${LIMITS.cartLines}
     ON CONFLICT (user_id, product_id) DO UPDATE
       SET qty = $3, saved_for_later = $4, seen_price_thb = COALESCE($5, line.seen_price_thb)`,
    [userId, productId, change.qty, change.savedForLater, change.seenPriceTHB, change.addedAt],
  )
  return rowCount === 1
}

export async function removeCartLine(db: Db, userId: string, productId: string): Promise<void> {
  await db.query('DELETE FROM cart_items WHERE user_id = $1 AND product_id = $2', [
    userId,
    productId,
  ])
}

/** A line that was saved for later comes back with the added quantity alone. */
export async function increaseCartLines(
  db: Db,
  userId: string,
  lines: CartAddition[],
): Promise<void> {
  await db.query(
    `INSERT INTO cart_items AS line (user_id, product_id, qty, seen_price_thb, added_at)
     SELECT $1, id, sum(qty), min(price_thb), now() + min(place) * interval '1 microsecond'
     FROM unnest($2::uuid[], $3::int[]) WITH ORDINALITY AS added (id, qty, place)
       JOIN products USING (id)
     WHERE active AND kind = 'material' GROUP BY id ORDER BY id
     ON CONFLICT (user_id, product_id) DO UPDATE
       SET qty = excluded.qty + CASE WHEN line.saved_for_later THEN 0 ELSE line.qty END,
         saved_for_later = false, seen_price_thb = excluded.seen_price_thb`,
    [userId, ...quantityArrays(lines)],
  )
}

/** What was bought leaves the cart. What was added meanwhile stays. */
export async function takeFromCart(db: Db, userId: string, bought: Quantity[]): Promise<void> {
  const sameLine = 'user_id = $1 AND product_id = bought.id AND NOT saved_for_later'
  await db.query(
    `WITH bought AS (SELECT * FROM unnest($2::uuid[], $3::int[]) AS bought (id, units)),
       emptied AS (DELETE FROM cart_items USING bought WHERE ${sameLine} AND qty <= units)
     UPDATE cart_items SET qty = qty - units FROM bought WHERE ${sameLine} AND qty > units`,
    [userId, ...quantityArrays(bought)],
  )
}
