import { existsSync } from 'node:fs'
import { buyGoods, SAMPLE_ADDRESS } from '@saoek/dev/shopping'
import { beforeAll, expect, it } from 'vitest'
import { loanApplication, uploadPhoto } from '../../test/planning'
import { serverForTests } from '../../test/server'
import { disownAbandonedUploads } from '../models/attachments'
import { removeOwnerlessFiles } from '../services/files'
import { requeueAbandonedWork } from '../services/threads'

const server = serverForTests()
const MARK = 'Only-this-person'
let owner, ops, order, fileIds

async function tablesHolding(text) {
  const { rows } = await server.db.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  )
  const holding = []
  for (const { tablename } of rows)
    if (
      (await server.db.query(`SELECT FROM ${tablename} AS t WHERE strpos(t::text, $1) > 0`, [text]))
        .rowCount
    )
      holding.push(tablename)
  return holding
}

beforeAll(async () => {
  const [advisor, leaver] = [await server.signIn('advisor'), await server.signIn('ops')]
  ;[owner, ops] = [await server.signIn(), await server.signIn('ops')]
  await owner.patch('/me', { displayName: MARK })
  await advisor.put('/advisor/availability', { available: true })
  const { body: thread } = await owner.post('/threads', { topic: 'general' })
  await owner.post(`/threads/${thread.id}/messages`, { clientId: '1', text: `${MARK} wrote this` })
  await server.db.query(`UPDATE accounts SET role = 'homeowner' WHERE id = $1`, [advisor.id])
  await server.db.transaction(requeueAbandonedWork)
  const { body: loan } = await owner.post('/loans', await loanApplication(owner))
  const { body: job } = await owner.post('/jobs', { type: 'repair', address: MARK })
  const sitePhoto = await uploadPhoto(leaver)
  await leaver.post(`/ops/jobs/${job.id}/milestones`, {
    title: 'Roof',
    weight: 1,
    photoIds: [sitePhoto],
  })
  await leaver.delete('/me')
  fileIds = [...loan.documents.map(({ id }) => id), sitePhoto]

  await owner.post('/addresses', { ...SAMPLE_ADDRESS, recipient: MARK })
  const { body: product } = await ops.post('/ops/products', {
    sku: 'A',
    kind: 'material',
    category: 'cement',
    nameEn: 'Cement',
    unit: 'piece',
    priceTHB: 100,
    stock: 9,
  })
  order = await buyGoods(owner, { [product.id]: 1 })
})

it('removes an upload that joined no record in 90 days, and no other', async () => {
  const [abandoned, drafted] = [await uploadPhoto(owner), await uploadPhoto(ops)]
  const age = `UPDATE files SET created_at = now() - interval '1 day' * CASE id WHEN $1 THEN 89 ELSE 91 END`
  await server.db.query(age, [drafted])
  await disownAbandonedUploads(server.db)
  await removeOwnerlessFiles(server.backend)
  const isGone = (id) => !existsSync(server.backend.files.pathOf(id, false))
  expect([...fileIds, abandoned, drafted].filter(isGone)).toEqual([abandoned])
})

it('exports every record, with working links to the files, and no credential', async () => {
  const { body } = await owner.get('/me/export')
  expect(body).toMatchObject({
    profile: { displayName: MARK },
    messages: [{ text: `${MARK} wrote this` }],
    milestones: [{ title: 'Roof' }],
    loans: [{ amount_thb: '500000.00' }],
    orders: [{ id: order.id }],
  })
  expect(body).not.toHaveProperty('sessions')
  expect(
    await Promise.all(
      body.files.map(
        async ({ url }) => (await fetch(url.replace('http://localhost', server.origin))).status,
      ),
    ),
  ).toEqual([200, 200, 200])
})

it('deletes the person and their files once nothing is on its way, and keeps the order', async () => {
  expect((await owner.delete('/me')).status).toBe(422)
  await ops.post(`/ops/orders/${order.id}/status`, { status: 'delivered' })
  expect((await owner.delete('/me')).status).toBe(200)

  expect((await owner.get('/me')).status).toBe(401)
  for (const trace of [MARK, owner.id, owner.profile.email])
    expect(await tablesHolding(trace)).toEqual([])
  expect(fileIds.filter((id) => existsSync(server.backend.files.pathOf(id, false)))).toEqual([])
  expect(await tablesHolding(order.id)).toContain('orders')
})
