import {
  formatComparablePrice,
  formatPrice,
  groupDigits,
  unitLabel,
  type Product,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useLanguage, useWords } from '../../i18n'

const FEW_LEFT = 10

export function Price({ product, large }: { product: Product; large?: boolean }): ReactNode {
  const words = useWords('shop')
  const language = useLanguage()
  const small = large ? 'body' : 'caption'
  return (
    <View>
      {product.kind === 'service' && (
        <Text variant="caption" color="second">
          {words.from}
        </Text>
      )}
      <Text variant={large ? 'title' : 'heading'}>
        {formatPrice(product.priceTHB)}
        <Text variant={small} color="second">{` / ${unitLabel(product.unit, language)}`}</Text>
      </Text>
      {product.comparablePrice && (
        <Text variant={small} strong color="green">
          {formatComparablePrice(product.comparablePrice, language)}
        </Text>
      )}
    </View>
  )
}

interface StockTagProps {
  product: Product
  /** Shows only if there is less than this. */
  below?: number
}

export function StockTag({ product: { kind, stock }, below = Infinity }: StockTagProps): ReactNode {
  const words = useWords('shop').stock
  if (kind === 'service' || stock >= below) return null
  if (stock === 0) return <Tag tone="red" label={words.none} />
  if (stock < FEW_LEFT || below < Infinity)
    return <Tag tone="amber" label={words.few(groupDigits(stock))} />
  return <Tag tone="green" label={words.plenty(groupDigits(stock))} />
}
