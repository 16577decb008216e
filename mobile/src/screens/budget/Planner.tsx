import {
  BudgetPlanForm,
  formatBaht,
  formatPrice,
  formatQuantity,
  type BudgetPlan,
  type RateTable,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { Card } from '../../components/Card'
import { DangerLink } from '../../components/DangerLink'
import { FormText } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { Divider } from '../../components/Layout'
import { Line } from '../../components/Line'
import { Section } from '../../components/Section'
import { discardPlan, keepPlan } from '../../hooks/budget'
import { useCheckedForm } from '../../hooks/forms'
import { useChange } from '../../hooks/useChange'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { AreaPricing } from './AreaPricing'
import { LinesEditor } from './LinesEditor'
import { useLiveBreakdown, type TypedPlan } from './planForm'

function Total(): ReactNode {
  return (
    <Line
      total
      label={useWords('budget').total}
      value={formatBaht(useLiveBreakdown().totalTHB)}
      color="green"
    />
  )
}

function Breakdown(): ReactNode {
  const words = useWords('budget')
  const { areaM2, ratePerM2THB, contingencyPct, baseTHB, extrasTHB, contingencyTHB } =
    useLiveBreakdown()
  return (
    <>
      {ratePerM2THB !== null && (
        <Line
          label={words.base}
          hint={words.baseWorking(formatQuantity(areaM2 ?? 0), formatPrice(ratePerM2THB))}
          value={formatBaht(baseTHB)}
        />
      )}
      <Line label={words.lines} value={formatBaht(extrasTHB)} />
      <Line label={`${words.contingency} ${contingencyPct}%`} value={formatBaht(contingencyTHB)} />
    </>
  )
}

interface PlannerProps {
  start: TypedPlan
  rates: RateTable
  plan?: BudgetPlan
}

export function Planner({ start, rates, plan }: PlannerProps): ReactNode {
  const words = useWords('budget')
  const stack = useStack()
  // The version that the form opened on, which is the one that an edit replaces.
  const [saved] = useState(plan)
  const form = useCheckedForm(BudgetPlanForm, start)
  const save = useChange(async (values: BudgetPlanForm) => keepPlan(values, saved))
  const deletion = useChange(async () => saved && discardPlan(saved))
  const toList = (): void => stack.popTo('BudgetPlans')
  return (
    <FormProvider {...form}>
      <FormPage
        title={words.planner}
        form={form}
        change={save}
        worksOffline
        onDone={toList}
        footer={<Total />}
      >
        {(leave) => (
          <>
            <FormText control={form.control} name="name" label={words.name} />
            <AreaPricing rates={rates} saved={saved} />
            <Section title={words.lines}>
              <LinesEditor />
            </Section>
            <Section title={words.breakdown}>
              <Card>
                <FormText
                  control={form.control}
                  name="contingencyPct"
                  label={words.contingency}
                  hint={words.contingencyHint}
                  suffix="%"
                  inputMode="decimal"
                />
                <Divider />
                <Breakdown />
              </Card>
            </Section>
            {saved && (
              <DangerLink
                label={words.deletePlan}
                question={words.deleteTitle(saved.name)}
                change={deletion}
                onDone={() => leave(saved)}
              />
            )}
          </>
        )}
      </FormPage>
    </FormProvider>
  )
}
