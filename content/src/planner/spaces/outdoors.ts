import {
  rectContains,
  type DesignFurniture,
  type DesignModel,
  type FurnitureKind,
  type IdeaStyle,
  type PlanSide,
} from '@saoek/domain'
import { clamp } from '../../tracer/math'
import { placeDoors } from '../doors'
import { nameRooms, type DraftRoom } from '../draft'
import { furnish } from '../furnishing'
import { placeRoofs } from '../roofing'
import { STYLE_RULES } from '../styleRules'
import { placeWindows } from '../windows'

const POST_HEIGHT_M = 2.7

export type Standing = [
  kind: FurnitureKind,
  x: number,
  y: number,
  width: number,
  depth: number,
  faces?: PlanSide,
]

/** A garden or a carport. Zones in the wing `main` get the style's roof. */
export function outdoorModel(
  style: IdeaStyle,
  zones: DraftRoom[],
  standing: Standing[] = [],
): DesignModel {
  const rules = STYLE_RULES[style]
  const [rooms] = nameRooms([zones]).levels
  const doors = placeDoors(rooms, {
    ensuites: new Set(),
    glazing: rules.glazing,
    hasBackDoor: false,
  })
  const openings = [...doors, ...placeWindows(rooms, doors, { ...rules.glazing, head: 2 })]
  const placed = standing.flatMap(
    ([kind, x, y, width, depth, faces = 'front']): DesignFurniture[] =>
      rooms
        .filter((room) => rectContains(room, x + width / 2, y + depth / 2))
        .map(({ id }) => ({ kind, room: id, x, y, width, depth, faces })),
  )
  const { form, pitch, overhang, covering } = rules.roof
  const roof = {
    covering,
    form: form === 'parapet' ? 'flat' : form,
    pitch: Math.min(36, pitch),
    overhang: clamp(overhang, 0.3, 0.7),
  } as const
  const light = { ...rules, roof, roofsByBay: style !== 'japanese' }
  const roofs = placeRoofs([zones.filter(({ wing }) => wing === 'main')], light, 0).map(
    (placed) => ({ ...placed, base: POST_HEIGHT_M }),
  )
  const storeys = [{ rooms, openings, furniture: [...furnish(rooms, openings), ...placed] }]
  return {
    scope: 'building',
    floorHeight: 0.15,
    storeyHeight: POST_HEIGHT_M + 0.25,
    ceilingHeight: 2.6,
    storeys,
    roofs,
  }
}
