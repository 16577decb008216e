import { z } from 'zod'
import { Exact, inBothLanguages, saying, typedNumber, wholeNumber } from '../common'
import { CATALOGUE_WORDS } from './i18n'

const Span = typedNumber({ above: 0, max: 100 })

const RoomSizes = z.object({
  widthM: Span,
  depthM: Span,
  heightM: typedNumber({ above: 0, max: 12 }),
  openingsM2: typedNumber({ min: 0, max: 1000 }),
})

/** Every figure that a calculator can ask for. */
export const JOB_FIGURES = {
  ...RoomSizes.shape,
  eavesM: typedNumber({ min: 0, max: 3 }),
  pitch: typedNumber({ min: 0, max: 60 }),
  thicknessCm: typedNumber({ above: 0, max: 100 }),
  wastePct: typedNumber({ min: 0, max: 50 }),
  coats: wholeNumber({ min: 1, max: 5 }),
}
export type JobFigure = keyof typeof JOB_FIGURES
export type JobFigures = Record<JobFigure, number>
type RoomSizes = z.output<typeof RoomSizes>

export function floorAreaOf({ widthM, depthM }: RoomSizes): Exact {
  return new Exact(widthM).times(depthM)
}

export function wallAreaOf({ widthM, depthM, heightM, openingsM2 }: RoomSizes): Exact {
  return new Exact(widthM).plus(depthM).times(2).times(heightM).minus(openingsM2)
}

export const KeptRoom = RoomSizes.extend({ isWet: z.boolean() }).refine(
  (room) => wallAreaOf(room).gt(0),
  {
    path: ['openingsM2'],
    ...saying(inBothLanguages((language) => CATALOGUE_WORDS[language].openingsTooLarge)),
  },
)
export type KeptRoom = z.output<typeof KeptRoom>

interface SurfaceRule {
  asks: JobFigure[]
  measure: 'm2' | 'm3'
  amount(figures: JobFigures): Exact
}

export const JOB_SURFACES = {
  floor: { asks: ['widthM', 'depthM'], measure: 'm2', amount: floorAreaOf },
  ceiling: { asks: ['widthM', 'depthM'], measure: 'm2', amount: floorAreaOf },
  walls: { asks: ['widthM', 'depthM', 'heightM', 'openingsM2'], measure: 'm2', amount: wallAreaOf },
  wall: {
    asks: ['widthM', 'heightM', 'openingsM2'],
    measure: 'm2',
    amount: ({ widthM, heightM, openingsM2 }): Exact =>
      new Exact(widthM).times(heightM).minus(openingsM2),
  },
  roof: {
    asks: ['widthM', 'depthM', 'eavesM', 'pitch'],
    measure: 'm2',
    amount({ widthM, depthM, eavesM, pitch }): Exact {
      const [width, depth] = [widthM, depthM].map((side) => new Exact(eavesM).times(2).plus(side))
      return width
        .times(depth)
        .div(Math.cos((pitch * Math.PI) / 180))
        .toDecimalPlaces(2)
    },
  },
  slab: {
    asks: ['widthM', 'depthM', 'thicknessCm'],
    measure: 'm3',
    amount: (figures): Exact => floorAreaOf(figures).times(figures.thicknessCm).div(100),
  },
} satisfies Record<string, SurfaceRule>
export type JobSurface = keyof typeof JOB_SURFACES
