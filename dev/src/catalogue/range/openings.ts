import { BRANDS } from '../brands'
import {
  everyPair,
  inColour,
  line,
  shelfPrice,
  sidesOf,
  sized,
  type Pair,
  type Sample,
} from '../sample'

const { maiLamun, lomChoi, mueChang } = BRANDS
type Opening = [
  code: string,
  Pair,
  style: string,
  price: number,
  sizes: string,
  colours: string,
  specs: Record<string, string | number>,
]

// prettier-ignore
const DOORS: Opening[] = [
  ['DOR-HDF', ['HDF panel door', 'ประตู HDF ลูกฟัก'], 'panel', 890, '80x200 90x200', 'oak white grey', { type: 'inner', material: 'hdf', wet_use: 'no', warranty_years: 1 }],
  ['DOR-WPC', ['Wood composite grooved door', 'ประตูไม้เทียม เซาะร่อง'], 'grooved', 2290, '80x200 90x200', 'oak walnut white', { type: 'inner', material: 'wpc', wet_use: 'yes', warranty_years: 3 }],
  ['DOR-OAK', ['Solid wood room door', 'ประตูภายในไม้จริง'], 'panel', 4590, '80x200 90x200', 'teak walnut', { type: 'inner', material: 'wood', wet_use: 'no', warranty_years: 5 }],
  ['DOR-PVC', ['PVC bathroom door', 'ประตูห้องน้ำ PVC มีเกล็ด'], 'vented', 690, '70x200', 'cream white grey', { type: 'bathroom', material: 'pvc', wet_use: 'yes', warranty_years: 1 }],
  ['DOR-UPV', ['uPVC bathroom door', 'ประตูห้องน้ำ uPVC'], 'vented', 1890, '70x200', 'white oak teak', { type: 'bathroom', material: 'upvc', wet_use: 'yes', warranty_years: 5 }],
  ['DOR-FRO', ['Frosted glass bathroom door', 'ประตูห้องน้ำ กระจกฝ้า'], 'frosted', 3490, '70x200', 'black white', { type: 'bathroom', material: 'aluminium', wet_use: 'yes', warranty_years: 5 }],
  ['DOR-EUP', ['uPVC entrance door', 'ประตูหน้าบ้าน uPVC'], 'grooved', 2790, '90x200', 'white charcoal', { type: 'outer', material: 'upvc', wet_use: 'yes', warranty_years: 5 }],
  ['DOR-EWP', ['Glazed entrance door', 'ประตูหน้าบ้าน ช่องกระจก'], 'slit', 4990, '90x200', 'walnut charcoal', { type: 'outer', material: 'wpc', wet_use: 'yes', warranty_years: 5 }],
  ['DOR-ETK', ['Solid teak entrance door', 'ประตูหน้าบ้านไม้สัก'], 'panel', 9890, '90x200 100x200', 'teak', { type: 'outer', material: 'wood', wet_use: 'no', warranty_years: 10 }],
  ['DOR-FRW', ['Wood composite door frame', 'วงกบประตูไม้เทียม'], 'frame', 790, '80x200 70x200 90x200', 'white teak', { type: 'frame', material: 'wpc', wet_use: 'yes' }],
  ['DOR-FRH', ['Hardwood door frame', 'วงกบประตูไม้เนื้อแข็ง'], 'frame', 1390, '80x200 90x200', 'walnut', { type: 'frame', material: 'wood', wet_use: 'no' }],
]

// prettier-ignore
const GLAZED: Opening[] = [
  ['DOR-SAL', ['Aluminium sliding door', 'ประตูบานเลื่อนอะลูมิเนียม'], 'sliding', 6490, '200x205 240x205', 'white black', { type: 'sliding', material: 'aluminium', glass: 'tinted', warranty_years: 3 }],
  ['DOR-SUP', ['uPVC sliding door', 'ประตูบานเลื่อน uPVC'], 'sliding', 12900, '200x205 240x205', 'white', { type: 'sliding', material: 'upvc', glass: 'laminated', warranty_years: 10 }],
  ['WIN-SAL', ['Aluminium sliding window', 'หน้าต่างบานเลื่อนอะลูมิเนียม'], 'sliding', 1290, '100x100 120x110 150x110 180x110 240x110', 'white black', { type: 'sliding', material: 'aluminium', glass: 'clear', screen: 'no', warranty_years: 1 }],
  ['WIN-SAS', ['Aluminium sliding window with screen', 'หน้าต่างบานเลื่อนอะลูมิเนียม พร้อมมุ้งลวด'], 'screened', 1890, '100x100 120x110 150x110 180x110 240x110', 'white charcoal', { type: 'sliding', material: 'aluminium', glass: 'tinted', screen: 'yes', warranty_years: 3 }],
  ['WIN-SUP', ['uPVC sliding window with screen', 'หน้าต่างบานเลื่อน uPVC พร้อมมุ้งลวด'], 'screened', 3190, '100x100 120x110 150x110 180x110 240x110', 'white', { type: 'sliding', material: 'upvc', glass: 'laminated', screen: 'yes', warranty_years: 10 }],
  ['WIN-CAS', ['Aluminium casement window', 'หน้าต่างบานเปิดอะลูมิเนียม'], 'casement', 3290, '100x110 120x150', 'white black', { type: 'casement', material: 'aluminium', glass: 'tinted', screen: 'yes', warranty_years: 5 }],
  ['WIN-TEK', ['Teak casement window', 'หน้าต่างบานเปิดไม้สัก'], 'casement', 4690, '100x110 120x150', 'teak', { type: 'casement', material: 'wood', glass: 'clear', screen: 'no', warranty_years: 5 }],
  ['WIN-AWN', ['Aluminium awning window', 'หน้าต่างบานกระทุ้งอะลูมิเนียม'], 'awning', 1390, '60x50 80x50', 'white black', { type: 'awning', material: 'aluminium', glass: 'tinted', screen: 'yes', warranty_years: 3 }],
  ['WIN-AWU', ['uPVC awning window', 'หน้าต่างบานกระทุ้ง uPVC'], 'awning', 2390, '60x50 80x50', 'white', { type: 'awning', material: 'upvc', glass: 'laminated', screen: 'yes', warranty_years: 10 }],
  ['WIN-LOU', ['Louvre window', 'หน้าต่างบานเกล็ด'], 'louvre', 890, '60x50 60x100', 'white silver', { type: 'louvre', material: 'aluminium', glass: 'clear', screen: 'yes', warranty_years: 1 }],
]

// prettier-ignore
const LOCKS: [code: string, Pair, style: string, material: string, price: number, colours: string][] = [
  ['DOR-KNB', ['Door knob lock', 'ลูกบิดประตู'], 'knob', 'stainless', 229, 'silver gold'],
  ['DOR-LEV', ['Lever door handle', 'มือจับประตูก้านโยก'], 'lever', 'zinc', 590, 'silver black'],
  ['DOR-MRT', ['Mortise lever lock set', 'ชุดมือจับประตูมอร์ทิสล็อก'], 'mortise', 'stainless', 1590, 'black gold'],
]

function openings(
  shape: 'door' | 'glazing',
  [code, name, style, price, sizes, colours, specs]: Opening,
): Sample[] {
  const areaOf = (size: string): number => sidesOf(size).reduce((a, b) => (a * b) / 10_000)
  const [first] = sizes.split(' ')
  const isLeaf = shape === 'door' && style !== 'frame'
  return line(
    {
      code,
      category: code.startsWith('WIN') ? 'windows' : 'doors',
      unit: isLeaf ? 'door' : 'set',
      brand: shape === 'door' ? maiLamun : lomChoi,
      specs,
    },
    everyPair(sizes.split(' '), colours.split(' '), (size, colour) => ({
      name: inColour(sized(name, size, 'cm'), colour),
      price: shelfPrice(price * (areaOf(size) / areaOf(first)) ** 0.75),
      kg: Math.round(areaOf(size) * 13),
      specs: { size_cm: size, colour },
      looks: [{ shape, style, colour, size: shape === 'door' ? undefined : sidesOf(size) }],
    })),
  )
}

// prettier-ignore
export const OPENINGS: Sample[] = [
  ...DOORS.flatMap((door) => openings('door', door)),
  ...GLAZED.flatMap((glazed) => openings('glazing', glazed)),
  ...LOCKS.flatMap(([code, name, style, material, price, colours]) =>
    line({ code, category: 'doors', unit: 'set', brand: mueChang }, colours.split(' ').map((colour) => ({
      name: inColour(name, colour), price, kg: 0.7, specs: { type: 'lock', material, colour }, looks: [{ shape: 'lock', style, colour }],
    })))),
]
