import { BRANDS, type Brand } from '../brands'
import {
  everyPair,
  inColour,
  line,
  shelfPrice,
  sized,
  type Look,
  type Pair,
  type Sample,
} from '../sample'

const { tharaSai, namKhang } = BRANDS

// prettier-ignore
const SANITARY: [code: string, Brand, Pair, type: string, Look['shape'], style: string, price: number, kg: number, colours: string, specs: Record<string, string | number>][] = [
  ['SAN-T2D', tharaSai, ['Two-piece dual-flush toilet', 'โถสุขภัณฑ์สองชิ้น กดคู่'], 'toilet', 'toilet', 'two', 3190, 35, 'white', { material: 'ceramic', flush_l: 4.8, warranty_years: 5 }],
  ['SAN-T2P', tharaSai, ['Two-piece toilet', 'โถสุขภัณฑ์สองชิ้น'], 'toilet', 'toilet', 'two', 2190, 33, 'white cream blue', { material: 'ceramic', flush_l: 6, warranty_years: 2 }],
  ['SAN-T1P', tharaSai, ['One-piece toilet', 'โถสุขภัณฑ์ชิ้นเดียว'], 'toilet', 'toilet', 'one', 4990, 40, 'white cream', { material: 'ceramic', flush_l: 4.8, warranty_years: 5 }],
  ['SAN-T1R', namKhang, ['Rimless one-piece toilet', 'โถสุขภัณฑ์ชิ้นเดียว ไร้ขอบ'], 'toilet', 'toilet', 'one', 8990, 44, 'white black', { material: 'ceramic', flush_l: 3.8, warranty_years: 10 }],
  ['SAN-TWH', namKhang, ['Wall-hung toilet with cistern', 'โถสุขภัณฑ์แขวนผนัง พร้อมหม้อน้ำ'], 'toilet', 'toilet', 'hung', 14900, 38, 'white', { material: 'ceramic', flush_l: 4.5, warranty_years: 10 }],
  ['SAN-BWH', tharaSai, ['Wall-hung basin', 'อ่างล้างหน้าแขวนผนัง'], 'basin', 'basin', 'hung', 690, 10, 'white cream', { material: 'ceramic', size_cm: '42x50', warranty_years: 2 }],
  ['SAN-BPD', tharaSai, ['Pedestal basin', 'อ่างล้างหน้าพร้อมขาตั้ง'], 'basin', 'basin', 'pedestal', 1590, 21, 'white', { material: 'ceramic', size_cm: '45x55', warranty_years: 5 }],
  ['SAN-BOV', tharaSai, ['Oval countertop basin', 'อ่างล้างหน้าวางบนเคาน์เตอร์ ทรงรี'], 'basin', 'basin', 'oval', 1990, 9, 'white black', { material: 'ceramic', size_cm: '34x48', warranty_years: 5 }],
  ['SAN-BRD', namKhang, ['Round countertop basin', 'อ่างล้างหน้าวางบนเคาน์เตอร์ ทรงกลม'], 'basin', 'basin', 'round', 3890, 8, 'white green terracotta', { material: 'ceramic', size_cm: '38x38', warranty_years: 10 }],
  ['SAN-FCL', tharaSai, ['Cold basin tap', 'ก๊อกอ่างล้างหน้า น้ำเย็น'], 'basin_tap', 'tap', 'short', 329, 0.5, 'silver', { material: 'zinc', warranty_years: 1 }],
  ['SAN-FLV', tharaSai, ['Lever basin tap', 'ก๊อกอ่างล้างหน้า ก้านโยก'], 'basin_tap', 'tap', 'lever', 890, 0.8, 'silver black', { material: 'stainless', warranty_years: 5 }],
  ['SAN-FMX', namKhang, ['Tall basin mixer tap', 'ก๊อกผสมอ่างล้างหน้า ทรงสูง'], 'basin_tap', 'tap', 'tall', 2690, 1.6, 'gold black', { material: 'brass', warranty_years: 10 }],
  ['SAN-SHH', tharaSai, ['Hand shower set', 'ชุดฝักบัวสายอ่อน'], 'shower', 'shower', 'hand', 390, 0.6, 'silver white', { material: 'plastic', warranty_years: 1 }],
  ['SAN-SHB', tharaSai, ['Shower with slide rail', 'ชุดฝักบัวพร้อมราวเลื่อน'], 'shower', 'shower', 'rail', 1490, 1.6, 'silver black', { material: 'stainless', warranty_years: 3 }],
  ['SAN-SHR', namKhang, ['Rain shower set', 'ชุดฝักบัวเรนชาวเวอร์'], 'shower', 'shower', 'rain', 5490, 4.2, 'silver black gold', { material: 'brass', warranty_years: 10 }],
  ['SAN-TUB', tharaSai, ['Acrylic bathtub 150 cm', 'อ่างอาบน้ำอะคริลิก 150 ซม.'], 'bathtub', 'bathtub', 'short', 11900, 32, 'white', { material: 'plastic', size_cm: '75x150', warranty_years: 5 }],
  ['SAN-TUF', namKhang, ['Freestanding bathtub 170 cm', 'อ่างอาบน้ำลอยตัว 170 ซม.'], 'bathtub', 'bathtub', 'long', 26900, 48, 'white black', { material: 'plastic', size_cm: '80x170', warranty_years: 10 }],
  ['SAN-SPP', tharaSai, ['Bidet spray', 'สายฉีดชำระ'], 'sprayer', 'shower', 'spray', 179, 0.3, 'white', { material: 'plastic', warranty_years: 1 }],
  ['SAN-SPS', namKhang, ['Stainless bidet spray', 'สายฉีดชำระสเตนเลส'], 'sprayer', 'shower', 'spray', 590, 0.5, 'silver black', { material: 'stainless', warranty_years: 3 }],
  ['SAN-DRN', tharaSai, ['Odour-trap floor drain', 'ตะแกรงกันกลิ่น'], 'drain', 'drain', 'square', 159, 0.2, 'silver', { material: 'stainless', size_cm: '10x10' }],
  ['SAN-DRL', namKhang, ['Linear floor drain', 'ตะแกรงกันกลิ่นแบบยาว'], 'drain', 'drain', 'linear', 790, 0.9, 'silver black', { material: 'stainless', size_cm: '10x30' }],
  ['SAN-MRS', tharaSai, ['Bathroom mirror', 'กระจกเงาห้องน้ำ'], 'mirror', 'mirror', 'square', 490, 4, 'silver', { material: 'glass', size_cm: '45x60' }],
  ['SAN-MRR', namKhang, ['Round framed mirror', 'กระจกเงาทรงกลม มีกรอบ'], 'mirror', 'mirror', 'round', 1690, 5, 'black gold', { material: 'glass', size_cm: '60x60' }],
  ['SAN-SK1', tharaSai, ['Single-bowl kitchen sink', 'อ่างล้างจาน 1 หลุม มีที่พัก'], 'sink', 'sink', 'single', 1190, 4, 'silver', { material: 'stainless', size_cm: '50x80', warranty_years: 5 }],
  ['SAN-SK2', namKhang, ['Double-bowl kitchen sink', 'อ่างล้างจาน 2 หลุม'], 'sink', 'sink', 'double', 3990, 7, 'silver black', { material: 'stainless', size_cm: '50x80', warranty_years: 10 }],
  ['SAN-KTP', tharaSai, ['Swan-neck kitchen tap', 'ก๊อกอ่างล้างจาน คอสูง'], 'sink_tap', 'tap', 'swan', 690, 0.9, 'silver', { material: 'stainless', warranty_years: 3 }],
  ['SAN-KTM', namKhang, ['Kitchen mixer tap', 'ก๊อกผสมอ่างล้างจาน'], 'sink_tap', 'tap', 'swan', 2290, 1.5, 'black gold', { material: 'brass', warranty_years: 10 }],
]

/** Trade size, outside diameter in mm, and the price of class 8.5. */
// prettier-ignore
const BORES: [string, number, number][] = [['1/2', 22, 44], ['3/4', 26, 55], ['1', 34, 73], ['2', 60, 185], ['3', 89, 410], ['4', 114, 660]]
const CLASS_PRICE: Record<number, number> = { 5: 0.68, 8.5: 1, 13.5: 1.35 }

// prettier-ignore
const FITTINGS: [code: string, Pair, type: string, style: string, share: number][] = [
  ['PLB-ELB', ['PVC elbow', 'ข้องอ PVC'], 'fitting', 'elbow', 0.13],
  ['PLB-TEE', ['PVC tee', 'ข้อต่อสามทาง PVC'], 'fitting', 'tee', 0.18],
  ['PLB-CPL', ['PVC coupling', 'ข้อต่อตรง PVC'], 'fitting', 'coupling', 0.1],
  ['PLB-VLV', ['PVC ball valve', 'บอลวาล์ว PVC'], 'valve', 'valve', 0.95],
]

// prettier-ignore
const TANKS: [code: string, Pair, type: string, style: string, material: string, colour: string, years: number, [litres: number, price: number][]][] = [
  ['PLB-TPE', ['Water tank', 'ถังเก็บน้ำบนดิน'], 'tank', 'ribbed', 'plastic', 'blue', 10, [[1000, 2690], [500, 1790], [2000, 5290]]],
  ['PLB-TGR', ['Algae-proof water tank', 'ถังเก็บน้ำกันตะไคร่ ลายแกรนิต'], 'tank', 'ribbed', 'plastic', 'beige', 20, [[1000, 4990], [2000, 8990]]],
  ['PLB-TSS', ['Stainless water tank', 'ถังเก็บน้ำสเตนเลส'], 'tank', 'legs', 'stainless', 'silver', 15, [[1000, 9890]]],
  ['PLB-SEP', ['Septic tank', 'ถังบำบัดน้ำเสีย'], 'septic', 'septic', 'plastic', 'black', 10, [[600, 3690], [1000, 4790], [1600, 7290], [2000, 8790]]],
]

// prettier-ignore
export const WATER: Sample[] = [
  ...SANITARY.flatMap(([code, brand, name, type, shape, style, price, kg, colours, specs]) =>
    line({ code, category: 'sanitary', unit: ['toilet', 'shower'].includes(shape) ? 'set' : 'piece', brand, specs },
      colours.split(' ').map((colour, index) => ({ name: inColour(name, colour), price: index ? shelfPrice(price * 1.1) : price, kg, specs: { type, colour }, looks: [{ shape, style, colour }] })))),
  ...line({ code: 'PLB-PVC', category: 'plumbing', unit: 'length', brand: tharaSai }, everyPair([8.5, 13.5, 5], BORES, (pipe_class, [bore, mm, price]) => ({
    name: [`Blue PVC pipe ${bore} inch, class ${pipe_class}, 4 m`, `ท่อ PVC สีฟ้า ${bore} นิ้ว ชั้น ${pipe_class} ยาว 4 ม.`], price: shelfPrice(price * CLASS_PRICE[pipe_class]), kg: Math.round(price * CLASS_PRICE[pipe_class] / 6) / 10,
    specs: { type: 'pipe', material: 'pvc', colour: 'blue', pipe_size: bore, pipe_class, length_m: 4, tis: 'yes' }, looks: [{ shape: 'pipes', colour: 'pvc', size: [mm] }],
  }))),
  ...line({ code: 'PLB-PPR', category: 'plumbing', unit: 'length', brand: namKhang }, BORES.slice(0, 3).map(([bore, mm, price]) => ({
    name: sized(sized(['PP-R hot water pipe', 'ท่อน้ำร้อน PP-R'], bore, 'inch'), 4, 'm'), price: shelfPrice(price * 3.4), kg: 1,
    specs: { type: 'pipe', material: 'ppr', colour: 'green', pipe_size: bore, length_m: 4 }, looks: [{ shape: 'pipes', colour: 'green', size: [mm] }],
  }))),
  ...FITTINGS.flatMap(([code, name, type, style, share]) =>
    line({ code, category: 'plumbing', unit: 'piece', brand: tharaSai }, BORES.slice(0, 4).map(([bore, mm, price]) => ({
      name: sized(name, bore, 'inch'), price: shelfPrice(price * share), kg: mm / 400, specs: { type, material: 'pvc', pipe_size: bore, pipe_class: 13.5 }, looks: [{ shape: 'fitting', style, colour: 'pvc' }],
    })))),
  ...TANKS.flatMap(([code, name, type, style, material, colour, warranty_years, variants]) =>
    line({ code, category: 'plumbing', unit: 'piece', brand: namKhang }, variants.map(([litres, price]) => ({
      name: sized(name, litres, 'L'), price, kg: litres / 40, specs: { type, material, colour, warranty_years, capacity_l: litres }, looks: [{ shape: 'tank', style, colour, size: [litres] }],
    })))),
  ...([['PLB-PAU', ['Automatic water pump', 'ปั๊มน้ำอัตโนมัติ'], 'round', 'yellow', 2290], ['PLB-PCP', ['Constant-pressure water pump', 'ปั๊มน้ำแรงดันคงที่'], 'square', 'navy', 4290]] as [string, Pair, string, string, number][]).flatMap(([code, name, style, colour, base]) =>
    line({ code, category: 'plumbing', unit: 'piece', brand: tharaSai }, [150, 250, 350].map((watts) => ({
      name: sized(name, watts, 'W'), price: base + watts * 12, kg: 12, specs: { type: 'pump', watts, warranty_years: 5, tis: 'yes' }, looks: [{ shape: 'pump', style, colour }],
    })))),
]
