import {
  CANCEL_REASON_WORDS,
  formatBaht,
  groupDigits,
  pointsEarnedBy,
  type Language,
} from '@saoek/domain'
import { CHECKOUT_WORDS } from '../i18n/checkout'
import type { Tx } from '../lib/db'
import type { OrderRow } from '../models/orders'
import { notify } from './notify'

function newsOf(order: OrderRow, language: Language): { title: string; body: string } {
  const words = CHECKOUT_WORDS[language].news
  const { number, status, refundState } = order
  const total = formatBaht(order.payTHB)
  if (refundState === 'pending')
    return { title: words.refundPending, body: words.refundPendingBody(number, total) }
  if (refundState === 'refunded')
    return { title: words.refunded, body: words.refundedBody(number, total) }
  if (status === 'paid') return { title: words.paid, body: words.paidBody(number, total) }
  if (status === 'shipped') {
    const facts = [words.shippedBody(number), order.carrier, order.trackingNumber]
    return { title: words.shipped, body: facts.filter(Boolean).join(' · ') }
  }
  if (status === 'delivered') {
    const points = groupDigits(pointsEarnedBy(order.payTHB))
    return { title: words.delivered, body: words.deliveredBody(number, points) }
  }
  return {
    title: words.cancelled(number),
    body: CANCEL_REASON_WORDS[language][order.cancelReason ?? 'staff'],
  }
}

/** Tells the buyer where the order now stands. */
export async function announceOrder(tx: Tx, order: OrderRow): Promise<void> {
  if (!order.userId) return
  await notify(tx, {
    userId: order.userId,
    type: 'orders',
    targetType: 'order',
    targetId: order.id,
    text: (language) => newsOf(order, language),
  })
}
