const door = {
  from: 'outside',
  to: 'main',
  axis: 'x',
  x: 0.5,
  y: 3,
  sill: 0,
  head: 2,
  hinge: 'start',
}
const level = { scope: 'room', floorHeight: 0, storeyHeight: 3.05, ceilingHeight: 2.5, roofs: [] }

export const SMALL_DESIGNS = {
  bathroom: {
    ...level,
    storeys: [
      {
        rooms: [{ id: 'main', kind: 'bathroom', x: 0, y: 0, width: 2, depth: 3 }],
        openings: [{ ...door, kind: 'door', width: 0.7 }],
        furniture: [
          { kind: 'toilet', room: 'main', x: 0.1, y: 0.1, width: 0.7, depth: 0.7, faces: 'front' },
        ],
      },
    ],
  },
  other: {
    ...level,
    scope: 'building',
    ceilingHeight: 2.6,
    storeys: [
      {
        rooms: [{ id: 'main', kind: 'living', x: 0, y: 0, width: 4, depth: 3 }],
        openings: [
          { ...door, kind: 'entrance', width: 1 },
          { ...door, kind: 'window', y: 0, width: 2, sill: 1 },
        ],
        furniture: [],
      },
    ],
    roofs: [
      {
        x: 0,
        y: 0,
        width: 4,
        depth: 3,
        storey: 0,
        base: 3,
        form: 'gable',
        ridge: 'x',
        pitch: 60,
        overhang: 0.5,
        covering: 'metal_sheet',
      },
    ],
  },
  garden: {
    ...level,
    storeys: [
      {
        rooms: [
          { id: 'main', kind: 'paving', x: 0, y: 0, width: 5, depth: 3 },
          { id: 'deck', kind: 'deck', x: 5, y: 0, width: 2, depth: 3 },
        ],
        openings: [],
        furniture: [],
      },
    ],
  },
}

/** SKU, category, unit, price and specifications. */
// prettier-ignore
export const SMALL_RANGE = [
  ['T30', 'tiles', 'box', 200, { surface: 'floor', slip: 'R10', size_cm: '30x30', pieces: '11', thickness_mm: '8' }],
  ['W25', 'tiles', 'box', 150, { surface: 'wall', size_cm: '25x40', coverage_m2: '1', thickness_mm: '7' }],
  ['T60', 'tiles', 'box', 500, { type: 'porcelain', surface: 'floor', size_cm: '60x60', coverage_m2: '1.44', thickness_mm: '9' }],
  ['AD1', 'adhesive', 'bag', 140, { bond: 'C1', max_tile_cm: '40', pack_kg: '20' }],
  ['AD2', 'adhesive', 'bag', 250, { bond: 'C2', max_tile_cm: '90', pack_kg: '20' }],
  ['GRT', 'grout', 'bag', 40, { pack_kg: '1' }],
  ['WPF', 'waterproofing', 'tin', 1200, { pack_kg: '20', usage_kg_m2: '2' }],
  ['GYP', 'boards', 'sheet', 220, { type: 'gypsum', wet_use: 'yes', size_cm: '120x240' }],
  ['FRM', 'boards', 'length', 50, { type: 'frame', length_m: '4' }],
  ['CEI', 'paint', 'tin', 400, { type: 'ceiling', volume_l: '3.785' }],
  ['PRM', 'paint', 'tin', 900, { type: 'primer', volume_l: '9' }],
  ['PNT', 'paint', 'tin', 1200, { location: 'both', volume_l: '9' }],
  ['AAC', 'blocks', 'block', 22, { type: 'aac', size_cm: '20x60' }],
  ['MOR', 'cement', 'bag', 170, { type: 'mortar', base: 'aac', pack_kg: '50' }],
  ['REN', 'cement', 'bag', 110, { type: 'render', base: 'aac', coverage_m2: '2.8' }],
  ['MET', 'roofing', 'sheet', 400, { type: 'metal_sheet', coverage_m2: '2.28' }],
  ['RDG', 'roofing', 'length', 350, { type: 'ridge', material: 'steel', length_m: '3' }],
  ['WIN', 'windows', 'set', 2500, { type: 'sliding', size_cm: '180x110' }],
  ['WC1', 'sanitary', 'set', 3000, { type: 'toilet' }],
  ['PAV', 'garden', 'block', 8, { type: 'paver', size_cm: '10x20' }],
  ['DCK', 'garden', 'piece', 300, { type: 'decking', size_cm: '15x300' }],
]
