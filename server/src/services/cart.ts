import {
  basketTotals,
  earliestDeliveryDay,
  LIMITS,
  mostPointsUsable,
  purseAfter,
  type Cart,
  type CartAddition,
  type CartLineChange,
  type CartShortage,
  type Language,
} from '@saoek/domain'
import { refuseCheckout } from '../i18n/checkout'
import { refuse } from '../i18n/frame'
import { breaks, type Db, type Tx } from '../lib/db'
import { findCartFacts, increaseCartLines, removeCartLine, saveCartLine } from '../models/cart'
import { findStock, type StockRow } from '../models/stock'

/** A new order replaces the buyer's unpaid one, so what that holds counts as theirs to use. */
export async function readCart(db: Db, userId: string, language: Language): Promise<Cart> {
  const facts = await findCartFacts(db, userId)
  if (!facts) throw refuse(401, 'not_signed_in')
  const { deliveryRule, unpaid } = facts
  const ownHold = new Map(unpaid?.items.map(({ productId, qty }) => [productId, qty]))
  const lines = facts.lines.map((line) => ({
    ...line,
    name: line.name[language],
    stock: Math.max(line.stock + (ownHold.get(line.productId) ?? 0), 0),
  }))
  const items = lines.filter((line) => !line.savedForLater)
  const totals = basketTotals(
    items.filter((line) => line.active),
    deliveryRule,
  )
  const pointsAvailable = purseAfter(facts, unpaid?.pointsUsed ?? 0).balance
  return {
    items,
    saved: lines.filter((line) => line.savedForLater),
    ...totals,
    pointsAvailable,
    maxPoints: mostPointsUsable(pointsAvailable, totals.subtotalTHB),
    deliveryRule,
    earliestDay: deliveryRule && earliestDeliveryDay(deliveryRule),
    unpaidOrder: unpaid && {
      id: unpaid.id,
      payTHB: unpaid.payTHB,
      paymentState: unpaid.paymentState,
    },
  }
}

async function requireMaterials(db: Db, productIds: string[]): Promise<StockRow[]> {
  const products = await findStock(db, productIds)
  if (products.length < new Set(productIds).size) {
    throw refuseCheckout(404, 'product_not_found').at('productId')
  }
  const service = products.find(({ kind }) => kind === 'service')
  if (service) throw refuseCheckout(422, 'service_not_for_cart', service.name).at('productId')
  return products
}

export async function changeCartLine(
  db: Db,
  userId: string,
  productId: string,
  change: CartLineChange,
): Promise<void> {
  if (change.qty === 0) return removeCartLine(db, userId, productId)
  if (await saveCartLine(db, userId, productId, change)) return
  const [{ active, name }] = await requireMaterials(db, [productId])
  if (!active) throw refuseCheckout(422, 'product_unavailable', name).at('productId')
  throw refuseCheckout(422, 'cart_full', LIMITS.cartLines)
}

/** A product that is short goes in whole, so that the cart can say so and offer the fix. */
export async function addToCart(
  tx: Tx,
  userId: string,
  lines: CartAddition[],
  language: Language,
): Promise<{ cart: Cart; shortages: CartShortage[] }> {
  const products = await requireMaterials(
    tx,
    lines.map((line) => line.productId),
  )
  await increaseCartLines(tx, userId, lines).catch((error) => {
    if (!breaks(error, 'cart_items_qty')) throw error
    throw refuseCheckout(422, 'quantity_too_large', LIMITS.quantity).at('qty')
  })
  const cart = await readCart(tx, userId, language)
  if (cart.items.length + cart.saved.length > LIMITS.cartLines) {
    throw refuseCheckout(422, 'cart_full', LIMITS.cartLines)
  }
  const shortages = products.map(({ id, name, active }) => {
    const inCart = cart.items.find((line) => line.productId === id)
    const wanted = (inCart ?? lines.find((line) => line.productId === id)!).qty
    return {
      productId: id,
      name: name[language],
      wanted,
      available: active ? (inCart?.stock ?? 0) : 0,
    }
  })
  return { cart, shortages: shortages.filter(({ wanted, available }) => wanted > available) }
}
