import { useIsFocused } from '@react-navigation/native'
import { bangkokDay, type ChatMessage } from '@saoek/domain'
import { useEffect, type ReactNode } from 'react'
import { FlatList, View } from 'react-native'
import { Fetched } from '../../components/Fetched'
import { Notice } from '../../components/Notice'
import { Bone, Skeleton } from '../../components/Skeleton'
import { useMessages } from '../../hooks/messages'
import { markRead } from '../../hooks/threads'
import { useWords } from '../../i18n'
import { useUnsent, type UnsentMessage } from '../../store/unsent'
import { space, useContentBox } from '../../theme'
import { QueuedMessage, SentMessage } from './Bubbles'

const dayOf = (message?: ChatMessage | UnsentMessage): string | undefined =>
  message && 'seq' in message ? bangkokDay(message.createdAt) : undefined

export function Transcript({ threadId }: { threadId: string }): ReactNode {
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

  const skeleton = (
    <View style={inset}>
      <Skeleton>
        {(['60%', '45%', '70%'] as const).map((width) => (
          <Bone key={width} width={width} height={56} />
        ))}
      </Skeleton>
    </View>
  )
  return (
    <Fetched
      query={{
        data: query.data || queued.length ? newestFirst : undefined,
        error: query.error,
        refetch: query.refetch,
      }}
      skeleton={skeleton}
    >
      {(messages) =>
        messages.length === 0 ? (
          <Notice
            icon="chatbubble-ellipses-outline"
            title={words.noMessages}
            body={words.firstMessage}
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
