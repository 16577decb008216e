import {
  deleteBudgetPlan,
  DONE,
  getBudgetPlan,
  getRates,
  listBudgetPlans,
  saveBudgetPlan,
  setRates,
} from '@saoek/domain'
import type { Router } from 'express'
import { refusePlanning } from '../i18n/planning'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { findPlan, pageOfPlans } from '../models/budgetPlans'
import { readRates } from '../models/rates'
import { deletePlan, savePlan } from '../services/budgetPlans'
import { changeRates } from '../services/ideaEditing'

export function budgetRoutes(router: Router, { db }: Backend): void {
  serve(router, listBudgetPlans, ({ account, query }) => pageOfPlans(db, account.id, query))
  serve(router, getBudgetPlan, async ({ account, params }) => {
    const plan = await findPlan(db, account.id, params.id)
    if (!plan) throw refusePlanning(404, 'plan_not_found')
    return plan
  })
  serve(router, saveBudgetPlan, ({ account, body, language }) =>
    db.transaction((tx) => savePlan(tx, account.id, body, language)),
  )
  serve(router, deleteBudgetPlan, async ({ account, params, query }) => {
    await db.transaction((tx) => deletePlan(tx, account.id, params.id, query.basedOn))
    return DONE
  })
  serve(router, getRates, () => readRates(db))
  serve(router, setRates, ({ body }) => db.transaction((tx) => changeRates(tx, body)))
}
