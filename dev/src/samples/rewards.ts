import { createReward, listProducts } from '@saoek/domain'
import type { SampleContext } from './context'
import { copyPicture } from './pictures'

const REWARDS = [
  { q: 'downlight', nameEn: 'LED downlight', nameTh: 'โคมดาวน์ไลท์ LED', costPoints: 120, stock: 60 },
  { q: 'basin tap', nameEn: 'Basin tap', nameTh: 'ก๊อกอ่างล้างหน้า', costPoints: 380, stock: 25 },
  { q: 'mirror', nameEn: 'Bathroom mirror', nameTh: 'กระจกห้องน้ำ', costPoints: 650, stock: 12 },
  { q: 'shower set', nameEn: 'Shower set', nameTh: 'ชุดฝักบัว', costPoints: 1500, stock: 8 },
]

export async function loadRewards({ signIn }: SampleContext): Promise<void> {
  const ops = await signIn('ops')
  for (const { q, ...reward } of REWARDS) {
    const { items } = await ops.call(listProducts, { query: { q } })
    await ops.call(createReward, {
      body: { ...reward, pictureIds: await copyPicture(ops, items[0], 'public') },
    })
  }
}
