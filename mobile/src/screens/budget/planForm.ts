'use no memo'
import {
  budgetBreakdown,
  BudgetPlanForm,
  formatForField,
  type Baht,
  type BudgetBreakdown,
  type BudgetPlan,
  type RateTable,
} from '@saoek/domain'
import { useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { readableLines } from './LinesEditor'

export type TypedPlan = z.input<typeof BudgetPlanForm>

export function typedFrom(plan: BudgetPlan): TypedPlan {
  const lines = plan.lines.map((line) => ({ ...line, unitPrice: formatForField(line.unitPrice) }))
  return { ...plan, lines }
}

/** What the form adds up to as it is typed. A number that cannot be read counts as 0. */
export function useLiveBreakdown(): BudgetBreakdown &
  Pick<BudgetPlan, 'areaM2' | 'ratePerM2THB' | 'contingencyPct'> {
  const typed = useWatch<TypedPlan>()
  const { shape } = BudgetPlanForm
  const inputs = {
    areaM2: shape.areaM2.safeParse(typed.areaM2).data ?? null,
    ratePerM2THB: (typed.ratePerM2THB as Baht) ?? null,
    contingencyPct: shape.contingencyPct.safeParse(typed.contingencyPct).data ?? 0,
  }
  return { ...inputs, ...budgetBreakdown({ ...inputs, lines: readableLines(typed.lines) }) }
}

/** A plan keeps the rate that it was saved with, for as long as its type and tier stay. */
export function rateFor(
  { jobType, tier }: Pick<TypedPlan, 'jobType' | 'tier'>,
  rates: RateTable,
  saved?: BudgetPlan,
): Baht | null {
  if (!jobType || !tier) return null
  return saved?.jobType === jobType && saved.tier === tier
    ? saved.ratePerM2THB
    : rates[jobType][tier]
}
