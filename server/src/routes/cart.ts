import { addCartLines, getCart, setCartLine } from '@saoek/domain'
import type { Router } from 'express'
import type { Backend } from '../lib/backend'
import { once } from '../lib/idempotency'
import { serve } from '../lib/serve'
import { addToCart, changeCartLine, readCart } from '../services/cart'

export function cartRoutes(router: Router, { db }: Backend): void {
  serve(router, getCart, ({ account, language }) => readCart(db, account.id, language))

  serve(router, setCartLine, async ({ account, language, params, body }) => {
    await changeCartLine(db, account.id, params.productId, body)
    return readCart(db, account.id, language)
  })

  serve(router, addCartLines, (call) =>
    once(db, call, (tx) => addToCart(tx, call.account.id, call.body.lines, call.language)),
  )
}
