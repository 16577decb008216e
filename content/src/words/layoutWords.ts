import type { Family } from '../planner/briefs'
import type { Phrase } from './phrase'

/** What each family of plan does for a house. Each house takes one. */
export const LAYOUT_WORDS: Record<Family, Phrase[]> = {
  compact: [
    [
      'The rooms gather round the living space, so no money goes on a long corridor.',
      'ทุกห้องอยู่รอบโถงนั่งเล่น จึงไม่เสียงบไปกับทางเดินยาว',
    ],
    [
      'Its tight plan keeps every bedroom a few steps from the living space.',
      'ผังกระชับ ห้องนอนอยู่ห่างจากส่วนนั่งเล่นเพียงไม่กี่ก้าว',
    ],
    [
      'A close-knit plan leaves less wall and roof to pay for.',
      'ผังที่เกาะกลุ่มกันทำให้มีผนังและหลังคาให้จ่ายน้อยลง',
    ],
    ['Little floor is lost to passages.', 'แทบไม่เสียพื้นที่ไปกับทางเดิน'],
    [
      'The shared rooms are the heart of the plan, with the rest close round them.',
      'พื้นที่ส่วนกลางเป็นหัวใจของบ้าน ห้องอื่น ๆ อยู่ล้อมรอบ',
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
    [
      'The front door opens on a hall, so callers do not step straight into the living room.',
      'เปิดประตูมาเจอโถงก่อน แขกจึงไม่เดินตรงเข้าห้องนั่งเล่น',
    ],
    ['One hall down the middle ties the plan together.', 'โถงกลางบ้านเชื่อมทุกส่วนเข้าด้วยกัน'],
    [
      'The plan is an orderly one: a hall in the centre and rooms to left and right.',
      'ผังเป็นระเบียบ มีโถงอยู่กลางและห้องอยู่ซ้ายขวา',
    ],
  ],
  narrow: [
    [
      'The rooms run front to back, which suits a plot with a short frontage.',
      'วางห้องเรียงตามแนวลึก จึงเหมาะกับที่ดินหน้าแคบ',
    ],
    ['It is slim enough for a narrow plot in town.', 'ตัวบ้านเพรียว ลงได้ในที่ดินหน้าแคบในเมือง'],
    [
      'It uses the depth of the land and asks little of its width.',
      'ใช้ความลึกของที่ดินเป็นหลัก จึงไม่ต้องการหน้ากว้างมาก',
    ],
    ['One room follows another back from the street.', 'ห้องเรียงต่อกันจากหน้าบ้านลึกเข้าไปด้านใน'],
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
    ['Living is at one end and sleeping at the other.', 'ส่วนนั่งเล่นอยู่ปลายด้านหนึ่ง ห้องนอนอยู่อีกด้าน'],
    ['The long, shallow plan turns its broad side to the view.', 'ผังยาวและตื้นหันด้านกว้างออกรับวิว'],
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
    ['Two arms hold a corner of the garden between them.', 'ปีกบ้านสองด้านโอบมุมสวนไว้ตรงกลาง'],
    [
      'The bedroom wing turns at a right angle to the living rooms.',
      'ปีกห้องนอนหักมุมฉากออกจากส่วนนั่งเล่น',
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
    ['The house wraps three sides of a front court.', 'ตัวบ้านโอบลานหน้าบ้านไว้สามด้าน'],
    [
      'The way in is through a court, sheltered by a wing on each side.',
      'ทางเข้าบ้านผ่านลานที่มีปีกบ้านขนาบทั้งสองข้าง',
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
    [
      'It is a cluster of small buildings, each under its own roof.',
      'เป็นกลุ่มเรือนหลังย่อม แต่ละหลังมีหลังคาของตัวเอง',
    ],
    [
      'Going to bed means crossing to another pavilion, away from the noise.',
      'ถึงเวลานอนก็เดินข้ามไปอีกเรือน ห่างจากเสียงของส่วนกลาง',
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
    ['The storey above doubles as the carport’s roof.', 'พื้นชั้นบนเป็นหลังคาที่จอดรถไปในตัว'],
    [
      'Building over the carport makes upstairs larger than down.',
      'การสร้างคร่อมที่จอดรถทำให้ชั้นบนกว้างกว่าชั้นล่าง',
    ],
  ],
}
