import { labelled } from './labels'

export const YES_NO = labelled({ no: ['No', 'ไม่ใช่'], yes: ['Yes', 'ใช่'] })

export const COLOURS = labelled({
  white: ['White', 'ขาว'],
  cream: ['Cream', 'ครีม'],
  beige: ['Beige', 'เบจ'],
  grey: ['Grey', 'เทา'],
  charcoal: ['Charcoal', 'เทาเข้ม'],
  black: ['Black', 'ดำ'],
  brown: ['Brown', 'น้ำตาล'],
  oak: ['Oak', 'โอ๊ก'],
  teak: ['Teak', 'ไม้สัก'],
  walnut: ['Walnut', 'วอลนัท'],
  terracotta: ['Terracotta', 'ส้มอิฐ'],
  red: ['Red', 'แดง'],
  pink: ['Pink', 'ชมพู'],
  yellow: ['Yellow', 'เหลือง'],
  green: ['Green', 'เขียว'],
  blue: ['Blue', 'ฟ้า'],
  navy: ['Navy', 'น้ำเงิน'],
  silver: ['Silver', 'เงิน'],
  gold: ['Gold', 'ทอง'],
  clear: ['Clear', 'ใส'],
})

export const FINISHES = labelled({
  matt: ['Matt', 'ด้าน'],
  sheen: ['Sheen', 'เนียน'],
  semi_gloss: ['Semi-gloss', 'กึ่งเงา'],
  gloss: ['Gloss', 'เงา'],
  textured: ['Textured', 'หยาบ'],
})

export const MADE_OF = labelled({
  hdf: ['HDF', 'HDF'],
  pvc: ['PVC', 'พีวีซี'],
  upvc: ['uPVC', 'ยูพีวีซี'],
  ppr: ['PP-R', 'พีพีอาร์'],
  wpc: ['Wood composite', 'ไม้เทียม'],
  wood: ['Solid wood', 'ไม้จริง'],
  aluminium: ['Aluminium', 'อะลูมิเนียม'],
  stainless: ['Stainless steel', 'สเตนเลส'],
  galvanised: ['Galvanised steel', 'เหล็กกัลวาไนซ์'],
  steel: ['Steel', 'เหล็ก'],
  brass: ['Brass', 'ทองเหลือง'],
  zinc: ['Zinc alloy', 'ซิงก์อัลลอย'],
  ceramic: ['Ceramic', 'เซรามิก'],
  concrete: ['Concrete', 'คอนกรีต'],
  clay: ['Clay', 'ดินเผา'],
  stone: ['Stone', 'หิน'],
  fibre_cement: ['Fibre cement', 'ไฟเบอร์ซีเมนต์'],
  plastic: ['Plastic', 'พลาสติก'],
  glass: ['Glass', 'กระจก'],
})

export const SURFACES = labelled({
  floor: ['Floor', 'พื้น'],
  wall: ['Wall', 'ผนัง'],
  floor_wall: ['Floor and wall', 'พื้นและผนัง'],
})

export const LOCATIONS = labelled({
  interior: ['Interior', 'ภายใน'],
  exterior: ['Exterior', 'ภายนอก'],
  both: ['Interior and exterior', 'ภายในและภายนอก'],
})

export const BASES = labelled({
  brick: ['Brick and block', 'อิฐมอญและอิฐบล็อก'],
  aac: ['AAC block', 'อิฐมวลเบา'],
  new_plaster: ['New plaster', 'ปูนใหม่'],
  old_plaster: ['Old plaster', 'ปูนเก่า'],
  metal: ['Metal', 'เหล็ก'],
  wood: ['Wood', 'ไม้'],
})

export const GLAZING = labelled({
  clear: ['Clear', 'ใส'],
  tinted: ['Tinted', 'ตัดแสง'],
  laminated: ['Laminated', 'ลามิเนต'],
})

export const LIGHT_COLOURS = labelled({
  warm: ['Warm white', 'วอร์มไวท์'],
  cool: ['Cool white', 'คูลไวท์'],
  daylight: ['Daylight', 'เดย์ไลท์'],
})
