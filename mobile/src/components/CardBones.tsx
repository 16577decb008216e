import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../theme'
import { Card } from './Card'
import { Column, Row } from './Layout'
import { Bone, Skeleton } from './Skeleton'

interface CardShape {
  /** The picture's width over its height. */
  aspectRatio: number
  lines: number
}

/** A card of a picture over lines, as an idea's and a product's are. */
export function CardBones({ aspectRatio, lines }: CardShape): ReactNode {
  return (
    <Card flush>
      <Bone aspectRatio={aspectRatio} />
      <Column gap="sm" style={styles.words}>
        {Array.from({ length: lines }, (_, line) => (
          <Bone key={line} width={`${85 - 10 * line}%`} />
        ))}
      </Column>
    </Card>
  )
}

export function GridSkeleton({ columns, ...shape }: CardShape & { columns: number }): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((row) => (
        <Row key={row} gap="md">
          {Array.from({ length: columns }, (_, column) => (
            <Column key={column} grow>
              <CardBones {...shape} />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({ words: { padding: space.md } })
