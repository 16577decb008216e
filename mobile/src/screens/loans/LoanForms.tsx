'use no memo'

import {
  LoanDecisionForm,
  LoanDocumentsForm,
  NEXT_LOAN_STATUSES,
  type LoanSummary,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { FormChoices, FormText } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { FormUploads } from '../../components/FormUploads'
import { SubmitButton } from '../../components/SubmitButton'
import { useCheckedForm, useLeaveGuard } from '../../hooks/forms'
import { useAddLoanDocuments, useDecideLoan } from '../../hooks/loans'
import { useWords } from '../../i18n'

export function MoreDocuments({ loan }: { loan: LoanSummary }): ReactNode {
  const words = useWords('loans')
  const [uploading, setUploading] = useState(false)
  const form = useCheckedForm(LoanDocumentsForm, { docIds: [] })
  const release = useLeaveGuard(useFormState({ control: form.control }).isDirty)
  return (
    <Card>
      {!!loan.staffNote && <Banner tone="amber" message={loan.staffNote} />}
      <FormUploads
        control={form.control}
        name="docIds"
        label={words.moreDocuments}
        onBusyChange={setUploading}
      />
      <SubmitButton
        form={form}
        change={useAddLoanDocuments(loan.id)}
        waiting={uploading}
        submitLabel={words.sendDocuments}
        doneMessage={words.documentsSent}
        onDone={release}
      />
    </Card>
  )
}

export function DecisionSheet({
  loan,
  onClose,
}: {
  loan: LoanSummary
  onClose: () => void
}): ReactNode {
  const words = useWords('loans')
  const form = useCheckedForm(LoanDecisionForm, { staffNote: '' })
  const options = Object.fromEntries(
    [loan.status, ...NEXT_LOAN_STATUSES[loan.status]].map((status) => [
      status,
      words.statuses[status],
    ]),
  )
  return (
    <FormSheet
      title={words.desk.setStatus}
      form={form}
      change={useDecideLoan(loan.id)}
      onClose={onClose}
    >
      <FormChoices control={form.control} name="status" label={words.status} options={options} />
      <FormText
        control={form.control}
        name="staffNote"
        label={words.desk.note}
        multiline
        optional
      />
    </FormSheet>
  )
}
