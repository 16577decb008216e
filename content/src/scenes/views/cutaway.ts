import {
  growRect,
  isGardenRoom,
  rectAround,
  roomWalls,
  UNDERCROFT_HEIGHT_M,
  type LibraryIdea,
  type PlanRect,
} from '@saoek/domain'
import { material } from '../../kit/material'
import { STOCK } from '../../kit/palette'
import { seeded } from '../../kit/random'
import { Scene } from '../../kit/scene'
import { STUDIO, type Sky } from '../../kit/skies'
import { drawLevel } from '../building/building'
import { finishesOf, SKIN_M, type Site } from '../building/site'
import { drawWall } from '../building/walls'
import { slab } from '../frames'
import { drawFurniture } from '../furniture/furniture'
import { Grounds } from '../land/grounds'
import { lookOf } from '../looks/look'
import { frame } from './framing'

const LIGHT: Sky = {
  ...STUDIO,
  sunDir: [-0.45, 0.95, 0.5],
  sunSize: 0.06,
  sun: [2.4, 2.2, 1.9],
  zenith: [0.72, 0.74, 0.78],
}
const TABLE_TOP = material('#f0ede6')
const TABLE_LEVEL_M = -0.3
const GAP_M = 1.6

function standOnTable(scene: Scene, angle: number, rise: number): Scene {
  scene.camera = frame(scene.outline(), { angle, rise, fov: 28, fill: [0.915, 0.89], eyeHeight: 0 })
  slab(scene, TABLE_TOP, { x: -200, y: -200, width: 400, depth: 400 }, TABLE_LEVEL_M - 0.1, 0.1)
  return scene
}

function layPlinth({ scene, model, look }: Site, plot: PlanRect): void {
  const grounds = new Grounds(scene, seeded(look.seed))
  slab(scene, STOCK.white, growRect(plot, 0.08), TABLE_LEVEL_M, 0.29)
  slab(scene, STOCK.lawn, plot, -0.1, 0.1, [1.15, 1.05, 1.7])
  for (const room of model.storeys[0].rooms) {
    if (room.kind === 'carport' || isGardenRoom(room) || model.floorHeight >= UNDERCROFT_HEIGHT_M)
      grounds.pave(room)
    grounds.keepBare({
      ...growRect(room, 0.4),
      depth: room.depth + (['porch', 'carport'].includes(room.kind) ? 20 : 0.8),
    })
  }
  const { x, y, width, depth } = growRect(plot, -0.45)
  for (const side of [x, x + width]) grounds.drift(look.hedge, [side, y], [side, y + depth], 0.6)
  grounds.drift(look.border, [x, y + depth], [x + width, y + depth], 0.6)
}

/** Every storey of a house side by side, sliced at chest height like an architect's model. */
export function houseCutaway(idea: LibraryIdea): Scene {
  const { model } = idea
  const scene = new Scene(LIGHT)
  const site: Site = { scene, model, look: lookOf(idea), seenFrom: 'above' }
  const plot = growRect(rectAround(model.storeys[0].rooms), 1.1)
  layPlinth(site, plot)
  scene.within([0, model.floorHeight, 0], 0, () => drawLevel(site, 0))
  let nextX = plot.x + plot.width + GAP_M / 2
  for (let level = 1; level < model.storeys.length; level++) {
    const { x, width } = rectAround(model.storeys[level].rooms)
    scene.within([nextX - x, 0.6, 0], 0, () => {
      for (const room of model.storeys[level].rooms)
        if (room.kind !== 'stair') slab(scene, STOCK.white, room, TABLE_LEVEL_M - 0.6, 0.65)
      drawLevel(site, level)
    })
    nextX += width + GAP_M
  }
  return standOnTable(
    scene,
    nextX < plot.depth * 0.8 ? 1.2 : model.storeys.length > 1 ? 0.14 : 0.3,
    0.92,
  )
}

/** One room as a doll's house, without its ceiling and its two nearer walls. */
export function roomCutaway(idea: LibraryIdea): Scene {
  const { model } = idea
  const scene = new Scene({ ...LIGHT, sunDir: [0.35, 0.9, 0.65], sunSize: 0.15 })
  const site: Site = { scene, model, look: lookOf(idea), seenFrom: 'inside' }
  const [room] = model.storeys[0].rooms
  slab(scene, STOCK.white, growRect(room, SKIN_M), TABLE_LEVEL_M, 0.295)
  slab(scene, finishesOf(site, room).floor, room, -0.1, 0.1)
  for (const wall of roomWalls(room, model.storeys[0]))
    if (wall.side === 'back' || wall.side === 'left') drawWall(site, wall, 0)
  drawFurniture(site, room, 0)
  return standOnTable(scene, 0.7, 0.6)
}
