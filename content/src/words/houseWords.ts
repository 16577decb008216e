// Every claim here is read from the plan, so a description cannot drift from its house.
import {
  designFacts,
  rectArea,
  UNDERCROFT_HEIGHT_M,
  type DesignFacts,
  type DesignFeature,
  type DesignModel,
  type LibraryIdea,
} from '@saoek/domain'
import { pick, type Random } from '../kit/random'
import type { Brief, Family } from '../planner/briefs'
import { counted, listOf, paragraph, type Phrase } from './phrase'
import { STYLE_WORDS } from './styleWords'

const STOREYS: Phrase[] = [
  ['single-storey', 'ชั้นเดียว'],
  ['two-storey', 'สองชั้น'],
  ['three-storey', 'สามชั้น'],
]

const LAYOUTS: Record<Family, Phrase[]> = {
  compact: [
    [
      'The rooms gather round the living space, so no money goes on a long corridor.',
      'ทุกห้องอยู่รอบโถงนั่งเล่น จึงไม่เสียงบไปกับทางเดินยาว',
    ],
    [
      'Its tight plan keeps every bedroom a few steps from the living space.',
      'ผังกระชับ ห้องนอนอยู่ห่างจากส่วนนั่งเล่นเพียงไม่กี่ก้าว',
    ],
  ],
  hall: [
    [
      'A central hall leads in from the porch, with the living room to one side.',
      'โถงกลางต่อจากเฉลียงทางเข้า โดยมีห้องนั่งเล่นอยู่ด้านข้าง',
    ],
    [
      'Rooms lie either side of a central hall, so nobody has far to walk.',
      'ห้องต่าง ๆ เรียงสองฝั่งของโถงกลาง เดินถึงกันได้สะดวก',
    ],
  ],
  narrow: [
    [
      'The rooms run front to back, which suits a plot with a short frontage.',
      'วางห้องเรียงตามแนวลึก จึงเหมาะกับที่ดินหน้าแคบ',
    ],
    ['It is slim enough for a narrow plot in town.', 'ตัวบ้านเพรียว ลงได้ในที่ดินหน้าแคบในเมือง'],
  ],
  bar: [
    [
      'The plan is one long line, so the breeze has only a short way to cross it.',
      'ผังเรียงเป็นแนวยาว ลมจึงพัดผ่านตัวบ้านได้ง่าย',
    ],
    [
      'It stretches along a wide plot, and every bedroom faces the front garden.',
      'ตัวบ้านทอดยาวตามที่ดินหน้ากว้าง ห้องนอนหันออกสวนหน้าบ้าน',
    ],
  ],
  ell: [
    [
      'Its L shape shelters a terrace, and keeps the bedrooms in a wing of their own.',
      'ผังรูปตัวแอลโอบชานพักผ่อนไว้ และแยกห้องนอนไปอยู่อีกปีกหนึ่ง',
    ],
    [
      'Living and sleeping take one arm each of an L, so late evenings wake nobody.',
      'แยกส่วนนั่งเล่นกับห้องนอนไว้คนละปีกของตัวแอล นั่งคุยดึกก็ไม่รบกวนคนนอน',
    ],
  ],
  court: [
    [
      'Two wings flank the entrance, with the living room and its terrace between them.',
      'ปีกบ้านสองข้างขนาบทางเข้า ตรงกลางเป็นห้องนั่งเล่นและชานพักผ่อน',
    ],
    [
      'The U-shaped plan gives each wing its privacy, and the family meets in the middle.',
      'ผังรูปตัวยูให้แต่ละปีกเป็นส่วนตัว แล้วมาพบกันที่โถงกลางบ้าน',
    ],
  ],
  pavilions: [
    [
      'A living pavilion and a sleeping pavilion are joined by a low entrance hall.',
      'เรือนนั่งเล่นกับเรือนนอนแยกหลัง เชื่อมกันด้วยโถงทางเข้า',
    ],
    [
      'An entrance hall links separate pavilions, and lets light in between them.',
      'โถงทางเข้าเชื่อมเรือนที่แยกจากกัน และเปิดให้แสงลงระหว่างเรือน',
    ],
  ],
  bridge: [
    [
      'The upper floor reaches over the carport, which leaves more of the plot for garden.',
      'ชั้นบนยื่นคลุมที่จอดรถ จึงเหลือที่ดินไว้ทำสวนมากขึ้น',
    ],
    [
      'Parking tucks under the upper floor, so the same land is used twice.',
      'ที่จอดรถอยู่ใต้ชั้นบน ใช้ที่ดินได้คุ้มทุกตารางวา',
    ],
  ],
}

const EXTRAS: Partial<Record<DesignFeature, Phrase>> = {
  thai_kitchen: ['a closed Thai kitchen', 'ครัวไทยแยกส่วน'],
  home_office: ['a home office', 'ห้องทำงาน'],
  buddha_room: ['a Buddha room', 'ห้องพระ'],
  walk_in_closet: ['a walk-in closet', 'ห้องแต่งตัว'],
  laundry: ['a laundry', 'ห้องซักล้าง'],
  balcony: ['a covered balcony', 'ระเบียงมีหลังคา'],
}

function households({ bedrooms, storeys, features }: DesignFacts): Phrase[] {
  const hasFewSteps = !features.includes('raised_floor')
  const suitsElders = hasFewSteps && features.includes('ground_floor_bedroom')
  const options: [boolean, ...Phrase][] = [
    [bedrooms === 1, 'one person or a couple', 'คนโสดหรือคู่รัก'],
    [bedrooms === 1, 'weekends on family land', 'การพักผ่อนวันหยุดบนที่ดินของครอบครัว'],
    [bedrooms === 2, 'a couple building their first home', 'คู่ที่กำลังสร้างบ้านหลังแรก'],
    [bedrooms === 2, 'a family with one child', 'ครอบครัวที่มีลูกหนึ่งคน'],
    [
      bedrooms < 3 && storeys === 1 && hasFewSteps,
      'a retired couple who want no stairs',
      'คู่วัยเกษียณที่ไม่อยากขึ้นลงบันได',
    ],
    [bedrooms === 3, 'parents with two children', 'พ่อแม่กับลูกสองคน'],
    [bedrooms === 3, 'a small family whose relatives come to stay', 'ครอบครัวเล็กที่มีญาติมาค้างบ่อย'],
    [bedrooms > 2 && suitsElders, 'a family living with a grandparent', 'ครอบครัวที่มีผู้สูงอายุอยู่ด้วย'],
    [bedrooms > 3, 'a large family who each want a room', 'ครอบครัวใหญ่ที่ทุกคนอยากมีห้องของตัวเอง'],
    [bedrooms > 3 && suitsElders, 'three generations under one roof', 'ครอบครัวสามรุ่นที่อยู่ร่วมกัน'],
    [features.includes('home_office'), 'people who work from home', 'คนที่ทำงานที่บ้าน'],
  ]
  return options.filter(([applies]) => applies).map(([, ...phrase]) => phrase)
}

function bedroomSentences({ storeys }: DesignModel): Phrase[] {
  const rooms = storeys.flatMap((storey) => storey.rooms)
  const [main] = rooms
    .filter(({ kind }) => kind === 'bedroom')
    .sort((a, b) => rectArea(b) - rectArea(a))
  const opensOff = storeys
    .flatMap(({ openings }) => openings)
    .filter(({ from }) => from === main.id)
  const hasEnsuite = rooms.some(
    ({ id, kind }) => kind === 'bathroom' && opensOff.some(({ to }) => to === id),
  )
  const size = `${main.width} × ${main.depth}`
  const sentences: Phrase[] = [
    [
      `The main bedroom is ${size} m${hasEnsuite ? ', with its own bathroom' : ''}.`,
      `ห้องนอนใหญ่ขนาด ${size} ม.${hasEnsuite ? ' มีห้องน้ำในตัว' : ''}`,
    ],
  ]
  if (storeys.length > 1 && storeys[0].rooms.some(({ kind }) => kind === 'bedroom')) {
    sentences.push([
      'A ground-floor bedroom spares elders the stairs.',
      'มีห้องนอนชั้นล่างให้ผู้สูงอายุไม่ต้องขึ้นชั้นบน',
    ])
  }
  return sentences
}

function extrasSentences(model: DesignModel, { features, parking }: DesignFacts): Phrase[] {
  const extras = features.map((feature) => EXTRAS[feature]).filter((phrase) => phrase !== undefined)
  if (model.floorHeight >= UNDERCROFT_HEIGHT_M)
    extras.push(['a shaded undercroft between its stilts', 'ใต้ถุนสูงไว้นั่งเล่นรับลม'])
  else if (features.includes('raised_floor'))
    extras.push([
      `a floor raised ${model.floorHeight} m against wet ground`,
      `พื้นยกสูง ${model.floorHeight} เมตรกันความชื้น`,
    ])
  if (parking > 0)
    extras.push([`covered parking for ${counted(parking, 'car')}`, `ที่จอดรถในร่ม ${parking} คัน`])
  const [en, th] = listOf(extras)
  return extras.length > 0 ? [[`It also has ${en}.`, `พร้อม${th}`]] : []
}

export function describeHouse(
  random: Random,
  { style, family }: Brief,
  model: DesignModel,
): LibraryIdea['description'] {
  const facts = designFacts(model)
  const [storeysEn, storeysTh] = STOREYS[facts.storeys - 1]
  const area = Math.round(facts.areaM2)
  const [whomEn, whomTh] = pick(random, households(facts))
  return paragraph(
    [
      `A ${storeysEn} house of ${area} m² with ${counted(facts.bedrooms, 'bedroom')} and ${counted(facts.bathrooms, 'bathroom')}, for ${whomEn}.`,
      `บ้าน${storeysTh} ${facts.bedrooms} ห้องนอน ${facts.bathrooms} ห้องน้ำ พื้นที่ภายใน ${area} ตร.ม. เหมาะกับ${whomTh}`,
    ],
    pick(random, LAYOUTS[family]),
    ...bedroomSentences(model),
    ...extrasSentences(model, facts),
    pick(random, STYLE_WORDS[style].outside),
  )
}
