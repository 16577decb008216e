import { sumExact } from '../../common'
import {
  measureDesign,
  type DesignModel,
  type DesignQuantity,
  type MeasuredOpening,
  type MeasuredRoof,
  type MeasuredRoom,
  type RoofCovering,
} from '../../design'
import type { NeedId } from '../needs'

export const BUILDING_STAGES = [
  'walls',
  'roof',
  'openings',
  'floors',
  'ceilings',
  'paint',
  'fixtures',
  'garden',
] as const
export type BuildingStage = (typeof BUILDING_STAGES)[number]

/** How much of one need a design has, before any product is chosen. */
export interface Requirement {
  need: NeedId
  stage: BuildingStage
  amount: number
  /** Each room's share of the amount. */
  rooms: Record<string, number>
  wastePct?: number
  /** For glazing, the area of each opening. */
  openings?: number[]
}

type Reader = (room: MeasuredRoom) => number

const sum =
  (...names: DesignQuantity[]): Reader =>
  (room) =>
    names.reduce((total, name) => total + room[name], 0)
const masonry = sum('outerWallM2', 'innerWallM2')
const isSleeping = ({ kind }: MeasuredRoom): boolean => kind === 'bedroom' || kind === 'closet'

function needsOfOpening({ kind, widthM, heightM }: MeasuredOpening): NeedId[] {
  if (kind === 'slider') return ['sliding_door']
  if (kind === 'window')
    return [widthM * heightM <= 0.65 ? 'small_window' : widthM <= 1.55 ? 'window' : 'wide_window']
  if (kind === 'entrance' || widthM > 0.85) return ['outer_door', 'wide_frame', 'door_lock']
  return widthM < 0.75
    ? ['bathroom_door', 'narrow_frame', 'door_lock']
    : ['inner_door', 'door_frame', 'door_lock']
}

function openingAreas(room: MeasuredRoom, need: NeedId): number[] {
  return room.openings.flatMap((opening) =>
    needsOfOpening(opening).includes(need)
      ? Array<number>(opening.count).fill(opening.widthM * opening.heightM)
      : [],
  )
}

const GLAZING: NeedId[] = ['sliding_door', 'wide_window', 'window']
const JOINERY: NeedId[] = [
  'outer_door',
  'wide_frame',
  'inner_door',
  'door_frame',
  'bathroom_door',
  'narrow_frame',
  'door_lock',
  ...GLAZING,
  'small_window',
]

const BY_ROOM: [BuildingStage, NeedId, Reader][] = [
  ['walls', 'wall_block', masonry],
  ['walls', 'aac_mortar', masonry],
  ['walls', 'aac_render', (room): number => 2 * masonry(room)],
  ...JOINERY.map((need): [BuildingStage, NeedId, Reader] => [
    'openings',
    need,
    (room): number => openingAreas(room, need).length,
  ]),
  ['floors', 'floor_tile', (room): number => (isSleeping(room) ? 0 : room.dryFloorM2)],
  ['floors', 'wet_floor_tile', sum('wetFloorM2')],
  ['floors', 'wall_tile', sum('wetWallM2')],
  [
    'floors',
    'wet_waterproofing',
    (room): number => room.wetFloorM2 + (room.kind === 'bathroom' ? room.wetWallM2 : 0),
  ],
  ['floors', 'outdoor_tile', sum('outdoorFloorM2')],
  ['floors', 'flooring', (room): number => (isSleeping(room) ? room.dryFloorM2 : 0)],
  ['floors', 'underlay', (room): number => (isSleeping(room) ? room.dryFloorM2 : 0)],
  ['floors', 'skirting', sum('skirtingM')],
  ['ceilings', 'ceiling_board', sum('dryCeilingM2')],
  ['ceilings', 'damp_ceiling_board', sum('wetCeilingM2')],
  ['ceilings', 'ceiling_frame', sum('dryCeilingM2', 'wetCeilingM2')],
  ['paint', 'primer', sum('outerPaintM2', 'innerPaintM2')],
  ['paint', 'exterior_paint', sum('outerPaintM2')],
  ['paint', 'interior_paint', sum('innerPaintM2')],
  ['paint', 'ceiling_paint', sum('dryCeilingM2', 'wetCeilingM2')],
  ['fixtures', 'toilet', sum('toilets')],
  ['fixtures', 'sprayer', sum('toilets')],
  ['fixtures', 'basin', sum('basins')],
  ['fixtures', 'basin_tap', sum('basins')],
  ['fixtures', 'mirror', sum('basins')],
  ['fixtures', 'shower', sum('showers')],
  ['fixtures', 'bathtub', sum('bathtubs')],
  [
    'fixtures',
    'floor_drain',
    ({ kind }): number => Number(kind === 'bathroom' || kind === 'laundry'),
  ],
  ['fixtures', 'sink', sum('kitchenSinks')],
  ['fixtures', 'sink_tap', sum('kitchenSinks')],
  ['garden', 'paving', sum('pavingM2')],
  ['garden', 'decking', sum('deckM2')],
  ['garden', 'gravel', sum('gravelM2')],
]

const BY_COVERING: Record<RoofCovering, [covering: NeedId, ridge?: NeedId]> = {
  concrete_tile: ['concrete_roof', 'concrete_ridge'],
  clay_tile: ['clay_roof', 'clay_ridge'],
  metal_sheet: ['metal_roof', 'metal_ridge'],
  concrete_slab: ['roof_waterproofing'],
}
const HIP_WASTE_PCT = 10

/** Measures come in hundredths, so they are added as whole numbers of those. */
function fromRooms(
  rooms: MeasuredRoom[],
  [stage, need, read]: [BuildingStage, NeedId, Reader],
): Requirement {
  const shares: Requirement['rooms'] = {}
  let hundredths = 0
  for (const room of rooms) {
    const share = Math.round(read(room) * 100)
    if (share > 0) shares[room.id] = share / 100
    hundredths += Math.max(0, share)
  }
  const openings = GLAZING.includes(need)
    ? rooms.flatMap((room) => openingAreas(room, need))
    : undefined
  return { need, stage, amount: hundredths / 100, rooms: shares, openings }
}

function fromRoofs(all: MeasuredRoof[]): Requirement[] {
  return Object.entries(BY_COVERING).flatMap(([covering, [sheet, ridge]]) => {
    const roofs = all.filter((roof) => roof.covering === covering)
    const of = (need: NeedId, measure: 'areaM2' | 'ridgeM'): Requirement => ({
      need,
      stage: 'roof',
      rooms: {},
      amount: sumExact(roofs.map((roof) => roof[measure])).toNumber(),
    })
    const wastePct = roofs.some(({ form }) => form === 'hip') ? HIP_WASTE_PCT : undefined
    return [{ ...of(sheet, 'areaM2'), wastePct }, ...(ridge ? [of(ridge, 'ridgeM')] : [])]
  })
}

/** Ceilings with only roof above them: as much as the largest storey has. */
function insulationOf(model: DesignModel, rooms: MeasuredRoom[]): Requirement {
  const ceilings = model.storeys.map(
    (_, level) =>
      fromRooms(
        rooms.filter(({ storey }) => storey === level),
        ['roof', 'insulation', sum('dryCeilingM2', 'wetCeilingM2')],
      ).amount,
  )
  return {
    need: 'insulation',
    stage: 'roof',
    rooms: {},
    amount: model.roofs.length ? Math.max(...ceilings) : 0,
  }
}

export function requirementsOf(model: DesignModel): Requirement[] {
  const { rooms, roofs } = measureDesign(model)
  const eavesM = sumExact(
    roofs.map((roof) => (roof.covering === 'concrete_slab' ? 0 : roof.eavesM)),
  ).toNumber()
  const gutter: Requirement = { need: 'gutter', stage: 'roof', rooms: {}, amount: eavesM }
  return [
    ...BY_ROOM.map((row) => fromRooms(rooms, row)),
    ...fromRoofs(roofs),
    gutter,
    insulationOf(model, rooms),
  ]
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => BUILDING_STAGES.indexOf(a.stage) - BUILDING_STAGES.indexOf(b.stage))
}
