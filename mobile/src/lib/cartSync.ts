import {
  addCartLines,
  getCart,
  setCartLine,
  type Cart,
  type CartAddition,
  type CartLine,
  type CartShortage,
} from '@saoek/domain'
import { replaceEqualDeep } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { call } from '../api/client'
import { isRefusal } from '../api/failure'
import { useCartStore } from '../store/cart'
import { useSession } from '../store/session'
import { toast } from './feedback'

const DOUBLE_TAP_MS = 600

const additionKeys = new Map<string, string>()
let lastTurn: Promise<unknown> = Promise.resolve()

/** The cart's requests go one at a time, so that the newest reply is always the last. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(work)
  lastTurn = turn.catch(() => {})
  return turn
}

async function mirror(request: Promise<Cart>): Promise<void> {
  const { token } = useSession.getState()
  const fresh = await request
  if (token !== useSession.getState().token) return
  // Unchanged lines keep their identity, so their rows are not drawn again.
  useCartStore.setState(({ cart }) => ({ cart: replaceEqualDeep(cart, fresh) }))
}

async function sendEdits(): Promise<void> {
  const [line] = Object.values(useCartStore.getState().edits)
  if (!line) return
  const { productId, qty, savedForLater, seenPriceTHB, addedAt } = line
  const body = { qty, savedForLater, seenPriceTHB, addedAt }
  await mirror(call(setCartLine, { params: { productId }, body })).catch((error) => {
    if (!isRefusal(error)) throw error
    toast.problem(error.message)
    return mirror(call(getCart))
  })
  const { [productId]: newest, ...others } = useCartStore.getState().edits
  if (newest === line) useCartStore.setState({ edits: others })
  return sendEdits()
}

/** Shows at once. Without a connection it stays on the phone until the next `syncCart`. */
export function editCartLines(...lines: CartLine[]): void {
  const changed = Object.fromEntries(lines.map((line) => [line.productId, line]))
  useCartStore.setState(({ edits }) => ({ edits: { ...edits, ...changed } }))
  flushCart().catch(() => {})
}

export function flushCart(): Promise<void> {
  return inTurn(sendEdits)
}

export function syncCart(): Promise<void> {
  return inTurn(() => sendEdits().then(() => mirror(call(getCart))))
}

/** The same addition keeps its key until just after it succeeds, so a retry or a double tap adds once. */
export function addLinesToCart(additions: CartAddition[]): Promise<CartShortage[]> {
  const body = { lines: additions.map(({ productId, qty }) => ({ productId, qty })) }
  const sameness = JSON.stringify(body)
  const idempotencyKey = additionKeys.get(sameness) ?? randomUUID()
  additionKeys.set(sameness, idempotencyKey)
  return inTurn(async () => {
    await sendEdits()
    const reply = call(addCartLines, { body, idempotencyKey })
    await mirror(reply.then(({ cart }) => cart))
    setTimeout(() => additionKeys.delete(sameness), DOUBLE_TAP_MS)
    return (await reply).shortages
  })
}
