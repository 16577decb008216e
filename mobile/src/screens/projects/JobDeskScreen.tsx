import type { JobStatus } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { StatusFilter } from '../../components/StatusFilter'
import { useJobQueue } from '../../hooks/jobs'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { JobCard } from './JobCard'

export function JobDeskScreen({ navigation }: RouteProps<'OpsJobs'>): ReactNode {
  const { desk: words, statuses } = useWords('projects')
  const [status, setStatus] = useState<JobStatus>()
  return (
    <ListPage
      title={words.title}
      header={<StatusFilter statuses={statuses} value={status} onChange={setStatus} />}
      query={useJobQueue(status)}
      renderItem={(job) => (
        <JobCard job={job} onPress={() => navigation.navigate('Job', { id: job.id })} />
      )}
      empty={<Notice icon="hammer-outline" title={words.empty} />}
    />
  )
}
