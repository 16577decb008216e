import type { en } from './en'

export const th: typeof en = {
  price: 'ราคา',
  unit: 'หน่วยขาย',
  comparable: 'ราคาเทียบ',
  comparableHelp: 'ราคาเมื่อคิดที่ปริมาณเท่ากัน ไม่ว่าจะบรรจุขนาดใด',
  includes: 'สิ่งที่รวม',
  brand: 'ยี่ห้อ',
  weight: 'น้ำหนัก',
  stock: 'สต็อก',
  category: 'หมวดหมู่',
  inStock: 'มีสินค้า',
  priceUnder: (price) => `ต่ำกว่า ${price}`,
  priceFrom: (price) => `${price} ขึ้นไป`,
  waste: (percent) => `เผื่อเสีย ${percent}%`,
  coats: (count) => `${count} เที่ยว`,
  spread: (area) => `ลิตรละ ${area} ตร.ม.`,
  counted: (count) => `ในแบบมี ${count} จุด`,
  working: (needed, size, unit, packs) => `${needed} คิด${unit}ละ ${size} ใช้ ${packs}`,
  mixed: (needed, tins) => `${needed} ถูกที่สุดคือ ${tins}`,
  openingsTooLarge: 'พื้นที่ประตูหน้าต่างต้องน้อยกว่าพื้นที่ผนัง',
}
