import { testCard } from '@saoek/dev/shopping'
import {
  addMilestone,
  getDesignRequest,
  getJob,
  placeOrder,
  requestJob,
  submitDesignRequest,
} from '@saoek/domain'
import { beforeAll, beforeEach, describe, expect, it } from 'vitest'
import { statusesOf, uploadPhoto } from '../../test/planning'
import { serverForTests } from '../../test/server'
import { writePdf } from '../lib/pdf'

const server = serverForTests()
let owner, ops, designer
beforeAll(
  async () =>
    void ([ops, designer] = [await server.signIn('ops'), await server.signIn('designer')]),
)
beforeEach(async () => void (owner = await server.signIn()))

const accept = (work) =>
  owner.call(placeOrder, { body: { ...work, pointsUsed: 0, expectedPayTHB: '5000' } })
const pay = (order, card?) => owner.post(`/orders/${order.id}/pay`, { card: testCard(card) })
const balance = async () => (await owner.get('/me')).body.pointsBalance

describe('a job', () => {
  let params
  beforeEach(
    async () =>
      void (params = await owner.call(requestJob, {
        body: { type: 'repair', address: '99/12 Lat Phrao' },
      })),
  )

  const job = () => owner.call(getJob, { params })
  const add = (weight, more = {}) =>
    ops.call(addMilestone, { params, body: { title: `Step of ${weight}`, weight, ...more } })
  const mark = ({ id }, status) => ops.patch(`/ops/milestones/${id}`, { status })
  const price = () => ops.patch(`/ops/jobs/${params.id}`, { quoteTHB: '5,000' })

  it('follows its milestones, also when they change at once', async () => {
    const steps = [await add(20), await add(30), await add(50)]
    await Promise.all(steps.slice(0, 2).map((step) => mark(step, 'done')))
    expect(await job()).toMatchObject({ progressPct: 50, status: 'in_progress' })
    await mark(steps[2], 'done')
    expect(await job()).toMatchObject({ progressPct: 100, status: 'completed' })
    const extra = await add(100)
    expect(await job()).toMatchObject({ progressPct: 50, status: 'in_progress' })
    await ops.delete(`/ops/milestones/${extra.id}`)
    expect((await job()).status).toBe('completed')
  })

  it("keeps a milestone's other fields, and tells of each new status once", async () => {
    const step = await add(1, {
      date: '2027-03-01',
      note: 'Cured',
      photoIds: [await uploadPhoto(ops)],
    })
    await add(2)
    for (const status of ['done', 'done']) await mark(step, status)
    expect((await job()).milestones[0]).toMatchObject({
      date: '2027-03-01',
      note: 'Cured',
      photoUrls: [expect.any(String)],
    })
    const titles = (await owner.get('/notifications')).body.items.map(({ title }) => title)
    expect(titles.filter((title) => title === 'Step of 1: Done')).toHaveLength(1)
  })

  it('is scheduled when paid, and earns points when done', async () => {
    await price()
    await pay(await accept({ jobId: params.id }))
    expect(await job()).toMatchObject({ status: 'scheduled', paid: true })
    expect((await ops.patch(`/ops/jobs/${params.id}`, { quoteTHB: 1 })).body.code).toBe(
      'quote_already_accepted',
    )
    expect((await owner.post(`/jobs/${params.id}/cancel`)).body.code).toBe('job_has_order')
    await add(1, { status: 'done' })
    expect(await balance()).toBe(200)
  })

  it('earns points at once when it is paid after it was done', async () => {
    await add(1, { status: 'done' })
    await price()
    await pay(await accept({ jobId: params.id }))
    expect(await balance()).toBe(200)
  })

  it('is cancelled by a refund, and then takes no milestones', async () => {
    await price()
    const order = await accept({ jobId: params.id })
    await pay(order)
    await ops.post(`/ops/orders/${order.id}/status`, { status: 'refunded' })
    await expect(add(1)).rejects.toThrow('work_cancelled')
    expect(await job()).toMatchObject({ status: 'cancelled', milestones: [] })
  })
})

describe('a design request', () => {
  let params
  beforeEach(
    async () =>
      void (params = await owner.call(submitDesignRequest, {
        body: { scope: 'both', sizeM2: '๑๒๐', householdSize: 4 },
      })),
  )

  const request = () => owner.call(getDesignRequest, { params })
  const quote = (by = designer) =>
    by.post(`/designer/requests/${params.id}/quote`, { quoteTHB: 5000, quoteDays: 14 })
  const cancel = () => owner.post(`/design-requests/${params.id}/cancel`)

  it('goes from quote to payment to files, which keep their Thai name', async () => {
    const { body: file } = await designer.upload(
      '/uploads?purpose=design',
      await writePdf('Plan', () => {}),
      'แบบบ้าน.pdf',
    )
    const deliver = () =>
      designer.post(`/designer/requests/${params.id}/deliverables`, { fileIds: [file.id] })
    await quote()
    const order = await accept({ designRequestId: params.id })
    expect((await request()).status).toBe('accepted')
    expect(statusesOf([await cancel(), await quote(), await deliver()])).toEqual([422, 422, 422])

    await pay(order)
    expect((await request()).status).toBe('in_progress')
    await Promise.all([deliver(), deliver()])
    expect(await request()).toMatchObject({
      status: 'delivered',
      deliverables: [{ name: 'แบบบ้าน.pdf' }],
    })
    expect(await balance()).toBe(200)
  })

  it('has its quote open again after a decline, and can then be cancelled', async () => {
    await quote()
    await pay(await accept({ designRequestId: params.id }), 'declined')
    expect(await request()).toMatchObject({ status: 'quoted', orderId: null })
    expect((await cancel()).body.status).toBe('cancelled')
    await expect(accept({ designRequestId: params.id })).rejects.toThrow('quote_not_open')
  })

  it('goes to one designer when two quote at once', async () => {
    const rival = await server.signIn('designer')
    expect(statusesOf(await Promise.all([quote(), quote(rival)]))).toEqual([200, 404])
  })

  it('takes ten photos and no more', async () => {
    const photoIds = await Promise.all(Array.from({ length: 11 }, () => uploadPhoto(owner)))
    const send = (count) =>
      owner.post('/design-requests', { ...params, photoIds: photoIds.slice(0, count) })
    expect((await send(10)).body.photoUrls).toHaveLength(10)
    expect((await send(11)).body.fields).toEqual({ photoIds: 'Add at most 10' })
  })
})
