import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space, type ColorName } from '../theme'
import { Column, Row } from './Layout'
import { Text } from './Text'
import { useLargeText } from './useRoom'

interface LineProps {
  label: string
  value: string
  hint?: string
  /** The sum at the foot of the lines. */
  total?: boolean
  color?: ColorName
}

/** A label with its value at the right, as on a receipt. */
export function Line({ label, value, hint, total, color }: LineProps): ReactNode {
  const large = useLargeText()
  const variant = total ? 'heading' : 'body'
  return (
    <Column gap="none" accessible>
      <Row top wrap={large} style={styles.row}>
        <Text variant={variant} color={total ? 'text' : 'second'} grow={!large}>
          {label}
        </Text>
        <Text
          variant={variant}
          strong
          color={color}
          align="right"
          style={large ? styles.free : styles.value}
        >
          {value}
        </Text>
      </Row>
      {!!hint && (
        <Text variant="caption" color="faint">
          {hint}
        </Text>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: space.md },
  value: { maxWidth: '62%' },
  free: { flexGrow: 1 },
})
