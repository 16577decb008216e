import { Exact, formatBaht, toBaht, type Baht, type Language } from '../common'
import { faceOf, positiveSpec, type Goods } from './specs'
import { measureLabel, type Measure } from './units'

export interface ComparablePrice {
  amountTHB: Baht
  per: Measure
}

const SOLD_BY_WEIGHT = ['cement', 'adhesive', 'grout', 'waterproofing']
/** Laid edge to edge, so that size gives coverage. Roofing overlaps, and needs its own figure. */
const LAID_FLUSH = ['tiles', 'flooring', 'blocks', 'boards', 'insulation', 'garden']
const SINGLE_UNITS = ['piece', 'block', 'sheet', 'roll']

function coverageFromSize(goods: Goods): Exact | undefined {
  const face = LAID_FLUSH.includes(goods.category) ? faceOf(goods) : undefined
  const pieces =
    positiveSpec(goods, 'pieces') ?? (SINGLE_UNITS.includes(goods.unit) ? new Exact(1) : undefined)
  return face && pieces?.times(face[0]).times(face[1]).div(10_000)
}

/** How much of a measure one selling unit holds, if the product says. */
export function packSize(goods: Goods, measure: Measure): Exact | undefined {
  if (goods.unit === measure) return new Exact(1)
  switch (measure) {
    case 'm2':
      return positiveSpec(goods, 'coverage_m2') ?? coverageFromSize(goods)
    case 'kg': {
      const isBagged = goods.unit === 'bag' && SOLD_BY_WEIGHT.includes(goods.category)
      return (
        positiveSpec(goods, 'pack_kg') ??
        (isBagged && goods.weightKg ? new Exact(goods.weightKg) : undefined)
      )
    }
    case 'litre':
      return positiveSpec(goods, 'volume_l')
    case 'm3':
      return goods.unit === 'half_m3' ? new Exact('0.5') : positiveSpec(goods, 'volume_m3')
    case 'metre':
      return positiveSpec(goods, 'length_m')
  }
}

export function comparablePriceOf(goods: Goods): ComparablePrice | null {
  const measures: Measure[] = SOLD_BY_WEIGHT.includes(goods.category)
    ? ['kg', 'litre', 'metre', 'm2']
    : goods.category === 'paint'
      ? ['litre', 'kg']
      : ['m2', 'litre', 'm3', 'kg', 'metre']
  for (const per of measures) {
    const size = packSize(goods, per)
    if (size) return { amountTHB: toBaht(new Exact(goods.priceTHB).div(size)), per }
  }
  return null
}

/** "฿200.69/m²" */
export function formatComparablePrice(
  { amountTHB, per }: ComparablePrice,
  language: Language,
): string {
  return `${formatBaht(amountTHB)}/${measureLabel(per, language)}`
}
