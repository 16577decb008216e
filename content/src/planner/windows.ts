import {
  isIndoorRoom,
  openingsAlong,
  roomEdges,
  runStart,
  type DesignOpening,
  type DesignRoom,
  type PlanSide,
  type RoomEdge,
  type RoomKind,
} from '@saoek/domain'
import { times } from '../kit/lists'
import { openingIn, toCentimetres } from './doors'
import type { Glazing } from './styleRules'

const SIDE_ORDER: PlanSide[] = ['front', 'left', 'right', 'back']

/** Working rooms have the same windows in every style. */
const FIXED_WINDOWS: Partial<Record<RoomKind, { width: number; height: number; most: number }>> = {
  bathroom: { width: 0.8, height: 0.6, most: 1 },
  closet: { width: 0.6, height: 0.6, most: 0 },
  storage: { width: 0.6, height: 0.6, most: 1 },
  laundry: { width: 0.8, height: 1, most: 1 },
  kitchen: { width: 1.4, height: 1.1, most: 2 },
  thai_kitchen: { width: 1.4, height: 1.1, most: 2 },
  stair: { width: 1, height: 0.6, most: 1 },
}

function styledWindows(
  edge: RoomEdge,
  { share, widest, sill, head }: Glazing,
  isSecond: boolean,
): DesignOpening[] {
  const { kind } = edge.room
  // A bedroom's second window is high enough for a bed or a desk to stand under it.
  const modest = isSecond && kind !== 'living' && kind !== 'dining'
  const glass = edge.length * (modest ? Math.min(share, 0.5) : share)
  const count = Math.max(1, Math.floor(glass / widest + 0.1))
  const width = toCentimetres(Math.max(0.6, Math.floor(Math.min(widest, glass) / 0.2 + 0.01) * 0.2))
  const low = kind === 'living' && widest > 2 ? Math.min(sill, 0.3) : sill
  const size = {
    kind: 'window',
    width,
    sill: modest && widest > 1 ? Math.max(0.9, low) : low,
    head,
  } as const
  return times(count, (index) =>
    openingIn(edge, size, ((index + 0.5) * edge.length) / count - width / 2),
  )
}

/** The longer part of an edge that its doors leave free. */
function besideDoors(edge: RoomEdge, doors: DesignOpening[]): RoomEdge {
  const [door] = openingsAlong(edge, doors)
  if (!door) return edge
  const before = runStart(door) - runStart(edge)
  const after = edge.length - before - door.width
  return before >= after
    ? { ...edge, length: before }
    : { ...edge, [edge.axis]: runStart(door) + door.width, length: after }
}

function roomWindows(
  room: DesignRoom,
  rooms: DesignRoom[],
  doors: DesignOpening[],
  glazing: Glazing,
): DesignOpening[] {
  const fixed = FIXED_WINDOWS[room.kind]
  const sliders = doors.filter(({ kind, to }) => kind === 'slider' && to === room.id).length
  const rank = ({ side, beyond }: RoomEdge): number =>
    SIDE_ORDER.indexOf(side) + (beyond?.kind === 'carport' ? 9 : beyond && side !== 'front' ? 5 : 0)
  const edges = roomEdges(room, rooms)
    .filter(
      ({ beyond }) =>
        !isIndoorRoom(beyond) && (beyond?.kind !== 'carport' || room.kind !== 'bedroom'),
    )
    .map((edge) => besideDoors(edge, doors))
    .filter(({ length }) => length >= (fixed ? fixed.width + 0.5 : 1.75))
    .sort((a, b) => rank(a) - rank(b))
    .slice(0, fixed?.most ?? Math.max(1, 2 - sliders))
  if (!fixed)
    return edges.flatMap((edge, index) => styledWindows(edge, glazing, index + sliders > 0))
  const { head } = glazing
  return edges.map((edge) =>
    openingIn(edge, {
      kind: 'window',
      width: fixed.width,
      sill: toCentimetres(head - fixed.height),
      head,
    }),
  )
}

const takesFanlight = ({ kind, sill, head }: DesignOpening): boolean =>
  kind !== 'door' && kind !== 'passage' && head - sill > 1.2

export const addFanlights = (openings: DesignOpening[], { fanlights }: Glazing): DesignOpening[] =>
  openings.map((gap) => (fanlights && takesFanlight(gap) ? { ...gap, fanlight: true } : gap))

export const placeWindows = (
  rooms: DesignRoom[],
  doors: DesignOpening[],
  glazing: Glazing,
): DesignOpening[] =>
  rooms.filter(isIndoorRoom).flatMap((room) => roomWindows(room, rooms, doors, glazing))
