import type { ReactNode } from 'react'
import { Card } from './Card'
import { Fetched, type Fetchable } from './Fetched'
import { Column } from './Layout'
import { Page } from './Page'
import type { FrameProps } from './PageFrame'
import { Bone, Skeleton } from './Skeleton'

interface FetchedFormProps<T> extends FrameProps {
  query: Fetchable<T>
  children: (data: T) => ReactNode
}

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        {(['30%', '45%', '25%', '40%'] as const).map((width) => (
          <Column key={width} gap="sm">
            <Bone width={width} />
            <Bone height={50} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  )
}

/** A form that starts from a record. Until that is here, its page holds the outline of fields. */
export function FetchedForm<T>({ query, children, ...frame }: FetchedFormProps<T>): ReactNode {
  if (query.data !== undefined) return children(query.data)
  return (
    <Page {...frame}>
      <Fetched query={query} skeleton={<FormSkeleton />}>
        {children}
      </Fetched>
    </Page>
  )
}
