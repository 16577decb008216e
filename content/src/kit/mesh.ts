import { TRIANGLE } from '../tracer/sceneData'
import type { Material } from './material'
import {
  add,
  compass,
  cross,
  dot,
  grey,
  ORIGIN,
  sideOf,
  sub,
  TAU,
  unit,
  UP,
  type Pair,
  type Vector,
} from './vector'

const PLAIN = grey(1)
const BEAM_CORNERS: Pair[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
]

interface Vertices {
  points: Vector[]
  /** One for each point, or one for all. */
  normals: Vector[]
  uvs: Pair[]
}

/** A growing list of triangles, and the shapes that can be added to it. */
export class Mesh {
  count = 0
  readonly materials: Material[] = []
  /** False for what only the camera sees. */
  blocksLight = true
  /** True for a mesh that never changes, which the tracer then prepares only once. */
  lasting = false
  protected turn = 0
  private origin = ORIGIN
  private cosine = 1
  private sine = 0
  private data = new Float32Array(TRIANGLE.stride * 256)

  get triangles(): Float32Array {
    return this.data.subarray(0, this.count * TRIANGLE.stride)
  }

  toWorld(point: Vector): Vector {
    return add(this.origin, this.spin(point))
  }

  /** A corner from each half-metre cube that the mesh reaches, for framing it. */
  outline(): Vector[] {
    const byCube = new Map<number, Vector>()
    for (let at = 0; at < this.count * TRIANGLE.stride; at += TRIANGLE.stride) {
      const [x, y, z] = [this.data[at + 6], this.data[at + 7], this.data[at + 8]]
      byCube.set(Math.round(x * 2) + 512 * (Math.round(y * 2) + 512 * Math.round(z * 2)), [x, y, z])
    }
    return [...byCube.values()]
  }

  /** Draws in a local frame, moved to `at` and turned about Y. */
  within(at: Vector, turn: number, draw: () => void): void {
    const [origin, turnBefore] = [this.origin, this.turn]
    this.setFrame(this.toWorld(at), this.turn + turn)
    draw()
    this.setFrame(origin, turnBefore)
  }

  /** A flat convex polygon, textured in metres unless `uvs` is given. */
  face(skin: Material, points: Vector[], tint = PLAIN, uvs?: Pair[]): void {
    const normal = unit(cross(sub(points[2], points[0]), sub(points[points.length - 1], points[1])))
    uvs ??= points.map(([x, y, z]): Pair =>
      Math.abs(normal[1]) > 0.7 ? [x, z] : Math.abs(normal[0]) > 0.7 ? [z, y] : [x, y],
    )
    const vertices = { points, normals: [normal], uvs }
    for (let i = 2; i < points.length; i++) this.triangle(skin, [0, i - 1, i], vertices, tint)
  }

  prism(skin: Material, base: Vector[], along: Vector, tint = PLAIN): void {
    const top = base.map((point) => add(point, along))
    this.face(skin, base, tint)
    this.face(skin, top, tint)
    base.forEach((point, i) => {
      const next = (i + 1) % base.length
      this.face(skin, [point, base[next], top[next], top[i]], tint)
    })
  }

  box(skin: Material, [x, y, z]: Vector, [width, height, depth]: Vector, tint = PLAIN): void {
    if (!width || !height || !depth) return
    const [right, front] = [x + width, z + depth]
    this.prism(
      skin,
      [
        [x, y, z],
        [right, y, z],
        [right, y, front],
        [x, y, front],
      ],
      [0, height, 0],
      tint,
    )
  }

  beam(
    skin: Material,
    from: Vector,
    to: Vector,
    width: number,
    height: number,
    tint = PLAIN,
  ): void {
    const direction = unit(sub(to, from))
    const side = sideOf(direction)
    const up = cross(direction, side)
    const base = BEAM_CORNERS.map(([i, j]) =>
      add(add(from, side, (i * width) / 2), up, (j * height) / 2),
    )
    this.prism(skin, base, sub(to, from), tint)
  }

  /** A smooth surface over u and v, each from 0 to 1. */
  surface(
    skin: Material,
    columns: number,
    rows: number,
    at: (u: number, v: number) => Vector,
    tint = PLAIN,
  ): void {
    const uvs: Pair[] = []
    for (let j = 0; j <= rows; j++)
      for (let i = 0; i <= columns; i++) uvs.push([i / columns, j / rows])
    const points = uvs.map(([u, v]) => at(u, v))
    const id = (i: number, j: number): number =>
      Math.min(rows, Math.max(0, j)) * (columns + 1) + Math.min(columns, Math.max(0, i))
    const normals = points.map((_, index) => {
      const [i, j] = [index % (columns + 1), Math.floor(index / (columns + 1))]
      const alongU = sub(points[id(i + 1, j)], points[id(i - 1, j)])
      return unit(cross(alongU, sub(points[id(i, j + 1)], points[id(i, j - 1)])))
    })
    const vertices = { points, normals, uvs }
    for (let j = 0; j < rows; j++) {
      for (let i = 0; i < columns; i++) {
        this.triangle(skin, [id(i, j), id(i + 1, j), id(i + 1, j + 1)], vertices, tint)
        this.triangle(skin, [id(i, j), id(i + 1, j + 1), id(i, j + 1)], vertices, tint)
      }
    }
  }

  tube(
    skin: Material,
    path: Vector[],
    startRadius: number,
    endRadius = startRadius,
    sides = 8,
  ): void {
    const last = path.length - 1
    let side = sideOf(unit(sub(path[1], path[0])))
    const frames = path.map((_, i) => {
      const direction = unit(sub(path[Math.min(last, i + 1)], path[Math.max(0, i - 1)]))
      side = unit(add(side, direction, -dot(side, direction)))
      return [side, cross(direction, side)]
    })
    this.surface(skin, sides, last, (u, v) => {
      const i = Math.round(v * last)
      const radius = startRadius + (endRadius - startRadius) * v
      return add(
        add(path[i], frames[i][0], Math.cos(u * TAU) * radius),
        frames[i][1],
        Math.sin(u * TAU) * radius,
      )
    })
  }

  /** A straight tube. */
  rod(skin: Material, from: Vector, to: Vector, radius: number, endRadius = radius): void {
    this.tube(skin, [from, to], radius, endRadius, 10)
  }

  /** Spins a profile of [radius, height] about Y; `stretch` makes it oval along X. */
  lathe(skin: Material, at: Vector, profile: Pair[], stretch = 1): void {
    this.surface(skin, 48, profile.length - 1, (u, v) => {
      const [radius, y] = profile[Math.round(v * (profile.length - 1))]
      return add(at, [-Math.sin(u * TAU) * radius * stretch, y, -Math.cos(u * TAU) * radius])
    })
  }

  /** A box with rounded edges: cushions, mattresses, worktops. */
  soft(skin: Material, at: Vector, size: Vector, rounding: number, tint = PLAIN): void {
    const radius = Math.min(rounding, ...size.map((extent) => extent / 2))
    const centre = add(at, size, 0.5)
    const pointAt = (u: number, v: number): Vector => {
      const [i, j] = [Math.round(u * 20) % 20, Math.round(v * 11)]
      const quarter = Math.floor(i / 5)
      const upper = j > 5
      if (j === 0 || j === 11) return add(centre, UP, (upper ? 0.5 : -0.5) * size[1])
      const out = compass(((quarter + (i % 5) / 4) * TAU) / 4, ((j - (upper ? 6 : 5)) * TAU) / 16)
      const sign = [quarter < 2 ? 1 : -1, upper ? 1 : -1, quarter % 3 ? -1 : 1]
      return centre.map(
        (middle, k) => middle + sign[k] * (size[k] / 2 - radius) + out[k] * radius,
      ) as Vector
    }
    this.surface(skin, 20, 11, pointAt, tint)
  }

  protected spin([x, y, z]: Vector): Vector {
    return [x * this.cosine + z * this.sine, y, z * this.cosine - x * this.sine]
  }

  private setFrame(origin: Vector, turn: number): void {
    this.origin = origin
    this.turn = turn
    this.cosine = Math.cos(turn)
    this.sine = Math.sin(turn)
  }

  private write(at: number, [x, y, z]: Vector, offset: Vector): void {
    this.data[at] = offset[0] + x * this.cosine + z * this.sine
    this.data[at + 1] = offset[1] + y
    this.data[at + 2] = offset[2] + z * this.cosine - x * this.sine
  }

  private triangle(
    skin: Material,
    corners: number[],
    { points, normals, uvs }: Vertices,
    tint: Vector,
  ): void {
    if ((this.count + 1) * TRIANGLE.stride > this.data.length) {
      const grown = new Float32Array(this.data.length * 2)
      grown.set(this.data)
      this.data = grown
    }
    if (!this.materials.includes(skin)) this.materials.push(skin)
    const at = this.count++ * TRIANGLE.stride
    corners.forEach((corner, k) => {
      this.write(at + TRIANGLE.corners + k * 3, points[corner], this.origin)
      this.write(at + TRIANGLE.normals + k * 3, normals[corner] ?? normals[0], ORIGIN)
      this.data[at + TRIANGLE.uvs + k * 2] = uvs[corner][0]
      this.data[at + TRIANGLE.uvs + k * 2 + 1] = uvs[corner][1]
      this.data[at + TRIANGLE.tint + k] = tint[k]
    })
    this.data[at + TRIANGLE.material] = this.materials.indexOf(skin)
  }
}
