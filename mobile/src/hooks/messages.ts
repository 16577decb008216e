import {
  CHAT_EVENTS,
  listMessages,
  postEstimate,
  type ChatMessage,
  type EstimateForm,
  type PageOf,
} from '@saoek/domain'
import type { InfiniteData } from '@tanstack/react-query'
import { call } from '../api/client'
import { queryClient } from '../lib/queryClient'
import { useSocketEvent } from '../lib/socket'
import { usePages, type Pages } from './pages'
import { threadKeys } from './threads'
import { useChange, type Change } from './useChange'

const messagesKey = (threadId: string): string[] => ['messages', threadId]

export function useMessages(id: string): Pages<ChatMessage> {
  return usePages(messagesKey(id), (cursor, signal) =>
    call(listMessages, { params: { id }, query: { cursor, limit: 50 }, signal }),
  )
}

export function showMessage(message: ChatMessage): void {
  const queryKey = messagesKey(message.threadId)
  const data = queryClient.getQueryData<InfiniteData<PageOf<ChatMessage>>>(queryKey)
  const lastSeq = data?.pages[0].items.at(-1)?.seq ?? 0
  if (message.seq <= lastSeq) return
  // After a gap, or under a read that began before it, only the server knows the whole order.
  const unsure = message.seq > lastSeq + 1 || queryClient.isFetching({ queryKey }) > 0
  if (data) {
    const [latest, ...earlier] = data.pages
    queryClient.setQueryData(queryKey, {
      ...data,
      pages: [{ ...latest, items: [...latest.items, message] }, ...earlier],
    })
  }
  if (unsure)
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }))
  void queryClient.invalidateQueries({ queryKey: threadKeys.lists })
}

export function useChatEvents(): void {
  const rereadThreads = (): void => void queryClient.invalidateQueries({ queryKey: threadKeys.all })
  useSocketEvent(CHAT_EVENTS.message, showMessage)
  useSocketEvent(CHAT_EVENTS.estimate, showMessage)
  useSocketEvent(CHAT_EVENTS.assigned, rereadThreads)
  useSocketEvent(CHAT_EVENTS.closed, rereadThreads)
}

export function usePostEstimate(id: string): Change<EstimateForm> {
  return useChange((body: EstimateForm) =>
    call(postEstimate, { params: { id }, body }).then(showMessage),
  )
}
