import type { Bilingual } from '../common'
import { both, coded, type Labels } from './labels'
import {
  BASES,
  COLOURS,
  FINISHES,
  GLAZING,
  LIGHT_COLOURS,
  LOCATIONS,
  MADE_OF,
  SURFACES,
  YES_NO,
} from './specChoices'

export interface SpecDefinition {
  type: 'number' | 'size' | 'choice' | 'text'
  label: Bilingual
  help: Bilingual
  unit?: Bilingual
  /** Listed from lowest to highest where `better` applies. */
  choices?: Labels
  better?: 'higher' | 'lower'
}

type Better = SpecDefinition['better']
/** `'Label: explanation'`, in English and then in Thai. */
type Words = [en: string, th: string]

function worded([en, th]: Words): Pick<SpecDefinition, 'label' | 'help'> {
  const [[labelEn, helpEn], [labelTh, helpTh]] = [en.split(': '), th.split(': ')]
  return { label: both(labelEn, labelTh), help: both(helpEn, helpTh) }
}
const text = (words: Words, unit?: Bilingual): SpecDefinition => ({
  type: 'text',
  ...worded(words),
  unit,
})
const figure = (words: Words, unit?: Bilingual, better?: Better): SpecDefinition => ({
  type: 'number',
  ...worded(words),
  unit,
  better,
})
const choice = (words: Words, choices?: Labels, better?: Better): SpecDefinition => ({
  type: 'choice',
  ...worded(words),
  choices,
  better,
})

const MM = both('mm', 'มม.')
const CM = both('cm', 'ซม.')
const LITRES = both('L', 'ลิตร')
const YEARS = both('years', 'ปี')

// prettier-ignore
export const SPEC_DEFINITIONS = {
  type: choice(['Type: What the product is, within its category.', 'ประเภท: ชนิดของสินค้าในหมวดนี้']),
  size_cm: { ...text(['Size: Width by length of one piece.', 'ขนาด: กว้าง × ยาว ของหนึ่งชิ้น'], CM), type: 'size' },
  thickness_mm: figure(['Thickness: Thicker is stiffer, and heavier.', 'ความหนา: ยิ่งหนายิ่งแข็งแรงและหนักขึ้น'], MM),
  colour: choice(['Colour: Screens shift colours a little.', 'สี: สีบนจออาจต่างจากของจริงเล็กน้อย'], COLOURS),
  finish: choice(['Finish: Gloss wipes clean; matt hides flaws.', 'ผิว: ผิวเงาเช็ดง่าย ผิวด้านพรางรอยได้ดี'], FINISHES),
  material: choice(['Material: What the main part is made of.', 'วัสดุ: วัสดุของชิ้นส่วนหลัก'], MADE_OF),
  pieces: figure(['Pieces a pack: How many come in one selling unit.', 'จำนวนต่อแพ็ก: จำนวนชิ้นในหนึ่งหน่วยขาย']),
  coverage_m2: figure(['Covers: The area that one selling unit covers, before waste.', 'พื้นที่ต่อหน่วย: พื้นที่ที่ทำได้ต่อหนึ่งหน่วยขาย ยังไม่เผื่อเสีย'], both('m²', 'ตร.ม.')),
  pack_kg: figure(['Net weight: What is in one pack.', 'น้ำหนักสุทธิ: ปริมาณในหนึ่งหน่วยขาย'], both('kg', 'กก.')),
  volume_l: figure(['Volume: A gallon is 3.785 litres.', 'ปริมาตร: 1 แกลลอนเท่ากับ 3.785 ลิตร'], LITRES),
  volume_m3: figure(['Volume: What one selling unit holds.', 'ปริมาตร: 1 คิวเท่ากับ 1 ลูกบาศก์เมตร'], both('m³', 'คิว')),
  length_m: figure(['Length: The run that one selling unit gives.', 'ความยาว: ความยาวที่ได้ต่อหนึ่งหน่วยขาย'], both('m', 'ม.')),
  surface: choice(['Laid on: Wall tile is too soft and slippery for floors.', 'ใช้ปู: กระเบื้องผนังเปราะและลื่นเกินกว่าจะปูพื้น'], SURFACES),
  slip: choice(['Slip rating: R9 suits dry rooms, R10 bathrooms and R11 outdoors.', 'ค่ากันลื่น: R9 ห้องแห้ง R10 ห้องน้ำ R11 ภายนอก'], coded('R9', 'R10', 'R11', 'R12', 'R13'), 'higher'),
  pei: choice(['Wear (PEI): Glaze hardness from 1 to 5. Home floors need 3 or more.', 'ทนขัดสี (PEI): ความทนของผิวเคลือบ 1–5 พื้นบ้านควรได้ 3 ขึ้นไป'], coded('1', '2', '3', '4', '5'), 'higher'),
  absorption_pct: figure(['Water absorption: At 0.5% or less a tile resists stains and needs C2 adhesive.', 'การดูดซึมน้ำ: ไม่เกิน 0.5% จะเป็นคราบยาก และต้องใช้ปูนกาว C2'], both('%', '%'), 'lower'),
  wear_layer_mm: figure(['Wear layer: The clear top coat. 0.3 mm suits a home.', 'ชั้นกันสึก: ชั้นใสบนผิว บ้านทั่วไปใช้ 0.3 มม.'], MM, 'higher'),
  ac_class: choice(['Wear class: AC3 suits bedrooms, and AC5 shops.', 'ระดับความทน: AC3 สำหรับห้องนอน AC5 สำหรับร้านค้า'], coded('AC3', 'AC4', 'AC5'), 'higher'),
  bond: choice(['Bond: C1 holds ceramic; C2 holds porcelain and large tile.', 'แรงยึดเกาะ: C1 สำหรับเซรามิก C2 สำหรับพอร์ซเลนและแผ่นใหญ่'], coded('C1', 'C2'), 'higher'),
  max_tile_cm: figure(['Largest tile: The longest side that it holds.', 'แผ่นใหญ่สุด: ด้านยาวที่สุดของกระเบื้องที่ปูได้'], CM, 'higher'),
  usage_kg_m2: figure(['Usage: How much one m² takes, in all coats.', 'อัตราการใช้: ปริมาณที่ใช้ต่อตารางเมตร รวมทุกรอบ'], both('kg/m²', 'กก./ตร.ม.'), 'lower'),
  max_joint_mm: figure(['Widest joint: Wider joints crack.', 'ร่องกว้างสุด: ร่องที่กว้างกว่านี้ยาแนวจะแตกร้าว'], MM),
  anti_mould: choice(['Anti-mould: Resists black mould in wet rooms.', 'กันเชื้อรา: ยับยั้งราดำในที่ชื้น'], YES_NO, 'higher'),
  location: choice(['Used for: Exterior grades stand sun and rain.', 'ใช้งาน: เกรดภายนอกทนแดดทนฝน'], LOCATIONS),
  base: choice(['Goes on: The surface that it is made for.', 'ใช้กับ: พื้นผิวที่เหมาะกับสินค้านี้'], BASES),
  spread_m2_l: figure(['Spread: The area that a litre covers in one coat.', 'พื้นที่ทา: พื้นที่ที่ทาได้ต่อลิตรในหนึ่งเที่ยว'], both('m²/L', 'ตร.ม./ลิตร'), 'higher'),
  life_years: figure(["Lasts: The maker's figure, until it needs doing again.", 'อายุการใช้งาน: ตามที่ผู้ผลิตระบุ ก่อนต้องทำใหม่'], YEARS, 'higher'),
  warranty_years: figure(['Warranty: How long faults are put right at no charge.', 'รับประกัน: ระยะเวลาที่แก้ไขข้อบกพร่องให้โดยไม่คิดเงิน'], YEARS, 'higher'),
  strength_ksc: figure(['Strength: Crushing load in kg/cm². House slabs use 240.', 'กำลังอัด: หน่วย กก./ตร.ซม. พื้นบ้านนิยมใช้ 240'], both('ksc', 'ksc'), 'higher'),
  aac_class: choice(['Strength class: G4 bears about twice the load of G2.', 'ชั้นคุณภาพ: G4 รับแรงอัดได้ราวสองเท่าของ G2'], coded('G2', 'G4'), 'higher'),
  grade: choice(['Grade: SR is plain bar and SD ribbed. Follow the drawings.', 'ชั้นคุณภาพ: SR คือเหล็กกลม SD คือข้ออ้อย ให้ใช้ตามแบบ'], coded('SR24', 'SD40', 'SD50')),
  diameter_mm: figure(['Diameter: Measured across the outside.', 'เส้นผ่านศูนย์กลาง: วัดจากขอบนอก'], MM),
  section_mm: { ...text(['Section: The outside of the cut end.', 'หน้าตัด: ขนาดภายนอกของหน้าตัด'], MM), type: 'size' },
  coating_az: figure(['Coating (AZ): Grams of rust-proofing on each m².', 'ชั้นเคลือบ (AZ): ปริมาณสารกันสนิมต่อตารางเมตร'], both('g/m²', 'ก./ตร.ม.'), 'higher'),
  min_pitch: figure(['Least pitch: A flatter roof lets rain in.', 'ความชันต่ำสุด: ถ้าชันน้อยกว่านี้น้ำฝนจะไหลย้อน'], both('°', 'องศา'), 'lower'),
  r_value: figure(['R value: Resistance to heat. It has no link to slip rating.', 'ค่ากันความร้อน (R): ยิ่งสูงบ้านยิ่งเย็น ไม่เกี่ยวกับค่ากันลื่น'], both('m²K/W', 'm²K/W'), 'higher'),
  wet_use: choice(['Moisture resistant: Fit for bathrooms and kitchens.', 'ทนชื้น: ใช้ในห้องน้ำและห้องครัวได้'], YES_NO, 'higher'),
  glass: choice(['Glass: Tinted cuts heat; laminated holds together when broken.', 'กระจก: ตัดแสงช่วยลดร้อน ลามิเนตแตกแล้วไม่ร่วง'], GLAZING),
  screen: choice(['Insect screen: Comes with the set.', 'มุ้งลวด: มีมาให้ในชุด'], YES_NO, 'higher'),
  flush_l: figure(['Full flush: Water used each time.', 'น้ำต่อการกด: ปริมาณน้ำเมื่อกดเต็ม'], LITRES, 'lower'),
  pipe_size: text(['Bore: The trade size. Half an inch is 4 hun.', 'ขนาดท่อ: ครึ่งนิ้วเท่ากับ 4 หุน'], both('inch', 'นิ้ว')),
  pipe_class: figure(['Class: 5 is for drains; 8.5 and 13.5 are for supply.', 'ชั้นความดัน: ชั้น 5 ใช้กับน้ำทิ้ง ชั้น 8.5 และ 13.5 ใช้กับน้ำดี'], undefined, 'higher'),
  capacity_l: figure(['Capacity: Allow 200 litres a person a day.', 'ความจุ: คิดที่ 200 ลิตรต่อคนต่อวัน'], LITRES),
  watts: figure(['Power: What it draws while running.', 'กำลังไฟ: ไฟที่ใช้ขณะทำงาน'], both('W', 'วัตต์')),
  lumens: figure(['Brightness: A bedroom needs about 150 lumens a m².', 'ความสว่าง: ห้องนอนใช้ราว 150 ลูเมนต่อตารางเมตร'], both('lm', 'ลูเมน'), 'higher'),
  light: choice(['Light colour: Warm is for resting, and daylight for working.', 'สีของแสง: วอร์มไวท์เหมาะกับพักผ่อน เดย์ไลท์เหมาะกับทำงาน'], LIGHT_COLOURS),
  wire_mm2: figure(['Conductor: 1.5 is usual for lights, and 2.5 for sockets.', 'ขนาดสาย: แสงสว่างนิยมใช้ 1.5 เต้ารับใช้ 2.5'], both('mm²', 'ตร.มม.')),
  tis: choice(['TIS mark: Certified to the Thai Industrial Standard.', 'มอก.: ได้รับมาตรฐานผลิตภัณฑ์อุตสาหกรรม'], YES_NO, 'higher'),
  duration_days: text(['Usually takes: Working days on site.', 'ระยะเวลาโดยทั่วไป: จำนวนวันทำงานที่หน้างาน'], both('days', 'วัน')),
  includes_en: text(['Included, in English: Separate the items with semicolons.', 'สิ่งที่รวม (อังกฤษ): คั่นแต่ละรายการด้วย ;']),
  includes_th: text(['Included, in Thai: Separate the items with semicolons.', 'สิ่งที่รวม (ไทย): คั่นแต่ละรายการด้วย ;']),
  installs: choice(['Installs: The service is offered beside products of this category.', 'ติดตั้ง: บริการนี้จะแสดงคู่กับสินค้าในหมวดที่เลือก']),
} satisfies Record<string, SpecDefinition>

export type SpecKey = keyof typeof SPEC_DEFINITIONS
