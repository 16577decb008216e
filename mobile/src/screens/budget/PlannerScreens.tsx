import { DEFAULT_CONTINGENCY_PCT, JobType } from '@saoek/domain'
import type { ReactNode } from 'react'
import { FetchedScreen } from '../../components/FetchedScreen'
import { useBudgetPlan, useRates } from '../../hooks/budget'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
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
    <FetchedScreen title={words.planner} query={useRates()}>
      {(rates) => (
        <Planner
          rates={rates}
          start={{ ...start, tier: 'standard', ratePerM2THB: rates[jobType].standard }}
        />
      )}
    </FetchedScreen>
  )
}

export function BudgetPlanScreen({ route }: RouteProps<'BudgetPlan'>): ReactNode {
  const words = useWords('budget')
  const ratesQuery = useRates()
  return (
    <FetchedScreen title={words.planner} query={useBudgetPlan(route.params.id)}>
      {(plan) => (
        <FetchedScreen title={words.planner} query={ratesQuery}>
          {(rates) => <Planner rates={rates} start={plan} plan={plan} />}
        </FetchedScreen>
      )}
    </FetchedScreen>
  )
}
