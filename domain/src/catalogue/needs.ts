import type { Bilingual } from '../common'
import { both } from './labels'
import type { Demand } from './packs'
import { faceOf, productType, specRank, type Goods } from './specs'
import { usualWastePct } from './waste'

type Test = (goods: Goods) => boolean
type Rule = Omit<Demand, 'amount'>

/** A job that some product must do, stated so that any shop's range can be matched to it. */
export interface Need {
  label: Bilingual
  category: string
  types: string[]
  rule: Rule
  tests: Test[]
}

function need(en: string, th: string, shelf: string, rule: Rule, ...tests: Test[]): Need {
  const [category, ...types] = shelf.split(/:? /)
  const wastePct = rule.measure === 'each' ? 0 : usualWastePct(category, types[0])
  return { label: both(en, th), category, types, rule: { ...rule, wastePct }, tests }
}

const area = (more: Partial<Rule> = {}): Rule => ({ measure: 'm2', ...more })
const RUN: Rule = { measure: 'metre' }
const EACH: Rule = { measure: 'each' }
const BEDDING = area({ usage: ['5.25', 'kg'] })

const is =
  (key: string, ...values: (string | undefined)[]): Test =>
  ({ specs }) =>
    values.includes(specs[key])
const within =
  (key: string, least: number, most = Infinity): Test =>
  ({ specs }) => {
    const figure = specRank(specs, key) ?? least
    return figure >= least && figure <= most
  }
const wide =
  (least: number, most: number): Test =>
  (goods) => {
    const [width] = faceOf(goods) ?? [0]
    return width >= least && width <= most
  }
const ON_FLOORS = is('surface', 'floor', 'floor_wall')
const NOT_FOR_WALLS: Test = ({ specs }) => specs.surface !== 'wall'
const TILES = 'tiles: ceramic porcelain'

// prettier-ignore
export const NEEDS = {
  wall_block: need('Wall blocks', 'อิฐก่อผนัง', 'blocks: aac', area(), within('thickness_mm', 70, 100)),
  aac_mortar: need('Thin-bed mortar', 'ปูนก่ออิฐมวลเบา', 'cement: mortar', area({ usage: [2, 'kg'] }), is('base', 'aac')),
  aac_render: need('Render', 'ปูนฉาบ', 'cement: render', area(), is('base', 'aac')),
  brick_mortar: need('Mortar', 'ปูนก่อ', 'cement: mortar', area({ usage: [25, 'kg'] }), is('base', 'brick', undefined)),
  brick_render: need('Render', 'ปูนฉาบ', 'cement: render', area(), is('base', 'brick', undefined)),

  concrete_roof: need('Concrete roof tile', 'กระเบื้องหลังคาคอนกรีต', 'roofing: roof_tile', area(), is('material', 'concrete', undefined)),
  clay_roof: need('Clay roof tile', 'กระเบื้องหลังคาดินเผา', 'roofing: roof_tile', area(), is('material', 'clay', 'ceramic')),
  metal_roof: need('Metal roof sheet', 'หลังคาเมทัลชีท', 'roofing: metal_sheet', area()),
  concrete_ridge: need('Concrete ridge', 'ครอบสันคอนกรีต', 'roofing: ridge', RUN, is('material', 'concrete', undefined)),
  clay_ridge: need('Clay ridge', 'ครอบสันดินเผา', 'roofing: ridge', RUN, is('material', 'clay', 'ceramic')),
  metal_ridge: need('Metal ridge', 'ครอบสันเมทัลชีท', 'roofing: ridge', RUN, is('material', 'steel', 'galvanised')),
  fibre_ridge: need('Fibre cement ridge', 'ครอบสันลอนคู่', 'roofing: ridge', RUN, is('material', 'fibre_cement')),
  roof_waterproofing: need('Flat roof waterproofing', 'กันซึมดาดฟ้า', 'waterproofing: acrylic polyurethane', area({ usage: ['1.2', 'kg'] })),
  gutter: need('Gutter', 'รางน้ำฝน', 'roofing: gutter', RUN),
  insulation: need('Roof insulation', 'ฉนวนกันความร้อน', 'insulation: glass_wool stone_wool', area()),

  outer_door: need('Entrance door', 'ประตูภายนอก', 'doors: outer', EACH),
  inner_door: need('Room door', 'ประตูภายใน', 'doors: inner', EACH, wide(75, 85)),
  bathroom_door: need('Bathroom door', 'ประตูห้องน้ำ', 'doors: bathroom', EACH),
  sliding_door: need('Sliding door', 'ประตูบานเลื่อน', 'doors: sliding', EACH),
  narrow_frame: need('Door frame, 70 cm', 'วงกบ 70 ซม.', 'doors: frame', EACH, wide(70, 70)),
  door_frame: need('Door frame, 80 cm', 'วงกบ 80 ซม.', 'doors: frame', EACH, wide(80, 80)),
  wide_frame: need('Door frame, 90 cm', 'วงกบ 90 ซม.', 'doors: frame', EACH, wide(90, 90)),
  door_lock: need('Door lock', 'ลูกบิดหรือมือจับ', 'doors: lock', EACH),
  small_window: need('Small window', 'หน้าต่างบานเล็ก', 'windows: awning louvre', EACH, wide(40, 90)),
  window: need('Window', 'หน้าต่าง', 'windows: sliding casement', EACH, wide(100, 150)),
  wide_window: need('Wide window', 'หน้าต่างบานกว้าง', 'windows: sliding casement', EACH, wide(160, 300)),

  ceiling_board: need('Ceiling board', 'แผ่นฝ้า', 'boards: gypsum', area(), within('thickness_mm', 9, 12)),
  damp_ceiling_board: need('Moisture-resistant ceiling', 'แผ่นฝ้าทนชื้น', 'boards: gypsum', area(), is('wet_use', 'yes')),
  ceiling_frame: need('Ceiling frame', 'โครงฝ้า', 'boards: frame', area({ usage: ['2.5', 'metre'] })),

  floor_tile: need('Floor tile', 'กระเบื้องปูพื้น', TILES, area(), ON_FLOORS, is('slip', undefined, 'R9', 'R10'), wide(40, 120)),
  wet_floor_tile: need('Slip-resistant floor tile', 'กระเบื้องพื้นกันลื่น', TILES, area(), NOT_FOR_WALLS, is('slip', 'R10', 'R11')),
  outdoor_tile: need('Outdoor floor tile', 'กระเบื้องพื้นภายนอก', TILES, area(), NOT_FOR_WALLS, is('slip', 'R11', 'R12', 'R13')),
  wall_tile: need('Wall tile', 'กระเบื้องผนัง', TILES, area(), is('surface', 'wall', 'floor_wall')),
  flooring: need('Bedroom flooring', 'พื้นห้องนอน', 'flooring: spc laminate engineered', area()),
  underlay: need('Underlay', 'โฟมรองพื้น', 'flooring: underlay', area()),
  skirting: need('Skirting', 'บัวพื้น', 'flooring: skirting', RUN),
  wet_waterproofing: need('Waterproofing', 'กันซึม', 'waterproofing: cementitious', area({ usage: [2, 'kg'] })),
  adhesive: need('Tile adhesive', 'ปูนกาว', 'adhesive: tile_adhesive', BEDDING, within('max_tile_cm', 40, 60)),
  strong_adhesive: need('Strong tile adhesive', 'ปูนกาวแรงยึดสูง', 'adhesive: tile_adhesive', BEDDING, is('bond', 'C2'), within('max_tile_cm', 60, 120)),
  large_adhesive: need('Large-tile adhesive', 'ปูนกาวแผ่นใหญ่', 'adhesive: tile_adhesive', BEDDING, is('bond', 'C2'), within('max_tile_cm', 120)),
  grout: need('Grout', 'ยาแนว', 'grout: grout', area({ usage: ['0.256', 'kg'] })),
  tile_trim: need('Tile trim', 'คิ้วกระเบื้อง', 'grout: trim', RUN),

  primer: need('Primer', 'สีรองพื้น', 'paint: primer', area({ coats: 1 }), is('base', 'new_plaster', undefined)),
  metal_primer: need('Anti-rust primer', 'สีรองพื้นกันสนิม', 'paint: primer', area({ coats: 1 }), is('base', 'metal')),
  interior_paint: need('Interior paint', 'สีทาภายใน', 'paint: topcoat', area({ coats: 2 }), is('location', 'interior', 'both')),
  exterior_paint: need('Exterior paint', 'สีทาภายนอก', 'paint: topcoat', area({ coats: 2 }), is('location', 'exterior', 'both')),
  ceiling_paint: need('Ceiling paint', 'สีทาฝ้า', 'paint: ceiling', area({ coats: 2 })),
  roller: need('Roller', 'ลูกกลิ้ง', 'tools: roller', EACH),
  trowel: need('Trowel', 'เกรียง', 'tools: trowel', EACH),

  toilet: need('Toilet', 'โถสุขภัณฑ์', 'sanitary: toilet', EACH),
  sprayer: need('Bidet spray', 'สายฉีดชำระ', 'sanitary: sprayer', EACH),
  basin: need('Basin', 'อ่างล้างหน้า', 'sanitary: basin', EACH),
  basin_tap: need('Basin tap', 'ก๊อกอ่างล้างหน้า', 'sanitary: basin_tap', EACH),
  mirror: need('Mirror', 'กระจกเงา', 'sanitary: mirror', EACH),
  shower: need('Shower', 'ฝักบัว', 'sanitary: shower', EACH),
  bathtub: need('Bathtub', 'อ่างอาบน้ำ', 'sanitary: bathtub', EACH),
  floor_drain: need('Floor drain', 'ตะแกรงกันกลิ่น', 'sanitary: drain', EACH),
  sink: need('Kitchen sink', 'อ่างล้างจาน', 'sanitary: sink', EACH),
  sink_tap: need('Kitchen tap', 'ก๊อกอ่างล้างจาน', 'sanitary: sink_tap', EACH),
  sealant: need('Sealant', 'ซิลิโคน', 'adhesive: sealant', EACH),
  pump: need('Water pump', 'ปั๊มน้ำ', 'plumbing: pump', EACH),

  paving: need('Paving', 'บล็อกปูพื้น', 'garden: paver', area()),
  decking: need('Decking', 'ไม้พื้นระเบียง', 'garden: decking', area()),
  gravel: need('Gravel', 'หินกรวด', 'garden: gravel', area()),
  sand: need('Sand', 'ทราย', 'concrete: sand', { measure: 'm3' }),
  wire_mesh: need('Wire mesh', 'ไวร์เมช', 'steel: mesh', area()),
} satisfies Record<string, Need>

export type NeedId = keyof typeof NEEDS
export const NEED_IDS = Object.keys(NEEDS) as [NeedId, ...NeedId[]]

export function meetsNeed(goods: Goods, id: NeedId): boolean {
  const { category, types, tests } = NEEDS[id]
  return (
    goods.category === category &&
    types.includes(productType(goods)) &&
    tests.every((test) => test(goods))
  )
}

export function needsMetBy(goods: Goods): NeedId[] {
  return NEED_IDS.filter((id) => meetsNeed(goods, id))
}
