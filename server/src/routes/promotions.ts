import { sendPromotion } from '@saoek/domain'
import type { Router } from 'express'
import type { Backend } from '../lib/backend'
import { once } from '../lib/idempotency'
import { serve } from '../lib/serve'
import { listHomeownerIds } from '../models/audience'
import { notifyMany } from '../services/notify'

export function promotionRoutes(router: Router, { db }: Backend): void {
  serve(router, sendPromotion, (call) =>
    once(db, call, async (tx) => {
      const { titleEn, bodyEn, titleTh, bodyTh } = call.body
      const texts = { en: { title: titleEn, body: bodyEn }, th: { title: titleTh, body: bodyTh } }
      const homeowners = await listHomeownerIds(tx)
      await notifyMany(tx, homeowners, { type: 'promotions', text: (language) => texts[language] })
      return { recipients: homeowners.length }
    }),
  )
}
