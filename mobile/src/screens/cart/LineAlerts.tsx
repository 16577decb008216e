import { cartLineFault, Exact, formatPrice, groupDigits, type CartLine } from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from '../../components/Button'
import { Row } from '../../components/Layout'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'
import { editCartLines } from '../../lib/cartSync'
import { radius, space, useTheme, type Tone } from '../../theme'
import { mendLine } from './lineFixes'

interface LineAlertProps {
  message: string
  tone: Tone
  fix?: ButtonProps
}

function LineAlert({ message, tone, fix }: LineAlertProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`]
  return (
    <Row style={[styles.alert, { backgroundColor }]}>
      <Text variant="caption" strong color={tone} grow>
        {message}
      </Text>
      {fix && <Button small variant="bare" {...fix} />}
    </Row>
  )
}

/** What changed since a line was added, each with its fix. */
export function LineAlerts({ line }: { line: CartLine }): ReactNode {
  const words = useWords('cart')
  const { remove } = useWords('common')
  const fault = cartLineFault(line)
  const left = groupDigits(line.stock)
  const fixes = { unavailable: remove, sold_out: words.later, short: words.takeLeft(left) }
  const dearer = new Exact(line.unitPrice).gt(line.seenPriceTHB)
  return (
    <>
      {fault && (
        <LineAlert
          tone={fault === 'short' ? 'amber' : 'red'}
          message={fault === 'short' ? words.short(left) : words[fault]}
          fix={
            line.savedForLater
              ? undefined
              : { label: fixes[fault], onPress: () => editCartLines(mendLine(line)) }
          }
        />
      )}
      {line.active && line.seenPriceTHB !== line.unitPrice && (
        <LineAlert
          tone={dearer ? 'amber' : 'green'}
          message={(dearer ? words.priceUp : words.priceDown)(formatPrice(line.seenPriceTHB))}
          fix={{
            label: words.acceptPrice,
            onPress: () => editCartLines({ ...line, seenPriceTHB: line.unitPrice }),
          }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  alert: {
    minHeight: 36,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.tile,
  },
})
