import { z } from 'zod'
import { endpoint, requiredText } from '../common'

export const PromotionForm = z.object({
  titleTh: requiredText(120),
  bodyTh: requiredText(500),
  titleEn: requiredText(120),
  bodyEn: requiredText(500),
})
export type PromotionForm = z.infer<typeof PromotionForm>

export const sendPromotion = endpoint({
  method: 'post',
  path: '/ops/promotions',
  summary: "Write a promotion to every homeowner's inbox",
  access: ['ops'],
  body: PromotionForm,
  reply: z.object({ recipients: z.int() }),
  idempotent: true,
})
