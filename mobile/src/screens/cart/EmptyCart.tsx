import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { openTab } from '../../navigation/hooks'

/** Staff have a Workbench where the Shop tab would be. */
export function useOpenShop(): () => void {
  const { role } = useProfile()
  return () => openTab(role === 'homeowner' ? 'Shop' : 'Home')
}

export function EmptyCart(): ReactNode {
  const words = useWords('cart')
  const action = { label: words.browse, onPress: useOpenShop() }
  return (
    <Notice icon="cart-outline" title={words.emptyTitle} body={words.emptyBody} action={action} />
  )
}
