import type { IdeaStyle } from '@saoek/domain'
import type { Phrase } from './phrase'

interface StyleWords {
  name: Phrase
  /** What the style does for a house. Each house takes one. */
  outside: Phrase[]
  inside: Phrase
}

export const STYLE_WORDS: Record<IdeaStyle, StyleWords> = {
  modern: {
    name: ['Modern', 'โมเดิร์น'],
    outside: [
      [
        'Plain boxes hide the roof behind a parapet, and wide glass lights the rooms.',
        'รูปทรงกล่องเรียบซ่อนหลังคาไว้หลังผนัง กระจกบานกว้างทำให้ห้องสว่าง',
      ],
      [
        'Flat roofs and long windows give it a clean line from the street.',
        'หลังคาแบนกับหน้าต่างแนวยาวให้เส้นสายเรียบคมเมื่อมองจากถนน',
      ],
    ],
    inside: [
      'Pale marble is set against dark timber and black fittings.',
      'ใช้ลายหินอ่อนสีอ่อนตัดกับไม้สีเข้มและอุปกรณ์สีดำ',
    ],
  },
  minimal: {
    name: ['Minimal', 'มินิมอล'],
    outside: [
      [
        'A single-slope metal roof and plain walls keep it quick to build.',
        'หลังคาเพิงหมาแหงนมุงเมทัลชีทกับผนังเรียบช่วยให้สร้างได้เร็ว',
      ],
      [
        'Pale walls and a few square windows leave little to clean or repaint.',
        'ผนังสีอ่อนกับหน้าต่างเหลี่ยมไม่กี่บานทำให้ดูแลรักษาง่าย',
      ],
    ],
    inside: [
      'White surfaces and light oak make it feel larger.',
      'พื้นผิวสีขาวกับไม้โอ๊กสีอ่อนช่วยให้ห้องดูกว้างขึ้น',
    ],
  },
  contemporary: {
    name: ['Contemporary', 'ร่วมสมัย'],
    outside: [
      [
        'The tiled hip roof sheds rain on every side, and any local builder knows it.',
        'หลังคาปั้นหยามุงกระเบื้องกันฝนได้รอบด้าน และช่างทั่วไปคุ้นเคย',
      ],
      [
        'Metre-deep eaves shade the walls, and stone facing keeps the front smart.',
        'ชายคายื่นหนึ่งเมตรช่วยบังแดด ผนังกรุหินทำให้หน้าบ้านดูภูมิฐาน',
      ],
    ],
    inside: ['Warm stone tones and brass will not date.', 'โทนหินสีอุ่นกับทองเหลืองดูดีได้นานไม่ตกยุค'],
  },
  tropical: {
    name: ['Tropical', 'ทรอปิคอล'],
    outside: [
      ['Deep eaves let the windows stay open through a downpour.', 'ชายคายื่นลึกจึงเปิดหน้าต่างได้แม้ฝนตก'],
      [
        'Walls of glass sit in the shade of a wide, timber-lined roof.',
        'ผนังกระจกอยู่ในร่มของหลังคากว้างกรุฝ้าไม้',
      ],
    ],
    inside: [
      'Teak and deep green bring the garden indoors.',
      'ไม้สักกับสีเขียวเข้มพาบรรยากาศสวนเข้ามาในห้อง',
    ],
  },
  thai_contemporary: {
    name: ['Thai contemporary', 'ไทยประยุกต์'],
    outside: [
      [
        'Steep clay-tiled gables let heat rise, over masonry walls that are easy to keep.',
        'หลังคาจั่วทรงสูงมุงกระเบื้องดินเผาช่วยระบายความร้อน ส่วนผนังปูนดูแลง่าย',
      ],
      [
        'A skirt of eaves under the sunburst gable shades the tall windows.',
        'ชายคาปีกนกใต้หน้าจั่วลายแสงอาทิตย์ช่วยบังแดดให้หน้าต่างทรงสูง',
      ],
    ],
    inside: [
      'Celadon green, teak and brass give it a Thai character.',
      'สีเขียวศิลาดล ไม้สัก และทองเหลืองให้กลิ่นอายไทย',
    ],
  },
  lanna: {
    name: ['Lanna', 'ล้านนา'],
    outside: [
      [
        'Crossed kalae crown the gables, above timber walls and shuttered windows.',
        'ยอดจั่วประดับกาแล ผนังไม้และหน้าต่างบานเกล็ดตามแบบเรือนเหนือ',
      ],
      [
        'Low eaves and small shuttered windows keep out both sun and the northern cold.',
        'ชายคาต่ำกับหน้าต่างบานเล็กช่วยกันทั้งแดดและลมหนาวของภาคเหนือ',
      ],
    ],
    inside: [
      'Dark timber and terracotta recall a northern house.',
      'ไม้สีเข้มกับสีดินเผาชวนให้นึกถึงเรือนทางเหนือ',
    ],
  },
  nordic: {
    name: ['Nordic', 'นอร์ดิก'],
    outside: [
      [
        'Steep barn roofs throw off heavy rain and leave room for thick insulation.',
        'หลังคาจั่วทรงโรงนาระบายฝนได้เร็วและมีที่ให้ใส่ฉนวนหนา',
      ],
      [
        'Sharp gables and tall windows suit a plot with a view.',
        'จั่วแหลมกับหน้าต่างบานสูงเหมาะกับที่ดินที่มีวิว',
      ],
    ],
    inside: ['Soft blue-grey and pale wood keep it bright.', 'สีฟ้าอมเทากับไม้สีอ่อนทำให้ห้องสว่างสบายตา'],
  },
  japanese: {
    name: ['Japanese', 'ญี่ปุ่น'],
    outside: [
      [
        'A low tiled roof and timber lattices give shade and privacy.',
        'หลังคากระเบื้องลาดต่ำกับระแนงไม้ให้ทั้งร่มเงาและความเป็นส่วนตัว',
      ],
      [
        'Timber frames and long, low eaves make it calm from the street.',
        'กรอบไม้กับชายคายาวต่ำทำให้บ้านดูสงบและอบอุ่น',
      ],
    ],
    inside: [
      'Pale timber slats and muted stone make it restful.',
      'ระแนงไม้สีอ่อนกับหินสีหม่นให้ความรู้สึกผ่อนคลาย',
    ],
  },
  loft: {
    name: ['Loft', 'ลอฟท์'],
    outside: [
      [
        'Bare cement and brick need no paint, under a workshop’s sawtooth roof.',
        'ผนังปูนเปลือยและอิฐโชว์แนวไม่ต้องทาสี อยู่ใต้หลังคาฟันเลื่อยแบบโรงงาน',
      ],
      [
        'Black steel grids and red brick only look better with age.',
        'หน้าต่างตารางเหล็กสีดำกับอิฐแดงยิ่งเก่ายิ่งมีเสน่ห์',
      ],
    ],
    inside: [
      'Brick, bare cement and black steel stand up to hard use.',
      'อิฐ ปูนเปลือย และเหล็กสีดำทนต่อการใช้งานหนัก',
    ],
  },
  colonial: {
    name: ['Colonial', 'โคโลเนียล'],
    outside: [
      [
        'Arches, shutters and pastel walls recall the old river towns.',
        'ซุ้มโค้ง บานเกล็ด และผนังสีพาสเทลชวนให้นึกถึงย่านเมืองเก่าริมน้ำ',
      ],
      [
        'Louvred shutters let in air without glare, under a clay-tiled hip roof.',
        'หน้าต่างบานเกล็ดรับลมโดยไม่รับแดด ใต้หลังคาปั้นหยากระเบื้องดินเผา',
      ],
    ],
    inside: [
      'A chequered floor and brass details give it an old-town grace.',
      'พื้นลายหมากรุกกับรายละเอียดทองเหลืองให้เสน่ห์แบบเมืองเก่า',
    ],
  },
  farmhouse: {
    name: ['Farmhouse', 'ฟาร์มเฮาส์'],
    outside: [
      [
        'Lapped boards and a metal gable roof are light to build on country land.',
        'ผนังตีซ้อนเกล็ดกับหลังคาจั่วเมทัลชีทมีน้ำหนักเบา เหมาะกับบ้านสวน',
      ],
      [
        'Paned windows and a shaded porch look out over the land.',
        'หน้าต่างลูกฟักกับเฉลียงมีหลังคาเปิดรับวิวไร่สวน',
      ],
    ],
    inside: [
      'Sage green, white and honey-coloured wood make it homely.',
      'สีเขียวเสจ สีขาว และไม้สีน้ำผึ้งให้บรรยากาศอบอุ่น',
    ],
  },
}
