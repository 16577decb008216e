import {
  designBounds,
  growRect,
  isGardenRoom,
  roomEdges,
  type DesignModel,
  type PlanRect,
  type RoomEdge,
} from '@saoek/domain'
import { STOCK } from '../../kit/palette'
import { fountainGrass, rock } from '../../kit/plants/shrubs'
import { add, compass } from '../../kit/vector'
import type { Setting } from '../looks/gardens'
import type { Look } from '../looks/look'
import { fillDistance } from './distance'
import type { Grounds } from './grounds'
import { fence, layStreet } from './street'
import { digPond, digPool } from './water'

const FRONT_YARD_M = 4.5
const NARROW_HOUSE_M = 7
export const WIDE_HOUSE_M = 14.5

/** A tall, narrow house belongs on a street, and a wide one needs more land than a street has. */
function settingFor(model: DesignModel, { setting, seed }: Look): Setting {
  const { width } = designBounds(model)
  if (width <= NARROW_HOUSE_M && model.storeys.length > 1) return 'street'
  if (width > WIDE_HOUSE_M && setting === 'street') return seed % 2 ? 'pool' : 'pond'
  return setting
}

function layApproaches(grounds: Grounds, edges: RoomEdge[], end: number): void {
  const hasSteps = edges.some(({ room }) => room.kind === 'steps')
  const fronts = edges.filter(({ side }) => side === 'front')
  for (const { room, x, y, length } of fronts) {
    if (room.kind === 'carport' || room.kind === 'paving')
      grounds.pave({ x, y, width: length, depth: end - y })
  }
  for (const { x, y, length } of fronts.filter(
    ({ room }) => room.kind === 'steps' || (room.kind === 'porch' && !hasSteps),
  )) {
    grounds.steppingStones(x + length / 2, y + 0.5, end)
    for (const out of [1.5, 3.8]) grounds.bollard(x + length / 2 - 0.95, y + out)
  }
}

function plantAlongWalls(grounds: Grounds, edges: RoomEdge[], { hedge, border }: Look): void {
  for (const { room, side, x, y, length } of edges) {
    if (side === 'back' || isGardenRoom(room) || length < 1.5) continue
    if (side !== 'front') {
      const out = x + (side === 'right' ? 0.8 : -0.8)
      if (room.kind !== 'porch') grounds.drift(hedge, [out, y + 0.5], [out, y + length - 0.3], 0.8)
    } else if (room.kind !== 'carport' && room.kind !== 'porch') {
      grounds.drift(hedge, [x + 0.4, y + 0.75], [x + length - 0.4, y + 0.75], 0.8)
      grounds.drift(border, [x + 0.4, y + 1.45], [x + length - 0.4, y + 1.45], 0.62)
    }
  }
}

/** The widest stretch of the front garden that no path or drive crosses. */
function openLawn(edges: RoomEdge[], house: PlanRect): PlanRect {
  const ways = edges.filter(
    ({ room, side }) =>
      side === 'front' && ['porch', 'steps', 'carport', 'paving'].includes(room.kind),
  )
  const reach = ({ room, length }: RoomEdge): number =>
    room.kind === 'porch' ? 1.2 : length / 2 + 0.5
  const left = Math.min(...ways.map((way) => way.x + way.length / 2 - reach(way)))
  const right = Math.max(...ways.map((way) => way.x + way.length / 2 + reach(way)))
  const width = Math.min(10, Math.max(left, house.width - right) + 3.5)
  return {
    x: left > house.width - right ? left - width : right,
    y: house.depth + 2.1,
    width,
    depth: Math.max(4, house.width * 0.4),
  }
}

function islandBed(grounds: Grounds, x: number, z: number, { border }: Look): void {
  grounds.drift(border, [x - 0.9, z], [x + 0.9, z + 0.3], 0.7)
  grounds.drift(fountainGrass, [x - 0.7, z - 0.6], [x + 1.3, z - 0.4], 0.9)
  grounds.plant(rock, x + 1.6, z + 0.3, 0.9)
}

function paddockFence({ scene }: Grounds, z: number): void {
  for (const y of [0.45, 0.9]) scene.box(STOCK.white, [-40, y, z], [90, 0.1, 0.03])
  for (let x = -40; x < 50; x += 2.2) scene.box(STOCK.white, [x, 0, z - 0.1], [0.1, 1.15, 0.1])
}

/** Trees beside and behind the house, and a bed in a near corner of the picture. */
function frameWithPlants(
  grounds: Grounds,
  { width, depth }: PlanRect,
  look: Look,
  isOnStreet: boolean,
): void {
  const { scene, random } = grounds
  const { eye, target } = scene.camera
  const bearing = Math.atan2(target[0] - eye[0], target[2] - eye[2])
  const [nearSide, farSide] = eye[0] > target[0] ? [width + 2.6, -2.6] : [-2.6, width + 2.6]
  grounds.plant(look.smallTree, farSide, depth * random(0.55, 0.75), random(0.95, 1.15), 10)
  grounds.plant(look.smallTree, nearSide, depth * random(0, 0.15), random(1, 1.2), 10)
  for (const hand of [-1, 1]) {
    const toward = compass(bearing + hand * random(0.27, 0.37))
    const [x, , z] = add(eye, toward, (eye[2] + random(4, 6)) / -toward[2])
    grounds.plant(look.tallTree, x, z, random(1.1, 1.35))
  }
  if (isOnStreet) return
  const [x, , z] = add(eye, compass(bearing + (look.seed % 2 ? 0.3 : -0.3)), 3.2 + eye[1] * 3)
  if (z > depth + 2.5) islandBed(grounds, x, z, look)
}

/** Everything round a house or a carport, from the paving under it to the horizon. */
export function layFrontGarden(grounds: Grounds, model: DesignModel, look: Look): void {
  const { scene } = grounds
  const { rooms } = model.storeys[0]
  const house = designBounds(model)
  const { width, depth } = house
  const setting = settingFor(model, look)
  const edges = rooms.flatMap((room) => roomEdges(room, rooms)).filter(({ beyond }) => !beyond)
  const lawn = openLawn(edges, house)
  for (const room of rooms) if (room.kind !== 'planting') grounds.pave(room)
  layApproaches(grounds, edges, depth + (setting === 'street' ? FRONT_YARD_M : 28))
  if (setting === 'pool') digPool(grounds, lawn)
  else if (setting === 'pond') digPond(grounds, { ...lawn, depth: lawn.depth + 3 })
  else islandBed(grounds, lawn.x + lawn.width / 2, depth + (setting === 'street' ? 3.3 : 5), look)
  if (setting === 'street')
    layStreet(
      grounds,
      { x: -3.5, y: -3, width: width + 7, depth: depth + 3 + FRONT_YARD_M },
      depth - 1,
    )
  if (setting === 'grove' || setting === 'pool')
    fence(grounds, { x: -6.5, y: -3, width: width + 13, depth: depth + 2 }, [
      'left',
      'back',
      'right',
    ])
  if (setting === 'fields') paddockFence(grounds, -4)
  plantAlongWalls(grounds, edges, look)

  frameWithPlants(grounds, house, look, setting === 'street')
  const sown = growRect(house, 11)
  grounds.sow({ ...sown, y: -2, depth: scene.camera.eye[2] })
  fillDistance(grounds, setting, look.tallTree, Math.hypot(width, depth) / 2)
  grounds.spread()
}
