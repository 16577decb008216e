import { designFacts } from '@saoek/domain'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { seeded } from '../kit/random'
import { houseFault } from './checks'
import { planHouse } from './houses'

const brief = {
  style: 'contemporary',
  family: 'bridge',
  storeys: 2,
  bedrooms: 4,
  cars: 2,
  onStilts: false,
}
const plan = (seed, changes = {}) =>
  planHouse(seeded(seed), { ...brief, ...changes }, [], new Set())

it('meets its brief from any seed', () => {
  const meets = fc.property(
    fc.nat(),
    fc.constantFrom('compact', 'bar', 'ell', 'court', 'pavilions'),
    (seed, family) => {
      expect(designFacts(plan(seed, { family, storeys: 1, bedrooms: 3, cars: 1 }))).toMatchObject({
        storeys: 1,
        bedrooms: 3,
        parking: 1,
      })
    },
  )
  fc.assert(meets, { seed: 1, numRuns: 5 })
})

describe('the checks', () => {
  const sound = plan(1)
  const first = (storey, wanted) => storey.rooms.find(({ kind }) => kind === wanted)
  const without = (list, unwanted) => list.filter(({ kind }) => kind !== unwanted)

  it.each([
    ['overlap', ([ground]) => (first(ground, 'living').y -= 0.5)],
    ['ill-sized bedroom', ([, upper]) => (first(upper, 'bedroom').width = 2.25)],
    ['stairs out of line', ([, upper]) => (first(upper, 'stair').depth -= 0.5)],
    ['no front door', ([ground]) => (ground.openings = without(ground.openings, 'entrance'))],
    ['unreachable', ([, upper]) => (upper.openings = without(upper.openings, 'passage'))],
    ['airless', ([ground]) => (ground.openings = without(ground.openings, 'window'))],
    [
      'no space to furnish the bathroom',
      ([ground]) => (ground.furniture = without(ground.furniture, 'toilet')),
    ],
  ])('name the fault: %s', (fault, spoil) => {
    const spoilt = structuredClone(sound)
    spoil(spoilt.storeys)
    expect(houseFault(spoilt)).toContain(fault)
  })
})
