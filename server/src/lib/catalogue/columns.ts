import { readSpecKey, type StockedProduct } from '@saoek/domain'

/** Each field's column in a price list, then the other headings that staff give it. */
// prettier-ignore
const HEADINGS = {
  sku: ['sku', 'code', 'product code', 'item code', 'item no', 'part no', 'รหัส', 'รหัสสินค้า'],
  kind: ['kind', 'ชนิด', 'ประเภท', 'ประเภทสินค้า'],
  category: ['category', 'หมวด', 'หมวดหมู่', 'หมวดสินค้า', 'หมวดหมู่สินค้า'],
  nameEn: ['name_en', 'name', 'product name', 'item name', 'english name', 'name english', 'ชื่ออังกฤษ', 'ชื่อภาษาอังกฤษ', 'ชื่อสินค้าอังกฤษ', 'ชื่อสินค้าภาษาอังกฤษ'],
  nameTh: ['name_th', 'thai name', 'name thai', 'ชื่อ', 'ชื่อสินค้า', 'รายการ', 'รายการสินค้า', 'ชื่อไทย', 'ชื่อภาษาไทย', 'ชื่อสินค้าไทย', 'ชื่อสินค้าภาษาไทย'],
  brand: ['brand', 'ยี่ห้อ', 'แบรนด์', 'ตรา'],
  family: ['family', 'รุ่น', 'ตระกูล', 'กลุ่มสินค้า'],
  unit: ['unit', 'uom', 'หน่วย', 'หน่วยนับ', 'หน่วยขาย'],
  priceTHB: ['price', 'price thb', 'price baht', 'unit price', 'selling price', 'ราคา', 'ราคาบาท', 'ราคาขาย', 'ราคาขาย บาท', 'ราคาต่อหน่วย', 'ราคาต่อหน่วย บาท', 'ราคา/หน่วย', 'ราคา/หน่วย บาท'],
  stock: ['stock', 'on hand', 'qty', 'quantity', 'สต็อก', 'สต๊อก', 'สต็อค', 'สต๊อค', 'ยอดคงเหลือ', 'คงเหลือ', 'จำนวน', 'จำนวนคงเหลือ', 'คงคลัง'],
  weightKg: ['weight_kg', 'weight', 'น้ำหนัก', 'น้ำหนัก กก'],
  active: ['active', 'เปิดขาย', 'ใช้งาน', 'เปิดใช้งาน', 'สถานะ'],
}

export type ColumnField = keyof typeof HEADINGS
export const COLUMN_FIELDS = Object.keys(HEADINGS) as ColumnField[]
export const SPEC_FIELD = 'specs.'

const squash = (heading: string): string => heading.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '')
const FIELDS = new Map(
  COLUMN_FIELDS.flatMap((field) => HEADINGS[field].map((heading) => [squash(heading), field])),
)

/** A field such as `priceTHB` or `specs.slip`. */
export function fieldForHeading(heading: string): string | undefined {
  const key = /^\s*(?:spec|สเปก|สเปค)\s*:\s*(\S.*)$/is.exec(heading)?.[1]
  return key ? SPEC_FIELD + readSpecKey(key.trim()) : FIELDS.get(squash(heading))
}

export function headingFor(field: string): string {
  return field.startsWith(SPEC_FIELD)
    ? `spec:${field.slice(SPEC_FIELD.length)}`
    : (HEADINGS[field as ColumnField]?.[0] ?? field)
}

export function cellOf(record: StockedProduct, field: string): string {
  if (!field.startsWith(SPEC_FIELD)) return String(record[field as ColumnField] ?? '')
  const key = field.slice(SPEC_FIELD.length)
  return Object.hasOwn(record.specs, key) ? record.specs[key] : ''
}
