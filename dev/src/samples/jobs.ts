import {
  addMilestone,
  bangkokDay,
  changeJob,
  daysAfter,
  formatPostalAddress,
  listProducts,
  payOrder,
  placeOrder,
  requestJob,
} from '@saoek/domain'
import { SAMPLE_ADDRESS, testCard } from '../shopping'
import type { SampleContext } from './context'
import { copyPicture } from './pictures'

const MILESTONES = [
  { title: 'รื้อถอนสุขภัณฑ์และกระเบื้องเดิม', weight: 15, status: 'done', days: -9 },
  {
    title: 'เดินท่อและทำกันซึม',
    weight: 25,
    status: 'done',
    days: -4,
    note: 'ขังน้ำทดสอบ 24 ชั่วโมง ไม่พบรอยรั่ว',
  },
  { title: 'ปูกระเบื้องพื้นและผนัง', weight: 35, status: 'in_progress', days: 3 },
  { title: 'ติดตั้งสุขภัณฑ์และส่งมอบ', weight: 25, status: 'pending', days: 9 },
] as const

/** One job under way, and one that waits for ops to price it. */
export async function loadJobs({ signIn }: SampleContext): Promise<void> {
  const [owner, ops] = [await signIn('homeowner'), await signIn('ops')]
  const address = formatPostalAddress(SAMPLE_ADDRESS)
  const [carport, bathroom] = await Promise.all(
    ['carport', 'bathroom'].map(
      async (q) => (await owner.call(listProducts, { query: { q, kind: 'service' } })).items[0],
    ),
  )
  await owner.call(requestJob, {
    body: { productId: carport?.id, type: 'extension', address, notes: 'กันสาดหน้าบ้านสำหรับรถสองคัน' },
  })

  const { id } = await owner.call(requestJob, {
    body: { productId: bathroom?.id, type: 'renovation', address },
  })
  await ops.call(changeJob, {
    params: { id },
    body: { quoteTHB: '68000', staffNote: 'ทีมช่างเข้างานวันจันทร์ถึงเสาร์ เวลา 8.30 น.' },
  })
  const order = await owner.call(placeOrder, {
    body: { jobId: id, pointsUsed: 0, expectedPayTHB: '68000' },
  })
  await owner.call(payOrder, { params: order, body: { card: testCard() } })
  // Last first: a job whose only milestone is done would count as completed.
  for (const [index, { days, ...milestone }] of [...MILESTONES.entries()].reverse()) {
    const photoIds =
      milestone.status === 'in_progress' ? await copyPicture(ops, bathroom, 'photo') : []
    await ops.call(addMilestone, {
      params: { id },
      body: {
        ...milestone,
        order: index + 1,
        photoIds,
        date: daysAfter(bangkokDay(new Date()), days),
      },
    })
  }
}
