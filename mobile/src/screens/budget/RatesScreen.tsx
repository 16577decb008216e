import { JobType, RateTableForm, Tier, type RateTable } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { FetchedScreen } from '../../components/FetchedScreen'
import { FormText } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { Row } from '../../components/Layout'
import { Section } from '../../components/Section'
import { useRatesToEdit, useSetRates } from '../../hooks/budget'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'

function RatesForm({ rates }: { rates: RateTable }): ReactNode {
  const { rates: words } = useWords('budget')
  const { jobTypes, tiers } = useWords('common')
  const form = useCheckedForm(RateTableForm, rates)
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
          <Row top>
            {Tier.options.map((tier) => (
              <FormText
                key={tier}
                control={form.control}
                name={`${type}.${tier}`}
                label={tiers[tier]}
                aria-label={`${jobTypes[type]}, ${tiers[tier]}`}
                inputMode="decimal"
                grow
              />
            ))}
          </Row>
        </Section>
      ))}
      <Banner message={words.note} />
    </FormPage>
  )
}

export function RatesScreen(): ReactNode {
  return (
    <FetchedScreen title={useWords('budget').rates.title} query={useRatesToEdit()}>
      {(rates) => <RatesForm rates={rates} />}
    </FetchedScreen>
  )
}
