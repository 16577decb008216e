import { STOCK, wood } from '../../kit/palette'
import { pick } from '../../kit/random'
import type { Piece } from './piece'
import { globe, jar, LINEN, pictures, table } from './props'

const ROSEWOOD = wood('#7a3a2a')

export function bed(piece: Piece): void {
  const { scene, decor, random, width, depth } = piece
  const half = width / 2
  const throwOver = pick(random, decor.accents)
  scene.soft(decor.timber, [-half, 0, 0], [width, 0.9, 0.07], 0.02)
  scene.soft(decor.timber, [-half, 0.06, 0.05], [width, 0.2, depth - 0.05], 0.02)
  scene.soft(LINEN, [0.05 - half, 0.25, 0.08], [width - 0.1, 0.25, depth - 0.12], 0.07)
  scene.soft(LINEN, [-0.01 - half, 0.22, 0.72], [width + 0.02, 0.33, depth - 0.7], 0.1)
  scene.soft(throwOver, [-0.03 - half, 0.18, 1.35], [width + 0.06, 0.39, 0.55], 0.09)
  for (const x of width > 1.4 ? [-0.39, 0.39] : [0]) {
    scene.soft(LINEN, [x - 0.33, 0.49, 0.12], [0.66, 0.17, 0.42], 0.085)
    scene.soft(throwOver, [x * 0.8 - 0.2, 0.52, 0.46], [0.4, 0.26, 0.15], 0.075)
  }
  pictures(piece)
}

export function nightstand({ scene, decor, width, depth }: Piece): void {
  scene.soft(decor.timber, [-width / 2, 0.05, 0.02], [width, 0.4, depth - 0.02], 0.01)
  globe(scene, [0, 0.56, 0.2], 0.11)
}

export function wardrobe({ scene, decor, width, depth, tall }: Piece): void {
  const doors = Math.round(width / 0.45)
  for (let door = 0; door < doors; door++) {
    scene.box(
      decor.timber,
      [(door / doors - 0.5) * width, 0, 0],
      [width / doors - 0.012, tall ? 2.1 : 1.3, depth],
    )
  }
}

/** Tiered tables with brass vases, and a mat to kneel on. */
export function altar({ scene, decor, width }: Piece): void {
  table(scene, ROSEWOOD, [0, 0.9, 0.16], width * 0.4, 0.3)
  table(scene, ROSEWOOD, [0, 0.65, 0.2], width, 0.36)
  table(scene, ROSEWOOD, [0, 0.4, 0.45], width * 0.7, 0.3)
  jar(scene, STOCK.brass, [0, 0.9, 0.16], 0.34)
  for (const x of [-0.42, 0.42]) jar(scene, STOCK.brass, [x, 0.65, 0.2], 0.2)
  scene.soft(decor.accents[0], [-0.45, 0, 0.8], [0.9, 0.04, 0.55], 0.02)
}
