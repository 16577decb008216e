import { randomUUID } from 'node:crypto'
import { testCard } from '@saoek/dev/shopping'
import type { TEST_CARDS } from '@saoek/dev/standIns/cards'
import type { Ledger } from '@saoek/dev/standIns/ledger'
import { expect } from 'vitest'
import type { Database, Db } from '../src/lib/db'
import { creditPoints } from '../src/services/points'
import type { Client } from './server'

export { buyGoods, fillCart, orderGoods, SAMPLE_ADDRESS, testCard } from '@saoek/dev/shopping'

export async function addProduct(
  db: Db,
  { price = '100.00', stock = 100, name = 'Cement', weightKg = 50, kind = 'material' } = {},
) {
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO products (sku, kind, category, name_en, unit, price_thb, stock, weight_kg)
     VALUES ($1, $2, 'cement', $3, 'bag', $4, $5, $6) RETURNING id`,
    [randomUUID(), kind, name, price, stock, weightKg],
  )
  return rows[0].id
}

export async function stockOf(db: Db, id: string) {
  return (await db.query('SELECT stock, held FROM products WHERE id = $1', [id])).rows[0]
}

export function givePoints(db: Database, { id }: { id: string }, points: number) {
  return db.transaction((tx) => creditPoints(tx, id, points, 'purchase', randomUUID()))
}

export async function balanceOf(person: Client) {
  return (await person.get('/me')).body.pointsBalance
}

export function pay(buyer: Client, { id }: { id: string }, card?: keyof typeof TEST_CARDS) {
  return buyer.post(`/orders/${id}/pay`, { card: testCard(card) })
}

export function setStatus(ops: Client, { id }: { id: string }, status: string, more = {}) {
  return ops.post(`/ops/orders/${id}/status`, { status, ...more })
}

export async function reread(buyer: Client, { id }: { id: string }) {
  return (await buyer.get(`/orders/${id}`)).body
}

/** Moves an order's clocks back, as if that many minutes had passed. */
export async function age(db: Db, { id }: { id: string }, minutes: number) {
  await db.query(
    `UPDATE orders SET expires_at = expires_at - $2::interval,
       charge_started_at = charge_started_at - $2::interval, follow_up_at = follow_up_at - $2::interval
     WHERE id = $1`,
    [id, `${minutes} minutes`],
  )
}

/** Stock held, points and money all follow from the orders, once nothing is in flight. */
export async function expectBooksToBalance(db: Db, ledger: Ledger) {
  const rowsOf = async (sql: string) => (await db.query(sql)).rows
  const wrongHolds = await rowsOf(`
    SELECT id FROM products WHERE held <> (
      SELECT COALESCE(sum((item ->> 'qty')::int), 0) FROM orders, jsonb_array_elements(items) item
      WHERE item ->> 'productId' = products.id::text AND status IN ('pending_payment', 'paid'))`)
  const wrongBalances = await rowsOf(`
    SELECT id FROM accounts
    WHERE points_balance <> (SELECT COALESCE(sum(delta), 0) FROM points_entries WHERE user_id = accounts.id)
      OR points_balance - points_owed <>
        (SELECT COALESCE(sum(delta), 0) FROM points_entries
         WHERE user_id = accounts.id AND ref_id NOT IN (SELECT id FROM orders)) +
        (SELECT COALESCE(sum(CASE status WHEN 'delivered' THEN floor(pay_thb / 25) ELSE 0 END - points_used), 0)
         FROM orders WHERE user_id = accounts.id AND status NOT IN ('cancelled', 'refunded'))`)
  expect({ wrongHolds, wrongBalances }).toEqual({ wrongHolds: [], wrongBalances: [] })

  const sold = await rowsOf(`
    SELECT id AS key, pay_thb AS "amountTHB" FROM orders
    WHERE status IN ('paid', 'shipped', 'delivered') ORDER BY id`)
  const kept = ledger.paid().filter(({ refundKeys }) => refundKeys.length === 0)
  expect(kept.toSorted((a, b) => (a.key < b.key ? -1 : 1))).toMatchObject(sold)
  expect(ledger.paid().filter(({ refundKeys }) => refundKeys.length > 1)).toEqual([])
}

export function answerBank(confirmUrl: string, answer: string) {
  return fetch(confirmUrl, {
    method: 'POST',
    body: new URLSearchParams({ answer }),
    redirect: 'manual',
  })
}
