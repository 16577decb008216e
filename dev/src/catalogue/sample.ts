import { createHash } from 'node:crypto'
import { COLOURS } from '@saoek/domain'
import type { Brand } from './brands'
import type { Subject } from './studio/forms'
import type { ShapeName } from './studio/shapes'

export type Pair = [en: string, th: string]
type Specs = Record<string, string | number | undefined>

/** All that a picture depends on, so products with equal looks share one file. */
export interface Look extends Subject {
  shape: ShapeName
}

export interface Variant {
  name: Pair
  price: number
  kg?: number
  specs?: Specs
  looks: Look[]
}

interface Line {
  code: string
  category: string
  unit: string
  brand?: Brand
  specs?: Specs
}

export type Sample = Variant & Omit<Line, 'code'> & { sku: string; family?: string; specs: Specs }

/** The sizes and colours of one product line, which share a family. */
export function line({ code, ...shared }: Line, variants: Variant[]): Sample[] {
  return variants.map((variant, index) => ({
    ...shared,
    ...variant,
    sku: `${code}-${String(index + 1).padStart(2, '0')}`,
    family: variants.length > 1 ? code : undefined,
    specs: { ...shared.specs, ...variant.specs },
  }))
}

export function everyPair<A, B>(first: A[], second: B[], make: (a: A, b: B) => Variant): Variant[] {
  return first.flatMap((a) => second.map((b) => make(a, b)))
}

export function inColour([en, th]: Pair, colour: string): Pair {
  return [`${en}, ${COLOURS[colour].en.toLowerCase()}`, `${th} สี${COLOURS[colour].th}`]
}

const UNITS_TH = { kg: 'กก.', cm: 'ซม.', mm: 'มม.', m: 'ม.', L: 'ลิตร', W: 'วัตต์', inch: 'นิ้ว' }

export function sized([en, th]: Pair, size: string | number, unit: keyof typeof UNITS_TH): Pair {
  const shown = String(size).replace('x', '×')
  return [`${en} ${shown} ${unit}`, `${th} ${shown} ${UNITS_TH[unit]}`]
}

export const sidesOf = (size: string): number[] => size.split('x').map(Number)

/** Rounds to what a shelf label would say. */
export function shelfPrice(baht: number): number {
  if (baht < 100) return Math.round(baht)
  return baht < 1000 ? Math.round(baht / 10) * 10 - 1 : Math.round(baht / 100) * 100 - 10
}

export function pictureFile(look: Look): string {
  const digest = createHash('sha256').update(JSON.stringify(look)).digest('hex')
  return `${look.shape}-${digest.slice(0, 8)}.webp`
}

export const PICTURE_FOLDER = new URL('../../pictures/', import.meta.url)
