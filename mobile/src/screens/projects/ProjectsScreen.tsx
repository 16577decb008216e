import type { ReactNode } from 'react'
import { Chip } from '../../components/Chip'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { Rail } from '../../components/Rail'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { RoundButton } from '../../components/RoundButton'
import { useJobs } from '../../hooks/jobs'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { JobCard } from './JobCard'

export function ProjectsScreen(): ReactNode {
  const words = useWords('projects')
  const { navigate } = useStack()
  const findService = {
    label: words.findService,
    onPress: () => navigate('Products', { kind: 'service' }),
  }
  return (
    <ListPage
      title={words.title}
      caption={words.caption}
      captionIcon="hammer-outline"
      actions={<RoundButton variant="filled" icon="add" {...findService} />}
      header={
        <Rail>
          <Chip
            icon="chatbubbles-outline"
            label={useWords('chat').title}
            onPress={() => navigate('Consultations')}
          />
          <Chip
            icon="color-palette-outline"
            label={useWords('design').title}
            onPress={() => navigate('DesignRequests')}
          />
          <Chip
            icon="calculator-outline"
            label={useWords('budget').title}
            onPress={() => navigate('BudgetPlans')}
          />
        </Rail>
      }
      query={useJobs()}
      skeleton={<RecordsSkeleton foot={12} />}
      renderItem={(job) => <JobCard job={job} onPress={() => navigate('Job', { id: job.id })} />}
      empty={
        <Notice
          icon="hammer-outline"
          title={words.emptyTitle}
          body={words.emptyBody}
          action={findService}
        />
      }
    />
  )
}
