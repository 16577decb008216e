import {
  createIdeaBoard,
  listIdeas,
  postEstimate,
  quoteDesignRequest,
  saveBudgetPlan,
  saveIdea,
  sendMessage,
  setAvailability,
  startThread,
  submitDesignRequest,
} from '@saoek/domain'
import type { SampleContext } from './context'

export async function loadPlans({ signIn }: SampleContext): Promise<void> {
  const owner = await signIn('homeowner')
  const board = await owner.call(createIdeaBoard, {
    body: { name: 'บ้านให้พ่อแม่', note: 'ชั้นเดียว ไม่ต้องขึ้นบันได' },
  })
  const { items } = await owner.call(listIdeas, { query: { storeys: 1, bedrooms: 2, limit: 3 } })
  for (const params of items) await owner.call(saveIdea, { params, body: { boardId: board.id } })
  const lines = [{ name: 'รั้วรอบบ้าน (เมตร)', qty: 70, unitPrice: '1800' }]
  await owner.call(saveBudgetPlan, {
    body: { name: board.name, jobType: 'new_build', areaM2: 96, tier: 'standard', lines },
  })
}

/** One request with a quote to accept, and one for the designer to quote. */
export async function loadDesignRequests({ signIn }: SampleContext): Promise<void> {
  const [owner, designer] = [await signIn('homeowner'), await signIn('designer')]
  const { items } = await owner.call(listIdeas, { query: { storeys: 1, limit: 1 } })
  await owner.call(submitDesignRequest, {
    body: {
      scope: 'interior',
      sizeM2: 24,
      householdSize: 4,
      notes: 'อยากให้ห้องนั่งเล่นมีมุมทำการบ้านของลูก',
    },
  })
  const { id } = await owner.call(submitDesignRequest, {
    body: {
      scope: 'both',
      ideaId: items[0]?.id,
      sizeM2: 320,
      householdSize: 2,
      notes: 'เพิ่มทางลาดหน้าบ้าน และขยายห้องน้ำให้รถเข็นเข้าได้',
    },
  })
  await designer.call(quoteDesignRequest, {
    params: { id },
    body: { quoteTHB: '45000', quoteDays: 21 },
  })
}

export async function loadConsultations({ signIn }: SampleContext): Promise<void> {
  const [owner, advisor] = [await signIn('homeowner'), await signIn('advisor')]
  await advisor.call(setAvailability, { body: { available: true } })
  const params = await owner.call(startThread, { body: { topic: 'extension' } })
  await owner.call(sendMessage, {
    params,
    body: { clientId: 'question', text: 'อยากต่อเติมครัวไทยหลังบ้าน 3 × 4 เมตร ควรเตรียมงบเท่าไรคะ' },
  })
  await advisor.call(sendMessage, {
    params,
    body: {
      clientId: 'answer',
      text: 'แนะนำให้แยกโครงสร้างจากตัวบ้านและลงไมโครไพล์ เพื่อไม่ให้ทรุดแล้วดึงผนังเดิมครับ',
    },
  })
  const lines = [
    { name: 'ไมโครไพล์ (ต้น)', qty: 4, unitPrice: '12000' },
    { name: 'โครงสร้าง ผนัง และหลังคา (ตร.ม.)', qty: 12, unitPrice: '12500' },
    { name: 'เคาน์เตอร์ปูน (เมตร)', qty: 3, unitPrice: '4500' },
  ]
  await advisor.call(postEstimate, { params, body: { clientId: 'estimate', lines } })
}
