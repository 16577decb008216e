import {
  changeReward,
  createReward,
  handOverRedemption,
  listAllRewards,
  listPoints,
  listRedemptionQueue,
  listRedemptions,
  listRewards,
  redeemReward,
  type PointsEntry,
  type Redemption,
  type RedemptionStatus,
  type Reward,
  type RewardForm,
} from '@saoek/domain'
import { call } from '../api/client'
import { changedFields } from '../lib/changedFields'
import { STAFF_QUEUE, usePages, type Pages } from './pages'
import { PROFILE_KEY } from './profile'
import { useChange, useCreate, type Change } from './useChange'

const POINTS = ['points']

export function usePointsHistory(): Pages<PointsEntry> {
  return usePages([...POINTS, 'history'], (cursor, signal) =>
    call(listPoints, { query: { cursor }, signal }),
  )
}

export function useRewards(shown: 'offered' | 'all'): Pages<Reward> {
  const endpoint = shown === 'all' ? listAllRewards : listRewards
  return usePages([...POINTS, 'rewards', shown], (cursor, signal) =>
    call(endpoint, { query: { cursor }, signal }),
  )
}

export function useRedeem(): Change<string> {
  return useCreate(
    (rewardId: string, idempotencyKey) =>
      call(redeemReward, { body: { rewardId }, idempotencyKey }),
    POINTS,
    PROFILE_KEY,
  )
}

export function useRedemptions(): Pages<Redemption> {
  return usePages([...POINTS, 'redeemed'], (cursor, signal) =>
    call(listRedemptions, { query: { cursor }, signal }),
  )
}

export function useStoreReward(
  id: string | undefined,
  before: Partial<RewardForm>,
): Change<RewardForm> {
  return useCreate(
    (body: RewardForm, idempotencyKey) =>
      id
        ? call(changeReward, { params: { id }, body: changedFields(before, body) })
        : call(createReward, { body, idempotencyKey }),
    POINTS,
  )
}

export function useRedemptionQueue(status?: RedemptionStatus): Pages<Redemption> {
  return usePages(
    [...POINTS, 'queue', status],
    (cursor, signal) => call(listRedemptionQueue, { query: { status, cursor }, signal }),
    STAFF_QUEUE,
  )
}

export function useHandOver(): Change<string> {
  return useChange((id: string) => call(handOverRedemption, { params: { id } }), POINTS)
}
