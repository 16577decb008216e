// Outdoor services, each shown as a model of a house on its plot.
import { times } from '@saoek/content/kit/lists'
import { material } from '@saoek/content/kit/material'
import { paint, STOCK } from '@saoek/content/kit/palette'
import { profile } from '@saoek/content/kit/sanitary'
import type { Scene } from '@saoek/content/kit/scene'
import { add, grey, type Vector } from '@saoek/content/kit/vector'
import { DARK, glossy, gritty, plastic } from './finishes'
import { barrel, blob, type Shape } from './forms'
import { door, glazing } from './joinery'
import { ladder } from './tools'

const GRID = profile(0.2, 0.2, 2.5, 0.2, 4.8, 0.2, 0.2, 3.8, 2.5, 3.8, 4.8, 3.8, 4.8, 2)

function storey(scene: Scene, y: number, hasDoor = true): void {
  const glaze = (at: Vector, turn: number): void =>
    scene.within(at, turn, () => void glazing(scene, { colour: 'black', size: [160, 120] }))
  scene.box(STOCK.white, [0, y, 0], [5, 2.7, 4])
  glaze([2.7, y + 0.85, 4], 0)
  glaze([5, y + 0.85, 2.8], Math.PI / 2)
  if (hasDoor)
    scene.within([0.9, y, 4], 0, () => void door(scene, { style: 'grooved', colour: 'teak' }))
  else glaze([0.5, y + 0.85, 4], 0)
}

/** Without all its `courses` of tiles, the front shows its rafters. */
function roof(scene: Scene, y: number, colour: string, courses = 8): void {
  const tiles = plastic(colour)
  scene.prism(
    STOCK.white,
    [
      [0, y, 0],
      [0, y, 4],
      [0, y + 1.2, 2],
    ],
    [5, 0, 0],
  )
  const onSlope = (x: number, share: number, side: number): Vector => [
    x,
    y - 0.2 + share * 1.55,
    2 + side * 2.5 * (1 - share),
  ]
  times(9, (i) =>
    scene.beam(
      STOCK.teak,
      onSlope(i * 0.68 - 0.22, 0, 1),
      onSlope(i * 0.68 - 0.22, 1, 1),
      0.09,
      0.1,
    ),
  )
  for (const side of [1, -1])
    times(side > 0 ? courses : 8, (row) =>
      times(14, (i) =>
        scene.beam(
          tiles,
          add(onSlope(i * 0.41 - 0.17, row / 8, side), [0, 0.15, 0]),
          add(onSlope(i * 0.41 - 0.17, (row + 1.08) / 8, side), [0, 0.09, 0]),
          0.395,
          0.04,
          grey(0.8 + ((i * 7 + row * 3) % 4) * 0.06),
        ),
      ),
    )
}

function cottage(scene: Scene, colour = 'charcoal'): void {
  storey(scene, 0)
  roof(scene, 2.7, colour)
}

const PLOTS: Record<string, (scene: Scene) => void> = {
  bungalow: (scene) => cottage(scene, 'terracotta'),
  storeys(scene) {
    storey(scene, 0)
    storey(scene, 2.7, false)
    scene.box(STOCK.teak, [-0.05, 2.55, -0.05], [5.1, 0.25, 4.6])
    roof(scene, 5.4, 'charcoal')
  },
  raised(scene) {
    for (const [x, z] of GRID) scene.rod(STOCK.teak, [x, 0, z], [x, 1.8, z], 0.14)
    scene.box(STOCK.deck, [-0.1, 1.7, -0.1], [5.2, 0.15, 4.8])
    times(7, (i) => scene.box(STOCK.teak, [0.7, 1.5 - i * 0.23, 4.7 + i * 0.24], [1.2, 0.07, 0.3]))
    storey(scene, 1.85)
    roof(scene, 4.55, 'brown')
  },
  piles(scene) {
    scene.box(gritty('teak', 2), [-0.5, 0, -0.5], [6.5, 0.03, 6])
    GRID.forEach(([x, z], i) =>
      barrel(scene, STOCK.concrete, [x, 0, z * 1.2], [x, 3 - i * 0.36, z * 1.2], 0.3, 0.14),
    )
  },
  slab(scene) {
    scene.box(gritty('beige', 2), [0, 0, 0], [6.5, 0.05, 5.5])
    scene.box(STOCK.concrete, [0, 0, 0], [3.8, 0.3, 5.5])
    for (const z of [-0.1, 5.5]) scene.box(STOCK.teak, [0, 0, z], [6.5, 0.34, 0.1])
    times(11, (i) => scene.rod(DARK, [0, 0.18, 0.25 + i / 2], [6.5, 0.18, 0.25 + i / 2], 0.025))
    times(5, (i) => scene.rod(DARK, [4.2 + i / 2, 0.2, 0], [4.2 + i / 2, 0.2, 5.5], 0.025))
  },
  reroof(scene) {
    storey(scene, 0)
    roof(scene, 2.7, 'red', 3)
  },
  flat(scene) {
    storey(scene, 0)
    scene.box(STOCK.concrete, [-0.3, 2.7, -0.3], [5.6, 0.2, 4.6])
    scene.box(glossy('green'), [-0.31, 2.8, -0.31], [3.8, 0.11, 4.62])
    barrel(scene, plastic('navy'), [4.3, 2.9, 2.5], [4.3, 3.5, 2.5], 0.3, 0.26)
  },
}

/** Work beside a finished house. */
const ADDITIONS: Record<string, (scene: Scene) => void> = {
  wall(scene) {
    const render = paint('#d9b98f')
    scene.box(render, [2.3, 0, 6.5], [5.4, 1.4, 0.15])
    scene.box(render, [7.55, 0, -0.6], [0.15, 1.4, 7.1])
    for (const [x, z] of profile(2.2, 6.4, 4.8, 6.4, 7.45, 6.4, 7.45, 3, 7.45, -0.7, -0.8, 6.4))
      scene.box(STOCK.white, [x, 0, z], [0.35, 1.65, 0.35])
    times(13, (i) => scene.box(DARK, [-0.4 + i * 0.2, 0.1, 6.55], [0.1, 1.3, 0.04]))
  },
  wing(scene) {
    scene.box(STOCK.soffit, [5, 0, 0.6], [2.6, 2.3, 4.4])
    scene.box(DARK, [4.9, 2.3, 0.4], [2.9, 0.14, 4.9])
    scene.within(
      [5.3, 0.05, 5],
      0,
      () => void glazing(scene, { colour: 'black', size: [200, 205] }),
    )
  },
  carport(scene) {
    scene.box(STOCK.concrete, [5, 0, 0.5], [2.9, 0.05, 6.4])
    for (const [x, z] of profile(7.6, 1, 7.6, 6, 5.2, 6))
      scene.box(DARK, [x, 0, z], [0.13, 2.3, 0.13])
    scene.box(plastic('navy'), [5, 2.3, 0.7], [2.95, 0.1, 5.7])
    times(19, (i) => scene.box(plastic('navy'), [5, 2.4, 0.75 + i * 0.305], [2.95, 0.05, 0.07]))
  },
  awning: (scene) =>
    void times(12, (i) =>
      scene.beam(
        plastic(i % 2 ? 'white' : 'terracotta'),
        [0.3 + i * 0.4, 2.4, 4],
        [0.3 + i * 0.4, 2.1, 5.7],
        0.4,
        0.05,
      ),
    ),
  deck(scene) {
    times(12, (i) => scene.box(STOCK.teak, [0, 0, 4 + i * 0.2], [7, 0.3, 0.18]))
    times(15, (i) => scene.box(STOCK.teak, [5, 0, 1 + i * 0.2], [2, 0.3, 0.18]))
    times(10, (i) => scene.rod(DARK, [6.9, 0.3, 1.1 + i * 0.57], [6.9, 1.2, 1.1 + i * 0.57], 0.03))
    scene.box(STOCK.teak, [6.82, 1.2, 1], [0.16, 0.06, 5.4])
  },
  paving: (scene) =>
    void times(60, (i) =>
      scene.box(
        gritty(i % 7 < 2 ? 'beige' : 'terracotta', 2),
        [(i % 10) * 0.72, 0, 4.1 + Math.floor(i / 10) * 0.46],
        [0.67, 0.07, 0.41],
      ),
    ),
  ladder(scene) {
    ladder(scene, [2.2, 0, 5.7], [2.2, 3.2, 4.4], 9)
    scene.beam(plastic('pvc'), [3.2, 3.1, 3.9], [3.2, 3.85, 2.7], 1.7, 0.04)
  },
  gutter(scene) {
    barrel(scene, plastic('pvc'), [-0.4, 2.5, 4.62], [5.4, 2.5, 4.62], 0.15, 0.12)
    scene.rod(plastic('pvc'), [5.1, 2.5, 4.62], [5.1, 0.9, 4.62], 0.09)
    scene.lathe(
      glossy('brown'),
      [5.1, 0, 4.8],
      profile(0.3, 0, 0.52, 0.4, 0.55, 0.65, 0.36, 0.95, 0.4, 1),
    )
  },
  stations(scene) {
    for (const [x, z] of profile(0, 5.2, 2, 5.2, 4, 5.2, 6.2, 3, 6.2, 1))
      barrel(scene, plastic('terracotta'), [x, 0, z], [x, 0.14, z], 0.26)
    scene.soft(glossy('yellow'), [5.9, 0, 5.2], [1, 1.7, 1], 0.4)
    scene.rod(DARK, [6.4, 1.6, 5.7], [6.4, 2.2, 5.7], 0.06)
    scene.rod(DARK, [6.1, 2.2, 5.7], [6.7, 2.2, 5.7], 0.07)
    scene.rod(DARK, [6, 1.4, 6], [4.6, 0.3, 6.2], 0.04)
  },
  lens(scene) {
    barrel(scene, glossy('navy'), [4.8, 2.6, 6], [4.9, 2.66, 6.15], 1.4, 1.2)
    barrel(scene, glossy('terracotta'), [5.7, 1.7, 5.9], [7, 0.2, 5.8], 0.18)
  },
}

export const plot: Shape = (scene, { style = 'bungalow' }) => {
  const leaves = material('#5d7f45', { ...gritty('green', 1.5), bump: 0.05 })
  scene.box(STOCK.white, [-1, 0, -1], [9, 0.25, 8])
  scene.within([0, 0.3, 0], 0, () => {
    scene.box(paint('#8aa262'), [-0.95, -0.05, -0.95], [8.9, 0.05, 7.9])
    for (const [x, z] of profile(-0.45, 4.4, -0.5, 3.6, 7.2, -0.3, 6.4, -0.4))
      blob(scene, leaves, [x, 0.3, z], grey(0.45))
    if (style in PLOTS) return PLOTS[style](scene)
    cottage(scene)
    ADDITIONS[style](scene)
  })
  return {
    turn: 0.55,
    closeUp: [[3.5, ['storeys', 'raised'].includes(style) ? 2.6 : 1.4, 3], 12.4],
  }
}
