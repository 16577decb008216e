// Every claim is read from the plan, so a description cannot drift from its house.
import type { DesignFeature, DesignModel, LibraryIdea } from '@saoek/domain'
import type { Brief } from '../planner/briefs'
import { highlightsOf } from './highlights'
import { householdsFor } from './households'
import { houseTraits, type HouseTraits, type Topic } from './houseTraits'
import { LAYOUT_WORDS } from './layoutWords'
import { counted, listOf, paragraph, type Phrase } from './phrase'
import type { Rota } from './rota'
import { STYLE_WORDS } from './styleWords'

const STOREYS: Phrase[] = [
  ['single-storey', 'ชั้นเดียว'],
  ['two-storey', 'สองชั้น'],
  ['three-storey', 'สามชั้น'],
]

const EXTRAS: Partial<Record<DesignFeature, Phrase>> = {
  thai_kitchen: ['a Thai kitchen', 'ครัวไทย'],
  home_office: ['a home office', 'ห้องทำงาน'],
  buddha_room: ['a Buddha room', 'ห้องพระ'],
  walk_in_closet: ['a walk-in closet', 'ห้องแต่งตัว'],
  laundry: ['a laundry', 'ห้องซักล้าง'],
  balcony: ['a balcony', 'ระเบียง'],
}

const capitalised = (text: string): string => text[0].toUpperCase() + text.slice(1)

function sizeSentences({ storeys, areaM2, bedrooms, bathrooms }: HouseTraits): Phrase[] {
  const [kind, kindTh] = STOREYS[storeys - 1]
  const area = Math.round(areaM2)
  const rooms = `${counted(bedrooms, 'bedroom')} and ${counted(bathrooms, 'bathroom')}`
  const roomsTh = `${bedrooms} ห้องนอน ${bathrooms} ห้องน้ำ`
  return [
    [
      `A ${kind} house of ${area} m², with ${rooms}.`,
      `บ้าน${kindTh} ${roomsTh} พื้นที่ภายใน ${area} ตร.ม.`,
    ],
    [
      `${capitalised(rooms)} fit into ${area} m² on ${counted(storeys, 'floor')}.`,
      `จัด ${roomsTh}ไว้ในบ้าน${kindTh}ขนาด ${area} ตร.ม.`,
    ],
    [
      `This ${kind} design has ${rooms} in ${area} m².`,
      `แบบบ้าน${kindTh} ${area} ตร.ม. มี ${roomsTh}`,
    ],
    [
      `${area} m² on ${counted(storeys, 'level')}, with ${rooms}.`,
      `พื้นที่ ${area} ตร.ม. ของบ้าน${kindTh}หลังนี้แบ่งเป็น ${roomsTh}`,
    ],
    [
      `With ${rooms}, this ${kind} home comes to ${area} m².`,
      `บ้าน${kindTh}หลังนี้มี ${roomsTh} รวม ${area} ตร.ม.`,
    ],
  ]
}

/** Whatever the house has that its other sentences left out. */
function extrasOf(house: HouseTraits, said: Topic[]): Phrase[] {
  const { features, storeys, parking, floorHeight } = house
  const unsaid = features.filter((feature) => !said.includes(feature))
  const extras = unsaid.map((feature) => EXTRAS[feature]).filter((phrase) => phrase !== undefined)
  if (storeys > 1 && unsaid.includes('ground_floor_bedroom'))
    extras.unshift(['a ground-floor bedroom', 'ห้องนอนชั้นล่าง'])
  if (unsaid.includes('raised_floor'))
    extras.push(
      house.isOnStilts
        ? ['a shaded undercroft between the stilts', 'ใต้ถุนสูงไว้นั่งรับลม']
        : [`a floor raised ${floorHeight} m against damp`, `พื้นยกสูง ${floorHeight} เมตรกันความชื้น`],
    )
  if (parking > 0)
    extras.push([`covered parking for ${counted(parking, 'car')}`, `ที่จอดรถในร่ม ${parking} คัน`])
  return extras
}

const listingSentences = ([en, th]: Phrase): Phrase[] => [
  [`It also has ${en}.`, `นอกจากนี้ยังมี${th}`],
  [`The design includes ${en}.`, `ในแบบมี${th}`],
  [`You get ${en} as well.`, `มาพร้อม${th}`],
  [`Add to that ${en}.`, `ทั้งยังได้${th}`],
]

export function describeHouse(
  rota: Rota,
  { style, family }: Brief,
  model: DesignModel,
): LibraryIdea['description'] {
  const house = houseTraits(model)
  const household = rota.next('households', householdsFor(house))
  const highlight = rota.next(
    'highlights',
    highlightsOf(house).map(
      (offer) => offer && !offer.about.some((topic) => household.about.includes(topic)) && offer,
    ),
  )
  const extras = extrasOf(house, [...household.about, ...highlight.about])
  const listing = extras.length > 0 ? [rota.next('listings', listingSentences(listOf(extras)))] : []
  const size = rota.next('sizes', sizeSentences(house))
  const layout = rota.next(`${family} layouts`, LAYOUT_WORDS[family])
  const outside = rota.next('outsides', STYLE_WORDS[style].outside)
  const orders = [
    [household.words, layout, highlight.words, ...listing, outside],
    [layout, highlight.words, ...listing, household.words],
    [outside, household.words, highlight.words, ...listing],
  ]
  return paragraph(size, ...rota.next('orders', orders))
}
