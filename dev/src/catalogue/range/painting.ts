import { BRANDS, type Brand } from '../brands'
import { everyPair, inColour, line, shelfPrice, sized, type Pair, type Sample } from '../sample'

const { romyen, fahSang, thongPrakai, mueChang } = BRANDS

/** The price of each tin against that of the 9-litre one. */
const TIN_PRICE: Record<number, number> = { 0.946: 0.15, 3.785: 0.47, 9: 1, 18.925: 1.9 }
const WALL_TINS = [9, 3.785, 18.925]
const SMALL_TINS = [3.785, 0.946]

// prettier-ignore
const PAINTS: [code: string, Brand, Pair, price9: number, litres: number[], colours: string, specs: Record<string, string | number>][] = [
  ['PNT-IWS', romyen, ['Washable interior paint', 'สีทาภายใน เช็ดล้างได้'], 1390, WALL_TINS, 'white cream grey green blue pink', { type: 'topcoat', location: 'interior', finish: 'sheen', spread_m2_l: 9, life_years: 8, anti_mould: 'yes' }],
  ['PNT-EWS', romyen, ['Weatherproof exterior paint', 'สีทาภายนอก ทนแดดทนฝน'], 1790, WALL_TINS, 'white beige grey charcoal terracotta', { type: 'topcoat', location: 'exterior', finish: 'semi_gloss', spread_m2_l: 9, life_years: 10, anti_mould: 'yes' }],
  ['PNT-IEC', fahSang, ['Matt interior emulsion paint', 'สีน้ำทาภายใน ชนิดด้าน'], 720, WALL_TINS, 'white cream yellow', { type: 'topcoat', location: 'interior', finish: 'matt', spread_m2_l: 8, life_years: 3, anti_mould: 'no' }],
  ['PNT-EEC', fahSang, ['Matt exterior acrylic paint', 'สีน้ำอะคริลิกทาภายนอก ชนิดด้าน'], 930, WALL_TINS, 'white cream grey', { type: 'topcoat', location: 'exterior', finish: 'matt', spread_m2_l: 8, life_years: 5, anti_mould: 'yes' }],
  ['PNT-IPR', thongPrakai, ['Low-odour interior paint', 'สีทาภายใน กลิ่นอ่อน'], 2290, WALL_TINS, 'white beige navy', { type: 'topcoat', location: 'interior', finish: 'matt', spread_m2_l: 10, life_years: 15, anti_mould: 'yes' }],
  ['PNT-EPR', thongPrakai, ['Heat-reflective exterior paint', 'สีทาภายนอก สะท้อนความร้อน'], 2790, WALL_TINS, 'white cream grey', { type: 'topcoat', location: 'exterior', finish: 'sheen', spread_m2_l: 10, life_years: 15, anti_mould: 'yes' }],
  ['PNT-CEI', fahSang, ['Ceiling paint', 'สีทาฝ้าเพดาน'], 790, WALL_TINS, 'white', { type: 'ceiling', location: 'interior', finish: 'matt', spread_m2_l: 9, life_years: 5, anti_mould: 'no' }],
  ['PNT-CEP', romyen, ['Anti-mould ceiling paint', 'สีทาฝ้า กันเชื้อรา'], 1190, WALL_TINS, 'white', { type: 'ceiling', location: 'both', finish: 'matt', spread_m2_l: 9, life_years: 8, anti_mould: 'yes' }],
  ['PNT-PEC', fahSang, ['New plaster primer', 'สีรองพื้นปูนใหม่'], 590, WALL_TINS, 'white', { type: 'primer', location: 'both', base: 'new_plaster', spread_m2_l: 9 }],
  ['PNT-PNW', romyen, ['Alkali-resistant primer', 'สีรองพื้นปูนใหม่กันด่าง'], 990, WALL_TINS, 'white', { type: 'primer', location: 'both', base: 'new_plaster', spread_m2_l: 9 }],
  ['PNT-PQK', thongPrakai, ['Damp-tolerant primer', 'สีรองพื้นปูนสด ทนชื้น'], 1590, WALL_TINS, 'white', { type: 'primer', location: 'both', base: 'new_plaster', spread_m2_l: 10 }],
  ['PNT-POL', romyen, ['Old plaster primer', 'น้ำยารองพื้นปูนเก่า'], 1290, WALL_TINS, 'clear', { type: 'primer', location: 'both', base: 'old_plaster', spread_m2_l: 9 }],
  ['PNT-RST', fahSang, ['Anti-rust primer', 'สีรองพื้นกันสนิม'], 1190, SMALL_TINS, 'red grey', { type: 'primer', location: 'both', base: 'metal', spread_m2_l: 10 }],
  ['PNT-ENM', fahSang, ['Gloss enamel paint', 'สีน้ำมันเคลือบเงา'], 1390, SMALL_TINS, 'white black green navy', { type: 'enamel', location: 'both', finish: 'gloss', base: 'metal', spread_m2_l: 11, life_years: 5 }],
  ['PNT-STN', thongPrakai, ['Wood stain', 'สีย้อมไม้'], 2490, SMALL_TINS, 'teak walnut oak', { type: 'stain', location: 'both', finish: 'semi_gloss', base: 'wood', spread_m2_l: 12, life_years: 5 }],
]

// prettier-ignore
const TOOLS: [code: string, type: string, style: string | undefined, kg: number, [...Pair, price: number][]][] = [
  ['TOL-BRS', 'brush', undefined, 0.1, [['Paint brush 2 inch', 'แปรงทาสี 2 นิ้ว', 45], ['Paint brush 3 inch', 'แปรงทาสี 3 นิ้ว', 75]]],
  ['TOL-ROL', 'roller', undefined, 0.3, [['Paint roller 7 inch', 'ลูกกลิ้งทาสี 7 นิ้ว', 79], ['Paint roller 10 inch', 'ลูกกลิ้งทาสี 10 นิ้ว', 109]]],
  ['TOL-NTR', 'trowel', 'notched', 0.4, [['Notched trowel', 'เกรียงหวี', 119]]],
  ['TOL-FTR', 'trowel', undefined, 0.4, [['Finishing trowel', 'เกรียงขัดมัน', 99]]],
  ['TOL-LVL', 'level', undefined, 0.5, [['Spirit level 60 cm', 'ระดับน้ำ 60 ซม.', 249]]],
  ['TOL-LAD', 'ladder', undefined, 4.5, [['Aluminium stepladder, 5 steps', 'บันไดอะลูมิเนียม 5 ขั้น', 1090]]],
]

// prettier-ignore
export const PAINTING: Sample[] = [
  ...PAINTS.flatMap(([code, brand, title, price, tins, colours, specs]) =>
    line({ code, category: 'paint', unit: 'tin', brand, specs }, everyPair(tins, colours.split(' '), (litres, colour) => ({
      name: inColour(sized(title, litres, 'L'), colour), price: shelfPrice(price * TIN_PRICE[litres]), kg: Math.round(litres * 13.3) / 10,
      specs: { colour, volume_l: litres, tis: 'yes' },
      looks: [
        { shape: litres > 5 ? 'pail' : 'tin', colour, label: { brand, title, amount: '' } },
        ...(specs.type === 'topcoat' ? [{ shape: 'paintedWall' as const, colour }] : []),
      ],
    })))),
  ...TOOLS.flatMap(([code, type, style, kg, variants]) =>
    line({ code, category: 'tools', unit: 'piece', brand: mueChang, specs: { type } },
      variants.map(([en, th, price]) => ({ name: [en, th], price, kg, looks: [{ shape: 'tool', style: style ?? type }] })))),
]
