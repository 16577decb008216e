import type { PageOf } from '@saoek/domain'
import {
  useInfiniteQuery,
  keepPreviousData,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { queryClient } from '../lib/queryClient'

export type Pages<T, P extends PageOf<T> = PageOf<T>> = UseInfiniteQueryResult<InfiniteData<P>>

interface PagesOptions {
  enabled?: boolean
  meta?: QueryMeta
  /** Leaves the last list on screen while another key's loads. */
  keepPrevious?: boolean
  refetchInterval?: number
  staleTime?: number
}

/** No event tells staff of new work, so their queues look for it. */
export const STAFF_QUEUE: PagesOptions = { refetchInterval: 20_000, staleTime: 0 }

export function usePages<P extends PageOf<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>,
  { keepPrevious, ...options }: PagesOptions = {},
): UseInfiniteQueryResult<InfiniteData<P>> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam || undefined, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  })
}

export function itemsOf<T>(data: InfiniteData<PageOf<T>> | undefined): T[] {
  return data?.pages.flatMap((page) => page.items) ?? []
}

/** A row from any cached list under a key, so that its detail can open at once. */
export function findListed<T extends { id: string }>(
  listsKey: QueryKey,
  id: string,
): T | undefined {
  return queryClient
    .getQueriesData<InfiniteData<PageOf<T>>>({ queryKey: listsKey })
    .flatMap(([, data]) => itemsOf(data))
    .find((item) => item.id === id)
}
