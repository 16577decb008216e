// A plan's x and y become a scene's X and Z.
import {
  PLAN_SIDES,
  runStart,
  type DesignOpening,
  type PlanRect,
  type PlanRun,
  type PlanSide,
} from '@saoek/domain'
import type { Material } from '../kit/material'
import type { Mesh } from '../kit/mesh'
import { TAU, type Vector } from '../kit/vector'

export type FacingRun = PlanRun & { side: PlanSide }

export const turnToward = (side: PlanSide): number => (PLAN_SIDES.indexOf(side) * TAU) / 4

/** Draws with X along the run from 0 to its length, and +Z pointing out through its side. */
export function alongRun(mesh: Mesh, { x, y, length, side }: FacingRun, draw: () => void): void {
  mesh.within(
    [side === 'back' ? x + length : x, 0, side === 'right' ? y + length : y],
    turnToward(side),
    draw,
  )
}

/** Where an opening starts, in the frame of `alongRun`. */
export function offsetIn(run: FacingRun, opening: DesignOpening): number {
  const offset = runStart(opening) - runStart(run)
  return run.side === 'back' || run.side === 'right' ? run.length - offset - opening.width : offset
}

export const middleOf = ({ x, y, width, depth }: PlanRect, height = 0): Vector => [
  x + width / 2,
  height,
  y + depth / 2,
]

/** A rectangle of the plan, made solid from `bottom` up by `thickness`. */
export function slab(
  mesh: Mesh,
  skin: Material,
  { x, y, width, depth }: PlanRect,
  bottom: number,
  thickness: number,
  tint?: Vector,
): void {
  mesh.box(skin, [x, bottom, y], [width, thickness, depth], tint)
}

/** Four bars round an upright rectangle. */
export function border(
  mesh: Mesh,
  skin: Material,
  [x, y, z]: Vector,
  [width, height, depth]: Vector,
  bar: number,
): void {
  for (const at of [x, x + width - bar]) mesh.box(skin, [at, y, z], [bar, height, depth])
  for (const at of [y, y + height - bar])
    mesh.box(skin, [x + bar, at, z], [width - 2 * bar, bar, depth])
}
