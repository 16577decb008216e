import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import {
  budgetBreakdown,
  BudgetPlan,
  type Baht,
  type BudgetPlanForm,
  type BudgetPlanSave,
  type Language,
} from '@saoek/domain'
import { PLANNING_WORDS, refusePlanning } from '../i18n/planning'
import type { Tx } from '../lib/db'
import { erasePlan, lockPlans, writePlan } from '../models/budgetPlans'
import { readRates } from '../models/rates'

async function rateFor(tx: Tx, form: BudgetPlanForm, stored?: BudgetPlan): Promise<Baht | null> {
  const { jobType, tier, ratePerM2THB } = form
  if (!jobType || !tier) return null
  if (ratePerM2THB) return ratePerM2THB
  if (stored?.jobType === jobType && stored.tier === tier) return stored.ratePerM2THB
  return (await readRates(tx))[jobType][tier]
}

export async function savePlan(
  tx: Tx,
  userId: string,
  save: BudgetPlanSave,
  language: Language,
): Promise<BudgetPlan> {
  const { id = randomUUID(), revision = randomUUID(), basedOn, ...form } = save
  // A version that was kept beside another has, as its id, the revision that began it.
  const versions = await lockPlans(tx, userId, [id, revision, ...(basedOn ?? [])])
  const original = versions.find((plan) => plan.id === id)
  const received = versions.find((plan) => plan.revisions.includes(revision))
  if (received?.deleted || (original?.deleted && !save.revision))
    throw refusePlanning(404, 'plan_not_found')
  if (received) return BudgetPlan.parse(received)

  const content = { ...form, ratePerM2THB: await rateFor(tx, form, original) }
  const plan = { ...content, id, userId, revision, totalTHB: budgetBreakdown(content).totalTHB }
  const continued = versions.find((version) => basedOn?.includes(version.revision))
  if (continued) return writePlan(tx, { ...plan, id: continued.id })

  const overtaken = basedOn && original && !original.deleted
  if (!overtaken || isDeepStrictEqual(original, { ...original, ...content }))
    return writePlan(tx, plan)
  const name = PLANNING_WORDS[language].otherVersion([...form.name].slice(0, 50).join(''))
  return writePlan(tx, { ...plan, id: revision, name })
}

/** Another device's change outlives a deletion that had not seen it. */
export async function deletePlan(
  tx: Tx,
  userId: string,
  id: string,
  basedOn?: string[],
): Promise<void> {
  const [plan] = await lockPlans(tx, userId, [id])
  if (!plan) throw refusePlanning(404, 'plan_not_found')
  if (!basedOn || basedOn.includes(plan.revision)) await erasePlan(tx, userId, id)
}
