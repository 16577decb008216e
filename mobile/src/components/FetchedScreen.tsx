import type { ReactNode } from 'react'
import { Fetched, type Fetchable } from './Fetched'
import { Page } from './Page'

interface FetchedScreenProps<T> {
  title: string
  /** As the loaded screen is, so that its title stays in place. */
  compact?: boolean
  skeleton: ReactNode
  query: Fetchable<T>
  children: (data: T) => ReactNode
}

/** For a screen that cannot be drawn without its record. */
export function FetchedScreen<T>(props: FetchedScreenProps<T>): ReactNode {
  const { title, compact, skeleton, query, children } = props
  if (query.data !== undefined) return children(query.data)
  return (
    <Page title={title} compact={compact}>
      <Fetched query={query} skeleton={skeleton}>
        {children}
      </Fetched>
    </Page>
  )
}
