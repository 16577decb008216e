import {
  DESIGN_FEATURES,
  DESIGN_WORDS,
  Exact,
  IDEA_STYLES,
  readTypedNumber,
  toBaht,
  type DesignFeature,
  type IdeaCategory,
  type IdeaFilters,
  type IdeaStyle,
} from '@saoek/domain'
import { foldText, Lexicon } from './search'

export const IDEA_LEXICON = new Lexicon([
  ['pool', 'swimming pool', 'สระว่ายน้ำ', 'สระน้ำ'],
  ['kitchen', 'ครัว', 'ห้องครัว'],
  ['living room', 'living', 'ห้องนั่งเล่น', 'ห้องรับแขก'],
  ['courtyard', 'court', 'คอร์ต', 'คอร์ท'],
  ['gable', 'gable roof', 'จั่ว', 'หลังคาจั่ว', 'ทรงจั่ว'],
  ['hip roof', 'ปั้นหยา', 'หลังคาปั้นหยา', 'ทรงปั้นหยา'],
  ['shed roof', 'เพิงหมาแหงน', 'หลังคาเพิงหมาแหงน'],
  ['flat roof', 'หลังคาแบน', 'ทรงกล่อง'],
])

/** What a typed search asks for. Unlike the filters, it means its room counts exactly. */
export interface IdeaWish extends Pick<
  IdeaFilters,
  'category' | 'style' | 'storeys' | 'parking' | 'features' | 'maxCostTHB'
> {
  exactBedrooms?: number
  exactBathrooms?: number
  /** The words that named none of these. */
  rest: string
}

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

const COUNTED = {
  exactBedrooms: `${COUNT}[ -]?(?:bed(?:room)?s?\\b|br\\b|(?:ห้อง)?นอน)|ห้องนอน ?${COUNT} ?ห้อง(?!น)`,
  exactBathrooms: `${COUNT}[ -]?(?:bath(?:room)?s?\\b|(?:ห้อง)?น้ำ)|ห้องน้ำ ?${COUNT} ?ห้อง`,
  storeys: `(?:ชั้นเดียว)|${COUNT}[ -]?(?:stor(?:eys?|y|ies)|floors?|levels?|ชั้น)`,
  parking: `${COUNT}[ -]?cars?\\b|(?:(?:ที่)?จอดรถ(?:ได้)? ?)?${COUNT} ?คัน`,
}

const LIMIT = '(?:under|below|budget|up to|งบ(?:ประมาณ)?(?:ไม่เกิน)?|ราคา(?:ไม่เกิน)?|ไม่เกิน|ต่ำกว่า) ?฿?'
const FIGURE = `(\\d[\\d,.]{0,11}|${COUNT_WORDS.join('|')})`
const BUDGETS = [
  // "ล้านห้า" is a million and five tenths.
  `(?:${LIMIT})?${FIGURE}? ?(ล้าน(?!นา)|million)${COUNT}?`,
  `(?:${LIMIT})?${FIGURE} ?(แสน)${COUNT}?`,
  `${LIMIT}${FIGURE} ?([mk])(?![a-z2²])`,
  `${LIMIT}(\\d[\\d,]{4,11})`,
]

const OTHER_NAMES: Partial<Record<DesignFeature | IdeaStyle, string>> = {
  ground_floor_bedroom: 'ground floor bedroom|elder(?:s|ly)?|ผู้สูงอายุ',
  home_office: 'office|โฮมออฟฟิศ',
  raised_floor: 'raised|stilts?|ใต้ถุน(?:สูง)?|ยกพื้นสูง',
  narrow_plot: 'narrow(?: plot)?',
  thai_contemporary: 'thai(?: contemporary)?|ทรงไทย|ไทยร่วมสมัย',
  modern: 'โมเดิล|โมเดิน',
  minimal: 'minimalist',
  tropical: 'ทรอปิคัล|ทรอปิคอ',
  nordic: 'scandinavian|นอร์ดิค',
  japanese: 'muji|มูจิ',
  loft: 'industrial|ลอฟต์',
}

const CATEGORIES: [IdeaCategory, string][] = [
  ['garden', 'gardens?(?! (?:house|home))|(?<!บ้าน)(?:จัด)?สวน(?:(?:หน้า|หลัง|ข้าง)บ้าน)?'],
  ['bathroom', 'bathrooms?|ห้องน้ำ'],
  ['garage', 'garages?|carports?|โรง(?:จอด)?รถ|ที่จอดรถ'],
]
const HOUSE = '\\b(?:houses?|homes?)\\b|(?<!หน้า|หลัง|ข้าง)บ้าน'
const FILLER =
  /\b(?:a|an|the|with|and|for|on|in|of|style|ideas?|designs?|plans?|baht)\b|แบบ|สไตล์|ไอเดีย|พร้อม|สำหรับ|และ|บาท|(?<![ก-๙])มี(?![ก-๙])/g

function numberIn(typed: string | undefined): Exact {
  if (!typed) return new Exact(1)
  return new Exact(
    readTypedNumber(typed) ??
      COUNT_WORDS.findIndex((words) => words.split('|').includes(typed)) + 1,
  )
}

/** Reads "บ้านชั้นเดียว 3 ห้องนอน" or "modern house under 2.5 million". */
export function readIdeaWish(typed: string): IdeaWish {
  const wish: IdeaWish = { rest: foldText(typed) }

  function take(pattern: string): RegExpMatchArray | null {
    const found = wish.rest.match(pattern)
    if (found) wish.rest = wish.rest.replace(new RegExp(pattern), ' ')
    return found
  }

  function takeNamed(name: DesignFeature | IdeaStyle): boolean {
    const labels = Object.values(DESIGN_WORDS).map(({ features, styles }) =>
      ({ ...features, ...styles })[name].toLowerCase(),
    )
    const found = [OTHER_NAMES[name] ?? [], labels]
      .flat()
      .flatMap((pattern) => wish.rest.match(pattern) ?? [])
    return found.length > 0 && !!take(found.sort((a, b) => b.length - a.length)[0])
  }

  for (const [field, pattern] of Object.entries(COUNTED)) {
    const found = take(pattern)
    if (found) wish[field as keyof typeof COUNTED] = numberIn(found[1] ?? found[2]).toNumber()
  }
  const budget = BUDGETS.reduce<RegExpMatchArray | null>(
    (found, pattern) => found ?? take(pattern),
    null,
  )
  if (budget) {
    const [, figure, unit, tenths] = budget
    wish.maxCostTHB = toBaht(
      numberIn(figure)
        .plus(tenths ? numberIn(tenths).dividedBy(10) : 0)
        .times(UNITS[unit] ?? 1),
    )
  }
  wish.features = DESIGN_FEATURES.filter(takeNamed)
  // Backwards, so that "Thai contemporary" is tried before "contemporary".
  wish.style = IDEA_STYLES.findLast(takeNamed)
  wish.category =
    take(HOUSE) || wish.storeys || wish.exactBedrooms
      ? 'house'
      : CATEGORIES.find(([, pattern]) => take(pattern))?.[0]
  return { ...wish, rest: wish.rest.replace(FILLER, ' ').trim() }
}
