import { z } from 'zod'
import { Baht, bangkokDay, daysAfter, Exact, toBaht, type Amount } from '../common'

export const DeliveryZone = z.enum(['bangkok', 'central', 'east', 'northeast', 'north', 'south'])
export type DeliveryZone = z.infer<typeof DeliveryZone>

export const DeliveryRule = z.object({
  zone: DeliveryZone,
  baseFeeTHB: Baht,
  includedKg: z.int(),
  /** For each 100 kg, or part of it, above `includedKg`. */
  per100KgTHB: Baht,
  freeFromTHB: Baht.nullable(),
  leadDays: z.int(),
})
export type DeliveryRule = z.infer<typeof DeliveryRule>

/** How many days a buyer can choose from, starting with the earliest. */
export const DELIVERY_DAYS_OFFERED = 30

// A postcode's first two digits name its province.
const ZONE_BY_POSTCODE: [RegExp, DeliveryZone][] = [
  [/^(1[0-2]|7[34])/, 'bangkok'],
  [/^2/, 'east'],
  [/^[34]/, 'northeast'],
  [/^[56]/, 'north'],
  [/^[89]/, 'south'],
]

export function zoneOfPostcode(postcode: string): DeliveryZone {
  return ZONE_BY_POSTCODE.find(([start]) => start.test(postcode))?.[1] ?? 'central'
}

export function deliveryFee(rule: DeliveryRule, subtotalTHB: Baht, weightKg: Amount): Baht {
  if (rule.freeFromTHB !== null && new Exact(subtotalTHB).gte(rule.freeFromTHB)) return toBaht(0)
  const steps = Exact.max(0, new Exact(weightKg).minus(rule.includedKg)).div(100).ceil()
  return toBaht(steps.times(rule.per100KgTHB).plus(rule.baseFeeTHB))
}

export function earliestDeliveryDay(rule: DeliveryRule, now = new Date()): string {
  return daysAfter(bangkokDay(now), rule.leadDays)
}

export function deliveryDays(rule: DeliveryRule, now = new Date()): string[] {
  const earliest = earliestDeliveryDay(rule, now)
  return Array.from({ length: DELIVERY_DAYS_OFFERED }, (_day, later) => daysAfter(earliest, later))
}
