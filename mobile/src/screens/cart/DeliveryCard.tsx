import {
  earliestDeliveryDay,
  Exact,
  formatPrice,
  type BasketTotals,
  type DeliveryRule,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { IconSquare } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { ProgressBar } from '../../components/ProgressBar'
import { Text } from '../../components/Text'
import { useLanguage, useWords } from '../../i18n'
import { shortDay } from '../../lib/shortDay'
import { space } from '../../theme'

interface DeliveryCardProps {
  rule: DeliveryRule | null
  totals: BasketTotals
  onAddAddress: () => void
}

/** The fee and earliest day for the default address, and how near the cart is to free delivery. */
export function DeliveryCard({ rule, totals, onAddAddress }: DeliveryCardProps): ReactNode {
  const words = useWords('cart')
  const language = useLanguage()
  if (!rule)
    return (
      <Menu>
        <MenuRow
          icon="location-outline"
          label={words.noAddressTitle}
          hint={words.noAddressBody}
          onPress={onAddAddress}
        />
      </Menu>
    )
  const free = new Exact(totals.deliveryTHB).isZero()
  const goal = !free && rule.freeFromTHB && new Exact(rule.freeFromTHB)
  const toFree = goal && words.toFree(formatPrice(goal.minus(totals.subtotalTHB)))
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconSquare name="cube-outline" />
        <Column gap="none" grow>
          <Text strong>
            {free ? words.freeDelivery : words.deliveryFee(formatPrice(totals.deliveryTHB))}
          </Text>
          <Text variant="caption" color="second">
            {words.earliest(shortDay(earliestDeliveryDay(rule), language))}
          </Text>
        </Column>
      </Row>
      {!!goal && !!toFree && (
        <Column gap="xs">
          <ProgressBar
            label={toFree}
            percent={new Exact(totals.subtotalTHB).times(100).div(goal).toNumber()}
          />
          <Text variant="caption" color="green">
            {toFree}
          </Text>
        </Column>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { padding: space.md } })
