import { Exact, formatQuantity, sumExact, toBaht, type Baht, type Language } from '../common'
import type { Product, RelatedProducts } from '../wire/products'
import { companionsOf } from './companions'
import { CATALOGUE_WORDS } from './i18n'
import { NEEDS, type NeedId } from './needs'
import {
  describeAmount,
  describeNeeded,
  describeWorking,
  workOutPacks,
  type Demand,
  type Working,
} from './packs'
import { JOB_SURFACES, type JobFigures, type JobSurface, type KeptRoom } from './room'
import { productType, type Goods } from './specs'
import { cheapestTinMix } from './tinMix'
import { usualWastePct } from './waste'

export interface Calculator {
  /** What the product can go on, the likeliest first. */
  surfaces: JobSurface[]
  usual: Pick<JobFigures, 'wastePct' | 'coats' | 'eavesM' | 'pitch' | 'thicknessCm'>
}

/** One thing that a job needs, and the packs that supply it. */
export interface JobPart {
  need?: NeedId
  working: Working
  packs: { product: Product; qty: number }[]
  costTHB: Baht
}

/** Each row: a category, the types within it (all, if none is named) and surfaces. */
const CALCULATORS: [string, string[], JobSurface[]][] = [
  ['tiles', [], ['floor', 'walls', 'wall']],
  ['flooring', [], ['floor']],
  ['paint', ['ceiling'], ['ceiling']],
  ['paint', [], ['walls', 'wall', 'ceiling']],
  ['blocks', ['brick'], ['walls', 'wall']],
  ['blocks', [], ['walls', 'wall']],
  ['roofing', [], ['roof']],
  ['boards', ['siding'], ['walls', 'wall']],
  ['boards', [], ['ceiling', 'walls', 'wall']],
  ['concrete', [], ['slab']],
  ['insulation', [], ['ceiling']],
  ['waterproofing', [], ['floor', 'walls', 'wall']],
  ['cement', ['render', 'skim'], ['walls', 'wall']],
  ['cement', ['screed'], ['floor']],
  ['garden', ['paver', 'stepping', 'decking', 'turf', 'gravel'], ['floor']],
]

export function calculatorFor(goods: Goods): Calculator | undefined {
  const type = productType(goods)
  const row = CALCULATORS.find(
    ([category, types]) =>
      category === goods.category && (types.length === 0 || types.includes(type)),
  )
  if (!row) return undefined
  const surfaces = row[2].filter((surface) => surface !== 'floor' || goods.specs.surface !== 'wall')
  if (
    !surfaces.length ||
    !workOutPacks(goods, { amount: 1, measure: JOB_SURFACES[surfaces[0]].measure })
  )
    return undefined
  return {
    surfaces,
    usual: {
      wastePct: usualWastePct(goods.category, type),
      coats: type === 'primer' ? 1 : 2,
      eavesM: 1,
      pitch: 30,
      thicknessCm: 10,
    },
  }
}

const TIN_SIZE = /[\d./]+\s*(litres?|liters?|l|gallons?|gal|gl|kg|ลิตร|แกลลอน|กก)\.?/gi

/** The members of a family that differ from the product in nothing but the size of the tin. */
export function otherTinsOf(product: Product, family: Product[]): Product[] {
  if (!['paint', 'waterproofing'].includes(product.category) || !product.family) return []
  const agrees = (other: Product, key: string): boolean =>
    key === 'volume_l' || key === 'pack_kg' || other.specs[key] === product.specs[key]
  return family.filter(
    (other) =>
      other.family === product.family &&
      other.id !== product.id &&
      [product, other].every(({ specs }) =>
        Object.keys(specs).every((key) => agrees(other, key)),
      ) &&
      // Two shades may both be on record as green, so the names must agree too.
      other.name.replace(TIN_SIZE, '') === product.name.replace(TIN_SIZE, ''),
  )
}

function supply(product: Product, family: Product[], demand: Demand, need?: NeedId): JobPart[] {
  const working = workOutPacks(product, demand)
  if (!working) return []
  const tins = [product, ...otherTinsOf(product, family)].flatMap((tin) => {
    const size = workOutPacks(tin, demand)?.size
    return size ? [{ ...tin, size, product: tin }] : []
  })
  const counts = (tins.length > 1 && cheapestTinMix(working.needed, tins)) || [working.packs]
  const packs = counts
    .map((qty, index) => ({ product: tins[index].product, qty }))
    .filter(({ qty }) => qty > 0)
  const costTHB = toBaht(
    sumExact(packs.map((pack) => new Exact(pack.product.priceTHB).times(pack.qty))),
  )
  return [{ need, working, packs, costTHB }]
}

export interface JobInput {
  surface: JobSurface
  figures: JobFigures
  isWet: boolean
}

/** The product, then what goes with it, in whole packs. Empty if there is nothing to cover. */
export function planJob(
  product: Product,
  { surface, figures, isWet }: JobInput,
  related?: Pick<RelatedProducts, 'family' | 'goesWith'>,
): JobPart[] {
  const { measure, amount: amountOf } = JOB_SURFACES[surface]
  const amount = amountOf(figures)
  if (amount.lte(0)) return []
  const extras = companionsOf(product).flatMap(({ need, times, usage, onlyWhenWet }) => {
    const match = related?.goesWith.find((offer) => offer.need === need)
    if (!match || !times || (onlyWhenWet && !isWet)) return []
    const { rule } = NEEDS[need]
    return supply(
      match.product,
      match.otherTins,
      { ...rule, usage: usage ?? rule.usage, amount: amount.times(times) },
      need,
    )
  })
  return [
    ...supply(product, related?.family ?? [], {
      amount,
      measure,
      wastePct: figures.wastePct,
      coats: figures.coats,
    }),
    ...extras,
  ]
}

/** What the product alone comes to for a room, with the usual waste. */
export function costForRoom(
  product: Product,
  room: KeptRoom,
  surface: JobSurface,
): JobPart | undefined {
  const calculator = calculatorFor(product)
  if (!calculator?.surfaces.includes(surface)) return undefined
  return planJob(product, {
    surface,
    figures: { ...calculator.usual, ...room },
    isWet: room.isWet,
  })[0]
}

export function describeJobPart({ working, packs }: JobPart, language: Language): string {
  const workings = packs.map(({ product }) => workOutPacks(product, working.demand) ?? working)
  if (packs.length === 1) return describeWorking(workings[0], packs[0].product.unit, language)
  const tins = packs.map(
    ({ qty }, index) =>
      `${formatQuantity(qty)} × ${describeAmount(workings[index].size, working.measure, language, 3)}`,
  )
  return CATALOGUE_WORDS[language].mixed(describeNeeded(working, language), tins.join(' + '))
}
