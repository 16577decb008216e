import {
  PLAN_SIDES,
  type DesignOpening,
  type DesignRoom,
  type PlanAxis,
  type PlanRect,
  type PlanSide,
} from './model'
import { spansBetween } from './rects'

/** A line on the plan that starts at (x, y) and runs `length` along its axis. */
export interface PlanRun {
  axis: PlanAxis
  x: number
  y: number
  length: number
}

/** A stretch of one room's boundary that has the same neighbour, or none, all along it. */
export interface RoomEdge extends PlanRun {
  room: DesignRoom
  side: PlanSide
  beyond: DesignRoom | undefined
}

export const OPPOSITE_SIDE: Record<PlanSide, PlanSide> = {
  front: 'back',
  right: 'left',
  back: 'front',
  left: 'right',
}

type Placed = Pick<PlanRun, 'axis' | 'x' | 'y'>
/** Where a run starts, measured along its own axis. */
export const runStart = (run: Placed): number => run[run.axis]
const runLine = (run: Placed): number => (run.axis === 'x' ? run.y : run.x)

export function sideOfRect({ x, y, width, depth }: PlanRect, side: PlanSide): PlanRun {
  if (side === 'front' || side === 'back')
    return { axis: 'x', x, y: side === 'front' ? y + depth : y, length: width }
  return { axis: 'y', x: side === 'right' ? x + width : x, y, length: depth }
}

/** The boundary of `room`, cut wherever its neighbour among `rooms` changes. */
export function roomEdges(room: DesignRoom, rooms: DesignRoom[]): RoomEdge[] {
  return PLAN_SIDES.flatMap((side) => {
    const run = sideOfRect(room, side)
    const start = runStart(run)
    const end = start + run.length
    const contacts = rooms.flatMap((other) => {
      const facing = sideOfRect(other, OPPOSITE_SIDE[side])
      if (runLine(facing) !== runLine(run)) return []
      const from = Math.max(start, runStart(facing))
      const to = Math.min(end, runStart(facing) + facing.length)
      return to > from ? [{ other, from, to }] : []
    })
    const cuts = [start, end, ...contacts.flatMap(({ from, to }) => [from, to])]
    return spansBetween(cuts).map(([from, to]): RoomEdge => ({
      axis: run.axis,
      x: run.axis === 'x' ? from : run.x,
      y: run.axis === 'y' ? from : run.y,
      length: to - from,
      room,
      side,
      beyond: contacts.find((contact) => contact.from <= from && to <= contact.to)?.other,
    }))
  })
}

/** The openings that lie in `run`, in order along it. */
export function openingsAlong(run: PlanRun, openings: DesignOpening[]): DesignOpening[] {
  return openings
    .filter((opening) => {
      if (opening.axis !== run.axis || runLine(opening) !== runLine(run)) return false
      const middle = runStart(opening) + opening.width / 2 - runStart(run)
      return middle > 0 && middle < run.length
    })
    .sort((a, b) => runStart(a) - runStart(b))
}
