// Every plant is built once from single leaves, then placed many times.
import { once, times } from '../lists'
import { material, type Material } from '../material'
import { Mesh } from '../mesh'
import { seeded, type Random } from '../random'
import { mottle } from '../textures'
import { add, compass, cross, dot, length, mix, mul, sub, TAU, unit, type Vector } from '../vector'

export type Plant = () => Mesh

export const BARK = material('#85786a', { texture: mottle })
export const GOLDEN_ANGLE = 2.4

export const foliage = (color: string, rough = 0.48): Material =>
  material(color, { kind: 'leaf', rough })
export const anyWay = (random: Random): Vector => compass(random(0, TAU), Math.asin(random(-1, 1)))

export function leafShade(random: Random, base = 1): Vector {
  const level = base * random(0.85, 1.15)
  return [level * level, level, level * random(0.7, 1)]
}

/** A mesh that is drawn when it is first needed, and never changes. */
export const lastingMesh = (
  seed: number,
  draw: (mesh: Mesh, random: Random) => void,
): (() => Mesh) =>
  once(() => {
    const mesh = new Mesh()
    mesh.lasting = true
    draw(mesh, seeded(seed))
    return mesh
  })

/** The outline of one leaf. Small ones need fewer corners. */
export function leaf(
  at: Vector,
  direction: Vector,
  up: Vector,
  long: number,
  wide: number,
): Vector[] {
  const side = mul(unit(cross(direction, up)), wide / 2)
  const point = (along: number, across: number): Vector =>
    add(add(at, direction, long * along), side, across)
  if (long < 0.26) return [at, point(0.45, 1), point(1, 0), point(0.45, -1)]
  return [at, point(0.35, 0.85), point(0.72, 1), point(1, 0), point(0.72, -1), point(0.35, -0.85)]
}

/** A stem that sets off at `rise` and droops as it goes. */
export function arc(
  from: Vector,
  angle: number,
  rise: number,
  long: number,
  droop: number,
  steps: number,
): Vector[] {
  const path = [from]
  for (let i = 0; i < steps; i++)
    path.push(add(path[i], compass(angle, rise - droop * (i / steps) ** 1.4), long / steps))
  return path
}

/** Joins twig tips to the root by splitting them in two, again and again. */
export function branch(
  mesh: Mesh,
  random: Random,
  from: Vector,
  heading: Vector,
  tips: Vector[],
  twig: number,
  reach = 0.36,
): void {
  const centre = mul(
    tips.reduce((sum, tip) => add(sum, tip)),
    1 / tips.length,
  )
  const to =
    tips.length > 1
      ? add(mix(from, centre, reach), anyWay(random), length(sub(centre, from)) * 0.05)
      : centre
  const bend = add(from, heading, length(sub(to, from)) * 0.4)
  const radius = twig * tips.length ** 0.46
  const path = times(4, (i) => mix(mix(from, bend, i / 3), mix(bend, to, i / 3), i / 3))
  mesh.tube(BARK, path, radius * 1.1, radius * 0.82, tips.length > 6 ? 8 : 4)
  if (tips.length === 1) return

  const spread = (axis: Vector): number =>
    tips.reduce((sum, tip) => sum + dot(sub(tip, centre), axis) ** 2, 0)
  const [widest] = times(4, () => anyWay(random)).sort((a, b) => spread(b) - spread(a))
  const sorted = [...tips].sort((a, b) => dot(sub(a, b), widest))
  const cut = Math.max(1, Math.floor(tips.length * random(0.35, 0.65)))
  for (const half of [sorted.slice(0, cut), sorted.slice(cut)])
    branch(mesh, random, to, unit(sub(to, bend)), half, twig)
}
