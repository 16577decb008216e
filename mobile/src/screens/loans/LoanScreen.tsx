import { formatBaht, formatMoment, type Loan, type LoanStatus } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Attachments } from '../../components/Attachments'
import { Card } from '../../components/Card'
import { ContactLine } from '../../components/ContactLine'
import { Fetched } from '../../components/Fetched'
import { Line } from '../../components/Line'
import { Page } from '../../components/Page'
import { Section } from '../../components/Section'
import { SheetButton } from '../../components/SheetButton'
import { Text } from '../../components/Text'
import { Timeline, type TimelineStep } from '../../components/Timeline'
import { useLoan } from '../../hooks/loans'
import { useProfile } from '../../hooks/profile'
import { useLanguage, useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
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
  const query = useLoan(route.params.id)
  const { data } = query
  return (
    <Page
      title={words.application}
      onRefresh={query.refetch}
      footer={
        data &&
        profile.role === 'ops' && (
          <SheetButton
            label={words.desk.setStatus}
            sheet={(close) => <DecisionSheet loan={data} onClose={close} />}
          />
        )
      }
    >
      <Fetched query={query}>
        {(loan) => (
          <>
            {loan.status === 'more_info_needed' && loan.userId === profile.id && (
              <MoreDocuments loan={loan} />
            )}
            <Card>
              <StatusSteps loan={loan} />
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
            <Section title={words.documents}>
              <Attachments files={loan.documents} />
            </Section>
          </>
        )}
      </Fetched>
    </Page>
  )
}
