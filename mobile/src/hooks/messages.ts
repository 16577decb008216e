import {
  CHAT_EVENTS,
  listMessages,
  postEstimate,
  sendMessage,
  type ChatMessage,
  type EstimateForm,
  type OutgoingMessage,
  type PageOf,
  type SendReceipt,
  type StoredFile,
} from '@saoek/domain'
import type { InfiniteData } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { call } from '../api/client'
import { ApiFailure, isRefusal } from '../api/failure'
import { queryClient } from '../lib/queryClient'
import { socket, useSocketEvent } from '../lib/socket'
import { changeUnsent, type UnsentMessage } from '../store/unsent'
import { usePages, type Pages } from './pages'
import { threadKeys } from './threads'
import { useChange, type Change } from './useChange'

const ACKNOWLEDGE_MS = 8000

const messagesKey = (threadId: string): string[] => ['messages', threadId]

export function useMessages(id: string): Pages<ChatMessage> {
  return usePages(messagesKey(id), (cursor, signal) =>
    call(listMessages, { params: { id }, query: { cursor, limit: 50 }, signal }),
  )
}

function showMessage(message: ChatMessage): void {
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

export function queueMessage(threadId: string, text: string, photo?: StoredFile): void {
  changeUnsent(({ messages }) => ({
    messages: [...messages, { threadId, clientId: randomUUID(), text, photo, photoId: photo?.id }],
  }))
}

export function dropQueuedMessage({ clientId }: UnsentMessage): void {
  changeUnsent(({ messages }) => ({
    messages: messages.filter((other) => other.clientId !== clientId),
  }))
}

async function deliver(outgoing: OutgoingMessage): Promise<ChatMessage> {
  const receipt: SendReceipt | false =
    socket.connected &&
    (await socket
      .timeout(ACKNOWLEDGE_MS)
      .emitWithAck(CHAT_EVENTS.send, outgoing)
      .catch(() => false))
  if (!receipt) return call(sendMessage, { params: { id: outgoing.threadId }, body: outgoing })
  if ('error' in receipt) throw new ApiFailure(receipt.status, receipt.error)
  return receipt.message
}

export async function sendQueuedMessage(queued: UnsentMessage): Promise<void> {
  try {
    showMessage(await deliver(queued))
    dropQueuedMessage(queued)
  } catch (error) {
    if (!isRefusal(error)) throw error
    changeUnsent(({ messages }) => ({
      messages: messages.map((one) => (one === queued ? { ...one, refusal: error.message } : one)),
    }))
  }
}

export function usePostEstimate(id: string): Change<EstimateForm> {
  return useChange((body: EstimateForm) =>
    call(postEstimate, { params: { id }, body }).then(showMessage),
  )
}
