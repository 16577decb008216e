import { saying } from '../../common'
import { en } from './en'
import { th } from './th'

export function complaint(
  key: Exclude<keyof typeof en, 'statuses' | 'declines' | 'cancellations'>,
): ReturnType<typeof saying> {
  return saying({ en: en[key], th: th[key] })
}

export const ORDER_STATUS_WORDS = { en: en.statuses, th: th.statuses }
export const DECLINE_REASON_WORDS = { en: en.declines, th: th.declines }
export const CANCEL_REASON_WORDS = { en: en.cancellations, th: th.cancellations }
