import fc from 'fast-check'
import { afterEach, beforeAll, expect, test, vi } from 'vitest'
import { serverForTests, type Person } from '../../test/server'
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
  stockOf,
} from '../../test/shop'
import { followUpPayments } from './charges'
import { expireUnpaidOrders } from './orderMoves'

// The embedded database takes requests in turn. With DATABASE_URL these are true races.
const server = serverForTests()
let ops: Person
beforeAll(async () => void (ops = await server.signIn('ops')))

afterEach(async () => {
  vi.restoreAllMocks()
  await expectBooksToBalance(server.db, server.standIns.ledger)
  expect(server.logged.filter((line) => line.includes('deadlock'))).toEqual([])
})

const many = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_none, index) => make(index)))

test('50 buyers race for the last 5 units: 5 pay, and 45 are told before any charge', async () => {
  const id = await addProduct(server.db, { stock: 5 })
  const buyers = await many(50, () => server.signIn())
  const requests = await many(50, (index) => fillCart(buyers[index], { [id]: 1 }))
  const charge = vi.spyOn(server.standIns.gateway, 'charge')
  const outcomes = await many(50, async (index) => {
    const { body } = await buyers[index].post('/orders', requests[index])
    return body.code ?? (await pay(buyers[index], body)).body.status
  })
  expect(outcomes.toSorted()).toEqual([...Array(45).fill('out_of_stock'), ...Array(5).fill('paid')])
  expect(charge).toHaveBeenCalledTimes(5)
})

test('carts with the same products in opposite order do not deadlock', async () => {
  const ids = await many(6, () => addProduct(server.db))
  await many(12, async (index) => {
    const buyer = await server.signIn()
    const lines = (index % 2 ? ids : ids.toReversed()).map((id) => [id, 1])
    await orderGoods(buyer, Object.fromEntries(lines.slice(0, 3)))
    await setStatus(ops, await buyGoods(buyer, Object.fromEntries(lines)), 'shipped')
  })
  for (const id of ids) expect(await stockOf(server.db, id)).toEqual({ stock: 88, held: 0 })
})

test('20 simultaneous pays charge once, and 20 simultaneous deliveries credit once', async () => {
  const buyer = await server.signIn()
  const order = await orderGoods(buyer, { [await addProduct(server.db)]: 10 })
  const charge = vi.spyOn(server.standIns.gateway, 'charge')
  for (const { body } of await many(20, () => pay(buyer, order))) {
    expect(body.status ?? body.code).toBeOneOf(['paid', 'payment_in_progress'])
  }
  expect(charge).toHaveBeenCalledOnce()
  const answers = await many(20, () => setStatus(ops, order, 'delivered'))
  expect(answers.map(({ status }) => status)).toEqual(Array(20).fill(200))
  expect([await balanceOf(buyer), (await buyer.get('/notifications')).body.total]).toEqual([40, 2])
})

test('two checkouts and a reward cannot spend the same points', async () => {
  const { body: reward } = await ops.post('/ops/rewards', {
    nameEn: 'Cap',
    nameTh: 'หมวก',
    costPoints: 100,
    stock: 50,
  })
  const id = await addProduct(server.db)
  await many(8, async () => {
    const buyer = await server.signIn()
    await givePoints(server.db, buyer, 100)
    const { body: job } = await buyer.post('/jobs', { type: 'repair', address: 'Lat Phrao' })
    await ops.patch(`/ops/jobs/${job.id}`, { quoteTHB: '500' })
    const request = await fillCart(buyer, { [id]: 5 }, 100)
    const answers = await Promise.all([
      buyer.post('/orders', request),
      buyer.post('/orders', { ...request, jobId: job.id }),
      buyer.post('/points/redeem', { rewardId: reward.id }),
    ])
    expect([answers.filter(({ status }) => status === 422).length, await balanceOf(buyer)]).toEqual(
      [2, 0],
    )
  })
})

test('the buyer cancels while ops refunds: the stock returns once, with one refund', async () => {
  const [buyer, id] = [await server.signIn(), await addProduct(server.db, { stock: 10 })]
  const order = await buyGoods(buyer, { [id]: 2 })
  const refund = vi.spyOn(server.standIns.gateway, 'refund')
  await Promise.all([buyer.post(`/orders/${order.id}/cancel`), setStatus(ops, order, 'refunded')])
  expect(await stockOf(server.db, id)).toEqual({ stock: 10, held: 0 })
  expect(refund).toHaveBeenCalledOnce()
})

test('a payment that races expiry or cancellation is paid and charged, or neither', async () => {
  const id = await addProduct(server.db)
  await many(24, async (index) => {
    const buyer = await server.signIn()
    const order = await orderGoods(buyer, { [id]: 1 })
    const rival =
      index % 2
        ? buyer.post(`/orders/${order.id}/cancel`)
        : buyer
            .get('/me')
            .then(() => age(server.db, order, 30))
            .then(() => expireUnpaidOrders(server))
    await Promise.all([pay(buyer, order), rival])
    const moneyKept = server.standIns.ledger.find(order.id)?.refundKeys.length === 0
    expect((await reread(buyer, order)).status).toBe(moneyKept ? 'paid' : 'cancelled')
  })
})

const CARDS = [
  'pays',
  'pays',
  'declined',
  'bankConfirmation',
  'answerLostAfterCharging',
  'errorBeforeCharging',
] as const
const Step = fc.record({
  action: fc.constantFrom(
    'buy',
    'buy',
    'buy',
    'order',
    'pay',
    'cancel',
    'expire',
    'approve',
    'shipped',
    'delivered',
    'delivered',
    'refunded',
  ),
  buyer: fc.nat(1),
  recent: fc.nat(2),
  quantities: fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 4 })),
  points: fc.nat(60),
  card: fc.constantFrom(...CARDS),
})
const Rounds = fc.array(fc.array(Step, { minLength: 1, maxLength: 4 }), {
  minLength: 8,
  maxLength: 14,
})

test('stock, points and money add up after any sequence of simultaneous steps', async () => {
  const { ledger, gateway } = server.standIns
  const lookup = vi.spyOn(gateway, 'lookup')
  const property = fc.asyncProperty(Rounds, async (rounds) => {
    const buyers = await many(2, () => server.signIn())
    const ids = await many(2, () => addProduct(server.db, { price: '333.33', stock: 20 }))
    await many(2, (index) => givePoints(server.db, buyers[index], 120))
    const placed: { id: string; confirmUrl?: string }[][] = [[], []]
    lookup.mockReset()

    for (const steps of rounds) {
      await many(steps.length, async (index) => {
        const { action, buyer: who, recent, quantities, points, card } = steps[index]
        const buyer = buyers[who]
        let order = placed[who].at(-1 - recent) ?? placed[who][0]
        if (action === 'buy' || action === 'order') {
          const request = await fillCart(
            buyer,
            { [ids[0]]: quantities[0], [ids[1]]: quantities[1] },
            points,
          )
          order = (await buyer.post('/orders', request)).body
          if (order.id) placed[who].push(order)
        }
        if (!order?.id || action === 'order') return
        if (action === 'buy' || action === 'pay')
          order.confirmUrl = (await pay(buyer, order, card)).body.confirmUrl ?? order.confirmUrl
        else if (action === 'cancel') await buyer.post(`/orders/${order.id}/cancel`)
        else if (action === 'expire')
          await age(server.db, order, 31).then(() => expireUnpaidOrders(server))
        else if (action !== 'approve') await setStatus(ops, order, action)
        else if (order.confirmUrl) await answerBank(order.confirmUrl, 'approve')
      })
    }

    lookup.mockImplementation(async (key) => ledger.find(key)?.state ?? { status: 'not_found' })
    await vi.waitFor(async () => {
      await server.db.query(
        `UPDATE orders SET follow_up_at = now() - interval '1 hour' WHERE follow_up_at IS NOT NULL AND user_id = ANY ($1)`,
        [buyers.map(({ id }) => id)],
      )
      await followUpPayments(server.backend)
      await expectBooksToBalance(server.db, ledger)
    }, 15_000)
    const orders = (await many(2, (index) => buyers[index].get('/orders', { limit: 100 }))).flatMap(
      ({ body }) => body.items,
    )
    const gone = orders
      .filter(({ timeline }) => /shipped|delivered/.test(JSON.stringify(timeline)))
      .flatMap(({ items }) => items)
    for (const id of ids) {
      const { stock, held } = (await stockOf(server.db, id)) as { stock: number; held: number }
      expect(stock).toBe(
        gone.reduce((left, item) => left - (item.productId === id ? item.qty : 0), 20),
      )
      expect(held).toBeLessThanOrEqual(stock)
    }
    expect(server.logged.filter((line) => line.includes('"status":500'))).toEqual([])
  })
  await fc.assert(property, { seed: 5, numRuns: 15, endOnFailure: true })
}, 240_000)
