import type { DesignRoof, IdeaStyle } from '@saoek/domain'

export interface Glazing {
  /** The share of a wall that is glass, up to `widest` for one window. */
  share: number
  widest: number
  sill: number
  head: number
  /** Whether tall openings get an arch of glass. */
  fanlights?: boolean
}

/** How a style shapes the model. Its colours and details are in scenes/looks. */
export interface StyleRules {
  roof: Pick<DesignRoof, 'form' | 'pitch' | 'overhang' | 'covering'>
  /** The roof over porches, carports and links. */
  canopy: 'flat' | 'shed' | 'hip'
  /** Whether each bay has its own roof, with its end to the street. */
  roofsByBay: boolean
  glazing: Glazing
  floorHeights: number[]
  cantilevers?: boolean
  glazedGables?: boolean
  symmetric?: boolean
  /** Whether the front always has a long veranda. */
  verandas?: boolean
}

const roof = (
  form: DesignRoof['form'],
  pitch: number,
  overhang: number,
  covering: DesignRoof['covering'],
): StyleRules['roof'] => ({ form, pitch, overhang, covering })

export const STYLE_RULES: Record<IdeaStyle, StyleRules> = {
  modern: {
    roof: roof('parapet', 0, 0, 'concrete_slab'),
    canopy: 'flat',
    roofsByBay: true,
    glazing: { share: 0.76, widest: 4.2, sill: 0.9, head: 2.5 },
    floorHeights: [0.3, 0.45],
    cantilevers: true,
  },
  minimal: {
    roof: roof('shed', 10, 0.15, 'metal_sheet'),
    canopy: 'flat',
    roofsByBay: false,
    glazing: { share: 0.46, widest: 1.6, sill: 0.8, head: 2.3 },
    floorHeights: [0.3],
  },
  contemporary: {
    roof: roof('hip', 33, 1, 'concrete_tile'),
    canopy: 'hip',
    roofsByBay: false,
    glazing: { share: 0.58, widest: 2.8, sill: 0.8, head: 2.4 },
    floorHeights: [0.45, 0.6],
  },
  tropical: {
    roof: roof('flat', 0, 1.25, 'concrete_slab'),
    canopy: 'flat',
    roofsByBay: false,
    glazing: { share: 0.84, widest: 4.6, sill: 0.3, head: 2.55 },
    floorHeights: [0.45, 0.45, 1],
    verandas: true,
  },
  thai_contemporary: {
    roof: roof('tiered', 42, 1.1, 'clay_tile'),
    canopy: 'hip',
    roofsByBay: false,
    glazing: { share: 0.54, widest: 1, sill: 0.5, head: 2.3 },
    floorHeights: [1, 1.2],
    verandas: true,
  },
  lanna: {
    roof: roof('tiered', 47, 1.1, 'clay_tile'),
    canopy: 'hip',
    roofsByBay: true,
    glazing: { share: 0.4, widest: 1.4, sill: 0.8, head: 2.1 },
    floorHeights: [1.2],
    verandas: true,
  },
  nordic: {
    roof: roof('gable', 45, 0.2, 'metal_sheet'),
    canopy: 'flat',
    roofsByBay: true,
    glazing: { share: 0.62, widest: 3, sill: 0.3, head: 2.55 },
    floorHeights: [0.3, 0.45],
    glazedGables: true,
  },
  japanese: {
    roof: roof('gable', 24, 0.95, 'concrete_tile'),
    canopy: 'shed',
    roofsByBay: false,
    glazing: { share: 0.6, widest: 2.6, sill: 0.6, head: 2.2 },
    floorHeights: [0.45],
    verandas: true,
  },
  loft: {
    roof: roof('sawtooth', 20, 0.15, 'metal_sheet'),
    canopy: 'flat',
    roofsByBay: true,
    glazing: { share: 0.66, widest: 3.2, sill: 0.5, head: 2.55 },
    floorHeights: [0.3],
  },
  colonial: {
    roof: roof('hip', 32, 0.75, 'clay_tile'),
    canopy: 'hip',
    roofsByBay: false,
    glazing: { share: 0.47, widest: 1, sill: 0.6, head: 2.2, fanlights: true },
    floorHeights: [0.6, 0.75],
    symmetric: true,
  },
  farmhouse: {
    roof: roof('gable', 38, 0.45, 'metal_sheet'),
    canopy: 'shed',
    roofsByBay: false,
    glazing: { share: 0.54, widest: 1, sill: 0.7, head: 2.3 },
    floorHeights: [0.45, 0.6],
    verandas: true,
  },
}
