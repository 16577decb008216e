import { buyGoods } from '@saoek/dev/shopping'
import { createReward, listRedemptions } from '@saoek/domain'
import { beforeAll, expect, it } from 'vitest'
import { statusesOf } from '../../test/planning'
import { serverForTests } from '../../test/server'
import { balanceOf } from '../../test/shop'

const server = serverForTests()
let ops, productId

beforeAll(async () => {
  ops = await server.signIn('ops')
  const product = {
    sku: 'POINT',
    kind: 'material',
    category: 'cement',
    nameEn: 'Worth a point',
    unit: 'piece',
    priceTHB: 25,
    stock: 10_000,
  }
  productId = (await ops.post('/ops/products', product)).body.id
})

async function holderOf(points) {
  const buyer = await server.signIn()
  await ops.post(`/ops/orders/${(await buyGoods(buyer, { [productId]: points })).id}/status`, {
    status: 'delivered',
  })
  return buyer
}

const offer = (costPoints, stock) =>
  ops.call(createReward, { body: { nameEn: 'Tap', nameTh: 'ก๊อก', costPoints, stock } })
const redeem = (person, { id }, key = crypto.randomUUID()) =>
  person.post('/points/redeem', { rewardId: id }, { 'Idempotency-Key': key })

it('ignores a second tap, and lets ops hand the reward over', async () => {
  const [holder, reward] = [await holderOf(100), await offer(40, 5)]
  const [first, second] = await Promise.all([
    redeem(holder, reward, 'tap'),
    redeem(holder, reward, 'tap'),
  ])
  expect([second.body.id, await balanceOf(holder)]).toEqual([first.body.id, 60])
  await ops.post(`/ops/redemptions/${first.body.id}/hand-over`)
  expect((await holder.in('th').call(listRedemptions)).items).toMatchObject([
    { name: 'ก๊อก', status: 'handed_over' },
  ])
  expect((await ops.patch(`/ops/rewards/${reward.id}`, { nameEn: 'Mixer' })).body.stock).toBe(4)
})

it('never overdraws the stock', async () => {
  const reward = await offer(10, 2)
  const holders = await Promise.all([10, 10, 10, 10, 10].map(holderOf))
  expect(statusesOf(await Promise.all(holders.map((holder) => redeem(holder, reward))))).toEqual([
    200, 200, 422, 422, 422,
  ])
  expect((await Promise.all(holders.map(balanceOf))).sort()).toEqual([0, 0, 10, 10, 10])
})

it('never overdraws the balance', async () => {
  const [holder, ...rewards] = [
    await holderOf(100),
    await offer(60, 9),
    await offer(60, 9),
    await offer(60, 9),
  ]
  expect(statusesOf(await Promise.all(rewards.map((reward) => redeem(holder, reward))))).toEqual([
    200, 422, 422,
  ])
  expect(await balanceOf(holder)).toBe(40)
})

it('neither lists nor redeems a hidden reward', async () => {
  const [holder, reward] = [await holderOf(10), await offer(1, 1)]
  await ops.patch(`/ops/rewards/${reward.id}`, { active: false })
  expect((await holder.get('/rewards')).body.items.map(({ id }) => id)).not.toContain(reward.id)
  expect((await redeem(holder, reward)).status).toBe(404)
})

it("writes a promotion to each homeowner's inbox once, muted or not", async () => {
  const muted = await server.signIn()
  await muted.patch('/me', { notifyPrefs: { promotions: false } })
  const promotion = {
    titleEn: 'Tile week',
    bodyEn: 'New ranges',
    titleTh: 'สัปดาห์กระเบื้อง',
    bodyTh: 'ลายใหม่',
  }
  for (const key of ['one', 'one'])
    await ops.post('/ops/promotions', promotion, { 'Idempotency-Key': key })
  expect((await muted.in('th').get('/notifications')).body.items).toMatchObject([
    { type: 'promotions', title: promotion.titleTh },
  ])
})
