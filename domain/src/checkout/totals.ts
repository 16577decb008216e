import { Exact, sumExact, toBaht, type Baht } from '../common'
import { deliveryFee, type DeliveryRule } from './delivery'

interface PricedLine {
  qty: number
  unitPrice: Baht
  weightKg?: number | null
}

export interface BasketTotals {
  subtotalTHB: Baht
  deliveryTHB: Baht
  weightKg: number
}

export function orderLineTotal({ qty, unitPrice }: PricedLine): Baht {
  return toBaht(new Exact(unitPrice).times(qty))
}

/** The one sum that the cart shows and the order charges. Without a rule nothing is delivered. */
export function basketTotals(lines: PricedLine[], rule?: DeliveryRule | null): BasketTotals {
  const subtotalTHB = toBaht(
    sumExact(lines.map((line) => new Exact(line.unitPrice).times(line.qty))),
  )
  const weight = sumExact(lines.map((line) => new Exact(line.weightKg ?? 0).times(line.qty)))
  const deliveryTHB = rule && lines.length > 0 ? deliveryFee(rule, subtotalTHB, weight) : toBaht(0)
  return { subtotalTHB, deliveryTHB, weightKg: weight.toNumber() }
}

export function amountToPay({ subtotalTHB, deliveryTHB }: BasketTotals, pointsUsed: number): Baht {
  return toBaht(sumExact([subtotalTHB, deliveryTHB]).minus(pointsUsed))
}

/** Why a line cannot be ordered as it stands. */
export function cartLineFault(line: {
  active: boolean
  qty: number
  stock: number
}): 'unavailable' | 'sold_out' | 'short' | undefined {
  if (!line.active) return 'unavailable'
  if (line.stock === 0) return 'sold_out'
  return line.qty > line.stock ? 'short' : undefined
}
