// What lies beyond the plot. It hides the horizon and gives the glass something to reflect.
import { material } from '../../kit/material'
import { fbm } from '../../kit/noise'
import type { Plant } from '../../kit/plants/growth'
import { areca, coconut } from '../../kit/plants/palms'
import { shrub } from '../../kit/plants/shrubs'
import { mango, rainTree } from '../../kit/plants/trees'
import { pick } from '../../kit/random'
import { grit, mottle } from '../../kit/textures'
import { add, compass, sub, TAU, UP, type Pair } from '../../kit/vector'
import type { Setting } from '../looks/gardens'
import type { Grounds } from './grounds'

const FOREST = material('#47603f', { texture: grit, size: [0.2, 2.5], rough: 1, reflect: 0 })
const RICE = ['#7f9a3c', '#9aa845', '#b7a84e'].map((color) =>
  material(color, { texture: mottle, size: [2, 2], rough: 1 }),
)

interface Belt {
  species: Plant[]
  /** Radians between one plant and the next, and to each side of straight ahead. */
  step: number
  sweep?: number
  radius: Pair
  scale: Pair
}

function bearingOf({ scene }: Grounds): number {
  const [x, , z] = sub(scene.camera.target, scene.camera.eye)
  return Math.atan2(x, z)
}

function plantBelt(
  grounds: Grounds,
  { species, step, sweep = 1.2, radius, scale }: Belt,
  bearing = bearingOf(grounds),
): void {
  const { scene, random } = grounds
  for (let angle = -sweep; angle < sweep; angle += step) {
    const [x, , z] = add(
      scene.camera.target,
      compass(bearing + angle + random(-step, step) / 3),
      random(...radius),
    )
    grounds.plant(pick(random, species), x, z, random(...scale))
  }
}

function raiseHills(grounds: Grounds, radius: number, height: number): void {
  const { scene, random } = grounds
  const [shift, bearing] = [random(), bearingOf(grounds)]
  scene.surface(FOREST, 140, 12, (u, v) => {
    const crest = Math.max(0.05, fbm(u + shift, v * 0.25 + shift, 7, 4, 5, 0.5) * 2.2 - 0.45)
    return add(
      add([0, -1, 0], compass(bearing + (u - 0.5) * 2), radius * (1 + v * 0.6)),
      UP,
      height * crest * Math.sin(v * Math.PI),
    )
  })
}

function sowFields({ scene, random }: Grounds): void {
  for (let x = -150; x < 150; x += 25) {
    for (let z = -125; z < -10; z += 20) scene.box(pick(random, RICE), [x, 0, z], [24, 0.55, 19])
  }
}

export function fillDistance(
  grounds: Grounds,
  setting: Setting,
  tallTree: Plant,
  clearing: number,
): void {
  const woods = [mango, mango, rainTree]
  plantBelt(
    grounds,
    { species: [shrub], step: 0.11, sweep: 1.5, radius: [66, 75], scale: [8, 15] },
    bearingOf(grounds) + TAU / 2,
  )
  if (setting === 'fields') {
    sowFields(grounds)
    plantBelt(grounds, {
      species: [...woods, coconut],
      step: 0.035,
      sweep: 0.8,
      radius: [135, 175],
      scale: [0.7, 1.3],
    })
    plantBelt(grounds, {
      species: [coconut, rainTree],
      step: 0.3,
      radius: [50, 100],
      scale: [0.8, 1.2],
    })
    return raiseHills(grounds, 650, 85)
  }
  if (setting === 'hills') {
    plantBelt(grounds, {
      species: [tallTree, mango],
      step: 0.09,
      radius: [50, 90],
      scale: [0.6, 1.1],
    })
    plantBelt(grounds, { species: [shrub], step: 0.05, radius: [40, 48], scale: [1.5, 3] })
    raiseHills(grounds, 210, 40)
    return raiseHills(grounds, 520, 130)
  }
  if (setting !== 'street')
    plantBelt(grounds, {
      species: [shrub, shrub, areca],
      step: 0.07,
      radius: [clearing + 7, clearing + 9],
      scale: [1.2, 1.7],
    })
  plantBelt(grounds, {
    species: [...woods, tallTree],
    step: 0.17,
    radius: [clearing + 20, clearing + 34],
    scale: [0.8, 1.2],
  })
  plantBelt(grounds, { species: [shrub], step: 0.07, radius: [56, 60], scale: [5, 8] })
}
