import { LIGHT_COLOURS } from '@saoek/domain'
import { BRANDS } from '../brands'
import { everyPair, inColour, line, sized, type Pair, type Sample } from '../sample'

const shelf = { category: 'electrical', brand: BRANDS.hingHoi, specs: { tis: 'yes' } }

// prettier-ignore
const LAMPS: [code: string, Pair, type: 'downlight' | 'bulb', style: string, years: number, [watts: number, price: number][]][] = [
  ['ELC-DLR', ['Round LED downlight', 'โคมดาวน์ไลท์ LED กลม'], 'downlight', 'round', 1, [[9, 79], [15, 129]]],
  ['ELC-DLS', ['Square LED downlight', 'โคมดาวน์ไลท์ LED เหลี่ยม'], 'downlight', 'square', 2, [[12, 189]]],
  ['ELC-DLC', ['Surface LED downlight', 'โคมดาวน์ไลท์ LED ติดลอย'], 'downlight', 'can', 3, [[12, 399]]],
  ['ELC-BLB', ['LED bulb E27', 'หลอดไฟ LED ขั้ว E27'], 'bulb', 'globe', 1, [[7, 45], [13, 85]]],
]

// prettier-ignore
const PLATES: [code: string, type: string, [...Pair, gangs: number, price: number][]][] = [
  ['ELC-SWT', 'switch', [['Light switch, 1 gang', 'สวิตช์ไฟ 1 ช่อง', 1, 59], ['Light switch, 2 gang', 'สวิตช์ไฟ 2 ช่อง', 2, 95], ['Light switch, 3 gang', 'สวิตช์ไฟ 3 ช่อง', 3, 129]]],
  ['ELC-SOC', 'socket', [['Twin earthed socket', 'เต้ารับคู่ มีกราวด์', 2, 149], ['Single earthed socket', 'เต้ารับเดี่ยว มีกราวด์', 1, 89]]],
]

// prettier-ignore
export const ELECTRICAL: Sample[] = [
  ...line({ ...shelf, code: 'ELC-THW', unit: 'roll' }, everyPair([[2.5, 1190], [1.5, 760], [4, 1850]], ['brown', 'blue', 'green'], ([mm2, price], colour) => ({
    name: inColour([`THW wire ${mm2} mm² 100 m`, `สายไฟ THW ${mm2} ตร.มม. 100 ม.`], colour), price, kg: mm2 * 1.25,
    specs: { type: 'wire', colour, wire_mm2: mm2, length_m: 100 }, looks: [{ shape: 'coil', colour }],
  }))),
  ...line({ ...shelf, code: 'ELC-VAF', unit: 'roll' }, [[1.5, 990], [2.5, 1490]].map(([mm2, price]) => ({
    name: [`VAF twin wire ${mm2} mm² 50 m`, `สายไฟคู่ VAF ${mm2} ตร.มม. 50 ม.`], price, kg: mm2 * 2,
    specs: { type: 'wire', colour: 'white', wire_mm2: mm2, length_m: 50 }, looks: [{ shape: 'coil', colour: 'white' }],
  }))),
  ...LAMPS.flatMap(([code, name, type, style, warranty_years, powers]) =>
    line({ ...shelf, code, unit: 'piece' }, everyPair(powers, ['daylight', 'warm'], ([watts, price], light) => {
      const [en, th] = sized(name, watts, 'W')
      return {
        name: [`${en}, ${LIGHT_COLOURS[light].en.toLowerCase()}`, `${th} แสง${LIGHT_COLOURS[light].th}`], price, kg: 0.2,
        specs: { type, watts, light, warranty_years, lumens: watts * (light === 'warm' ? 85 : 90) }, looks: [{ shape: 'lamp', style, colour: light }],
      }
    }))),
  ...PLATES.flatMap(([code, type, variants]) =>
    line({ ...shelf, code, unit: 'set' }, everyPair(variants, ['white', 'charcoal'], ([en, th, gangs, price], colour) => ({
      name: inColour([en, th], colour), price: colour === 'white' ? price : price + 30, kg: 0.1, specs: { type, colour }, looks: [{ shape: 'plate', style: type, colour, size: [gangs] }],
    })))),
  ...line({ ...shelf, code: 'ELC-CSU', unit: 'set' }, [[6, 2190], [10, 3190], [14, 4290]].map(([ways, price]) => ({
    name: [`Consumer unit with RCBO, ${ways} ways`, `ตู้ไฟคอนซูมเมอร์ พร้อมเบรกเกอร์กันดูด ${ways} ช่อง`], price, kg: 3, specs: { type: 'consumer_unit', warranty_years: 5 }, looks: [{ shape: 'consumerUnit', size: [ways] }],
  }))),
  ...line({ ...shelf, code: 'ELC-CDT', unit: 'length' }, everyPair([[20, 42], [25, 62]], ['white', 'yellow'], ([mm, price], colour) => ({
    name: inColour(sized(['Electrical conduit', 'ท่อร้อยสายไฟ'], mm, 'mm'), colour), price, kg: 0.5, specs: { type: 'conduit', colour, diameter_mm: mm, length_m: 2.9 }, looks: [{ shape: 'pipes', colour, size: [22] }],
  }))),
]
