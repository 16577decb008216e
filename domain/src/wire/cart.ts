import { z } from 'zod'
import { DeliveryRule } from '../checkout/delivery'
import { Baht, Day, endpoint, Id, LIMITS, Moment, typedBaht, wholeNumber } from '../common'
import { Order, OrderItem } from './orders'

export const CartLine = OrderItem.extend({
  productId: z.uuid(),
  unit: z.string(),
  /** The price when the line was added, or when its buyer last accepted a change. */
  seenPriceTHB: Baht,
  /** What this buyer can order, counting what their own unpaid order holds. */
  stock: z.int(),
  active: z.boolean(),
  weightKg: z.number().nullable(),
  savedForLater: z.boolean(),
  addedAt: Moment,
})
export type CartLine = z.infer<typeof CartLine>

export const Cart = z.object({
  items: z.array(CartLine),
  saved: z.array(CartLine),
  subtotalTHB: Baht,
  weightKg: z.number(),
  /** The balance, with the points that the buyer's unpaid order would give back. */
  pointsAvailable: z.int(),
  maxPoints: z.int(),
  /** These three are for the default address. */
  deliveryRule: DeliveryRule.nullable(),
  deliveryTHB: Baht,
  earliestDay: Day.nullable(),
  unpaidOrder: Order.pick({ id: true, payTHB: true, paymentState: true }).nullable(),
})
export type Cart = z.infer<typeof Cart>

export const CartQuantity = wholeNumber({ min: 0, max: LIMITS.quantity })

export const CartLineChange = z.object({
  qty: CartQuantity,
  savedForLater: z.boolean().default(false),
  /** Only for telling the buyer of a change. It never sets a price. */
  seenPriceTHB: typedBaht().optional(),
  /** Lets Undo put a line back in its place. */
  addedAt: Moment.startsWith('2').optional(),
})
export type CartLineChange = z.infer<typeof CartLineChange>

export const CartAddition = z.object({
  productId: Id,
  qty: wholeNumber({ min: 1, max: LIMITS.quantity }),
})
export type CartAddition = z.infer<typeof CartAddition>

export const CartShortage = z.object({
  productId: z.uuid(),
  name: z.string(),
  wanted: z.int(),
  available: z.int(),
})
export type CartShortage = z.infer<typeof CartShortage>

export const getCart = endpoint({
  method: 'get',
  path: '/cart',
  summary: 'My cart at today’s prices and stock',
  access: 'signed_in',
  reply: Cart,
})

export const setCartLine = endpoint({
  method: 'put',
  path: '/cart/items/:productId',
  summary: 'Set the quantity of a line, or save it for later. 0 removes it',
  access: 'signed_in',
  params: z.object({ productId: Id }),
  body: CartLineChange,
  reply: Cart,
})

export const addCartLines = endpoint({
  method: 'post',
  path: '/cart/items',
  summary: 'Add to many lines at once. Names each product that is short or no longer sold',
  access: 'signed_in',
  idempotent: true,
  body: z.object({ lines: z.array(CartAddition).min(1).max(LIMITS.cartLines) }),
  reply: z.object({ cart: Cart, shortages: z.array(CartShortage) }),
})
