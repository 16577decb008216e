import {
  correctShipment,
  getDeskOrder,
  listDeskOrders,
  setOrderStatus,
  type DeskOrder,
  type Language,
} from '@saoek/domain'
import type { Router } from 'express'
import { refuseCheckout } from '../i18n/checkout'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { findDeskOrder, pageOfDeskOrders } from '../models/orderDesk'
import { changeShipment, moveAtDesk } from '../services/orderActions'

export function orderDeskRoutes(router: Router, backend: Backend): void {
  const { db } = backend

  async function deskOrder(id: string, language: Language): Promise<DeskOrder> {
    const order = await findDeskOrder(db, id, language)
    if (!order) throw refuseCheckout(404, 'order_not_found')
    return order
  }

  serve(router, listDeskOrders, ({ query, language }) => pageOfDeskOrders(db, query, language))

  serve(router, getDeskOrder, ({ params, language }) => deskOrder(params.id, language))

  serve(router, setOrderStatus, async ({ account, params, body, language }) => {
    await moveAtDesk(backend, account.id, params.id, body)
    return deskOrder(params.id, language)
  })

  serve(router, correctShipment, async ({ account, params, body, language }) => {
    await changeShipment(db, account.id, params.id, body)
    return deskOrder(params.id, language)
  })
}
