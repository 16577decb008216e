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

const { phaKraeng, khunKhao, dinFai, lekPhupha, khlueapKaeo } = BRANDS

// prettier-ignore
const BAGS: [code: string, Brand, Pair, paper: string, packs: [kg: number, price: number][], specs: Record<string, string | number>][] = [
  ['CEM-POR', phaKraeng, ['Portland cement', 'ปูนซีเมนต์ปอร์ตแลนด์'], 'oak', [[50, 175]], { type: 'portland' }],
  ['CEM-HYD', khunKhao, ['Hydraulic cement', 'ปูนซีเมนต์ไฮดรอลิก'], 'oak', [[50, 162], [40, 135]], { type: 'portland' }],
  ['CEM-MIX', phaKraeng, ['Mixed cement', 'ปูนซีเมนต์ผสม'], 'beige', [[50, 142], [40, 120]], { type: 'mixed' }],
  ['CEM-WHT', khunKhao, ['White cement', 'ปูนซีเมนต์ขาว'], 'white', [[40, 389], [20, 215]], { type: 'mixed', colour: 'white' }],
  ['CEM-MOR', phaKraeng, ['Masonry mortar', 'ปูนก่อสำเร็จรูป'], 'cream', [[50, 92]], { type: 'mortar', base: 'brick', usage_kg_m2: 25 }],
  ['CEM-MOK', khunKhao, ['General mortar', 'ปูนก่อทั่วไป'], 'beige', [[50, 85]], { type: 'mortar', base: 'brick', usage_kg_m2: 25 }],
  ['CEM-MAA', phaKraeng, ['AAC thin-bed mortar', 'ปูนก่ออิฐมวลเบา'], 'white', [[50, 185]], { type: 'mortar', base: 'aac', usage_kg_m2: 2 }],
  ['CEM-MAK', khunKhao, ['AAC jointing mortar', 'ปูนก่อบล็อกมวลเบา'], 'cream', [[50, 165]], { type: 'mortar', base: 'aac', usage_kg_m2: 2 }],
  ['CEM-REN', phaKraeng, ['General render', 'ปูนฉาบทั่วไป'], 'oak', [[50, 98]], { type: 'render', base: 'brick', coverage_m2: 2.8 }],
  ['CEM-RFN', khunKhao, ['Fine render', 'ปูนฉาบละเอียด'], 'white', [[50, 118]], { type: 'render', base: 'brick', coverage_m2: 2.8 }],
  ['CEM-RAK', khunKhao, ['AAC render', 'ปูนฉาบอิฐมวลเบา'], 'beige', [[50, 109]], { type: 'render', base: 'aac', coverage_m2: 2.8 }],
  ['CEM-RAA', phaKraeng, ['Smooth AAC render', 'ปูนฉาบอิฐมวลเบา เนื้อเนียน'], 'cream', [[50, 125]], { type: 'render', base: 'aac', coverage_m2: 2.8 }],
  ['CEM-RAP', phaKraeng, ['Crack-resistant AAC render', 'ปูนฉาบอิฐมวลเบา กันร้าว'], 'silver', [[50, 159]], { type: 'render', base: 'aac', coverage_m2: 2.8 }],
  ['CEM-SKW', khunKhao, ['White skim coat', 'สกิมโค้ท สีขาว'], 'white', [[20, 265], [5, 89]], { type: 'skim', colour: 'white', usage_kg_m2: 1.2 }],
  ['CEM-SKG', phaKraeng, ['Grey skim coat', 'สกิมโค้ท สีเทา'], 'grey', [[20, 235]], { type: 'skim', colour: 'grey', usage_kg_m2: 1.2 }],
  ['CEM-SCR', phaKraeng, ['Floor screed', 'ปูนเทปรับพื้น'], 'beige', [[50, 95]], { type: 'screed', coverage_m2: 0.8 }],
]

// prettier-ignore
const BLOCKS: [code: string, Brand, Pair, type: string, style: string, size: string, [mm: number, price: number, kg: number][], specs: Record<string, string | number>][] = [
  ['BLK-AG2', khunKhao, ['AAC block G2', 'อิฐมวลเบา G2'], 'aac', 'aac', '20x60', [[75, 20, 5.5], [100, 27, 7.3], [125, 35, 9.2]], { aac_class: 'G2', tis: 'yes' }],
  ['BLK-AG4', phaKraeng, ['AAC block G4', 'อิฐมวลเบา G4'], 'aac', 'aac', '20x60', [[75, 25, 6.4], [100, 33, 8.5], [150, 52, 12.8], [200, 69, 17]], { aac_class: 'G4', tis: 'yes' }],
  ['BLK-CON', khunKhao, ['Hollow concrete block', 'อิฐบล็อก'], 'block', 'hollow', '19x39', [[70, 7, 6.5], [90, 10, 8], [140, 17, 12]], { coverage_m2: 0.08 }],
  ['BLK-RED', dinFai, ['Solid clay brick', 'อิฐมอญตัน'], 'brick', 'brick', '3.5x16', [[70, 2.25, 0.6]], { coverage_m2: 0.00725 }],
  ['BLK-RE2', dinFai, ['Two-hole clay brick', 'อิฐมอญ 2 รู'], 'brick', 'cored', '3.5x16', [[70, 1.5, 0.45]], { coverage_m2: 0.00725 }],
]

// prettier-ignore
const SECTIONS: [code: string, Pair, type: string, material: string, sections: string[], walls: number[]][] = [
  ['STL-GTB', ['Galvanised steel tube', 'เหล็กกล่องกัลวาไนซ์'], 'tube', 'galvanised', ['25x25', '50x25', '50x50', '100x50'], [1.2, 1.8]],
  ['STL-BTB', ['Black steel tube', 'เหล็กกล่องดำ'], 'tube', 'steel', ['50x50', '100x50'], [2.3]],
  ['STL-CHN', ['Steel C channel', 'เหล็กตัวซี'], 'channel', 'galvanised', ['75x45', '100x50'], [1.6, 2.3]],
  ['STL-ANG', ['Steel angle bar', 'เหล็กฉาก'], 'angle', 'steel', ['25x25', '40x40', '50x50'], [3]],
]
const GIRTH: Record<string, number> = { tube: 2, channel: 1.5, angle: 1 }

// prettier-ignore
export const STRUCTURE: Sample[] = [
  ...BAGS.flatMap(([code, brand, title, colour, packs, specs]) =>
    line({ code, category: 'cement', unit: 'bag', brand, specs }, packs.map(([kg, price]) => ({
      name: sized(title, kg, 'kg'), price, kg, specs: { pack_kg: kg, tis: 'yes' },
      looks: [{ shape: 'bag', colour, label: { brand, title, amount: `${kg} กก.` } }],
    })))),
  ...BLOCKS.flatMap(([code, brand, name, type, style, size, variants, specs]) =>
    line({ code, category: 'blocks', unit: 'block', brand, specs }, variants.map(([mm, price, kg]) => ({
      name: sized(name, `${size}×${mm / 10}`, 'cm'), price, kg, specs: { type, size_cm: size, thickness_mm: mm },
      looks: [{ shape: 'block', style, size: [...sidesOf(size), mm / 10] }],
    })))),
  ...line({ code: 'BLK-BRZ', category: 'blocks', unit: 'block', brand: dinFai }, ['grey', 'white', 'terracotta'].map((colour) => ({
    name: inColour(sized(['Breeze block', 'บล็อกช่องลม'], '19x19', 'cm'), colour), price: colour === 'grey' ? 24 : 39, kg: 3.4,
    specs: { type: 'breeze', colour, size_cm: '19x19', thickness_mm: 90, coverage_m2: 0.04 }, looks: [{ shape: 'screenBlock', colour }],
  }))),
  ...line({ code: 'BLK-GLS', category: 'blocks', unit: 'block', brand: khlueapKaeo }, ['clear', 'blue'].map((colour) => ({
    name: inColour(sized(['Glass block', 'บล็อกแก้ว'], '19x19', 'cm'), colour), price: colour === 'clear' ? 49 : 79, kg: 2.3,
    specs: { type: 'glass_block', colour, size_cm: '19x19', thickness_mm: 80, coverage_m2: 0.04 }, looks: [{ shape: 'screenBlock', style: 'glass', colour }],
  }))),
  ...line({ code: 'CON-RMX', category: 'concrete', unit: 'half_m3', brand: phaKraeng }, [[180, 940], [210, 990], [240, 1050], [280, 1140], [320, 1260]].map(([ksc, price]) => ({
    name: [`Ready-mix concrete ${ksc} ksc`, `คอนกรีตผสมเสร็จ ${ksc} ksc`], price, kg: 1200, specs: { type: 'ready_mix', strength_ksc: ksc, volume_m3: 0.5 },
    looks: [{ shape: 'mixer', colour: 'navy' }],
  }))),
  ...line({ code: 'CON-DRY', category: 'concrete', unit: 'bag', brand: khunKhao }, [{
    name: ['Dry-mix concrete 240 ksc 50 kg', 'คอนกรีตแห้ง 240 ksc 50 กก.'], price: 105, kg: 50, specs: { type: 'dry_mix', strength_ksc: 240, volume_m3: 0.022, pack_kg: 50 },
    looks: [{ shape: 'bag', colour: 'grey', label: { brand: khunKhao, title: ['Dry-mix concrete', 'คอนกรีตแห้ง'], amount: '50 กก.' } }],
  }]),
  ...([['CON-SCO', 'Coarse sand', 'ทรายหยาบ', 'sand', 'oak', 290], ['CON-SFI', 'Fine sand', 'ทรายละเอียด', 'sand', 'beige', 330], ['CON-SFL', 'Fill sand', 'ทรายถม', 'sand', 'teak', 210], ['CON-ST1', 'Crushed stone no. 1', 'หินก่อสร้าง เบอร์ 1', 'stone', 'grey', 350], ['CON-ST0', 'Crushed road base', 'หินคลุก', 'stone', 'beige', 260]] as const).flatMap(([code, en, th, type, colour, price]) =>
    line({ code, category: 'concrete', unit: 'half_m3', brand: khunKhao }, [{ name: [en, th], price, kg: 750, specs: { type, volume_m3: 0.5 }, looks: [{ shape: 'heap', style: type, colour }] }])),
  ...([['STL-DB', ['Deformed rebar DB', 'เหล็กเส้นข้ออ้อย DB'], 'SD40', [12, 10, 16, 20, 25]], ['STL-RB', ['Round rebar RB', 'เหล็กเส้นกลม RB'], 'SR24', [6, 9, 12]]] as [string, Pair, string, number[]][]).flatMap(([code, [en, th], grade, diameters]) =>
    line({ code, category: 'steel', unit: 'length', brand: lekPhupha }, diameters.map((mm) => {
      const kg = Math.round(mm * mm * 6.165) / 100
      return { name: sized([en + mm, th + mm], 10, 'm'), price: shelfPrice(kg * 24.5), kg, specs: { type: 'rebar', grade, diameter_mm: mm, length_m: 10, material: 'steel', tis: 'yes' }, looks: [{ shape: 'rebar', style: grade, size: [mm] }] }
    }))),
  ...SECTIONS.flatMap(([code, name, type, material, sections, walls]) =>
    line({ code, category: 'steel', unit: 'length', brand: lekPhupha }, everyPair(sections, walls, (section, wall) => {
      const size = sidesOf(section)
      const kg = Math.round((size[0] + size[1]) * GIRTH[type] * wall * 0.46) / 10
      return {
        name: sized(sized(name, `${section}×${wall}`, 'mm'), 6, 'm'), price: shelfPrice(kg * (material === 'steel' ? 29 : 34)), kg,
        specs: { type, material, section_mm: section, thickness_mm: wall, length_m: 6 },
        looks: [{ shape: 'section', style: type, colour: material === 'steel' ? 'charcoal' : 'silver', size }],
      }
    }))),
  ...line({ code: 'STL-MSH', category: 'steel', unit: 'sheet', brand: lekPhupha }, [[4, 329, 10], [6, 699, 22]].map(([mm, price, kg]) => ({
    name: sized(sized(['Wire mesh', 'ตะแกรงไวร์เมช'], mm, 'mm'), '2x5', 'm'), price, kg, specs: { type: 'mesh', diameter_mm: mm, coverage_m2: 10, material: 'steel' }, looks: [{ shape: 'mesh' }],
  }))),
]
