import type { DesignQueue } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { Segments } from '../../components/Segments'
import { useDesignQueue } from '../../hooks/designRequests'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { EmptyQueue } from '../workbench/EmptyQueue'
import { RequestCard } from './RequestCard'

export function DesignerDesk({ title }: { title: string }): ReactNode {
  const { desk: words } = useWords('design')
  const { navigate } = useStack()
  const [queue, setQueue] = useState<DesignQueue>('waiting')
  return (
    <ListPage
      title={title}
      caption={words.caption}
      captionIcon="color-palette-outline"
      header={<Segments options={words.queues} value={queue} onChange={setQueue} />}
      query={useDesignQueue(queue)}
      skeleton={<RecordsSkeleton />}
      renderItem={(request) => (
        <RequestCard
          request={request}
          onPress={() => navigate('DesignRequest', { id: request.id })}
        />
      )}
      empty={<EmptyQueue icon="checkmark-done-outline" title={words.empty} />}
    />
  )
}
