// A draft is rooms on a 0.25 m grid, before it has doors, windows, furniture or roofs.
import type { DesignRoom, PlanAxis, PlanRect, PlanSide, RoomKind } from '@saoek/domain'
import { pick, type Random } from '../kit/random'

export const GRID_M = 0.25

/** An `ensuite` is a bathroom that opens off a bedroom. */
export type DraftKind = RoomKind | 'ensuite'

export interface DraftRoom extends PlanRect {
  kind: DraftKind
  /** Rooms of one wing share a roof. A wing named `canopy…` gets a light, low one. */
  wing: string
  climbs?: PlanSide
}

export const finalKind = ({ kind }: DraftRoom): RoomKind => (kind === 'ensuite' ? 'bathroom' : kind)

/** Storeys from the ground up. */
export type Draft = DraftRoom[][]

/** The least and the most that a room takes of a strip. A `lobby` is a bathroom behind a small hall. */
const LENGTHS = {
  living: [3.75, 5.5],
  dining: [2.75, 3.75],
  family: [3, 4.5],
  kitchen: [2.5, 3.25],
  thai_kitchen: [2, 2.5],
  bedroom: [3, 4.75],
  bathroom: [1.75, 2],
  ensuite: [1.75, 2.5],
  lobby: [1.75, 2.25],
  office: [2.5, 3.5],
  buddha_room: [2, 2.75],
  laundry: [1.75, 2],
  storage: [1.75, 2],
  carport: [5, 5.5],
  terrace: [2, 2.75],
} satisfies Record<string, [number, number]>

export type Slot = keyof typeof LENGTHS

/** A row of rooms that starts at (x, y) and runs along an axis. */
export interface Strip {
  axis: PlanAxis
  x: number
  y: number
  thickness: number
  /** Which of its long sides faces the rest of the house. */
  inner: 'low' | 'high'
  wing: string
}

/** A length on the grid, from `least` to `most`. */
export const between = (random: Random, least: number, most: number): number =>
  least + GRID_M * Math.floor(random(0, (most - least) / GRID_M + 1))

export const frontOf = (rooms: PlanRect[]): number =>
  Math.max(...rooms.map(({ y, depth }) => y + depth))
export const rightOf = (rooms: PlanRect[]): number =>
  Math.max(...rooms.map(({ x, width }) => x + width))

export const draftRoom = (
  kind: DraftKind,
  wing: string,
  [x, y, width, depth]: number[],
): DraftRoom => ({ kind, wing, x, y, width, depth })

/** Reads alternatives such as `'kitchen living | kitchen dining living'`. */
export const slotChoices = (text: string): Slot[][] =>
  text.split('|').map((choice) => choice.trim().split(/\s+/) as Slot[])

/** Lengths that add up to `total` where the slots allow it. The checks refuse the rest. */
function lengthsFor(random: Random, slots: Slot[], total?: number): number[] {
  const lengths = slots.map((slot) => between(random, ...LENGTHS[slot]))
  if (total === undefined) return lengths
  const indexes = slots.map((_, index) => index)
  let spare = total - lengths.reduce((sum, length) => sum + length)
  while (spare !== 0) {
    const step = Math.sign(spare) * GRID_M
    const flexible = indexes.filter(
      (index) => lengths[index] !== LENGTHS[slots[index]][step > 0 ? 1 : 0],
    )
    if (flexible.length === 0) return lengths.map(() => 0)
    lengths[pick(random, flexible)] += step
    spare -= step
  }
  return lengths
}

/** The rooms across one slot, from the inner side, each with its share of the thickness. */
function cellsOf(slot: Slot, thickness: number): [DraftKind, number][] {
  const split = (inner: DraftKind, share: number, outer: DraftKind): [DraftKind, number][] => [
    [inner, share],
    [outer, thickness - share],
  ]
  if (slot === 'lobby' || (slot === 'bathroom' && thickness > 3.75))
    return split('hall', Math.max(1.25, thickness - 3.25), 'bathroom')
  if (slot === 'ensuite' && thickness >= 4)
    return split('closet', Math.max(1.5, thickness - 3), 'ensuite')
  if (slot === 'thai_kitchen' && thickness >= 4.25)
    return split('thai_kitchen', thickness - 1.75, 'laundry')
  if (slot === 'laundry' && thickness > 3.75) return split('laundry', thickness - 2, 'storage')
  return [[slot, thickness]]
}

export function layStrip(random: Random, strip: Strip, slots: Slot[], total?: number): DraftRoom[] {
  const { axis, x, y, thickness, inner, wing } = strip
  const rooms: DraftRoom[] = []
  let along = 0
  for (const [index, length] of lengthsFor(random, slots, total).entries()) {
    const cells = cellsOf(slots[index], thickness)
    let across = 0
    for (const [kind, share] of inner === 'low' ? cells : cells.reverse()) {
      const place =
        axis === 'y'
          ? [x + across, y + along, share, length]
          : [x + along, y + across, length, share]
      rooms.push(draftRoom(kind, wing, place))
      across += share
    }
    along += length
  }
  return rooms
}

/** A covered strip along the front: a porch at one end, and a terrace beside it if there is room. */
export function veranda(
  wing: string,
  { x, y, width, depth }: PlanRect,
  porchAt: 'left' | 'right',
): DraftRoom[] {
  const porch = 2
  if (width < porch + 2.25) return [draftRoom('porch', wing, [x, y, width, depth])]
  const onLeft = porchAt === 'left'
  return [
    draftRoom('porch', wing, [onLeft ? x : x + width - porch, y, porch, depth]),
    draftRoom('terrace', wing, [onLeft ? x + porch : x, y, width - porch, depth]),
  ]
}

export const carportWidth = (cars: number): number => (cars > 1 ? 5.5 : 3.25)

/** A carport against the right-hand wall of `rooms`, level with their front. */
export function sideCarport(rooms: DraftRoom[], cars: number): DraftRoom[] {
  if (cars === 0) return []
  return [
    draftRoom('carport', 'canopy-cars', [
      rightOf(rooms),
      frontOf(rooms) - 5.25,
      carportWidth(cars),
      5.25,
    ]),
  ]
}

/** Gives each room its id, and notes which bathrooms open off a bedroom. */
export function nameRooms(draft: Draft): { levels: DesignRoom[][]; ensuites: Set<string> } {
  const counts = new Map<string, number>()
  const ensuites = new Set<string>()
  const levels = draft.map((rooms) =>
    rooms.map((room): DesignRoom => {
      const { x, y, width, depth, climbs } = room
      const kind = finalKind(room)
      counts.set(kind, (counts.get(kind) ?? 0) + 1)
      const id = `${kind}${counts.get(kind)}`
      if (room.kind === 'ensuite') ensuites.add(id)
      return { id, kind, x, y, width, depth, climbs }
    }),
  )
  return { levels, ensuites }
}
