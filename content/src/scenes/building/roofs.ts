// One roof for each rectangle of the model. Roofs simply run into each other, which forms the valleys.
import {
  FLOOR_SLAB_M,
  growRect,
  OPPOSITE_SIDE,
  PLAN_SIDES,
  rectArea,
  rectsOverlap,
  sideOfRect,
  type DesignRoof,
  type PlanAxis,
  type PlanRect,
} from '@saoek/domain'
import { alongRun, slab } from '../frames'
import { drawGableEnd, type GableEnd } from './gables'
import { SKIN_M, type Site } from './site'
import { drawRidge, drawSlope, gradientOf, type Roofer } from './slopes'

/** How far a pitched roof stands above the wall's top, at the wall. */
const HEEL_M = 0.42
const SKIRT_PITCH = 27

/** The height of a roof's underside above a point. Only a shed's depends on the point. */
export function undersideAt(
  { x, y, width, depth, base, form, rises, pitch }: DesignRoof,
  atX: number,
  atY: number,
): number {
  if (form !== 'shed' || !rises) return base
  return (
    base +
    gradientOf(pitch) *
      { front: atY - y, back: y + depth - atY, right: atX - x, left: x + width - atX }[rises]
  )
}

export function drawHip(
  roofer: Roofer,
  eaves: PlanRect,
  pitch: number,
  run = Math.min(eaves.width, eaves.depth) / 2,
): void {
  const rise = run * gradientOf(pitch)
  for (const side of PLAN_SIDES) {
    const edge = sideOfRect(eaves, side)
    alongRun(roofer.mesh, { ...edge, side }, () => {
      drawSlope(roofer, { long: edge.length, run, rise, hipped: true })
      drawRidge(roofer, [0, 0, 0], [run, rise, -run])
      if (side === 'front' || side === 'right')
        drawRidge(roofer, [run, rise, -run], [edge.length - run, rise, -run])
    })
  }
}

function drawGable(
  roofer: Roofer,
  eaves: PlanRect,
  ridge: PlanAxis,
  end: Omit<GableEnd, 'run'>,
): void {
  const run = (ridge === 'y' ? eaves.width : eaves.depth) / 2
  const rise = run * end.gradient
  for (const side of PLAN_SIDES) {
    const edge = sideOfRect(eaves, side)
    alongRun(roofer.mesh, { ...edge, side }, () => {
      if (edge.axis !== ridge) return drawGableEnd(roofer, { ...end, run })
      drawSlope(roofer, { long: edge.length, run, rise })
      if (side === 'front' || side === 'right')
        drawRidge(roofer, [0.1, rise, -run], [edge.length - 0.1, rise, -run])
    })
  }
}

/** One slope, or a row of them for a sawtooth. A canopy has no walls to fill in beneath. */
function drawSheds(roofer: Roofer, roof: DesignRoof, isCanopy: boolean): void {
  const { mesh, facade } = roofer
  const side = OPPOSITE_SIDE[roof.rises ?? 'back']
  const walls = growRect(roof, isCanopy ? 0 : SKIN_M + 0.002)
  const edge = sideOfRect(walls, side)
  const span = rectArea(walls) / edge.length
  const teeth = roof.form === 'sawtooth' ? Math.max(1, Math.round(span / 3)) : 1
  const [run, gradient, { overhang }] = [span / teeth, gradientOf(roof.pitch), roof]
  const heel = isCanopy ? 0.04 : HEEL_M
  const slope = {
    long: edge.length + 2 * overhang,
    run: run + 2 * overhang,
    rise: (run + 2 * overhang) * gradient,
  }
  alongRun(mesh, { ...edge, side }, () => {
    for (let tooth = 0; tooth < teeth; tooth++) {
      const [low, high] = [-tooth * run, -(tooth + 1) * run]
      if (!isCanopy)
        mesh.prism(
          facade.wall,
          [
            [0, 0, low],
            [0, 0, high],
            [0, heel + run * gradient - 0.01, high],
            [0, heel - 0.01, low],
          ],
          [edge.length, 0, 0],
        )
      mesh.within([-overhang, heel - overhang * gradient, low + overhang], 0, () => {
        drawSlope(roofer, slope)
        for (const x of [0, slope.long])
          mesh.beam(
            facade.roofTrim,
            [x, -0.04, 0.02],
            [x, slope.rise - 0.04, -slope.run],
            0.04,
            0.2,
          )
        mesh.box(
          facade.roofTrim,
          [0, slope.rise - 0.14, -slope.run - 0.02],
          [slope.long, 0.2, 0.04],
        )
      })
    }
  })
}

function drawFlat({ mesh, facade }: Roofer, roof: DesignRoof, isCanopy: boolean): void {
  const eaves = growRect(roof, Math.max(roof.overhang, isCanopy ? 0 : SKIN_M + 0.008))
  const height =
    roof.form === 'parapet' ? 0.65 + 0.1 * (Math.round(roof.width * 4) % 5) : isCanopy ? 0.18 : 0.3
  if (roof.form === 'flat') slab(mesh, facade.soffit, growRect(eaves, -0.04), -0.06, 0.059)
  slab(mesh, facade.trim, eaves, 0, height)
  slab(mesh, facade.roofTrim, growRect(eaves, 0.025), height, 0.04)
}

function drawRoof(site: Site, roof: DesignRoof): void {
  const { scene, model, look } = site
  const roofer = { mesh: scene, facade: look.facade, covering: roof.covering }
  const { form, ridge, overhang, pitch } = roof
  const eaves = growRect(roof, overhang)
  const gradient = gradientOf(pitch)
  const isCanopy = roof.base < model.storeyHeight - FLOOR_SLAB_M - 0.01
  const isLit = scene.sky.lamps > 0.5
  const at = (lift: number, draw: () => void): void => scene.within([0, lift, 0], 0, draw)
  if (form === 'flat' || form === 'parapet') return drawFlat(roofer, roof, isCanopy)
  if (form === 'shed' || form === 'sawtooth') return drawSheds(roofer, roof, isCanopy)
  if (form === 'hip') {
    slab(scene, look.facade.soffit, growRect(eaves, -0.03), -0.06, 0.05)
    return at(0.14, () => drawHip(roofer, eaves, pitch))
  }
  slab(scene, look.facade.trim, growRect(roof, SKIN_M - 0.01), -0.003, 0.24)
  if (form === 'gable') {
    const lift = HEEL_M - overhang * gradient
    const end = {
      gradient,
      setback: overhang - SKIN_M - 0.01,
      foot: FLOOR_SLAB_M - 0.02 - lift,
      infill: roof.glazed ? 'glass' : 'vent',
      isLit,
    } as const
    return at(lift, () => drawGable(roofer, eaves, ridge, end))
  }
  const skirt = overhang + 0.3
  const drop = 0.33 - overhang * gradientOf(SKIRT_PITCH)
  at(drop, () => drawHip(roofer, eaves, SKIRT_PITCH, skirt))
  at(drop + skirt * gradientOf(SKIRT_PITCH) + 0.04, () =>
    drawGable(roofer, growRect(roof, 0.12), ridge, {
      gradient,
      setback: 0.36,
      foot: -0.25,
      infill: 'sunburst',
      isLit,
    }),
  )
}

/** The rectangles on which to draw a roof, given the earlier ones of its form that it runs into. */
function seatsOf(roof: DesignRoof, crossed: PlanRect[]): PlanRect[] {
  if (crossed.length === 0) return [roof]
  // Where two hips would share a plane, the later one tucks just under the earlier.
  if (roof.form === 'hip' || roof.form === 'tiered') return [growRect(roof, -0.14)]
  if (roof.form !== 'shed' && roof.form !== 'sawtooth') return [roof]
  // Sheds form no valleys, so the later one stops where the earlier begins.
  const cut = (rect: PlanRect, by: PlanRect): PlanRect[] => {
    if (!rectsOverlap(rect, by)) return [rect]
    const [y, front] = [Math.max(rect.y, by.y), Math.min(rect.y + rect.depth, by.y + by.depth)]
    const right = by.x + by.width
    return [
      { ...rect, depth: y - rect.y },
      { ...rect, y: front, depth: rect.y + rect.depth - front },
      { x: rect.x, y, width: by.x - rect.x, depth: front - y },
      { x: right, y, width: rect.x + rect.width - right, depth: front - y },
    ].filter(({ width, depth }) => width > 0.01 && depth > 0.01)
  }
  return crossed.reduce<PlanRect[]>((parts, by) => parts.flatMap((part) => cut(part, by)), [roof])
}

export function drawRoofs(site: Site): void {
  const { roofs, floorHeight, storeyHeight } = site.model
  roofs.forEach((roof, index) => {
    const crossed = roofs
      .slice(0, index)
      .filter(
        (other) =>
          other.storey === roof.storey && other.form === roof.form && rectsOverlap(other, roof),
      )
    // Faces in one plane show dark seams, so each roof is a few millimetres off the last.
    const height = floorHeight + roof.storey * storeyHeight + roof.base + index * 0.003
    for (const seat of seatsOf(roof, crossed)) {
      site.scene.within([0, height, 0], 0, () =>
        drawRoof(site, { ...roof, ...growRect(seat, index * 0.0015) }),
      )
    }
  })
}
