import type { ReactNode } from 'react'
import { isRefusal } from '../api/failure'
import { Fetched, type Fetchable } from './Fetched'
import { RecordsSkeleton } from './RecordsSkeleton'
import { DetailSkeleton } from './Skeleton'

interface FetchedRecordProps<Row, Whole extends Row> {
  query: Fetchable<Whole>
  /** What the list that opened it knew. */
  row: Row | undefined
  children: (known: Row) => ReactNode
}

/** Draws a record at once from its list's row, and again when the whole of it arrives. */
export function FetchedRecord<Row, Whole extends Row>({
  query,
  row,
  children,
}: FetchedRecordProps<Row, Whole>): ReactNode {
  const { data, error, refetch } = query
  const fromRow = !data && row && !isRefusal(error)
  return (
    <Fetched<Row>
      query={fromRow ? { data: row, error: null, refetch } : query}
      skeleton={
        <>
          <RecordsSkeleton rows={1} />
          <DetailSkeleton />
        </>
      }
    >
      {children}
    </Fetched>
  )
}

/** The part of a `FetchedRecord` that its row lacks, or why that part has not come. */
export function Remainder<Whole>({
  query,
  skeleton,
  children,
}: {
  query: Fetchable<Whole>
  skeleton: ReactNode
  children: (whole: Whole) => ReactNode
}): ReactNode {
  // Once there is data, the record above it reports a failed refresh.
  const error = query.data ? null : query.error
  return (
    <Fetched query={{ data: query.data, error, refetch: query.refetch }} skeleton={skeleton}>
      {children}
    </Fetched>
  )
}
