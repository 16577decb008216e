import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { isRefusal, messageOf } from '../api/failure'
import { useWords } from '../i18n'
import { useOnline } from '../lib/connection'
import { queryClient } from '../lib/queryClient'
import { Banner } from './Banner'
import { Notice } from './Notice'
import { DetailSkeleton } from './Skeleton'

export type Fetchable<T> = Pick<UseQueryResult<T>, 'data' | 'error'> & {
  refetch: () => Promise<unknown>
}

interface FetchedProps<T> {
  query: Fetchable<T>
  skeleton?: ReactNode
  children: (data: T) => ReactNode
}

/** A rail or a row of tiles that failed beside the query has no button of its own. */
function retryWith(query: Fetchable<unknown>): void {
  void query.refetch()
  void queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.status === 'error' },
    { cancelRefetch: false },
  )
}

/** Draws a query's loading, error and offline states, and keeps its data when a refresh fails. */
export function Fetched<T>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: FetchedProps<T>): ReactNode {
  const words = useWords('common')
  const online = useOnline()
  const { data, error } = query
  const retry = { label: words.retry, onPress: () => retryWith(query) }

  if (isRefusal(error) && error.status === 404)
    return (
      <Notice icon="search-outline" tone="grey" title={words.missingTitle} body={error.message} />
    )
  if (data !== undefined)
    return (
      <>
        {error && online && <Banner tone="amber" message={words.notRefreshed} action={retry} />}
        {children(data)}
      </>
    )
  if (!online)
    return (
      <Notice
        icon="cloud-offline-outline"
        tone="amber"
        title={words.offlineTitle}
        body={words.offlineBody}
      />
    )
  if (error)
    return (
      <Notice
        icon="alert-circle-outline"
        tone="red"
        title={words.failedTitle}
        body={messageOf(error)}
        action={retry}
      />
    )
  return skeleton
}
