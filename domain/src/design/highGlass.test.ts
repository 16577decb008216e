import { expect, it } from 'vitest'
import { highGlassOf } from './highGlass'
import { cabin } from './test/cabin'

const glazed = { ...cabin.roofs[0], pitch: 45, glazed: true }

it('finds none in a plain house', () => {
  expect(highGlassOf(cabin, 0)).toEqual([])
})

it('puts a window under the ridge at each end of a glazed roof', () => {
  // 3 m wide, 1.8 m high at its sides and 3.3 m in the middle.
  const pane = { kind: 'gable_window', axis: 'x', x: 1.5, length: 3, areaM2: 7.65 }
  expect(highGlassOf({ ...cabin, roofs: [glazed] }, 0)).toEqual([
    { ...pane, side: 'front', y: 6 },
    { ...pane, side: 'back', y: 0 },
  ])
})

it('leaves out a gable that is too small, or buried in a larger roof', () => {
  const sidesWith = (wing) =>
    highGlassOf({ ...cabin, roofs: [cabin.roofs[0], { ...glazed, ...wing }] }, 0).map(
      ({ side }) => side,
    )
  expect(sidesWith({ x: 1, y: 4, width: 4 })).toEqual(['front'])
  expect(sidesWith({ x: 1, y: 4, width: 2, overhang: 0.2 })).toEqual([])
})

it('measures a fanlight as half an ellipse over its opening', () => {
  const model = structuredClone(cabin)
  model.storeys[0].openings.at(-1).fanlight = true
  expect(highGlassOf(model, 0)).toEqual([
    { kind: 'fanlight', axis: 'x', x: 1, y: 0, length: 2, side: 'back', areaM2: 0.63 },
  ])
})
