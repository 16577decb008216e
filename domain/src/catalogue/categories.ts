import type { Bilingual, Language } from '../common'
import { both, byOtherName, entryOf, idFor, type Labels } from './labels'
import type { SpecKey } from './specDefinitions'

export interface ProductCategory {
  kind: 'material' | 'service'
  label: Bilingual
  /** The specifications that buyers filter by, most telling first. */
  facets: SpecKey[]
  /** Every specification that the category expects, in the order shown. */
  specs: SpecKey[]
}

function material(en: string, th: string, facets: SpecKey[], more: SpecKey[]): ProductCategory {
  return {
    kind: 'material',
    label: both(en, th),
    facets: ['type', ...facets],
    specs: ['type', ...facets, ...more],
  }
}

function service(en: string, th: string): ProductCategory {
  const specs: SpecKey[] = [
    'duration_days',
    'warranty_years',
    'includes_en',
    'includes_th',
    'installs',
  ]
  return { kind: 'service', label: both(en, th), facets: [], specs }
}

/** In the order of the shop's tiles. A shop may use categories of its own too. */
// prettier-ignore
export const PRODUCT_CATEGORIES: Readonly<Record<string, ProductCategory>> = {
  tiles: material('Tiles', 'กระเบื้อง', ['surface', 'size_cm', 'slip', 'finish', 'colour'], ['pei', 'absorption_pct', 'thickness_mm', 'pieces', 'coverage_m2', 'tis']),
  paint: material('Paint', 'สี', ['location', 'finish', 'volume_l', 'colour'], ['base', 'spread_m2_l', 'life_years', 'anti_mould', 'tis']),
  sanitary: material('Sanitary ware', 'สุขภัณฑ์', ['colour', 'material'], ['flush_l', 'size_cm', 'warranty_years', 'tis']),
  cement: material('Cement', 'ปูน', ['base', 'pack_kg'], ['coverage_m2', 'usage_kg_m2', 'colour', 'tis']),
  blocks: material('Blocks and bricks', 'อิฐและบล็อก', ['thickness_mm', 'aac_class'], ['size_cm', 'coverage_m2', 'colour', 'tis']),
  roofing: material('Roofing', 'หลังคา', ['material', 'colour'], ['size_cm', 'thickness_mm', 'coating_az', 'min_pitch', 'coverage_m2', 'length_m', 'warranty_years']),
  flooring: material('Flooring', 'พื้นไม้และไวนิล', ['colour', 'thickness_mm', 'wet_use'], ['wear_layer_mm', 'ac_class', 'size_cm', 'coverage_m2', 'length_m', 'warranty_years']),
  doors: material('Doors', 'ประตู', ['material', 'size_cm', 'colour'], ['wet_use', 'glass', 'warranty_years']),
  windows: material('Windows', 'หน้าต่าง', ['material', 'size_cm', 'colour', 'screen'], ['glass', 'warranty_years']),
  adhesive: material('Adhesive', 'กาวและปูนกาว', ['bond', 'max_tile_cm'], ['pack_kg', 'usage_kg_m2', 'location', 'volume_l', 'colour', 'anti_mould', 'tis']),
  grout: material('Grout and trim', 'ยาแนวและคิ้ว', ['colour', 'anti_mould'], ['max_joint_mm', 'pack_kg', 'material', 'length_m']),
  waterproofing: material('Waterproofing', 'กันซึม', ['pack_kg', 'location', 'colour'], ['usage_kg_m2', 'life_years']),
  boards: material('Boards and ceilings', 'ฝ้าและแผ่นบอร์ด', ['thickness_mm', 'wet_use'], ['size_cm', 'coverage_m2', 'length_m', 'colour', 'tis']),
  insulation: material('Insulation', 'ฉนวน', ['thickness_mm'], ['r_value', 'size_cm', 'coverage_m2']),
  steel: material('Steel', 'เหล็ก', ['diameter_mm', 'grade', 'material'], ['section_mm', 'thickness_mm', 'length_m', 'coverage_m2', 'tis']),
  concrete: material('Concrete and sand', 'คอนกรีต หิน ทราย', ['strength_ksc'], ['volume_m3', 'pack_kg']),
  plumbing: material('Plumbing', 'ประปา', ['pipe_size', 'pipe_class', 'capacity_l', 'material'], ['length_m', 'watts', 'colour', 'warranty_years', 'tis']),
  electrical: material('Electrical', 'ไฟฟ้า', ['watts', 'light', 'wire_mm2', 'colour'], ['lumens', 'diameter_mm', 'length_m', 'warranty_years', 'tis']),
  garden: material('Garden', 'สวน', ['colour', 'material'], ['size_cm', 'thickness_mm', 'coverage_m2', 'pack_kg']),
  tools: material('Tools', 'เครื่องมือ', [], ['material', 'warranty_years']),
  new_build: service('Building', 'สร้างบ้าน'),
  extension: service('Extension', 'ต่อเติม'),
  renovation: service('Renovation', 'รีโนเวท'),
  repair: service('Repair', 'ซ่อมแซม'),
}

export const PRODUCT_CATEGORY_LABELS: Labels = Object.fromEntries(
  Object.entries(PRODUCT_CATEGORIES).map(([id, { label }]) => [id, label]),
)

export function productCategory(id: string): ProductCategory | undefined {
  return entryOf(PRODUCT_CATEGORIES, id)
}

const categoryAlsoCalled = byOtherName({
  tiles: 'floor tile, wall tile, กระเบื้องปูพื้น, กระเบื้องพื้น, กระเบื้องผนัง, กระเบื้องบุผนัง, กระเบื้องเซรามิก',
  paint: 'สีทาบ้าน, สีทาอาคาร',
  sanitary: 'bathroom, ห้องน้ำ, เครื่องสุขภัณฑ์',
  cement: 'ปูนซีเมนต์, ซีเมนต์, ปูนสำเร็จรูป',
  blocks: 'brick, อิฐ, อิฐบล็อก, อิฐมวลเบา',
  roofing: 'roof, roof tile, กระเบื้องหลังคา, วัสดุมุงหลังคา',
  flooring: 'floor covering, พื้นไม้, กระเบื้องยาง, วัสดุปูพื้น',
  adhesive: 'tile adhesive, กาว, ปูนกาว, กาวซีเมนต์',
  grout: 'ยาแนว, กาวยาแนว',
  waterproofing: 'วัสดุกันซึม',
  boards: 'ceiling, gypsum, ฝ้า, ฝ้าเพดาน, ยิปซัม, ยิปซั่ม',
  insulation: 'ฉนวนกันความร้อน',
  steel: 'เหล็กเส้น, เหล็กรูปพรรณ',
  concrete: 'คอนกรีต, หินทราย',
  plumbing: 'งานประปา, ระบบประปา, อุปกรณ์ประปา',
  electrical: 'งานไฟฟ้า, ระบบไฟฟ้า, อุปกรณ์ไฟฟ้า',
  tools: 'เครื่องมือช่าง',
})

export function readProductCategory(typed: string): string {
  return idFor(PRODUCT_CATEGORY_LABELS, typed) ?? categoryAlsoCalled(typed) ?? typed
}

export function productCategoryLabel(id: string, language: Language): string {
  return productCategory(id)?.label[language] ?? id
}
