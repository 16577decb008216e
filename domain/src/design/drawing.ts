// The lines of a floor plan, in metres, ready for any drawing surface.
import { runStart, type PlanRun } from './edges'
import type { DesignOpening, DesignRoom, DesignStorey } from './model'
import { stairPoint, TREAD_DEPTH_M, TREADS_PER_FLIGHT, type PlanPoint } from './stairs'
import { storeyWalls, type DesignWall } from './walls'

export interface PlanLine {
  from: PlanPoint
  to: PlanPoint
}

/** The leaf is the line from `hinge` to `open`. Its swing is the arc from `open` to `closed`. */
export interface PlanDoorSwing {
  hinge: PlanPoint
  open: PlanPoint
  closed: PlanPoint
  radius: number
  /** The sweep flag of that arc in SVG. */
  sweep: 0 | 1
}

export interface StoreyDrawing {
  /** The solid pieces between openings. */
  walls: (PlanLine & { outer: boolean })[]
  windows: PlanLine[]
  sliders: PlanLine[]
  doors: PlanDoorSwing[]
  /** `path` is the way up, for an arrow. */
  stairs: { treads: PlanLine[]; path: PlanPoint[] }[]
}

function lineAlong(run: Omit<PlanRun, 'length'>, from: number, to: number): PlanLine {
  return run.axis === 'x'
    ? { from: [from, run.y], to: [to, run.y] }
    : { from: [run.x, from], to: [run.x, to] }
}

const openingLine = (opening: DesignOpening): PlanLine =>
  lineAlong(opening, runStart(opening), runStart(opening) + opening.width)

function solidPieces(wall: DesignWall): StoreyDrawing['walls'] {
  const starts = [runStart(wall), ...wall.openings.map((gap) => runStart(gap) + gap.width)]
  const ends = [...wall.openings.map(runStart), runStart(wall) + wall.length]
  return starts.flatMap((start, index) =>
    ends[index] - start > 0.001
      ? [{ ...lineAlong(wall, start, ends[index]), outer: wall.outer }]
      : [],
  )
}

function swingOf(door: DesignOpening, into: DesignRoom): PlanDoorSwing {
  const { from, to } = openingLine(door)
  const [hinge, closed] = door.hinge === 'end' ? [to, from] : [from, to]
  const [x, y] = hinge
  const open: PlanPoint =
    door.axis === 'x'
      ? [x, y + (into.y < y ? -door.width : door.width)]
      : [x + (into.x < x ? -door.width : door.width), y]
  const turn = (open[0] - x) * (closed[1] - y) - (open[1] - y) * (closed[0] - x)
  return { hinge, open, closed, radius: door.width, sweep: turn > 0 ? 1 : 0 }
}

const treadLine = (stair: DesignRoom, step: number): PlanLine => ({
  from: stairPoint(stair, 0, step * TREAD_DEPTH_M),
  to: stairPoint(stair, 1, step * TREAD_DEPTH_M),
})

function stairLines(stair: DesignRoom): StoreyDrawing['stairs'][number] {
  const flight = TREADS_PER_FLIGHT * TREAD_DEPTH_M
  const at = (across: number, along: number): PlanPoint => stairPoint(stair, across, along)
  const treads = Array.from({ length: TREADS_PER_FLIGHT + 1 }, (_, step) => treadLine(stair, step))
  return {
    treads: [...treads, { from: at(0.5, 0), to: at(0.5, flight) }],
    path: [at(0.25, 0.1), at(0.25, flight + 0.45), at(0.75, flight + 0.45), at(0.75, 0.1)],
  }
}

/** Outdoor steps go straight up from the street side. */
function stepLines(steps: DesignRoom): StoreyDrawing['stairs'][number] {
  const treads = Array.from({ length: Math.round(steps.depth / TREAD_DEPTH_M) }, (_, step) =>
    treadLine(steps, step),
  )
  return { treads, path: [stairPoint(steps, 0.5, 0.1), stairPoint(steps, 0.5, steps.depth - 0.1)] }
}

export function drawStorey(storey: DesignStorey): StoreyDrawing {
  const { rooms, openings } = storey
  return {
    walls: storeyWalls(storey).flatMap(solidPieces),
    windows: openings.filter(({ kind }) => kind === 'window').map(openingLine),
    sliders: openings.filter(({ kind }) => kind === 'slider').map(openingLine),
    doors: rooms.flatMap((room) =>
      openings
        .filter(({ hinge, to }) => hinge && to === room.id)
        .map((door) => swingOf(door, room)),
    ),
    stairs: [
      ...rooms.filter(({ kind }) => kind === 'stair').map(stairLines),
      ...rooms.filter(({ kind }) => kind === 'steps').map(stepLines),
    ],
  }
}
