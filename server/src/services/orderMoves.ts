import { judgeMove, pointsEarnedBy, type OrderStatus, type StaffMember } from '@saoek/domain'
import { refuseCheckout } from '../i18n/checkout'
import type { Database, Tx } from '../lib/db'
import { takeFromCart } from '../models/cart'
import {
  findExpiredOrderIds,
  hasOrderUnderWay,
  lockOrder,
  lockUnpaidOrders,
  saveOrder,
  type OrderRow,
} from '../models/orders'
import { lockPurse } from '../models/points'
import { lockStock, shiftStock } from '../models/stock'
import { announceOrder } from './orderNews'
import { creditPoints, reversePoints } from './points'
import { followOrder } from './quotedWork'

const HOLDING: OrderStatus[] = ['pending_payment', 'paid']

/** A hold ends once: the goods leave, or go back on sale. Goods that left never return by themselves. */
async function settleStock(tx: Tx, order: OrderRow, to: OrderStatus): Promise<void> {
  if (!HOLDING.includes(order.status) || HOLDING.includes(to)) return
  const onHand = new Map((await lockStock(tx, order.items)).map((row) => [row.id, row.onHand]))
  const leaving = to === 'shipped' || to === 'delivered'
  for (const { productId, name, qty } of leaving ? order.items : []) {
    const left = onHand.get(productId!) ?? 0
    if (left < qty) throw refuseCheckout(422, 'not_enough_on_hand', name, left)
  }
  await shiftStock(tx, leaving ? 'dispatch' : 'release', order.items)
}

async function settleBuyer(tx: Tx, order: OrderRow, to: OrderStatus): Promise<void> {
  const { id, userId, pointsUsed, pointsAwarded } = order
  if (!userId) return
  const earned = pointsEarnedBy(order.payTHB)
  if (to === 'paid' && order.kind === 'cart') await takeFromCart(tx, userId, order.items)
  if (to === 'delivered' && !pointsAwarded) await creditPoints(tx, userId, earned, 'purchase', id)
  if (to === 'cancelled' || to === 'refunded')
    await creditPoints(tx, userId, pointsUsed, 'reversal', id)
  if (to === 'refunded' && pointsAwarded) await reversePoints(tx, userId, earned, id)
}

/** The one way that a locked order changes status, with all that follows from it. */
export async function moveOrder(
  tx: Tx,
  order: OrderRow,
  to: OrderStatus,
  by?: StaffMember,
): Promise<OrderRow> {
  const verdict = judgeMove(order.status, to)
  if (verdict === 'skip') return order
  if (verdict === 'refuse')
    throw refuseCheckout(422, 'move_not_allowed', order.status, to).at('status')
  if (order.paymentState === 'confirming') {
    throw refuseCheckout(422, 'payment_in_progress').with({ orderId: order.id })
  }
  if (order.kind === 'cart') await settleStock(tx, order, to)
  const workIsDone =
    order.kind !== 'cart' && (await followOrder(tx, { kind: order.kind, id: order.workId! }, to))
  await settleBuyer(tx, order, to)
  const moved = await saveOrder(tx, {
    ...order,
    status: to,
    pointsAwarded: order.pointsAwarded || to === 'delivered',
    refundState: to === 'refunded' ? 'pending' : null,
    timeline: [...order.timeline, { status: to, at: new Date().toISOString(), by }],
  })
  await announceOrder(tx, moved)
  return to === 'paid' && workIsDone ? moveOrder(tx, moved, 'delivered') : moved
}

/** Whether an unpaid order is past its time, with no charge in flight. */
export function isOverdue({ status, paymentState, expiresAt }: OrderRow): boolean {
  return (
    status === 'pending_payment' &&
    paymentState !== 'confirming' &&
    new Date(expiresAt) <= new Date()
  )
}

export function expireOrder(db: Database, id: string): Promise<OrderRow> {
  return db.transaction(async (tx) => {
    const order = (await lockOrder(tx, id))!
    return isOverdue(order)
      ? moveOrder(tx, { ...order, cancelReason: 'expired' }, 'cancelled')
      : order
  })
}

export async function expireUnpaidOrders({ db }: { db: Database }): Promise<void> {
  for (const id of await findExpiredOrderIds(db)) await expireOrder(db, id)
}

/** The order for a job or a design is delivered, and earns its points, when the work is. */
export async function deliverWork(tx: Tx, orderId: string): Promise<void> {
  const order = await lockOrder(tx, orderId)
  if (order?.status === 'paid') await moveOrder(tx, order, 'delivered')
}

/** Before an account is deleted: frees what it holds, and refuses while it is owed goods or money. */
export async function requireNoOpenOrders(tx: Tx, userId: string): Promise<void> {
  await lockPurse(tx, userId)
  if (await hasOrderUnderWay(tx, userId)) throw refuseCheckout(422, 'orders_open')
  for (const order of await lockUnpaidOrders(tx, userId)) {
    await moveOrder(tx, { ...order, cancelReason: 'buyer' }, 'cancelled')
  }
}
