// What a camera can see of a scene, worked out without the tracer and its native libraries.
import { TRIANGLE } from '../tracer/sceneData'
import type { Mesh } from './mesh'
import type { Placement, Scene } from './scene'
import { cross, dot, sub, type Vector } from './vector'

/** A point in the frame of a placed mesh, which is only ever turned about Y and scaled. */
function toLocal({ transform }: Placement, point: Vector): Vector {
  const [cosine, , , , scale, , sine, , , ...position] = transform
  const [x, y, z] = sub(point, position as Vector)
  return [(x * cosine - z * sine) / scale ** 2, y / scale, (x * sine + z * cosine) / scale ** 2]
}

/** The triangles that reach into the box round `points`, as their corners. */
function trianglesNear({ triangles }: Mesh, points: Vector[]): Vector[][] {
  const [low, high] = [Math.min, Math.max].map((most) =>
    [0, 1, 2].map((axis) => most(...points.map((point) => point[axis]))),
  )
  const reaches = (at: number, axis: number): boolean => {
    const i = at + axis
    return (
      Math.max(triangles[i], triangles[i + 3], triangles[i + 6]) >= low[axis] &&
      Math.min(triangles[i], triangles[i + 3], triangles[i + 6]) <= high[axis]
    )
  }
  const near: Vector[][] = []
  for (let at = TRIANGLE.corners; at < triangles.length; at += TRIANGLE.stride) {
    if (reaches(at, 0) && reaches(at, 1) && reaches(at, 2))
      near.push([at, at + 3, at + 6].map((i) => [triangles[i], triangles[i + 1], triangles[i + 2]]))
  }
  return near
}

function isBetween([a, b, c]: Vector[], from: Vector, to: Vector): boolean {
  const [way, ab, ac, offset] = [sub(to, from), sub(b, a), sub(c, a), sub(from, a)]
  const across = cross(way, ac)
  const determinant = dot(ab, across)
  const u = dot(offset, across) / determinant
  if (u < 0 || u > 1) return false
  const normal = cross(offset, ab)
  const [v, along] = [dot(way, normal) / determinant, dot(ac, normal) / determinant]
  return v >= 0 && u + v <= 1 && along > 0 && along < 1
}

/** The share of `points` that nothing hides from `eye`. Glass and water hide nothing. */
export function shareInSight(scene: Scene, eye: Vector, points: Vector[]): number {
  let seen = points
  for (const placement of scene.placed.filter(({ mesh }) => mesh.blocksLight)) {
    const [from, ...ends] = [eye, ...seen].map((point) => toLocal(placement, point))
    const near = trianglesNear(placement.mesh, [from, ...ends])
    seen = seen.filter((_, i) => !near.some((triangle) => isBetween(triangle, from, ends[i])))
  }
  return seen.length / points.length
}
