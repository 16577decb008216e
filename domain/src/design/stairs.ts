import type { DesignRoom } from './model'

export type PlanPoint = [x: number, y: number]

/** Each of the two flights has this many treads, and one riser more. */
export const TREADS_PER_FLIGHT = 8
export const TREAD_DEPTH_M = 0.25

/**
 * A point in a stair's room: `across` is a share of its width, from the side of the first flight,
 * and `along` is metres from the foot toward the landing.
 */
export function stairPoint(stair: DesignRoom, across: number, along: number): PlanPoint {
  const { x, y, width, depth } = stair
  switch (stair.climbs) {
    case 'front':
      return [x + width * (1 - across), y + along]
    case 'right':
      return [x + along, y + depth * across]
    case 'left':
      return [x + width - along, y + depth * (1 - across)]
    default:
      return [x + width * across, y + depth - along]
  }
}
