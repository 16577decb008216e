import { BRANDS, type Brand } from '../brands'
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

const { dinFai, silarin, khlueapKaeo, naenNa, kaoTit, romyen, maiLamun } = BRANDS

const PIECES: Record<string, number> = {
  '20x20': 25,
  '30x30': 11,
  '40x40': 6,
  '30x60': 8,
  '60x60': 4,
  '60x120': 2,
  '80x80': 3,
  '15x60': 12,
  '20x100': 6,
  '20x30': 16,
  '25x40': 10,
  '10x30': 33,
  '10x10': 100,
}

type Floor = [
  code: string,
  brand: Brand,
  name: Pair,
  type: string,
  pattern: string,
  finish: string,
  slip: string | undefined,
  pei: number,
  bahtPerM2: number,
  sizes: string,
  colours: string,
]
// prettier-ignore
const FLOORS: Floor[] = [
  ['TIL-SND', dinFai, ['Sand anti-slip floor tile', 'กระเบื้องปูพื้นกันลื่น ลายทราย'], 'ceramic', 'sand', 'matt', 'R10', 3, 185, '30x30 40x40', 'beige grey cream charcoal'],
  ['TIL-TRZ', silarin, ['Terrazzo porcelain floor tile', 'กระเบื้องปูพื้นพอร์ซเลน ลายหินขัด'], 'porcelain', 'terrazzo', 'matt', 'R10', 4, 430, '30x60 60x60', 'white grey pink green'],
  ['TIL-SLT', silarin, ['Slate anti-slip floor tile', 'กระเบื้องปูพื้นกันลื่น ลายหินกาบ'], 'porcelain', 'slate', 'textured', 'R11', 4, 365, '30x30 30x60', 'charcoal grey brown'],
  ['TIL-MRB', silarin, ['Marble polished porcelain tile', 'กระเบื้องแกรนิตโต้ ลายหินอ่อน'], 'porcelain', 'marble', 'gloss', undefined, 4, 330, '60x60 80x80 60x120', 'white beige grey black'],
  ['TIL-PLN', dinFai, ['Plain ceramic floor tile', 'กระเบื้องปูพื้นเซรามิก ผิวเรียบ'], 'ceramic', 'plain', 'gloss', 'R9', 3, 155, '30x30 40x40', 'white cream grey'],
  ['TIL-LFT', silarin, ['Loft cement-look floor tile', 'กระเบื้องปูพื้น ลายปูนลอฟท์'], 'porcelain', 'cement', 'matt', 'R9', 4, 345, '60x60 60x120', 'grey charcoal beige'],
  ['TIL-WOD', dinFai, ['Wood-look floor tile', 'กระเบื้องปูพื้น ลายไม้'], 'porcelain', 'wood', 'matt', 'R10', 4, 395, '15x60 20x100', 'oak teak walnut'],
  ['TIL-HRT', khlueapKaeo, ['Heritage pattern floor tile', 'กระเบื้องปูพื้น ลายโบราณ'], 'porcelain', 'heritage', 'matt', 'R10', 4, 690, '20x20', 'navy green terracotta charcoal'],
  ['TIL-TRV', khlueapKaeo, ['Travertine porcelain floor tile', 'กระเบื้องปูพื้นพอร์ซเลน ลายทราเวอร์ทีน'], 'porcelain', 'travertine', 'matt', 'R10', 5, 760, '60x60 60x120', 'cream beige grey'],
  ['TIL-YRD', dinFai, ['Cobble outdoor floor tile', 'กระเบื้องปูพื้นภายนอก ลายหินเรียง'], 'ceramic', 'cobble', 'textured', 'R11', 4, 215, '40x40', 'grey beige terracotta'],
  ['TIL-GRN', khlueapKaeo, ['Granite heavy-duty floor tile', 'กระเบื้องปูพื้นงานหนัก ลายแกรนิต'], 'porcelain', 'sand', 'textured', 'R12', 5, 640, '60x60', 'grey charcoal'],
]

type Wall = [
  code: string,
  brand: Brand,
  name: Pair,
  type: string,
  pattern: string,
  finish: string,
  bahtPerM2: number,
  sizes: string,
  colours: string,
]
// prettier-ignore
const WALLS: Wall[] = [
  ['TIL-WPL', dinFai, ['Plain gloss wall tile', 'กระเบื้องบุผนัง ผิวเงา'], 'ceramic', 'plain', 'gloss', 160, '20x30 25x40', 'white cream blue grey'],
  ['TIL-WMB', silarin, ['Marble wall tile', 'กระเบื้องบุผนัง ลายหินอ่อน'], 'ceramic', 'marble', 'gloss', 270, '25x40 30x60', 'white beige grey'],
  ['TIL-WLN', silarin, ['Limestone wall tile', 'กระเบื้องบุผนัง ลายไลม์สโตน'], 'ceramic', 'travertine', 'matt', 320, '30x60', 'cream beige grey'],
  ['TIL-SUB', khlueapKaeo, ['Subway wall tile', 'กระเบื้องบุผนัง ซับเวย์'], 'ceramic', 'plain', 'gloss', 480, '10x30', 'white green navy pink black'],
  ['TIL-CEL', khlueapKaeo, ['Celadon glazed wall tile', 'กระเบื้องบุผนัง เคลือบศิลาดล'], 'ceramic', 'cement', 'gloss', 840, '10x10', 'green blue cream'],
  ['TIL-MOS', khlueapKaeo, ['Glazed mosaic tile', 'กระเบื้องโมเสกเคลือบ'], 'mosaic', 'mosaic', 'gloss', 790, '30x30', 'blue navy green white'],
]

function tiles([
  code,
  brand,
  name,
  type,
  style,
  finish,
  slip,
  pei,
  rate,
  sizes,
  colours,
]: Floor): Sample[] {
  const isPorcelain = type === 'porcelain'
  const thickness = isPorcelain ? 9 : pei ? 8 : 7
  const specs = {
    type,
    finish,
    slip,
    surface: pei ? 'floor' : 'wall',
    pei: pei || undefined,
    absorption_pct: isPorcelain ? 0.5 : pei ? 5 : 14,
    thickness_mm: thickness,
    tis: 'yes',
  }
  return line(
    { code, category: 'tiles', unit: 'box', brand, specs },
    everyPair(sizes.split(' '), colours.split(' '), (sizeCm, colour) => {
      const size = sidesOf(sizeCm)
      const coverage = (size[0] * size[1] * PIECES[sizeCm]) / 10_000
      return {
        name: inColour(sized(name, sizeCm, 'cm'), colour),
        price: shelfPrice(rate * coverage * (1 + 0.16 * sizes.split(' ').indexOf(sizeCm))),
        kg: Math.round(coverage * thickness * (isPorcelain ? 2.3 : 1.9)),
        specs: { size_cm: sizeCm, colour, pieces: PIECES[sizeCm], coverage_m2: coverage },
        looks: [
          { shape: 'tile', style, colour, size },
          {
            shape: pei ? 'tiledFloor' : 'tiledWall',
            style,
            colour,
            size: sidesOf(sizes.split(' ')[0]),
          },
        ],
      }
    }),
  )
}

// prettier-ignore
const ADHESIVES: [code: string, Brand, Pair, bond: string, maxTile: number, location: string, price: number, colour: string][] = [
  ['ADH-STD', naenNa, ['Standard tile adhesive', 'ปูนกาวมาตรฐาน'], 'C1', 40, 'interior', 135, 'green'],
  ['ADH-PLS', kaoTit, ['Easy-spread tile adhesive', 'กาวซีเมนต์ปาดง่าย'], 'C1', 60, 'both', 189, 'yellow'],
  ['ADH-POR', naenNa, ['Porcelain tile adhesive', 'ปูนกาวแรงยึดสูง'], 'C2', 60, 'both', 255, 'red'],
  ['ADH-BIG', kaoTit, ['Large-format tile adhesive', 'กาวซีเมนต์แผ่นใหญ่'], 'C2', 120, 'both', 369, 'blue'],
  ['ADH-FLX', naenNa, ['Flexible tile adhesive', 'ปูนกาวยืดหยุ่น ปูทับได้'], 'C2', 120, 'both', 459, 'silver'],
  ['ADH-POL', kaoTit, ['Pool-grade tile adhesive', 'กาวซีเมนต์สระว่ายน้ำ'], 'C2', 160, 'both', 549, 'white'],
]

// prettier-ignore
const GROUTS: [code: string, Brand, Pair, antiMould: string, joint: number, price: number, colours: string][] = [
  ['GRT-MLD', naenNa, ['Anti-mould grout', 'ยาแนวกันเชื้อรา'], 'yes', 6, 59, 'white cream beige grey charcoal black brown'],
  ['GRT-STD', kaoTit, ['Standard grout', 'ยาแนวมาตรฐาน'], 'no', 5, 32, 'white cream grey brown'],
  ['GRT-PRO', kaoTit, ['Stain-proof grout', 'ยาแนวกันคราบ'], 'yes', 8, 125, 'white beige grey charcoal'],
]

// prettier-ignore
const MEMBRANES: [code: string, Brand, Pair, type: string, location: string, usage: number, years: number, price20: number, colours: string][] = [
  ['WPF-CEM', naenNa, ['Cement waterproofing', 'ซีเมนต์กันซึม'], 'cementitious', 'both', 2, 5, 1150, 'grey'],
  ['WPF-FLX', kaoTit, ['Flexible cement waterproofing', 'ซีเมนต์กันซึมชนิดยืดหยุ่น'], 'cementitious', 'both', 1.5, 8, 1690, 'grey white'],
  ['WPF-2KP', naenNa, ['Two-part waterproofing', 'กันซึมสองส่วนผสม'], 'cementitious', 'both', 1.5, 12, 2490, 'grey'],
  ['WPF-ACR', romyen, ['Acrylic roof waterproofing', 'อะคริลิกกันซึมดาดฟ้า'], 'acrylic', 'exterior', 1.2, 5, 2190, 'grey white green'],
  ['WPF-PUR', romyen, ['PU roof waterproofing', 'โพลียูรีเทนกันซึมดาดฟ้า'], 'polyurethane', 'exterior', 1.2, 10, 4590, 'grey white'],
]

// prettier-ignore
const PLANKS: [code: string, Pair, type: string, mm: number, coverage: number, bahtPerM2: number, specs: Record<string, string | number>, colours: string][] = [
  ['FLR-SP4', ['SPC click flooring', 'กระเบื้องยาง SPC คลิกล็อก'], 'spc', 4, 2.2, 390, { wear_layer_mm: 0.3, wet_use: 'yes', warranty_years: 10 }, 'oak teak walnut grey cream'],
  ['FLR-SP5', ['SPC quiet-step flooring', 'กระเบื้องยาง SPC ลดเสียง'], 'spc', 5.5, 2.2, 620, { wear_layer_mm: 0.5, wet_use: 'yes', warranty_years: 15 }, 'oak teak walnut grey charcoal'],
  ['FLR-LM8', ['Laminate flooring', 'พื้นไม้ลามิเนต'], 'laminate', 8, 2.4, 310, { ac_class: 'AC3', wet_use: 'no', warranty_years: 5 }, 'oak teak walnut cream'],
  ['FLR-L12', ['Heavy-duty laminate flooring', 'พื้นไม้ลามิเนตทนพิเศษ'], 'laminate', 12, 1.92, 520, { ac_class: 'AC5', wet_use: 'no', warranty_years: 15 }, 'oak teak walnut grey'],
  ['FLR-ENG', ['Engineered wood flooring', 'พื้นไม้เอ็นจิเนียร์'], 'engineered', 14, 1.76, 1450, { wet_use: 'no', warranty_years: 20 }, 'oak teak walnut'],
]

// prettier-ignore
export const TILING: Sample[] = [
  ...FLOORS.flatMap(tiles),
  ...WALLS.flatMap(([code, brand, name, type, pattern, finish, ...range]) => tiles([code, brand, name, type, pattern, finish, undefined, 0, ...range])),
  ...ADHESIVES.flatMap(([code, brand, title, bond, max_tile_cm, location, price, colour]) =>
    line({ code, category: 'adhesive', unit: 'bag', brand }, [{
      name: sized(title, 20, 'kg'), price, kg: 20,
      specs: { type: 'tile_adhesive', bond, max_tile_cm, location, pack_kg: 20, tis: 'yes' },
      looks: [{ shape: 'bag', colour, label: { brand, title, amount: '20 กก.' } }],
    }])),
  ...line({ code: 'ADH-SIL', category: 'adhesive', unit: 'tube', brand: kaoTit }, ['white', 'clear', 'grey', 'black'].map((colour) => ({
    name: inColour(['Anti-mould silicone sealant 300 ml', 'ซิลิโคนกันเชื้อรา 300 มล.'], colour), price: 139, kg: 0.35,
    specs: { type: 'sealant', colour, volume_l: 0.3, anti_mould: 'yes' },
    looks: [{ shape: 'cartridge', colour, label: { brand: kaoTit, title: ['Silicone', 'ซิลิโคน'], amount: '300 ml' } }],
  }))),
  ...line({ code: 'ADH-NAL', category: 'adhesive', unit: 'tube', brand: naenNa }, [{
    name: ['Construction glue 300 ml', 'กาวตะปู 300 มล.'], price: 109, kg: 0.4, specs: { type: 'glue', volume_l: 0.3 },
    looks: [{ shape: 'cartridge', colour: 'beige', label: { brand: naenNa, title: ['Glue', 'กาวตะปู'], amount: '300 ml' } }],
  }]),
  ...GROUTS.flatMap(([code, brand, title, anti_mould, max_joint_mm, price, colours]) =>
    line({ code, category: 'grout', unit: 'bag', brand }, colours.split(' ').map((colour) => ({
      name: inColour(sized(title, 1, 'kg'), colour), price, kg: 1,
      specs: { type: 'grout', colour, anti_mould, max_joint_mm, pack_kg: 1 },
      looks: [{ shape: 'pouch', colour, label: { brand, title, amount: '1 กก.' } }],
    })))),
  ...([['GRT-TPV', ['PVC tile trim', 'คิ้วกระเบื้อง PVC'], 'pvc', 35, 'white cream grey'], ['GRT-TAL', ['Aluminium tile trim', 'คิ้วกระเบื้องอะลูมิเนียม'], 'aluminium', 159, 'silver gold black']] as [string, Pair, string, number, string][]).flatMap(([code, name, material, price, colours]) =>
    line({ code, category: 'grout', unit: 'length', brand: naenNa }, colours.split(' ').map((colour) => ({
      name: inColour(sized(name, 2, 'm'), colour), price, kg: 0.2, specs: { type: 'trim', colour, material, length_m: 2 },
      looks: [{ shape: 'section', style: 'trim', colour }],
    })))),
  ...MEMBRANES.flatMap(([code, brand, title, type, location, usage_kg_m2, life_years, price, colours]) =>
    line({ code, category: 'waterproofing', unit: 'tin', brand }, everyPair([20, 4], colours.split(' '), (kg, colour) => ({
      name: inColour(sized(title, kg, 'kg'), colour), price: kg === 20 ? price : shelfPrice(price * 0.26), kg,
      specs: { type, location, usage_kg_m2, life_years, colour, pack_kg: kg },
      looks: [{ shape: kg === 20 ? 'pail' : 'tin', colour, label: { brand, title, amount: `${kg} กก.` } }],
    })))),
  ...PLANKS.flatMap(([code, name, type, mm, coverage, rate, specs, colours]) =>
    line({ code, category: 'flooring', unit: 'box', brand: maiLamun, specs }, colours.split(' ').map((colour) => ({
      name: inColour(sized(name, mm, 'mm'), colour), price: shelfPrice(rate * coverage), kg: 17,
      specs: { type, colour, thickness_mm: mm, coverage_m2: coverage, size_cm: type === 'laminate' ? '20x120' : '18x122' },
      looks: [{ shape: 'planks', style: type, colour }, { shape: 'tiledFloor', style: 'wood', colour, size: [20, 100] }],
    })))),
  ...line({ code: 'FLR-UND', category: 'flooring', unit: 'roll', brand: maiLamun }, [[2, 290], [3, 450]].map(([mm, price]) => ({
    name: sized(['Foam underlay', 'โฟมรองพื้นไม้'], mm, 'mm'), price, kg: mm / 2, specs: { type: 'underlay', thickness_mm: mm, coverage_m2: 10 },
    looks: [{ shape: 'roll', style: 'foam', colour: mm === 2 ? 'white' : 'blue' }],
  }))),
  ...([['FLR-SKP', ['PVC skirting', 'บัวพื้น PVC'], 119, 'white oak teak walnut'], ['FLR-SKW', ['Solid wood skirting', 'บัวพื้นไม้จริง'], 329, 'oak teak']] as [string, Pair, number, string][]).flatMap(([code, name, price, colours]) =>
    line({ code, category: 'flooring', unit: 'length', brand: maiLamun }, colours.split(' ').map((colour) => ({
      name: inColour(sized(name, 2.4, 'm'), colour), price, kg: 0.9, specs: { type: 'skirting', colour, length_m: 2.4 },
      looks: [{ shape: 'section', style: 'skirting', colour }],
    })))),
]
