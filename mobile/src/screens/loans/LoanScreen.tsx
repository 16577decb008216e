import { formatBaht, formatMoment, type Loan, type LoanStatus } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Attachments } from '../../components/Attachments'
import { Card } from '../../components/Card'
import { ContactLine } from '../../components/ContactLine'
import { FetchedRecord, Remainder } from '../../components/FetchedRecord'
import { Line } from '../../components/Line'
import { Page } from '../../components/Page'
import { Section } from '../../components/Section'
import { SheetButton } from '../../components/SheetButton'
import { Text } from '../../components/Text'
import { Timeline, TimelineSkeleton, type TimelineStep } from '../../components/Timeline'
import { listedLoan, useLoan } from '../../hooks/loans'
import { useProfile } from '../../hooks/profile'
import { useLanguage, useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { LoanCard } from './LoanCard'
import { DecisionSheet, MoreDocuments } from './LoanForms'

/** How the present status is marked, and the steps that usually follow it. */
const OUTLOOK: Record<LoanStatus, [TimelineStep['state'], ...LoanStatus[]]> = {
  submitted: ['done', 'under_review', 'approved', 'disbursed'],
  under_review: ['current', 'approved', 'disbursed'],
  more_info_needed: ['waiting', 'under_review', 'approved', 'disbursed'],
  approved: ['done', 'disbursed'],
  rejected: ['stopped'],
  disbursed: ['done'],
}

function StatusSteps({ loan: { history, status } }: { loan: Loan }): ReactNode {
  const { statuses } = useWords('loans')
  const language = useLanguage()
  const [present, ...ahead] = OUTLOOK[status]
  const taken = history.map((step, index): TimelineStep => ({
    title: statuses[step.status],
    state: index === history.length - 1 ? present : 'done',
    caption: formatMoment(step.at, language),
    detail: !!step.note && <Text selectable>{step.note}</Text>,
  }))
  return (
    <Timeline
      steps={[
        ...taken,
        ...ahead.map((next): TimelineStep => ({ title: statuses[next], state: 'ahead' })),
      ]}
    />
  )
}

export function LoanScreen({ route }: RouteProps<'Loan'>): ReactNode {
  const words = useWords('loans')
  const profile = useProfile()
  const { id } = route.params
  const query = useLoan(id)
  const row = listedLoan(id)
  const { data } = query
  const known = data ?? row
  return (
    <Page
      title={words.application}
      onRefresh={query.refetch}
      footer={
        known &&
        profile.role === 'ops' && (
          <SheetButton
            label={words.desk.setStatus}
            sheet={(close) => <DecisionSheet loan={known} onClose={close} />}
          />
        )
      }
    >
      <FetchedRecord query={query} row={row}>
        {(loan) => (
          <>
            <LoanCard loan={loan} />
            {loan.status === 'more_info_needed' && loan.userId === profile.id && (
              <MoreDocuments loan={loan} />
            )}
            <Card>
              <Remainder query={query} skeleton={<TimelineSkeleton />}>
                {(whole) => <StatusSteps loan={whole} />}
              </Remainder>
            </Card>
            <Section title={words.details}>
              <Card>
                <ContactLine label={words.applicant} record={loan} />
                <Line label={words.amount} value={formatBaht(loan.amountTHB)} />
                <Line label={words.term} value={`${loan.termMonths} ${words.months}`} />
                <Line label={words.purpose} value={words.purposes[loan.purpose]} />
                <Line label={words.income} value={formatBaht(loan.monthlyIncomeTHB)} />
                <Line label={words.employment} value={words.employments[loan.employment]} />
              </Card>
            </Section>
            {data && (
              <Section title={words.documents}>
                <Attachments files={data.documents} />
              </Section>
            )}
          </>
        )}
      </FetchedRecord>
    </Page>
  )
}
