import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space, type Tone } from '../theme'
import { Card } from './Card'
import { Column, Row } from './Layout'
import { Tag } from './Tag'
import { Text } from './Text'

interface RecordCardProps {
  /** An icon square, avatar or small picture. */
  leading: ReactNode
  title: string
  /** Captions under the title. Empty ones are left out. */
  lines: (string | false | null | undefined)[]
  tag?: { label: string; tone: Tone }
  trailing?: ReactNode
  onPress?: () => void
  children?: ReactNode
}

/** A row of any list of records. */
export function RecordCard({
  leading,
  title,
  lines,
  tag,
  trailing,
  onPress,
  children,
}: RecordCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        {leading}
        <Column gap="none" grow>
          <Row between wrap style={styles.head}>
            <Text strong style={styles.title}>
              {title}
            </Text>
            {tag && <Tag {...tag} />}
          </Row>
          {lines.map(
            (line, index) =>
              !!line && (
                <Text key={index} variant="caption" color="second" numberOfLines={2}>
                  {line}
                </Text>
              ),
          )}
        </Column>
        {trailing}
      </Row>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  head: { rowGap: 2 },
  title: { flexShrink: 1 },
})
