import { z } from 'zod'
import { Exact } from '../common'
import type { DesignFacts } from '../design'

// Defaults that meet Ministerial Regulation No. 55 on a road 6 m wide.
const MOST_ROOFED_SHARE = 0.7
const SETBACK_M = 2
const TALL_SETBACK_M = 3
const TALL_WALL_M = 8

const M2_A_SQUARE_WAH = 4

export const SmallestPlot = z.object({
  widthM: z.number(),
  depthM: z.number(),
  /** More than width times depth where the rule on open land asks for more. */
  areaM2: z.number(),
  setbackM: z.number(),
})
export type SmallestPlot = z.infer<typeof SmallestPlot>

type Massing = Pick<
  DesignFacts,
  'widthM' | 'depthM' | 'storeys' | 'wallHeightM' | 'roofedFootprintM2'
>

export function smallestPlot(house: Massing): SmallestPlot {
  const setbackM =
    house.storeys >= 3 || house.wallHeightM > TALL_WALL_M ? TALL_SETBACK_M : SETBACK_M
  const widthM = house.widthM + 2 * setbackM
  const depthM = house.depthM + 2 * setbackM
  const area = Exact.max(
    new Exact(widthM).times(depthM),
    new Exact(house.roofedFootprintM2).dividedBy(MOST_ROOFED_SHARE),
  )
  return { widthM, depthM, areaM2: area.toDecimalPlaces(2, Exact.ROUND_DOWN).toNumber(), setbackM }
}

/** Its sides, or its area alone, from which a fit is only approximate. */
export type Land = { plotWidthM: number; plotDepthM: number } | { plotAreaM2: number }

export function landAreaM2(land: Land): number {
  return 'plotAreaM2' in land
    ? land.plotAreaM2
    : new Exact(land.plotWidthM).times(land.plotDepthM).toNumber()
}

/** The house faces the road, so it is never turned to fit. */
export function fitsLand(plot: SmallestPlot, land: Land): boolean {
  const sidesFit =
    'plotAreaM2' in land || (plot.widthM <= land.plotWidthM && plot.depthM <= land.plotDepthM)
  return sidesFit && plot.areaM2 <= landAreaM2(land)
}

export interface DeedArea {
  rai: number
  ngan: number
  squareWah: number
}

export function deedAreaToM2({ rai, ngan, squareWah }: DeedArea): number {
  return new Exact(squareWah)
    .plus(rai * 400 + ngan * 100)
    .times(M2_A_SQUARE_WAH)
    .toNumber()
}

export function squareWahOf(areaM2: number): number {
  return areaM2 / M2_A_SQUARE_WAH
}

export function deedAreaOf(areaM2: number): DeedArea {
  const wah = squareWahOf(areaM2)
  return {
    rai: Math.floor(wah / 400),
    ngan: Math.floor((wah % 400) / 100),
    squareWah: new Exact(wah).modulo(100).toNumber(),
  }
}
