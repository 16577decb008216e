import { times } from '../lists'
import { material } from '../material'
import { fbm } from '../noise'
import { STOCK } from '../palette'
import { grit, veins } from '../textures'
import { add, compass, dot, mul, sideOf, TAU, unit, UP, type Vector } from '../vector'
import {
  anyWay,
  arc,
  foliage,
  GOLDEN_ANGLE,
  lastingMesh,
  leaf,
  leafShade,
  type Plant,
} from './growth'

const broadLeaved = (
  seed: number,
  color: string,
  count: number,
  [stalk, blade, wide]: Vector,
): Plant =>
  lastingMesh(seed, (mesh, random) => {
    const skin = { ...foliage(color, 0.33), texture: veins, bump: 0.004 }
    for (let i = 0; i < count; i++) {
      const [angle, rise] = [i * GOLDEN_ANGLE, random(1.05, 1.55)]
      const side = compass(angle + TAU / 4, random(-0.5, 0.5))
      const stem = arc(
        mul(compass(angle), random(0, stalk * 0.14)),
        angle,
        rise,
        stalk * random(0.35, 1),
        0.15,
        4,
      )
      const rib = arc(stem[4], angle, rise - 0.2, blade * random(0.7, 1), random(0.5, 1.6), 20)
      const onBlade = (u: number, v: number): Vector => {
        const half = wide * Math.sin(Math.PI * v ** 0.8) ** 0.6 * (u - 0.5)
        return add(
          add(rib[Math.round(v * 20)], side, half),
          UP,
          Math.abs(half) * (0.35 + 0.1 * Math.sin(v * 17 + i)),
        )
      }
      mesh.tube(skin, stem, stalk * 0.016, stalk * 0.007, 5)
      mesh.surface(skin, 4, 20, onBlade, leafShade(random))
    }
  })

export const heliconia = broadLeaved(8, '#587640', 38, [1.5, 1.05, 0.28])
export const taro = broadLeaved(9, '#4f7042', 44, [0.65, 0.38, 0.2])

const bush = (seed: number, color: string, ragged: number, flower?: string): Plant =>
  lastingMesh(seed, (mesh, random) => {
    const [skin, petal] = [foliage(color), foliage(flower ?? color, 0.8)]
    for (let sprig = 0; sprig < 260; sprig++) {
      const out = compass(random(0, TAU), Math.asin(random(-0.45, 1)))
      const lump = 1 + ragged * (Math.sin(out[0] * 6 + seed) * Math.cos(out[2] * 5) + random(-1, 1))
      const at = add([0, 0.3, 0], out, (sprig < 70 ? 0.28 : 0.46) * lump)
      const base = random(0.85, 1.12)
      for (let i = 0; i < 18; i++) {
        if (flower && sprig > 195) {
          mesh.face(
            petal,
            leaf(add(add(at, out, 0.06), anyWay(random), 0.035), anyWay(random), out, 0.045, 0.04),
            [1, random(0.8, 1.3), 1],
          )
        } else {
          const outline = leaf(
            add(at, anyWay(random), random(0, 0.08)),
            unit(add(anyWay(random), out, 0.4)),
            add(out, UP),
            0.085,
            0.045,
          )
          mesh.face(skin, outline, leafShade(random, base))
        }
      }
    }
  })

export const clipped = bush(10, '#597534', 0.04)
export const shrub = bush(11, '#446234', 0.2)
export const ixora = bush(12, '#4a7230', 0.12, '#e2603a')
export const bougainvillea = bush(13, '#557c30', 0.26, '#d0488c')
export const jasmine = bush(14, '#4f7833', 0.14, '#d8d6c4')
export const plumbago = bush(23, '#587548', 0.18, '#8f8fd6')

export const fountainGrass = lastingMesh(15, (mesh, random) => {
  const skin = foliage('#788c55')
  for (let i = 0; i < 300; i++) {
    const angle = random(0, TAU)
    const path = arc(
      mul(compass(angle), random(0, 0.1)),
      angle,
      random(0.95, 1.55),
      random(0.45, 0.85),
      random(0.7, 2),
      5,
    )
    const side = compass(angle + TAU / 4)
    mesh.surface(
      skin,
      1,
      5,
      (u, v) => add(path[Math.round(v * 5)], side, (u - 0.5) * 0.02 * (1.05 - v * v)),
      leafShade(random),
    )
  }
})

export const rock = lastingMesh(17, (mesh, random) => {
  const facets = times(22, () => ({ normal: anyWay(random), depth: random(0.3, 0.45) }))
  mesh.surface(
    material('#958c7e', { texture: grit, size: [1, 1], bump: 0.004 }),
    48,
    24,
    (u, v) => {
      const out = compass(u * TAU, (v - 0.5) * Math.PI)
      const cut = Math.min(
        0.55,
        ...facets.map(({ normal, depth }) => depth / Math.max(0.01, dot(out, normal))),
      )
      const radius = cut * (0.85 + 0.3 * fbm(u, v, 8, 5, 3))
      return [out[0] * radius * 1.3, out[1] * radius * 0.75, out[2] * radius]
    },
  )
})

/** Half a metre square of mown grass, in tufts that are paler the taller they grow. */
export const turf = lastingMesh(16, (mesh, random) => {
  const skin = { ...STOCK.lawn, kind: 'grass', texture: undefined } as const
  mesh.blocksLight = false
  for (let tuft = 0; tuft < 110; tuft++) {
    const root: Vector = [random(-0.26, 0.26), 0, random(-0.26, 0.26)]
    const vigour = random()
    for (let blade = 0; blade < 5; blade++) {
      const at = add(root, compass(random(0, TAU)), 0.012)
      const lean = compass(random(0, TAU), random(0.7, 1.4))
      const side = sideOf(lean)
      const outline = [
        add(at, side, -0.004),
        add(at, side, 0.004),
        add(at, lean, 0.028 + vigour * 0.018),
      ]
      mesh.face(skin, outline, mul([1 + vigour * 0.1, 1, 1], 0.36 + vigour * 0.66))
    }
  }
})
