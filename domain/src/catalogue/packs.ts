import { Exact, formatQuantity, type Amount, type Language } from '../common'
import { packSize } from './comparablePrice'
import { CATALOGUE_WORDS } from './i18n'
import { positiveSpec, type Goods } from './specs'
import { measureLabel, unitLabel, type Measure } from './units'

/** How much there is to cover, fill or fit. */
export interface Demand {
  amount: Amount
  measure: 'm2' | 'metre' | 'm3' | 'each'
  wastePct?: number
  coats?: number
  /** What a m² usually takes, for a product that gives no figure of its own. */
  usage?: [amount: Amount, measure: 'kg' | 'metre']
}

export interface Working {
  demand: Demand
  /** The m² that a litre paints. */
  spread?: Exact
  /** The `measure` that a m² takes. */
  usage?: Amount
  /** What is needed, waste included, and what a pack holds, both in `measure`. */
  needed: Exact
  size: Exact
  measure: Measure | 'each'
  packs: number
}

type Conversion = Pick<Working, 'spread' | 'usage' | 'measure'>

const USUAL_SPREAD = new Exact(9)
const ONE = new Exact(1)

function conversionFor(goods: Goods, { measure, usage }: Demand): Conversion {
  if (measure !== 'm2') return { measure }
  if (goods.category === 'paint')
    return { measure: 'litre', spread: positiveSpec(goods, 'spread_m2_l') ?? USUAL_SPREAD }
  const ownUsage = positiveSpec(goods, 'usage_kg_m2')
  if (ownUsage) return { measure: 'kg', usage: ownUsage }
  return usage && !positiveSpec(goods, 'coverage_m2')
    ? { measure: usage[1], usage: usage[0] }
    : { measure }
}

/** The whole packs that meet a demand, or undefined if the product gives no figure to go by. */
export function workOutPacks(goods: Goods, demand: Demand): Working | undefined {
  const { measure, spread, usage } = conversionFor(goods, demand)
  const size = measure === 'each' ? ONE : packSize(goods, measure)
  if (!size) return undefined
  let gross = new Exact(demand.amount)
  if (demand.wastePct) gross = gross.times(new Exact(demand.wastePct).plus(100)).times('0.01')
  if (usage) gross = gross.times(usage)
  if (spread) gross = gross.times(demand.coats ?? 1)
  // One whole-number division, last, so that an exact fit never gains a pack.
  const reach = spread ? size.times(spread) : size
  const whole = gross.divToInt(reach)
  const packs = whole.toNumber() + (whole.times(reach).lt(gross) ? 1 : 0)
  return { demand, spread, usage, measure, size, packs, needed: spread ? gross.div(spread) : gross }
}

/** "86.4 m² + 10% waste", with the litres or kilograms that this comes to. */
export function describeNeeded(
  { demand, spread, usage, needed, measure }: Working,
  language: Language,
): string {
  const words = CATALOGUE_WORDS[language]
  const counted = describeAmount(demand.amount, demand.measure, language)
  const waste = demand.wastePct ? ` + ${words.waste(demand.wastePct)}` : ''
  const total = describeAmount(needed, measure, language)
  if (spread)
    return `${counted} × ${words.coats(demand.coats ?? 1)}${waste} ÷ ${words.spread(formatQuantity(spread))} = ${total}`
  return usage
    ? `${counted} × ${describeAmount(usage, measure, language, 3)}${waste} = ${total}`
    : counted + waste
}

export function describeAmount(
  amount: Amount,
  measure: Measure | 'each',
  language: Language,
  places = 2,
): string {
  const figure = formatQuantity(amount, places)
  return measure === 'each'
    ? CATALOGUE_WORDS[language].counted(figure)
    : `${figure} ${measureLabel(measure, language)}`
}

/** "86.4 m² + 10% waste, at 1.44 m² a box: 66 boxes" */
export function describeWorking(working: Working, unit: string, language: Language): string {
  const { measure, size, packs } = working
  const bought = `${formatQuantity(packs)} ${unitLabel(unit, language, packs)}`
  const needed = describeNeeded(working, language)
  if (measure === 'each') return `${needed}: ${bought}`
  return CATALOGUE_WORDS[language].working(
    needed,
    describeAmount(size, measure, language, 5),
    unitLabel(unit, language),
    bought,
  )
}
