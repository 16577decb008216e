'use no memo'
import { formatPrice, type BudgetPlan, type RateTable } from '@saoek/domain'
import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { Choices } from '../../components/Choices'
import { FormText } from '../../components/FormFields'
import { Toggle } from '../../components/Toggle'
import { useWords } from '../../i18n'
import { rateFor, type TypedPlan } from './planForm'

const BY_AREA = { jobType: 'new_build', tier: 'standard', areaM2: '' } as const
const LINES_ALONE = { jobType: null, tier: null, areaM2: null }

export function AreaPricing({ rates, saved }: { rates: RateTable; saved?: BudgetPlan }): ReactNode {
  const words = useWords('budget')
  const { jobTypes, tiers, squareMetres } = useWords('common')
  const { control, setValue } = useFormContext<TypedPlan>()
  const [jobType, tier, rate] = useWatch({ control, name: ['jobType', 'tier', 'ratePerM2THB'] })
  const todaysRate = rateFor({ jobType, tier }, rates)

  function change(fields: Partial<TypedPlan>): void {
    const ratePerM2THB = rateFor({ jobType, tier, ...fields }, rates, saved)
    for (const [name, value] of Object.entries({ ratePerM2THB, ...fields }))
      setValue(name as keyof TypedPlan, value, { shouldDirty: true })
  }

  return (
    <Card>
      <Toggle
        label={words.byArea}
        value={!!jobType}
        onChange={(on) => change(on ? BY_AREA : LINES_ALONE)}
      />
      {todaysRate !== null && (
        <>
          <Choices
            label={words.jobType}
            options={jobTypes}
            value={jobType}
            onChange={(chosen) => change({ jobType: chosen })}
          />
          <FormText
            control={control}
            name="areaM2"
            label={words.area}
            suffix={squareMetres}
            inputMode="decimal"
          />
          <Choices
            label={words.tier}
            options={tiers}
            value={tier}
            onChange={(chosen) => change({ tier: chosen })}
          />
          {rate !== todaysRate && (
            <Banner
              message={words.newerRate(formatPrice(todaysRate))}
              action={{
                label: words.takeNewerRate,
                onPress: () => change({ ratePerM2THB: todaysRate }),
              }}
            />
          )}
        </>
      )}
    </Card>
  )
}
