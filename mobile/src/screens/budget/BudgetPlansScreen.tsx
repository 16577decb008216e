import { formatBaht, formatMoment, formatQuantity, type BudgetPlan } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { IconSquare } from '../../components/Icon'
import { Line } from '../../components/Line'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordCard } from '../../components/RecordCard'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { useBudgetPlans, useRates } from '../../hooks/budget'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { useUnsent } from '../../store/unsent'

function PlanCard({ plan }: { plan: BudgetPlan }): ReactNode {
  const words = useWords('budget')
  const { jobTypes, tiers, squareMetres } = useWords('common')
  const { navigate } = useStack()
  const { id, jobType, areaM2, tier } = plan
  const unsynced = useUnsent().plans.find((change) => change.plan.id === id)
  return (
    <RecordCard
      leading={<IconSquare name="calculator-outline" size={44} />}
      title={plan.name}
      lines={[
        jobType && areaM2 && tier
          ? `${jobTypes[jobType]} · ${formatQuantity(areaM2)} ${squareMetres} · ${tiers[tier]}`
          : words.lineCount(plan.lines.length),
        formatMoment(plan.updatedAt, useLanguage()),
        unsynced?.refusal,
      ]}
      tag={unsynced ? { label: words.unsynced, tone: 'amber' } : undefined}
      onPress={() => navigate('BudgetPlan', { id })}
    >
      <Line label={words.total} value={formatBaht(plan.totalTHB)} color="green" />
    </RecordCard>
  )
}

export function BudgetPlansScreen(): ReactNode {
  const words = useWords('budget')
  const { navigate } = useStack()
  // The planner cannot open without them, so they are read ahead for it.
  useRates()
  return (
    <ListPage
      title={words.title}
      caption={words.caption}
      captionIcon="calculator-outline"
      query={useBudgetPlans()}
      skeleton={<RecordsSkeleton foot={20} />}
      renderItem={(plan) => <PlanCard plan={plan} />}
      empty={<Notice icon="calculator-outline" title={words.emptyTitle} body={words.emptyBody} />}
      footer={<Button icon="add" label={words.newPlan} onPress={() => navigate('NewBudgetPlan')} />}
    />
  )
}
