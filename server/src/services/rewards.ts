import type { Redemption } from '@saoek/domain'
import { refusePlanning } from '../i18n/planning'
import type { Acting } from '../lib/acting'
import { insertRedemption, lockOfferedReward } from '../models/rewards'
import { spendPoints } from './points'

export async function redeem(
  { db, account, language }: Acting,
  rewardId: string,
): Promise<Redemption> {
  const reward = await lockOfferedReward(db, rewardId)
  if (!reward) throw refusePlanning(404, 'reward_not_found').at('rewardId')
  if (reward.stock === 0) throw refusePlanning(422, 'reward_out_of_stock')
  const redemption = await insertRedemption(db, account.id, rewardId, language)
  await spendPoints(db, account.id, redemption.costPoints, 'redeem_reward', redemption.id)
  return redemption
}
