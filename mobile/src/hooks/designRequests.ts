import {
  cancelDesignRequest,
  deliverDesign,
  getDesignRequest,
  listDesignQueue,
  listDesignRequests,
  quoteDesignRequest,
  submitDesignRequest,
  type DeliverablesForm,
  type DesignQueue,
  type DesignQuoteForm,
  type DesignRequest,
  type DesignRequestForm,
  type DesignRequestSummary,
} from '@saoek/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'
import { WITH_SIGNED_LINKS } from '../lib/queryClient'
import { findListed, STAFF_QUEUE, usePages, type Pages } from './pages'
import { useChange, useCreate, type Change } from './useChange'

const REQUESTS = ['designRequests']
const LISTS = [...REQUESTS, 'lists']

export function useDesignRequests(): Pages<DesignRequestSummary> {
  return usePages([...LISTS, 'own'], (cursor, signal) =>
    call(listDesignRequests, { query: { cursor }, signal }),
  )
}

export function useDesignQueue(queue: DesignQueue): Pages<DesignRequestSummary> {
  return usePages(
    [...LISTS, 'queue', queue],
    (cursor, signal) => call(listDesignQueue, { query: { queue, cursor }, signal }),
    STAFF_QUEUE,
  )
}

export function listedDesignRequest(id: string): DesignRequestSummary | undefined {
  return findListed(LISTS, id)
}

export function useDesignRequest(id: string): UseQueryResult<DesignRequest> {
  return useQuery({
    queryKey: [...REQUESTS, id],
    queryFn: ({ signal }) => call(getDesignRequest, { params: { id }, signal }),
    ...WITH_SIGNED_LINKS,
  })
}

export function useSubmitDesignRequest(): Change<DesignRequestForm, DesignRequest> {
  return useCreate(
    (body: DesignRequestForm, idempotencyKey) =>
      call(submitDesignRequest, { body, idempotencyKey }),
    REQUESTS,
  )
}

export function useCancelDesignRequest(id: string): Change {
  return useChange(() => call(cancelDesignRequest, { params: { id } }), REQUESTS)
}

export function useQuoteDesign(id: string): Change<DesignQuoteForm> {
  return useChange(
    (body: DesignQuoteForm) => call(quoteDesignRequest, { params: { id }, body }),
    REQUESTS,
  )
}

export function useDeliverDesign(id: string): Change<DeliverablesForm> {
  return useChange(
    (body: DeliverablesForm) => call(deliverDesign, { params: { id }, body }),
    REQUESTS,
  )
}
