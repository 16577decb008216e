import {
  MINUTES_TO_PAY,
  pointsEarnedBy,
  type Bilingual,
  type DeskOrder,
  type Language,
  type Order,
  type OrderItem,
  type OrderStatus,
  type PageOf,
  type PageQuery,
} from '@saoek/domain'
import type { Db, Tx } from '../lib/db'
import { pageOf } from '../lib/paging'

export interface OrderRow extends Omit<DeskOrder, 'items' | 'pointsEarned' | 'buyer'> {
  items: (Omit<OrderItem, 'name'> & { name: Bilingual })[]
  chargeTries: number
  chargeStartedAt: string | null
}

export type NewOrder = Pick<
  OrderRow,
  | 'id'
  | 'userId'
  | 'kind'
  | 'workId'
  | 'items'
  | 'addressId'
  | 'address'
  | 'deliveryDay'
  | 'taxInvoice'
  | 'subtotalTHB'
  | 'deliveryTHB'
  | 'pointsUsed'
  | 'payTHB'
  | 'vatRatePct'
>

export const ORDER = `orders.id, 'SK' || number AS number, user_id AS "userId", kind,
  work_id AS "workId", status, items, subtotal_thb AS "subtotalTHB", delivery_thb AS "deliveryTHB",
  points_used AS "pointsUsed", pay_thb AS "payTHB", vat_rate_pct::float8 AS "vatRatePct",
  points_awarded AS "pointsAwarded", address_id AS "addressId", address,
  delivery_day AS "deliveryDay", tax_invoice AS "taxInvoice", payment_state AS "paymentState",
  charge_tries AS "chargeTries", charge_started_at AS "chargeStartedAt", card,
  confirm_url AS "confirmUrl", decline_reason AS "declineReason", payment_ref AS "paymentRef",
  'RC' || to_char(receipt_number, 'FM9990000000') AS "receiptNumber",
  refund_state AS "refundState", refund_failures AS "refundFailures",
  cancel_reason AS "cancelReason", carrier, tracking_number AS "trackingNumber", timeline,
  expires_at AS "expiresAt", orders.created_at AS "createdAt"`

/** An order as its buyer sees it, which leaves out the names of staff. */
export function toOrder(row: OrderRow, language: Language): Order {
  const { chargeTries, chargeStartedAt, refundFailures, ...shown } = row
  return {
    ...shown,
    items: row.items.map((item) => ({ ...item, name: item.name[language] })),
    timeline: row.timeline.map(({ status, at }) => ({ status, at })),
    pointsEarned: pointsEarnedBy(row.payTHB),
  }
}

export async function insertOrder(tx: Tx, order: NewOrder): Promise<OrderRow> {
  const timeline = [{ status: 'pending_payment', at: new Date() }]
  const { rows } = await tx.query<OrderRow>(
    `INSERT INTO orders (id, user_id, kind, work_id, items, address_id, address, delivery_day,
       tax_invoice, subtotal_thb, delivery_thb, points_used, pay_thb, vat_rate_pct, timeline,
       expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
       now() + interval '${MINUTES_TO_PAY} minutes')
     RETURNING ${ORDER}`,
    [
      ...[order.id, order.userId, order.kind, order.workId, JSON.stringify(order.items)],
      ...[order.addressId, order.address, order.deliveryDay, order.taxInvoice],
      ...[order.subtotalTHB, order.deliveryTHB, order.pointsUsed, order.payTHB, order.vatRatePct],
      JSON.stringify(timeline),
    ],
  )
  return rows[0]
}

/** Writes all that can change on a locked order. A settled one needs no more following up. */
export async function saveOrder(tx: Tx, order: OrderRow): Promise<OrderRow> {
  const { rows } = await tx.query<OrderRow>(
    `UPDATE orders SET status = $2, payment_state = $3, refund_state = $4, payment_ref = $5,
       confirm_url = $6, decline_reason = $7, cancel_reason = $8, points_awarded = $9,
       carrier = $10, tracking_number = $11, timeline = $12,
       paid_at = COALESCE(paid_at, CASE WHEN $2 = 'paid' THEN now() END),
       receipt_number =
         COALESCE(receipt_number, CASE WHEN $2 = 'paid' THEN nextval('receipt_numbers') END),
       follow_up_at = CASE WHEN $4 = 'pending' THEN now() + interval '10 seconds'
         WHEN $3 NOT IN ('paid', 'declined') THEN follow_up_at END
     WHERE id = $1 RETURNING ${ORDER}`,
    [
      ...[order.id, order.status, order.paymentState, order.refundState, order.paymentRef],
      ...[order.confirmUrl, order.declineReason, order.cancelReason, order.pointsAwarded],
      ...[order.carrier, order.trackingNumber, JSON.stringify(order.timeline)],
    ],
  )
  return rows[0]
}

export async function findOrder(db: Db, id: string): Promise<OrderRow | undefined> {
  return (await db.query<OrderRow>(`SELECT ${ORDER} FROM orders WHERE id = $1`, [id])).rows[0]
}

/** Locks are always taken in one sequence: the buyer, the order, then products by id. */
export async function lockOrder(tx: Tx, id: string): Promise<OrderRow | undefined> {
  // The count is worked out before the order is read, and so takes the buyer's lock first.
  const { rows } = await tx.query<OrderRow>(
    `WITH buyer AS MATERIALIZED (
       SELECT FROM accounts WHERE id = (SELECT user_id FROM orders WHERE id = $1) FOR NO KEY UPDATE)
     SELECT ${ORDER} FROM orders WHERE id = $1 AND (SELECT count(*) FROM buyer) >= 0
     FOR NO KEY UPDATE`,
    [id],
  )
  return rows[0]
}

/** The caller has locked the buyer. */
export async function lockUnpaidOrders(tx: Tx, userId: string): Promise<OrderRow[]> {
  const { rows } = await tx.query<OrderRow>(
    `SELECT ${ORDER} FROM orders WHERE user_id = $1 AND status = 'pending_payment' FOR NO KEY UPDATE`,
    [userId],
  )
  return rows
}

export async function hasOrderUnderWay(db: Db, userId: string): Promise<boolean> {
  const { rowCount } = await db.query(
    `SELECT 1 FROM orders
     WHERE user_id = $1 AND (status IN ('paid', 'shipped') OR refund_state = 'pending') LIMIT 1`,
    [userId],
  )
  return rowCount === 1
}

export async function findExpiredOrderIds(db: Db): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT id FROM orders
     WHERE status = 'pending_payment' AND expires_at <= now() AND payment_state <> 'confirming'
     ORDER BY expires_at LIMIT 500`,
  )
  return rows.map(({ id }) => id)
}

export function pageOfOwnOrders(
  db: Db,
  userId: string,
  query: PageQuery & { status?: OrderStatus },
): Promise<PageOf<OrderRow>> {
  const listing = {
    select: ORDER,
    from: 'orders',
    where: query.status ? 'user_id = $1 AND status = $2' : 'user_id = $1',
    values: query.status ? [userId, query.status] : [userId],
    orderBy: ['orders.number'],
    descending: true,
  }
  return pageOf(db, listing, query)
}
