import { MilestoneForm, type Milestone } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import type { z } from 'zod'
import { DangerLink } from '../../components/DangerLink'
import { DayField } from '../../components/DayField'
import { FormChoices, FormText } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { FormUploads } from '../../components/FormUploads'
import { useCheckedForm } from '../../hooks/forms'
import { useAddMilestone, useChangeMilestone, useRemoveMilestone } from '../../hooks/jobs'
import type { Change } from '../../hooks/useChange'
import { useWords } from '../../i18n'

interface MilestoneSheetProps {
  title: string
  start: z.input<typeof MilestoneForm>
  photos?: Milestone['photos']
  change: Change<MilestoneForm>
  onClose: () => void
  children?: ReactNode
}

function MilestoneSheet({ start, photos, children, ...sheet }: MilestoneSheetProps): ReactNode {
  const { desk: words, milestoneStatuses } = useWords('projects')
  const [uploading, setUploading] = useState(false)
  const form = useCheckedForm(MilestoneForm, start)
  const { control } = form
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field
  return (
    <FormSheet {...sheet} form={form} waiting={uploading}>
      <FormText control={control} name="title" label={words.milestoneTitle} />
      <FormText
        control={control}
        name="weight"
        label={words.weight}
        hint={words.weightHint}
        inputMode="numeric"
      />
      {!!start.order && (
        <FormText control={control} name="order" label={words.order} inputMode="numeric" />
      )}
      <FormChoices
        control={control}
        name="status"
        label={words.status}
        options={milestoneStatuses}
      />
      <DayField label={words.date} value={date} onChange={setDate} optional />
      <FormText control={control} name="note" label={words.milestoneNote} multiline optional />
      <FormUploads
        control={control}
        name="photoIds"
        label={words.photos}
        initial={photos}
        optional
        onBusyChange={setUploading}
      />
      {children}
    </FormSheet>
  )
}

export function NewMilestoneSheet({
  jobId,
  onClose,
}: {
  jobId: string
  onClose: () => void
}): ReactNode {
  const { desk: words } = useWords('projects')
  return (
    <MilestoneSheet
      title={words.addMilestone}
      start={{ title: '', weight: '', status: 'pending', date: null, note: '', photoIds: [] }}
      change={useAddMilestone(jobId)}
      onClose={onClose}
    />
  )
}

export function EditMilestoneSheet({
  milestone,
  onClose,
}: {
  milestone: Milestone
  onClose: () => void
}): ReactNode {
  const { desk: words } = useWords('projects')
  const { id, title, photos } = milestone
  const [start] = useState(() =>
    MilestoneForm.parse({ ...milestone, photoIds: photos.map((photo) => photo.id) }),
  )
  return (
    <MilestoneSheet
      title={words.editMilestone}
      start={start}
      photos={photos}
      change={useChangeMilestone(id, start)}
      onClose={onClose}
    >
      <DangerLink
        label={words.removeMilestone}
        question={title}
        change={useRemoveMilestone(id)}
        onDone={onClose}
      />
    </MilestoneSheet>
  )
}
