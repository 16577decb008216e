import { MutationCache, QueryClient } from '@tanstack/react-query'
import { ApiFailure, isRefusal, messageOf } from '../api/failure'
import { reportCrash } from './crashReports'
import { toast } from './feedback'

declare module '@tanstack/react-query' {
  interface Register {
    /** `stored`: `first` outlasts other answers when the phone's cache is full; `never` skips it. */
    queryMeta: { stored?: 'first' | 'never' }
    /** `quiet`: the caller shows the failure itself, so no toast does. */
    mutationMeta: { quiet?: boolean }
  }
}

export const CACHE_LIFE_MS = 21 * 24 * 60 * 60 * 1000

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_LIFE_MS,
      // By default only fields that have been read are watched, and a page reads its query late.
      // The others follow from these, except `isStale`, which would redraw idle screens.
      notifyOnChangeProps: ['data', 'error', 'status', 'fetchStatus', 'isPlaceholderData'],
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    // A write made offline fails at once, and is not sent by surprise later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onError: (error, _input, _context, mutation) => {
      if (!(error instanceof ApiFailure)) reportCrash(error)
      if (!mutation.meta?.quiet) toast.problem(messageOf(error))
    },
  }),
})

/** For a record whose file links expire: it is read again before they do. */
export const WITH_SIGNED_LINKS = { refetchInterval: 5 * 60 * 1000, staleTime: 0 }

/** For a record that fills a form, which must not open on an old copy. */
export const UNCACHED = { gcTime: 0, meta: { stored: 'never' } } as const
