import { TEST_CARDS } from '@saoek/dev/standIns/cards'
import { getCart, listNotifications } from '@saoek/domain'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { serverForTests } from '../../test/server'
import {
  addProduct,
  age,
  answerBank,
  balanceOf,
  buyGoods,
  expectBooksToBalance,
  fillCart,
  givePoints,
  orderGoods,
  pay,
  reread,
  setStatus,
  testCard,
} from '../../test/shop'
import { listTables } from '../models/snapshot'
import { expireUnpaidOrders } from './orderMoves'

const server = serverForTests()

afterEach(async () => {
  vi.restoreAllMocks()
  await expectBooksToBalance(server.db, server.standIns.ledger)
})

async function unpaidOrder() {
  const buyer = await server.signIn()
  await givePoints(server.db, buyer, 2000)
  return [buyer, await orderGoods(buyer, { [await addProduct(server.db)]: 10 }, 500)] as const
}

test('a decline gives its reason and returns the points, and a retry pays a new order', async () => {
  const [buyer, order] = await unpaidOrder()
  const { status, body } = await pay(buyer, order, 'insufficientFunds')
  expect([status, body.code, body.reason]).toEqual([422, 'card_declined', 'insufficient_funds'])
  expect([(await reread(buyer, order)).status, await balanceOf(buyer)]).toEqual(['cancelled', 2000])
  expect((await buyer.call(getCart)).items).toHaveLength(1)
  expect([(await buyGoods(buyer, {}, 500)).status, await balanceOf(buyer)]).toEqual(['paid', 1500])
})

test('an error before charging leaves the order open to pay again', async () => {
  const [buyer, order] = await unpaidOrder()
  expect((await pay(buyer, order, 'errorBeforeCharging')).body.code).toBe('payment_failed')
  expect((await pay(buyer, order)).body.status).toBe('paid')
})

test('while an answer is lost the order is not charged again, cancelled, replaced or expired', async () => {
  const [buyer, order] = await unpaidOrder()
  const charge = vi.spyOn(server.standIns.gateway, 'charge')
  const lookup = vi.spyOn(server.standIns.gateway, 'lookup').mockRejectedValue(new Error('down'))
  await age(server.db, order, 29)
  expect((await pay(buyer, order, 'answerLostAfterCharging')).body.paymentState).toBe('confirming')
  await age(server.db, order, 2)
  await expireUnpaidOrders(server)
  const refused = [
    await pay(buyer, order),
    await buyer.post(`/orders/${order.id}/cancel`),
    await buyer.post('/orders', await fillCart(buyer, {})),
  ]
  expect(refused.map(({ body }) => body.code)).toEqual(Array(3).fill('payment_in_progress'))
  lookup.mockRestore()
  await expect
    .poll(async () => (await pay(buyer, order)).body.status, { interval: 300 })
    .toBe('paid')
  expect(charge).toHaveBeenCalledOnce()
})

test('a charge that outlasts the time limit is not taken for lost while it may yet arrive', async () => {
  const [buyer, order] = await unpaidOrder()
  const { gateway } = server.standIns
  const stalled = vi.spyOn(gateway, 'charge').mockImplementation(() => new Promise(() => {}))
  vi.spyOn(server.backend.settings, 'PAYMENT_TIMEOUT_SECONDS', 'get').mockImplementation(() =>
    stalled.mock.calls.length ? 20 : 0.05,
  )
  expect((await pay(buyer, order)).body.paymentState).toBe('confirming')
  const [request] = stalled.mock.calls[0]
  vi.restoreAllMocks()
  await gateway.charge(request)
  await expect.poll(() => reread(buyer, order)).toMatchObject({ status: 'paid' })
})

describe('the bank’s confirmation', () => {
  test.each([
    ['approve', 'paid'],
    ['reject', 'cancelled'],
  ])('%s leaves the order %s', async (answer, status) => {
    const [buyer, order] = await unpaidOrder()
    const { body } = await pay(buyer, order, 'bankConfirmation')
    expect(body).toMatchObject({ status: 'pending_payment', paymentState: 'awaiting_bank' })
    await answerBank(body.confirmUrl, answer)
    await fetch(`${server.origin}/payment-return?order=${order.id}`)
    expect((await reread(buyer, order)).status).toBe(status)
  })

  test('a late success on a cancelled order is refunded', async () => {
    const [buyer, order] = await unpaidOrder()
    const { body } = await pay(buyer, order, 'bankConfirmation')
    await buyer.post(`/orders/${order.id}/cancel`)
    await answerBank(body.confirmUrl, 'approve')
    await expect
      .poll(() => reread(buyer, order))
      .toMatchObject({ status: 'cancelled', refundState: 'refunded' })
  })
})

test('nobody is told that the money is back until it is, and ops sees the failure', async () => {
  const [[buyer, order], ops] = [await unpaidOrder(), await server.signIn('ops')]
  const titles = async () => (await buyer.call(listNotifications)).items.map(({ title }) => title)
  await pay(buyer, order)
  vi.spyOn(server.standIns.gateway, 'refund').mockRejectedValue(new Error('down'))
  expect((await buyer.post(`/orders/${order.id}/cancel`)).body).toMatchObject({
    status: 'refunded',
    refundState: 'pending',
  })
  expect(await titles()).toEqual(['Refund pending', 'Payment received'])
  expect((await ops.get('/ops/orders', { needs: 'refund' })).body.items).toMatchObject([
    { id: order.id, refundFailures: 1 },
  ])
  expect((await setStatus(ops, order, 'shipped')).status).toBe(422)
  vi.restoreAllMocks()
  await Promise.all([setStatus(ops, order, 'refunded'), setStatus(ops, order, 'refunded')])
  expect(await titles()).toEqual(['Refund sent', 'Refund pending', 'Payment received'])
})

test('with no adapter, Pay is refused and the app is told why', async () => {
  const [buyer, order] = await unpaidOrder()
  vi.spyOn(server.backend, 'payments', 'get').mockReturnValue(undefined)
  expect((await server.nobody.get('/config')).body.paymentsEnabled).toBe(false)
  expect((await pay(buyer, order)).body.code).toBe('payments_unavailable')
})

test('no card number reaches a reply, the database or the log, even from a careless adapter', async () => {
  const [buyer, order] = await unpaidOrder()
  vi.spyOn(server.standIns.gateway, 'charge').mockImplementationOnce((request) =>
    Promise.reject(new Error(JSON.stringify(request))),
  )
  const path = `/orders/${order.id}/pay`
  const seen: unknown[] = [
    await pay(buyer, order),
    await buyer.post(path, { card: { ...testCard(), expYear: 2001 } }),
    await buyer.post(path, JSON.stringify({ card: testCard() }).slice(0, -1)),
    await pay(buyer, order),
    server.logged,
  ]
  for (const { name } of await listTables(server.db))
    seen.push((await server.db.query(`SELECT * FROM ${name}`)).rows)
  const everything = JSON.stringify(seen)
  expect(Object.values(TEST_CARDS).filter((number) => everything.includes(number))).toEqual([])
})
