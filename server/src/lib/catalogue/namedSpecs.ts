import {
  Exact,
  productCategory,
  type SpecKey,
  type Specs,
  type StockedProduct,
} from '@saoek/domain'
import { foldText } from '../search'
import { typeNamed } from './namedTypes'

interface Named {
  name: string
  category: string
  unit: string
  type: string | undefined
}

type Reader = (named: Named) => Exact | string | false | undefined

const NUMBER = '\\d{1,5}(?:\\.\\d{1,3})?'
const ALONE = '(?<![\\d./x-])'
const LITRES_A_GALLON = '3.785'
const NARROWEST_BOARD_CM = 60
const MM = 'mm\\b|มม|มิล'
const METRES = 'm\\b|met(?:re|er)|ม\\.|เมตร'

const figureBefore = (unit: string): RegExp =>
  new RegExp(`${ALONE}(${NUMBER})(?:/([248]))? ?(?:${unit})(?!\\.? ?[x×*] ?\\d)`)
const FIGURES = {
  kg: figureBefore('kg\\b|กก|กิโล'),
  litres: figureBefore('l\\b|lit(?:re|er)|ลิตร'),
  gallons: figureBefore('gal|gl\\b|แกลลอน'),
  m2: figureBefore('m2|sq\\.? ?m|ตร\\.? ?ม(?!ม)|ตารางเมตร'),
  pieces: figureBefore('pcs|pieces|แผ่น|ชิ้น'),
  metres: figureBefore(METRES),
  mm: figureBefore(MM),
}
const SIZE = new RegExp(
  `${ALONE}(${NUMBER}(?:x${NUMBER}){1,2}) ?(?:(cm|ซม)|(${MM})|(${METRES})|(inch|นิ้ว|"))?`,
)
/** In the order of the units in `SIZE`. The tile trade's inch is 2.5 cm: 12×12 is 30×30. */
const CENTIMETRES = ['1', '0.1', '100', '2.5']

function figureIn(name: string, unit: keyof typeof FIGURES): Exact | undefined {
  const [, figure, divisor = 1] = FIGURES[unit].exec(name) ?? []
  return figure ? new Exact(figure).div(divisor) : undefined
}

/** In centimetres. A block's sides come thinnest first. */
function sidesIn({ name, category, type }: Named): Exact[] | undefined {
  const [, size, ...units] = SIZE.exec(name) ?? []
  const sides = size?.split('x').map(Number)
  if (!sides) return undefined
  // With no unit, 24x24 may be inches and 300x300 millimetres.
  const isPlainlyCm = sides.every((side) => side >= 30 && side <= (category === 'tiles' ? 80 : 240))
  const scale = CENTIMETRES[units.findIndex(Boolean)] ?? (isPlainlyCm ? '1' : undefined)
  const isBlock = (type === 'aac' || type === 'block') && scale === '1'
  if (!scale || (units[3] && category !== 'tiles') || (sides.length === 3 && !isBlock))
    return undefined
  if (sides.length === 3) sides.sort((a, b) => a - b)
  return sides.map((side) => new Exact(side).times(scale))
}

/** Mortar joints and the overlap of siding mean that their size does not give their coverage. */
function faceIn(named: Named): string | undefined {
  const face = sidesIn(named)?.slice(-2)
  const isMortared = named.category === 'blocks' && named.type !== 'aac'
  const isSiding = named.category === 'boards' && face?.some((side) => side.lt(NARROWEST_BOARD_CM))
  return isMortared || isSiding ? undefined : face?.join('x')
}

function eitherOrBoth(
  name: string,
  patterns: Record<string, RegExp>,
  both?: string,
): string | undefined {
  const found = Object.keys(patterns).filter((value) => patterns[value].test(name))
  return found.length > 1 ? both : found[0]
}

/** A box or a set may hold several of what its name measures. */
const isOnePack = ({ unit }: Named): boolean => ['bag', 'tin', 'piece'].includes(unit)
const isBundle = ({ unit }: Named): boolean => ['box', 'pack', 'roll'].includes(unit)

const READERS: Partial<Record<SpecKey, Reader>> = {
  type: ({ type }) => type,
  size_cm: faceIn,
  thickness_mm: (named) =>
    sidesIn(named)?.at(-3)?.times(10) ??
    (named.category === 'boards' && figureIn(named.name, 'mm')),
  pieces: (named) => isBundle(named) && figureIn(named.name, 'pieces'),
  coverage_m2: (named) => isBundle(named) && figureIn(named.name, 'm2'),
  pack_kg: (named) => isOnePack(named) && figureIn(named.name, 'kg'),
  volume_l: (named) =>
    isOnePack(named) &&
    (figureIn(named.name, 'litres') ?? figureIn(named.name, 'gallons')?.times(LITRES_A_GALLON)),
  length_m: ({ name, unit, category }) =>
    (unit === 'length' || (unit === 'roll' && category === 'electrical')) &&
    figureIn(name, 'metres'),
  slip: ({ name }) => /\br(?:9|1[0-3])\b/.exec(name)?.[0].toUpperCase(),
  bond: ({ name }) => /\bc[12](?!\d)/.exec(name)?.[0].toUpperCase(),
  wet_use: ({ name }) => /moisture|(?:ทน|กัน)(?:ความ)?ชื้น/.test(name) && 'yes',
  surface: ({ name }) => eitherOrBoth(name, { floor: /floor|พื้น/, wall: /wall|ผนัง/ }, 'floor_wall'),
  location: ({ name }) =>
    eitherOrBoth(name, { interior: /interior|ภายใน/, exterior: /exterior|ภายนอก/ }, 'both'),
  base: ({ name }) =>
    eitherOrBoth(name, {
      aac: /\baac\b|มวลเบา/,
      old_plaster: /old plaster|ปูนเก่า/,
      metal: /\brust\b|สนิม/,
      wood: /\bwood\b|(?:ทา|ย้อม|รองพื้น)ไม้/,
    }),
}

/**
 * Most price lists say everything in the name. A product with no `type` gains those of its
 * category's specifications that its names state. They are never stored, so they follow a new name.
 */
export function withNamedSpecs(record: StockedProduct): StockedProduct {
  const { category, unit, specs } = record
  const keys = productCategory(category)?.specs
  if (specs.type || !keys) return record
  const names = [record.nameTh, record.nameEn].map((name) => foldText(name ?? ''))
  const type = names.map((name) => typeNamed(category, name)).find(Boolean)
  const named = { name: names.join(' | '), category, unit, type }
  const hasTypedArea = specs.size_cm && specs.pieces
  const read: Specs = {}
  for (const key of keys) {
    const value = !(key === 'coverage_m2' && hasTypedArea) && READERS[key]?.(named)
    if (value) read[key] = value.toString()
  }
  return { ...record, specs: { ...read, ...specs } }
}
