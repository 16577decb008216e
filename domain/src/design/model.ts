// One design is one model: its pictures, floor plans, facts and quantities all come from here.
// Lengths are metres, between wall centres. Seen from the street, x runs left to right, and y runs
// from the back (0) to the street. Drawn as it stands, a plan has the street along its bottom edge.
import { z } from 'zod'

export const INDOOR_ROOM_KINDS = [
  'living',
  'dining',
  'family',
  'kitchen',
  'thai_kitchen',
  'bedroom',
  'bathroom',
  'closet',
  'office',
  'buddha_room',
  'laundry',
  'storage',
  'hall',
  'stair',
] as const
/** Roofed, with open sides. */
export const COVERED_ROOM_KINDS = ['porch', 'terrace', 'balcony', 'carport', 'pavilion'] as const
/** Under the sky. */
export const GARDEN_ROOM_KINDS = [
  'steps',
  'deck',
  'paving',
  'gravel',
  'lawn',
  'planting',
  'pond',
  'pool',
] as const
export const ROOM_KINDS = [
  ...INDOOR_ROOM_KINDS,
  ...COVERED_ROOM_KINDS,
  ...GARDEN_ROOM_KINDS,
] as const

export const FURNITURE_KINDS = [
  'double_bed',
  'single_bed',
  'nightstand',
  'wardrobe',
  'desk',
  'shelves',
  'altar',
  'sofa',
  'armchair',
  'coffee_table',
  'tv_unit',
  'dining_table',
  'counter',
  'sink_counter',
  'island',
  'fridge',
  'washer',
  'toilet',
  'basin',
  'shower',
  'bathtub',
  'car',
  'bench',
  'lounger',
  'plant',
  'tree',
] as const
export const ROOF_FORMS = ['flat', 'parapet', 'shed', 'sawtooth', 'gable', 'hip', 'tiered'] as const
export const ROOF_COVERINGS = [
  'concrete_slab',
  'concrete_tile',
  'clay_tile',
  'metal_sheet',
] as const
/** `front` faces the street, toward the greatest y. */
export const PLAN_SIDES = ['front', 'right', 'back', 'left'] as const
/** Stands for a room's id on the far side of an outer wall. */
export const OUTSIDE = 'outside'

const side = z.enum(PLAN_SIDES)
const axis = z.enum(['x', 'y'])
const rect = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  depth: z.number().positive(),
})

const room = rect.extend({
  /** Unique in the whole design. */
  id: z.string(),
  kind: z.enum(ROOM_KINDS),
  /** A stair has two flights side by side. The first climbs toward this side, to a landing. */
  climbs: side.optional(),
})

const opening = z.object({
  /** A passage has no leaf. A slider is a glazed sliding door. */
  kind: z.enum(['entrance', 'door', 'slider', 'passage', 'window']),
  /** A room's id, or `OUTSIDE`. */
  from: z.string(),
  /** The room that a hinged leaf swings into, or that a window lights. */
  to: z.string(),
  /** It starts at (x, y) and runs `width` along this axis. */
  axis,
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  sill: z.number().nonnegative(),
  head: z.number().positive(),
  hinge: z.enum(['start', 'end']).optional(),
  /** An arch of fixed glass stands over it. */
  fanlight: z.boolean().optional(),
})

/** The rectangle is the footprint on the plan, a table's chairs included. */
const furniture = rect.extend({ kind: z.enum(FURNITURE_KINDS), room: z.string(), faces: side })

/** The rectangle is the walls that the roof sits on. Roofs may run into one another. */
const roof = rect.extend({
  storey: z.number().int().nonnegative(),
  form: z.enum(ROOF_FORMS),
  ridge: axis,
  /** The high side of a shed roof, or of each tooth of a sawtooth. */
  rises: side.optional(),
  /** Where it sits, above the floor of its storey. */
  base: z.number(),
  /** In degrees. */
  pitch: z.number().min(0).max(60),
  overhang: z.number().nonnegative(),
  covering: z.enum(ROOF_COVERINGS),
  /** Each of its gables has a fixed window, where one fits. */
  glazed: z.boolean().optional(),
})

const storey = z.object({
  rooms: z.array(room).min(1),
  openings: z.array(opening),
  furniture: z.array(furniture),
})

export const designModelSchema = z.object({
  /** A `room` is fitted out inside walls that already stand, so it has no outer faces or roof. */
  scope: z.enum(['building', 'room']),
  /** The ground floor's height above the land. */
  floorHeight: z.number().nonnegative(),
  /** Floor to floor. */
  storeyHeight: z.number().positive(),
  ceilingHeight: z.number().positive(),
  /** The ground floor comes first. */
  storeys: z.array(storey).min(1).max(3),
  roofs: z.array(roof),
})

export type DesignModel = z.infer<typeof designModelSchema>
export type DesignStorey = z.infer<typeof storey>
export type DesignRoom = z.infer<typeof room>
export type DesignOpening = z.infer<typeof opening>
export type DesignFurniture = z.infer<typeof furniture>
export type DesignRoof = z.infer<typeof roof>
export type PlanRect = z.infer<typeof rect>
export type PlanSide = z.infer<typeof side>
export type PlanAxis = z.infer<typeof axis>
export type RoomKind = DesignRoom['kind']
export type FurnitureKind = DesignFurniture['kind']
export type RoofCovering = DesignRoof['covering']

const isAmong =
  (kinds: readonly RoomKind[]) =>
  (candidate: Pick<DesignRoom, 'kind'> | undefined): boolean =>
    candidate !== undefined && kinds.includes(candidate.kind)

export const isIndoorRoom = isAmong(INDOOR_ROOM_KINDS)
export const isCoveredRoom = isAmong(COVERED_ROOM_KINDS)
export const isGardenRoom = isAmong(GARDEN_ROOM_KINDS)
