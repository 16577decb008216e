import type { DesignModel } from '../model'

/**
 * 6 m wide and 6 m deep, with the street at the bottom:
 *
 *   bedroom 4 × 4 | bathroom 2 × 2
 *                 | hall 2 × 2
 *   carport 4 × 2 | porch 2 × 2
 */
export const cabin: DesignModel = {
  scope: 'building',
  floorHeight: 0.5,
  storeyHeight: 3.25,
  ceilingHeight: 2.5,
  storeys: [
    {
      rooms: [
        { id: 'bed', kind: 'bedroom', x: 0, y: 0, width: 4, depth: 4 },
        { id: 'bath', kind: 'bathroom', x: 4, y: 0, width: 2, depth: 2 },
        { id: 'hall', kind: 'hall', x: 4, y: 2, width: 2, depth: 2 },
        { id: 'cars', kind: 'carport', x: 0, y: 4, width: 4, depth: 2 },
        { id: 'porch', kind: 'porch', x: 4, y: 4, width: 2, depth: 2 },
      ],
      openings: [
        {
          kind: 'entrance',
          from: 'porch',
          to: 'hall',
          axis: 'x',
          x: 4.5,
          y: 4,
          width: 1,
          sill: 0,
          head: 2,
          hinge: 'end',
        },
        {
          kind: 'door',
          from: 'hall',
          to: 'bed',
          axis: 'y',
          x: 4,
          y: 3,
          width: 0.8,
          sill: 0,
          head: 2,
          hinge: 'start',
        },
        {
          kind: 'door',
          from: 'hall',
          to: 'bath',
          axis: 'x',
          x: 5,
          y: 2,
          width: 0.7,
          sill: 0,
          head: 2,
          hinge: 'start',
        },
        {
          kind: 'window',
          from: 'outside',
          to: 'bed',
          axis: 'x',
          x: 1,
          y: 0,
          width: 2,
          sill: 1,
          head: 2,
        },
      ],
      furniture: [
        { kind: 'toilet', room: 'bath', x: 4.1, y: 0.1, width: 0.7, depth: 0.7, faces: 'front' },
        { kind: 'basin', room: 'bath', x: 5, y: 0.1, width: 0.6, depth: 0.5, faces: 'front' },
      ],
    },
  ],
  roofs: [
    {
      x: 0,
      y: 0,
      width: 6,
      depth: 6,
      storey: 0,
      base: 3,
      form: 'gable',
      ridge: 'y',
      pitch: 60,
      overhang: 1,
      covering: 'metal_sheet',
    },
  ],
}
