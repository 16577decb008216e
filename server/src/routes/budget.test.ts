import { randomUUID } from 'node:crypto'
import { listBudgetPlans, saveBudgetPlan } from '@saoek/domain'
import { beforeEach, describe, expect, it } from 'vitest'
import { serverForTests } from '../../test/server'

const server = serverForTests()
const PLAN = {
  name: 'Home',
  jobType: 'new_build',
  areaM2: 100,
  tier: 'standard',
  lines: [{ name: 'Gate', qty: 2, unitPrice: '5,000' }],
  contingencyPct: 10,
}

let owner
beforeEach(async () => void (owner = await server.signIn()))

const save = (change = {}) => owner.call(saveBudgetPlan, { body: { ...PLAN, ...change } })
const edit = (from, change) => ({
  id: from.id,
  revision: randomUUID(),
  basedOn: [from.revision],
  ...change,
})
const areas = async () =>
  (await owner.call(listBudgetPlans)).items.map(({ areaM2 }) => areaM2).sort()

it('totals a plan and lists it', async () => {
  expect((await save()).totalTHB).toBe('1331000.00')
  expect(await areas()).toEqual([100])
})

it('takes a plan of lines alone', async () => {
  expect(await save({ jobType: null, areaM2: null, tier: null, contingencyPct: 0 })).toMatchObject({
    totalTHB: '10000.00',
    ratePerM2THB: null,
  })
})

const line = (change) => ({ lines: [{ ...PLAN.lines[0], ...change }] })

it.each([
  [{ areaM2: 0.01 }, { areaM2: 0 }, 'Must be more than 0'],
  [{ areaM2: '5,000' }, { areaM2: 5000.01 }, 'Must be at most 5,000'],
  [{ contingencyPct: 0 }, { contingencyPct: -1 }, 'Must be at least 0'],
  [{ contingencyPct: '๕๐' }, { contingencyPct: 50.5 }, 'Must be at most 50'],
  [line({ qty: 0.5 }), line({ qty: 0 }), 'Must be more than 0'],
  [line({ unitPrice: 0 }), line({ unitPrice: '-0.01' }), 'Must be at least 0'],
  [line({ qty: 1 }), line({ qty: 'many' }), 'Enter a number'],
  [line({ qty: 1e6, unitPrice: 1e5 }), line({ qty: 1e6, unitPrice: 1e8 }), 'add up to too much'],
  [line({ qty: '1' }), line({ qty: 'x'.repeat(41) }), 'at most 40 characters'],
  [{}, { tier: null }, 'together'],
])('takes %j and refuses %j', async (within, past, message) => {
  await save(within)
  const { status, body } = await owner.post('/budget-plans', { ...PLAN, ...past })
  expect([status, body.message]).toEqual([422, expect.stringContaining(message)])
})

describe('syncing', () => {
  it('makes no twin of a plan sent many times at once', async () => {
    const sent = { id: randomUUID(), revision: randomUUID(), basedOn: [] }
    await Promise.all(Array.from({ length: 8 }, () => save(sent)))
    expect(await areas()).toEqual([100])
  })

  it('keeps both versions when two phones changed a plan, however often each syncs', async () => {
    const plan = await save()
    const [first, second] = [edit(plan, { areaM2: 110 }), edit(plan, { areaM2: 120 })]
    for (const sent of [first, second, second, first]) await save(sent)
    expect(await areas()).toEqual([110, 120])

    // The second phone never heard the answer, and edits again.
    await save({ ...edit(plan, { areaM2: 130 }), basedOn: [second.revision, plan.revision] })
    expect(await areas()).toEqual([110, 130])
  })

  it('lets a deletion beat an unchanged copy, but not a changed one', async () => {
    const plan = await save()
    await owner.delete(`/budget-plans/${plan.id}`)
    for (const copy of [plan, { ...PLAN, id: plan.id }])
      expect((await owner.post('/budget-plans', copy)).status).toBe(404)
    expect(await areas()).toEqual([])

    await save(edit(plan, { areaM2: 140 }))
    await owner.delete(`/budget-plans/${plan.id}?basedOn=${plan.revision}`)
    expect(await areas()).toEqual([140])
  })

  it('leaves a plan alone when another person uses its id', async () => {
    const { id } = await save()
    await (await server.signIn()).post('/budget-plans', { ...PLAN, id, areaM2: 1 })
    expect(await areas()).toEqual([100])
  })
})

it('keeps the rate that a plan was saved with', async () => {
  const { id } = await save({ jobType: 'repair' })
  const ops = await server.signIn('ops')
  const { body: rates } = await ops.get('/rates')
  await ops.put('/ops/rates', { ...rates, repair: { ...rates.repair, standard: 3300 } })
  expect((await save({ id, jobType: 'repair', name: 'Renamed' })).ratePerM2THB).toBe('3000.00')
  expect((await save({ jobType: 'repair' })).ratePerM2THB).toBe('3300.00')
})
