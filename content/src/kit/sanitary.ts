// Pieces stand against a wall at local Z = 0, centred on X, and face +Z.
import { times } from './lists'
import type { Material } from './material'
import type { Mesh } from './mesh'
import { STOCK } from './palette'
import { add, ORIGIN, TAU, type Pair, type Vector } from './vector'

/** Pairs up a flat list of radius, height, radius, height… */
export const profile = (...values: number[]): Pair[] =>
  times(values.length / 2, (i) => [values[2 * i], values[2 * i + 1]])

const PAN = profile(0.14, 0, 0.145, 0.12, 0.17, 0.26, 0.19, 0.36, 0.19, 0.39, 0, 0.39)
const LID = profile(0.185, 0, 0.195, 0.008, 0.195, 0.025, 0.18, 0.038, 0.15, 0.042, 0, 0.044)
const BOWL = [
  ...profile(0.6, 0, 0.72, 0.06, 0.84, 0.28, 0.94, 0.62, 1, 0.96, 0.995, 0.99, 0.975, 1),
  ...profile(0.955, 0.99, 0.945, 0.95, 0.88, 0.6, 0.76, 0.3, 0.55, 0.17, 0, 0.15),
]

export function toilet(mesh: Mesh): void {
  mesh.soft(STOCK.china, [-0.19, 0, 0], [0.38, 0.74, 0.2], 0.03)
  mesh.soft(STOCK.china, [-0.195, 0.742, 0], [0.39, 0.035, 0.21], 0.015)
  mesh.soft(STOCK.steel, [-0.03, 0.77, 0.08], [0.06, 0.012, 0.04], 0.005)
  mesh.within([0, 0, 0.41], TAU / 4, () => {
    mesh.lathe(STOCK.china, ORIGIN, PAN, 1.45)
    mesh.lathe(STOCK.china, [0, 0.398, 0], LID, 1.45)
  })
}

/** A basin, a bath or a plate, by its size. */
export function bowl(
  mesh: Mesh,
  at: Vector,
  radius: number,
  height: number,
  stretch: number,
  skin: Material = STOCK.china,
): void {
  mesh.lathe(
    skin,
    at,
    BOWL.map(([out, up]): Pair => [out * radius, up * height]),
    stretch,
  )
}

export function tap(
  mesh: Mesh,
  at: Vector,
  height: number,
  reach: number,
  metal: Material = STOCK.brass,
): void {
  const neck = times(21, (i) =>
    add(at, [
      0,
      height + (Math.sin((i * TAU) / 40) * reach) / 2,
      ((1 - Math.cos((i * TAU) / 40)) * reach) / 2,
    ]),
  )
  mesh.tube(
    metal,
    [at, add(at, [0, height - 0.02, 0]), ...neck, add(at, [0, height - 0.04, reach])],
    0.013,
    0.013,
    12,
  )
}
