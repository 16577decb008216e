import type { ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { useThreads } from '../../hooks/threads'
import { useWords } from '../../i18n'
import { StartConsultation } from './StartConsultation'
import { ThreadCard } from './ThreadCard'

export function ConsultationsScreen(): ReactNode {
  const words = useWords('chat')
  return (
    <ListPage
      title={words.title}
      caption={words.caption}
      captionIcon="chatbubbles-outline"
      query={useThreads()}
      skeleton={<RecordsSkeleton />}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      empty={<Notice icon="chatbubbles-outline" title={words.emptyTitle} body={words.emptyBody} />}
      footer={<StartConsultation label={words.start} />}
    />
  )
}
