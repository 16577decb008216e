import {
  growRect,
  roomWalls,
  type DesignRoom,
  type DesignWall,
  type LibraryIdea,
} from '@saoek/domain'
import { masonry, STOCK } from '../../kit/palette'
import { areca } from '../../kit/plants/palms'
import { shrub } from '../../kit/plants/shrubs'
import { bamboo } from '../../kit/plants/trees'
import { seeded } from '../../kit/random'
import { Scene } from '../../kit/scene'
import { DAY, type Sky } from '../../kit/skies'
import { grey, type Vector } from '../../kit/vector'
import { finishesOf, type Site } from '../building/site'
import { drawWall } from '../building/walls'
import { alongRun, offsetIn, slab } from '../frames'
import { drawFurniture } from '../furniture/furniture'
import { lookOf } from '../looks/look'

const LIGHT: Sky = {
  ...DAY,
  sunDir: [0.5, 0.85, -0.5],
  sun: [2.2, 1.95, 1.55],
  haze: 0,
  lamps: 1,
}
const DAYLIGHT: Vector = [0.92, 0.97, 1.06]
const GARDEN_WALL = masonry('#c4b8a4')
/** The camera stands behind the front wall, so the room is drawn this much deeper. */
const STANDING_ROOM_M = 2

/** A planted court beyond a window, and the soft light that it lets in. */
function outlook({ scene, look }: Site, wall: DesignWall): void {
  const random = seeded(look.seed)
  const glazed = wall.openings.filter(({ kind }) => kind === 'window' || kind === 'slider')
  if (glazed.length === 0) return
  alongRun(scene, wall, () => {
    scene.box(GARDEN_WALL, [-3, 0, 3.2], [wall.length + 6, 2.4, 0.2])
    for (let x = -2.5; x < wall.length + 3; x += 0.9) {
      scene.place(
        (look.seed % 2 ? areca : bamboo)(),
        [x, -0.1, random(2.3, 2.8)],
        random(0.8, 1.05),
        x,
        grey(0.65),
      )
      scene.place(
        (random() < 0.5 ? shrub : look.border)(),
        [x, -0.1, random(1.5, 1.9)],
        random(0.9, 1.2),
        x,
        grey(0.65),
      )
    }
    for (const opening of glazed) {
      const { width, sill, head } = opening
      const at: Vector = [offsetIn(wall, opening) + width / 2, (sill + head) / 2 + 0.1, 0.45]
      scene.lamp(at, 0.9 + 0.4 * width * (head - sill), {
        color: DAYLIGHT,
        radius: 0.4,
        direction: [0, -0.15, -1],
        cone: 0,
      })
    }
  })
}

/** A room at eye level, from its doorway. */
export function roomScene(idea: LibraryIdea): Scene {
  const { model } = idea
  const [storey] = model.storeys
  const [room] = storey.rooms
  const { width, depth } = room
  const eye: Vector = [
    width - Math.min(0.8, width * 0.16),
    1.35,
    depth + Math.min(1.7, (width * 1.25) / depth + 0.3),
  ]
  const scene = new Scene(
    { ...LIGHT },
    {
      eye,
      target: [width * (width < 2.4 ? 0.27 : 0.42), width < 2.4 ? 1.02 : 1.08, depth * 0.2],
      fov: width < 3.2 ? 66 : 59,
    },
  )
  const site: Site = { scene, model, look: lookOf(idea), seenFrom: 'inside' }
  // A photographer would open the lens for darker finishes.
  const paleness = Object.values(finishesOf(site, room)).reduce(
    (sum, { color }) => sum + color[1],
    0,
  )
  scene.sky.exposure = 5.3 - 1.05 * paleness
  const shell: DesignRoom = { ...room, depth: depth + STANDING_ROOM_M }
  slab(scene, STOCK.paving, growRect(shell, 8), -0.2, 0.1, grey(0.6))
  slab(scene, finishesOf(site, room).floor, growRect(shell, 0.1), -0.1, 0.1)
  slab(scene, STOCK.white, growRect(shell, 0.2), model.ceilingHeight - 0.001, 0.1)
  for (const wall of roomWalls(shell, { rooms: [shell], openings: storey.openings })) {
    drawWall(site, wall, 0)
    outlook(site, wall)
  }
  drawFurniture(site, room, 0)
  for (const z of [depth * 0.4, eye[2] - 0.5])
    scene.lamp([width * 0.6, 1.75, z], 0.3 + width * depth * 0.045, {
      color: DAYLIGHT,
      radius: 0.5,
    })
  return scene
}
