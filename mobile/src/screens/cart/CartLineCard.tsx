import { formatPrice, groupDigits, orderLineTotal, unitLabel, type CartLine } from '@saoek/domain'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Column, Row } from '../../components/Layout'
import { Photo } from '../../components/Photo'
import { QuantityStepper } from '../../components/QuantityStepper'
import { RoundButton } from '../../components/RoundButton'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useLargeText } from '../../components/useRoom'
import { useLanguage, useWords } from '../../i18n'
import { editCartLines } from '../../lib/cartSync'
import { useStack } from '../../navigation/hooks'
import { radius, space } from '../../theme'
import { LineAlerts } from './LineAlerts'
import { editWithUndo } from './lineFixes'

const PHOTO = 76

export const CartLineCard = memo(function CartLineCard({ line }: { line: CartLine }): ReactNode {
  const words = useWords('cart')
  const { removeNamed } = useWords('common')
  const language = useLanguage()
  const stack = useStack()
  const nameLines = useLargeText() ? undefined : 2
  const { productId, name, qty, active, savedForLater } = line
  const remove = (): void => editWithUndo([line], (it) => ({ ...it, qty: 0 }), words.removed)
  const shelve = (): void =>
    editWithUndo([line], (it) => ({ ...it, savedForLater: true }), words.savedTitle)
  return (
    <Card style={styles.card}>
      <Tap onPress={() => stack.push('Product', { id: productId })} style={styles.product}>
        <Photo picture={line.picture} width={PHOTO} style={styles.photo} />
        <Column gap="xs" grow>
          <Text strong numberOfLines={nameLines}>
            {name}
          </Text>
          <Row between wrap>
            <Text variant="caption" color="second">
              {savedForLater && `${groupDigits(qty)} × `}
              {words.each(formatPrice(line.unitPrice), unitLabel(line.unit, language))}
            </Text>
            {active && !savedForLater && (
              <Text variant="heading">{formatPrice(orderLineTotal(line))}</Text>
            )}
          </Row>
        </Column>
      </Tap>
      <LineAlerts line={line} />
      {(active || savedForLater) && (
        <Row gap="none">
          {active && savedForLater && (
            <Button
              small
              variant="outlined"
              icon="cart-outline"
              label={words.moveBack}
              onPress={() => editCartLines({ ...line, savedForLater: false })}
            />
          )}
          {!savedForLater && (
            <QuantityStepper
              key={productId}
              name={name}
              value={qty}
              onChange={(next) => editCartLines({ ...line, qty: next })}
              onZero={remove}
            />
          )}
          <Column grow />
          {!savedForLater && (
            <RoundButton
              variant="bare"
              icon="bookmark-outline"
              label={words.laterNamed(name)}
              onPress={shelve}
            />
          )}
          <RoundButton
            variant="bare"
            icon="trash-outline"
            label={removeNamed(name)}
            onPress={remove}
          />
        </Row>
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { padding: space.md, marginBottom: space.md },
  product: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: PHOTO, height: PHOTO, borderRadius: radius.tile },
})
