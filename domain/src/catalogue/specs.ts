import { Exact, formatQuantity, readTypedNumber, toArabicDigits, type Language } from '../common'
import { PRODUCT_CATEGORY_LABELS, productCategory } from './categories'
import { entryOf, idFor, type Labels } from './labels'
import { PRODUCT_TYPES } from './productTypes'
import { SPEC_DEFINITIONS, type SpecDefinition, type SpecKey } from './specDefinitions'

export type Specs = Record<string, string>

/** As much of a product as prices and quantities depend on. */
export interface Goods {
  category: string
  unit: string
  priceTHB: string
  weightKg: number | null
  specs: Specs
}

const FIGURE = /^\d{1,9}(\.\d{1,9})?$/
const SIDES = /^\d{1,6}(\.\d{1,3})?(x\d{1,6}(\.\d{1,3})?){1,2}$/
/** What a product is taken for when its price list names no type. */
const USUAL_TYPES: Specs = {
  tiles: 'ceramic',
  paint: 'topcoat',
  flooring: 'spc',
  adhesive: 'tile_adhesive',
  grout: 'grout',
  waterproofing: 'cementitious',
  insulation: 'glass_wool',
}

export function specDefinition(key: string): SpecDefinition | undefined {
  return entryOf<SpecDefinition>(SPEC_DEFINITIONS, key)
}

export function specChoices(category: string, key: string): Labels | undefined {
  if (key === 'installs') return PRODUCT_CATEGORY_LABELS
  return key === 'type' ? entryOf(PRODUCT_TYPES, category) : specDefinition(key)?.choices
}

/** "Coverage M2" is the known key `coverage_m2`. Any other is kept as typed. */
export function readSpecKey(typed: string): string {
  const key = specDefinition(typed) ? typed : typed.toLowerCase().replace(/[\s-]+/g, '_')
  return specDefinition(key) ? key : typed
}

function withoutUnit(typed: string, { unit }: SpecDefinition): string {
  const plain = (text: string): string =>
    text.toLowerCase().replace('²', '2').replace('³', '3').replace(/\.$/, '')
  const value = plain(toArabicDigits(typed))
  const ending = (unit ? [unit.en, unit.th] : []).map(plain).find((name) => value.endsWith(name))
  return ending ? value.slice(0, -ending.length) : value
}

/** The stored form of a typed value, or undefined where a number or size is due and it is none. */
export function readSpecValue(category: string, key: string, typed: string): string | undefined {
  const definition = specDefinition(key)
  if (definition?.type === 'number') {
    const figure = FIGURE.test(typed) ? typed : readTypedNumber(withoutUnit(typed, definition))
    if (!figure || !FIGURE.test(figure)) return undefined
    return figure.replace(/^0+(?=\d)/, '').replace(/\.0*$|(\.\d*[1-9])0+$/, '$1')
  }
  if (definition?.type === 'size') {
    const sides = withoutUnit(typed, definition)
      .replace(/\s*[x×*]\s*/g, 'x')
      .trim()
    return SIDES.test(sides) ? sides : undefined
  }
  const choices = specChoices(category, key)
  return !choices || entryOf(choices, typed)
    ? typed
    : (idFor(choices, toArabicDigits(typed)) ?? typed)
}

export function specLabel(key: string, language: Language): string {
  return specDefinition(key)?.label[language] ?? key
}

export function specText(category: string, key: string, value: string, language: Language): string {
  const definition = specDefinition(key)
  if (!definition) return value
  if (definition.type === 'choice')
    return entryOf(specChoices(category, key), value)?.[language] ?? value
  const isFigure = definition.type === 'number' && FIGURE.test(value)
  const shown = isFigure
    ? formatQuantity(value, 5)
    : definition.type === 'size'
      ? value.replaceAll('x', '×')
      : value
  const unit = definition.unit?.[language]
  if (!unit) return shown
  return /^[%°]/.test(unit)
    ? shown + unit
    : `${shown} ${value === '1' ? unit.replace(/(?<=year|day)s/, '') : unit}`
}

/** The keys that any of the products has: their categories' own in order, then the rest. */
export function shownSpecKeys(products: Pick<Goods, 'category' | 'specs'>[]): string[] {
  const present = products.flatMap(({ specs }) => Object.keys(specs)).sort()
  const expected = products.flatMap(({ category }) => productCategory(category)?.specs ?? [])
  const ordered = new Set([...expected.filter((key) => present.includes(key)), ...present])
  return [...ordered].filter((key) => !['includes_en', 'includes_th', 'installs'].includes(key))
}

export function serviceInclusions(specs: Specs, language: Language): string[] {
  const listed = specs[`includes_${language}`] ?? specs.includes_en ?? specs.includes_th ?? ''
  return listed
    .split(';')
    .map((item) => item.trim())
    .filter(Boolean)
}

/** A number that can be ranked: the figure itself, or a choice's place in its list. */
export function specRank(specs: Specs, key: string): number | undefined {
  const [value = '', choices] = [entryOf(specs, key), specDefinition(key)?.choices]
  if (!choices) return FIGURE.test(value) ? Number(value) : undefined
  return entryOf(choices, value) && Object.keys(choices).indexOf(value)
}

export function positiveSpec({ specs }: Goods, key: SpecKey): Exact | undefined {
  return specRank(specs, key) ? new Exact(specs[key]) : undefined
}

/** The face of one piece, in centimetres. */
export function faceOf({ specs }: Goods): [width: number, length: number] | undefined {
  const [width, length] = SIDES.test(specs.size_cm ?? '')
    ? specs.size_cm.split('x').map(Number)
    : []
  return width && length ? [width, length] : undefined
}

export function productType({ category, specs }: Pick<Goods, 'category' | 'specs'>): string {
  return specs.type ?? entryOf(USUAL_TYPES, category) ?? ''
}
