import type { ReactNode } from 'react'
import { Column, Row } from '../../components/Layout'
import { Bone, Skeleton } from '../../components/Skeleton'
import { useColumns } from '../../theme'

interface IdeaGrid {
  wide: true
  columns: number
  skeleton: ReactNode
}

export function IdeaCardsSkeleton({ columns, rows }: { columns: number; rows: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="md">
          {Array.from({ length: columns }, (_, column) => (
            <Column key={column} gap="sm" grow>
              <Bone aspectRatio={4 / 3} />
              <Bone width="80%" height={18} />
              <Bone width="65%" />
              <Bone width="55%" />
              <Bone width="45%" />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  )
}

/** What a `ListPage` of idea cards takes. */
export function useIdeaGrid(): IdeaGrid {
  const columns = useColumns(230, 2)
  return { wide: true, columns, skeleton: <IdeaCardsSkeleton columns={columns} rows={3} /> }
}
