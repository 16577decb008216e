import { times } from '../../kit/lists'
import { material, type Material } from '../../kit/material'
import { cloth, STOCK } from '../../kit/palette'
import type { Plant } from '../../kit/plants/growth'
import { pick } from '../../kit/random'
import { profile } from '../../kit/sanitary'
import type { Scene } from '../../kit/scene'
import { add, grey, TAU, UP, type Pair, type Vector } from '../../kit/vector'
import type { Piece } from './piece'

export const LINEN = cloth('#eee9df')
export const CLAY = material('#b9a48c')
export const AMBER = material('#6e3c14', { rough: 0.12 })

const POT = profile(0.13, 0, 0.19, 0.12, 0.22, 0.28, 0.2, 0.4, 0.18, 0.4, 0.18, 0.35, 0, 0.35)
const JAR = profile(0.22, 0, 0.3, 0.15, 0.32, 0.45, 0.26, 0.72, 0.12, 0.86, 0.12, 1, 0, 1)
const scaled = (shape: Pair[], by: number): Pair[] =>
  shape.map(([radius, y]) => [radius * by, y * by])

export function pottedPlant(
  scene: Scene,
  at: Vector,
  plant: Plant,
  plantScale: number,
  size = 1,
): void {
  scene.lathe(CLAY, at, scaled(POT, size))
  scene.place(plant(), add(at, UP, 0.33 * size), plantScale * size, at[0] * 9)
}

export const jar = (scene: Scene, skin: Material, at: Vector, height: number): void =>
  scene.lathe(skin, at, scaled(JAR, height))

export function globe(scene: Scene, at: Vector, radius: number, cord = 0): void {
  const outline = times(11, (i): Pair => [
    Math.sin((i * TAU) / 20) * radius,
    -Math.cos((i * TAU) / 20) * radius,
  ])
  scene.clear.lathe(scene.sky.lamps ? STOCK.glow : STOCK.china, at, outline)
  if (cord) scene.clear.rod(STOCK.charcoal, add(at, UP, radius), add(at, UP, cord), 0.005)
}

export function pendant({ scene, decor }: Piece, at: Vector): void {
  scene.clear.lathe(
    decor.metal,
    at,
    profile(0.16, 0, 0.15, 0.06, 0.11, 0.13, 0.04, 0.17, 0.015, 0.22),
  )
  globe(scene, add(at, UP, 0.02), 0.045, 0.9)
}

/** A top on four splayed legs, centred on `at`, whose height is the top's. */
export function table(
  scene: Scene,
  timber: Material,
  [x, y, z]: Vector,
  width: number,
  depth: number,
): void {
  scene.soft(timber, [x - width / 2, y - 0.04, z - depth / 2], [width, 0.04, depth], 0.015)
  for (const across of [-1, 1]) {
    for (const along of [-1, 1]) {
      const leg = (inset: number, height: number): Vector => [
        x + across * (width / 2 - inset),
        height,
        z + along * (depth / 2 - inset),
      ]
      scene.rod(timber, leg(0.04, 0), leg(0.08, y - 0.02), 0.014, 0.024)
    }
  }
}

/** A row of books that starts at `at` and runs along X. */
export function books({ scene, decor, random }: Piece, at: Vector, count: number): void {
  for (let book = 0; book < count; book++) {
    scene.box(pick(random, [LINEN, LINEN, CLAY, ...decor.accents]), add(at, [book * 0.036, 0, 0]), [
      0.032,
      random(0.18, 0.27),
      0.17,
    ])
  }
}

export function pictures({ scene, decor, random, canHang }: Piece): void {
  if (!canHang(-0.8, 0.8)) return
  decor.accents.forEach((ink, index) => {
    const x = -0.76 + index * 0.8
    scene.box(decor.timber, [x, 1.25, 0], [0.72, 0.92, 0.03])
    scene.box(STOCK.white, [x + 0.02, 1.27, 0], [0.68, 0.88, 0.033])
    // Ranges of hills, one behind another.
    for (const [layer, paint] of [LINEN, CLAY, ink].entries()) {
      const phase = random(0, TAU)
      scene.surface(
        paint,
        24,
        1,
        (u, v) => [
          x + 0.09 + u * 0.54,
          1.34 + v * (0.58 - layer * 0.17 + 0.07 * Math.sin(u * 5 + phase)),
          0.034 + layer * 0.001,
        ],
        grey(0.8),
      )
    }
  })
}
