import {
  FLOOR_SLAB_M,
  growRect,
  isGardenRoom,
  isIndoorRoom,
  rectArea,
  roomWalls,
  UNDERCROFT_HEIGHT_M,
  type DesignRoom,
  type DesignWall,
} from '@saoek/domain'
import { STOCK } from '../../kit/palette'
import { DOWN, type Pair } from '../../kit/vector'
import { middleOf, slab } from '../frames'
import { drawFurniture } from '../furniture/furniture'
import { drawOpenAir } from './openAir'
import { drawRoofs } from './roofs'
import { finishesOf, SKIN_M, type Site } from './site'
import { drawStair } from './stairs'
import { drawWall } from './walls'

/** In a cut-away an upper storey rests on a low block, so its stair is flattened to fit. */
const STAIRWELL_M = 0.8

function drawFoundation({ scene, model, look }: Site, rooms: DesignRoom[]): void {
  const { floorHeight } = model
  const onPosts =
    floorHeight >= UNDERCROFT_HEIGHT_M || (floorHeight > 1 && look.facade.rail === 'timber')
  const posts: Pair[] = []
  rooms.forEach((room, index) => {
    if (!onPosts)
      return slab(
        scene,
        STOCK.concrete,
        growRect(room, 0.06 + index * 0.001),
        -floorHeight,
        floorHeight - 0.01,
      )
    for (const x of [room.x, room.x + room.width]) {
      for (const y of [room.y, room.y + room.depth]) {
        if (posts.some(([atX, atY]) => Math.hypot(atX - x, atY - y) < 1.3)) continue
        posts.push([x, y])
        scene.rod(look.facade.post, [x, -floorHeight, y], [x, -0.1, y], 0.15, 0.13)
        scene.box(STOCK.concrete, [x - 0.22, -floorHeight, y - 0.22], [0.44, 0.25, 0.44])
      }
    }
  })
}

/** Only what can be seen through the glass is worth furnishing for a view from outside. */
const showsFromOutside = (walls: DesignWall[]): boolean =>
  walls.some(
    ({ outer, side, openings }) =>
      outer &&
      side !== 'back' &&
      openings.some(({ kind }) => kind === 'window' || kind === 'slider'),
  )

function drawIndoorRoom(site: Site, room: DesignRoom, level: number): void {
  const { scene, model, seenFrom } = site
  const walls = roomWalls(room, model.storeys[level])
  for (const wall of walls) drawWall(site, wall, level)
  if (room.kind === 'stair' && level === 0) drawStair(site, room, model.storeyHeight)
  else if (room.kind === 'stair' && seenFrom === 'above') {
    scene.within([0, -STAIRWELL_M, 0], 0, () => drawStair(site, room, STAIRWELL_M))
  }
  if (seenFrom === 'above') return drawFurniture(site, room, level)
  slab(scene, STOCK.inside, room, model.ceilingHeight, 0.03)
  if (!showsFromOutside(walls)) return
  if (room.kind !== 'bathroom') drawFurniture(site, room, level)
  if (scene.sky.lamps > 0.5)
    scene.lamp(middleOf(room, 2.3), rectArea(room) * 1.15, {
      radius: 0.3,
      direction: DOWN,
      cone: -0.99,
      color: [1, 0.62, 0.33],
    })
}

/** One storey, with its floor at local Y = 0. */
export function drawLevel(site: Site, level: number): void {
  const { scene, model, look } = site
  const { rooms } = model.storeys[level]
  const floored = rooms.filter((room) => room.kind !== 'carport' && !isGardenRoom(room))
  if (level === 0) drawFoundation(site, floored)
  floored.forEach((room, index) => {
    if (room.kind === 'stair' && level > 0) return
    slab(scene, isIndoorRoom(room) ? finishesOf(site, room).floor : STOCK.deck, room, -0.1, 0.1)
    if (level > 0 || model.floorHeight > 1)
      slab(
        scene,
        look.facade.trim,
        growRect(room, SKIN_M - 0.002 - index * 0.0005),
        -FLOOR_SLAB_M,
        FLOOR_SLAB_M - 0.004,
      )
  })
  for (const room of rooms) {
    if (isIndoorRoom(room)) drawIndoorRoom(site, room, level)
    else drawFurniture(site, room, level)
  }
  drawOpenAir(site, level)
}

export function drawBuilding(site: Site): void {
  const { storeys, floorHeight, storeyHeight } = site.model
  for (const level of storeys.keys())
    site.scene.within([0, floorHeight + level * storeyHeight, 0], 0, () => drawLevel(site, level))
  drawRoofs(site)
}
