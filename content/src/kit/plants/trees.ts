import { times } from '../lists'
import { material } from '../material'
import { add, compass, mul, ORIGIN, TAU, UP, type Vector } from '../vector'
import {
  anyWay,
  BARK,
  branch,
  foliage,
  GOLDEN_ANGLE,
  lastingMesh,
  leaf,
  leafShade,
  type Plant,
} from './growth'

interface Crown {
  height: number
  spread: number
  depth: number
  lobes: number
  leafLength: number
  color: string
  /** How tall a lobe is for its width. */
  roundness: number
  flower?: string
}

const broadleaf = (
  seed: number,
  { height, spread, depth, lobes, leafLength, color, roundness, flower }: Crown,
): Plant =>
  lastingMesh(seed, (mesh, random) => {
    const [skin, petal] = [foliage(color), foliage(flower ?? color)]
    const inLobe = (): Vector => {
      const [x, y, z] = anyWay(random)
      return [x, y * roundness, z]
    }
    const tips = times(lobes, (i) => {
      const [x, y, z] = mul(
        compass(i * GOLDEN_ANGLE + random(), Math.asin(-0.25 + (1.25 * i) / lobes)),
        random(0.62, 1),
      )
      const lobe: Vector = [x * spread, height - depth + y * depth, z * spread]
      return times(9, () => add(lobe, inLobe(), spread * random(0.1, 0.33)))
    }).flat()
    branch(mesh, random, ORIGIN, UP, tips, spread * 0.0036)
    for (const tip of tips) {
      const [base, blooming] = [random(0.85, 1.15), random() < 0.45]
      for (let i = 0; i < 80; i++) {
        const offset = inLobe()
        const at = add(tip, offset, spread * 0.17 * Math.sqrt(random()))
        const outline = leaf(
          at,
          compass(random(0, TAU), random(-0.8, 0.3)),
          add(UP, anyWay(random), 0.8),
          leafLength * random(0.7, 1),
          leafLength * 0.6,
        )
        mesh.face(blooming && offset[1] > 0 ? petal : skin, outline, leafShade(random, base))
      }
    }
  })

export const rainTree = broadleaf(1, {
  height: 11,
  spread: 6,
  depth: 4.5,
  lobes: 30,
  leafLength: 0.32,
  color: '#546f35',
  roundness: 0.45,
})
export const mango = broadleaf(2, {
  height: 8,
  spread: 3.6,
  depth: 4.2,
  lobes: 30,
  leafLength: 0.28,
  color: '#436033',
  roundness: 0.8,
})
export const terminalia = broadleaf(3, {
  height: 8,
  spread: 2.8,
  depth: 3.6,
  lobes: 22,
  leafLength: 0.145,
  color: '#667f3a',
  roundness: 0.28,
})
export const flameTree = broadleaf(4, {
  height: 8,
  spread: 4.2,
  depth: 2.8,
  lobes: 26,
  leafLength: 0.21,
  color: '#5d8030',
  roundness: 0.4,
  flower: '#d8582a',
})
export const goldenShower = broadleaf(18, {
  height: 7,
  spread: 3,
  depth: 3.2,
  lobes: 22,
  leafLength: 0.18,
  color: '#60803a',
  roundness: 0.7,
  flower: '#dfc040',
})
export const pinkTrumpet = broadleaf(19, {
  height: 6.5,
  spread: 2.9,
  depth: 3,
  lobes: 20,
  leafLength: 0.16,
  color: '#cf9dab',
  roundness: 0.55,
  flower: '#e6c3cc',
})
export const maple = broadleaf(20, {
  height: 3.9,
  spread: 1.8,
  depth: 1.9,
  lobes: 16,
  leafLength: 0.11,
  color: '#96492f',
  roundness: 0.35,
  flower: '#b8672f',
})

export const frangipani = lastingMesh(5, (mesh, random) => {
  const [skin, petal] = [foliage('#4f7135', 0.35), material('#fff8e0')]
  const tips = times(130, (): Vector => {
    const [x, y, z] = mul(compass(random(0, TAU), Math.asin(random(-0.05, 1))), random(0.65, 1))
    return [x * 2.1, 2.1 + y * 1.7, z * 2.1]
  })
  branch(mesh, random, ORIGIN, UP, tips, 0.012, 0.22)
  for (const tip of tips) {
    for (let i = 0; i < 16; i++)
      mesh.face(
        skin,
        leaf(tip, compass(i * GOLDEN_ANGLE, random(-0.4, 0.9)), UP, random(0.26, 0.36), 0.09),
        leafShade(random),
      )
    if (random() > 0.6) continue
    for (let i = 0; i < 14; i++)
      mesh.face(
        petal,
        leaf(
          add(add(tip, UP, 0.16), anyWay(random), 0.06),
          anyWay(random),
          anyWay(random),
          0.07,
          0.06,
        ),
      )
  }
})

export const pine = lastingMesh(21, (mesh, random) => {
  const height = 9
  const needles = foliage('#3f5a3a', 0.7)
  mesh.rod(BARK, ORIGIN, [0, height, 0], 0.16, 0.02)
  for (let bough = 0; bough < 150; bough++) {
    const share = bough / 150
    const root: Vector = [0, 1.1 + share * (height - 1.1), 0]
    const out = compass(bough * GOLDEN_ANGLE, share * 0.6 - 0.2)
    const reach = (2 * (1 - share) + 0.2) * random(0.7, 1.1)
    for (let i = 0; i < 20 + reach * 55; i++) {
      const at = add(add(root, out, reach * Math.sqrt(random())), anyWay(random), 0.14)
      mesh.face(
        needles,
        leaf(
          at,
          compass(bough * GOLDEN_ANGLE + random(-1.2, 1.2), random(-0.5, 0.3)),
          add(UP, anyWay(random), 0.7),
          0.25,
          0.08,
        ),
        leafShade(random),
      )
    }
  }
})

export const bamboo = lastingMesh(22, (mesh, random) => {
  const [cane, skin] = [material('#8c9550', { rough: 0.4 }), foliage('#64803c')]
  for (let culm = 0; culm < 16; culm++) {
    const root = mul(compass(culm * GOLDEN_ANGLE), random(0.05, 0.45))
    const stem = mul(compass(culm * GOLDEN_ANGLE, random(1.4, 1.55)), random(2.6, 4))
    mesh.rod(cane, root, add(root, stem), 0.02, 0.006)
    for (let i = 0; i < 330; i++) {
      const at = add(add(root, stem, random(0.35, 1)), anyWay(random), random(0.05, 0.4))
      mesh.face(
        skin,
        leaf(at, compass(random(0, TAU), random(-0.9, 0.1)), UP, 0.19, 0.04),
        leafShade(random),
      )
    }
  }
})
