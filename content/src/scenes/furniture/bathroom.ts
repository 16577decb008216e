import { DOUBLE_VANITY_M } from '@saoek/domain'
import { times } from '../../kit/lists'
import type { Material } from '../../kit/material'
import { cloth, STOCK } from '../../kit/palette'
import { areca } from '../../kit/plants/palms'
import { taro } from '../../kit/plants/shrubs'
import { bowl, profile, tap } from '../../kit/sanitary'
import type { Scene } from '../../kit/scene'
import { add, grey, TAU, type Vector } from '../../kit/vector'
import { border } from '../frames'
import type { Piece } from './piece'
import { AMBER, globe, jar, LINEN, pottedPlant, table } from './props'

const MAT = cloth('#c4b49a')

/** Cloth hung over a rail or a rim that runs along X, in loose folds. */
function towel(scene: Scene, skin: Material, over: Vector, width: number, drop: number): void {
  scene.surface(skin, 18, 20, (u, v) => {
    const hang = Math.abs(2 * v - 1)
    const fold = 0.008 * hang * Math.sin(u * 14 + v * 3)
    return add(over, [
      (u - 0.5) * width * (1 - 0.06 * hang),
      0.02 - drop * hang ** 1.6,
      0.03 * Math.tanh((v - 0.5) * 14) + fold,
    ])
  })
}

function mirror({ scene, decor }: Piece, x: number, half: number): void {
  const outline = times(48, (i): Vector => {
    const angle = ((i + 0.5) * TAU) / 48
    return [
      x + half * Math.cos(angle),
      (i < 24 ? 2.15 - half : 1.25 + half) + half * Math.sin(angle),
      0.03,
    ]
  })
  scene.face(STOCK.mirror, outline)
  scene.tube(decor.metal, [...outline, outline[0]], 0.01)
}

export function basin(piece: Piece): void {
  const { scene, decor, width, depth, canHang } = piece
  const half = width / 2
  const bowls = width > DOUBLE_VANITY_M ? [-0.42, 0.42] : [0]
  scene.box(decor.timber, [-half, 0.36, 0], [width, 0.42, depth - 0.03])
  for (let x = 0.015 - half; x < half; x += 0.03)
    scene.rod(decor.timber, [x, 0.36, depth - 0.03], [x, 0.77, depth - 0.03], 0.014)
  scene.soft(STOCK.marble, [-half - 0.01, 0.78, 0], [width + 0.02, 0.04, depth], 0.005)
  for (const x of bowls) {
    bowl(scene, [x, 0.82, 0.28], 0.165, 0.13, 1.3)
    tap(scene, [x, 0.82, 0.06], 0.24, 0.16, decor.metal)
  }
  if (!canHang(-half, half)) return
  for (const x of bowls) mirror(piece, x, bowls.length === 1 && width > 0.9 ? 0.38 : 0.28)
  for (const x of [-half - 0.04, half + 0.04]) globe(scene, [x, 1.8, 0.16], 0.065, 0.9)
  jar(scene, AMBER, [0.08 - half, 0.82, 0.14], 0.15)
  pottedPlant(scene, [half - 0.09, 0.82, 0.14], areca, 0.4, 0.26)
  scene.soft(MAT, [-0.38, 0, depth + 0.03], [0.76, 0.016, 0.48], 0.008)
}

export function shower({ scene, decor, width, depth, tall }: Piece): void {
  const height = tall ? 2.05 : 1.3
  const x = 0.4 - width / 2
  const screen = Math.max(0.45, width - 0.7)
  scene.box(decor.wet.floor, [-width / 2, 0, 0], [width, 0.004, depth], grey(0.7))
  scene.box(decor.metal, [x - 0.25, 0, 0.1], [0.5, 0.007, 0.05])
  scene.tube(
    decor.metal,
    [
      [x, 1, 0.04],
      [x, height, 0.04],
      [x, height + 0.05, 0.09],
      [x, height + 0.05, 0.38],
    ],
    0.012,
  )
  scene.lathe(
    decor.metal,
    [x, height, 0.38],
    profile(0, 0, 0.12, 0, 0.12, 0.012, 0.015, 0.02, 0.012, 0.05),
  )
  scene.rod(decor.metal, [x - 0.13, 1, 0.05], [x + 0.13, 1, 0.05], 0.024)
  border(scene, decor.metal, [-width / 2, 0, depth - 0.02], [screen, height, 0.02], 0.014)
  const [left, right, z] = [-width / 2, screen - width / 2, depth - 0.01]
  scene.clear.face(STOCK.clearGlass, [
    [left, 0, z],
    [right, 0, z],
    [right, height, z],
    [left, height, z],
  ])
  if (width < 1.5) return
  scene.rod(decor.metal, [width / 2 - 0.7, 1.3, 0.07], [width / 2 - 0.08, 1.3, 0.07], 0.009)
  towel(scene, LINEN, [width / 2 - 0.53, 1.3, 0.07], 0.28, 0.6)
  towel(scene, decor.accents[0], [width / 2 - 0.24, 1.3, 0.07], 0.22, 0.45)
}

export function bathtub({ scene, decor, width, depth }: Piece): void {
  bowl(scene, [0, 0, depth / 2], depth / 2, 0.58, width / depth)
  tap(scene, [0.2 - width / 2, 0, 0.03], 0.8, 0.26, decor.metal)
  towel(scene, decor.accents[0], [0.1, 0.58, depth - 0.015], 0.3, 0.26)
  scene.box(decor.timber, [-0.4, 0.58, 0.02], [0.2, 0.02, depth - 0.04])
  jar(scene, AMBER, [-0.3, 0.6, depth / 2], 0.14)
}

/** Rails beside the toilet and a seat in the shower, for a bathroom with a wheelchair's door. */
export function grabRails({ scene, decor }: Piece): void {
  scene.tube(
    decor.metal,
    [
      [0.34, 0.78, 0],
      [0.34, 0.78, 0.56],
      [0.34, 0.75, 0.62],
      [0.34, 0.65, 0.62],
      [0.34, 0.62, 0.56],
      [0.34, 0.62, 0],
    ],
    0.016,
  )
  scene.tube(
    decor.metal,
    [
      [-0.42, 0.8, 0],
      [-0.42, 0.82, 0.06],
      [-0.42, 1.48, 0.06],
      [-0.42, 1.5, 0],
    ],
    0.016,
  )
  table(scene, STOCK.teak, [-0.85, 0.46, 0.3], 0.5, 0.36)
  scene.box(decor.timber, [-0.3, 1.3, 0], [0.6, 0.03, 0.2])
  for (const y of [1.33, 1.385]) scene.soft(LINEN, [-0.26, y, 0.01], [0.28, 0.055, 0.18], 0.025)
  pottedPlant(scene, [0.17, 1.33, 0.1], taro, 0.9, 0.28)
}
