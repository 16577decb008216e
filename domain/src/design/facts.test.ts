import { expect, it } from 'vitest'
import { designFacts } from './facts'
import { designFloors } from './floors'
import { cabin } from './test/cabin'

it('counts the facts from the plan', () => {
  expect(designFacts(cabin)).toEqual({
    areaM2: 24,
    coveredOutdoorM2: 12,
    gardenM2: 0,
    bedrooms: 1,
    bathrooms: 1,
    storeys: 1,
    parking: 0,
    widthM: 6,
    depthM: 6,
    roofedFootprintM2: 64,
    wallHeightM: 3.75,
    features: ['ground_floor_bedroom', 'narrow_plot'],
  })
})

it('counts an undercroft as covered space, and its bedrooms as upstairs', () => {
  const { coveredOutdoorM2, features } = designFacts({ ...cabin, floorHeight: 2.3 })
  expect(coveredOutdoorM2).toBe(12 + 28)
  expect(features).toEqual(['raised_floor', 'narrow_plot'])
})

it('lists the front door as coming from outside, and no window as a way through', () => {
  const [{ doors }] = designFloors(cabin)
  expect(doors).toContainEqual({ from: 'outside', to: 'hall' })
  expect(doors.filter(({ to }) => to === 'bed')).toEqual([{ from: 'hall', to: 'bed' }])
})
