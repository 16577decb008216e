import { Exact } from '../common'
import { entryOf } from './labels'
import type { NeedId } from './needs'
import type { Demand } from './packs'
import { faceOf, positiveSpec, productType, specRank, type Goods } from './specs'

/** Something else that a product's job takes. */
export interface Companion {
  need: NeedId
  /** How many of its measure go with each of the product's. Without it, it is only suggested. */
  times?: number
  usage?: Demand['usage']
  onlyWhenWet?: boolean
}

const JOINT_MM = 3
const GROUT_DENSITY = '1.6'
/** Thin courses take far more mortar than blocks: 16 kg of cement and 0.05 m³ of sand a m². */
const BRICK_MORTAR_KG = 91

const measured = (need: NeedId, times = 1): Companion => ({ need, times })
const suggested = (...needs: NeedId[]): Companion[] => needs.map((need) => ({ need }))

function forTile(tile: Goods): Companion[] {
  const [width, length] = faceOf(tile) ?? [30, 30]
  const side = Math.max(width, length)
  const isDense =
    productType(tile) === 'porcelain' || (specRank(tile.specs, 'absorption_pct') ?? 1) <= 0.5
  const isSmallWallTile = tile.specs.surface === 'wall' && side <= 40
  const groutKg = new Exact(width)
    .plus(length)
    .times(positiveSpec(tile, 'thickness_mm') ?? 8)
    .times(JOINT_MM)
    .times(GROUT_DENSITY)
    .div(new Exact(width).times(length).times(10))
  return [
    {
      ...measured(
        side > 60 ? 'large_adhesive' : isDense || side > 40 ? 'strong_adhesive' : 'adhesive',
      ),
      usage: [side > 60 ? '7.5' : isSmallWallTile ? 3 : '5.25', 'kg'],
    },
    { ...measured('grout'), usage: [groutKg.toDecimalPlaces(3), 'kg'] },
    { ...measured('wet_waterproofing'), onlyWhenWet: true },
    ...suggested('tile_trim', 'trowel'),
  ]
}

function forDoor(door: Goods): Companion[] {
  const frames: Record<string, NeedId> = { 70: 'narrow_frame', 80: 'door_frame', 90: 'wide_frame' }
  const frame = entryOf(frames, String(faceOf(door)?.[0]))
  return [...(frame ? [measured(frame)] : []), measured('door_lock')]
}

function forRoof(roofing: Goods): Companion[] {
  const ridges: Record<string, NeedId> = {
    ceramic: 'clay_ridge',
    clay: 'clay_ridge',
    fibre_cement: 'fibre_ridge',
  }
  const ridge =
    productType(roofing) === 'metal_sheet'
      ? 'metal_ridge'
      : entryOf(ridges, roofing.specs.material ?? '')
  return suggested(ridge ?? 'concrete_ridge', 'insulation', 'gutter')
}

/** Each row: a category, the types within it (all, if none is named), and what goes with them. */
const PAIRINGS: [category: string, types: string[], (goods: Goods) => Companion[]][] = [
  ['tiles', [], forTile],
  [
    'flooring',
    ['spc', 'laminate', 'engineered'],
    () => [measured('underlay'), ...suggested('skirting')],
  ],
  ['paint', ['topcoat'], () => [measured('primer'), ...suggested('roller')]],
  ['paint', ['enamel'], () => suggested('metal_primer', 'roller')],
  ['paint', [], () => suggested('roller')],
  ['blocks', ['aac'], () => [measured('aac_mortar'), measured('aac_render', 2)]],
  ['blocks', ['block'], () => [measured('brick_mortar'), measured('brick_render', 2)]],
  [
    'blocks',
    ['brick'],
    () => [
      { ...measured('brick_mortar'), usage: [BRICK_MORTAR_KG, 'kg'] },
      measured('brick_render', 2),
    ],
  ],
  ['roofing', ['roof_tile', 'corrugated', 'metal_sheet'], forRoof],
  [
    'boards',
    ['gypsum'],
    () => [measured('ceiling_frame'), ...suggested('ceiling_paint', 'insulation')],
  ],
  ['doors', ['inner', 'bathroom', 'outer'], forDoor],
  ['windows', [], () => suggested('sealant')],
  ['sanitary', ['toilet'], () => suggested('sprayer', 'sealant')],
  ['sanitary', ['basin'], () => suggested('basin_tap', 'mirror', 'sealant')],
  ['sanitary', ['sink'], () => suggested('sink_tap', 'sealant')],
  ['sanitary', ['shower', 'bathtub'], () => suggested('floor_drain', 'sealant')],
  ['concrete', ['ready_mix', 'dry_mix'], () => suggested('wire_mesh', 'sand', 'trowel')],
  ['cement', [], () => suggested('sand', 'trowel')],
  ['adhesive', ['tile_adhesive'], () => suggested('grout', 'trowel')],
  ['waterproofing', [], () => suggested('roller')],
  ['steel', ['tube', 'channel', 'angle'], () => suggested('metal_primer')],
  ['plumbing', ['tank'], () => suggested('pump')],
  ['garden', ['paver', 'stepping'], () => suggested('sand')],
]

export function companionsOf(goods: Goods): Companion[] {
  const type = productType(goods)
  const pairing = PAIRINGS.find(
    ([category, types]) =>
      category === goods.category && (types.length === 0 || types.includes(type)),
  )
  return pairing?.[2](goods) ?? []
}
