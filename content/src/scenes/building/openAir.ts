// Porches, terraces, balconies, carports and pavilions: their posts, rails, ceilings and lights.
import {
  FLOOR_SLAB_M,
  anyRectContains,
  growRect,
  isCoveredRoom,
  isGardenRoom,
  isIndoorRoom,
  rectContains,
  roomEdges,
  type DesignRoom,
  type RoomEdge,
} from '@saoek/domain'
import { times } from '../../kit/lists'
import { STOCK } from '../../kit/palette'
import { seeded } from '../../kit/random'
import { DOWN, grey, TAU, type Pair } from '../../kit/vector'
import { alongRun, slab } from '../frames'
import { globe } from '../furniture/props'
import { undersideAt } from './roofs'
import { hasDetail, SKIN_M, type Site } from './site'
import { drawSteps } from './stairs'

const STEPS_WIDTH_M = 1.5

/** The height of what is overhead at a point of a storey: the next floor, or the lowest roof. */
function headroomAt({ model }: Site, level: number, x: number, y: number): number {
  const slabHeight = model.storeyHeight - FLOOR_SLAB_M
  const above = model.storeys[level + 1]?.rooms.map((room) => growRect(room, 0.01)) ?? []
  const roofs = model.roofs.filter(
    (roof) => roof.storey === level && rectContains(growRect(roof, 0.01), x, y),
  )
  if (anyRectContains(above, x, y) || roofs.length === 0) return slabHeight
  return Math.min(slabHeight, Math.max(...roofs.map((roof) => undersideAt(roof, x, y))))
}

function railing({ scene, look }: Site, from: number, to: number): void {
  const { rail, frame, trim, details } = look.facade
  const skin = rail !== 'timber' ? STOCK.charcoal : details.includes('arches') ? trim : frame
  const bar = rail === 'timber' ? 0.06 : 0.025
  scene.box(skin, [from, 0.95, -0.03], [to - from, bar, bar + 0.02])
  if (rail === 'glass')
    return scene.clear.face(STOCK.clearGlass, [
      [from, 0, 0],
      [to, 0, 0],
      [to, 0.95, 0],
      [from, 0.95, 0],
    ])
  for (const y of [0.1, 0.76]) scene.box(skin, [from, y, -0.02], [to - from, bar * 0.8, bar])
  for (let x = from + 0.05; x < to - bar; x += bar + 0.09)
    scene.box(skin, [x, 0.1, -0.01], [bar * 0.8, 0.68, 0.02])
}

function arch({ scene, look }: Site, from: number, to: number, top: number): void {
  const curve = times(15, (i): Pair => [
    (from + to) / 2 - ((to - from) / 2 - 0.13) * Math.cos((i * TAU) / 28),
    top - 0.85 + 0.7 * Math.sin((i * TAU) / 28),
  ])
  curve.slice(1).forEach(([x, y], i) => {
    const [lastX, lastY] = curve[i]
    scene.prism(
      look.facade.trim,
      [
        [lastX, lastY, -0.1],
        [x, y, -0.1],
        [x, top, -0.1],
        [lastX, top, -0.1],
      ],
      [0, 0, 0.2],
    )
  })
}

const baysOf = ({ room, length }: RoomEdge): number =>
  room.kind === 'carport'
    ? 1
    : room.kind === 'porch'
      ? length > 6
        ? 3
        : 1
      : Math.ceil(length / (room.kind === 'balcony' && length < 7 ? 7 : 4.6))

/** An edge that has a flight of steps down to the land. */
export const isEntryEdge = ({ room, side }: RoomEdge): boolean =>
  room.kind === 'porch' && side === 'front'

function drawOpenEdge(site: Site, edge: RoomEdge, level: number, top: number): void {
  const { scene, model, look } = site
  const { room, length, side } = edge
  const isEntry = isEntryEdge(edge)
  const gapStart = (length - STEPS_WIDTH_M) / 2
  if (isEntry) drawSteps(site, gapStart, STEPS_WIDTH_M)
  if (room.kind !== 'carport') {
    scene.box(
      look.facade.trim,
      [0, -FLOOR_SLAB_M - 0.05, 0],
      [length + SKIN_M - 0.002, FLOOR_SLAB_M + 0.055, SKIN_M + 0.006 + room.x * 1e-4],
    )
    const spans = isEntry
      ? [
          [0, gapStart],
          [length - gapStart, length],
        ]
      : [[0, length]]
    if (level > 0 || model.floorHeight >= 0.9)
      for (const [from, to] of spans) railing(site, from, to)
  }
  if (site.seenFrom !== 'outside') return
  const bay = length / baysOf(edge)
  for (const from of times(baysOf(edge), (index) => index * bay)) {
    if (hasDetail(site, 'arches')) arch(site, from, from + bay, top)
    if (!hasDetail(site, 'brackets') || bay < 1.5) continue
    for (const [x, lean] of [
      [from, 0.5],
      [from + bay, -0.5],
    ])
      scene.beam(look.facade.post, [x, top - 0.6, 0], [x + lean, top - 0.05, 0], 0.07, 0.07)
  }
  const isScreened =
    hasDetail(site, 'slats') || hasDetail(site, 'lattice') || hasDetail(site, 'portal')
  const share =
    room.kind === 'balcony' && side === 'front' && length > 3 ? 0.28 : side === 'back' ? 1 : 0
  const foot = room.kind === 'carport' ? -model.floorHeight : 0
  const random = seeded(length * 50)
  for (let x = 0; isScreened && x < length * share; x += 0.125)
    scene.box(STOCK.teak, [x, foot, 0], [0.055, top - foot, 0.09], grey(random(0.75, 1.2)))
}

function drawPosts(site: Site, edges: RoomEdge[], level: number): void {
  const { scene, model, look } = site
  const { post, postWidth, accent, trim } = look.facade
  const walls = model.storeys[level].rooms.filter(isIndoorRoom).map((room) => growRect(room, 0.3))
  const taken: Pair[] = []
  for (const edge of edges) {
    for (let bay = 0; bay <= baysOf(edge); bay++) {
      const along = (bay * edge.length) / baysOf(edge)
      const [x, y] = edge.axis === 'x' ? [edge.x + along, edge.y] : [edge.x, edge.y + along]
      if (
        anyRectContains(walls, x, y) ||
        taken.some(([atX, atY]) => Math.hypot(atX - x, atY - y) < 0.6)
      )
        continue
      taken.push([x, y])
      const foot = level === 0 ? -model.floorHeight : -FLOOR_SLAB_M
      const top = site.seenFrom === 'above' ? 1 : headroomAt(site, level, x, y)
      const section = growRect({ x, y, width: 0, depth: 0 }, postWidth / 2)
      slab(scene, post, section, foot, top - foot)
      if (!hasDetail(site, 'piers') || level > 0) continue
      slab(scene, accent, growRect(section, 0.06), foot, 0.9 - foot)
      slab(scene, trim, growRect(section, 0.09), 0.9, 0.07)
    }
  }
}

function drawCeiling({ scene, look }: Site, room: DesignRoom, top: number, isFlat: boolean): void {
  if (isFlat) slab(scene, look.facade.soffit, room, top - 0.04, 0.035)
  if (scene.sky.lamps < 0.5) return
  const count = Math.ceil(room.width / 3)
  for (const x of times(count, (i) => room.x + ((i + 0.5) * room.width) / count)) {
    const z = room.y + room.depth * 0.55
    if (look.facade.rail === 'timber' || !isFlat) globe(scene, [x, top - 0.55, z], 0.1, 0.55)
    else scene.clear.box(STOCK.glow, [x - 0.05, top - 0.09, z - 0.05], [0.1, 0.01, 0.1])
    scene.lamp([x, top - 0.55, z], 8, { direction: DOWN, cone: -0.99, radius: 0.15 })
  }
}

/** The sides of a covered room that get posts and rails. The steps do not divide a porch's front. */
export function openEdgesOf(room: DesignRoom, rooms: DesignRoom[]): RoomEdge[] {
  const neighbours = rooms.filter(({ kind }) => kind !== 'steps')
  return roomEdges(room, neighbours).filter(
    ({ beyond }) =>
      !beyond || isGardenRoom(beyond) || (beyond.kind === 'carport' && room.kind !== 'carport'),
  )
}

export function drawOpenAir(site: Site, level: number): void {
  const { rooms } = site.model.storeys[level]
  const allEdges: RoomEdge[] = []
  for (const room of rooms.filter(isCoveredRoom)) {
    const top = headroomAt(site, level, room.x + room.width / 2, room.y + room.depth - 0.05)
    if (site.seenFrom === 'outside')
      drawCeiling(site, room, top, top >= site.model.storeyHeight - FLOOR_SLAB_M - 0.01)
    const edges = openEdgesOf(room, rooms)
    for (const edge of edges) alongRun(site.scene, edge, () => drawOpenEdge(site, edge, level, top))
    allEdges.push(...edges)
  }
  drawPosts(site, allEdges, level)
}
