import {
  CHAT_EVENTS,
  sendMessage,
  type ChatMessage,
  type OutgoingMessage,
  type SendReceipt,
} from '@saoek/domain'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { call } from '../api/client'
import { ApiFailure, isRefusal } from '../api/failure'
import { wordsNow } from '../i18n'
import { eraseKeptFile, keepFile, keptFileUri } from '../lib/keptFiles'
import type { PickedFile } from '../lib/pickFiles'
import { socket } from '../lib/socket'
import { changeUnsent, type UnsentMessage } from '../store/unsent'
import { showMessage } from './messages'
import { storeFile } from './uploads'

const ACKNOWLEDGE_MS = 8000

/** How much of a queued photo has gone up, from 0 to 1, by its `clientId`. */
export const useSentShares = create<Record<string, number | undefined>>(() => ({}))

function queue(message: UnsentMessage): void {
  changeUnsent(({ messages }) => ({ messages: [...messages, message] }))
}

function amend({ clientId }: UnsentMessage, change: Partial<UnsentMessage>): void {
  changeUnsent(({ messages }) => ({
    messages: messages.map((one) => (one.clientId === clientId ? { ...one, ...change } : one)),
  }))
}

export function queueMessage(threadId: string, text: string): void {
  queue({ threadId, clientId: randomUUID(), text })
}

export async function queuePhoto(threadId: string, { uri, ...picked }: PickedFile): Promise<void> {
  const clientId = randomUUID()
  await keepFile(clientId, uri)
  queue({ threadId, clientId, text: '', picked })
}

export function dropQueuedMessage({ clientId, picked }: UnsentMessage): void {
  changeUnsent(({ messages }) => ({
    messages: messages.filter((other) => other.clientId !== clientId),
  }))
  if (picked) void eraseKeptFile(clientId)
}

async function uploadPhoto(queued: UnsentMessage, picked: Omit<PickedFile, 'uri'>): Promise<void> {
  const uri = await keptFileUri(queued.clientId)
  if (!uri) return amend(queued, { refusal: wordsNow('chat').photoGone })
  const show = (share?: number): void => useSentShares.setState({ [queued.clientId]: share })
  const { id } = await storeFile('photo', { ...picked, uri }, show).finally(show)
  amend(queued, { photoId: id })
}

async function deliver({
  threadId,
  clientId,
  text,
  photoId,
}: OutgoingMessage): Promise<ChatMessage> {
  const body = { clientId, text, photoId }
  const receipt: SendReceipt | false =
    socket.connected &&
    (await socket
      .timeout(ACKNOWLEDGE_MS)
      .emitWithAck(CHAT_EVENTS.send, { ...body, threadId })
      .catch(() => false))
  if (!receipt) return call(sendMessage, { params: { id: threadId }, body })
  if ('error' in receipt) throw new ApiFailure(receipt.status, receipt.error)
  return receipt.message
}

/** Takes a message one step on. A photo's upload is a step of its own, so a retry never repeats it. */
export async function advanceMessage(queued: UnsentMessage): Promise<void> {
  try {
    if (queued.picked && !queued.photoId) return await uploadPhoto(queued, queued.picked)
    showMessage(await deliver(queued))
    dropQueuedMessage(queued)
  } catch (error) {
    if (!isRefusal(error)) throw error
    amend(queued, { refusal: error.message })
  }
}
