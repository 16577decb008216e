import { remark, type HouseTraits, type Remark } from './houseTraits'
import { counted } from './phrase'

type Offer = Remark | false

function sleeping({ bedrooms, rooms }: HouseTraits): Offer[] {
  const [main] = rooms('bedroom')
  const [en, th] = bedrooms === 1 ? ['bedroom', 'ห้องนอน'] : ['main bedroom', 'ห้องนอนใหญ่']
  const ensuites = rooms('bedroom').filter(({ opensTo }) => opensTo.includes('bathroom')).length
  return [
    remark(['main_bedroom'], `The ${en} measures ${main.size} m.`, `${th}มีขนาด ${main.size} ม.`),
    main.opensTo.includes('bathroom') &&
      remark(
        ['main_bedroom', 'bathrooms'],
        `The ${en}, ${main.size} m, has its own bathroom.`,
        `${th}ขนาด ${main.size} ม. มีห้องน้ำในตัว`,
      ),
    main.opensTo.includes('closet') &&
      remark(
        ['main_bedroom', 'walk_in_closet'],
        `A walk-in closet opens off the ${main.m2} m² ${en}.`,
        `${th} ${main.m2} ตร.ม. ต่อกับห้องแต่งตัว`,
      ),
    main.opensTo.includes('balcony') &&
      remark(
        ['main_bedroom', 'balcony'],
        `The ${en} slides open to a covered balcony.`,
        `${th}เปิดออกสู่ระเบียงมีหลังคา`,
      ),
    main.y === 0 &&
      remark(
        ['main_bedroom'],
        `The ${en} lies at the back, away from the road.`,
        `${th}อยู่ด้านหลัง ห่างจากเสียงถนน`,
      ),
    ensuites > 1 &&
      remark(
        ['bathrooms'],
        `There are ${counted(ensuites, 'bedroom')} with a private bathroom.`,
        `มีห้องนอนที่มีห้องน้ำในตัวถึง ${ensuites} ห้อง`,
      ),
    bedrooms > 1 &&
      rooms('bedroom').every(({ glazedSides }) => glazedSides > 1) &&
      remark(['bedrooms'], 'Every bedroom takes air from two sides.', 'ห้องนอนทุกห้องรับลมได้สองด้าน'),
  ]
}

function living({ rooms }: HouseTraits): Offer[] {
  const [[lounge], [dining], [kitchen], [terrace], [porch], [balcony], [shrine]] = (
    ['living', 'dining', 'kitchen', 'terrace', 'porch', 'balcony', 'buddha_room'] as const
  ).map(rooms)
  const upstairs = rooms('family').find(({ level }) => level > 0)
  return [
    lounge.glazedSides > 1 &&
      remark(
        ['living'],
        `Daylight enters the ${lounge.m2} m² living room from more than one side.`,
        `ห้องนั่งเล่น ${lounge.m2} ตร.ม. รับแสงได้มากกว่าหนึ่งด้าน`,
      ),
    lounge.opensTo.includes('terrace') &&
      remark(
        ['living', 'terrace'],
        'Glass doors lead from the living room to a roofed terrace.',
        'ประตูกระจกเปิดจากห้องนั่งเล่นออกสู่ชานมีหลังคา',
      ),
    lounge.opensTo.includes('dining') &&
      remark(
        ['living'],
        `Living and dining run together as one space of ${lounge.m2 + dining.m2} m².`,
        `ส่วนนั่งเล่นกับทานอาหารต่อเนื่องกันรวม ${lounge.m2 + dining.m2} ตร.ม.`,
      ),
    !!kitchen?.opensTo.includes('dining') &&
      remark(
        [],
        `The kitchen, ${kitchen.size} m, is open to the dining table.`,
        `ครัวขนาด ${kitchen.size} ม. เปิดถึงโต๊ะอาหาร`,
      ),
    !!kitchen?.opensTo.includes('thai_kitchen') &&
      remark(
        ['thai_kitchen'],
        'Light meals are made in one kitchen, and curries in the Thai kitchen beyond it.',
        'อาหารเบา ๆ ทำในครัวใน ส่วนผัดแกงยกไปทำที่ครัวไทยถัดไป',
      ),
    terrace?.m2 >= 8 &&
      remark(
        ['terrace'],
        `The ${terrace.m2} m² terrace gives somewhere dry to sit out the rain.`,
        `ชาน ${terrace.m2} ตร.ม. นั่งเล่นได้แม้ฝนตก`,
      ),
    porch?.m2 >= 8 &&
      remark(
        [],
        `The porch, at ${porch.m2} m², is large enough to receive callers on.`,
        `เฉลียงหน้าบ้าน ${porch.m2} ตร.ม. กว้างพอใช้รับแขก`,
      ),
    balcony?.width >= 4 &&
      remark(
        ['balcony'],
        `A balcony runs for ${balcony.width} m across the front.`,
        `ระเบียงยาว ${balcony.width} ม. อยู่ด้านหน้าบ้าน`,
      ),
    !!upstairs &&
      remark(
        ['family'],
        `Upstairs, a family room of ${upstairs.m2} m² is kept for the household.`,
        `ชั้นบนมีห้องพักผ่อน ${upstairs.m2} ตร.ม. ไว้ใช้กันเองในครอบครัว`,
      ),
    shrine?.level > 0 &&
      remark(
        ['buddha_room'],
        'The Buddha room is upstairs, as custom prefers.',
        'ห้องพระอยู่ชั้นบนตามคตินิยม',
      ),
  ]
}

/** What is worth pointing out in a plan. What is not true of this one is false. */
export const highlightsOf = (house: HouseTraits): Offer[] => [...sleeping(house), ...living(house)]
