import { randomUUID } from 'node:crypto'
import { getDeskOrder, listDeskOrders, listPoints } from '@saoek/domain'
import { afterEach, beforeAll, expect, test } from 'vitest'
import { serverForTests, type Person } from '../../test/server'
import {
  addProduct,
  balanceOf,
  buyGoods,
  expectBooksToBalance,
  fillCart,
  givePoints,
  orderGoods,
  pay,
  reread,
  setStatus,
  stockOf,
} from '../../test/shop'
import { spendPoints } from '../services/points'

const server = serverForTests()
let ops: Person
beforeAll(async () => void (ops = await server.signIn('ops')))
afterEach(() => expectBooksToBalance(server.db, server.standIns.ledger))

async function shopper() {
  return [await server.signIn(), await addProduct(server.db)] as const
}

test('shipping takes stock and records who did it, which the buyer does not see', async () => {
  const [buyer, id] = await shopper()
  const order = await buyGoods(buyer, { [id]: 3 })
  await setStatus(ops, order, 'shipped', { carrier: 'Own lorry', trackingNumber: 'T1' })
  await ops.patch(`/ops/orders/${order.id}/shipment`, { trackingNumber: 'T2' })
  expect(await stockOf(server.db, id)).toEqual({ stock: 97, held: 0 })
  expect((await ops.call(getDeskOrder, { params: order })).timeline.at(-1)?.by?.id).toBe(ops.id)
  expect(await reread(buyer, order)).toMatchObject({ carrier: 'Own lorry', trackingNumber: 'T2' })
  expect(JSON.stringify(await reread(buyer, order))).not.toContain(ops.id)
  expect((await buyer.post(`/orders/${order.id}/cancel`)).body.code).toBe('cannot_cancel')
  await setStatus(ops, order, 'refunded')
  expect(await stockOf(server.db, id)).toEqual({ stock: 97, held: 0 })
})

test('each tracking correction records who made it, and a repeat records nothing', async () => {
  const [buyer, id] = await shopper()
  const colleague = await server.signIn('ops')
  const order = await buyGoods(buyer, { [id]: 1 })
  const correct = (who, body) => who.patch(`/ops/orders/${order.id}/shipment`, body)
  await setStatus(ops, order, 'shipped', { trackingNumber: 'T1' })
  await correct(colleague, { trackingNumber: 'T2' })
  await correct(ops, { trackingNumber: 'T2' })
  await correct(ops, { carrier: 'Own lorry' })
  await setStatus(ops, order, 'delivered')
  expect((await ops.call(getDeskOrder, { params: order })).timeline.at(-2)).toMatchObject({
    by: { id: ops.id },
    corrections: [{ by: { id: colleague.id } }, { by: { id: ops.id } }],
  })
  expect(JSON.stringify(await reread(buyer, order))).not.toContain(colleague.id)
})

test('refuses to ship more than is on hand, or to call an order paid', async () => {
  const [buyer, id] = await shopper()
  const order = await orderGoods(buyer, { [id]: 4 })
  for (const status of ['paid', 'shipped', 'refunded']) {
    expect((await setStatus(ops, order, status)).body.code).toBe('move_not_allowed')
  }
  await pay(buyer, order)
  await server.db.query('UPDATE products SET stock = 2 WHERE id = $1', [id])
  expect((await setStatus(ops, order, 'delivered')).body.code).toBe('not_enough_on_hand')
})

test('1,000.00 less 101 points earns 35, once', async () => {
  const [buyer, id] = await shopper()
  await givePoints(server.db, buyer, 101)
  const order = await buyGoods(buyer, { [id]: 10 }, 101)
  const answers = [
    await setStatus(ops, order, 'delivered'),
    await setStatus(ops, order, 'delivered'),
  ]
  expect([...answers.map(({ status }) => status), await balanceOf(buyer)]).toEqual([200, 200, 35])
  await setStatus(ops, order, 'refunded')
  expect(await balanceOf(buyer)).toBe(101)
})

test('points that were spent before a refund come out of the next credit', async () => {
  const [buyer, id] = await shopper()
  const order = await buyGoods(buyer, { [id]: 20 })
  await setStatus(ops, order, 'delivered')
  await server.db.transaction((tx) => spendPoints(tx, buyer.id, 80, 'redeem_reward', randomUUID()))
  await setStatus(ops, order, 'refunded')
  expect(await balanceOf(buyer)).toBe(0)
  await setStatus(ops, await buyGoods(buyer, { [id]: 25 }), 'delivered')
  expect(await balanceOf(buyer)).toBe(20)
  expect((await buyer.call(listPoints)).items.map(({ delta }) => delta)).toEqual([
    -80, 100, 0, -80, 80,
  ])
})

test('finds an order by number, name or phone, and lists requests for a tax invoice', async () => {
  const [buyer, id] = await shopper()
  await buyer.patch('/me', { displayName: 'สมชาย 100%', phone: '0650001111' })
  const taxInvoice = { name: 'บริษัท น้ำดี จำกัด', address: 'กรุงเทพฯ', taxId: '0-9940-00617-72-1' }
  const { body: order } = await buyer.post('/orders', {
    ...(await fillCart(buyer, { [id]: 1 })),
    taxInvoice,
  })
  await pay(buyer, order)
  for (const query of [
    { q: order.number.toLowerCase() },
    { q: 'ชาย' },
    { q: '%' },
    { q: '065-000-1111', status: 'paid' },
    { q: order.number, needs: 'shipping' },
    { needs: 'tax_invoice' },
  ] as const) {
    expect((await ops.call(listDeskOrders, { query })).items).toMatchObject([
      { id: order.id, taxInvoice: { taxId: '0994000617721', branch: '00000' } },
    ])
  }
})

test('a priced job is paid through the same checkout, and earns points when it is done', async () => {
  const buyer = await server.signIn()
  const { body: job } = await buyer.post('/jobs', { type: 'repair', address: 'Lat Phrao' })
  await ops.patch(`/ops/jobs/${job.id}`, { quoteTHB: '5000' })
  const place = async () =>
    (await buyer.post('/orders', { jobId: job.id, expectedPayTHB: '5000.00' })).body
  await place()
  expect((await pay(buyer, await place(), 'declined')).body.code).toBe('card_declined')
  const { body: order } = await pay(buyer, await place())
  expect(order).toMatchObject({ status: 'paid', kind: 'job', address: null })
  expect((await ops.get('/ops/orders', { q: order.number, needs: 'shipping' })).body.total).toBe(0)
  expect((await buyer.get(`/jobs/${job.id}`)).body.status).toBe('scheduled')
  expect((await buyer.post(`/orders/${order.id}/cancel`)).body.code).toBe('cannot_cancel')
  await ops.post(`/ops/jobs/${job.id}/milestones`, { title: 'Mend', weight: 1, status: 'done' })
  expect([(await reread(buyer, order)).status, await balanceOf(buyer)]).toEqual(['delivered', 200])
})

test('a deleted account’s order stays for the books, without the person', async () => {
  const [buyer, id] = await shopper()
  const order = await buyGoods(buyer, { [id]: 1 })
  await setStatus(ops, order, 'delivered')
  await server.db.query('DELETE FROM accounts WHERE id = $1', [buyer.id])
  const { body } = await setStatus(ops, order, 'refunded')
  expect(body).toMatchObject({
    payTHB: '100.00',
    buyer: null,
    address: null,
    card: null,
    refundState: 'refunded',
  })
})
