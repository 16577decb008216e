import { expect, it } from 'vitest'
import { cabin } from '../design/test/cabin'
import { planSheet, roomLettering } from './planSheet'

const storey = (x, width) => ({
  rooms: [{ id: 'hall', kind: 'hall', x, y: 0, width, depth: 8 }],
  openings: [],
  furniture: [],
})

it('draws every storey on one sheet when the house fits', () => {
  const model = { ...cabin, storeys: [storey(0, 11.2), storey(6, 5.2)] }
  expect(planSheet(model, 0, 360).scale).toBeCloseTo(30)
  expect(planSheet(model, 1, 360)).toEqual(planSheet(model, 0, 360))
})

it('keeps a small upper storey of a wide house in view, at the same scale', () => {
  const model = { ...cabin, storeys: [storey(0, 24), storey(18, 6)] }
  const [ground, upper] = [0, 1].map((level) => planSheet(model, level, 360))
  expect(ground.sheet.width * ground.scale).toBeGreaterThan(360)
  expect(upper.sheet.width * upper.scale).toBeLessThan(360)
  expect(upper.scale).toBe(ground.scale)
})

it.each([
  ['Thai kitchen', '2×4', 60, 120, { upright: true, showsSides: true }],
  ['ครัวไทย', '2×4', 60, 120, { upright: false, showsSides: true }],
  ['Hall', '1.75×1.75', 35, 35, { upright: false, showsSides: false }],
  ['Hall', '1.25×6', 25, 120, { upright: true, showsSides: false }],
])('letters %s, %s, to fit', (name, sides, width, height, expected) => {
  expect(roomLettering({ width, height }, name, sides)).toEqual(expected)
})
