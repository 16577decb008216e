import { z } from 'zod'
import {
  Baht,
  Done,
  endpoint,
  Id,
  IdParams,
  LIMITS,
  Moment,
  optionalText,
  pageOf,
  PageQuery,
  requiredText,
  saying,
  StoredFile,
  type ErrorReply,
} from '../common'
import { BudgetLine, BudgetLinesForm } from './budget'

export const MOST_OPEN_THREADS_AN_ADVISOR = 5

export const ThreadTopic = z.enum(['new_build', 'extension', 'renovation', 'general'])
export type ThreadTopic = z.infer<typeof ThreadTopic>

export const MessageKind = z.enum(['text', 'photo', 'estimate'])
export type MessageKind = z.infer<typeof MessageKind>

export const Thread = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  userName: z.string(),
  advisorId: z.uuid().nullable(),
  advisorName: z.string().nullable(),
  topic: ThreadTopic,
  status: z.enum(['open', 'closed']),
  lastMessage: z.object({ kind: MessageKind, text: z.string() }).nullable(),
  lastMessageAt: Moment,
  chatRoomId: z.string(),
  unread: z.int(),
})
export type Thread = z.infer<typeof Thread>

export const EstimateCard = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  lines: z.array(BudgetLine),
  totalTHB: Baht,
  createdBy: z.uuid().nullable(),
})
export type EstimateCard = z.infer<typeof EstimateCard>

export const ChatMessage = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  /** Its place in the thread, from 1. */
  seq: z.int(),
  clientId: z.string(),
  senderId: z.uuid().nullable(),
  text: z.string(),
  photo: StoredFile.nullable(),
  estimate: EstimateCard.nullable(),
  createdAt: Moment,
})
export type ChatMessage = z.infer<typeof ChatMessage>

/** Chosen by the sender, so that a message sent again is dropped. */
const ClientId = requiredText(80)

export const MessageForm = z
  .object({
    clientId: ClientId,
    text: optionalText(LIMITS.messageLength).default(''),
    photoId: Id.optional(),
  })
  .refine(({ text, photoId }) => text || photoId, {
    path: ['text'],
    ...saying({ en: 'Write a message or attach a photo', th: 'พิมพ์ข้อความหรือแนบรูป' }),
  })
export type MessageForm = z.infer<typeof MessageForm>

export const OutgoingMessage = MessageForm.safeExtend({ threadId: Id })
export type OutgoingMessage = z.infer<typeof OutgoingMessage>

export const EstimateForm = z.object({ clientId: ClientId, lines: BudgetLinesForm.min(1) })
export type EstimateForm = z.infer<typeof EstimateForm>

export const CHAT_EVENTS = {
  /** From the app: an `OutgoingMessage`, acknowledged with a `SendReceipt`. */
  send: 'message:send',
  /** A `ChatMessage`. */
  message: 'message:new',
  /** A `ChatMessage` that holds an estimate. */
  estimate: 'estimate:new',
  /** `{ threadId, advisorId }` */
  assigned: 'thread:assigned',
  /** `{ threadId }` */
  closed: 'thread:closed',
} as const

export type SendReceipt = { message: ChatMessage } | { status: number; error: ErrorReply }

export const ThreadQueue = z.enum(['mine', 'waiting', 'closed'])
export type ThreadQueue = z.infer<typeof ThreadQueue>

export const Availability = z.object({ available: z.boolean() })
export type Availability = z.infer<typeof Availability>

export const startThread = endpoint({
  method: 'post',
  path: '/threads',
  summary: 'Start a consultation. The least loaded free advisor is assigned',
  access: 'signed_in',
  body: z.object({ topic: ThreadTopic }),
  reply: Thread,
  idempotent: true,
})

export const listThreads = endpoint({
  method: 'get',
  path: '/threads',
  summary: 'My consultations, most recently active first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(Thread),
})

export const getThread = endpoint({
  method: 'get',
  path: '/threads/:id',
  summary: 'A consultation of mine, or from my queue',
  access: 'signed_in',
  params: IdParams,
  reply: Thread,
})

export const listMessages = endpoint({
  method: 'get',
  path: '/threads/:id/messages',
  summary: 'The latest messages, in the order written. The cursor leads to earlier ones',
  access: 'signed_in',
  params: IdParams,
  query: PageQuery,
  reply: pageOf(ChatMessage),
})

export const sendMessage = endpoint({
  method: 'post',
  path: '/threads/:id/messages',
  summary: 'Send a message while the socket is down',
  access: 'signed_in',
  params: IdParams,
  body: MessageForm,
  reply: ChatMessage,
})

export const markThreadRead = endpoint({
  method: 'post',
  path: '/threads/:id/read',
  summary: 'Mark a thread and its notifications as read',
  access: 'signed_in',
  params: IdParams,
  reply: Done,
})

export const listThreadQueue = endpoint({
  method: 'get',
  path: '/advisor/threads',
  summary: 'My open or closed threads, or those waiting for an advisor',
  access: ['advisor'],
  query: PageQuery.extend({ queue: ThreadQueue.default('mine') }),
  reply: pageOf(Thread),
})

export const takeThread = endpoint({
  method: 'post',
  path: '/advisor/threads/:id/take',
  summary: 'Take a waiting thread',
  access: ['advisor'],
  params: IdParams,
  reply: Thread,
})

export const closeThread = endpoint({
  method: 'post',
  path: '/advisor/threads/:id/close',
  summary: 'Close one of my threads',
  access: ['advisor'],
  params: IdParams,
  reply: Thread,
})

export const postEstimate = endpoint({
  method: 'post',
  path: '/advisor/threads/:id/estimates',
  summary: 'Post an estimate card',
  access: ['advisor'],
  params: IdParams,
  body: EstimateForm,
  reply: ChatMessage,
})

export const getAvailability = endpoint({
  method: 'get',
  path: '/advisor/availability',
  summary: 'Whether new threads are assigned to me',
  access: ['advisor'],
  reply: Availability,
})

export const setAvailability = endpoint({
  method: 'put',
  path: '/advisor/availability',
  summary: 'Start or stop taking new threads',
  access: ['advisor'],
  body: Availability,
  reply: Availability,
})
