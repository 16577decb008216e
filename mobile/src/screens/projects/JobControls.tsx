import { formatForField, JobNoteForm, JobQuoteForm, type JobSummary } from '@saoek/domain'
import type { ReactNode } from 'react'
import { FormText } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { Row } from '../../components/Layout'
import { SheetButton } from '../../components/SheetButton'
import { useCheckedForm } from '../../hooks/forms'
import { useChangeJob } from '../../hooks/jobs'
import { useWords } from '../../i18n'

interface JobSheetProps {
  job: JobSummary
  onClose: () => void
}

function PriceSheet({ job, onClose }: JobSheetProps): ReactNode {
  const form = useCheckedForm(JobQuoteForm, {
    quoteTHB: job.quoteTHB ? formatForField(job.quoteTHB) : '',
  })
  return (
    <FormSheet
      title={useWords('projects').desk.price}
      form={form}
      change={useChangeJob(job.id)}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="quoteTHB"
        label={useWords('design').amount}
        suffix="฿"
        inputMode="decimal"
      />
    </FormSheet>
  )
}

function NoteSheet({ job, onClose }: JobSheetProps): ReactNode {
  const words = useWords('projects')
  const form = useCheckedForm(JobNoteForm, { staffNote: job.staffNote })
  return (
    <FormSheet title={words.desk.note} form={form} change={useChangeJob(job.id)} onClose={onClose}>
      <FormText control={form.control} name="staffNote" label={words.staffNote} multiline />
    </FormSheet>
  )
}

/** What ops can change on a job, its milestones aside. */
export function JobControls({ job }: { job: JobSummary }): ReactNode {
  const { desk: words } = useWords('projects')
  return (
    <Row>
      {!job.orderId && (
        <SheetButton
          grow
          label={words.price}
          sheet={(close) => <PriceSheet job={job} onClose={close} />}
        />
      )}
      <SheetButton
        grow
        variant="outlined"
        label={words.note}
        sheet={(close) => <NoteSheet job={job} onClose={close} />}
      />
    </Row>
  )
}
