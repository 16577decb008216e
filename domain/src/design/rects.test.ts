import fc from 'fast-check'
import { expect, it } from 'vitest'
import { unionArea } from './rects'

const size = fc.integer({ min: 1, max: 6 })
const rects = fc.array(fc.record({ x: fc.nat(8), y: fc.nat(8), width: size, depth: size }), {
  maxLength: 5,
})
const squaresOf = (list) =>
  new Set(
    list.flatMap(({ x, y, width, depth }) =>
      Array.from(
        { length: width * depth },
        (_, i) => `${x + (i % width)},${y + Math.floor(i / width)}`,
      ),
    ),
  )

it('measures a union as counting its squares would', () => {
  const agrees = fc.property(rects, rects, (covered, holes) => {
    const removed = squaresOf(holes)
    expect(unionArea(covered, holes)).toBe(
      [...squaresOf(covered)].filter((square) => !removed.has(square)).length,
    )
  })
  fc.assert(agrees, { seed: 1 })
})
