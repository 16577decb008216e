import {
  isCoveredRoom,
  isGardenRoom,
  isIndoorRoom,
  type DesignModel,
  type PlanRect,
  type RoomKind,
} from './model'
import { growRect, rectArea, rectAround, unionArea } from './rects'
import { toHundredths, totalOf } from './sums'

export const DESIGN_FEATURES = [
  'ground_floor_bedroom',
  'thai_kitchen',
  'home_office',
  'raised_floor',
  'buddha_room',
  'narrow_plot',
  'walk_in_closet',
  'laundry',
  'terrace',
  'balcony',
] as const
export type DesignFeature = (typeof DESIGN_FEATURES)[number]

const RAISED_FLOOR_M = 0.9
/** From this height, people can use the ground under the house. */
export const UNDERCROFT_HEIGHT_M = 2
const NARROW_HOUSE_M = 7

export interface DesignFacts {
  /** Indoor floor area, over all storeys. */
  areaM2: number
  /** Carport, porch, terraces, balconies and a usable undercroft. */
  coveredOutdoorM2: number
  /** Lawn, planting, water, paving and decks under the sky. */
  gardenM2: number
  bedrooms: number
  bathrooms: number
  storeys: number
  parking: number
  /** Along the street, without eaves. */
  widthM: number
  depthM: number
  /** The land under a floor or a roof, eaves included. */
  roofedFootprintM2: number
  /** From the land to the top of the highest wall. */
  wallHeightM: number
  features: DesignFeature[]
}

/** The rectangle round every storey. In the library it starts at (0, 0). */
export const designBounds = (model: DesignModel): PlanRect =>
  rectAround(model.storeys.flatMap(({ rooms }) => rooms))

function featuresOf(model: DesignModel): DesignFeature[] {
  const has = (wanted: RoomKind): boolean =>
    model.storeys.some(({ rooms }) => rooms.some(({ kind }) => kind === wanted))
  const present: Record<DesignFeature, boolean> = {
    // On stilts, even the lowest bedroom is up a flight of steps.
    ground_floor_bedroom:
      model.floorHeight < UNDERCROFT_HEIGHT_M &&
      model.storeys[0].rooms.some(({ kind }) => kind === 'bedroom'),
    thai_kitchen: has('thai_kitchen'),
    home_office: has('office'),
    raised_floor: model.floorHeight >= RAISED_FLOOR_M,
    buddha_room: has('buddha_room'),
    narrow_plot: has('bedroom') && designBounds(model).width <= NARROW_HOUSE_M,
    walk_in_closet: has('closet'),
    laundry: has('laundry'),
    terrace: has('terrace'),
    balcony: has('balcony'),
  }
  return DESIGN_FEATURES.filter((feature) => present[feature])
}

export function designFacts(model: DesignModel): DesignFacts {
  const rooms = model.storeys.flatMap((storey) => storey.rooms)
  const [ground] = model.storeys
  const built = rooms.filter((room) => !isGardenRoom(room))
  const onStilts = model.floorHeight >= UNDERCROFT_HEIGHT_M
  const undercroft = onStilts
    ? ground.rooms.filter((room) => room.kind !== 'carport' && !isGardenRoom(room))
    : []
  const eaves = model.roofs.map((roof) => growRect(roof, roof.overhang))
  const { width, depth } = designBounds(model)
  return {
    areaM2: totalOf(rooms.filter(isIndoorRoom), rectArea),
    coveredOutdoorM2: totalOf([...rooms.filter(isCoveredRoom), ...undercroft], rectArea),
    gardenM2: totalOf(rooms.filter(isGardenRoom), rectArea),
    bedrooms: rooms.filter(({ kind }) => kind === 'bedroom').length,
    bathrooms: rooms.filter(({ kind }) => kind === 'bathroom').length,
    storeys: model.storeys.length,
    parking: ground.furniture.filter(({ kind }) => kind === 'car').length,
    widthM: width,
    depthM: depth,
    roofedFootprintM2: toHundredths(unionArea([...built, ...eaves])),
    wallHeightM: toHundredths(model.floorHeight + model.storeys.length * model.storeyHeight),
    features: featuresOf(model),
  }
}
