import { formatDay, type Job, type Milestone, type MilestoneStatus } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Attachments } from '../../components/Attachments'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Column, Row } from '../../components/Layout'
import { SheetButton } from '../../components/SheetButton'
import { Text } from '../../components/Text'
import { Timeline, type TimelineStep } from '../../components/Timeline'
import { useLanguage, useWords } from '../../i18n'
import { EditMilestoneSheet, NewMilestoneSheet } from './MilestoneSheets'

const STATES: Record<MilestoneStatus, TimelineStep['state']> = {
  pending: 'ahead',
  in_progress: 'current',
  done: 'done',
}

export function Milestones({ job, editable }: { job: Job; editable: boolean }): ReactNode {
  const words = useWords('projects')
  const { edit } = useWords('common')
  const language = useLanguage()
  const [edited, setEdited] = useState<Milestone>()

  function asStep(milestone: Milestone): TimelineStep {
    const { title, status, date, weight, note, photos } = milestone
    const facts = [
      words.milestoneStatuses[status],
      date && formatDay(date, language),
      editable && `${words.desk.weight} ${weight}`,
    ]
    const detail = (
      <Column gap="sm">
        {!!note && <Text selectable>{note}</Text>}
        <Attachments files={photos} />
        {editable && (
          <Row>
            <Button
              small
              variant="bare"
              icon="create-outline"
              label={edit}
              spoken={`${edit} ${title}`}
              onPress={() => setEdited(milestone)}
            />
          </Row>
        )}
      </Column>
    )
    return { title, state: STATES[status], caption: facts.filter(Boolean).join(' · '), detail }
  }

  return (
    <>
      <Card>
        {job.milestones.length > 0 ? (
          <Timeline steps={job.milestones.map(asStep)} />
        ) : (
          <Text color="second">{words.noMilestones}</Text>
        )}
      </Card>
      {editable && (
        <SheetButton
          small
          variant="outlined"
          icon="add"
          label={words.desk.addMilestone}
          sheet={(close) => <NewMilestoneSheet jobId={job.id} onClose={close} />}
        />
      )}
      {edited && <EditMilestoneSheet milestone={edited} onClose={() => setEdited(undefined)} />}
    </>
  )
}
