// Houses for a plot with a short frontage, laid in rows from the back to the street.
import { times } from '../../kit/lists'
import { pick, type Random } from '../../kit/random'
import type { Brief } from '../briefs'
import {
  between,
  carportWidth,
  draftRoom,
  frontOf,
  veranda,
  type Draft,
  type DraftKind,
  type DraftRoom,
} from '../draft'

/** A room with its width. The one without takes what is left of the row. */
type Cell = [kind: DraftKind, width?: number]
type Row = [depth: number, ...cells: Cell[]]

const STAIR: Cell = ['stair', 3]
const STAIR_WIDTH_M = 2.25

function layRows(width: number, rows: Row[]): DraftRoom[] {
  const rooms: DraftRoom[] = []
  let y = 0
  for (const [depth, ...cells] of rows.filter(([rowDepth]) => rowDepth !== 0)) {
    const rest = cells.reduce((left, [, taken = 0]) => left - taken, width)
    let x = 0
    for (const [kind, cellWidth = rest] of cells) {
      const room = draftRoom(kind, 'main', [x, y, cellWidth, depth])
      rooms.push(kind === 'stair' ? { ...room, climbs: 'right' } : room)
      x += cellWidth
    }
    y += depth
  }
  return rooms
}

function bungalow(random: Random, width: number): DraftRoom[] {
  const back = pick<Cell[]>(random, [
    [['bedroom'], ['bedroom', 3]],
    [['bedroom'], ['office', 2.5]],
    [['bedroom'], ['closet', 1.75]],
  ])
  const service = pick<Cell[]>(random, [
    [['kitchen'], ['hall', 2], ['bathroom', 2]],
    [['kitchen'], ['hall', 1.25], ['bathroom', 1.75]],
  ])
  const dining: Row = [
    pick(random, [0, 2.75, 3]),
    ...pick<Cell[]>(random, [
      [['dining'], ['office', 2.5]],
      [['dining'], ['laundry', 1.5]],
      [['dining'], ['bedroom', 3]],
    ]),
  ]
  const rooms = layRows(width, [
    [between(random, 3, 4), ...back],
    [between(random, 2.25, 2.75), ...service],
    dining,
    [between(random, 3.25, 4.25), ['living']],
  ])
  return [...rooms, ...veranda('main', { x: 0, y: frontOf(rooms), width, depth: 2 }, 'left')]
}

function upperFloor(
  random: Random,
  width: number,
  backDepth: number,
  frontDepth: number,
): DraftRoom[] {
  const back = pick<Cell[]>(random, [
    [['bedroom'], ['ensuite', 1.75]],
    [['bedroom'], ['ensuite', 2]],
    [['bedroom']],
    [['family'], ['buddha_room', 2]],
    [['family'], ['bedroom', 3]],
    [['family'], ['office', 2.5]],
  ])
  const landing: Cell[] =
    width >= 5.75
      ? [[pick(random, ['bathroom', 'bathroom', 'storage'])], ['hall', 1.25]]
      : [['hall']]
  const balcony = pick(random, [0, 1.5, 1.75, 2])
  const bedroom = Math.min(frontDepth - balcony, between(random, 3.5, 4.5))
  const spare = frontDepth - balcony - bedroom
  const middle = pick<Cell[]>(random, [
    [['closet', width - 4.25], ['hall', 1.25], ['ensuite']],
    [['family'], ['ensuite', 2.25]],
    [['hall'], ['ensuite', 3]],
    [['ensuite', width - 4.25], ['hall', 1.25], ['bedroom']],
  ])
  const front: Row[] =
    spare < 1.75
      ? [[bedroom + spare, ['bedroom'], ['ensuite', 2]]]
      : [
          [spare, ...middle],
          [bedroom, ['bedroom']],
        ]
  return layRows(width, [
    [backDepth, ...back],
    [STAIR_WIDTH_M, ...landing, STAIR],
    ...front,
    [balcony, ['balcony']],
  ])
}

export function narrow(random: Random, { storeys, cars }: Brief): Draft {
  const width = between(random, 5, 6.75)
  if (storeys === 1) return [bungalow(random, width)]

  const backDepth = between(random, 3, 4)
  const back = pick<Cell[]>(random, [
    [['kitchen'], ['thai_kitchen', 2]],
    [['kitchen'], ['laundry', 1.75]],
    [['dining'], ['kitchen', 2.5]],
    [['dining'], ['kitchen', 2.25]],
    [['kitchen']],
  ])
  const beside: Cell[] = [['bathroom'], ['hall', 1.25]]
  const living: Row = [
    between(random, 3.75, 5),
    ...pick<Cell[]>(random, [
      [['living']],
      [['living']],
      [['living'], ['office', 2.5]],
      [['living'], ['bedroom', 3]],
    ]),
  ]
  const entry: Row = cars
    ? [5, ['porch'], ['carport', carportWidth(cars)]]
    : [2, ['porch', 2], ['terrace']]
  const ground = layRows(width, [
    [backDepth, ...back],
    [STAIR_WIDTH_M, ...beside, STAIR],
    living,
    entry,
  ])
  const frontDepth = living[0] + (cars ? pick(random, [2.5, 3.5, 5]) : 2)
  for (const room of ground.slice(-2)) room.wing = 'canopy-front'
  return [ground, ...times(storeys - 1, () => upperFloor(random, width, backDepth, frontDepth))]
}
