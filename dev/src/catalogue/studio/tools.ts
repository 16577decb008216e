import { times } from '@saoek/content/kit/lists'
import type { Mesh } from '@saoek/content/kit/mesh'
import { STOCK } from '@saoek/content/kit/palette'
import { add, mix, type Vector } from '@saoek/content/kit/vector'
import { DARK, glossy, gritty, plastic, STEEL } from './finishes'
import { barrel, type Shape } from './forms'

const GRIP = plastic('terracotta')

export function ladder(mesh: Mesh, foot: Vector, top: Vector, rungs: number): void {
  for (const side of [-0.22, 0.22])
    mesh.beam(STEEL, add(foot, [side, 0, 0]), add(top, [side, 0, 0]), 0.04, 0.06)
  times(rungs, (i) => {
    const at = mix(foot, top, (i + 1) / (rungs + 0.3))
    mesh.box(STEEL, add(at, [-0.22, 0, -0.04]), [0.44, 0.03, 0.08])
  })
}

function trowel(mesh: Mesh): void {
  mesh.box(STEEL, [0, 0.002, 0], [0.28, 0.002, 0.12])
  mesh.rod(STEEL, [0.2, 0, 0.06], [0.19, 0.06, 0.06], 0.007)
  mesh.soft(GRIP, [0.06, 0.045, 0.044], [0.14, 0.032, 0.032], 0.015)
}

export const TOOLS: Record<string, (mesh: Mesh) => void> = {
  trowel,
  notched(mesh) {
    trowel(mesh)
    times(14, (i) => mesh.box(STEEL, [i * 0.0207, 0.002, 0.12], [0.011, 0.002, 0.012]))
  },
  brush(mesh) {
    mesh.soft(GRIP, [0, 0.002, -0.01], [0.12, 0.011, 0.02], 0.005)
    mesh.soft(STEEL, [-0.03, 0, -0.026], [0.035, 0.015, 0.052], 0.003)
    times(200, (i) => {
      const y = 0.002 + (i % 5) * 0.0027
      mesh.rod(
        STOCK.oak,
        [-0.028, y, i * 0.00024 - 0.024],
        [-0.075 - (i % 7) * 0.0006, y, i * 0.00028 - 0.028],
        0.0008,
      )
    })
  },
  roller(mesh) {
    const wire: Vector[] = [
      [0.1, 0.03, 0],
      [0.125, 0.03, 0],
      [0.125, 0.025, 0.06],
      [0, 0.02, 0.09],
      [0, 0.015, 0.16],
    ]
    barrel(mesh, gritty('yellow'), [-0.11, 0.03, 0], [0.11, 0.03, 0], 0.03)
    wire.slice(1).forEach((to, i) => mesh.rod(STEEL, wire[i], to, 0.004))
    mesh.soft(GRIP, [-0.015, 0, 0.15], [0.03, 0.03, 0.13], 0.014)
  },
  level(mesh) {
    mesh.box(plastic('yellow'), [0, 0, 0], [0.45, 0.06, 0.025])
    for (const x of [-0.012, 0.445]) mesh.soft(DARK, [x, 0, -0.002], [0.017, 0.063, 0.029], 0.004)
    for (const x of [0.08, 0.225, 0.37]) {
      barrel(mesh, DARK, [x, 0.03, 0], [x, 0.03, 0.026], 0.021)
      barrel(mesh, glossy('green'), [x - 0.017, 0.03, 0.025], [x + 0.017, 0.03, 0.025], 0.007)
    }
  },
  ladder(mesh) {
    for (const z of [-0.42, 0.42]) ladder(mesh, [0, 0, z], [0, 1.45, z / 8], 4)
    mesh.soft(GRIP, [-0.26, 1.42, -0.11], [0.52, 0.06, 0.22], 0.015)
  },
}

export const tool: Shape = (scene, { style = 'brush' }) => {
  TOOLS[style](scene)
  return { turn: 0.65, rise: ['ladder', 'level'].includes(style) ? 0.3 : 0.75 }
}
