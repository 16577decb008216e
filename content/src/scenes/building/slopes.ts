// Sloping planes of roof. The eave runs along local X, and the plane climbs toward -Z.
import type { RoofCovering } from '@saoek/domain'
import type { Mesh } from '../../kit/mesh'
import { fbm } from '../../kit/noise'
import { seeded } from '../../kit/random'
import { add, grey, length, mix, sub, TAU, UP, type Vector } from '../../kit/vector'
import type { Facade } from '../looks/facades'

export interface Roofer {
  mesh: Mesh
  facade: Facade
  covering: RoofCovering
}

export interface Slope {
  long: number
  run: number
  rise: number
  hipped?: boolean
}

type OnSlope = (x: number, climb: number, lift?: number) => Vector

const TILES: Partial<
  Record<RoofCovering, { width: number; course: number; wave: number; variety: number }>
> = {
  concrete_tile: { width: 0.3, course: 0.34, wave: 0.035, variety: 0.12 },
  clay_tile: { width: 0.22, course: 0.25, wave: 0, variety: 0.3 },
}
const SEAM_SPACING_M = 0.42

export const gradientOf = (degrees: number): number => Math.tan((degrees * TAU) / 360)

function layCovering(
  { mesh, facade, covering }: Roofer,
  { long, run, rise }: Slope,
  point: OnSlope,
): void {
  const tile = TILES[covering]
  if (!tile) {
    for (let x = 0.02; x < long; x += SEAM_SPACING_M)
      mesh.beam(facade.roof, point(x, 0, 0.03), point(x, 1, 0.03), 0.035, 0.045)
    return
  }
  const { width, course, wave, variety } = tile
  const random = seeded(Math.round(long * 100))
  const rows = Math.round(Math.hypot(run, rise) / course)
  for (let row = 0; row < rows; row++) {
    for (let x = !wave && row % 2 ? -width / 2 : 0; x < long; x += width) {
      if (point(x, row / rows)[0] === point(x + width, row / rows)[0]) continue
      const shade = 1 + variety * (random(-1, 1) + 3 * (fbm(x / 12, row / 50, 5) - 0.5))
      const lip = 0.04 + variety * random(0, 0.04)
      const top = (u: number, v: number): Vector =>
        point(
          x + u * width * (wave ? 1 : 0.96),
          (row + v) / rows,
          0.01 + lip * (1 - v) + wave * (0.5 + 0.5 * Math.cos(u * TAU)),
        )
      mesh.surface(facade.roof, wave ? 4 : 1, 1, top, [
        shade,
        shade * (1 + variety * random(-0.3, 0.3)),
        shade,
      ])
      mesh.surface(facade.roof, wave ? 4 : 1, 1, (u, v) => add(top(u, 0), UP, -lip * v), grey(0.4))
    }
  }
}

export function drawSlope(roofer: Roofer, slope: Slope): void {
  const { mesh, facade } = roofer
  const { long, run, rise, hipped } = slope
  const point: OnSlope = (x, climb, lift = 0) => {
    const inset = hipped ? climb * run : 0
    return [Math.min(long - inset, Math.max(inset, x)), climb * rise + lift, -climb * run]
  }
  const plane = (lift: number): Vector[] => [
    point(0, 0, lift),
    point(long, 0, lift),
    point(long, 1, lift),
    point(0, 1, lift),
  ]
  mesh.face(facade.soffit, plane(0))
  mesh.face(facade.roof, plane(0.008), grey(TILES[roofer.covering] ? 0.3 : 1))
  layCovering(roofer, slope, point)
  mesh.box(facade.roofTrim, [0, -0.17, -0.02], [long, 0.18, 0.035])
}

export function drawRidge({ mesh, facade, covering }: Roofer, from: Vector, to: Vector): void {
  if (!TILES[covering]) return mesh.rod(facade.roof, from, to, 0.07)
  const caps = Math.round(length(sub(to, from)) / 0.36)
  for (let cap = 0; cap < caps; cap++) {
    mesh.tube(
      facade.roof,
      [cap, cap + 1.1].map((at) => add(mix(from, to, at / caps), UP, 0.03)),
      0.11,
      0.09,
    )
  }
}
