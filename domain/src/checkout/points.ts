import { Exact, type Baht } from '../common'

export const BAHT_PER_POINT_EARNED = 25

/** `owed` is what a reversal could not take from the balance. */
export interface PointsPurse {
  balance: number
  owed: number
}

export function pointsEarnedBy(payTHB: Baht): number {
  return new Exact(payTHB).divToInt(BAHT_PER_POINT_EARNED).toNumber()
}

/** A point is a baht, and points cover at most half of the subtotal. */
export function mostPointsUsable(balance: number, subtotalTHB: Baht): number {
  return Math.min(balance, new Exact(subtotalTHB).divToInt(2).toNumber())
}

/** A credit pays off what is owed first; a reversal stops at 0 and leaves the rest owed. */
export function purseAfter({ balance, owed }: PointsPurse, delta: number): PointsPurse {
  const net = balance - owed + delta
  return { balance: Math.max(net, 0), owed: Math.max(-net, 0) }
}
