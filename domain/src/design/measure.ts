// Plain quantities, measured between wall centres, with no packs or waste.
import { measureRoofs, type MeasuredRoof } from './measureRoofs'
import {
  isIndoorRoom,
  type DesignModel,
  type DesignOpening,
  type DesignRoom,
  type FurnitureKind,
  type RoomKind,
} from './model'
import { rectArea } from './rects'
import { toHundredths, totalOf } from './sums'
import { roomWalls, type DesignWall } from './walls'

/** The depth of the slab or beam that a wall is built up to. */
export const FLOOR_SLAB_M = 0.25
/** Their floors are tiled, and their walls too, up to the ceiling. */
export const WET_ROOM_KINDS: readonly RoomKind[] = [
  'bathroom',
  'kitchen',
  'thai_kitchen',
  'laundry',
]

/** A vanity longer than this has two basins. */
export const DOUBLE_VANITY_M = 1.5

export const DESIGN_QUANTITIES = [
  // Masonry less openings. A wall between two rooms counts half for each.
  'outerWallM2',
  'innerWallM2',
  // Wall faces less openings: outside over the whole storey, inside up to the ceiling.
  'outerPaintM2',
  'innerPaintM2',
  'wetWallM2',
  // Floors. Outdoor ones are those of porches, terraces, balconies, pavilions and steps.
  'dryFloorM2',
  'wetFloorM2',
  'outdoorFloorM2',
  'dryCeilingM2',
  'wetCeilingM2',
  // Along the foot of painted walls, less doorways.
  'skirtingM',
  // The ground. Paving includes carports.
  'pavingM2',
  'deckM2',
  'gravelM2',
  'lawnM2',
  'plantingM2',
  'waterM2',
  'toilets',
  'basins',
  'showers',
  'bathtubs',
  'kitchenSinks',
] as const

export type DesignQuantity = (typeof DESIGN_QUANTITIES)[number]

export interface MeasuredOpening {
  kind: 'entrance' | 'door' | 'wet_door' | 'slider' | 'window'
  widthM: number
  heightM: number
  count: number
}

export interface DesignQuantities extends Record<DesignQuantity, number> {
  /** One line for each kind and size. A door belongs to the room that it opens into. */
  openings: MeasuredOpening[]
}

export interface MeasuredRoom extends DesignQuantities {
  id: string
  kind: RoomKind
  storey: number
}

export interface DesignMeasures {
  rooms: MeasuredRoom[]
  /** The sum of the rooms. */
  whole: DesignQuantities
  roofs: MeasuredRoof[]
}

const faceArea = (walls: DesignWall[], height: number): number =>
  totalOf(
    walls,
    ({ length, openings }) =>
      length * height - totalOf(openings, ({ width, sill, head }) => width * (head - sill)),
  )

const footLength = (walls: DesignWall[]): number =>
  totalOf(
    walls,
    ({ length, openings }) =>
      length - totalOf(openings, ({ width, sill }) => (sill === 0 ? width : 0)),
  )

function tallyOpenings(lines: MeasuredOpening[]): MeasuredOpening[] {
  const bySize = new Map<string, MeasuredOpening>()
  for (const line of lines) {
    const key = `${line.kind} ${line.widthM} ${line.heightM}`
    bySize.set(key, { ...line, count: line.count + (bySize.get(key)?.count ?? 0) })
  }
  return [...bySize.values()]
}

function openingsInto(room: DesignRoom, openings: DesignOpening[]): MeasuredOpening[] {
  const doorKind = WET_ROOM_KINDS.includes(room.kind) ? 'wet_door' : 'door'
  return tallyOpenings(
    openings.flatMap(({ kind, to, width, sill, head }): MeasuredOpening[] =>
      kind === 'passage' || to !== room.id
        ? []
        : [
            {
              kind: kind === 'door' ? doorKind : kind,
              widthM: width,
              heightM: toHundredths(head - sill),
              count: 1,
            },
          ],
    ),
  )
}

function measureRoom(model: DesignModel, room: DesignRoom, storey: number): MeasuredRoom {
  const { id, kind } = room
  const { openings, furniture } = model.storeys[storey]
  const walls = roomWalls(room, model.storeys[storey])
  const newWalls = model.scope === 'building' ? walls : []
  const outer = newWalls.filter((wall) => wall.outer)
  const masonryHeight = model.storeyHeight - FLOOR_SLAB_M
  const isWet = WET_ROOM_KINDS.includes(kind)
  const isDry = isIndoorRoom(room) && !isWet
  const isOpenAbove = kind === 'stair' && storey < model.storeys.length - 1
  const areaIf = (applies: boolean): number => (applies ? toHundredths(rectArea(room)) : 0)
  const areaAs = (...kinds: RoomKind[]): number => areaIf(kinds.includes(kind))
  const fitted = (wanted: FurnitureKind): number =>
    furniture.filter((piece) => piece.room === id && piece.kind === wanted).length
  return {
    id,
    kind,
    storey,
    outerWallM2: faceArea(outer, masonryHeight),
    innerWallM2: toHundredths(
      faceArea(
        newWalls.filter((wall) => !wall.outer),
        masonryHeight,
      ) / 2,
    ),
    outerPaintM2: faceArea(outer, model.storeyHeight),
    innerPaintM2: isDry ? faceArea(walls, model.ceilingHeight) : 0,
    wetWallM2: isWet ? faceArea(walls, model.ceilingHeight) : 0,
    dryFloorM2: areaIf(isDry && kind !== 'stair'),
    wetFloorM2: areaIf(isWet),
    outdoorFloorM2: areaAs('porch', 'terrace', 'balcony', 'pavilion', 'steps'),
    dryCeilingM2: areaIf(isDry && !isOpenAbove),
    wetCeilingM2: areaIf(isWet),
    skirtingM: isDry ? footLength(walls) : 0,
    pavingM2: areaAs('carport', 'paving'),
    deckM2: areaAs('deck'),
    gravelM2: areaAs('gravel'),
    lawnM2: areaAs('lawn'),
    plantingM2: areaAs('planting'),
    waterM2: areaAs('pond', 'pool'),
    toilets: fitted('toilet'),
    basins: furniture
      .filter((piece) => piece.room === id && piece.kind === 'basin')
      .reduce(
        (sum, { width, depth }) => sum + (Math.max(width, depth) > DOUBLE_VANITY_M ? 2 : 1),
        0,
      ),
    showers: fitted('shower'),
    bathtubs: fitted('bathtub'),
    kitchenSinks: fitted('sink_counter'),
    openings: openingsInto(room, openings),
  }
}

export function measureDesign(model: DesignModel): DesignMeasures {
  const rooms = model.storeys.flatMap((storey, level) =>
    storey.rooms.map((room) => measureRoom(model, room, level)),
  )
  const totals = Object.fromEntries(
    DESIGN_QUANTITIES.map((name) => [name, totalOf(rooms, (room) => room[name])]),
  ) as Record<DesignQuantity, number>
  const whole = { ...totals, openings: tallyOpenings(rooms.flatMap(({ openings }) => openings)) }
  return { rooms, whole, roofs: measureRoofs(model) }
}
