import {
  OPPOSITE_SIDE,
  OUTSIDE,
  rectArea,
  roomEdges,
  runStart,
  sideOfRect,
  type DesignOpening,
  type DesignRoom,
  type RoomEdge,
  type RoomKind,
} from '@saoek/domain'
import { cheapest } from '../kit/lists'
import type { Glazing } from './styleRules'

const DOOR_HEAD_M = 2
const JAMB_M = 0.12
const OPEN_PLAN: RoomKind[] = ['hall', 'family', 'dining', 'living']
const HAS_SLIDERS: RoomKind[] = [...OPEN_PLAN, 'bedroom', 'office', 'buddha_room']

/** The rooms that each closed room may open off, best first. */
const ENTERED_FROM: Partial<Record<RoomKind, RoomKind[]>> = {
  bedroom: OPEN_PLAN,
  office: OPEN_PLAN,
  buddha_room: OPEN_PLAN,
  bathroom: ['hall', 'family', 'dining'],
  closet: ['bedroom'],
  thai_kitchen: ['kitchen'],
  laundry: ['thai_kitchen', 'hall', 'kitchen', 'dining'],
  storage: ['hall', 'laundry', 'kitchen', 'thai_kitchen', 'carport'],
}

export const toCentimetres = (metres: number): number => Math.round(metres * 100) / 100

type OpeningSize = Pick<DesignOpening, 'kind' | 'width' | 'sill' | 'head' | 'hinge'>

/** An opening into the edge's room, `offset` along the edge or else in its middle. */
export function openingIn(
  edge: RoomEdge,
  size: OpeningSize,
  offset = (edge.length - size.width) / 2,
): DesignOpening {
  const { axis, room, beyond } = edge
  const { kind, width, sill, head, hinge } = size
  const start = toCentimetres(edge[axis] + offset)
  const [x, y] = axis === 'x' ? [start, edge.y] : [edge.x, start]
  return { kind, from: beyond?.id ?? OUTSIDE, to: room.id, axis, x, y, width, sill, head, hinge }
}

function nearerCorner(edge: RoomEdge): 'start' | 'end' {
  const whole = sideOfRect(edge.room, edge.side)
  const lead = runStart(edge) - runStart(whole)
  return lead <= whole.length - lead - edge.length ? 'start' : 'end'
}

/** A door by a corner of its room, hinged so that it opens against the side wall. */
function cornerDoor(edge: RoomEdge, hinge = nearerCorner(edge)): DesignOpening {
  const width = edge.room.kind === 'bathroom' || edge.room.kind === 'closet' ? 0.7 : 0.8
  const jamb = Math.min(JAMB_M, (edge.length - width) / 2)
  return openingIn(
    edge,
    { kind: 'door', width, sill: 0, head: DOOR_HEAD_M, hinge },
    hinge === 'start' ? jamb : edge.length - width - jamb,
  )
}

const passage = (edge: RoomEdge, width = edge.length): DesignOpening =>
  openingIn(edge, { kind: 'passage', width, sill: 0, head: 2.3 })

function bestEdge(edges: RoomEdge[], kinds: RoomKind[]): RoomEdge | undefined {
  const usable = edges.flatMap((edge) =>
    edge.beyond && edge.length >= 1 && kinds.includes(edge.beyond.kind)
      ? [{ edge, cost: kinds.indexOf(edge.beyond.kind) * 100 - rectArea(edge.beyond) }]
      : [],
  )
  return cheapest(usable, ({ cost }) => cost)?.edge
}

function innerWays(room: DesignRoom, edges: RoomEdge[], isEnsuite: boolean): DesignOpening[] {
  const toOpenPlan = edges.filter(
    ({ beyond, length }) => beyond && OPEN_PLAN.includes(beyond.kind) && length >= 1,
  )
  if (OPEN_PLAN.includes(room.kind))
    return toOpenPlan
      .filter(({ side }) => side === 'front' || side === 'right')
      .map((edge) => passage(edge))
  if (room.climbs) {
    const foot = OPPOSITE_SIDE[room.climbs]
    return toOpenPlan.filter(({ side }) => side === foot).map((edge) => passage(edge))
  }
  if (room.kind === 'kitchen') {
    const edge = bestEdge(edges, ['dining', 'living', 'hall'])
    return edge
      ? [passage(edge, edge.beyond?.kind === 'dining' ? edge.length : Math.min(edge.length, 1.5))]
      : []
  }
  const edge = bestEdge(edges, isEnsuite ? ['bedroom'] : (ENTERED_FROM[room.kind] ?? []))
  return edge ? [cornerDoor(edge)] : []
}

function frontDoor(edges: RoomEdge[], head: number): DesignOpening[] {
  const onPorch = edges.filter(
    ({ room, beyond, side, length }) =>
      beyond?.kind === 'porch' &&
      side === 'front' &&
      length >= 1.5 &&
      OPEN_PLAN.includes(room.kind),
  )
  const edge = cheapest(onPorch, ({ room }) => OPEN_PLAN.indexOf(room.kind))
  if (!edge) return []
  const size = {
    kind: 'entrance',
    width: 1,
    sill: 0,
    head: Math.min(head, 2.4),
    hinge: 'end',
  } as const
  return [edge.length > 3 ? openingIn(edge, size, edge.length - 1.35) : openingIn(edge, size)]
}

function sliders(edges: RoomEdge[], { share, head }: Glazing): DesignOpening[] {
  return edges
    .filter(
      ({ room, beyond, side, length }) =>
        (beyond?.kind === 'terrace' || beyond?.kind === 'balcony') &&
        side === 'front' &&
        length >= 2 &&
        HAS_SLIDERS.includes(room.kind),
    )
    .map((edge) => {
      const widest = Math.min(edge.length - 0.4, edge.length * Math.max(0.62, share))
      return openingIn(edge, {
        kind: 'slider',
        width: [3.6, 3, 2.4, 2].find((width) => width <= widest) ?? 1.6,
        sill: 0,
        head,
      })
    })
}

function backDoor(edges: RoomEdge[], inner: DesignOpening[]): DesignOpening[] {
  const kitchens: RoomKind[] = ['thai_kitchen', 'kitchen']
  const outer = edges.filter(
    ({ room, beyond, side, length }) =>
      !beyond && side === 'back' && length >= 2 && kitchens.includes(room.kind),
  )
  const edge = cheapest(outer, ({ room }) => kitchens.indexOf(room.kind))
  if (!edge) return []
  const isStartTaken = inner.some(({ x, y }) => x === edge.x && Math.abs(y - edge.y) < 1)
  return [cornerDoor(edge, isStartTaken ? 'end' : 'start')]
}

interface DoorRules {
  ensuites: Set<string>
  glazing: Glazing
  hasBackDoor: boolean
}

/** Every door and passage of one storey. */
export function placeDoors(
  rooms: DesignRoom[],
  { ensuites, glazing, hasBackDoor }: DoorRules,
): DesignOpening[] {
  const edgesByRoom = rooms.map((room) => roomEdges(room, rooms))
  const edges = edgesByRoom.flat()
  const inner = rooms.flatMap((room, index) =>
    innerWays(room, edgesByRoom[index], ensuites.has(room.id)),
  )
  return [
    ...frontDoor(edges, glazing.head),
    ...inner,
    ...sliders(edges, glazing),
    ...(hasBackDoor ? backDoor(edges, inner) : []),
  ]
}
