import { remark, type HouseTraits, type Remark } from './houseTraits'

type Offer = Remark | false

function bySize({ bedrooms, bathrooms, areaM2, rooms }: HouseTraits): Offer[] {
  const [main, second] = rooms('bedroom')
  const smallest = rooms('bedroom')[bedrooms - 1]
  const [living] = rooms('living')
  return [
    bedrooms === 1 &&
      remark(
        [],
        'It suits someone living alone, with little to clean or cool.',
        'เหมาะกับคนที่อยู่คนเดียว เพราะดูแลง่ายและไม่เปลืองแอร์',
      ),
    bedrooms === 1 &&
      remark(
        [],
        'As a weekend place on family land, it is small enough to lock up and leave.',
        'เหมาะเป็นบ้านวันหยุดบนที่ดินของครอบครัว หลังเล็กพอจะปิดทิ้งไว้ได้สบายใจ',
      ),
    bedrooms === 1 &&
      remark(
        ['main_bedroom'],
        `A couple get one good bedroom of ${main.m2} m², and pay for no spare one.`,
        `เหมาะกับคู่รัก ได้ห้องนอน ${main.m2} ตร.ม. โดยไม่ต้องจ่ายค่าห้องที่ไม่ได้ใช้`,
      ),
    bedrooms === 2 &&
      remark(
        [],
        'It suits a couple starting out: the second bedroom can be a study until a child needs it.',
        'เหมาะกับคู่ที่เพิ่งสร้างครอบครัว ห้องนอนที่สองใช้ทำอย่างอื่นไปก่อนได้จนกว่าจะมีลูก',
      ),
    bedrooms === 2 &&
      remark(
        ['bedrooms'],
        `Parents with one child can give them ${second.m2} m² to grow up in.`,
        `เหมาะกับพ่อแม่ที่มีลูกคนเดียว ลูกได้ห้อง ${second.m2} ตร.ม. ที่อยู่ได้จนโต`,
      ),
    bedrooms === 2 &&
      bathrooms >= 2 &&
      remark(
        ['bathrooms'],
        'Two siblings or friends could share it, with a bathroom each.',
        'เหมาะกับพี่น้องหรือเพื่อนที่อยู่ด้วยกัน เพราะมีห้องน้ำให้คนละห้อง',
      ),
    bedrooms === 2 &&
      remark(
        [],
        'For parents whose children have left home, it keeps one room ready for their visits.',
        'เหมาะกับพ่อแม่ที่ลูกแยกบ้านไปแล้ว และยังมีห้องไว้รอลูกกลับมาเยี่ยม',
      ),
    bedrooms === 2 &&
      areaM2 < 75 &&
      remark(
        [],
        'It suits a first build on a tight budget, since there is so little floor to pay for.',
        'เหมาะเป็นบ้านหลังแรกของคนงบจำกัด เพราะพื้นที่ก่อสร้างไม่มาก',
      ),
    bedrooms === 3 &&
      remark(
        ['bedrooms'],
        `Two children can have a room each, and even the smaller room has ${smallest.m2} m².`,
        `เหมาะกับบ้านที่มีลูกสองคน ได้ห้องคนละห้อง ห้องเล็กสุดก็ยังมี ${smallest.m2} ตร.ม.`,
      ),
    bedrooms === 3 &&
      remark(
        [],
        'A family of three would still have a bed for relatives who come to stay.',
        'เหมาะกับครอบครัวสามคนที่มีญาติมาค้างบ่อย เพราะยังเหลือห้องไว้รับแขก',
      ),
    bedrooms === 3 &&
      remark(
        [],
        'A young family could have a second child here without having to extend.',
        'เหมาะกับครอบครัวที่กำลังโต มีลูกคนที่สองก็ไม่ต้องต่อเติม',
      ),
    bedrooms >= 3 &&
      bathrooms >= 3 &&
      remark(
        ['bathrooms'],
        'It suits a family who all leave at the same hour, with bathrooms enough to spare them a queue.',
        'เหมาะกับบ้านที่ทุกคนออกพร้อมกันตอนเช้า เพราะห้องน้ำมีพอจนไม่ต้องต่อคิว',
      ),
    bedrooms >= 4 &&
      remark(
        ['bedrooms'],
        `In a large family nobody gets a box room: the smallest bedroom is ${smallest.m2} m².`,
        `เหมาะกับครอบครัวใหญ่ที่อยากมีห้องของตัวเอง ห้องนอนเล็กสุดก็ยังได้ ${smallest.m2} ตร.ม.`,
      ),
    bedrooms >= 4 &&
      remark(
        [],
        'It has the beds to be the house that everyone comes home to at Songkran.',
        'เหมาะเป็นบ้านใหญ่ที่ลูกหลานกลับมารวมตัวช่วงสงกรานต์ เพราะมีห้องนอนพอ',
      ),
    bedrooms >= 5 &&
      remark(
        [],
        'Two related households could share it and still have rooms of their own.',
        'เหมาะกับพี่น้องสองครอบครัวที่อยู่ร่วมกัน โดยยังมีห้องเป็นสัดส่วน',
      ),
    living.m2 >= 22 &&
      remark(
        ['living'],
        `People who like a full house will use all ${living.m2} m² of the living room.`,
        `เหมาะกับคนชอบรับแขก เพราะห้องนั่งเล่นกว้างถึง ${living.m2} ตร.ม.`,
      ),
  ]
}

function byWayOfLife({ bedrooms, storeys, widthM, isOnStilts, has, rooms }: HouseTraits): Offer[] {
  const hasFewSteps = !has('raised_floor')
  const sleepsDownstairs = hasFewSteps && storeys > 1 && has('ground_floor_bedroom')
  const [office] = rooms('office')
  return [
    hasFewSteps &&
      storeys === 1 &&
      bedrooms < 3 &&
      remark(
        [],
        'It would suit a retired couple, since every room is on one level.',
        'เหมาะกับคู่วัยเกษียณ เพราะทุกห้องอยู่ระดับเดียวกัน',
      ),
    hasFewSteps &&
      storeys === 1 &&
      bedrooms >= 3 &&
      remark(
        [],
        'With no stairs indoors, it is as kind to a toddler as to a grandparent.',
        'เหมาะกับบ้านที่มีทั้งเด็กเล็กและผู้สูงอายุ เพราะในบ้านไม่มีบันได',
      ),
    sleepsDownstairs &&
      bedrooms >= 3 &&
      remark(
        ['ground_floor_bedroom'],
        'A grandparent can live with the family and never climb the stairs, thanks to a ground-floor bedroom.',
        'เหมาะกับบ้านที่มีผู้สูงอายุ เพราะมีห้องนอนชั้นล่างให้ไม่ต้องขึ้นบันได',
      ),
    sleepsDownstairs &&
      bedrooms >= 4 &&
      remark(
        ['ground_floor_bedroom'],
        'Three generations fit well: the eldest sleep downstairs and the rest above.',
        'เหมาะกับครอบครัวสามรุ่น ปู่ย่านอนชั้นล่าง ลูกหลานอยู่ชั้นบน',
      ),
    storeys > 1 &&
      !has('ground_floor_bedroom') &&
      remark(
        [],
        'It suits people who often have visitors, since the bedrooms are all upstairs and out of sight.',
        'เหมาะกับบ้านที่มีแขกมาบ่อย เพราะห้องนอนทั้งหมดอยู่ชั้นบนเป็นส่วนตัว',
      ),
    has('home_office') &&
      remark(
        ['home_office'],
        `Anyone who works from home can shut the door on an office of ${office.m2} m².`,
        `เหมาะกับคนทำงานที่บ้าน เพราะมีห้องทำงาน ${office.m2} ตร.ม. ที่ปิดประตูได้`,
      ),
    has('thai_kitchen') &&
      remark(
        ['thai_kitchen'],
        'It is a house for daily cooks, with a Thai kitchen that shuts the smoke away.',
        'เหมาะกับบ้านที่ทำกับข้าวทุกวัน เพราะมีครัวไทยปิดกั้นควันและกลิ่น',
      ),
    has('buddha_room') &&
      remark(
        ['buddha_room'],
        'A family that prays each day has a Buddha room set aside for it.',
        'เหมาะกับครอบครัวที่สวดมนต์ทุกวัน เพราะมีห้องพระแยกเป็นสัดส่วน',
      ),
    has('narrow_plot') &&
      remark(
        ['narrow_plot'],
        `At ${widthM} m across, it is for owners with little frontage to build on.`,
        `เหมาะกับคนที่มีหน้าที่ดินจำกัด เพราะตัวบ้านกว้างเพียง ${widthM} ม.`,
      ),
    isOnStilts &&
      remark(
        ['raised_floor'],
        'It suits a family on low land by a river or paddy, as stilts lift the rooms above a shaded undercroft.',
        'เหมาะกับครอบครัวที่มีที่ลุ่มริมน้ำหรือริมนา เพราะยกใต้ถุนสูงพ้นพื้นดิน',
      ),
    rooms('family').some(({ level }) => level > 0) &&
      bedrooms >= 3 &&
      remark(
        ['family'],
        'Parents of teenagers will be glad of a second sitting room upstairs.',
        'เหมาะกับบ้านที่มีลูกวัยรุ่น เพราะมีห้องนั่งเล่นอีกห้องที่ชั้นบน',
      ),
  ]
}

/** Whom a house could suit and why. What is not true of this one is false. */
export const householdsFor = (house: HouseTraits): Offer[] => [
  ...bySize(house),
  ...byWayOfLife(house),
]
