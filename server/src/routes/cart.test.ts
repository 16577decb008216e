import { randomUUID } from 'node:crypto'
import { addCartLines, getCart } from '@saoek/domain'
import { expect, test } from 'vitest'
import { serverForTests } from '../../test/server'
import { addProduct, givePoints, orderGoods, SAMPLE_ADDRESS } from '../../test/shop'

const server = serverForTests()

test('the cart is the same on every device, and holds no stock', async () => {
  const id = await addProduct(server.db, { price: '7.50', stock: 2000 })
  await (
    await server.signIn('both@example.com')
  ).put(`/cart/items/${id}`, { qty: '๑,๒๐๐', unitPrice: '0.01' })
  const cart = await (await server.signIn('both@example.com')).call(getCart)
  expect(cart).toMatchObject({ subtotalTHB: '9000.00', items: [{ qty: 1200, stock: 2000 }] })
})

test.each([0.5, -1, 1e12, 100_001, 'many', null])(
  'a quantity of %s is refused by name',
  async (qty) => {
    const [buyer, id] = [await server.signIn(), await addProduct(server.db)]
    await buyer.put(`/cart/items/${id}`, { qty: 3 })
    const { status, body } = await buyer.put(`/cart/items/${id}`, { qty })
    expect([status, Object.keys(body.fields)]).toEqual([422, ['qty']])
    expect((await buyer.call(getCart)).items[0].qty).toBe(3)
  },
)

test('takes neither a service nor an unknown product', async () => {
  const buyer = await server.signIn()
  const service = await addProduct(server.db, { kind: 'service' })
  expect((await buyer.put(`/cart/items/${service}`, { qty: 1 })).body.code).toBe(
    'service_not_for_cart',
  )
  expect((await buyer.put(`/cart/items/${randomUUID()}`, { qty: 1 })).status).toBe(404)
})

test('a line tells of a new price until it is accepted, and of a hidden product', async () => {
  const [buyer, id] = [await server.signIn(), await addProduct(server.db)]
  const set = async (body: object) => (await buyer.put(`/cart/items/${id}`, body)).body
  await set({ qty: 1 })
  await server.db.query('UPDATE products SET price_thb = 120 WHERE id = $1', [id])
  expect((await set({ qty: 2 })).items[0]).toMatchObject({
    unitPrice: '120.00',
    seenPriceTHB: '100.00',
  })
  expect((await set({ qty: 2, seenPriceTHB: '120.00' })).items[0].seenPriceTHB).toBe('120.00')
  await server.db.query('UPDATE products SET active = false WHERE id = $1', [id])
  expect(await buyer.call(getCart)).toMatchObject({
    subtotalTHB: '0.00',
    items: [{ active: false }],
  })
  expect((await set({ qty: 3 })).code).toBe('product_unavailable')
  expect((await set({ qty: 0 })).items).toEqual([])
})

test('a line saved for later is not ordered, and Undo puts a line back in its place', async () => {
  const buyer = await server.signIn()
  const ids = [
    await addProduct(server.db),
    await addProduct(server.db),
    await addProduct(server.db),
  ]
  const { cart } = await buyer.call(addCartLines, {
    body: { lines: ids.map((productId) => ({ productId, qty: 1 })) },
  })
  await buyer.put(`/cart/items/${ids[0]}`, { qty: 0 })
  await buyer.put(`/cart/items/${ids[0]}`, cart.items[0])
  await buyer.put(`/cart/items/${ids[1]}`, { qty: 1, savedForLater: true })
  const order = await orderGoods(buyer, {})
  expect(order.items.map((item) => item.productId)).toEqual([ids[0], ids[2]])
})

test('adding many lines names each shortage, and a double tap adds once', async () => {
  const buyer = await server.signIn()
  const [plenty, scarce] = [
    await addProduct(server.db),
    await addProduct(server.db, { stock: 4, name: 'Tile' }),
  ]
  const lines = [
    { productId: plenty, qty: 2 },
    { productId: scarce, qty: 3 },
    { productId: scarce, qty: 3 },
  ]
  const taps = await Promise.all(
    [1, 2].map(() => buyer.post('/cart/items', { lines }, { 'Idempotency-Key': 'a' })),
  )
  expect(taps[1].body.shortages).toEqual([
    { productId: scarce, name: 'Tile', wanted: 6, available: 4 },
  ])
  expect((await buyer.call(getCart)).items.map((line) => line.qty)).toEqual([2, 6])
  const tooMany = await buyer.post('/cart/items', { lines: [{ productId: plenty, qty: 99_999 }] })
  expect(tooMany.body.code).toBe('quantity_too_large')
})

test('holds 300 lines and no more', async () => {
  const buyer = await server.signIn()
  const [extra, ...ids] = await Promise.all(
    Array.from({ length: 301 }, () => addProduct(server.db)),
  )
  await buyer.call(addCartLines, {
    body: { lines: ids.map((productId) => ({ productId, qty: 1 })) },
  })
  expect((await buyer.put(`/cart/items/${extra}`, { qty: 1 })).body.code).toBe('cart_full')
  expect(
    (await buyer.post('/cart/items', { lines: [{ productId: extra, qty: 1 }] })).body.code,
  ).toBe('cart_full')
  expect((await orderGoods(buyer, { [ids[0]]: 2 })).payTHB).toBe('30100.00')
})

test('what the buyer’s own unpaid order holds is still theirs to order', async () => {
  const [buyer, id] = [await server.signIn(), await addProduct(server.db, { stock: 10 })]
  await givePoints(server.db, buyer, 400)
  const order = await orderGoods(buyer, { [id]: 10 }, 400)
  expect(await buyer.call(getCart)).toMatchObject({
    maxPoints: 400,
    items: [{ stock: 10 }],
    unpaidOrder: { id: order.id },
  })
})

test('delivery is free until ops sets a fee by zone and weight, with a free threshold', async () => {
  const [buyer, ops, id] = [
    await server.signIn(),
    await server.signIn('ops'),
    await addProduct(server.db),
  ]
  await buyer.post('/addresses', { ...SAMPLE_ADDRESS, postcode: '50200' })
  const feeFor = async (qty: number) =>
    (await buyer.put(`/cart/items/${id}`, { qty })).body.deliveryTHB
  expect(await feeFor(5)).toBe('0.00')
  const rule = {
    baseFeeTHB: '300',
    includedKg: 200,
    per100KgTHB: '50',
    freeFromTHB: '5,000',
    leadDays: 4,
  }
  expect((await buyer.put('/ops/delivery-rules/north', rule)).status).toBe(403)
  await ops.put('/ops/delivery-rules/north', rule)
  expect([await feeFor(4), await feeFor(5), await feeFor(50), await feeFor(7)]).toEqual([
    '300.00',
    '350.00',
    '0.00',
    '400.00',
  ])
  expect(await orderGoods(buyer, {})).toMatchObject({ deliveryTHB: '400.00', payTHB: '1100.00' })
})
