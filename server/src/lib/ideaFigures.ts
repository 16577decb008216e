import {
  deedAreaToM2,
  Exact,
  landAreaM2,
  readTypedNumber,
  toBaht,
  type IdeaFilters,
} from '@saoek/domain'

/** The figures in a typed search. Unlike the filters, it means its room counts exactly. */
export interface IdeaFigures extends Pick<
  IdeaFilters,
  | 'bedrooms'
  | 'storeys'
  | 'parking'
  | 'maxCostTHB'
  | `${'min' | 'max' | 'plot'}AreaM2`
  | `plot${'Width' | 'Depth'}M`
> {
  exactBedrooms?: number
  exactBathrooms?: number
}

/** Takes the first match of a pattern out of the search. */
type Take = (pattern: string) => RegExpMatchArray | null

const COUNT_WORDS = [
  'one|single|หนึ่ง',
  'two|double|สอง',
  'three|สาม',
  'four|สี่',
  'five|ห้า',
  'six|หก',
  'seven|เจ็ด',
  'eight|แปด',
  'nine|เก้า',
]
const COUNT = `(\\d{1,2}|${COUNT_WORDS.join('|')})`
const UNITS: Record<string, number> = { ล้าน: 1e6, million: 1e6, แสน: 1e5, m: 1e6, k: 1e3 }

const BEDROOMS = '[ -]?(?:bed(?:room)?s?\\b|br\\b|(?:ห้อง)?นอน)'
const COUNTED = {
  bedrooms: `(?:at least|อย่างน้อย) ?${COUNT}${BEDROOMS}|${COUNT}(?:\\+${BEDROOMS}|${BEDROOMS} ?(?:ขึ้นไป|or more))`,
  exactBedrooms: `${COUNT}${BEDROOMS}|ห้องนอน ?${COUNT} ?ห้อง(?!น)`,
  exactBathrooms: `${COUNT}[ -]?(?:bath(?:room)?s?\\b|(?:ห้อง)?น้ำ)|ห้องน้ำ ?${COUNT} ?ห้อง`,
  storeys: `ชั้นเดียว|bungalows?|${COUNT}[ -]?(?:stor(?:eys?|y|ies)|floors?|levels?|ชั้น)`,
  parking: `${COUNT}[ -]?cars?\\b|(?:(?:ที่)?(?<!โรง)จอดรถ(?:ได้)? ?)?${COUNT} ?คัน`,
}

const LIMIT =
  '(?:under|below|less than|budget|up to|งบ(?:ประมาณ)?(?:ไม่เกิน)?|ราคา(?:ไม่เกิน)?|ไม่เกิน|ต่ำกว่า) ?฿?'
const FIGURE = `(\\d[\\d,.]{0,11}|${COUNT_WORDS.join('|')})`
const TENTHS = `(?: ?(ครึ่ง|${COUNT})(?!\\d)(?: ?แสน| ?หมื่น)?)?`
const BUDGETS = [
  // "ล้านห้า" is a million and five tenths.
  `(?:${LIMIT})?${FIGURE}? ?(ล้าน(?!นา)|million)${TENTHS}`,
  `(?:${LIMIT})?${FIGURE} ?(แสน)${TENTHS}`,
  `${LIMIT}${FIGURE} ?([mk])(?![a-z2²])`,
  `${FIGURE} ?([mk]) ?(?:baht|บาท)`,
  `${LIMIT}(\\d[\\d,]{4,11})`,
]

const LENGTH = '(\\d{1,4}(?:\\.\\d{1,2})?)'
const LAND = '(?:ที่ดิน|land|plot)'
const SIDES = `${LENGTH}x${LENGTH} ?(?:m\\b|ม\\.|เมตร)?`
const SQUARE_METRES = '(?:m2|sq\\.? ?m\\b|square met(?:re|er)s?|ตร\\.? ?ม\\.?|ตารางเมตร)'
const PLOT_SIDES = `${LAND} ?${SIDES}|${SIDES} ?${LAND}`
const PLOT_AREA = `${LAND}? ?${LENGTH} ?(?:(?:sq\\.?|square) ?wah?|ตร\\.? ?วา?\\.?|ตารางวา)(?: ${LAND})?|${LAND} ?${LENGTH} ?${SQUARE_METRES}|${LENGTH} ?${SQUARE_METRES} (?:land|plot)`
const FLOOR_AREA = `(?:พื้นที่(?:ใช้สอย)? ?)?(?:(${LIMIT})|(over|at least|มากกว่า|อย่างน้อย) ?)?${LENGTH} ?${SQUARE_METRES}( ?ขึ้นไป)?`
/** "150 m²" finds areas within this share of it. */
const AREA_MARGIN = 0.15

function numberIn(typed: string | undefined): Exact {
  if (!typed) return new Exact(1)
  return new Exact(
    readTypedNumber(typed) ??
      COUNT_WORDS.findIndex((words) => words.split('|').includes(typed)) + 1,
  )
}

function plotIn(take: Take): IdeaFigures {
  const [plotWidthM, plotDepthM] = take(PLOT_SIDES)?.slice(1).filter(Boolean).map(Number) ?? []
  if (plotWidthM && plotDepthM)
    return { plotWidthM, plotDepthM, plotAreaM2: landAreaM2({ plotWidthM, plotDepthM }) }
  const [found, wah, ...metres] = take(PLOT_AREA) ?? []
  if (!found) return {}
  return {
    plotAreaM2: wah
      ? deedAreaToM2({ rai: 0, ngan: 0, squareWah: Number(wah) })
      : Number(metres.find(Boolean)),
  }
}

function floorAreaIn(take: Take): IdeaFigures {
  const [found, atMost, atLeast, figure, orMore] = take(FLOOR_AREA) ?? []
  const area = Number(figure)
  if (!found) return {}
  if (atMost) return { maxAreaM2: area }
  if (atLeast || orMore) return { minAreaM2: area }
  const margin = Math.ceil(area * AREA_MARGIN)
  return { minAreaM2: area - margin, maxAreaM2: area + margin }
}

function budgetIn(take: Take): IdeaFigures {
  for (const pattern of BUDGETS) {
    const [found, figure, unit, tenths] = take(pattern) ?? []
    if (!found) continue
    const fraction = tenths ? `0.${tenths === 'ครึ่ง' ? 5 : numberIn(tenths)}` : 0
    return {
      maxCostTHB: toBaht(
        numberIn(figure)
          .plus(fraction)
          .times(UNITS[unit] ?? 1),
      ),
    }
  }
  return {}
}

export function takeFigures(take: Take): IdeaFigures {
  const counts: IdeaFigures = {}
  for (const [field, pattern] of Object.entries(COUNTED)) {
    const found = take(pattern)
    if (found) counts[field as keyof typeof COUNTED] = numberIn(found[1] ?? found[2]).toNumber()
  }
  // The budget comes last, since its figures need no unit.
  return { ...counts, ...plotIn(take), ...floorAreaIn(take), ...budgetIn(take) }
}
