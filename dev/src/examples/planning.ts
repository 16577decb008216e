import type { Person } from '../client'
import { testCard } from '../shopping'
import { made, on, photoOf, type Examples, type Scene } from './scene'
import { orderThatIs } from './shopping'

const lines = [{ name: 'Gate', qty: 2, unitPrice: '5000' }]
const PLAN = { name: 'House', jobType: 'new_build', areaM2: 100, tier: 'standard', lines }
const DESIGN = { scope: 'both', sizeM2: 120, householdSize: 4 }
const QUOTE = { quoteTHB: '9000.00', quoteDays: 14 }
const JOB = { type: 'repair', address: 'Lat Phrao' }
const MILESTONE = { title: 'Roof', weight: 20 }
const REWARD = { nameEn: 'Cap', nameTh: 'หมวก', costPoints: 5, stock: 10 }

const plan = ({ owner }: Scene): Promise<string> => made(owner.post('/budget-plans', PLAN))
const thread = ({ owner }: Scene): Promise<string> =>
  made(owner.post('/threads', { topic: 'general' }))
const design = ({ owner }: Scene): Promise<string> => made(owner.post('/design-requests', DESIGN))
const job = ({ owner }: Scene): Promise<string> => made(owner.post('/jobs', JOB))
const reward = ({ ops }: Scene): Promise<string> => made(ops.post('/ops/rewards', REWARD))
const milestone = async (scene: Scene): Promise<string> =>
  made(scene.ops.post(`/ops/jobs/${await job(scene)}/milestones`, MILESTONE))

async function takenThread(scene: Scene): Promise<string> {
  const id = await thread(scene)
  await made(scene.advisor.post(`/advisor/threads/${id}/take`))
  return id
}

async function paidDesign(scene: Scene): Promise<string> {
  const id = await design(scene)
  await made(scene.designer.post(`/designer/requests/${id}/quote`, QUOTE))
  const order = await made(
    scene.owner.post('/orders', { designRequestId: id, expectedPayTHB: QUOTE.quoteTHB }),
  )
  await made(scene.owner.post(`/orders/${order}/pay`, { card: testCard() }))
  return id
}

export async function loanApplication(owner: Person): Promise<object> {
  const docIds = [await photoOf(owner), await photoOf(owner)]
  return {
    purpose: 'build',
    amountTHB: '500000',
    termMonths: 120,
    monthlyIncomeTHB: '45000',
    employment: 'salaried',
    docIds,
  }
}

const loan = async (scene: Scene): Promise<string> =>
  made(scene.owner.post('/loans', await loanApplication(scene.owner)))
const MORE_INFO = { status: 'more_info_needed', staffNote: 'A newer payslip' }

async function affordableReward(scene: Scene): Promise<object> {
  await orderThatIs('delivered', scene)
  return { rewardId: await reward(scene) }
}

export const PLANNING_EXAMPLES: Examples = {
  'POST /budget-plans': () => ({ body: PLAN }),
  'GET /budget-plans/:id': on(plan),
  'DELETE /budget-plans/:id': on(plan),
  'PUT /ops/rates': async ({ ops }) => ({ body: (await ops.get('/rates')).body }),
  'POST /threads': () => ({ body: { topic: 'general' } }),
  'GET /threads/:id': on(thread),
  'GET /threads/:id/messages': on(thread),
  'POST /threads/:id/messages': on(thread, { clientId: 'a', text: 'สวัสดี' }),
  'POST /threads/:id/read': on(thread),
  'POST /advisor/threads/:id/take': on(thread),
  'POST /advisor/threads/:id/close': on(takenThread),
  'POST /advisor/threads/:id/estimates': on(takenThread, { clientId: 'a', lines }),
  'PUT /advisor/availability': () => ({ body: { available: false } }),
  'POST /design-requests': () => ({ body: DESIGN }),
  'GET /design-requests/:id': on(design),
  'POST /design-requests/:id/cancel': on(design),
  'POST /designer/requests/:id/quote': on(design, QUOTE),
  'POST /designer/requests/:id/deliverables': async (scene) => ({
    id: await paidDesign(scene),
    body: { fileIds: [await photoOf(scene.designer, 'design')] },
  }),
  'POST /jobs': () => ({ body: JOB }),
  'GET /jobs/:id': on(job),
  'POST /jobs/:id/cancel': on(job),
  'PATCH /ops/jobs/:id': on(job, { quoteTHB: '9000' }),
  'POST /ops/jobs/:id/milestones': on(job, MILESTONE),
  'PATCH /ops/milestones/:id': on(milestone, { status: 'done' }),
  'DELETE /ops/milestones/:id': on(milestone),
  'POST /loans': async (scene) => ({ body: await loanApplication(scene.owner) }),
  'GET /loans/:id': on(loan),
  'POST /ops/loans/:id/status': on(loan, MORE_INFO),
  'POST /loans/:id/documents': async (scene) => ({
    id: await made(scene.ops.post(`/ops/loans/${await loan(scene)}/status`, MORE_INFO)),
    body: { docIds: [await photoOf(scene.owner)] },
  }),
  'POST /ops/rewards': () => ({ body: REWARD }),
  'PATCH /ops/rewards/:id': on(reward, { stock: 3 }),
  'POST /points/redeem': async (scene) => ({ body: await affordableReward(scene) }),
  'POST /ops/redemptions/:id/hand-over': on(async (scene) =>
    made(scene.owner.post('/points/redeem', await affordableReward(scene))),
  ),
  'POST /ops/promotions': () => ({
    body: { titleTh: 'ลดราคา', bodyTh: 'สีทาบ้าน', titleEn: 'Sale', bodyEn: 'Paint' },
  }),
}
