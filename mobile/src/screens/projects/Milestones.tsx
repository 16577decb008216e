import { formatDay, type Job, type Milestone, type MilestoneStatus } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Attachments } from '../../components/Attachments'
import { Card } from '../../components/Card'
import { Column } from '../../components/Layout'
import { RoundButton } from '../../components/RoundButton'
import { SheetButton } from '../../components/SheetButton'
import { Text } from '../../components/Text'
import { Timeline, type TimelineStep } from '../../components/Timeline'
import { useLanguage, useWords } from '../../i18n'
import { space } from '../../theme'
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
    const detail = (!!note || photos.length > 0) && (
      <Column gap="sm" style={styles.detail}>
        {!!note && <Text selectable>{note}</Text>}
        <Attachments files={photos} />
      </Column>
    )
    const action = editable && (
      <RoundButton
        variant="bare"
        icon="create-outline"
        color="green"
        label={`${edit} ${title}`}
        onPress={() => setEdited(milestone)}
      />
    )
    return {
      title,
      state: STATES[status],
      caption: facts.filter(Boolean).join(' · '),
      detail,
      action,
    }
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

const styles = StyleSheet.create({ detail: { marginTop: space.xs } })
