import { cardBrandOf, type PaymentCard } from '@saoek/domain'
import { refuseCheckout } from '../i18n/checkout'
import type { Backend } from '../lib/backend'
import type { Tx } from '../lib/db'
import { askGateway, ChargeState } from '../lib/payments'
import { beginCharge, claimFollowUps } from '../models/charges'
import { findOrder, lockOrder, saveOrder, type OrderRow } from '../models/orders'
import { queueMail } from '../models/outbox'
import { expireOrder, isOverdue, moveOrder } from './orderMoves'
import { announceOrder } from './orderNews'
import { sendRefund } from './refunds'

const UNSETTLED = {
  needs_confirmation: 'awaiting_bank',
  pending: 'confirming',
  not_found: 'not_charged',
} as const

async function recordSuccess(tx: Tx, order: OrderRow, sendsMail: boolean): Promise<OrderRow> {
  if (order.status === 'pending_payment') {
    if (sendsMail) await queueMail(tx, order.id)
    return moveOrder(tx, order, 'paid')
  }
  // The order was cancelled meanwhile, so the money goes back.
  const owing = await saveOrder(tx, { ...order, refundState: 'pending' })
  await announceOrder(tx, owing)
  return owing
}

/** Applies what the gateway said about the order as it stood in `asked`. A repeat is harmless. */
async function recordAnswer(
  backend: Backend,
  asked: OrderRow,
  answer: ChargeState,
): Promise<OrderRow> {
  const recorded = await backend.db.transaction(async (tx) => {
    const locked = (await lockOrder(tx, asked.id))!
    const order = { ...locked, confirmUrl: null }
    if (order.paymentState === 'paid') return locked
    if (answer.status === 'paid') {
      const paid = { ...order, paymentState: 'paid' as const, paymentRef: answer.reference }
      return recordSuccess(tx, paid, backend.settings.SMTP_URL !== undefined)
    }
    if (order.paymentState === 'declined' || order.chargeTries !== asked.chargeTries) return locked
    if (answer.status === 'declined') {
      const declined = { ...order, paymentState: 'declined' as const, declineReason: answer.reason }
      if (order.status === 'cancelled') return saveOrder(tx, declined)
      return moveOrder(tx, { ...declined, cancelReason: 'declined' }, 'cancelled')
    }
    const confirmUrl = answer.status === 'needs_confirmation' ? answer.confirmUrl : null
    return saveOrder(tx, { ...order, paymentState: UNSETTLED[answer.status], confirmUrl })
  })
  return sendRefund(backend, recorded)
}

/**
 * Asks the gateway what became of a charge. "Never heard of it" is believed only once the charge
 * can no longer be on its way there.
 */
export async function lookUpCharge(
  backend: Backend,
  order: OrderRow,
  callEnded = false,
): Promise<OrderRow> {
  if (!order.chargeStartedAt || ['paid', 'declined'].includes(order.paymentState)) return order
  const secondsAgo = (Date.now() - Date.parse(order.chargeStartedAt)) / 1000
  const mayYetArrive = !callEnded && secondsAgo < 1.25 * backend.settings.PAYMENT_TIMEOUT_SECONDS
  const answer = await askGateway(backend, ChargeState, (adapter) => adapter.lookup(order.id))
  if (typeof answer === 'string' || (answer.status === 'not_found' && mayYetArrive)) return order
  return recordAnswer(backend, order, answer)
}

async function charge(backend: Backend, order: OrderRow, card: PaymentCard): Promise<OrderRow> {
  const request = {
    key: order.id,
    amountTHB: order.payTHB,
    card,
    orderNumber: order.number,
    returnUrl: `${backend.settings.PUBLIC_ORIGIN}/payment-return?order=${order.id}`,
  }
  const answer = await askGateway(backend, ChargeState, (adapter) => adapter.charge(request))
  if (typeof answer !== 'string') return recordAnswer(backend, order, answer)
  return lookUpCharge(backend, order, answer === 'failed')
}

/** A repeated Pay charges nothing. It finds out what became of the first. */
async function revisit(backend: Backend, userId: string, id: string): Promise<OrderRow> {
  const found = await findOrder(backend.db, id)
  if (found?.userId !== userId) throw refuseCheckout(404, 'order_not_found')
  const order = await lookUpCharge(backend, found)
  if (order.paymentState === 'confirming')
    throw refuseCheckout(422, 'payment_in_progress').with({ orderId: id })
  return isOverdue(order) ? expireOrder(backend.db, id) : order
}

export async function payByCard(
  backend: Backend,
  userId: string,
  id: string,
  card: PaymentCard,
): Promise<OrderRow> {
  if (!backend.payments) throw refuseCheckout(422, 'payments_unavailable')
  const kept = { brand: cardBrandOf(card.number), last4: card.number.slice(-4) }
  const begun = await beginCharge(backend.db, userId, id, kept)
  const order = await (begun ? charge(backend, begun, card) : revisit(backend, userId, id))
  if (begun && order.declineReason) {
    throw refuseCheckout(422, 'card_declined', order.declineReason).with({
      reason: order.declineReason,
    })
  }
  if (['cancelled', 'refunded'].includes(order.status)) throw refuseCheckout(422, 'order_cancelled')
  if (order.paymentState === 'not_charged') throw refuseCheckout(422, 'payment_failed')
  return order
}

export async function followUpPayments(backend: Backend): Promise<void> {
  const followUp = (order: OrderRow): Promise<OrderRow> =>
    order.refundState === 'pending' ? sendRefund(backend, order) : lookUpCharge(backend, order)
  if (backend.payments) await Promise.all((await claimFollowUps(backend.db)).map(followUp))
}
