import { BRANDS } from '../brands'
import { inColour, line, sidesOf, sized, type Look, type Pair, type Sample } from '../sample'

const shelf = { category: 'garden', brand: BRANDS.lanSuan }

// prettier-ignore
const LAID: [code: string, Pair, type: string, Look['shape'], material: string, size: string, mm: number, price: number, kg: number, colours: string][] = [
  ['GDN-PBR', ['Brick paver', 'บล็อกปูพื้น ทรงอิฐ'], 'paver', 'pavers', 'concrete', '10x20', 60, 8, 2.7, 'grey red charcoal beige'],
  ['GDN-PSQ', ['Square paver', 'บล็อกปูพื้น จัตุรัส'], 'paver', 'pavers', 'concrete', '30x30', 60, 49, 12, 'grey terracotta cream'],
  ['GDN-PGR', ['Granite sett paver', 'หินแกรนิตปูพื้น'], 'paver', 'pavers', 'stone', '10x10', 50, 12, 1.3, 'grey charcoal'],
  ['GDN-STP', ['Stepping stone', 'แผ่นทางเดิน'], 'stepping', 'pavers', 'concrete', '40x60', 40, 149, 21, 'grey beige charcoal'],
  ['GDN-DFC', ['Fibre cement decking', 'ไม้พื้นระเบียง ไฟเบอร์ซีเมนต์'], 'decking', 'decking', 'fibre_cement', '15x300', 25, 299, 16, 'teak grey'],
  ['GDN-DWP', ['Wood composite decking', 'ไม้พื้นระเบียง ไม้เทียม'], 'decking', 'decking', 'wpc', '14x240', 25, 429, 6.5, 'teak walnut charcoal'],
  ['GDN-DHW', ['Hardwood decking', 'ไม้พื้นระเบียง ไม้เนื้อแข็ง'], 'decking', 'decking', 'wood', '10x200', 25, 459, 4.5, 'oak teak'],
  ['GDN-FNC', ['Fence picket', 'ไม้รั้ว'], 'fence', 'fence', 'fibre_cement', '10x150', 12, 55, 2.6, 'white teak walnut'],
]

// prettier-ignore
export const GARDEN: Sample[] = [
  ...LAID.flatMap(([code, name, type, shape, material, size, thickness_mm, price, kg, colours]) =>
    line({ ...shelf, code, unit: type === 'paver' ? 'block' : 'piece' }, colours.split(' ').map((colour) => ({
      name: inColour(sized(name, size, 'cm'), colour), price, kg, specs: { type, material, colour, thickness_mm, size_cm: size }, looks: [{ shape, colour, size: [...sidesOf(size), thickness_mm / 10] }],
    })))),
  ...line({ ...shelf, code: 'GDN-TRF', unit: 'roll' }, [[20, 359], [30, 529], [40, 749]].map(([mm, price]) => ({
    name: sized(sized(['Artificial grass', 'หญ้าเทียม'], mm / 10, 'cm'), '1x2', 'm'), price, kg: mm / 8, specs: { type: 'turf', colour: 'green', thickness_mm: mm, size_cm: '100x200' }, looks: [{ shape: 'turf', size: [mm] }],
  }))),
  ...line({ ...shelf, code: 'GDN-PEB', unit: 'bag' }, ([['brown', 79], ['white', 109], ['black', 149]] as const).map(([colour, price]) => ({
    name: inColour(sized(['Garden pebbles', 'หินกรวดแต่งสวน'], 20, 'kg'), colour), price, kg: 20, specs: { type: 'gravel', material: 'stone', colour, pack_kg: 20, coverage_m2: 0.4 }, looks: [{ shape: 'heap', style: 'pebble', colour }],
  }))),
  ...line({ ...shelf, code: 'GDN-SOL', unit: 'bag' }, [{
    name: sized(['Planting soil', 'ดินปลูก'], 10, 'kg'), price: 45, kg: 10, specs: { type: 'soil', pack_kg: 10 },
    looks: [{ shape: 'pouch', colour: 'walnut', label: { brand: shelf.brand, title: ['Planting soil', 'ดินปลูก'], amount: '10 กก.' } }],
  }]),
]
