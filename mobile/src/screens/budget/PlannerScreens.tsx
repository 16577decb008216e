import { DEFAULT_CONTINGENCY_PCT, JobType } from '@saoek/domain'
import type { ReactNode } from 'react'
import { FetchedForm } from '../../components/FetchedForm'
import { useBudgetPlan, useRates } from '../../hooks/budget'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { typedFrom } from './planForm'
import { Planner } from './Planner'

export function NewBudgetPlanScreen({ route: { params } }: RouteProps<'NewBudgetPlan'>): ReactNode {
  const words = useWords('budget')
  const jobType = JobType.catch('new_build').parse(params?.jobType)
  const start = {
    name: params?.name ?? words.defaultName,
    jobType,
    areaM2: params?.areaM2 ?? '',
    lines: [],
    contingencyPct: String(DEFAULT_CONTINGENCY_PCT),
  }
  return (
    <FetchedForm title={words.planner} query={useRates()}>
      {(rates) => (
        <Planner
          rates={rates}
          start={{ ...start, tier: 'standard', ratePerM2THB: rates[jobType].standard }}
        />
      )}
    </FetchedForm>
  )
}

export function BudgetPlanScreen({ route }: RouteProps<'BudgetPlan'>): ReactNode {
  const words = useWords('budget')
  const ratesQuery = useRates()
  return (
    <FetchedForm title={words.planner} query={useBudgetPlan(route.params.id)}>
      {(plan) => (
        <FetchedForm title={words.planner} query={ratesQuery}>
          {(rates) => <Planner rates={rates} start={typedFrom(plan)} plan={plan} />}
        </FetchedForm>
      )}
    </FetchedForm>
  )
}
