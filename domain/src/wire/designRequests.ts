import { z } from 'zod'
import {
  Baht,
  endpoint,
  Id,
  IdParams,
  Moment,
  optionalText,
  pageOf,
  PageQuery,
  StoredFile,
  typedBaht,
  typedNumber,
  wholeNumber,
} from '../common'
import { Contact, FileIds } from './parts'

export const DesignScope = z.enum(['interior', 'exterior', 'both'])

export const DesignRequestStatus = z.enum([
  'submitted',
  'quoted',
  'accepted',
  'in_progress',
  'delivered',
  'cancelled',
])
export type DesignRequestStatus = z.infer<typeof DesignRequestStatus>

/** Until it is accepted, a request can be quoted again or cancelled. */
export function isBeforeAcceptance(status: DesignRequestStatus): boolean {
  return status === 'submitted' || status === 'quoted'
}

export function takesDeliverables(status: DesignRequestStatus): boolean {
  return status === 'in_progress' || status === 'delivered'
}

export const DesignRequestForm = z.object({
  scope: DesignScope,
  ideaId: Id.nullish(),
  sizeM2: typedNumber({ above: 0, max: 100_000 }),
  householdSize: wholeNumber({ min: 1, max: 50 }),
  notes: optionalText(4000).default(''),
  photoIds: FileIds.default([]),
})
export type DesignRequestForm = z.infer<typeof DesignRequestForm>

export const DesignQuoteForm = z.object({
  quoteTHB: typedBaht({ above: 0, max: 20_000_000 }),
  quoteDays: wholeNumber({ min: 1, max: 365 }),
})
export type DesignQuoteForm = z.infer<typeof DesignQuoteForm>

export const DeliverablesForm = z.object({ fileIds: FileIds.min(1) })
export type DeliverablesForm = z.infer<typeof DeliverablesForm>

export const DesignRequestSummary = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  owner: Contact,
  ideaId: z.uuid().nullable(),
  scope: DesignScope,
  sizeM2: z.number(),
  householdSize: z.int(),
  notes: z.string(),
  status: DesignRequestStatus,
  designerId: z.uuid().nullable(),
  quoteTHB: Baht.nullable(),
  quoteDays: z.int().nullable(),
  orderId: z.uuid().nullable(),
  createdAt: Moment,
})
export type DesignRequestSummary = z.infer<typeof DesignRequestSummary>

export const DesignRequest = DesignRequestSummary.extend({
  photos: z.array(StoredFile),
  photoUrls: z.array(z.string()),
  deliverables: z.array(StoredFile),
  deliverableUrls: z.array(z.string()),
})
export type DesignRequest = z.infer<typeof DesignRequest>

export const DesignQueue = z.enum(['waiting', 'mine', 'finished'])
export type DesignQueue = z.infer<typeof DesignQueue>

export const submitDesignRequest = endpoint({
  method: 'post',
  path: '/design-requests',
  summary: 'Ask a designer for a quote',
  access: 'signed_in',
  body: DesignRequestForm,
  reply: DesignRequest,
  idempotent: true,
})

export const listDesignRequests = endpoint({
  method: 'get',
  path: '/design-requests',
  summary: 'My design requests, newest first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(DesignRequestSummary),
})

export const getDesignRequest = endpoint({
  method: 'get',
  path: '/design-requests/:id',
  summary: 'A request of mine, or from my queue. Accept its quote with POST /orders',
  access: 'signed_in',
  params: IdParams,
  reply: DesignRequest,
})

export const cancelDesignRequest = endpoint({
  method: 'post',
  path: '/design-requests/:id/cancel',
  summary: 'Cancel my request before its quote is accepted',
  access: 'signed_in',
  params: IdParams,
  reply: DesignRequest,
})

export const listDesignQueue = endpoint({
  method: 'get',
  path: '/designer/requests',
  summary: 'Requests that wait for a quote, or my own',
  access: ['designer'],
  query: PageQuery.extend({ queue: DesignQueue.default('waiting') }),
  reply: pageOf(DesignRequestSummary),
})

export const quoteDesignRequest = endpoint({
  method: 'post',
  path: '/designer/requests/:id/quote',
  summary: 'Send a quote, which makes the request mine',
  access: ['designer'],
  params: IdParams,
  body: DesignQuoteForm,
  reply: DesignRequest,
})

export const deliverDesign = endpoint({
  method: 'post',
  path: '/designer/requests/:id/deliverables',
  summary: 'Deliver files for a request that is paid for',
  access: ['designer'],
  params: IdParams,
  body: DeliverablesForm,
  reply: DesignRequest,
})
