import { formatMoment, type Thread, type ThreadTopic } from '@saoek/domain'
import type { ReactNode } from 'react'
import { CountBadge } from '../../components/CountBadge'
import { IconSquare, type IconName } from '../../components/Icon'
import { RecordCard } from '../../components/RecordCard'
import { useProfile } from '../../hooks/profile'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'

export const TOPIC_ICONS: Record<ThreadTopic, IconName> = {
  new_build: 'home-outline',
  extension: 'expand-outline',
  renovation: 'brush-outline',
  general: 'chatbubbles-outline',
}

/** The topic, and whom the reader is talking to. */
export function useThreadTitle(thread: Thread | undefined): string {
  const words = useWords('chat')
  const { id } = useProfile()
  if (!thread) return words.consultation
  return [words.topics[thread.topic], thread.userId === id ? thread.advisorName : thread.userName]
    .filter(Boolean)
    .join(' · ')
}

export function ThreadCard({ thread }: { thread: Thread }): ReactNode {
  const words = useWords('chat')
  const { navigate } = useStack()
  const { id, lastMessage: last } = thread
  const preview = last && (last.kind === 'text' ? last.text : words.kinds[last.kind])
  return (
    <RecordCard
      leading={<IconSquare name={TOPIC_ICONS[thread.topic]} tone="blue" size={44} />}
      title={useThreadTitle(thread)}
      lines={[preview ?? words.noMessages, formatMoment(thread.lastMessageAt, useLanguage())]}
      tag={thread.status === 'closed' ? { label: words.closed, tone: 'grey' } : undefined}
      trailing={<CountBadge count={thread.unread} />}
      onPress={() => navigate('Chat', { id })}
    />
  )
}
