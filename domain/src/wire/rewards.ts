import { z } from 'zod'
import {
  endpoint,
  Id,
  IdParams,
  Moment,
  pageOf,
  PageQuery,
  requiredText,
  StoredFile,
  wholeNumber,
} from '../common'
import { Contact } from './parts'

export const RewardForm = z.object({
  nameEn: requiredText(200),
  nameTh: requiredText(200),
  costPoints: wholeNumber({ min: 1, max: 10_000_000 }),
  stock: wholeNumber({ min: 0, max: 1_000_000 }),
  active: z.boolean().optional(),
  pictureIds: z.array(Id).max(1).optional(),
})
export type RewardForm = z.infer<typeof RewardForm>

export const Reward = z.object({
  id: z.uuid(),
  name: z.string(),
  nameEn: z.string(),
  nameTh: z.string(),
  costPoints: z.int(),
  stock: z.int(),
  active: z.boolean(),
  pictures: z.array(StoredFile),
})
export type Reward = z.infer<typeof Reward>

export const RedemptionStatus = z.enum(['waiting', 'handed_over'])
export type RedemptionStatus = z.infer<typeof RedemptionStatus>

export const Redemption = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  owner: Contact,
  rewardId: z.uuid(),
  name: z.string(),
  costPoints: z.int(),
  status: RedemptionStatus,
  createdAt: Moment,
})
export type Redemption = z.infer<typeof Redemption>

export const listRewards = endpoint({
  method: 'get',
  path: '/rewards',
  summary: 'Rewards on offer, cheapest first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(Reward),
})

export const redeemReward = endpoint({
  method: 'post',
  path: '/points/redeem',
  summary: 'Spend points on a reward',
  access: 'signed_in',
  body: z.object({ rewardId: Id }),
  reply: Redemption,
  idempotent: true,
})

export const listRedemptions = endpoint({
  method: 'get',
  path: '/redemptions',
  summary: 'The rewards that I have redeemed, newest first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(Redemption),
})

export const listAllRewards = endpoint({
  method: 'get',
  path: '/ops/rewards',
  summary: 'All rewards, hidden ones too',
  access: ['ops'],
  query: PageQuery,
  reply: pageOf(Reward),
})

export const createReward = endpoint({
  method: 'post',
  path: '/ops/rewards',
  summary: 'Add a reward',
  access: ['ops'],
  body: RewardForm,
  reply: Reward,
  idempotent: true,
})

export const changeReward = endpoint({
  method: 'patch',
  path: '/ops/rewards/:id',
  summary: 'Change the given fields of a reward',
  access: ['ops'],
  params: IdParams,
  body: RewardForm.partial(),
  reply: Reward,
})

export const listRedemptionQueue = endpoint({
  method: 'get',
  path: '/ops/redemptions',
  summary: 'Redeemed rewards, newest first',
  access: ['ops'],
  query: PageQuery.extend({ status: RedemptionStatus.optional() }),
  reply: pageOf(Redemption),
})

export const handOverRedemption = endpoint({
  method: 'post',
  path: '/ops/redemptions/:id/hand-over',
  summary: 'Mark a redeemed reward as handed over',
  access: ['ops'],
  params: IdParams,
  reply: Redemption,
})
