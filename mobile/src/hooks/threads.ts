import {
  closeThread,
  getAvailability,
  getThread,
  listThreadQueue,
  listThreads,
  markThreadRead,
  setAvailability,
  startThread,
  takeThread,
  type Availability,
  type Thread,
  type ThreadQueue,
  type ThreadTopic,
} from '@saoek/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'
import { queryClient } from '../lib/queryClient'
import { notificationKeys } from './notifications'
import { findListed, STAFF_QUEUE, usePages, type Pages } from './pages'
import { useChange, useCreate, type Change } from './useChange'

export const threadKeys = {
  all: ['threads'],
  lists: ['threads', 'lists'],
  availability: ['availability'],
}

export function useThreads(): Pages<Thread> {
  return usePages([...threadKeys.lists, 'own'], (cursor, signal) =>
    call(listThreads, { query: { cursor }, signal }),
  )
}

export function useThreadQueue(queue: ThreadQueue): Pages<Thread> {
  return usePages(
    [...threadKeys.lists, queue],
    (cursor, signal) => call(listThreadQueue, { query: { queue, cursor }, signal }),
    STAFF_QUEUE,
  )
}

export function useThread(id: string): UseQueryResult<Thread> {
  return useQuery<Thread>({
    queryKey: [...threadKeys.all, id],
    queryFn: ({ signal }) => call(getThread, { params: { id }, signal }),
    placeholderData: () => findListed<Thread>(threadKeys.lists, id),
  })
}

export function useStartThread(): Change<ThreadTopic, Thread> {
  return useCreate(
    (topic: ThreadTopic, idempotencyKey) => call(startThread, { body: { topic }, idempotencyKey }),
    threadKeys.lists,
  )
}

export function markRead(id: string): void {
  call(markThreadRead, { params: { id } }).then(
    () =>
      [threadKeys.lists, notificationKeys.all].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    // It is marked the next time that it is on screen.
    () => undefined,
  )
}

export function useTakeThread(id: string): Change {
  return useChange(() => call(takeThread, { params: { id } }), threadKeys.all)
}

export function useCloseThread(id: string): Change {
  return useChange(() => call(closeThread, { params: { id } }), threadKeys.all)
}

export function useAvailability(): UseQueryResult<Availability> {
  return useQuery({
    queryKey: threadKeys.availability,
    queryFn: ({ signal }) => call(getAvailability, { signal }),
    // Its switch has no button to try again, and another device can turn it.
    refetchInterval: STAFF_QUEUE.refetchInterval,
  })
}

export function useSetAvailability(): Change<boolean> {
  return useChange(
    async (available: boolean) =>
      queryClient.setQueryData(
        threadKeys.availability,
        await call(setAvailability, { body: { available } }),
      ),
    threadKeys.lists,
  )
}
