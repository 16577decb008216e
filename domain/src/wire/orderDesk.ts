import { z } from 'zod'
import { OrderStatus } from '../checkout/orderStatus'
import { endpoint, IdParams, LIMITS, Moment, optionalText, pageOf, PageQuery } from '../common'
import { Order, OrderStep } from './orders'

const StaffMember = z.object({ id: z.uuid(), name: z.string() })
export type StaffMember = z.infer<typeof StaffMember>

export const DeskOrder = Order.extend({
  buyer: z.object({ name: z.string(), phone: z.string(), email: z.string().nullable() }).nullable(),
  timeline: z.array(
    OrderStep.extend({
      /** Who took the step. */
      by: StaffMember.optional(),
      /** On `shipped`: who changed the carrier or tracking number afterwards, oldest first. */
      corrections: z.array(z.object({ at: Moment, by: StaffMember })).optional(),
    }),
  ),
  /** How often the gateway has failed to take a pending refund. */
  refundFailures: z.int(),
})
export type DeskOrder = z.infer<typeof DeskOrder>

export const DeskQuery = PageQuery.extend({
  status: OrderStatus.optional(),
  needs: z.enum(['shipping', 'refund', 'tax_invoice']).optional(),
  q: optionalText(LIMITS.searchLength).optional(),
})
export type DeskQuery = z.infer<typeof DeskQuery>

export const ShipmentForm = z.object({
  carrier: optionalText(80).optional(),
  trackingNumber: optionalText(80).optional(),
})
export type ShipmentForm = z.infer<typeof ShipmentForm>

export const listDeskOrders = endpoint({
  method: 'get',
  path: '/ops/orders',
  summary: 'All orders, newest first. `q` is an order number, a phone number or a name',
  access: ['ops'],
  query: DeskQuery,
  reply: pageOf(DeskOrder),
})

export const getDeskOrder = endpoint({
  method: 'get',
  path: '/ops/orders/:id',
  summary: 'An order with its buyer and who did what',
  access: ['ops'],
  params: IdParams,
  reply: DeskOrder,
})

export const setOrderStatus = endpoint({
  method: 'post',
  path: '/ops/orders/:id/status',
  summary: 'Ship, deliver, refund or cancel. Asking again for a failed refund retries it',
  access: ['ops'],
  params: IdParams,
  body: ShipmentForm.extend({ status: OrderStatus }),
  reply: DeskOrder,
})

export const correctShipment = endpoint({
  method: 'patch',
  path: '/ops/orders/:id/shipment',
  summary: 'Correct the carrier or tracking number of a shipped order, recording who did',
  access: ['ops'],
  params: IdParams,
  body: ShipmentForm,
  reply: DeskOrder,
})
