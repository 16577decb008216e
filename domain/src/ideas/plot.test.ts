import fc from 'fast-check'
import { expect, it } from 'vitest'
import { deedAreaOf, deedAreaToM2, fitsLand, smallestPlot } from '..'

const HOUSE = { widthM: 11, depthM: 10, storeys: 2, wallHeightM: 6.6, roofedFootprintM2: 140 }

it.each([
  [{}, { widthM: 15, depthM: 14, areaM2: 210, setbackM: 2 }],
  [{ storeys: 3 }, { widthM: 17, depthM: 16, areaM2: 272, setbackM: 3 }],
  [{ wallHeightM: 8.1 }, { widthM: 17, depthM: 16, areaM2: 272, setbackM: 3 }],
  [{ roofedFootprintM2: 175 }, { widthM: 15, depthM: 14, areaM2: 250, setbackM: 2 }],
])('finds the smallest plot for a house with %j', (change, plot) => {
  expect(smallestPlot({ ...HOUSE, ...change })).toEqual(plot)
})

it('fits just the plots that keep the setbacks and 30% open land', () => {
  const side = fc.integer({ min: 40, max: 100 }).map((quarters) => quarters / 4)
  const agrees = fc.property(
    side,
    side,
    fc.integer({ min: 110, max: 220 }),
    (plotWidthM, plotDepthM, roofed) => {
      const lawful =
        plotWidthM >= 15 && plotDepthM >= 14 && 10 * roofed <= 7 * plotWidthM * plotDepthM
      expect(
        fitsLand(smallestPlot({ ...HOUSE, roofedFootprintM2: roofed }), { plotWidthM, plotDepthM }),
      ).toBe(lawful)
    },
  )
  fc.assert(agrees, { seed: 3 })
})

it('converts rai, ngan and square wah both ways', () => {
  const deed = { rai: 1, ngan: 2, squareWah: 30.5 }
  expect(deedAreaToM2(deed)).toBe(2522)
  expect(deedAreaOf(2522)).toEqual(deed)
})
