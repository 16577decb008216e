import { sumExact, toBaht, type Baht } from '../../common'
import type { MaterialLine, MaterialSelection } from '../../wire/materials'
import { BUILDING_STAGES, type BuildingStage } from './requirements'

type Quantities = Record<string, number>

export interface ShoppingLine extends MaterialLine {
  bought: number
  inCart: number
  toBuy: number
}

export interface StageOf<Line> {
  stage: BuildingStage
  lines: Line[]
  totalTHB: Baht
}

export const isCounted = ({ included, unitPrice, qty }: MaterialLine): boolean =>
  included && unitPrice !== null && qty > 0

export function byStage<Line extends MaterialLine>(all: Line[]): StageOf<Line>[] {
  return BUILDING_STAGES.flatMap((stage) => {
    const lines = all.filter(({ group }) => group === stage)
    return lines.length
      ? {
          stage,
          lines,
          totalTHB: toBaht(sumExact(lines.filter(isCounted).map(({ totalTHB }) => totalTHB))),
        }
      : []
  })
}

/**
 * Follows what a list put in the cart: it has been paid for, is still there, or is to buy again.
 * `ordered` and `cart` are by product. Goods bought for another job count for nothing here.
 */
export function withProgress(
  lines: MaterialLine[],
  { carted }: MaterialSelection,
  ordered: Quantities,
  cart: Quantities,
): ShoppingLine[] {
  const pools = { ordered: { ...ordered }, cart: { ...cart } }
  function draw(pool: Quantities, id: string, most: number): number {
    const drawn = Math.min(pool[id] ?? 0, most)
    pool[id] = (pool[id] ?? 0) - drawn
    return drawn
  }
  return lines.map((line) => {
    const { productId = '', pack, qty = 0 } = carted[line.key] ?? {}
    const bought = draw(pools.ordered, productId, qty)
    if (productId !== line.productId || pack !== line.pack) {
      // Packs of another product do not add up with these, so only a whole purchase settles the line.
      const settled = bought > 0 && bought === qty ? line.qty : 0
      return {
        ...line,
        bought: settled,
        inCart: 0,
        toBuy: isCounted(line) ? line.qty - settled : 0,
      }
    }
    const inCart = draw(pools.cart, productId, qty - bought)
    return {
      ...line,
      bought,
      inCart,
      toBuy: isCounted(line) ? Math.max(0, line.qty - bought - inCart) : 0,
    }
  })
}

/** What to add to the cart for some lines, and the record to keep of that. */
export function cartingOf(lines: ShoppingLine[]): {
  additions: { productId: string; qty: number }[]
  carted: MaterialSelection['carted']
} {
  const totals = new Map<string, number>()
  const carted: MaterialSelection['carted'] = {}
  for (const { key, productId, pack, qty, toBuy } of lines) {
    if (!productId || toBuy === 0) continue
    totals.set(productId, (totals.get(productId) ?? 0) + toBuy)
    carted[key] = { productId, pack, qty }
  }
  return { additions: [...totals].map(([productId, qty]) => ({ productId, qty })), carted }
}

/** Holds each line to its present product, so that a saved list does not drift with the range. */
export function keepingProducts(
  selection: MaterialSelection,
  lines: MaterialLine[],
): MaterialSelection {
  const kept = lines.flatMap(({ key, productId, pack }) =>
    productId ? [[key, { productId, pack }] as const] : [],
  )
  return { ...selection, kept: Object.fromEntries(kept) }
}
