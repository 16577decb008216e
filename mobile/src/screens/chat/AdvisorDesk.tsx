import type { ThreadQueue } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Card } from '../../components/Card'
import { ListPage } from '../../components/ListPage'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { Segments } from '../../components/Segments'
import { Toggle } from '../../components/Toggle'
import { useAvailability, useSetAvailability, useThreadQueue } from '../../hooks/threads'
import { useWords } from '../../i18n'
import { EmptyQueue } from '../workbench/EmptyQueue'
import { ThreadCard } from './ThreadCard'

export function AdvisorDesk({ title }: { title: string }): ReactNode {
  const { desk: words } = useWords('chat')
  const [queue, setQueue] = useState<ThreadQueue>('mine')
  const { data } = useAvailability()
  const change = useSetAvailability()
  const available = change.isPending ? change.variables : !!data?.available
  return (
    <ListPage
      title={title}
      caption={words.caption}
      captionIcon="chatbubbles-outline"
      header={
        <>
          <Card>
            <Toggle
              label={words.available}
              hint={words.availableHint}
              value={available}
              disabled={!data}
              onChange={change.mutate}
            />
          </Card>
          <Segments options={words.queues} value={queue} onChange={setQueue} />
        </>
      }
      query={useThreadQueue(queue)}
      skeleton={<RecordsSkeleton />}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      empty={<EmptyQueue icon="checkmark-done-outline" title={words.empty} />}
    />
  )
}
