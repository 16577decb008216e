import { ThreadTopic, type Thread } from '@saoek/domain'
import type { ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { Menu, MenuRow } from '../../components/Menu'
import { Notice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { SheetButton } from '../../components/SheetButton'
import { useStartThread, useThreads } from '../../hooks/threads'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { useStack } from '../../navigation/hooks'
import { ThreadCard, TOPIC_ICONS } from './ThreadCard'

function TopicSheet({ onClose }: { onClose: () => void }): ReactNode {
  const words = useWords('chat')
  const { navigate } = useStack()
  const start = useStartThread()

  function open({ id }: Thread): void {
    onClose()
    navigate('Chat', { id })
  }

  return (
    <Sheet title={words.pickTopic} onClose={onClose}>
      <Menu>
        {ThreadTopic.options.map((topic) => (
          <MenuRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            tone="blue"
            label={words.topics[topic]}
            hint={words.topicHints[topic]}
            onPress={() => start.isPending || start.mutate(topic, { onSuccess: open })}
          />
        ))}
      </Menu>
    </Sheet>
  )
}

export function ConsultationsScreen(): ReactNode {
  const words = useWords('chat')
  return (
    <ListPage
      title={words.title}
      caption={words.caption}
      captionIcon="chatbubbles-outline"
      query={useThreads()}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      empty={<Notice icon="chatbubbles-outline" title={words.emptyTitle} body={words.emptyBody} />}
      footer={
        <SheetButton
          icon="add"
          label={words.start}
          disabled={!useOnline()}
          sheet={(close) => <TopicSheet onClose={close} />}
        />
      }
    />
  )
}
