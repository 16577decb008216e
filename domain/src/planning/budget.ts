import { z } from 'zod'
import { Exact, sumExact, toBaht, type Amount, type Baht } from '../common'

export const JobType = z.enum(['new_build', 'extension', 'renovation', 'repair'])
export type JobType = z.infer<typeof JobType>

export const Tier = z.enum(['basic', 'standard', 'premium'])
export type Tier = z.infer<typeof Tier>

export const DEFAULT_CONTINGENCY_PCT = 10

interface Priced {
  qty: Amount
  unitPrice: Amount
}

export interface BudgetInputs {
  /** Null with the rate, in a plan of lines alone. */
  areaM2: Amount | null
  ratePerM2THB: Amount | null
  lines: Priced[]
  contingencyPct: Amount
}

export interface BudgetBreakdown {
  baseTHB: Baht
  extrasTHB: Baht
  contingencyTHB: Baht
  totalTHB: Baht
}

export function budgetBreakdown(inputs: BudgetInputs): BudgetBreakdown {
  const base = new Exact(inputs.areaM2 ?? 0).times(inputs.ratePerM2THB ?? 0)
  const extras = sumExact(inputs.lines.map(({ qty, unitPrice }) => new Exact(qty).times(unitPrice)))
  const contingency = base.plus(extras).times(inputs.contingencyPct).dividedBy(100)
  return {
    baseTHB: toBaht(base),
    extrasTHB: toBaht(extras),
    contingencyTHB: toBaht(contingency),
    // From the unrounded parts: a total is rounded once.
    totalTHB: toBaht(base.plus(extras).plus(contingency)),
  }
}

export function totalOfLines(lines: Priced[]): Baht {
  return budgetBreakdown({ areaM2: null, ratePerM2THB: null, lines, contingencyPct: 0 }).totalTHB
}
