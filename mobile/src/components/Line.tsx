import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '../theme'
import { Column, Row } from './Layout'
import { Text } from './Text'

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
  return (
    <Row top gap="md" accessible>
      <Column gap="none" grow>
        <Text variant={total ? 'heading' : 'body'} color={total ? 'text' : 'second'}>
          {label}
        </Text>
        {!!hint && (
          <Text variant="caption" color="faint">
            {hint}
          </Text>
        )}
      </Column>
      <Text
        variant={total ? 'heading' : 'body'}
        strong
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({ value: { maxWidth: '62%' } })
