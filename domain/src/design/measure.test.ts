import { describe, expect, it } from 'vitest'
import { measureDesign } from './measure'
import { cabin } from './test/cabin'

describe('a cabin', () => {
  const { whole, rooms, roofs } = measureDesign(cabin)

  it('counts each wall once, less its openings', () => {
    // 20 m round the outside, less the front door (2 m²) and a window (2 m²).
    expect(whole.outerWallM2).toBe(20 * 3 - 4)
    expect(whole.outerPaintM2).toBe(20 * 3.25 - 4)
    // 4 m beside the bedroom and 2 m before the bathroom, less doors of 1.6 and 1.4 m².
    expect(whole.innerWallM2).toBe(6 * 3 - 3)
  })

  it('tiles the wet room and paints the rest, up to the ceiling', () => {
    expect(whole.wetWallM2).toBe(18.6) // 8 × 2.5 − 1.4
    expect(rooms.map(({ innerPaintM2 }) => innerPaintM2)).toEqual([36.4, 0, 15, 0, 0])
    expect(whole.innerPaintM2).toBe(51.4)
  })

  it('sorts floors, ceilings and fittings by use', () => {
    expect(whole).toMatchObject({
      dryFloorM2: 20,
      wetFloorM2: 4,
      outdoorFloorM2: 4,
      pavingM2: 8,
      dryCeilingM2: 20,
      wetCeilingM2: 4,
      skirtingM: 20.7, // 16 − 0.8 in the bedroom, and 8 − 2.5 in the hall
      toilets: 1,
      basins: 1,
      showers: 0,
    })
  })

  it('lists each door and window once, by size', () => {
    expect(whole.openings).toEqual([
      { kind: 'door', widthM: 0.8, heightM: 2, count: 1 },
      { kind: 'window', widthM: 2, heightM: 1, count: 1 },
      { kind: 'wet_door', widthM: 0.7, heightM: 2, count: 1 },
      { kind: 'entrance', widthM: 1, heightM: 2, count: 1 },
    ])
  })

  it('measures the roof with its eaves, along the slope', () => {
    // 8 × 8 m from above, and cos 60° is a half.
    expect(roofs).toMatchObject([{ planM2: 64, areaM2: 128, ridgeM: 8, eavesM: 16 }])
  })
})

it('caps the four hips of a hip roof as well as its ridge', () => {
  const hip = { ...cabin.roofs[0], form: 'hip', pitch: 45, width: 10 }
  // Eaves of 12 × 8 m: a 4 m ridge, and hips that are the diagonals of 4 m cubes.
  expect(measureDesign({ ...cabin, roofs: [hip] }).roofs).toMatchObject([
    { areaM2: 135.76, ridgeM: 31.71, eavesM: 40 },
  ])
})

it('does not count twice where two roofs run into each other', () => {
  const wing = { ...cabin.roofs[0], width: 2, depth: 10 }
  const { roofs } = measureDesign({ ...cabin, roofs: [...cabin.roofs, wing] })
  expect(roofs[1]).toMatchObject({ planM2: 16, areaM2: 32, ridgeM: 4 })
})

it('builds no walls for a room that is only fitted out', () => {
  const storey = {
    rooms: [{ id: 'bath', kind: 'bathroom', x: 0, y: 0, width: 2, depth: 3 }],
    openings: [
      {
        kind: 'door',
        from: 'outside',
        to: 'bath',
        axis: 'x',
        x: 1,
        y: 3,
        width: 0.7,
        sill: 0,
        head: 2,
      },
    ],
    furniture: [
      { kind: 'basin', room: 'bath', x: 0, y: 0, width: 0.5, depth: 1.7, faces: 'right' },
    ],
  }
  const { whole } = measureDesign({ ...cabin, scope: 'room', storeys: [storey], roofs: [] })
  expect(whole).toMatchObject({
    outerWallM2: 0,
    innerWallM2: 0,
    outerPaintM2: 0,
    wetWallM2: 23.6,
    wetFloorM2: 6,
    basins: 2,
  })
})

it('measures a garden by its ground alone', () => {
  const rooms = [
    { id: 'lawn', kind: 'lawn', x: 0, y: 0, width: 5, depth: 4 },
    { id: 'patio', kind: 'paving', x: 5, y: 0, width: 2.5, depth: 4 },
  ]
  const { whole } = measureDesign({
    ...cabin,
    storeys: [{ rooms, openings: [], furniture: [] }],
    roofs: [],
  })
  expect(Object.entries(whole).filter(([, amount]) => amount > 0)).toEqual([
    ['pavingM2', 10],
    ['lawnM2', 20],
  ])
})
