import type { ReactNode } from 'react'
import { RoundButton } from '../../components/RoundButton'
import { useCartCount } from '../../hooks/cart'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'

export function CartButton(): ReactNode {
  const stack = useStack()
  return (
    <RoundButton
      icon="cart-outline"
      label={useWords('shop').cart}
      badge={useCartCount()}
      onPress={() => stack.navigate('Cart')}
    />
  )
}
