import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { Client, signInAt } from '@saoek/dev/client'
import { findPostgres, startPostgres, type OwnPostgres } from '@saoek/dev/postgres'
import type { ServerProcess } from '@saoek/dev/serverProcess'
import { signInAs } from '@saoek/dev/testServer'
import { CHAT_EVENTS, NOTIFICATION_EVENT } from '@saoek/domain'
import { readdir } from 'node:fs/promises'
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import type { Database } from '../src/lib/db'
import { appliedMigrations, knownMigrations } from '../src/lib/migrate'
import { connectTo, createFleet, type Fleet } from './fleet'
import { openSocket } from './server'
import { addProduct, age, buyGoods, expectBooksToBalance, orderGoods } from './shop'

vi.setConfig({ testTimeout: 300_000, hookTimeout: 300_000 })

// These crash their database, so they start a PostgreSQL of their own.
describe.runIf(process.env.DATABASE_URL && findPostgres())(
  'three servers on one PostgreSQL',
  () => {
    let postgres: OwnPostgres
    let fleet: Fleet
    let db: Database
    let servers: ServerProcess[]

    beforeAll(async () => {
      postgres = await startPostgres()
      fleet = await createFleet(postgres.url)
      servers = await Promise.all([fleet.start(), fleet.start(), fleet.start()])
      db = await connectTo(fleet.variables)
    })

    afterAll(async () => {
      await db?.close()
      await fleet?.stop().finally(postgres.remove)
    })

    test('started together, they migrate once', async () => {
      expect(await appliedMigrations(db)).toEqual(await knownMigrations())
    })

    test('chat, notifications and a sign-out cross servers', async () => {
      const owner = await signInAs(db, servers[0].origin)
      const advisor = await signInAs(db, servers[1].origin, 'advisor')
      const socket = await openSocket(owner)
      const heard: string[] = []
      socket.onAny((event) => heard.push(event))
      const { body: thread } = await owner.post('/threads', { topic: 'general' })
      await advisor.post(`/advisor/threads/${thread.id}/take`)
      // Too long for NOTIFY alone.
      await advisor.post(`/threads/${thread.id}/messages`, {
        clientId: randomUUID(),
        text: 'บ้าน'.repeat(1000),
      })
      await expect
        .poll(() => heard)
        .toEqual(expect.arrayContaining([CHAT_EVENTS.message, NOTIFICATION_EVENT]))

      await new Client(servers[2].origin, owner.token).post('/auth/sign-out')
      await expect.poll(() => socket.connected).toBe(false)
      expect((await owner.get('/me')).status).toBe(401)
    })

    test('timed work happens once', async () => {
      const id = await addProduct(db)
      const buyers = await Promise.all(
        Array.from({ length: 9 }, (_none, n) => signInAs(db, servers[n % 3].origin)),
      )
      await Promise.all(buyers.map((buyer) => buyGoods(buyer, { [id]: 1 })))
      await Promise.all(
        buyers.map(async (buyer) => age(db, await orderGoods(buyer, { [id]: 1 }), 30)),
      )
      const outstanding = `SELECT 1 FROM mail_outbox UNION ALL SELECT 1 FROM orders WHERE status = 'pending_payment'`
      await expect.poll(async () => (await db.query(outstanding)).rowCount).toBe(0)
      expect(await readdir(fleet.standIns.mailFolder)).toHaveLength(9)
      for (const buyer of buyers) expect((await buyer.get('/notifications')).body.total).toBe(2)
    })

    test('a killed server and a database crash under load lose no acknowledged write', async () => {
      const id = await addProduct(db, { stock: 100_000 })
      const buyers = await Promise.all(
        servers.flatMap(({ origin }) =>
          [1, 2].map(() => signInAt(origin, `${randomUUID()}@example.com`)),
        ),
      )
      const [health, socket] = [() => buyers[1].get('/health'), await openSocket(buyers[0])]
      const paid: string[] = []
      let loading = true
      const load = buyers.map(async (buyer) => {
        while (loading)
          await buyGoods(buyer, { [id]: 1 }).then(
            (order) => order.status === 'paid' && paid.push(order.id),
            () => sleep(100),
          )
      })
      const tenMorePurchases = (from = paid.length) =>
        expect.poll(() => paid.length, { timeout: 90_000 }).toBeGreaterThan(from + 10)

      try {
        await tenMorePurchases()
        await servers[2].stop('SIGKILL')
        await tenMorePurchases()
        await postgres.crash()
        const whileDown = await health().finally(postgres.start)
        await tenMorePurchases()
        expect([whileDown.status, (await health()).status]).toEqual([503, 200])
      } finally {
        loading = false
        await Promise.all(load)
      }

      const { rowCount } = await db.query(
        `SELECT 1 FROM orders WHERE status = 'paid' AND id = ANY ($1)`,
        [paid],
      )
      expect(rowCount).toBe(paid.length)
      await vi.waitFor(() => expectBooksToBalance(db, fleet.standIns.ledger), {
        timeout: 60_000,
        interval: 500,
      })

      const heard = vi.fn()
      const ops = await signInAs(db, servers[1].origin, 'ops')
      const { body: job } = await buyers[0].post('/jobs', { type: 'repair', address: 'Lat Phrao' })
      socket.on(NOTIFICATION_EVENT, ({ targetId }) => targetId === job.id && heard())
      let quoteTHB = 100
      await vi.waitFor(
        async () => {
          await ops.patch(`/ops/jobs/${job.id}`, { quoteTHB: ++quoteTHB })
          expect(heard, 'events cross servers again').toHaveBeenCalled()
        },
        { timeout: 30_000, interval: 500 },
      )
      expect(await servers[0].stop()).toBe(0)
    })
  },
)
