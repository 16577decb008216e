import { randomUUID } from 'node:crypto'
import {
  amountToPay,
  basketTotals,
  DeliveryAddress,
  deliveryDays,
  earliestDeliveryDay,
  Exact,
  MOST_BAHT,
  mostPointsUsable,
  purseAfter,
  type BasketTotals,
  type DeliveryRule,
  type OrderRequest,
} from '@saoek/domain'
import { refuseCheckout } from '../i18n/checkout'
import type { PriceChange } from '../i18n/checkout/en'
import type { Tx } from '../lib/db'
import { findOwnAddress } from '../models/addresses'
import { lockCartLines, lockProductsOfBoth, type CartRow } from '../models/cart'
import { findDeliveryRule } from '../models/deliveryRules'
import { insertOrder, lockUnpaidOrders, type NewOrder, type OrderRow } from '../models/orders'
import { lockPurse } from '../models/points'
import { shiftStock } from '../models/stock'
import { moveOrder } from './orderMoves'
import { spendPoints } from './points'
import { claimQuote, type QuotedWork } from './quotedWork'

interface Goods extends Pick<NewOrder, 'items' | 'addressId' | 'address' | 'deliveryDay'> {
  totals: BasketTotals
  priceChanges: PriceChange[]
}

const MOST_CHANGES_NAMED = 5

function workOf({ jobId, designRequestId }: OrderRequest): QuotedWork | undefined {
  if (jobId && designRequestId) throw refuseCheckout(422, 'one_thing_an_order').at('jobId')
  if (jobId) return { kind: 'job', id: jobId }
  return designRequestId ? { kind: 'design', id: designRequestId } : undefined
}

function requireBuyable(lines: CartRow[]): void {
  if (lines.length === 0) throw refuseCheckout(422, 'cart_empty')
  for (const { productId, name, active, qty, stock } of lines) {
    if (!active) throw refuseCheckout(422, 'product_unavailable', name).with({ productId })
    if (qty > stock)
      throw refuseCheckout(422, 'out_of_stock', name, Math.max(stock, 0)).with({ productId })
  }
}

function chooseDay(rule: DeliveryRule, preferred: string | undefined): string {
  if (!preferred) return earliestDeliveryDay(rule)
  const days = deliveryDays(rule)
  if (days.includes(preferred)) return preferred
  throw refuseCheckout(422, 'delivery_day_unavailable', days[0], days.at(-1)!).at('deliveryDay')
}

async function holdCart(tx: Tx, userId: string, request: OrderRequest): Promise<Goods> {
  if (!request.addressId) throw refuseCheckout(422, 'address_required').at('addressId')
  const address = await findOwnAddress(tx, userId, request.addressId)
  if (!address) throw refuseCheckout(404, 'address_not_found').at('addressId')
  const rule = await findDeliveryRule(tx, address.zone)
  const lines = await lockCartLines(tx, userId)
  requireBuyable(lines)
  await shiftStock(tx, 'hold', lines)
  return {
    items: lines.map(({ productId, sku, name, unit, qty, unitPrice, picture }) => ({
      productId,
      sku,
      name,
      unit,
      qty,
      unitPrice,
      picture,
    })),
    addressId: address.id,
    address: DeliveryAddress.parse(address),
    deliveryDay: chooseDay(rule, request.deliveryDay),
    totals: basketTotals(lines, rule),
    priceChanges: lines
      .filter((line) => line.seenPriceTHB !== line.unitPrice)
      .map((line) => ({ name: line.name, from: line.seenPriceTHB, to: line.unitPrice })),
  }
}

async function holdQuote(
  tx: Tx,
  userId: string,
  work: QuotedWork,
  orderId: string,
): Promise<Goods> {
  const { name, amountTHB: unitPrice } = await claimQuote(tx, userId, work, orderId)
  const items = [{ productId: null, sku: null, unit: null, picture: null, name, qty: 1, unitPrice }]
  const undelivered = { addressId: null, address: null, deliveryDay: null }
  return { items, ...undelivered, totals: basketTotals(items), priceChanges: [] }
}

/** Takes stock and points, in place of the buyer's earlier unpaid order for the same thing. */
export async function createOrder(
  tx: Tx,
  userId: string,
  request: OrderRequest,
  vatRatePct: number,
): Promise<OrderRow> {
  const { pointsUsed, expectedPayTHB, taxInvoice = null } = request
  const id = randomUUID()
  const work = workOf(request)
  const { kind, id: workId } = work ?? { kind: 'cart' as const, id: null }

  const purse = await lockPurse(tx, userId)
  const earlier = (await lockUnpaidOrders(tx, userId)).find((order) => order.workId === workId)
  if (earlier) {
    if (!work) await lockProductsOfBoth(tx, userId, earlier.items)
    await moveOrder(tx, { ...earlier, cancelReason: 'replaced' }, 'cancelled')
  }
  const { totals, priceChanges, ...goods } = work
    ? await holdQuote(tx, userId, work, id)
    : await holdCart(tx, userId, request)

  const { balance } = purseAfter(purse, earlier?.pointsUsed ?? 0)
  const mostPoints = mostPointsUsable(balance, totals.subtotalTHB)
  if (pointsUsed > mostPoints)
    throw refuseCheckout(422, 'too_many_points', mostPoints).at('pointsUsed')
  const payTHB = amountToPay(totals, pointsUsed)
  if (new Exact(payTHB).plus(pointsUsed).gt(MOST_BAHT)) throw refuseCheckout(422, 'total_too_large')
  if (payTHB !== expectedPayTHB) {
    const named = priceChanges.slice(0, MOST_CHANGES_NAMED)
    throw refuseCheckout(422, 'total_changed', payTHB, totals.deliveryTHB, named)
      .at('expectedPayTHB')
      .with({ payTHB })
  }

  await spendPoints(tx, userId, pointsUsed, 'redeem_order', id)
  const money = { ...totals, pointsUsed, payTHB, vatRatePct }
  return insertOrder(tx, { id, userId, kind, workId, taxInvoice, ...goods, ...money })
}
