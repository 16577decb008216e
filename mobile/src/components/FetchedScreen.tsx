import type { ReactNode } from 'react'
import { Fetched, type Fetchable } from './Fetched'
import { Page } from './Page'

interface FetchedScreenProps<T> {
  title: string
  query: Fetchable<T>
  children: (data: T) => ReactNode
}

/** For a screen that cannot be drawn without its record, as a form that edits one cannot. */
export function FetchedScreen<T>({ title, query, children }: FetchedScreenProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data)
  return (
    <Page title={title}>
      <Fetched query={query}>{children}</Fetched>
    </Page>
  )
}
