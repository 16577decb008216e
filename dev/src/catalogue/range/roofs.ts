import { BRANDS } from '../brands'
import { everyPair, inColour, line, sized, type Pair, type Sample } from '../sample'

const { chaikha, lekPhupha, riapNian, romyen, maiLamun } = BRANDS
type Specs = Record<string, string | number>

// prettier-ignore
const COVERINGS: [code: string, Pair, style: string, price: number, kg: number, colours: string, Specs][] = [
  ['ROF-CWV', ['Concrete roof tile, curved', 'กระเบื้องหลังคาคอนกรีต ลอนโค้ง'], 'curved', 15, 4.2, 'red grey brown charcoal terracotta', { type: 'roof_tile', material: 'concrete', size_cm: '33x42', coverage_m2: 0.1, min_pitch: 17, warranty_years: 5 }],
  ['ROF-CFL', ['Concrete roof tile, flat', 'กระเบื้องหลังคาคอนกรีต แผ่นเรียบ'], 'flat', 27, 5, 'grey charcoal brown', { type: 'roof_tile', material: 'concrete', size_cm: '33x42', coverage_m2: 0.1, min_pitch: 22, warranty_years: 10 }],
  ['ROF-CER', ['Glazed ceramic roof tile', 'กระเบื้องหลังคาเซรามิกเคลือบ'], 'glazed', 58, 3.4, 'terracotta green navy', { type: 'roof_tile', material: 'ceramic', size_cm: '33x42', coverage_m2: 0.1, min_pitch: 17, warranty_years: 25 }],
  ['ROF-COR', ['Corrugated roof sheet 50×120 cm', 'กระเบื้องหลังคาลอนคู่ 50×120 ซม.'], 'corrugated', 62, 6.5, 'grey red green navy', { type: 'corrugated', material: 'fibre_cement', size_cm: '50x120', thickness_mm: 5, coverage_m2: 0.45, min_pitch: 15 }],
  ['ROF-SKY', ['Translucent roof sheet 50×120 cm', 'แผ่นหลังคาโปร่งแสง 50×120 ซม.'], 'corrugated', 219, 1.3, 'clear blue', { type: 'translucent', material: 'plastic', size_cm: '50x120', thickness_mm: 1.2, coverage_m2: 0.45, min_pitch: 15 }],
]

// prettier-ignore
const METAL: [code: string, Pair, mm: number, az: number, years: number, bahtPerMetre: number, colours: string][] = [
  ['ROF-M30', ['Metal roof sheet', 'หลังคาเมทัลชีท'], 0.3, 70, 5, 95, 'silver red navy'],
  ['ROF-M35', ['Colour metal roof sheet', 'หลังคาเมทัลชีทเคลือบสี'], 0.35, 100, 12, 145, 'charcoal brown green white'],
  ['ROF-M47', ['Heavy metal roof sheet', 'หลังคาเมทัลชีทหนาพิเศษ'], 0.47, 150, 25, 240, 'charcoal black grey'],
]

// prettier-ignore
const EDGES: [code: string, Pair, type: string, style: string, material: string, metres: number, price: number, kg: number, colours: string][] = [
  ['ROF-RDC', ['Concrete ridge cap', 'ครอบสันหลังคาคอนกรีต'], 'ridge', 'ridge', 'concrete', 0.334, 42, 3.5, 'red grey brown charcoal terracotta'],
  ['ROF-RDG', ['Ceramic ridge cap', 'ครอบสันหลังคาเซรามิก'], 'ridge', 'ridge', 'ceramic', 0.334, 135, 2.8, 'terracotta green navy'],
  ['ROF-RDF', ['Fibre cement ridge cap', 'ครอบสันหลังคาลอนคู่'], 'ridge', 'ridge', 'fibre_cement', 0.45, 55, 2, 'grey red green navy'],
  ['ROF-RDM', ['Metal ridge cap 3 m', 'ครอบสันเมทัลชีท 3 ม.'], 'ridge', 'flashing', 'steel', 3, 349, 4, 'silver charcoal red'],
  ['ROF-GUT', ['Vinyl rain gutter 4 m', 'รางน้ำฝนไวนิล 4 ม.'], 'gutter', 'gutter', 'upvc', 4, 690, 4, 'white brown'],
  ['ROF-GUS', ['Stainless rain gutter 3 m', 'รางน้ำฝนสเตนเลส 3 ม.'], 'gutter', 'gutter', 'stainless', 3, 1090, 5, 'silver'],
]

// prettier-ignore
const BOARDS: [code: string, Pair, type: string, colour: string, wet: string, [mm: number, price: number, kg: number][]][] = [
  ['BRD-GYP', ['Gypsum board', 'แผ่นยิปซัม'], 'gypsum', 'cream', 'no', [[9, 139, 16], [12, 185, 21]]],
  ['BRD-GYM', ['Moisture-resistant gypsum board', 'แผ่นยิปซัมทนชื้น'], 'gypsum', 'green', 'yes', [[9, 225, 17], [12, 279, 22]]],
  ['BRD-GYF', ['Foil-backed gypsum board', 'แผ่นยิปซัมกันร้อน บุฟอยล์'], 'gypsum', 'silver', 'no', [[9, 259, 16]]],
  ['BRD-GYX', ['Fire-rated gypsum board', 'แผ่นยิปซัมทนไฟ'], 'gypsum', 'pink', 'no', [[15, 420, 33]]],
  ['BRD-FCB', ['Fibre cement board', 'แผ่นไฟเบอร์ซีเมนต์'], 'cement_board', 'grey', 'yes', [[4, 205, 17], [6, 295, 25], [8, 420, 34], [12, 640, 50], [16, 860, 67], [20, 1090, 84]]],
  ['BRD-PLY', ['Plywood', 'ไม้อัดยาง'], 'plywood', 'oak', 'no', [[6, 320, 9], [10, 490, 15], [15, 720, 23]]],
]

// prettier-ignore
const INSULATION: [code: string, Pair, type: string, colour: string, size: string, coverage: number, [mm: number, r: number, price: number][]][] = [
  ['INS-GLW', ['Glass wool insulation', 'ฉนวนกันความร้อนใยแก้ว'], 'glass_wool', 'yellow', '60x400', 2.4, [[75, 1.8, 259], [50, 1.2, 205], [150, 3.6, 429]]],
  ['INS-GLP', ['Dense glass wool insulation', 'ฉนวนกันความร้อนใยแก้ว ความหนาแน่นสูง'], 'glass_wool', 'pink', '60x400', 2.4, [[75, 2.1, 349], [150, 4.2, 549]]],
  ['INS-STW', ['Acoustic stone wool insulation', 'ฉนวนใยหินกันเสียง'], 'stone_wool', 'oak', '60x400', 2.4, [[50, 1.4, 469], [100, 2.8, 829]]],
  ['INS-FOL', ['Reflective bubble foil', 'แผ่นสะท้อนความร้อนใต้หลังคา'], 'foil', 'silver', '120x2000', 24, [[4, 0.2, 1290], [8, 0.3, 1890]]],
]

// prettier-ignore
export const ROOFS: Sample[] = [
  ...COVERINGS.flatMap(([code, name, style, price, kg, colours, specs]) =>
    line({ code, category: 'roofing', unit: specs.type === 'roof_tile' ? 'piece' : 'sheet', brand: chaikha, specs },
      colours.split(' ').map((colour) => ({ name: inColour(name, colour), price, kg, specs: { colour }, looks: [{ shape: 'roofing', style, colour }] })))),
  ...METAL.flatMap(([code, name, mm, coating_az, warranty_years, rate, colours]) =>
    line({ code, category: 'roofing', unit: 'sheet', brand: lekPhupha }, everyPair([3, 6], colours.split(' '), (metres, colour) => ({
      name: inColour(sized(sized(name, mm.toFixed(2), 'mm'), metres, 'm'), colour), price: rate * metres, kg: Math.round(mm * 7 * metres),
      specs: { type: 'metal_sheet', material: 'steel', colour, thickness_mm: mm, coating_az, warranty_years, min_pitch: 5, length_m: metres, coverage_m2: (76 * metres) / 100 },
      looks: [{ shape: 'roofing', style: 'metal', colour }],
    })))),
  ...EDGES.flatMap(([code, name, type, style, material, length_m, price, kg, colours]) =>
    line({ code, category: 'roofing', unit: length_m < 1 ? 'piece' : 'length', brand: chaikha }, colours.split(' ').map((colour) => ({
      name: inColour(name, colour), price, kg, specs: { type, material, colour, length_m }, looks: [{ shape: 'section', style, colour }],
    })))),
  ...BOARDS.flatMap(([code, name, type, colour, wet_use, variants]) =>
    line({ code, category: 'boards', unit: 'sheet', brand: type === 'plywood' ? maiLamun : riapNian }, variants.map(([mm, price, kg]) => ({
      name: sized(sized(name, mm, 'mm'), '120x240', 'cm'), price, kg, specs: { type, wet_use, thickness_mm: mm, size_cm: '120x240', coverage_m2: 2.88, tis: 'yes' },
      looks: [{ shape: 'boards', style: type, colour, size: [mm] }],
    })))),
  ...line({ code: 'BRD-SID', category: 'boards', unit: 'sheet', brand: riapNian }, ['teak', 'white', 'walnut', 'grey'].map((colour) => ({
    name: inColour(sized(['Fibre cement siding', 'ไม้ฝาไฟเบอร์ซีเมนต์'], '15x300', 'cm'), colour), price: 72, kg: 5.4,
    specs: { type: 'siding', colour, size_cm: '15x300', thickness_mm: 8, coverage_m2: 0.375, wet_use: 'yes' }, looks: [{ shape: 'siding', colour }],
  }))),
  ...line({ code: 'BRD-FRM', category: 'boards', unit: 'length', brand: riapNian }, [[0.32, 39], [0.42, 55], [0.52, 82]].map(([mm, price]) => ({
    name: sized(sized(['Ceiling frame channel', 'โครงฝ้า ซีไลน์'], mm, 'mm'), 4, 'm'), price, kg: 1, specs: { type: 'frame', thickness_mm: mm, length_m: 4 },
    looks: [{ shape: 'section', style: 'channel', colour: 'silver', size: [37, 15] }],
  }))),
  ...INSULATION.flatMap(([code, name, type, colour, size_cm, coverage_m2, variants]) =>
    line({ code, category: 'insulation', unit: 'roll', brand: romyen }, variants.map(([mm, r_value, price]) => ({
      name: sized(name, mm, 'mm'), price, kg: Math.max(3, Math.round(mm / 25)), specs: { type, size_cm, coverage_m2, r_value, thickness_mm: mm },
      looks: [{ shape: 'roll', style: type === 'foil' ? 'foam' : 'wool', colour, size: [mm] }],
    })))),
]
