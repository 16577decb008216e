import type { Backend } from '../lib/backend'
import { askGateway, RefundState } from '../lib/payments'
import { countRefundFailure } from '../models/charges'
import { lockOrder, saveOrder, type OrderRow } from '../models/orders'
import { announceOrder } from './orderNews'

/** Asks the gateway for a pending refund. Nobody is told that the money is back until it agrees. */
export async function sendRefund(backend: Backend, order: OrderRow): Promise<OrderRow> {
  if (order.refundState !== 'pending') return order
  const { id, payTHB: amountTHB } = order
  const request = { key: `refund-${id}`, chargeKey: id, reference: order.paymentRef!, amountTHB }
  const answer = await askGateway(backend, RefundState, (adapter) => adapter.refund(request))
  if (typeof answer === 'string') await countRefundFailure(backend.db, id)
  if (typeof answer === 'string' || answer.status === 'pending') return order
  return backend.db.transaction(async (tx) => {
    const locked = (await lockOrder(tx, id))!
    if (locked.refundState === 'refunded') return locked
    const refunded = await saveOrder(tx, { ...locked, refundState: 'refunded' })
    await announceOrder(tx, refunded)
    return refunded
  })
}
