import type { JobStatus, JobSummary, JobType } from '@saoek/domain'
import type { ReactNode } from 'react'
import { IconSquare, type IconName } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { ProgressBar } from '../../components/ProgressBar'
import { RecordCard } from '../../components/RecordCard'
import { Text } from '../../components/Text'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import type { Tone } from '../../theme'

const TONES: Record<JobStatus, Tone> = {
  requested: 'blue',
  scheduled: 'blue',
  in_progress: 'amber',
  completed: 'green',
  cancelled: 'grey',
}
const ICONS: Record<JobType, IconName> = {
  new_build: 'home-outline',
  extension: 'expand-outline',
  renovation: 'brush-outline',
  repair: 'construct-outline',
}

export function JobCard({ job, onPress }: { job: JobSummary; onPress?: () => void }): ReactNode {
  const words = useWords('projects')
  const { jobTypes } = useWords('common')
  const { type, status, progressPct } = job
  const toAccept = status === 'requested' && !!job.quoteTHB
  return (
    <RecordCard
      leading={<IconSquare name={ICONS[type]} size={44} />}
      title={jobTypes[type]}
      lines={[
        job.serviceName,
        job.userId !== useProfile().id && job.owner.displayName,
        job.address,
      ]}
      tag={
        toAccept
          ? { label: words.quoteReady, tone: 'amber' }
          : { label: words.statuses[status], tone: TONES[status] }
      }
      onPress={onPress}
    >
      <Row gap="md">
        <Column grow>
          <ProgressBar percent={progressPct} label={words.progress} />
        </Column>
        <Text variant="caption" strong>{`${progressPct}%`}</Text>
      </Row>
    </RecordCard>
  )
}
