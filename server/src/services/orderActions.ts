import {
  buyerCancelsTo,
  deskMoves,
  type OrderStatus,
  type ShipmentForm,
  type StaffMember,
} from '@saoek/domain'
import { refuseCheckout } from '../i18n/checkout'
import type { Backend } from '../lib/backend'
import type { Database, Tx } from '../lib/db'
import { findProfile } from '../models/accounts'
import { lockOrder, saveOrder, type OrderRow } from '../models/orders'
import { moveOrder } from './orderMoves'
import { sendRefund } from './refunds'

/** The call that made a refund due asks for it. A repeat asks again only after a failure. */
function refundIfDue(
  backend: Backend,
  before: OrderRow,
  after: OrderRow,
): Promise<OrderRow> | OrderRow {
  return before.status !== after.status || after.refundFailures > 0
    ? sendRefund(backend, after)
    : after
}

function withShipment(order: OrderRow, form: ShipmentForm): OrderRow {
  const { carrier = order.carrier, trackingNumber = order.trackingNumber } = form
  return { ...order, carrier: carrier || null, trackingNumber: trackingNumber || null }
}

async function staffMember(tx: Tx, id: string): Promise<StaffMember> {
  return { id, name: (await findProfile(tx, id))?.displayName ?? '' }
}

export async function cancelAsBuyer(
  backend: Backend,
  userId: string,
  id: string,
): Promise<OrderRow> {
  const [before, after] = await backend.db.transaction(async (tx) => {
    const order = await lockOrder(tx, id)
    if (order?.userId !== userId) throw refuseCheckout(404, 'order_not_found')
    if (order.status === 'cancelled' || order.status === 'refunded') return [order, order]
    const to = buyerCancelsTo(order)
    if (!to) throw refuseCheckout(422, 'cannot_cancel')
    return [order, await moveOrder(tx, { ...order, cancelReason: 'buyer' }, to)]
  })
  return refundIfDue(backend, before, after)
}

export async function moveAtDesk(
  backend: Backend,
  staffId: string,
  id: string,
  { status: to, ...shipment }: ShipmentForm & { status: OrderStatus },
): Promise<void> {
  const [before, after] = await backend.db.transaction(async (tx) => {
    const order = await lockOrder(tx, id)
    if (!order) throw refuseCheckout(404, 'order_not_found')
    if (order.status === to) return [order, order]
    if (!deskMoves(order).includes(to)) {
      throw refuseCheckout(422, 'move_not_allowed', order.status, to).at('status')
    }
    const stopped = to === 'cancelled' || to === 'refunded'
    const changed = stopped
      ? { ...order, cancelReason: 'staff' as const }
      : withShipment(order, shipment)
    return [order, await moveOrder(tx, changed, to, await staffMember(tx, staffId))]
  })
  await refundIfDue(backend, before, after)
}

export function changeShipment(
  db: Database,
  staffId: string,
  id: string,
  form: ShipmentForm,
): Promise<OrderRow> {
  return db.transaction(async (tx) => {
    const order = await lockOrder(tx, id)
    if (!order) throw refuseCheckout(404, 'order_not_found')
    if (order.status !== 'shipped') throw refuseCheckout(422, 'not_shipped')
    const changed = withShipment(order, form)
    if (changed.carrier === order.carrier && changed.trackingNumber === order.trackingNumber)
      return order
    const correction = { at: new Date().toISOString(), by: await staffMember(tx, staffId) }
    const timeline = order.timeline.map((step) =>
      step.status === 'shipped'
        ? { ...step, corrections: [...(step.corrections ?? []), correction] }
        : step,
    )
    return saveOrder(tx, { ...changed, timeline })
  })
}
