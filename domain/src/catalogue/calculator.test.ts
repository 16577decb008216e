import fc from 'fast-check'
import { expect, test } from 'vitest'
import { calculatorFor, describeJobPart, planJob } from './calculator'
import { comparablePriceOf } from './comparablePrice'
import { workOutPacks } from './packs'
import { KeptRoom } from './room'
import { cheapestTinMix } from './tinMix'

function product(category, unit, specs, priceTHB = '100.00') {
  return {
    id: JSON.stringify(specs),
    name: category,
    family: 'one',
    category,
    unit,
    specs,
    priceTHB,
    weightKg: null,
    stock: 999,
  }
}

function plan(main, surface, sizes, companions = {}, family = []) {
  const goesWith = Object.entries(companions).map(([need, offer]) => ({
    need,
    product: offer,
    otherTins: [],
  }))
  return planJob(
    main,
    { surface, isWet: false, figures: { ...calculatorFor(main).usual, ...sizes } },
    { family, goesWith },
  )
}

const quantities = (parts) => parts.flatMap(({ packs }) => packs.map(({ qty }) => qty))

test('an AAC wall gains no block or bag from floating point', () => {
  const parts = plan(
    product('blocks', 'block', { type: 'aac', size_cm: '20x60' }),
    'wall',
    { widthM: 10, heightM: 2.8, openingsM2: 4 },
    {
      aac_mortar: product('cement', 'bag', { pack_kg: '50' }),
      aac_render: product('cement', 'bag', { coverage_m2: '2.8' }),
    },
  )
  expect(quantities(parts)).toEqual([210, 1, 18])
})

test('a room takes one 9 L tin and two gallons of primer', () => {
  const parts = plan(
    product('paint', 'tin', { volume_l: '9' }),
    'walls',
    { widthM: 4, depthM: 3.5, heightM: 2.7, openingsM2: 4.24 },
    {
      primer: product('paint', 'tin', { type: 'primer', volume_l: '3.785' }),
    },
  )
  expect(quantities(parts)).toEqual([1, 2])
  expect(describeJobPart(parts[0], 'en')).toBe(
    '36.26 m² × 2 coats + 10% waste ÷ 9 m² a litre = 8.86 L, at 9 L a tin: 1 tin',
  )
})

test('tins are mixed by size, and never by colour', () => {
  const tin = (volume_l, colour, price) => product('paint', 'tin', { volume_l, colour }, price)
  const family = [tin('9', 'white', '1000'), tin('3.785', 'white', '470'), tin('18', 'blue', '1')]
  const [paint] = plan(family[0], 'wall', { widthM: 20, heightM: 2.5, openingsM2: 0 }, {}, family)
  expect(paint.costTHB).toBe('1470.00')
  expect(describeJobPart(paint, 'en')).toContain('12.22 L, cheapest as 1 × 9 L + 1 × 3.785 L')
})

test.each([
  [
    product('roofing', 'piece', { coverage_m2: '0.1' }),
    'roof',
    { widthM: 8, depthM: 6, pitch: 60 },
    1680,
  ],
  [product('flooring', 'box', { coverage_m2: '2.2' }), 'floor', { widthM: 4, depthM: 5 }, 10],
  [product('boards', 'sheet', { size_cm: '120x240' }), 'ceiling', { widthM: 4, depthM: 5 }, 8],
  [product('concrete', 'half_m3', {}), 'slab', { widthM: 5, depthM: 6 }, 7],
])('$category', (main, surface, sizes, packs) => {
  expect(quantities(plan(main, surface, sizes))).toEqual([packs])
})

test('wall tile is not offered for floors, and a box of unknown coverage has no calculator', () => {
  expect(
    calculatorFor(product('tiles', 'box', { surface: 'wall', coverage_m2: '1' })).surfaces,
  ).not.toContain('floor')
  expect(
    calculatorFor(product('tiles', 'box', { size_cm: '30x30', coverage_m2: '0' })),
  ).toBeUndefined()
})

test('100 pieces plus 10% is 110', () => {
  expect(
    workOutPacks(product('other', 'piece', {}), { amount: 100, measure: 'each', wastePct: 10 })
      .packs,
  ).toBe(110)
})

test('the packs cover the area, and one fewer would not', () => {
  const hundredths = fc.integer({ min: 1, max: 50_000 })
  fc.assert(
    fc.property(
      hundredths,
      fc.integer({ min: 1, max: 300 }),
      fc.nat(50),
      (area, coverage, wastePct) => {
        const tile = product('tiles', 'box', { coverage_m2: String(coverage / 100) })
        const { packs } = workOutPacks(tile, { amount: area / 100, measure: 'm2', wastePct })
        expect(packs * coverage * 100).toBeGreaterThanOrEqual(area * (100 + wastePct))
        expect((packs - 1) * coverage * 100).toBeLessThan(area * (100 + wastePct))
      },
    ),
    { seed: 1 },
  )
})

test('the mix of tins costs no more than any other that the stock allows', () => {
  const tin = fc.record({
    size: fc.integer({ min: 1, max: 19 }),
    priceTHB: fc.integer({ min: 50, max: 3000 }),
    stock: fc.nat(8),
  })
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 60 }),
      fc.array(tin, { minLength: 1, maxLength: 3 }),
      (litres, tins) => {
        const every = tins.reduce(
          (mixes, { stock }) =>
            mixes.flatMap((mix) =>
              Array.from({ length: stock + 1 }, (_, count) => [...mix, count]),
            ),
          [[]],
        )
        const total = (mix, field) =>
          mix.reduce((sum, count, at) => sum + count * tins[at][field], 0)
        const least = Math.min(
          ...every
            .filter((mix) => total(mix, 'size') >= litres)
            .map((mix) => total(mix, 'priceTHB')),
        )
        const found = cheapestTinMix(litres, tins)
        expect(found ? total(found, 'priceTHB') : Infinity).toBe(least)
      },
    ),
    { seed: 2 },
  )
})

test.each([
  ['tiles', 'box', { size_cm: '60x60', pieces: '4' }, { amountTHB: '200.69', per: 'm2' }],
  ['cement', 'bag', { pack_kg: '50', coverage_m2: '2.8' }, { amountTHB: '5.78', per: 'kg' }],
  ['paint', 'tin', { volume_l: '3.785' }, { amountTHB: '76.35', per: 'litre' }],
  ['plumbing', 'length', { length_m: '4' }, { amountTHB: '72.25', per: 'metre' }],
  ['roofing', 'piece', { size_cm: '33x42' }, null],
  ['doors', 'door', { size_cm: '80x200' }, null],
])('289 baht of %s has its comparable price', (category, unit, specs, expected) => {
  expect(comparablePriceOf(product(category, unit, specs, '289.00'))).toEqual(expected)
})

test('a room is read as typed, and its openings must fit its walls', () => {
  const typed = { widthM: '๒', depthM: '3,5', heightM: '2.5', openingsM2: '0', isWet: false }
  expect(KeptRoom.parse(typed)).toMatchObject({ widthM: 2, depthM: 3.5 })
  expect(KeptRoom.safeParse({ ...typed, openingsM2: '28' }).error.issues[0].path).toEqual([
    'openingsM2',
  ])
  expect(KeptRoom.safeParse({ ...typed, widthM: '' }).error.issues[0].path).toEqual(['widthM'])
})
