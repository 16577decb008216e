import {
  changeReward,
  createReward,
  handOverRedemption,
  listAllRewards,
  listRedemptionQueue,
  listRedemptions,
  listRewards,
  redeemReward,
  type RewardForm,
} from '@saoek/domain'
import type { Router } from 'express'
import { refusePlanning } from '../i18n/planning'
import { act } from '../lib/acting'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import {
  insertReward,
  markHandedOver,
  pageOfRedemptions,
  pageOfRewards,
  updateReward,
  type RewardFields,
} from '../models/rewards'
import { requirePublicPictures } from '../services/files'
import { redeem } from '../services/rewards'

export function rewardRoutes(router: Router, backend: Backend): void {
  const { db } = backend

  async function withPictures(form: Partial<RewardForm>): Promise<RewardFields> {
    return {
      ...form,
      pictures:
        form.pictureIds && (await requirePublicPictures(backend, form.pictureIds, 'pictureIds')),
    }
  }

  serve(router, listRewards, ({ language, query }) => pageOfRewards(db, 'active', language, query))
  serve(router, redeemReward, (call) =>
    act(backend, call, (acting) => redeem(acting, call.body.rewardId)),
  )
  serve(router, listRedemptions, ({ account, language, query }) =>
    pageOfRedemptions(db, { userId: account.id }, language, query),
  )

  serve(router, listAllRewards, ({ language, query }) => pageOfRewards(db, 'all', language, query))
  serve(router, createReward, async (call) => {
    const fields = await withPictures(call.body)
    return act(backend, call, (acting) => insertReward(acting.db, fields, call.language))
  })
  serve(router, changeReward, async ({ params, body, language }) => {
    const reward = await updateReward(db, params.id, await withPictures(body), language)
    if (!reward) throw refusePlanning(404, 'reward_not_found')
    return reward
  })
  serve(router, listRedemptionQueue, ({ language, query }) =>
    pageOfRedemptions(db, { status: query.status }, language, query),
  )
  serve(router, handOverRedemption, async ({ params, language }) => {
    const redemption = await markHandedOver(db, params.id, language)
    if (!redemption) throw refusePlanning(404, 'redemption_not_found')
    return redemption
  })
}
