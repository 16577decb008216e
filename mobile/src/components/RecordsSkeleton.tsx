import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../theme'
import { Card } from './Card'
import { Column, Row } from './Layout'
import { Bone, Skeleton } from './Skeleton'

interface RecordsSkeletonProps {
  rows?: number
  /** The side of the leading icon or picture. */
  square?: number
  /** The height of what stands below the lines, such as a progress bar or a total. */
  foot?: number
}

/** `RecordCard`s of a title over two lines, at their own height. */
export function RecordsSkeleton({ rows = 3, square = 44, foot }: RecordsSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} style={styles.card}>
          <Row gap="md">
            <Bone width={square} height={square} />
            <Column gap="sm" grow style={styles.lines}>
              <Bone width="55%" />
              <Bone width="80%" height={12} />
              <Bone width="40%" height={12} />
            </Column>
          </Row>
          {!!foot && <Bone height={foot} />}
        </Card>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  lines: { paddingVertical: space.xs },
})
