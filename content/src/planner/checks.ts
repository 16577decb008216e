// The rules that every house in the library keeps. Each names what is wrong, or returns nothing.
import {
  drawStorey,
  growRect,
  isIndoorRoom,
  rectArea,
  rectsOverlap,
  unionArea,
  type DesignModel,
  type DesignRoom,
  type DesignStorey,
  type FurnitureKind,
  type PlanRect,
  type RoomKind,
} from '@saoek/domain'

const MOST_HALL_SHARE = 0.15
const LONGEST_CANTILEVER_M = 1

/** The narrowest side, then the least and the greatest area. A bedroom's least is the law's. */
const SIZES: Partial<Record<RoomKind, number[]>> = {
  bedroom: [2.75, 9, 27],
  bathroom: [1.5, 3.3, 9],
  living: [3.25, 12, 32],
  dining: [2.75, 8, 21],
  family: [2.75, 9, 25],
  kitchen: [2, 5, 18],
  office: [2.25, 6, 18],
  buddha_room: [2, 4, 12],
  laundry: [1.5, 3, 8],
  storage: [1.5, 2, 8],
  closet: [1.5, 2.5, 8],
  hall: [1, 1, 24],
}
const NEEDS: Partial<Record<RoomKind, FurnitureKind[][]>> = {
  bedroom: [['double_bed', 'single_bed'], ['wardrobe']],
  bathroom: [['toilet'], ['basin'], ['shower']],
  kitchen: [['sink_counter'], ['counter'], ['fridge']],
  thai_kitchen: [['sink_counter'], ['counter']],
  living: [['sofa'], ['coffee_table']],
  family: [['sofa']],
  dining: [['dining_table']],
  office: [['desk']],
  buddha_room: [['altar']],
  closet: [['wardrobe']],
  laundry: [['washer']],
  carport: [['car']],
}
const NEEDS_DAYLIGHT: RoomKind[] = ['bedroom', 'living', 'office', 'family', 'buddha_room']
const NEEDS_AIR: RoomKind[] = ['bathroom', 'kitchen', 'thai_kitchen']
const ONE_A_HOUSE: RoomKind[] = ['office', 'buddha_room', 'laundry']

export const anyOverlap = (rects: PlanRect[]): boolean =>
  rects.some((rect, index) => rects.slice(0, index).some((other) => rectsOverlap(rect, other)))

/** The square of floor that each hinged door sweeps. */
export const doorSwings = (storey: DesignStorey): PlanRect[] =>
  drawStorey(storey).doors.map(({ open, closed, radius }) => ({
    x: Math.min(open[0], closed[0]),
    y: Math.min(open[1], closed[1]),
    width: radius,
    depth: radius,
  }))

export function isWellSized(kind: RoomKind, room: PlanRect): boolean {
  const [narrowest, least, most] = SIZES[kind] ?? [1, 1, Infinity]
  const [short, long] = [Math.min(room.width, room.depth), Math.max(room.width, room.depth)]
  const mayBeLong = kind === 'hall' || !isIndoorRoom({ kind })
  return (
    short >= narrowest &&
    rectArea(room) >= least &&
    rectArea(room) <= most &&
    (mayBeLong || long <= 2 * short)
  )
}

/** Faults that show in the rooms alone, which are quick to find. */
export function layoutFault(levels: DesignRoom[][]): string | undefined {
  const all = levels.flat()
  const ofKind = (wanted: RoomKind, rooms = all): DesignRoom[] =>
    rooms.filter(({ kind }) => kind === wanted)
  const areaOf = (rooms: DesignRoom[]): number =>
    rooms.reduce((sum, room) => sum + rectArea(room), 0)
  const misfit = all.find((room) => !isWellSized(room.kind, room))
  if (misfit) return `ill-sized ${misfit.kind}`
  if (
    ONE_A_HOUSE.some((kind) => ofKind(kind).length > 1) ||
    levels.some((rooms) => ofKind('family', rooms).length > 1)
  )
    return 'repeated room'
  const indoorM2 = areaOf(all.filter(isIndoorRoom))
  if (indoorM2 < 40 || indoorM2 > 400) return 'too small or too large a house'
  if (areaOf(ofKind('hall')) > MOST_HALL_SHARE * indoorM2) return 'too much hall'
  const [bedrooms, bathrooms] = [ofKind('bedroom').length, ofKind('bathroom').length]
  if (bathrooms < bedrooms / 2 || bathrooms > bedrooms + Math.min(1, levels.length - 1))
    return 'wrong number of bathrooms'
  for (const [level, rooms] of levels.entries()) {
    if (anyOverlap(rooms)) return 'overlap'
    if (level === 0) continue
    const below = levels[level - 1]
    if (
      unionArea(
        rooms,
        below.map((room) => growRect(room, LONGEST_CANTILEVER_M)),
      ) > 0
    )
      return 'unsupported floor'
    const [stair, stairBelow] = [ofKind('stair', rooms), ofKind('stair', below)]
    if (stair.length !== 1 || unionArea(stair, stairBelow) + unionArea(stairBelow, stair) > 0)
      return 'stairs out of line'
    if (
      ofKind('buddha_room', below).some((shrine) =>
        ofKind('bathroom', rooms).some((bathroom) => rectsOverlap(shrine, bathroom)),
      )
    )
      return 'toilet above the Buddha room'
  }
  return undefined
}

/** The rooms reached from the front door or the stair. With `privately`, also through a bedroom. */
function reachedRooms({ rooms, openings }: DesignStorey, privately: boolean): Set<DesignRoom> {
  const entrance = openings.find(({ kind }) => kind === 'entrance')
  const reached = new Set(
    rooms.filter(({ id, kind }) => (entrance ? id === entrance.to : kind === 'stair')),
  )
  for (const room of reached) {
    if (!isIndoorRoom(room)) continue
    for (const { kind, from, to } of openings) {
      if (kind === 'window' || (from !== room.id && to !== room.id)) continue
      const next = rooms.find(({ id }) => id === (from === room.id ? to : from))
      if (!next) continue
      if (
        room.kind !== 'bedroom' ||
        (privately && ['bathroom', 'closet', 'balcony'].includes(next.kind))
      )
        reached.add(next)
    }
  }
  return reached
}

function storeyFault(storey: DesignStorey, level: number): string | undefined {
  const { rooms, openings } = storey
  if (level === 0 && !openings.some(({ kind }) => kind === 'entrance')) return 'no front door'
  const reached = reachedRooms(storey, true)
  const ownRooms = (bedroom: DesignRoom, wanted: RoomKind): number =>
    rooms.filter(
      ({ id, kind }) =>
        kind === wanted && openings.some(({ from, to }) => from === bedroom.id && to === id),
    ).length
  const hasSharedBathroom = [...reachedRooms(storey, false)].some(({ kind }) => kind === 'bathroom')
  if (level === 0 && !hasSharedBathroom) return 'no bathroom for guests'
  for (const room of rooms) {
    if ((isIndoorRoom(room) || room.kind === 'balcony') && !reached.has(room))
      return `unreachable ${room.kind}`
    const glass = openings
      .filter(({ kind, to }) => to === room.id && (kind === 'window' || kind === 'slider'))
      .reduce((sum, { width, sill, head }) => sum + width * (head - sill), 0)
    if (NEEDS_DAYLIGHT.includes(room.kind) && glass < rectArea(room) / 10)
      return `dark ${room.kind}`
    if (NEEDS_AIR.includes(room.kind) && glass === 0) return `airless ${room.kind}`
    if (room.kind !== 'bedroom') continue
    if (!openings.some(({ kind, to }) => kind === 'window' && to === room.id))
      return 'bedroom without a window'
    if (ownRooms(room, 'bathroom') > 1 || ownRooms(room, 'closet') > 1)
      return 'bedroom with a room twice over'
    if (!hasSharedBathroom && ownRooms(room, 'bathroom') === 0) return 'bedroom without a bathroom'
  }
  return anyOverlap(doorSwings(storey)) ? 'doors that clash' : undefined
}

export const accessFault = (storeys: DesignStorey[]): string | undefined =>
  storeys.map(storeyFault).find(Boolean)

export function furnitureFault(storeys: DesignStorey[]): string | undefined {
  const furniture = storeys.flatMap((storey) => storey.furniture)
  const has = (room: DesignRoom, kinds: FurnitureKind[]): boolean =>
    furniture.some((piece) => piece.room === room.id && kinds.includes(piece.kind))
  const bare = storeys
    .flatMap(({ rooms }) => rooms)
    .find((room) => NEEDS[room.kind]?.some((kinds) => !has(room, kinds)))
  if (bare) return `no space to furnish the ${bare.kind}`
  const count = (...kinds: FurnitureKind[]): number =>
    furniture.filter(({ kind }) => kinds.includes(kind)).length
  if (count('double_bed', 'single_bed') > 1 && count('dining_table') === 0)
    return 'nowhere for a family to eat'
  return count('double_bed') > 0 ? undefined : 'no double bed'
}

export const houseFault = ({ storeys }: DesignModel): string | undefined =>
  layoutFault(storeys.map(({ rooms }) => rooms)) ?? accessFault(storeys) ?? furnitureFault(storeys)
