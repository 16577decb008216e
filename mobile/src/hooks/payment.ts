import {
  getOrder,
  payOrder,
  placeOrder,
  type Baht,
  type Order,
  type OrderRequest,
  type PaymentCard,
} from '@saoek/domain'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { call } from '../api/client'
import { ApiFailure } from '../api/failure'
import { flushCart } from '../lib/cartSync'
import { queryClient } from '../lib/queryClient'
import { ORDER_EFFECTS, rememberOrder } from './orders'

/** An unpaid order, or what to place one with. */
export type Payable = Order | OrderRequest

interface Payment {
  totalTHB: Baht
  failure?: ApiFailure
  /** Gives the order once it is paid, confirming or awaiting the bank. */
  pay: (card: PaymentCard) => Promise<Order | undefined>
}

const PAY_TIMEOUT_MS = 60_000

/** A declined order is cancelled, so a retry places the same again. */
export function sameAgain(order: Order): OrderRequest {
  const { kind, workId, addressId, pointsUsed, taxInvoice, payTHB, deliveryDay } = order
  const what = workId
    ? { [kind === 'job' ? 'jobId' : 'designRequestId']: workId }
    : { addressId, deliveryDay: deliveryDay ?? undefined }
  return { ...what, pointsUsed, taxInvoice, expectedPayTHB: payTHB }
}

async function charge(order: Order, card: PaymentCard): Promise<Order> {
  try {
    return await call(payOrder, {
      params: { id: order.id },
      body: { card },
      timeoutMs: PAY_TIMEOUT_MS,
    })
  } catch (error) {
    if (error instanceof ApiFailure && error.status >= 400 && error.status < 500) throw error
    // With no answer the card may have been charged, and only the server can say.
    return { ...order, paymentState: 'confirming' }
  }
}

function orderInProgress(error: unknown): Promise<Order> {
  if (!(error instanceof ApiFailure) || error.code !== 'payment_in_progress') throw error
  return call(getOrder, { params: { id: (error.reply as { orderId: string }).orderId } })
}

function toRetry(tried: Payable, { code, reply }: ApiFailure): Payable {
  if (code === 'total_changed') return { ...tried, expectedPayTHB: (reply as Order).payTHB }
  return 'id' in tried && ['card_declined', 'order_cancelled'].includes(code)
    ? sameAgain(tried)
    : tried
}

/**
 * Holds `first` from the start, so that the amount never changes without a word. This is no
 * mutation, whose cache would keep the card.
 */
export function usePayment(first: Payable): Payment {
  const [target, setTarget] = useState(first)
  const [idempotencyKey, setKey] = useState(() => randomUUID())
  const [failure, setFailure] = useState<ApiFailure>()

  async function placeAndCharge(card: PaymentCard): Promise<Order> {
    if ('id' in target) return charge(target, card)
    await flushCart()
    const order = await call(placeOrder, { body: target, idempotencyKey })
    setTarget(order)
    setKey(randomUUID())
    return charge(order, card)
  }

  function fail(error: unknown): undefined {
    const known = error instanceof ApiFailure ? error : new ApiFailure(500)
    setTarget((tried) => toRetry(tried, known))
    setFailure(known)
  }

  async function pay(card: PaymentCard): Promise<Order | undefined> {
    setFailure(undefined)
    const order = await placeAndCharge(card).catch(orderInProgress).then(rememberOrder, fail)
    for (const queryKey of ORDER_EFFECTS) void queryClient.invalidateQueries({ queryKey })
    return order
  }

  return { totalTHB: 'id' in target ? target.payTHB : target.expectedPayTHB, failure, pay }
}
