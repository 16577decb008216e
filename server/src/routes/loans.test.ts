import { applyForLoan, getLoan } from '@saoek/domain'
import { beforeAll, expect, it } from 'vitest'
import { loanApplication, statusesOf, uploadPhoto } from '../../test/planning'
import { serverForTests } from '../../test/server'

const server = serverForTests()
let ops
beforeAll(async () => void (ops = await server.signIn('ops')))

async function applicant() {
  const owner = await server.signIn()
  const loan = await owner.call(applyForLoan, { body: await loanApplication(owner) })
  return {
    owner,
    loan,
    decide: (status, staffNote?) => ops.post(`/ops/loans/${loan.id}/status`, { status, staffNote }),
  }
}

it('takes more documents only when they are asked for, and returns to review', async () => {
  const { owner, loan, decide } = await applicant()
  const supply = async () =>
    owner.post(`/loans/${loan.id}/documents`, { docIds: [await uploadPhoto(owner)] })
  expect((await supply()).body.code).toBe('loan_needs_nothing')
  await Promise.all([1, 2].map(() => decide('more_info_needed', 'A bank statement, please')))
  await supply()

  const { history, docUrls } = await owner.call(getLoan, { params: loan })
  expect(history.map(({ status }) => status)).toEqual([
    'submitted',
    'more_info_needed',
    'under_review',
  ])
  expect(docUrls).toHaveLength(3)
  expect((await owner.get('/notifications')).body.items.map(({ body }) => body)).toEqual([
    '฿500,000',
    'A bank statement, please',
    '฿500,000',
  ])
})

it('opens one application when many are sent at once, and another once it ends', async () => {
  const owner = await server.signIn()
  const body = await loanApplication(owner)
  const answers = await Promise.all(Array.from({ length: 5 }, () => owner.post('/loans', body)))
  expect(statusesOf(answers)).toEqual([200, 422, 422, 422, 422])
  await ops.post(`/ops/loans/${answers.find(({ status }) => status === 200).body.id}/status`, {
    status: 'rejected',
  })
  expect((await owner.post('/loans', body)).status).toBe(200)
})

it('pays out only what was approved, and never reopens', async () => {
  const { decide } = await applicant()
  const outcomes = []
  for (const status of ['disbursed', 'approved', 'disbursed', 'under_review'])
    outcomes.push((await decide(status)).status)
  expect(outcomes).toEqual([422, 200, 200, 422])
})

it.each([
  [{ amountTHB: '10,000' }, { amountTHB: '9999.99' }, 'Must be at least 10,000'],
  [{ amountTHB: '20,000,000' }, { amountTHB: '20000000.01' }, 'Must be at most 20,000,000'],
  [{ termMonths: '๑๒' }, { termMonths: 11 }, 'Must be at least 12'],
  [{ termMonths: 360 }, { termMonths: 361 }, 'Must be at most 360'],
])('takes %j and refuses %j', async (within, past, message) => {
  const owner = await server.signIn()
  const body = await loanApplication(owner)
  expect(Object.values((await owner.post('/loans', { ...body, ...past })).body.fields)).toEqual([
    message,
  ])
  expect((await owner.post('/loans', { ...body, ...within })).status).toBe(200)
})

it("needs two different documents of the applicant's own", async () => {
  const owner = await server.signIn()
  const body = await loanApplication(owner)
  const [own] = body.docIds
  for (const docIds of [[own], [own, own], [own, await uploadPhoto(ops)]])
    expect((await owner.post('/loans', { ...body, docIds })).body.fields).toHaveProperty('docIds')
})
