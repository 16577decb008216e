import { times } from '@saoek/content/kit/lists'
import type { Material } from '@saoek/content/kit/material'
import type { Mesh } from '@saoek/content/kit/mesh'
import type { Scene } from '@saoek/content/kit/scene'
import {
  add,
  compass,
  cross,
  sideOf,
  sub,
  TAU,
  unit,
  type Pair,
  type Vector,
} from '@saoek/content/kit/vector'
import type { Brand } from '../brands'

export interface View {
  turn?: number
  rise?: number
  /** How far round from the camera the light stands. */
  sunTurn?: number
  /** Fills the picture with the square of this width round the point, in place of the whole. */
  closeUp?: [at: Vector, width: number]
}

export interface Subject {
  style?: string
  colour?: string
  size?: number[]
  label?: { brand: Brand; title: string[]; amount: string }
}

/** Draws a product facing +Z, and may say how to look at it. */
export type Shape = (scene: Scene, subject: Subject) => View | void | Promise<View | void>

/** A cylinder with flat ends, hollow if it has a bore. */
export function barrel(
  mesh: Mesh,
  skin: Material,
  from: Vector,
  to: Vector,
  radius: number,
  bore = 0,
): void {
  const side = sideOf(unit(sub(to, from)))
  const up = cross(unit(sub(to, from)), side)
  const rims: [Vector, number][] = [
    [from, bore],
    [from, radius],
    [to, radius],
    [to, bore],
    [from, bore],
  ]
  for (let part = 0; part < (bore ? 4 : 3); part++)
    mesh.surface(skin, 40, 1, (u, v) => {
      const [centre, reach] = rims[part + v]
      const out = Math.max(reach, radius / 1000)
      return add(add(centre, side, Math.cos(u * TAU) * out), up, Math.sin(u * TAU) * out)
    })
}

export function hoop(mesh: Mesh, skin: Material, at: Vector, radius: number, wire: number): void {
  mesh.tube(
    skin,
    times(49, (i) => add(at, compass((i * TAU) / 48), radius)),
    wire,
  )
}

export function blob(
  mesh: Mesh,
  skin: Material,
  at: Vector,
  [x, y, z]: Vector,
  facets = 24,
  tint?: Vector,
): void {
  const pointAt = (u: number, v: number): Vector => {
    const out = compass(u * TAU, (v - 0.5) * 3.13)
    return add(at, [out[0] * x, out[1] * y, out[2] * z])
  }
  mesh.surface(skin, facets, Math.ceil(facets / 2), pointAt, tint)
}

/** Sheet bent along a line in XY, and run back along Z. */
export function folded(
  mesh: Mesh,
  skin: Material,
  bends: Pair[],
  gauge: number,
  run: number,
): void {
  bends.slice(1).forEach(([x, y], i) => {
    const [from, to]: Vector[] = [
      [...bends[i], 0],
      [x, y, 0],
    ]
    const out = unit([from[1] - y, x - from[0], 0])
    mesh.prism(skin, [from, to, add(to, out, gauge), add(from, out, gauge)], [0, 0, -run])
  })
}

/** A smooth run through four control points, for hoses and handles. */
export function curve(...points: Vector[]): Vector[] {
  return times(33, (i) => {
    const [t, r] = [i / 32, 1 - i / 32]
    const weights = [r * r * r, 3 * r * r * t, 3 * r * t * t, t * t * t]
    return points.reduce<Vector>((sum, point, k) => add(sum, point, weights[k]), [0, 0, 0])
  })
}
