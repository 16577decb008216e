import type { Cart, CartLine } from '@saoek/domain'
import { accountStore } from './stored'

export interface CartState {
  /** The server's last word. */
  cart: Cart | null
  /** Lines changed here that the server has not confirmed, by product. A quantity of 0 removes. */
  edits: Record<string, CartLine>
}

export const useCartStore = accountStore<CartState>('cart', () => ({ cart: null, edits: {} }))

/** What the buyer sees: an edit stands over the server's line, so a slow reply never steps back. */
export function cartLinesOf({ cart, edits }: CartState): CartLine[] {
  const confirmed = [...(cart?.items ?? []), ...(cart?.saved ?? [])]
  return [...confirmed.filter((line) => !edits[line.productId]), ...Object.values(edits)]
    .filter((line) => line.qty > 0)
    .sort((a, b) => (a.addedAt + a.productId < b.addedAt + b.productId ? -1 : 1))
}
