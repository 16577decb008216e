import { growRect, PLAN_SIDES, sideOfRect, type PlanRect } from '@saoek/domain'
import { times } from '../../kit/lists'
import { material, type Material } from '../../kit/material'
import { STOCK } from '../../kit/palette'
import { GOLDEN_ANGLE, leaf } from '../../kit/plants/growth'
import { fountainGrass, rock, taro } from '../../kit/plants/shrubs'
import { pavers } from '../../kit/textures'
import { add, compass, DOWN, grey, TAU, UP, type Vector } from '../../kit/vector'
import { alongRun, middleOf, slab } from '../frames'
import type { Grounds } from './grounds'

const POOL_TILES = material('#7fc0c8', { texture: pavers, size: [1, 2] })
const POND_WATER: Material = {
  ...STOCK.water,
  color: [0.1, 0.12, 0.16],
  reflect: 0.16,
  bump: 0.002,
}
const LILY_PAD = material('#5d7c3a', { rough: 0.35 })
const LILY_PETAL = material('#e58fb0', { kind: 'leaf' })
const COPING_M = 0.3

/** A swimming pool that fills `rect`, its coping included. */
export function digPool(grounds: Grounds, rect: PlanRect): void {
  const { scene } = grounds
  const basin = growRect(rect, -COPING_M)
  const { x, y, width, depth } = basin
  grounds.dig(basin)
  for (const side of PLAN_SIDES) {
    const edge = sideOfRect(basin, side)
    alongRun(scene, { ...edge, side }, () => {
      scene.box(STOCK.tile, [0, 0.02, 0], [edge.length + COPING_M, 0.06, COPING_M])
      scene.box(POOL_TILES, [0, -1.2, 0], [edge.length + COPING_M, 1.22, COPING_M])
    })
  }
  slab(scene, POOL_TILES, basin, -1.3, 0.1)
  scene.clear.face(STOCK.water, [
    [x, 0.01, y],
    [x + width, 0.01, y],
    [x + width, 0.01, y + depth],
    [x, 0.01, y + depth],
  ])
  if (!grounds.isDusk) return
  for (const share of [0.2, 0.5, 0.8]) {
    scene.lamp([x + width * share, -0.3, y + depth / 2], 2.2, {
      color: [0.6, 0.95, 1],
      radius: 0.25,
      direction: DOWN,
      cone: -0.6,
    })
  }
}

function lilies({ scene, random }: Grounds, clump: Vector, inFlower: boolean): void {
  for (let pad = 0; pad < 11; pad++) {
    const at = add(clump, [random(-0.4, 0.4), random(0.003, 0.015), random(-0.4, 0.4)])
    const radius = random(0.07, 0.15)
    scene.face(
      LILY_PAD,
      [at, ...times(14, (i) => add(at, compass((i * TAU) / 14 + pad), radius))],
      grey(random(0.7, 1.3)),
    )
  }
  for (let petal = 0; inFlower && petal < 22; petal++) {
    scene.face(
      LILY_PETAL,
      leaf(
        add(clump, UP, 0.04),
        compass(petal * GOLDEN_ANGLE, 0.3 + petal * 0.045),
        UP,
        0.12,
        0.04,
      ),
    )
  }
}

/** A lily pond inside `rect`, with a loose edge of stones and grasses. */
export function digPond(grounds: Grounds, rect: PlanRect): void {
  const { scene, random } = grounds
  const shore = (turn: number, reach = 1): Vector => {
    const angle = turn * TAU
    const wobble = reach * (0.44 + 0.035 * Math.sin(angle * 3) + 0.02 * Math.sin(angle * 5))
    return add(
      middleOf(rect, 0.06),
      [Math.sin(angle) * rect.width, 0, Math.cos(angle) * rect.depth],
      wobble,
    )
  }
  for (let i = 0; i < 60; i++)
    scene.clear.face(POND_WATER, [shore(0, 0), shore(i / 60), shore((i + 1) / 60)])
  const stones = Math.round((rect.width + rect.depth) * 5)
  for (const at of times(stones, (i) => shore(i / stones))) {
    scene.place(
      rock(),
      add(at, [random(-0.1, 0.1), -0.04, random(-0.1, 0.1)]),
      random(0.25, 0.6),
      random(0, TAU),
      grey(random(0.5, 1.1)),
    )
    if (random() < 0.16)
      grounds.plant(random() < 0.8 ? fountainGrass : taro, at[0], at[2], random(0.4, 0.7))
  }
  grounds.keepUnplanted(rect)
  for (let clump = 0; clump < stones / 7; clump++)
    lilies(grounds, shore(random(), random(0.3, 0.75)), clump % 2 === 0)
}
