import {
  cancelOrder,
  getOrder,
  getReceipt,
  Id,
  listOrders,
  payOrder,
  placeOrder,
} from '@saoek/domain'
import type { IRouter, Router } from 'express'
import { CHECKOUT_WORDS, refuseCheckout } from '../i18n/checkout'
import type { Backend } from '../lib/backend'
import { once } from '../lib/idempotency'
import { writeReceipt } from '../lib/receipt'
import { attachment } from '../lib/replies'
import { languageOf, serve } from '../lib/serve'
import { findDeskOrder } from '../models/orderDesk'
import { findOrder, pageOfOwnOrders, toOrder } from '../models/orders'
import { lookUpCharge, payByCard } from '../services/charges'
import { cancelAsBuyer } from '../services/orderActions'
import { createOrder } from '../services/placeOrder'

export function orderRoutes(router: Router, backend: Backend): void {
  const { db, settings } = backend

  serve(router, placeOrder, (call) =>
    once(db, call, async (tx) =>
      toOrder(
        await createOrder(tx, call.account.id, call.body, Number(settings.VAT_RATE)),
        call.language,
      ),
    ),
  )

  serve(router, payOrder, async ({ account, params, body, language }) =>
    toOrder(await payByCard(backend, account.id, params.id, body.card), language),
  )

  serve(router, cancelOrder, async ({ account, params, language }) =>
    toOrder(await cancelAsBuyer(backend, account.id, params.id), language),
  )

  serve(router, listOrders, async ({ account, query, language }) => {
    const page = await pageOfOwnOrders(db, account.id, query)
    return { ...page, items: page.items.map((row) => toOrder(row, language)) }
  })

  serve(router, getOrder, async ({ account, params, language }) => {
    const order = await findOrder(db, params.id)
    if (order?.userId !== account.id) throw refuseCheckout(404, 'order_not_found')
    return toOrder(order, language)
  })

  serve(router, getReceipt, async ({ account, params, language }) => {
    const order = await findDeskOrder(db, params.id, language)
    const mayRead = order?.userId === account.id || account.role === 'ops'
    if (!mayRead || !order?.receiptNumber) throw refuseCheckout(404, 'order_not_found')
    const receipt = await writeReceipt(order, order.buyer?.name, settings, language)
    return attachment(`${order.receiptNumber}.pdf`, receipt)
  })
}

/** Where a bank sends the buyer back. It shows nothing of the order, and only prompts a lookup. */
export function bankReturnPage(app: IRouter, backend: Backend): void {
  app.all('/payment-return', async (req, res) => {
    const id = Id.safeParse(req.query.order).data
    const order = id ? await findOrder(backend.db, id) : undefined
    if (order?.paymentState === 'awaiting_bank') await lookUpCharge(backend, order)
    const language = languageOf(req)
    const { title, body } = CHECKOUT_WORDS[language].bankReturn
    res.send(`<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${title}</title>
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <body style="font: 17px/1.6 system-ui; background: #004838; color: white; text-align: center">
      <main style="padding: 30vh 24px"><h1 style="color: #c5e966">${title}</h1><p>${body}</p></main>`)
  })
}
