import type { Product } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Row } from '../../components/Layout'
import { QuantityStepper } from '../../components/QuantityStepper'
import { Text } from '../../components/Text'
import { useAddToCart } from '../../hooks/cart'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'

export function BuyBar({ product }: { product: Product }): ReactNode {
  const { detail: words, stock } = useWords('shop')
  const stack = useStack()
  const addToCart = useAddToCart()
  const [qty, setQty] = useState(1)
  const productId = product.id
  if (product.kind === 'service')
    return (
      <>
        <Text variant="caption" color="second" align="center">
          {words.quoteHint}
        </Text>
        <Button label={words.quote} onPress={() => stack.navigate('RequestQuote', { productId })} />
      </>
    )
  return (
    <Row>
      {product.stock > 0 && <QuantityStepper name={product.name} value={qty} onChange={setQty} />}
      <Button
        grow
        label={product.stock ? words.add : stock.none}
        disabled={!product.stock}
        busy={addToCart.isPending}
        onPress={() => addToCart.mutate([{ productId, qty }])}
      />
    </Row>
  )
}
