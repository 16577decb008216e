import { growRect, sideOfRect, type PlanRect, type PlanSide } from '@saoek/domain'
import { material } from '../../kit/material'
import type { Mesh } from '../../kit/mesh'
import { STOCK } from '../../kit/palette'
import { lastingMesh } from '../../kit/plants/growth'
import { clipped } from '../../kit/plants/shrubs'
import { mango, terminalia } from '../../kit/plants/trees'
import { pick } from '../../kit/random'
import { grit } from '../../kit/textures'
import { grey } from '../../kit/vector'
import { drawHip } from '../building/roofs'
import { alongRun, border, slab } from '../frames'
import { FACADES, type Facade } from '../looks/facades'
import type { Grounds } from './grounds'

const ASPHALT = material('#85858a', { texture: grit, size: [3, 3], rough: 0.85 })
const DIM_WINDOW = material('#39464e', { rough: 0.1, reflect: 0.15 })
const NEIGHBOUR: PlanRect = { x: -4, y: -9, width: 8, depth: 9 }
const PAVEMENT_M = 1.5
const ROAD_M = 7

/** A plain estate house, with its front wall at Z = 0. */
function drawNeighbour(mesh: Mesh, facade: Facade, storeys: number): void {
  const height = 0.3 + storeys * 2.9
  slab(mesh, facade.wall, NEIGHBOUR, 0, height)
  for (const side of ['front', 'left', 'right'] as const) {
    const wall = sideOfRect(NEIGHBOUR, side)
    alongRun(mesh, { ...wall, side }, () => {
      for (let y = 1.2; y < height; y += 2.9) {
        for (const x of [1.1, wall.length - 2.9]) {
          mesh.box(DIM_WINDOW, [x, y, 0], [1.8, 1.3, 0.01])
          for (const pane of [0, 0.9])
            border(mesh, STOCK.white, [x + pane, y, 0], [0.9, 1.3, 0.05], 0.05)
        }
      }
    })
  }
  mesh.within([0, height, 0], 0, () =>
    drawHip({ mesh, facade, covering: 'concrete_tile' }, growRect(NEIGHBOUR, 0.8), 28),
  )
}

const NEIGHBOURS = FACADES.contemporary.map((facade, index) =>
  lastingMesh(0, (mesh) => drawNeighbour(mesh, facade, index === 1 ? 2 : 1)),
)

/** A rendered wall with timber rails on top, along some sides of a plot. */
export function fence(
  { scene }: Grounds,
  plot: PlanRect,
  sides: PlanSide[],
  skin = STOCK.white,
): void {
  for (const side of sides) {
    const { length, ...start } = sideOfRect(plot, side)
    const bays = Math.round(length / 2.6)
    alongRun(scene, { ...start, length, side }, () => {
      scene.box(skin, [0, 0, -0.06], [length, 1.25, 0.12], grey(0.85))
      for (const y of [1.31, 1.44, 1.57])
        scene.box(STOCK.teak, [0, y, -0.015], [length, 0.09, 0.03], grey(0.6))
      for (let pier = 0; pier <= bays; pier++) {
        const half = side === 'back' ? 0.135 : 0.13
        scene.box(
          skin,
          [(pier * length) / bays - half, 0, -half],
          [2 * half, 1.62 + half, 2 * half],
          grey(0.85),
        )
      }
    })
  }
}

/** A road along the front of the plot, and a row of neighbours to each side. */
export function layStreet(grounds: Grounds, plot: PlanRect, buildingLine: number): void {
  const { scene, random } = grounds
  const kerb = plot.y + plot.depth + PAVEMENT_M
  const strip = (y: number, depth: number): PlanRect => ({ x: -120, y, width: 240, depth })
  grounds.pave(strip(kerb - PAVEMENT_M, PAVEMENT_M), STOCK.paving, 0.11)
  grounds.pave(strip(kerb, 0.16), STOCK.concrete, 0.125)
  grounds.pave(strip(kerb, ROAD_M), ASPHALT, 0.02)
  grounds.pave(strip(kerb + ROAD_M, 30), STOCK.paving, 0.11)
  for (let x = -60; x < 60; x += 4)
    scene.box(STOCK.white, [x, 0.02, kerb + ROAD_M / 2], [1.8, 0.002, 0.1], grey(0.7))
  fence(grounds, { ...plot, depth: buildingLine - plot.y }, ['left', 'back', 'right'])
  for (const [edge, hand] of [
    [plot.x, -1],
    [plot.x + plot.width, 1],
  ]) {
    grounds.drift(clipped, [edge, buildingLine + 0.5], [edge, kerb - 2.1], 0.85)
    grounds.drift(clipped, [edge, kerb - 2.1], [edge + hand * 24, kerb - 2.1], 0.9)
    for (const away of [7, 20, 33]) {
      scene.place(pick(random, NEIGHBOURS)(), [edge + hand * away, 0, buildingLine - 3.5])
      grounds.plant(
        pick(random, [mango, terminalia]),
        edge + hand * (away + 6.5),
        buildingLine - 2,
        random(0.6, 0.8),
      )
    }
  }
}
