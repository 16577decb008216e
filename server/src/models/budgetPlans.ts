import type { BudgetPlan, PageOf, PageQuery } from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'

const PLAN = `id, user_id AS "userId", name, job_type AS "jobType", area_m2 AS "areaM2", tier,
  rate_per_m2_thb AS "ratePerM2THB", lines, contingency_pct AS "contingencyPct",
  total_thb AS "totalTHB", revisions[1] AS revision, updated_at AS "updatedAt"`

export interface PlanWithHistory extends BudgetPlan {
  revisions: string[]
  deleted: boolean
}

export function pageOfPlans(db: Db, userId: string, page: PageQuery): Promise<PageOf<BudgetPlan>> {
  const mine = { where: 'user_id = $1 AND NOT deleted', values: [userId] }
  return pageOf(
    db,
    {
      select: PLAN,
      from: 'budget_plans',
      ...mine,
      orderBy: ['updated_at', 'id'],
      descending: true,
    },
    page,
  )
}

export async function findPlan(
  db: Db,
  userId: string,
  id: string,
): Promise<BudgetPlan | undefined> {
  const { rows } = await db.query<BudgetPlan>(
    `SELECT ${PLAN} FROM budget_plans WHERE user_id = $1 AND id = $2 AND NOT deleted`,
    [userId, id],
  )
  return rows[0]
}

/** Makes this person's other saves wait, even those of a plan that has no row yet. */
export async function lockPlans(db: Db, userId: string, ids: string[]): Promise<PlanWithHistory[]> {
  await db.query(`SELECT pg_advisory_xact_lock(hashtext('plans'), hashtext($1))`, [userId])
  const { rows } = await db.query<PlanWithHistory>(
    `SELECT ${PLAN}, revisions, deleted FROM budget_plans WHERE user_id = $1 AND id = ANY($2)`,
    [userId, ids],
  )
  return rows
}

export async function writePlan(db: Db, plan: Omit<BudgetPlan, 'updatedAt'>): Promise<BudgetPlan> {
  const { rows } = await db.query<BudgetPlan>(
    `INSERT INTO budget_plans (user_id, id, name, job_type, area_m2, tier, rate_per_m2_thb, lines,
       contingency_pct, total_thb, revisions)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, ARRAY[$11::uuid])
     ON CONFLICT (user_id, id) DO UPDATE SET name = $3, job_type = $4, area_m2 = $5, tier = $6,
       rate_per_m2_thb = $7, lines = $8, contingency_pct = $9, total_thb = $10, deleted = false,
       revisions = $11::uuid || budget_plans.revisions[:200], updated_at = clock_timestamp()
     RETURNING ${PLAN}`,
    [
      plan.userId,
      plan.id,
      plan.name,
      plan.jobType,
      plan.areaM2,
      plan.tier,
      plan.ratePerM2THB,
      JSON.stringify(plan.lines),
      plan.contingencyPct,
      plan.totalTHB,
      plan.revision,
    ],
  )
  return rows[0]
}

export async function erasePlan(db: Db, userId: string, id: string): Promise<void> {
  await db.query(
    `UPDATE budget_plans SET deleted = true, name = '', lines = '[]' WHERE user_id = $1 AND id = $2`,
    [userId, id],
  )
}
