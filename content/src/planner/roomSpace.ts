import {
  growRect,
  OPPOSITE_SIDE,
  openingsAlong,
  PLAN_SIDES,
  rectsOverlap,
  runStart,
  sideOfRect,
  type DesignFurniture,
  type DesignOpening,
  type DesignRoom,
  type FurnitureKind,
  type PlanRect,
  type PlanSide,
} from '@saoek/domain'
import { cheapest, times } from '../kit/lists'
import { toCentimetres } from './doors'

const HALF_WALL_M = 0.07
const STEP_M = 0.1

export interface Piece {
  kind: FurnitureKind
  length: number
  depth: number
  /** It may stand under a window whose sill is at least this high. */
  height: number
  /** Free floor that it needs in front, and to each side. */
  clearance: number
  margin?: number
  prefers: 'middle' | 'corner'
  /** Whether it may stand with its back to open space. */
  freestanding?: boolean
}

/** A rectangle with its back `gap` from one side of `floor`, `offset` along that side. */
export function against(
  floor: PlanRect,
  side: PlanSide,
  offset: number,
  [length, depth]: number[],
  gap = 0,
): PlanRect {
  if (side === 'back' || side === 'front') {
    return {
      x: floor.x + offset,
      y: side === 'back' ? floor.y + gap : floor.y + floor.depth - depth - gap,
      width: length,
      depth,
    }
  }
  return {
    x: side === 'left' ? floor.x + gap : floor.x + floor.width - depth - gap,
    y: floor.y + offset,
    width: depth,
    depth: length,
  }
}

/** The floor that must stay free on both sides of a way through, a door's swing included. */
export function doorway({ kind, axis, x, y, width }: DesignOpening): PlanRect {
  const isHinged = kind === 'door' || kind === 'entrance'
  const [wide, reach] = isHinged ? [width, width] : [Math.min(width, 0.9), 0.5]
  const start = (width - wide) / 2
  return axis === 'x'
    ? { x: x + start, y: y - reach, width: wide, depth: 2 * reach }
    : { x: x - reach, y: y + start, width: 2 * reach, depth: wide }
}

/** The floor of one room, filling up with furniture that keeps clear of its doors and windows. */
export class RoomSpace {
  readonly furniture: DesignFurniture[] = []
  readonly floor: PlanRect
  private readonly keptFree: PlanRect[]

  constructor(
    readonly room: DesignRoom,
    private readonly openings: DesignOpening[],
  ) {
    this.floor = growRect(room, -HALF_WALL_M)
    this.keptFree = openings
      .filter(({ kind, from, to }) => kind !== 'window' && [from, to].includes(room.id))
      .map(doorway)
  }

  /** Stands a piece exactly there, if that floor and `around` it is free. */
  put(
    kind: FurnitureKind,
    rect: PlanRect,
    faces: PlanSide,
    around = 0,
  ): DesignFurniture | undefined {
    if (!this.canStand(rect) || !this.isClear(growRect(rect, around))) return undefined
    const [x, y, width, depth] = [rect.x, rect.y, rect.width, rect.depth].map(toCentimetres)
    const placed = { kind, room: this.room.id, faces, x, y, width, depth }
    this.furniture.push(placed)
    return placed
  }

  /** Stands a piece at the best free place along one of `sides`. */
  putByWall(piece: Piece, sides: readonly PlanSide[] = PLAN_SIDES): DesignFurniture | undefined {
    const { length, depth, clearance, margin = 0 } = piece
    const spots = sides.flatMap((side) => {
      const slack = sideOfRect(this.floor, side).length - length
      const steps = 2 * Math.ceil(slack / STEP_M / 2)
      const gaps = openingsAlong(sideOfRect(this.room, side), this.openings)
      return times(slack < 0 ? 0 : steps + 1, (step) => (slack * step) / (steps || 1)).flatMap(
        (offset) => {
          const rect = against(this.floor, side, offset, [length, depth])
          const reach = against(this.floor, side, offset - margin, [
            length + 2 * margin,
            depth + clearance,
          ])
          const start = runStart(sideOfRect(rect, side))
          const behind = gaps.filter(
            (gap) => runStart(gap) < start + length && start < runStart(gap) + gap.width,
          )
          const isBacked = behind.every(({ sill }) => sill >= piece.height)
          if ((!isBacked && !piece.freestanding) || !this.canStand(rect) || !this.isClear(reach))
            return []
          const offCentre = Math.abs(offset - slack / 2)
          const cost =
            (piece.prefers === 'middle' ? offCentre : slack / 2 - offCentre) +
            behind.length * 0.4 +
            (isBacked ? 0 : 2)
          return [
            {
              side,
              rect,
              cost,
              front: against(this.floor, side, offset, [length, clearance], depth),
            },
          ]
        },
      )
    })
    const spot = cheapest(spots, ({ cost }) => cost)
    if (!spot) return undefined
    const placed = this.put(piece.kind, spot.rect, OPPOSITE_SIDE[spot.side])
    if (!piece.freestanding) this.keptFree.push(spot.front)
    return placed
  }

  private isClear(rect: PlanRect): boolean {
    const { floor } = this
    const inner = growRect(rect, -0.011)
    const isInside =
      inner.x >= floor.x &&
      inner.y >= floor.y &&
      inner.x + inner.width <= floor.x + floor.width &&
      inner.y + inner.depth <= floor.y + floor.depth
    return isInside && !this.furniture.some((other) => rectsOverlap(other, inner))
  }

  private canStand(rect: PlanRect): boolean {
    return this.isClear(rect) && !this.keptFree.some((free) => rectsOverlap(free, rect))
  }
}
