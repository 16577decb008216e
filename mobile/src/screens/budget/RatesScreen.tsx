import { formatForField, JobType, RateTableForm, Tier, type RateTable } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { FetchedForm } from '../../components/FetchedForm'
import { FieldRow } from '../../components/FieldRow'
import { FormText } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { Section } from '../../components/Section'
import { useRatesToEdit, useSetRates } from '../../hooks/budget'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'

function fieldsOf(rates: RateTable): Partial<RateTable> {
  return Object.fromEntries(
    JobType.options.map((type) => [
      type,
      Object.fromEntries(Tier.options.map((tier) => [tier, formatForField(rates[type][tier])])),
    ]),
  )
}

function RatesForm({ rates }: { rates: RateTable }): ReactNode {
  const { rates: words } = useWords('budget')
  const { jobTypes, tiers } = useWords('common')
  const form = useCheckedForm(RateTableForm, fieldsOf(rates))
  return (
    <FormPage
      title={words.title}
      caption={words.caption}
      captionIcon="calculator-outline"
      form={form}
      change={useSetRates()}
    >
      {JobType.options.map((type) => (
        <Section key={type} title={jobTypes[type]}>
          <FieldRow>
            {Tier.options.map((tier) => (
              <FormText
                key={tier}
                control={form.control}
                name={`${type}.${tier}`}
                label={tiers[tier]}
                aria-label={`${jobTypes[type]}, ${tiers[tier]}`}
                inputMode="decimal"
              />
            ))}
          </FieldRow>
        </Section>
      ))}
      <Banner message={words.note} />
    </FormPage>
  )
}

export function RatesScreen(): ReactNode {
  return (
    <FetchedForm title={useWords('budget').rates.title} query={useRatesToEdit()}>
      {(rates) => <RatesForm rates={rates} />}
    </FetchedForm>
  )
}
