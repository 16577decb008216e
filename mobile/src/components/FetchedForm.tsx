import type { ReactNode } from 'react'
import { Card } from './Card'
import type { Fetchable } from './Fetched'
import { FetchedScreen } from './FetchedScreen'
import { Column } from './Layout'
import { Bone, Skeleton } from './Skeleton'

interface FetchedFormProps<T> {
  title: string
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
export function FetchedForm<T>(props: FetchedFormProps<T>): ReactNode {
  return <FetchedScreen {...props} skeleton={<FormSkeleton />} />
}
