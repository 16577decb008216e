import {
  DESIGN_FEATURES,
  DESIGN_WORDS,
  IDEA_STYLES,
  type DesignFeature,
  type IdeaCategory,
  type IdeaFilters,
  type IdeaStyle,
} from '@saoek/domain'
import { takeFigures, type IdeaFigures } from './ideaFigures'
import { foldText, Lexicon, respell } from './search'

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

/** What a typed search asks for. */
export interface IdeaWish
  extends IdeaFigures, Pick<IdeaFilters, 'category' | 'style' | 'features'> {
  /** The words that named none of these. */
  rest: string
}

const SMALL_HOUSE_M2 = 100
const LARGE_HOUSE_M2 = 200

const OTHER_NAMES: Partial<Record<DesignFeature | IdeaStyle, string>> = {
  ground_floor_bedroom: 'ground floor bedroom|elder(?:s|ly)?|ผู้สูงอายุ|ผู้สูงวัย|คนแก่',
  home_office: 'office|โฮมออฟฟิศ',
  raised_floor: 'raised|stilts?|ใต้ถุน(?:สูง)?|ยกพื้น(?:สูง)?',
  narrow_plot: 'narrow(?: plot)?',
  thai_contemporary: 'thai(?: contemporary)?|ทรงไทย|ไทยร่วมสมัย',
  modern: 'โมเดิล|โมเดิน',
  minimal: 'minimalist',
  tropical: 'ทรอปิคัล|ทรอปิคอ',
  nordic: 'scandi(?:navian)?|สแกนดิเนเวียน?|นอร์ดิค',
  japanese: 'muji|มูจิ',
  loft: 'industrial|ลอฟต์',
}

// One slip turns a short name into another word: a lift is no loft.
const LONG_STYLE_NAMES = new Map(
  Object.values(DESIGN_WORDS)
    .flatMap(({ styles }) => IDEA_STYLES.map((style) => [foldText(styles[style]), style] as const))
    .filter(([name]) => name.length > 5),
)

const GARAGE = 'garages?|carports?|โรง(?:จอด)?รถ|ที่จอดรถ'
const CATEGORIES: [IdeaCategory, string][] = [
  ['garden', 'gardens?(?! (?:house|home))|(?<!บ้าน)(?:จัด)?สวน(?:(?:หน้า|หลัง|ข้าง)บ้าน)?'],
  ['bathroom', 'bathrooms?|ห้องน้ำ'],
  ['garage', GARAGE],
]
const HOUSE = '\\b(?:houses?|homes?|villas?|cottages?)\\b|(?<!หน้า|หลัง|ข้าง)บ้าน'
const OTHER_ROOM = /kitchen|living|ครัว|ห้องนั่งเล่น|ห้องรับแขก/
const FILLER =
  /\b(?:a|an|the|with|and|for|on|in|of|style|ideas?|designs?|plans?|baht|i|want|beautiful|nice|cheap|decor)\b|อยาก(?:ได้)?|สร้าง|(?:ตก)?แต่ง|สวย|ราคา(?:ถูก|ประหยัด)|ๆ|ขนาด|แบบ|สไตล์|ไอเดีย|พร้อม|สำหรับ|และ|บาท|(?<![ก-๙])มี(?![ก-๙])/g

function withMisspeltStyle(wish: IdeaWish): IdeaWish {
  const names = new Set(LONG_STYLE_NAMES.keys())
  for (const word of wish.style ? [] : wish.rest.split(' ')) {
    const style = LONG_STYLE_NAMES.get(respell(word, names))
    if (style) return { ...wish, style, rest: wish.rest.replace(word, '').trim() }
  }
  return wish
}

/** Whether a search asks for more than any house, its other words aside. */
export function namesFacts({ rest, category, features = [], ...others }: IdeaWish): boolean {
  return (category ?? 'house') !== 'house' || [...features, ...Object.values(others)].some(Boolean)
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
      .flatMap((pattern) => wish.rest.match(new RegExp(pattern, 'g')) ?? [])
    for (const words of found.sort((a, b) => b.length - a.length)) take(words)
    return found.length > 0
  }

  Object.assign(wish, takeFigures(take))
  wish.features = DESIGN_FEATURES.filter(takeNamed)
  // Backwards, so that "Thai contemporary" is tried before "contemporary".
  wish.style = IDEA_STYLES.findLast(takeNamed)
  wish.category =
    take(HOUSE) || wish.storeys || wish.exactBedrooms
      ? 'house'
      : CATEGORIES.find(([, pattern]) => take(pattern))?.[0]
  if (OTHER_ROOM.test(wish.rest)) wish.category ??= 'other'
  if (wish.category === 'house') {
    if (take(GARAGE)) wish.parking ??= 1
    if (take('\\b(?:small|tiny|compact)\\b|(?:หลัง)?เล็ก')) wish.maxAreaM2 ??= SMALL_HOUSE_M2
    if (take('\\b(?:large|big)\\b|(?:หลัง|ขนาด)ใหญ่')) wish.minAreaM2 ??= LARGE_HOUSE_M2
  }
  return withMisspeltStyle({ ...wish, rest: wish.rest.replace(FILLER, ' ').trim() })
}
