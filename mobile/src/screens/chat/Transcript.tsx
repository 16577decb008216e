import { useIsFocused } from '@react-navigation/native'
import { bangkokDay, type ChatMessage, type Thread } from '@saoek/domain'
import { useEffect, type ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { Fetched, type Fetchable } from '../../components/Fetched'
import { Notice } from '../../components/Notice'
import { Bone, Skeleton } from '../../components/Skeleton'
import { useMessages } from '../../hooks/messages'
import { useProfile } from '../../hooks/profile'
import { markRead } from '../../hooks/threads'
import { useWords } from '../../i18n'
import { useUnsent, type UnsentMessage } from '../../store/unsent'
import { space, useContentBox } from '../../theme'
import { QueuedMessage, SentMessage } from './Bubbles'

const dayOf = (message?: ChatMessage | UnsentMessage): string | undefined =>
  message && 'seq' in message ? bangkokDay(message.createdAt) : undefined

function TranscriptSkeleton(): ReactNode {
  return (
    <Skeleton>
      {(['60%', '70%', '45%', '55%'] as const).map((width, index) => (
        <View key={width} style={index % 2 ? undefined : styles.own}>
          <Bone width={width} height={56} />
        </View>
      ))}
    </Skeleton>
  )
}

interface TranscriptProps {
  threadId: string
  /** The thread itself. Without it there is nowhere to write, so its failure shows here too. */
  thread: Fetchable<Thread>
}

export function Transcript({ threadId, thread }: TranscriptProps): ReactNode {
  const words = useWords('chat')
  const inset = {
    paddingHorizontal: useContentBox().margin,
    paddingVertical: space.md,
    gap: space.sm,
  }
  const focused = useIsFocused()
  const query = useMessages(threadId)
  const sent = query.data?.pages.flatMap(({ items }) => items.toReversed()) ?? []
  const queued = useUnsent().messages.filter(
    (one) => one.threadId === threadId && !sent.some(({ clientId }) => clientId === one.clientId),
  )
  const newestFirst = [...queued.toReversed(), ...sent]
  const lastSeq = sent[0]?.seq
  useEffect(() => {
    if (focused && lastSeq) markRead(threadId)
  }, [focused, lastSeq, threadId])

  const own = thread.data?.userId === useProfile().id
  return (
    <Fetched
      query={{
        data: query.data || queued.length ? newestFirst : undefined,
        error: query.error ?? thread.error,
        refetch: () => Promise.all([query.refetch(), thread.refetch()]),
      }}
      skeleton={
        <View style={[inset, styles.atFoot]}>
          <TranscriptSkeleton />
        </View>
      }
    >
      {(messages) =>
        messages.length === 0 ? (
          <Notice
            icon="chatbubble-ellipses-outline"
            title={words.noMessages}
            body={own && thread.data?.status === 'open' ? words.firstMessage : undefined}
          />
        ) : (
          <FlatList
            inverted
            tabIndex={0}
            data={messages}
            keyExtractor={(message) => ('seq' in message ? message.id : message.clientId)}
            contentContainerStyle={inset}
            keyboardShouldPersistTaps="handled"
            onEndReached={() =>
              query.hasNextPage && !query.isFetching && void query.fetchNextPage()
            }
            renderItem={({ item, index }) =>
              'seq' in item ? (
                <SentMessage message={item} opensDay={dayOf(item) !== dayOf(messages[index + 1])} />
              ) : (
                <QueuedMessage message={item} />
              )
            }
          />
        )
      }
    </Fetched>
  )
}

const styles = StyleSheet.create({
  atFoot: { flex: 1, justifyContent: 'flex-end' },
  own: { alignItems: 'flex-end' },
})
