import { formatBaht, type Baht } from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from '../../components/Button'
import { Column, Row } from '../../components/Layout'
import { Line } from '../../components/Line'
import { Text } from '../../components/Text'
import { useLargeText } from '../../components/useRoom'

/** A footer's sum, beside the button that acts on it. */
export function TotalBar({
  label,
  total,
  action,
}: {
  label: string
  total: Baht
  action: ButtonProps
}): ReactNode {
  if (useLargeText())
    return (
      <>
        <Line label={label} value={formatBaht(total)} />
        <Button {...action} />
      </>
    )
  return (
    <Row gap="lg" between wrap>
      <Column gap="none" accessible>
        <Text variant="caption" color="second">
          {label}
        </Text>
        <Text variant="subtitle">{formatBaht(total)}</Text>
      </Column>
      <Button {...action} style={styles.action} />
    </Row>
  )
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: 130, maxWidth: 200 } })
