import {
  growRect,
  PLAN_SIDES,
  rectArea,
  anyRectContains,
  rectsOverlap,
  sideOfRect,
  spansBetween,
  unionArea,
  type DesignRoof,
  type PlanAxis,
  type PlanRect,
  type PlanSide,
} from '@saoek/domain'
import { cheapest } from '../kit/lists'
import type { Draft, DraftRoom } from './draft'
import { toCentimetres } from './doors'
import { against } from './roomSpace'
import type { StyleRules } from './styleRules'

export const WALL_TOP_M = 2.95
const CANOPY_BASE_M = 2.62
const HIGHEST_RISE_M = 3.7

interface Wing {
  name: string
  storey: number
  rooms: DraftRoom[]
  /** The other rooms of its storey, and the rooms of the storey above. */
  beside: DraftRoom[]
  above: DraftRoom[]
}

/** The fewest large rectangles, overlapping if need be, that cover what has no floor above it. */
function coverWithRects({ rooms, above }: Wing): PlanRect[] {
  const all = [...rooms, ...above]
  const columns = spansBetween(all.flatMap(({ x, width }) => [x, x + width]))
  const rows = spansBetween(all.flatMap(({ y, depth }) => [y, y + depth]))
  const isOpen = columns.map(([x]) =>
    rows.map(
      ([y]) =>
        anyRectContains(rooms, x + 0.1, y + 0.1) && !anyRectContains(above, x + 0.1, y + 0.1),
    ),
  )
  const candidates: PlanRect[] = []
  for (const [first, [x]] of columns.entries()) {
    for (const [top, [y]] of rows.entries()) {
      let limit = rows.length
      for (let last = first; last < columns.length && isOpen[last][top]; last++) {
        const closed = isOpen[last].indexOf(false, top)
        if (closed >= 0) limit = Math.min(limit, closed)
        candidates.push({ x, y, width: columns[last][1] - x, depth: rows[limit - 1][1] - y })
      }
    }
  }
  const chosen: PlanRect[] = []
  for (;;) {
    const useful = candidates.filter((rect) => unionArea([rect], chosen) > 0)
    const best = cheapest(useful, (rect) => -unionArea([rect], chosen) - rectArea(rect) / 1000)
    if (!best) return chosen
    chosen.push(best)
  }
}

/** The sides of `rect` that have one of `rooms` just beyond them, the longest contact first. */
function sidesTouching(rect: PlanRect, rooms: PlanRect[]): PlanSide[] {
  const contact = (side: PlanSide): number => {
    const strip = against(rect, side, 0, [sideOfRect(rect, side).length, 0.25], -0.25)
    return rectArea(strip) - unionArea([strip], rooms)
  }
  return PLAN_SIDES.filter((side) => contact(side) > 0).sort((a, b) => contact(b) - contact(a))
}

const axisAlong = (side: PlanSide): PlanAxis => (side === 'front' || side === 'back' ? 'x' : 'y')

function ridgeOf(rect: PlanRect, earlier: PlanRect[], rules: StyleRules): PlanAxis {
  const crossed = earlier.find((other) => rectsOverlap(other, rect))
  if (crossed)
    return rect.y < crossed.y || rect.y + rect.depth > crossed.y + crossed.depth ? 'y' : 'x'
  if (rules.roofsByBay && rect.width <= 8) return 'y'
  if (rules.canopy === 'shed' && rect.width > 7) return 'x'
  return rect.width > rect.depth + (rules.roof.form === 'tiered' ? 2 : 0) ? 'x' : 'y'
}

type Shape = Omit<DesignRoof, keyof PlanRect | 'storey'>

function canopyShape(rect: PlanRect, wing: Wing, rules: StyleRules, floorHeight: number): Shape {
  const [rises = 'back'] = sidesTouching(rect, [...wing.beside, ...wing.above])
  const forCars = wing.name === 'canopy-cars'
  const base = forCars ? Math.min(2.3, 2.75 - floorHeight) : CANOPY_BASE_M
  const ridge = axisAlong(rises)
  const underBalcony =
    sidesTouching(
      rect,
      wing.above.filter(({ kind }) => kind === 'balcony'),
    ).length > 0
  if (wing.name === 'canopy-link')
    return { form: 'flat', ridge, base: 2.8, pitch: 0, overhang: 0, covering: 'concrete_slab' }
  if (rules.canopy === 'flat' || underBalcony)
    return { form: 'flat', ridge, base, pitch: 0, overhang: 0.25, covering: 'metal_sheet' }
  if (rules.canopy === 'hip')
    return { ...rules.roof, form: 'hip', ridge, base, pitch: 24, overhang: 0.5 }
  return {
    form: 'shed',
    ridge,
    rises,
    base: base - 0.17,
    pitch: forCars ? 6 : 13,
    overhang: 0.4,
    covering: 'metal_sheet',
  }
}

function mainShape(rect: PlanRect, wing: Wing, earlier: PlanRect[], rules: StyleRules): Shape {
  const shape = { ...rules.roof, base: WALL_TOP_M }
  if (wing.name === 'portico')
    return { ...shape, form: 'gable', ridge: 'y', pitch: 28, overhang: 0.4 }
  const [taller] = sidesTouching(rect, wing.above)
  if (shape.form === 'shed' || shape.form === 'sawtooth') {
    const pitch = shape.form === 'shed' && rect.width > 10 ? 6 : shape.pitch
    return { ...shape, pitch, ridge: 'y', rises: taller === 'right' ? 'left' : 'right' }
  }
  // Beside a taller wall the eaves face it, so that the roof stays below its windows.
  const ridge = taller ? axisAlong(taller) : ridgeOf(rect, earlier, rules)
  const span =
    shape.form === 'hip'
      ? Math.min(rect.width, rect.depth)
      : ridge === 'y'
        ? rect.width
        : rect.depth
  const steepest = Math.floor(
    (Math.atan((taller ? 2.2 : HIGHEST_RISE_M) / (span / 2)) * 180) / Math.PI,
  )
  return { ...shape, ridge, pitch: Math.min(shape.pitch, steepest) }
}

/** Pulls the given sides in, so that the eaves end at the wall there. */
function pulledIn(rect: PlanRect, sides: PlanSide[], by: number): PlanRect {
  const [front, right, back, left] = PLAN_SIDES.map((side) => (sides.includes(side) ? by : 0))
  const [x, y, width, depth] = [
    rect.x + left,
    rect.y + back,
    rect.width - left - right,
    rect.depth - back - front,
  ].map(toCentimetres)
  return { x, y, width, depth }
}

function wingRoofs(wing: Wing, rules: StyleRules, floorHeight: number): DesignRoof[] {
  const isCanopy = wing.name.startsWith('canopy')
  return coverWithRects(wing).map((rect, index, rects) => {
    const shape = isCanopy
      ? canopyShape(rect, wing, rules, floorHeight)
      : mainShape(rect, wing, rects.slice(0, index), rules)
    const walls = sidesTouching(rect, isCanopy ? [...wing.above, ...wing.beside] : wing.above)
    // A pediment runs back into the main roof.
    const seat =
      wing.name === 'portico'
        ? pulledIn(rect, ['back'], -2.5)
        : pulledIn(rect, walls, shape.overhang)
    const roof = { ...seat, ...shape, base: toCentimetres(shape.base), storey: wing.storey }
    return rules.glazedGables && roof.form === 'gable' ? { ...roof, glazed: true } : roof
  })
}

/** Roofs over every room that has no floor above it. */
export function placeRoofs(draft: Draft, rules: StyleRules, floorHeight: number): DesignRoof[] {
  return draft.flatMap((level, storey) => {
    const roofed = level.filter(({ kind }) => kind !== 'steps')
    return [...new Set(roofed.map(({ wing }) => wing))].flatMap((name) => {
      const rooms = roofed.filter(({ wing }) => wing === name)
      const beside = roofed.filter(
        (room) => room.wing !== name && rooms.some((own) => rectsOverlap(growRect(own, 0.1), room)),
      )
      return wingRoofs(
        { name, storey, rooms, beside, above: draft[storey + 1] ?? [] },
        rules,
        floorHeight,
      )
    })
  })
}
