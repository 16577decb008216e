import {
  CATALOGUE_WORDS,
  describeAmount,
  formatPrice,
  formatQuantity,
  isCounted,
  NEEDS,
  type Product,
  type ShoppingLine,
} from '@saoek/domain'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { shallow } from 'zustand/shallow'
import { Button } from '../../components/Button'
import { Checkbox } from '../../components/Checkbox'
import { Column, Row } from '../../components/Layout'
import { QuantityStepper } from '../../components/QuantityStepper'
import { Tag } from '../../components/Tag'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useLargeText } from '../../components/useRoom'
import type { Reselect, SheetSource } from '../../hooks/materials'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { space } from '../../theme'
import { StockTag } from '../shop/Price'
import { useOpenProduct } from '../shop/ProductCard'
import { Thumb } from '../shop/Thumb'

interface LineRowProps extends SheetSource {
  line: ShoppingLine
  product: Product | undefined
  roomId: string | undefined
  reselect: Reselect
}

function LineTags({ line, product, roomId }: LineRowProps): ReactNode {
  const words = useWords('materials')
  const language = useLanguage()
  const { state, bought, qty, rooms } = line
  const { measure } = NEEDS[line.need].rule
  return (
    <>
      {!!roomId && (
        <Tag
          tone="blue"
          icon="scan-outline"
          label={words.roomShare(
            measure === 'each'
              ? formatQuantity(rooms[roomId])
              : describeAmount(rooms[roomId], measure, language),
          )}
        />
      )}
      {state && <Tag tone="amber" label={CATALOGUE_WORDS[language].lineStates[state]} />}
      {bought > 0 && (
        <Tag
          tone="green"
          icon="checkmark"
          label={bought >= qty ? words.bought : words.partlyBought(formatQuantity(bought))}
        />
      )}
      {line.inCart > 0 && <Tag tone="blue" icon="cart-outline" label={words.inCart} />}
      {product && <StockTag product={product} below={line.toBuy} />}
    </>
  )
}

export const LineRow = memo(
  function LineRow(props: LineRowProps): ReactNode {
    const { line, product, reselect, kind, id } = props
    const { key, pack, included } = line
    const words = useWords('materials')
    const stack = useStack()
    const open = useOpenProduct()
    const large = useLargeText()
    const label = NEEDS[line.need].label[useLanguage()]

    function setQty(qty: number): void {
      if (product)
        reselect(({ chosen }) => ({
          chosen: { ...chosen, [key]: { productId: product.id, pack, qty } },
        }))
    }

    return (
      <Column gap="sm" style={styles.line} testID={`line-${key}`}>
        <Row wrap={large} style={styles.head}>
          <Column style={styles.need}>
            <Checkbox
              label={label}
              text={label}
              checked={included}
              onChange={(isWanted) =>
                reselect(({ skipped }) => ({
                  skipped: isWanted ? skipped.filter((other) => other !== key) : [...skipped, key],
                }))
              }
            />
          </Column>
          {isCounted(line) && <Text strong>{formatPrice(line.totalTHB)}</Text>}
        </Row>
        {included && !product && (
          <Text variant="caption" color="second">
            {line.basis}
          </Text>
        )}
        {included && product && (
          <Tap onPress={() => open(product)} style={styles.product}>
            {!large && <Thumb of={product} size={60} />}
            <Column gap="none" grow>
              <Text variant="caption" strong>
                {line.name}
              </Text>
              <Text variant="caption" color="second">
                {line.basis}
              </Text>
            </Column>
          </Tap>
        )}
        {included && <LineTags {...props} />}
        {included && product && (
          <Row wrap>
            {line.qty > 0 ? (
              <QuantityStepper name={label} value={line.qty} onChange={setQty} />
            ) : (
              <Button
                small
                variant="outlined"
                label={words.setQuantity}
                onPress={() => setQty(1)}
              />
            )}
            <Text
              variant="caption"
              color="second"
              style={styles.each}
            >{`× ${formatPrice(product.priceTHB)}`}</Text>
            <Button
              small
              variant="bare"
              label={words.swap.action}
              spoken={words.swap.named(label)}
              onPress={() => stack.push('MaterialSwap', { kind, id, line: key })}
            />
          </Row>
        )}
      </Column>
    )
  },
  // Every edit prices every line afresh, but changes few of them.
  ({ line: before, ...restBefore }, { line, ...rest }) =>
    shallow(before, line) && shallow(restBefore, rest),
)

const styles = StyleSheet.create({
  line: { padding: space.md },
  head: { marginVertical: -space.sm },
  need: { flexGrow: 1, flexShrink: 1 },
  each: { flexGrow: 1 },
  product: { flexDirection: 'row', gap: space.md },
})
