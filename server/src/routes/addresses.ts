import {
  createAddress,
  deleteAddress,
  DONE,
  getAddress,
  listAddresses,
  listDeliveryRules,
  suggestPlaces,
  updateAddress,
  updateDeliveryRule,
  type Address,
} from '@saoek/domain'
import type { Router } from 'express'
import { z } from 'zod'
import { refuseCheckout } from '../i18n/checkout'
import type { Backend } from '../lib/backend'
import type { Db } from '../lib/db'
import { once } from '../lib/idempotency'
import { readCursor, writeCursor } from '../lib/paging'
import { serve } from '../lib/serve'
import { matchPlaces } from '../lib/thaiPlaces'
import {
  changeAddress,
  findOwnAddress,
  insertAddress,
  pageOfAddresses,
  removeAddress,
} from '../models/addresses'
import { findDeliveryRules, saveDeliveryRule } from '../models/deliveryRules'

const MOST_ADDRESSES = 100

async function ownAddress(db: Db, userId: string, id: string): Promise<Address> {
  const address = await findOwnAddress(db, userId, id)
  if (!address) throw refuseCheckout(404, 'address_not_found')
  return address
}

export function addressRoutes(router: Router, { db }: Backend): void {
  serve(router, listAddresses, ({ account, query }) => pageOfAddresses(db, account.id, query))

  serve(router, getAddress, ({ account, params }) => ownAddress(db, account.id, params.id))

  serve(router, createAddress, (call) =>
    once(db, call, async (tx) => {
      const id = await insertAddress(tx, call.account.id, call.body, MOST_ADDRESSES)
      if (!id) throw refuseCheckout(422, 'too_many_addresses', MOST_ADDRESSES)
      return ownAddress(tx, call.account.id, id)
    }),
  )

  serve(router, updateAddress, async ({ account, params, body }) => {
    await changeAddress(db, account.id, params.id, body)
    return ownAddress(db, account.id, params.id)
  })

  serve(router, deleteAddress, async ({ account, params }) => {
    if (await removeAddress(db, account.id, params.id)) return DONE
    throw refuseCheckout(404, 'address_not_found')
  })

  serve(router, suggestPlaces, async ({ query: { q, limit, cursor }, language }) => {
    const places = await matchPlaces(q, language)
    const start = cursor ? readCursor(cursor, q, z.int().min(0)) : 0
    const nextCursor = start + limit < places.length ? writeCursor(start + limit, q) : null
    return { items: places.slice(start, start + limit), nextCursor, total: places.length }
  })

  serve(router, listDeliveryRules, async () => {
    const items = await findDeliveryRules(db)
    return { items, nextCursor: null, total: items.length }
  })

  serve(router, updateDeliveryRule, ({ params, body }) =>
    saveDeliveryRule(db, { ...params, ...body }),
  )
}
