import type { Hit } from './hit'
import { clamp, hash } from './math'
import type { CameraData } from './sceneData'
import { Vec3 } from './vec3'

const CELLS = 2 ** 21
const CELLS_ACROSS_PICTURE = 60
// A cell holds sums of red, green and blue, then a count.
const COUNT = 3
const STRIDE = 4
/** The sums are integers, so the order in which threads add to them cannot change the picture. */
const FIXED_POINT = 1024
const MAX_LIGHT = 16

export const BOUNCE_CACHE_LENGTH = CELLS * STRIDE

const toFixedPoint = (light: number, weight: number): number =>
  FIXED_POINT * clamp(light / (weight + 1e-6), 0, MAX_LIGHT)
const mixIn = (key: number, value: number): number => hash((key + Math.floor(value) + 9999) | 0)
const nearest = (value: number): number => Math.floor(value + 0.5)

/**
 * A few scouting samples follow whole paths and record, cell by cell, the light that they found
 * after one bounce. Later samples stop at that bounce and read the cell.
 */
export class BounceCache {
  private readonly cellsPerMetre: number
  private readonly light = new Vec3()

  constructor(
    private readonly cells: Uint32Array,
    { focusDistance, tanHalfFov }: CameraData,
  ) {
    this.cellsPerMetre = CELLS_ACROSS_PICTURE / (2 * focusDistance * tanHalfFov)
  }

  cellAt({ point, faceNormal, material }: Hit): number {
    const { cellsPerMetre } = this
    const { x, y, z } = faceNormal
    // The two sides of a wall get different cells. Leaves face every way, and share one.
    const facing = material.isLeaf ? 0 : nearest(x) + 3 * nearest(y) + 9 * nearest(z)
    let key = mixIn(0, point.x * cellsPerMetre)
    key = mixIn(key, point.y * cellsPerMetre)
    key = mixIn(key, point.z * cellsPerMetre)
    return (mixIn(key, facing) & (CELLS - 1)) * STRIDE
  }

  /** Notes that a path which reached `cell` with `weight` went on to add `light` to its pixel. */
  record(cell: number, light: Vec3, weight: Vec3): void {
    Atomics.add(this.cells, cell, toFixedPoint(light.x, weight.x))
    Atomics.add(this.cells, cell + 1, toFixedPoint(light.y, weight.y))
    Atomics.add(this.cells, cell + 2, toFixedPoint(light.z, weight.z))
    Atomics.add(this.cells, cell + COUNT, 1)
  }

  /** The mean light in `cell`, if it has enough records to trust. */
  read(cell: number, minRecords: number): Vec3 | undefined {
    const { cells, light } = this
    const count = cells[cell + COUNT]
    if (count < minRecords) return undefined
    return light.set(cells[cell], cells[cell + 1], cells[cell + 2]).scale(1 / (FIXED_POINT * count))
  }
}
