import { bangkokDay, daysAfter, getCart, listNotifications, listOrders } from '@saoek/domain'
import { afterEach, describe, expect, test } from 'vitest'
import { serverForTests } from '../../test/server'
import {
  addProduct,
  age,
  balanceOf,
  buyGoods,
  expectBooksToBalance,
  fillCart,
  givePoints,
  orderGoods,
  pay,
  reread,
  SAMPLE_ADDRESS,
  stockOf,
} from '../../test/shop'

const server = serverForTests()
afterEach(() => expectBooksToBalance(server.db, server.standIns.ledger))

async function shopper(product = {}) {
  return [await server.signIn(), await addProduct(server.db, product)] as const
}

describe('buying', () => {
  test('a paid order empties the cart and writes a notification', async () => {
    const [buyer, id] = await shopper()
    const order = await buyGoods(buyer, { [id]: 10 })
    expect(order).toMatchObject({
      status: 'paid',
      payTHB: '1000.00',
      card: { brand: 'Visa', last4: '4242' },
    })
    expect((await buyer.call(getCart)).items).toEqual([])
    expect((await buyer.in('th').call(listNotifications)).items).toMatchObject([
      { title: 'ได้รับชำระเงินแล้ว', targetId: order.id },
    ])
    expect(await stockOf(server.db, id)).toEqual({ stock: 100, held: 10 })
  })

  test('what was added while paying stays in the cart', async () => {
    const [[buyer, id], other] = [await shopper(), await addProduct(server.db)]
    const order = await orderGoods(buyer, { [id]: 2 })
    await fillCart(buyer, { [id]: 5, [other]: 1 })
    await pay(buyer, order)
    expect((await buyer.call(getCart)).items.map((line) => line.qty)).toEqual([3, 1])
  })

  test('an order keeps the names, prices and address that it was placed with', async () => {
    const [buyer, id] = await shopper()
    const order = await buyGoods(buyer, { [id]: 1 })
    await server.db.query(
      `UPDATE products SET name_en = 'New', price_thb = 1, active = false WHERE id = $1`,
      [id],
    )
    await buyer.delete(`/addresses/${order.addressId}`)
    expect(await reread(buyer, order)).toEqual(order)
  })

  test('another person’s order is missing', async () => {
    const [[buyer, id], stranger] = [await shopper(), await server.signIn()]
    const order = await buyGoods(buyer, { [id]: 1 })
    const path = `/orders/${order.id}`
    const answers = [
      stranger.get(path),
      stranger.get(`${path}/receipt`),
      stranger.post(`${path}/cancel`),
      pay(stranger, order),
    ]
    expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([404, 404, 404, 404])
  })

  test('the list pages and filters, and a cursor belongs to its filter', async () => {
    const [buyer, id] = await shopper()
    const placed = [
      await buyGoods(buyer, { [id]: 1 }),
      await buyGoods(buyer, { [id]: 1 }),
      await orderGoods(buyer, { [id]: 1 }),
    ]
    const first = await buyer.call(listOrders, { query: { limit: 2 } })
    const second = await buyer.call(listOrders, { query: { limit: 2, cursor: first.nextCursor! } })
    expect([...first.items, ...second.items]).toEqual(placed.toReversed())
    expect([second.total, second.nextCursor]).toEqual([3, null])
    expect((await buyer.get('/orders', { status: 'paid' })).body.total).toBe(2)
    expect(
      (await buyer.get('/orders', { status: 'paid', cursor: first.nextCursor })).body.code,
    ).toBe('stale_cursor')
  })
})

describe('refusals leave the cart, stock and points alone', () => {
  test.each([
    [{ pointsUsed: -1 }, 'pointsUsed'],
    [{ pointsUsed: 0.5 }, 'pointsUsed'],
    [{ pointsUsed: 501, expectedPayTHB: '499.00' }, 'pointsUsed'],
    [{ expectedPayTHB: '1.00' }, 'expectedPayTHB'],
    [{ addressId: undefined }, 'addressId'],
    [{ deliveryDay: bangkokDay(new Date()) }, 'deliveryDay'],
    [{ deliveryDay: daysAfter(bangkokDay(new Date()), 99) }, 'deliveryDay'],
    [{ taxInvoice: { name: 'A', address: 'B', taxId: '0994000617723' } }, 'taxInvoice.taxId'],
  ])('%j', async (change, field) => {
    const [buyer, id] = await shopper()
    await givePoints(server.db, buyer, 2000)
    const request = await fillCart(buyer, { [id]: 10 })
    const before = await buyer.call(getCart)
    const { status, body } = await buyer.post('/orders', { ...request, ...change })
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
    expect(await buyer.call(getCart)).toEqual(before)
  })

  test.each([
    ['price_thb = 120', 'total_changed', '“Cement” went from ฿100.00 to ฿120.00'],
    ['stock = 2', 'out_of_stock', 'Only 2 left of “Cement”'],
    ['active = false', 'product_unavailable', '“Cement” is no longer sold'],
  ])('after %s the buyer is told what changed', async (change, code, message) => {
    const [buyer, id] = await shopper()
    const request = await fillCart(buyer, { [id]: 3 })
    await server.db.query(`UPDATE products SET ${change} WHERE id = $1`, [id])
    expect((await buyer.post('/orders', request)).body).toMatchObject({
      code,
      message: expect.stringContaining(message),
    })
    expect((await buyer.call(listOrders)).total).toBe(0)
  })

  test('an empty cart, and someone else’s address', async () => {
    const [[buyer, id], stranger] = [await shopper(), await server.signIn()]
    expect((await buyer.post('/orders', await fillCart(buyer, {}))).body.code).toBe('cart_empty')
    const addressId = (await stranger.post('/addresses', SAMPLE_ADDRESS)).body.id
    expect(
      (await buyer.post('/orders', { ...(await fillCart(buyer, { [id]: 1 })), addressId })).status,
    ).toBe(404)
  })
})

describe('repeats and unpaid orders', () => {
  test('a key returns its first success, refuses another body, and belongs to one account', async () => {
    const [[buyer, id], other] = [await shopper(), await server.signIn()]
    const [request, key] = [await fillCart(buyer, { [id]: 1 }), { 'Idempotency-Key': 'one' }]
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => buyer.post('/orders', request, key)),
    )
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1)
    expect((await buyer.call(listOrders)).total).toBe(1)
    expect((await buyer.post('/orders', { ...request, pointsUsed: 1 }, key)).body.code).toBe(
      'idempotency_key_reused',
    )
    expect((await other.post('/orders', await fillCart(other, { [id]: 1 }), key)).body.userId).toBe(
      other.id,
    )
  })

  test('a new order replaces the unpaid one, so its own hold never blocks the buyer', async () => {
    const [buyer, id] = await shopper({ stock: 5 })
    await givePoints(server.db, buyer, 200)
    const first = await orderGoods(buyer, { [id]: 5 }, 200)
    await buyGoods(buyer, {}, 200)
    expect(await reread(buyer, first)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'replaced',
    })
    expect((await pay(buyer, first)).body.code).toBe('order_cancelled')
  })

  test('an order is cancelled at 30 minutes, and not at 29', async () => {
    const [[buyer, id], prompt] = [await shopper(), await server.signIn()]
    await givePoints(server.db, buyer, 50)
    const [late, inTime] = [
      await orderGoods(buyer, { [id]: 1 }, 50),
      await orderGoods(prompt, { [id]: 1 }),
    ]
    await age(server.db, inTime, 29)
    await age(server.db, late, 30)
    await expect
      .poll(() => reread(buyer, late))
      .toMatchObject({ status: 'cancelled', cancelReason: 'expired' })
    expect(await balanceOf(buyer)).toBe(50)
    expect((await pay(prompt, inTime)).body.status).toBe('paid')
  })
})
