import { Exact, type Amount } from '../common'

export interface TinOffer {
  size: Amount
  priceTHB: Amount
  stock: number
}

/** How many tins short of covering the job with one size are tried, which bounds the search. */
const MOST_STEPS_BACK = 16
const MOST_SIZES = 4

/** How many of each tin cover `needed` most cheaply from stock, or undefined if none can. */
export function cheapestTinMix(needed: Amount, offers: TinOffer[]): number[] | undefined {
  const tins = offers
    .map(({ size, priceTHB, stock }, index) => ({
      index,
      stock,
      size: new Exact(size).times(1000).floor().toNumber(),
      satang: new Exact(priceTHB).times(100).toNumber(),
    }))
    .filter(({ size, stock }) => size > 0 && stock > 0)
    .sort((a, b) => a.satang / a.size - b.satang / b.size)
    .slice(0, MOST_SIZES)
  const counts = offers.map(() => 0)
  let best: { cost: number; counts: number[] } | undefined

  function fill(from: number, left: number, cost: number): void {
    if (left <= 0) {
      if (!best || cost < best.cost) best = { cost, counts: [...counts] }
      return
    }
    const tin = tins[from]
    if (!tin || (best && cost + (left * tin.satang) / tin.size >= best.cost)) return
    const most = Math.min(tin.stock, Math.ceil(left / tin.size))
    for (let count = most; count >= Math.max(0, most - MOST_STEPS_BACK); count--) {
      counts[tin.index] = count
      fill(from + 1, left - count * tin.size, cost + count * tin.satang)
    }
    counts[tin.index] = 0
  }

  fill(0, new Exact(needed).times(1000).ceil().toNumber(), 0)
  return best?.counts
}
