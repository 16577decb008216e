import { z } from 'zod'
import {
  Baht,
  commaList,
  Done,
  endpoint,
  Exact,
  Id,
  IdParams,
  LIMITS,
  Moment,
  MOST_BAHT,
  pageOf,
  PageQuery,
  requiredText,
  saying,
  typedBaht,
  typedNumber,
} from '../common'
import { DEFAULT_CONTINGENCY_PCT, JobType, Tier, totalOfLines } from '../planning/budget'

const MOST_REVISIONS = 100
const RatePerM2 = typedBaht({ above: 0, max: 1_000_000 })

export const BudgetLine = z.object({ name: z.string(), qty: z.number(), unitPrice: Baht })
export type BudgetLine = z.infer<typeof BudgetLine>

export const BudgetLineForm = z.object({
  name: requiredText(300),
  qty: typedNumber({ above: 0, max: 1_000_000, places: 3 }),
  unitPrice: typedBaht({ max: 100_000_000 }),
})

export const BudgetLinesForm = z
  .array(BudgetLineForm)
  .max(LIMITS.cartLines)
  // Half leaves room for the base and the contingency.
  .refine(
    (lines) => new Exact(totalOfLines(lines)).times(2).lte(MOST_BAHT),
    saying({ en: 'The lines add up to too much', th: 'ยอดรวมของรายการสูงเกินไป' }),
  )

export const BudgetPlanForm = z
  .object({
    name: requiredText(120),
    jobType: JobType.nullable(),
    areaM2: typedNumber({ above: 0, max: 5000 }).nullable(),
    tier: Tier.nullable(),
    /** Left out, a plan keeps the rate that it has, or takes today's. */
    ratePerM2THB: RatePerM2.nullish(),
    lines: BudgetLinesForm.default([]),
    contingencyPct: typedNumber({ min: 0, max: 50 }).default(DEFAULT_CONTINGENCY_PCT),
  })
  .refine(({ jobType, areaM2, tier }) => !jobType === !areaM2 && !tier === !areaM2, {
    path: ['areaM2'],
    ...saying({
      en: 'Give the area, job type and tier together, or none of them',
      th: 'ระบุพื้นที่ ประเภทงาน และระดับคุณภาพให้ครบ หรือเว้นไว้ทั้งหมด',
    }),
  })
export type BudgetPlanForm = z.infer<typeof BudgetPlanForm>

export const BudgetPlanSave = BudgetPlanForm.safeExtend({
  id: Id.optional(),
  /** Made by the phone for each edit, so that a repeated sync changes nothing. */
  revision: Id.optional(),
  /** The revisions that the edit started from. If the plan has moved on, both versions are kept. */
  basedOn: z.array(Id).max(MOST_REVISIONS).optional(),
})
export type BudgetPlanSave = z.infer<typeof BudgetPlanSave>

export const BudgetPlan = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  name: z.string(),
  jobType: JobType.nullable(),
  areaM2: z.number().nullable(),
  tier: Tier.nullable(),
  ratePerM2THB: Baht.nullable(),
  lines: z.array(BudgetLine),
  contingencyPct: z.number(),
  totalTHB: Baht,
  revision: z.uuid(),
  updatedAt: Moment,
})
export type BudgetPlan = z.infer<typeof BudgetPlan>

export const RateTable = z.record(JobType, z.record(Tier, Baht))
export type RateTable = z.infer<typeof RateTable>

export const RateTableForm = z.record(JobType, z.record(Tier, RatePerM2))

export const listBudgetPlans = endpoint({
  method: 'get',
  path: '/budget-plans',
  summary: 'My budget plans, last changed first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(BudgetPlan),
})

export const getBudgetPlan = endpoint({
  method: 'get',
  path: '/budget-plans/:id',
  summary: 'One of my budget plans',
  access: 'signed_in',
  params: IdParams,
  reply: BudgetPlan,
})

export const saveBudgetPlan = endpoint({
  method: 'post',
  path: '/budget-plans',
  summary: 'Create a plan, or change the one with this id',
  access: 'signed_in',
  body: BudgetPlanSave,
  reply: BudgetPlan,
})

export const deleteBudgetPlan = endpoint({
  method: 'delete',
  path: '/budget-plans/:id',
  summary: 'Delete a plan, unless it has changed since the revisions given',
  access: 'signed_in',
  params: IdParams,
  query: z.object({ basedOn: commaList(Id, MOST_REVISIONS).optional() }),
  reply: Done,
})

export const getRates = endpoint({
  method: 'get',
  path: '/rates',
  summary: 'Baht a square metre, by job type and tier',
  access: 'signed_in',
  reply: RateTable,
})

export const setRates = endpoint({
  method: 'put',
  path: '/ops/rates',
  summary: 'Replace the rate table. Ideas are costed again; saved plans keep their rate',
  access: ['ops'],
  body: RateTableForm,
  reply: RateTable,
})
