import { groupDigits, isLoanOpen, LOAN_BOUNDS, LoanForm, type Loan } from '@saoek/domain'
import { useEffect, useState, type ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { FormChoices, FormText } from '../../components/FormFields'
import { FormPage } from '../../components/FormPage'
import { FormUploads } from '../../components/FormUploads'
import { Notice } from '../../components/Notice'
import { Page } from '../../components/Page'
import { useCheckedForm } from '../../hooks/forms'
import { useApplyForLoan, useLoans } from '../../hooks/loans'
import { itemsOf } from '../../hooks/pages'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import type { RouteProps } from '../../navigation/routes'
import { useLoanDraft } from '../../store/drafts'

function Application({ onSubmitted }: { onSubmitted: (loan: Loan) => void }): ReactNode {
  const words = useWords('loans')
  const online = useOnline()
  const [draft] = useState(() => useLoanDraft.getState())
  const [uploading, setUploading] = useState(false)
  const form = useCheckedForm(LoanForm, draft.fields)
  const { control, subscribe } = form
  const range = ({ min, max }: { min: number; max: number }): string =>
    words.between(groupDigits(min), groupDigits(max))
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useLoanDraft.setState({ fields: { ...values } }),
      }),
    [subscribe],
  )

  function finish(loan: Loan): void {
    useLoanDraft.setState(useLoanDraft.getInitialState())
    onSubmitted(loan)
  }

  return (
    <FormPage
      title={words.application}
      form={form}
      change={useApplyForLoan()}
      keepsDraft
      waiting={uploading}
      submitLabel={words.submit}
      doneMessage={words.submitted}
      onDone={finish}
      footer={!online && <Banner tone="amber" message={words.offline} />}
    >
      <Card>
        <FormChoices
          control={control}
          name="purpose"
          label={words.purpose}
          options={words.purposes}
        />
        <FormText
          control={control}
          name="amountTHB"
          label={words.amount}
          hint={range(LOAN_BOUNDS.amountTHB)}
          suffix="฿"
          inputMode="decimal"
        />
        <FormText
          control={control}
          name="termMonths"
          label={words.term}
          hint={range(LOAN_BOUNDS.termMonths)}
          suffix={words.months}
          inputMode="numeric"
        />
      </Card>
      <Card>
        <FormText
          control={control}
          name="monthlyIncomeTHB"
          label={words.income}
          suffix="฿"
          inputMode="decimal"
        />
        <FormChoices
          control={control}
          name="employment"
          label={words.employment}
          options={words.employments}
        />
        <FormUploads
          control={control}
          name="docIds"
          label={words.documents}
          hint={words.documentsHint}
          initial={draft.documents}
          onChange={(documents) => useLoanDraft.setState({ documents })}
          onBusyChange={setUploading}
        />
      </Card>
    </FormPage>
  )
}

export function NewLoanScreen({ navigation }: RouteProps<'NewLoan'>): ReactNode {
  const words = useWords('loans')
  const open = itemsOf(useLoans().data).find(({ status }) => isLoanOpen(status))
  const show = ({ id }: { id: string }): void => navigation.replace('Loan', { id })
  if (!open) return <Application onSubmitted={show} />
  return (
    <Page title={words.application}>
      <Notice
        icon="hourglass-outline"
        tone="amber"
        title={words.blockedTitle}
        body={words.blockedBody}
        action={{ label: words.viewOpen, onPress: () => show(open) }}
      />
    </Page>
  )
}
