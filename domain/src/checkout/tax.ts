import { z } from 'zod'
import { Exact, requiredText, toBaht, type Amount, type Baht } from '../common'
import { TypedDigits } from './digits'
import { complaint } from './i18n'

/** Prices include VAT. It is worked out once, on the total, so that the parts add up. */
export function splitVat(total: Baht, ratePct: Amount): { netTHB: Baht; vatTHB: Baht } {
  const vatTHB = toBaht(new Exact(total).times(ratePct).div(new Exact(ratePct).plus(100)))
  return { netTHB: toBaht(new Exact(total).minus(vatTHB)), vatTHB }
}

export function isThaiTaxId(digits: string): boolean {
  const sum = [...digits.slice(0, 12)].reduce((all, digit, i) => all + Number(digit) * (13 - i), 0)
  return /^\d{13}$/.test(digits) && (11 - (sum % 11)) % 10 === Number(digits[12])
}

export const TaxInvoiceRequest = z.object({
  name: requiredText(200),
  address: requiredText(400),
  taxId: TypedDigits.refine(isThaiTaxId, complaint('taxId')),
  branch: TypedDigits.refine((digits) => /^\d{0,5}$/.test(digits), complaint('branch'))
    .overwrite((digits) => digits.padStart(5, '0'))
    .prefault(''),
})
export type TaxInvoiceRequest = z.infer<typeof TaxInvoiceRequest>
