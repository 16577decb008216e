// Indoor services, each shown as the corner of a room with the work in hand.
import { times } from '@saoek/content/kit/lists'
import { paint, STOCK } from '@saoek/content/kit/palette'
import { profile, tap } from '@saoek/content/kit/sanitary'
import type { Scene } from '@saoek/content/kit/scene'
import type { Vector } from '@saoek/content/kit/vector'
import { basin, shower, toilet } from './bathroom'
import { roll } from './building'
import { DARK, glossy, gritty, plastic, STEEL, swatch, WHITE } from './finishes'
import { barrel, type Shape, type Subject } from './forms'
import { door, glazing } from './joinery'
import { layFloor, layWall } from './surfaces'
import { tool } from './tools'
import { consumerUnit, pump, tank } from './utilities'

const SIDE = 2.4
const TIMBER: Subject = { style: 'wood', colour: 'oak', size: [20, 100] }

function put(scene: Scene, shape: Shape, at: Vector, subject: Subject, turn = 0): void {
  scene.within(at, turn, () => void shape(scene, subject))
}

function bucket(scene: Scene, [x, , z]: Vector, colour: string): void {
  barrel(scene, WHITE, [x, 0, z], [x, 0.34, z], 0.17, 0.16)
  barrel(scene, glossy(colour), [x, 0, z], [x, 0.31, z], 0.161)
}

function run(scene: Scene, colour: string, radius: number, ...bends: number[]): void {
  const points = profile(...bends).map(([x, y]): Vector => [x, y, radius / 2])
  points.slice(1).forEach((to, i) => scene.rod(plastic(colour), points[i], to, radius))
}

async function kitchen(scene: Scene, colour: string): Promise<void> {
  await layWall(scene, { colour: 'white', size: [10, 30] }, [SIDE, 1.5])
  times(4, (i) => scene.soft(plastic(colour), [i * 0.6, 0.06, 0], [0.59, 0.8, 0.58], 0.008))
  times(colour === 'navy' ? 4 : 2, (i) =>
    scene.box(STOCK.oak, [i * 0.6, 1.5, 0], [0.59, 0.65, 0.33]),
  )
  scene.box(STOCK.marble, [0, 0.86, 0], [SIDE, 0.04, 0.61])
  scene.box(DARK, [0.3, 0.9, 0.1], [0.6, 0.01, 0.42])
  scene.box(STEEL, [1.45, 0.9, 0.14], [0.65, 0.006, 0.38])
  tap(scene, [1.8, 0.9, 0.08], 0.25, 0.18)
}

async function washroom(scene: Scene, colour: string): Promise<void> {
  await layWall(scene, { colour, size: [10, 30] }, [SIDE, 2.3])
  put(scene, toilet, [1.95, 0, 0.02], { style: 'one' })
  put(scene, basin, [1.1, 0, 0], { style: 'pedestal' })
}

const ROOMS: Record<string, (scene: Scene) => void | Promise<void>> = {
  kitchen: (scene) => kitchen(scene, 'green'),
  cabinets: (scene) => kitchen(scene, 'navy'),
  toilet: (scene) => washroom(scene, 'blue'),
  async bathroom(scene) {
    await washroom(scene, 'green')
    put(scene, shower, [0.01, 0.95, 1.4], { style: 'rain', colour: 'gold' }, Math.PI / 2)
  },
  tiling: (scene) => bucket(scene, [2, 0, 1.8], 'grey'),
  flooring: (scene) =>
    void times(3, (i) =>
      scene.box(STOCK.teak, [1.2 + i * 0.05, i * 0.03, 1.9 + i * 0.04], [1, 0.025, 0.2]),
    ),
  painting(scene) {
    times(6, (i) =>
      scene.box(
        paint(swatch('green')),
        [i * 0.28, 0, 0],
        [0.28, Math.min(2.3, 3.3 - i * 0.35), 0.004],
      ),
    )
    bucket(scene, [0.9, 0, 1.3], 'green')
    put(scene, tool, [1.9, 0, 0.8], { style: 'ladder' })
  },
  partition(scene) {
    times(5, (i) => scene.box(STEEL, [i * 0.585, 0, 0.9], [0.05, 2.3, 0.07]))
    for (const y of [0, 1.15, 2.26]) scene.box(STEEL, [0, y, 0.899], [SIDE, 0.04, 0.072])
    scene.box(paint(swatch('green')), [0, 0, 0.975], [1.2, 2.3, 0.015])
  },
  door: (scene) => put(scene, door, [0.9, 0, 0], { style: 'panel', colour: 'teak' }),
  window: (scene) =>
    put(scene, glazing, [0.55, 0.8, 0], { style: 'casement', colour: 'black', size: [140, 120] }),
  insulation(scene) {
    times(4, (i) => scene.box(STOCK.teak, [i * 0.77, 0, 0], [0.07, 0.16, SIDE]))
    times(2, (i) => scene.soft(gritty('yellow'), [0.08 + i * 0.77, 0, 0], [0.68, 0.15, SIDE], 0.04))
    put(scene, roll, [1.66, 0.02, 1.2], { style: 'wool', colour: 'yellow', size: [75] })
  },
  crack(scene) {
    run(scene, 'charcoal', 0.012, 0.7, 2.3, 0.9, 1.95, 0.85, 1.8, 1.2, 1.5, 1.22, 1.3, 1.45, 1.1)
    scene.box(STOCK.concrete, [1.2, 0.55, 0], [0.7, 0.6, 0.02])
    bucket(scene, [1.7, 0, 0.8], 'grey')
  },
  wiring(scene) {
    put(scene, consumerUnit, [0.5, 1.7, 0], { size: [14] })
    run(scene, 'yellow', 0.02, 0.9, 1.8, 2, 1.8, 2, 1.2)
    run(scene, 'yellow', 0.02, 0.7, 1.7, 0.7, 0.5, 1.5, 0.5)
    for (const [x, y] of profile(1.9, 1.1, 1.5, 0.44))
      scene.soft(plastic('charcoal'), [x, y, 0], [0.2, 0.12, 0.05], 0.01)
    put(scene, tool, [0.6, 0, 1.6], { style: 'ladder' })
  },
  plumbing(scene) {
    put(scene, tank, [0.6, 0, 0.6], { colour: 'blue' })
    put(scene, pump, [1.7, 0, 0.3], { style: 'round', colour: 'yellow' })
    run(scene, 'pvc', 0.03, 0.8, 0.15, 2.15, 0.15, 2.15, 1.4, 1.4, 1.4, 1.4, 2.3)
  },
}

export const room: Shape = async (scene, { style = 'bathroom' }) => {
  const isTiled = ['bathroom', 'toilet', 'tiling', 'kitchen', 'plumbing'].includes(style)
  const tiles: Subject =
    style === 'tiling'
      ? { style: 'heritage', colour: 'navy', size: [40, 40] }
      : { style: 'terrazzo', colour: 'grey', size: [60, 60] }
  scene.box(STOCK.concrete, [-0.1, -0.05, -0.1], [SIDE + 0.1, 0.051, SIDE + 0.1])
  scene.box(STOCK.inside, [-0.1, 0, -0.1], [SIDE + 0.1, 2.3, 0.099])
  scene.box(STOCK.inside, [-0.1, 0, 0], [0.1, 2.3, SIDE])
  await layFloor(
    scene,
    isTiled ? tiles : TIMBER,
    [SIDE, SIDE],
    ['tiling', 'flooring'].includes(style) ? 0.48 : 1,
  )
  await ROOMS[style](scene)
  return { turn: 0.6, rise: 0.42, sunTurn: 0.5 }
}
