import type { JobStatus } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { StatusFilter } from '../../components/StatusFilter'
import { useJobQueue } from '../../hooks/jobs'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { EmptyQueue } from '../workbench/EmptyQueue'
import { JobCard } from './JobCard'

export function JobDeskScreen({ navigation }: RouteProps<'OpsJobs'>): ReactNode {
  const { desk: words, statuses } = useWords('projects')
  const [status, setStatus] = useState<JobStatus>()
  return (
    <ListPage
      title={words.title}
      header={<StatusFilter statuses={statuses} value={status} onChange={setStatus} />}
      query={useJobQueue(status)}
      skeleton={<RecordsSkeleton foot={12} />}
      renderItem={(job) => (
        <JobCard job={job} onPress={() => navigation.navigate('Job', { id: job.id })} />
      )}
      empty={
        <EmptyQueue
          icon="hammer-outline"
          title={words.empty}
          onShowAll={status && (() => setStatus(undefined))}
        />
      }
    />
  )
}
