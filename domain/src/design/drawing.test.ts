import { expect, it } from 'vitest'
import { drawStorey } from './drawing'
import { cabin } from './test/cabin'

const [storey] = cabin.storeys
const lengthOf = (lines) =>
  lines.reduce((sum, { from, to }) => sum + Math.hypot(to[0] - from[0], to[1] - from[1]), 0)

it('leaves a gap in the walls for each opening', () => {
  const { walls, windows } = drawStorey(storey)
  expect(lengthOf(walls.filter(({ outer }) => outer))).toBeCloseTo(20 - 3)
  expect(lengthOf(walls.filter(({ outer }) => !outer))).toBeCloseTo(6 - 1.5)
  expect(windows).toEqual([{ from: [1, 0], to: [3, 0] }])
})

it('swings a door from its hinge into its room', () => {
  expect(drawStorey(storey).doors).toContainEqual({
    hinge: [5.5, 4],
    open: [5.5, 3],
    closed: [4.5, 4],
    radius: 1,
    sweep: 0,
  })
})

it.each(['front', 'right', 'back', 'left'])(
  'keeps a stair that climbs to the %s inside its room',
  (climbs) => {
    const rooms = [{ id: 'stair', kind: 'stair', x: 1, y: 1, width: 3, depth: 3, climbs }]
    const [{ treads, path }] = drawStorey({ rooms, openings: [], furniture: [] }).stairs
    const coordinates = [...treads.flatMap(({ from, to }) => [from, to]), ...path].flat()
    expect(treads).toHaveLength(10)
    expect([Math.min(...coordinates), Math.max(...coordinates)]).toEqual([1, 4])
  },
)
