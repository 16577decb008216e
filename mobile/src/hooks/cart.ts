import {
  groupDigits,
  type Cart,
  type CartAddition,
  type CartLine,
  type CartShortage,
} from '@saoek/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { Fetchable } from '../components/Fetched'
import { wordsNow } from '../i18n'
import { addLinesToCart, syncCart } from '../lib/cartSync'
import { toast } from '../lib/feedback'
import { rootNavigation } from '../navigation/hooks'
import { cartLinesOf, useCartStore, type CartState } from '../store/cart'
import { useChange, type Change } from './useChange'

// Under "orders", since any news of an order may have changed the cart.
export const CART_KEY = ['orders', 'cart']

/** Totals are left out: they are worked out from the lines, which may be ahead of the server. */
export type CartView = Pick<
  Cart,
  'items' | 'saved' | 'pointsAvailable' | 'deliveryRule' | 'unpaidOrder'
>

/** Syncs when a screen opens, and when the app or the network comes back. The store holds the result. */
function useCartSync(): UseQueryResult<null> {
  return useQuery({
    queryKey: CART_KEY,
    queryFn: () => syncCart().then(() => null),
    staleTime: 0,
    meta: { stored: 'never' },
  })
}

function toBuy(state: CartState): CartLine[] {
  return cartLinesOf(state).filter((line) => !line.savedForLater)
}

export function useCart(): Fetchable<CartView> {
  const { error, refetch } = useCartSync()
  const state = useCartStore()
  const data = useMemo(() => {
    if (!state.cart) return undefined
    const saved = cartLinesOf(state).filter((line) => line.savedForLater)
    return { ...state.cart, items: toBuy(state), saved }
  }, [state])
  return { data, error, refetch }
}

export function useCartCount(): number {
  return useCartStore((state) => toBuy(state).length)
}

export function useQtyInCart(productId: string): number {
  return useCartStore(({ cart, edits }) => {
    const line = edits[productId] ?? cart?.items.find((item) => item.productId === productId)
    return line && !line.savedForLater ? line.qty : 0
  })
}

/** The tab bar calls this for as long as someone is signed in, which keeps the cart in sync. */
export function useCartBadge(): number {
  useCartSync()
  return useCartCount()
}

function announceAdded(lines: number, [first, ...others]: CartShortage[]): void {
  const words = wordsNow('cart')
  const view = { label: words.view, onPress: () => rootNavigation.navigate('Cart') }
  if (!first) return toast.done(words.added(lines), view)
  const { name, available } = first
  const named = available ? words.shortage(name, groupDigits(available)) : words.noneLeft(name)
  toast.problem(named + (others.length ? words.moreShort(others.length) : ''), view)
}

export function useAddToCart(): Change<CartAddition[], CartShortage[]> {
  return useChange(async (lines: CartAddition[]) => {
    const shortages = await addLinesToCart(lines)
    announceAdded(lines.length, shortages)
    return shortages
  })
}
