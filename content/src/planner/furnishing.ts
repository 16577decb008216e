import {
  OPPOSITE_SIDE,
  rectArea,
  sideOfRect,
  type DesignFurniture,
  type DesignOpening,
  type DesignRoom,
  type FurnitureKind,
  type PlanRect,
  type RoomKind,
} from '@saoek/domain'
import { against, RoomSpace, type Piece } from './roomSpace'

const piece = (
  kind: FurnitureKind,
  [length, depth, height]: number[],
  clearance: number,
  prefers: Piece['prefers'] = 'corner',
): Piece => ({ kind, length, depth, height, clearance, prefers })

const DOUBLE_BED = { ...piece('double_bed', [1.7, 2.1, 0.8], 0.55, 'middle'), margin: 0.45 }
const SINGLE_BED = piece('single_bed', [1.1, 2.05, 0.5], 0.55)
const PLANT = piece('plant', [0.5, 0.5, 0], 0)
const DESK = piece('desk', [1.3, 1.1, 0.5], 0.2)
const SMALL_TABLE = { ...piece('dining_table', [1.2, 1.7, 0], 0), freestanding: true }
const SHELVES = piece('shelves', [1.2, 0.35, 1.8], 0.6)

/** Places the first of `lengths` that fits. */
function putLongest(
  space: RoomSpace,
  wanted: Piece,
  lengths: number[],
): DesignFurniture | undefined {
  for (const length of lengths) {
    const placed = space.putByWall({ ...wanted, length })
    if (placed) return placed
  }
  return undefined
}

/** A rectangle measured from a piece: `offset` along its back, and `gap` out from it. */
const nextTo = (anchor: DesignFurniture, offset: number, size: number[], gap = 0): PlanRect =>
  against(anchor, OPPOSITE_SIDE[anchor.faces], offset, size, gap)

function putInMiddle(
  space: RoomSpace,
  kind: FurnitureKind,
  [length, breadth]: number[],
  around: number,
): boolean {
  const { x, y, width, depth } = space.floor
  const [across, down] = width >= depth ? [length, breadth] : [breadth, length]
  return [
    [0, 0],
    [-0.3, 0],
    [0.3, 0],
    [0, -0.3],
    [0, 0.3],
  ].some(([right, forward]) => {
    const rect = {
      x: x + (width - across) / 2 + right,
      y: y + (depth - down) / 2 + forward,
      width: across,
      depth: down,
    }
    return space.put(kind, rect, width >= depth ? 'front' : 'right', around)
  })
}

function bedroom(space: RoomSpace): void {
  const bed = space.putByWall(DOUBLE_BED) ?? space.putByWall(SINGLE_BED)
  if (!bed) return
  for (const offset of [-0.43, sideOfRect(bed, bed.faces).length + 0.03])
    space.put('nightstand', nextTo(bed, offset, [0.4, 0.4]), bed.faces)
  putLongest(space, piece('wardrobe', [0, 0.55, 2], 0.55), [1.8, 1.35, 0.9])
  if (rectArea(space.room) > 17 || bed.kind === 'single_bed') space.putByWall(DESK)
}

function lounge(space: RoomSpace): void {
  const sofa = putLongest(
    space,
    { ...piece('sofa', [0, 0.9, 0.5], 1.3, 'middle'), freestanding: true },
    [2.4, 1.75],
  )
  if (!sofa) return
  const { length } = sideOfRect(sofa, sofa.faces)
  space.put('coffee_table', nextTo(sofa, length / 2 - 0.55, [1.1, 0.6], 1.3), sofa.faces)
  space.putByWall(piece('tv_unit', [1.6, 0.4, 1.3], 0.5, 'middle'), [sofa.faces])
  const alongX = sofa.faces === 'front' || sofa.faces === 'back'
  if (
    !space.put('armchair', nextTo(sofa, length - 0.15, [0.85, 0.9], 1.15), alongX ? 'left' : 'back')
  ) {
    space.put('armchair', nextTo(sofa, -0.7, [0.85, 0.9], 1.15), alongX ? 'right' : 'front')
  }
  if (rectArea(space.room) > 20) space.putByWall(SHELVES)
  space.putByWall({ ...PLANT, height: 0.1 })
}

function kitchen(space: RoomSpace): void {
  putLongest(space, piece('sink_counter', [0, 0.6, 0.95], 0.8), [1.8, 1.2])
  putLongest(space, piece('counter', [0, 0.6, 0.95], 0.8), [1.8, 1.2, 0.8])
  if (space.room.kind === 'kitchen') space.putByWall(piece('fridge', [0.7, 0.68, 1.8], 0.7))
}

function bathroom(space: RoomSpace): void {
  space.putByWall(piece('shower', [0.85, 0.85, 1.4], 0))
  space.putByWall(piece('toilet', [0.7, 0.7, 0.9], 0.5))
  putLongest(
    space,
    piece('basin', [0, 0.48, 1.4], 0.55),
    rectArea(space.room) > 6 ? [1, 0.6] : [0.6],
  )
  if (rectArea(space.room) > 6.5) space.putByWall(piece('bathtub', [1.6, 0.75, 0.6], 0.5))
}

function parkCars(space: RoomSpace): void {
  const { x, y, width, depth } = space.room
  const cars = Math.floor(width / 2.6)
  for (let bay = 0; bay < cars; bay++) {
    space.put(
      'car',
      { x: x + ((bay + 0.5) * width) / cars - 0.9, y: y + depth - 4.65, width: 1.8, depth: 4.4 },
      'front',
    )
  }
}

function sittingOut(space: RoomSpace): void {
  if (Math.min(space.room.width, space.room.depth) >= 1.75) {
    const chair = { ...piece('armchair', [0.9, 0.85, 0], 0.5), margin: 0.1 }
    for (let seat = 0; seat < 2; seat++) space.putByWall(chair, ['back'])
  }
  space.putByWall(PLANT, ['back'])
}

const FURNISHERS: Partial<Record<RoomKind, (space: RoomSpace) => unknown>> = {
  bedroom,
  bathroom,
  kitchen,
  thai_kitchen: kitchen,
  living: lounge,
  family: lounge,
  dining: (space) =>
    putInMiddle(space, 'dining_table', [1.8, 1.7], 0.4) ||
    putInMiddle(space, 'dining_table', [1.2, 1.7], 0.3),
  office: (space) =>
    [{ ...DESK, prefers: 'middle' as const }, SHELVES, PLANT].map((each) => space.putByWall(each)),
  buddha_room: (space) => space.putByWall(piece('altar', [1.2, 0.6, 1.2], 0.9, 'middle')),
  closet: (space) =>
    [0, 1].map(() => putLongest(space, piece('wardrobe', [0, 0.55, 2], 0.6), [1.8, 1.35, 0.9])),
  laundry: (space) =>
    [piece('washer', [0.62, 0.62, 0.9], 0.6), SHELVES].map((each) => space.putByWall(each)),
  storage: (space) => space.putByWall(SHELVES),
  carport: parkCars,
  terrace: sittingOut,
  balcony: sittingOut,
  porch: (space) => space.putByWall(PLANT, ['back']),
}

/** Furnishes one storey. Without a dining room, a table goes in the kitchen or the living room. */
export function furnish(rooms: DesignRoom[], openings: DesignOpening[]): DesignFurniture[] {
  const spaces = rooms.map((room) => new RoomSpace(room, openings))
  for (const space of spaces) FURNISHERS[space.room.kind]?.(space)
  if (!rooms.some(({ kind }) => kind === 'dining')) {
    spaces.find(
      (space) => ['kitchen', 'living'].includes(space.room.kind) && space.putByWall(SMALL_TABLE),
    )
  }
  return spaces.flatMap(({ furniture }) => furniture)
}
