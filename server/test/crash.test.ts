import { signInAt } from '@saoek/dev/client'
import { expect, onTestFinished, test, vi } from 'vitest'
import { connectTo, createFleet, runSaoek } from './fleet'
import {
  addProduct,
  age,
  expectBooksToBalance,
  orderGoods,
  pay,
  reread,
  SAMPLE_ADDRESS,
} from './shop'

vi.setConfig({ testTimeout: 400_000 })

test('killed before, during or after a charge, an order ends paid once or with no money kept', async () => {
  const fleet = await createFleet()
  onTestFinished(fleet.stop)
  const { gateway, ledger } = fleet.standIns
  const { charge } = gateway
  let server = await fleet.start()
  const withDb = async <T>(work: (db: Awaited<ReturnType<typeof connectTo>>) => Promise<T>) => {
    const db = await connectTo(fleet.variables)
    return work(db).finally(db.close)
  }
  const buyer = await signInAt(server.origin, 'buyer@example.com')
  const id = await withDb(addProduct)

  for (const moment of ['before', 'during', 'after']) {
    const order = await orderGoods(buyer, { [id]: 1 })
    const killing = vi.spyOn(gateway, 'charge').mockImplementation(async (request) => {
      if (moment === 'after') await charge(request)
      await server.stop('SIGKILL')
      return moment === 'before' ? { status: 'not_found' } : charge(request)
    })
    await expect(pay(buyer, order)).rejects.toThrow('fetch failed')
    server = await fleet.start(server)
    const settled =
      moment === 'before'
        ? { status: 'pending_payment', paymentState: 'not_charged' }
        : { status: 'paid' }
    await expect.poll(() => reread(buyer, order), { interval: 250 }).toMatchObject(settled)
    expect(killing).toHaveBeenCalledOnce()
    killing.mockRestore()
    await withDb((db) => expectBooksToBalance(db, ledger))
  }

  const unpaid = await orderGoods(buyer, { [id]: 1 })
  const other = await signInAt(server.origin, 'other@example.com')
  const inFlight = await orderGoods(other, { [id]: 1 })
  vi.spyOn(gateway, 'charge').mockImplementation(async (request) => {
    void server.stop('SIGTERM')
    await new Promise((later) => setTimeout(later, 1000))
    return charge(request)
  })
  await withDb((db) => age(db, unpaid, 29.99))
  expect((await pay(other, inFlight)).body.status, 'SIGTERM lets a payment finish').toBe('paid')
  expect(await server.stop()).toBe(0)
  await fleet.start(server)
  await expect.poll(() => reread(buyer, unpaid)).toMatchObject({ cancelReason: 'expired' })
})

test.skipIf(process.env.DATABASE_URL)(
  'the embedded database keeps every acknowledged write through kill -9',
  async () => {
    const fleet = await createFleet('')
    onTestFinished(fleet.stop)
    const server = await fleet.start()
    await expect(fleet.start()).rejects.toThrow('Another Saoek process is using')
    await runSaoek(fleet.variables, 'staff', 'add', 'w0@example.com', 'ops')
    const writers = await Promise.all(
      [0, 1, 2, 3].map((n) => signInAt(server.origin, `w${n}@example.com`)),
    )
    expect(writers[0].profile.role).toBe('ops')

    const acknowledged: string[] = []
    await Promise.allSettled(
      writers.map(async (writer) => {
        for (;;) {
          const { body } = await writer.post('/addresses', SAMPLE_ADDRESS)
          if (acknowledged.push(body.id) === 90) void server.stop('SIGKILL')
        }
      }),
    )
    await fleet.start(server)
    const lists = await Promise.all(
      writers.map((writer) => writer.get('/addresses', { limit: 100 })),
    )
    const kept = lists.flatMap(({ body }) => body.items).map(({ id }) => id)
    expect(acknowledged.length).toBeGreaterThanOrEqual(90)
    expect(kept).toEqual(expect.arrayContaining(acknowledged))
  },
)
