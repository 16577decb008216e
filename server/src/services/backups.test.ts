import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { Client } from '@saoek/dev/client'
import { createScratchStorage } from '@saoek/dev/scratchStorage'
import { startTestServer } from '@saoek/dev/testServer'
import {
  listAddresses,
  listLoans,
  listMaterialLists,
  listNotifications,
  listOrders,
  listPoints,
  listProducts,
  listRedemptions,
} from '@saoek/domain'
import { expect, onTestFinished, test, vi } from 'vitest'
import { connectTo } from '../../test/fleet'
import { serverForTests } from '../../test/server'
import { addProduct, buyGoods } from '../../test/shop'
import type { Db } from '../lib/db'
import { writePdf } from '../lib/pdf'
import { listTables } from '../models/snapshot'
import { restoreBackup, writeBackup } from './backups'

vi.setConfig({ testTimeout: 300_000 })
const RELEASES = fileURLToPath(new URL('../../test/releases', import.meta.url))
const server = serverForTests()
const source = () => ({
  db: server.db,
  dataDir: server.backend.settings.DATA_DIR,
  report: () => {},
})

async function contentsOf(db: Db) {
  const contents: Record<string, unknown> = {}
  for (const { name } of await listTables(db)) {
    const sql = `SELECT count(*), md5(string_agg(md5(r::text), '' ORDER BY md5(r::text) COLLATE "C")) FROM ${name} r`
    contents[name] = (await db.query(sql)).rows[0]
  }
  return contents
}

async function restoreElsewhere(file: string, databaseServer?: string) {
  const { variables, remove } = await createScratchStorage(databaseServer)
  onTestFinished(remove)
  const db = await connectTo(variables)
  try {
    const manifest = await restoreBackup(
      { db, dataDir: variables.DATA_DIR, report: () => {} },
      file,
    )
    return { variables, manifest, contents: await contentsOf(db) }
  } finally {
    await db.close()
  }
}

async function serve(variables: Record<string, string>) {
  const restored = await startTestServer(variables)
  onTestFinished(restored.stop)
  return restored
}

test('a backup restores every record and file into an embedded database, and the shop carries on', async () => {
  const [buyer, id] = [
    await server.signIn(),
    await addProduct(server.db, { name: 'ปูน "A"\\\n\u2028😀' }),
  ]
  const order = await buyGoods(buyer, { [id]: 1 })
  const plan = await writePdf('Plan', () => {})
  const { url } = (await buyer.upload('/uploads', plan, 'แบบบ้าน.pdf')).body
  await expect
    .poll(async () => (await server.db.query('SELECT 1 FROM mail_outbox')).rowCount)
    .toBe(0)
  const file = join(source().dataDir, 'shop.tar.gz')
  await writeBackup(source(), file)

  const { variables, contents } = await restoreElsewhere(file, '')
  expect(contents).toEqual(await contentsOf(server.db))
  const { origin } = await serve(variables)
  expect(plan.equals(Buffer.from(await (await fetch(origin + url)).arrayBuffer()))).toBe(true)
  const next = await buyGoods(new Client(origin, buyer.token), { [id]: 1 })
  expect([next.number > order.number, next.receiptNumber! > order.receiptNumber!]).toEqual([
    true,
    true,
  ])

  await expect(restoreBackup(source(), file)).rejects.toThrow('This database is in use')
  await writeFile(file, (await readFile(file)).subarray(0, -200))
  await expect(restoreBackup(source(), file)).rejects.toThrow('is not a whole Saoek backup')
})

test.each(await readdir(RELEASES))('the data of release %s opens whole', async (release) => {
  const { variables, manifest, contents } = await restoreElsewhere(join(RELEASES, release))
  const counts = manifest.tables
    .filter(({ rows }) => rows > 0)
    .map(({ name, rows }) => [name, { count: rows }])
  expect(contents).toMatchObject(Object.fromEntries(counts))
  // A migration is tried only on tables that hold rows. These three hold them only in passing.
  const empty = manifest.tables.filter(({ rows }) => rows === 0).map(({ name }) => name)
  expect(['mail_outbox', 'socket_io_attachments', 'staff_grants']).toEqual(
    expect.arrayContaining(empty),
  )
  const homeowner = await (await serve(variables)).signIn('homeowner@saoek.test')
  for (const list of [
    listOrders,
    listAddresses,
    listPoints,
    listNotifications,
    listProducts,
    listLoans,
    listRedemptions,
    listMaterialLists,
  ]) {
    expect((await homeowner.call(list)).total, list.path).toBeGreaterThan(0)
  }
})
