import {
  designBounds,
  growRect,
  isIndoorRoom,
  type DesignModel,
  type LibraryIdea,
} from '@saoek/domain'
import { terminalia } from '../../kit/plants/trees'
import { seeded, type Random } from '../../kit/random'
import { Scene, type Camera } from '../../kit/scene'
import { DAY, DUSK, GOLDEN, type Sky } from '../../kit/skies'
import { add, compass, type Vector } from '../../kit/vector'
import { clamp } from '../../tracer/math'
import { drawBuilding } from '../building/building'
import { fillDistance } from '../land/distance'
import { layFrontGarden, WIDE_HOUSE_M } from '../land/frontGarden'
import { Grounds } from '../land/grounds'
import { fence } from '../land/street'
import { drawZone } from '../land/zones'
import { lookOf, type Look } from '../looks/look'
import { frame } from './framing'
import { angleShowingDoor, frontDoorInSight } from './frontDoor'

const MORNING: Sky = { ...DAY, sunDir: [0.62, 0.52, 0.62], exposure: 1.02 }
const AFTERNOON: Sky = {
  ...GOLDEN,
  sun: [5.3, 4.3, 3],
  zenith: [0.09, 0.29, 0.7],
  horizon: [0.85, 0.95, 0.98],
  glow: [2, 1.25, 0.4],
  exposure: 1,
  lamps: 0,
}

/** The side to stand on, right (1) or left (-1). From the shallower, no wing hides another. */
function openSide(model: DesignModel): number {
  const { width } = designBounds(model)
  const rooms = model.storeys.flatMap((storey) => storey.rooms).filter(isIndoorRoom)
  const porch = model.storeys[0].rooms.find(({ kind }) => kind === 'porch')
  const hasFlatFront = porch && rooms.every((room) => room.y + room.depth <= porch.y)
  if (hasFlatFront && width > WIDE_HOUSE_M) return porch.x > width / 2 ? 1 : -1
  const lean = rooms.reduce(
    (sum, room) =>
      sum +
      (room.x + room.width / 2 - width / 2) * room.width * room.depth * (room.y + room.depth) ** 2,
    0,
  )
  return lean > 0 ? -1 : 1
}

/** The sky for a camera at any angle. A sun about 65° round from it models the walls best. */
function skyFor(random: Random, { roofs }: DesignModel, isDusk: boolean): (angle: number) => Sky {
  // A low sun reaches under deep eaves.
  const afternoons = roofs.some(({ overhang }) => overhang > 1) ? 0.7 : 0.25
  const sky = isDusk ? { ...DUSK, exposure: 1.3 } : random() < afternoons ? AFTERNOON : MORNING
  const [sunTurn, cover, drift] = [random(0.9, 1.15), sky.cover * random(0.5, 1), random()]
  return (angle) => ({
    ...sky,
    sunDir: compass(angle - Math.sign(angle) * sunTurn, Math.asin(sky.sunDir[1])),
    glowDir: compass(angle - Math.sign(angle) * 2.2),
    cover,
    drift,
    haze: isDusk ? 0.0008 : 0.0014,
  })
}

function cameraAt(
  outline: Vector[],
  { model, category }: LibraryIdea,
  angle: number,
  isDusk: boolean,
): Camera {
  const { width } = designBounds(model)
  // A long, low house shows its roofs and garden better from a little higher.
  const eyeHeight = clamp(width * 0.3 - 1.8, 1.8, isDusk || model.roofs[0].pitch === 0 ? 2.4 : 4)
  const across = width > WIDE_HOUSE_M ? 0.96 : category === 'house' ? 0.87 : 0.76
  return frame(outline, { angle, rise: 0, fov: 50, fill: [across, 0.7], eyeHeight })
}

/** A house or a carport under its sky, with the camera placed, before there is any land. */
export function framedBuilding(
  idea: LibraryIdea,
  isDusk: boolean,
): { scene: Scene; look: Look; angle: number } {
  const { model } = idea
  const isHouse = idea.category === 'house'
  const look = isHouse ? lookOf(idea) : { ...lookOf(idea), setting: 'grove' as const }
  const random = seeded(look.seed + Number(isDusk))
  const preferred = openSide(model) * (isDusk ? -random(0.2, 0.34) : random(0.3, 0.5))
  const skyAt = skyFor(random, model, isDusk)
  const scene = new Scene(skyAt(preferred))
  drawBuilding({ scene, model, look, seenFrom: 'outside' })
  const outline = scene.outline()
  const doorInSight = (angle: number): number =>
    frontDoorInSight(scene, model, cameraAt(outline, idea, angle, isDusk).eye)
  const angle = isDusk ? preferred : angleShowingDoor(preferred, doorInSight)
  scene.sky = skyAt(angle)
  scene.camera = cameraAt(outline, idea, angle, isDusk)
  return { scene, look, angle }
}

/** A house or a carport from the street by day, or from another angle at dusk. */
export function buildingScene(idea: LibraryIdea, isDusk: boolean): Scene {
  const { model } = idea
  const { scene, look, angle } = framedBuilding(idea, isDusk)
  const { width, depth } = designBounds(model)
  const grounds = new Grounds(scene, seeded(look.seed))
  for (const zone of model.storeys[0].rooms)
    if (zone.kind === 'planting') drawZone(grounds, zone, look)
  layFrontGarden(grounds, model, look)
  if (isDusk) {
    // Dark walls need the stronger floodlights.
    const power = 16 / Math.max(0.18, look.facade.wall.color[1])
    for (const share of [0.25, 0.75])
      scene.lamp([width * share, 1.2, depth + 5], power, {
        direction: [0, 0.7, -1],
        cone: 0.55,
        radius: 0.4,
      })
  } else {
    // A tree outside the frame, whose shadow falls across the foreground.
    const { sunDir } = scene.sky
    const [x, , z] = add(add(scene.camera.eye, compass(angle), -6), sunDir, 6.5 / sunDir[1])
    scene.place(terminalia(), [x, 0, z], 1.1)
  }
  return scene
}

/** A walled garden, as seen from the house. */
export function gardenScene(idea: LibraryIdea, isDusk: boolean): Scene {
  const { model } = idea
  const look = lookOf(idea)
  const plot = designBounds(model)
  const angle = isDusk ? -0.16 : 0.24
  const scene = new Scene(skyFor(seeded(look.seed), model, isDusk)(angle))
  const target: Vector = [
    plot.width * 0.45,
    1.1 + Math.max(0, ...model.roofs.map(({ pitch }) => 0.4 + pitch / 70)),
    3,
  ]
  const [x, , z] = add(target, compass(angle), plot.depth * 0.55 + (model.roofs.length ? 5.6 : 3.5))
  scene.camera = { eye: [x, 2.4, z], target, fov: 58 }
  drawBuilding({ scene, model, look, seenFrom: 'outside' })

  const grounds = new Grounds(scene, seeded(look.seed))
  for (const zone of model.storeys[0].rooms) drawZone(grounds, zone, look)
  fence(grounds, growRect(plot, 0.15), ['left', 'back', 'right'], look.facade.wall)
  if (isDusk) scene.lamp([plot.width * 0.35, 3, plot.depth], 22, { radius: 0.6 })
  grounds.plant(look.tallTree, plot.width * 0.8, -3.5, 0.9)
  grounds.sow({ ...plot, x: -2, width: plot.width + 4, depth: z })
  fillDistance(grounds, 'grove', look.tallTree, 3)
  grounds.spread()
  return scene
}
