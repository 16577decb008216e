import type { Bilingual } from '@saoek/domain'
import { refuser } from '../../lib/refusal'
import { en } from './en'
import { th } from './th'

export const refuseProduct = refuser({ en, th })

export function faultText(code: keyof typeof en.faults): Bilingual {
  return { en: en.faults[code], th: th.faults[code] }
}

export function repeatedSkuText(row: number): Bilingual {
  return { en: en.repeatedSku(row), th: th.repeatedSku(row) }
}
