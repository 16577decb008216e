import type { Product } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Checkbox } from '../../components/Checkbox'
import { useWords } from '../../i18n'
import { toast } from '../../lib/feedback'
import { tickProduct, untickProducts, useShop } from '../../store/shop'

export function CompareTick({ product }: { product: Product }): ReactNode {
  const words = useWords('shop').compare
  const isTicked = useShop(({ ticked }) => ticked.some(({ id }) => id === product.id))

  function startAgain(): void {
    untickProducts()
    tickProduct(product)
  }

  function change(checked: boolean): void {
    if (!checked) return untickProducts([product.id])
    const obstacle = tickProduct(product)
    if (obstacle) toast.problem(words[obstacle], { label: words.restart, onPress: startAgain })
  }

  return (
    <Checkbox
      label={words.tick(product.name)}
      text={words.title}
      checked={isTicked}
      onChange={change}
    />
  )
}
