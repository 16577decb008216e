// The records that the samples leave for a person to make.
import { randomUUID } from 'node:crypto'
import {
  applyForLoan,
  listRewards,
  redeemReward,
  saveMaterialList,
  type Loan,
  type Product,
} from '@saoek/domain'
import type { Client } from './client'
import { copyPicture } from './samples/pictures'

/** The products' pictures stand in for documents. */
export async function applyForSampleLoan(owner: Client, pictured: Product[]): Promise<Loan> {
  const photos = await Promise.all(pictured.map((one) => copyPicture(owner, one, 'photo')))
  return owner.call(applyForLoan, {
    body: {
      purpose: 'build',
      amountTHB: 1_500_000,
      termMonths: 240,
      monthlyIncomeTHB: 52_000,
      employment: 'salaried',
      docIds: photos.flat(),
    },
  })
}

export async function redeemCheapestReward(owner: Client): Promise<void> {
  const [cheapest] = (await owner.call(listRewards)).items
  await owner.call(redeemReward, { body: { rewardId: cheapest.id } })
}

export async function saveBathroomList(owner: Client, ideaId: string): Promise<void> {
  await owner.call(saveMaterialList, {
    params: { id: randomUUID() },
    body: { name: 'ห้องน้ำชั้นล่าง', ideaId, selection: { tier: 'standard' } },
  })
}
