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
      [
        'Outside it is all straight edges, with no eaves to break the outline.',
        'ภายนอกเป็นเส้นตรงทั้งหลัง ไม่มีชายคามาตัดรูปทรง',
      ],
      ['A concrete roof keeps heavy rain quiet.', 'หลังคาคอนกรีตช่วยให้เงียบแม้ฝนตกหนัก'],
      [
        'Broad panes and bare walls do without ornament.',
        'กระจกบานกว้างกับผนังเรียบสวยได้โดยไม่ต้องมีลวดลาย',
      ],
      [
        'The parapet gives it the look of a set of crisp blocks.',
        'ผนังบังหลังคาทำให้บ้านดูเป็นกล่องเหลี่ยมคม',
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
      ['Deep frames shade each window like a hood.', 'กรอบหน้าต่างยื่นลึกช่วยบังแดดให้ทุกบาน'],
      [
        'The roof slopes one way, so the rain is easy to collect.',
        'หลังคาลาดทางเดียว จึงรองน้ำฝนได้ง่าย',
      ],
      ['Timber at the entrance warms the white walls.', 'ผนังไม้ตรงทางเข้าช่วยให้บ้านสีขาวดูอบอุ่น'],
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
      ['Stone-footed piers give the front some weight.', 'เสาฐานกรุหินทำให้หน้าบ้านดูมั่นคง'],
      [
        'Its hip roof and framed windows sit easily in any street.',
        'หลังคาปั้นหยากับหน้าต่างมีคิ้วบัวเข้ากับบ้านข้างเคียงได้ทุกย่าน',
      ],
      [
        'Concrete roof tiles are easy to find when one needs replacing.',
        'กระเบื้องหลังคาคอนกรีตหาซื้อเปลี่ยนได้ง่าย',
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
      [
        'The flat roof reaches 1.25 m past the walls to keep off the sun.',
        'หลังคาแบนยื่นพ้นผนัง 1.25 ม. ช่วยกันแดด',
      ],
      ['Low sills bring the garden into view from a chair.', 'ขอบหน้าต่างต่ำ นั่งอยู่ในบ้านก็เห็นสวน'],
      [
        'Slim posts and timber soffits give it the air of a resort.',
        'เสาเพรียวกับฝ้าชายคาไม้ให้บรรยากาศแบบรีสอร์ต',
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
      [
        'The roof is a Thai house’s, and the rooms under it are today’s.',
        'หลังคาเป็นทรงเรือนไทย ส่วนห้องข้างใต้จัดแบบบ้านสมัยนี้',
      ],
      ['Timber posts and brackets carry the wide eaves.', 'เสาไม้และค้ำยันรับชายคากว้าง'],
      ['Teak rays fan across each gable, above pale walls.', 'หน้าจั่วไม้สักลายรัศมีตัดกับผนังสีอ่อน'],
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
      [
        'Lapped boards and steep tiled roofs follow the old northern houses.',
        'ฝาไม้ตีซ้อนเกล็ดกับหลังคากระเบื้องทรงสูงถอดแบบจากเรือนเก่าทางเหนือ',
      ],
      [
        'It stands on timber posts, and air moves freely beneath.',
        'ตัวเรือนตั้งบนเสาไม้ ลมลอดใต้พื้นได้สะดวก',
      ],
      [
        'Carved kalae mark it as Lanna from the end of the lane.',
        'กาแลแกะสลักบอกความเป็นล้านนาตั้งแต่ปากซอย',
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
      ['Glass set high in the gables glows after dark.', 'ช่องแสงบนหน้าจั่วส่องสว่างยามค่ำ'],
      [
        'A dark metal roof and pale timber gables give it the look of a barn.',
        'หลังคาเมทัลชีทสีเข้มกับหน้าจั่วไม้สีอ่อนให้รูปทรงแบบโรงนา',
      ],
      [
        'Clipped eaves keep the outline as simple as a child’s drawing.',
        'ชายคาสั้นทำให้ทรงบ้านเรียบง่ายเหมือนภาพวาด',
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
      ['Slatted screens soften the light at the windows.', 'ระแนงหน้าต่างช่วยกรองแสงให้นุ่มลง'],
      [
        'Dark tiles and natural timber make a quiet backdrop for a garden.',
        'กระเบื้องสีเข้มกับไม้สีธรรมชาติเป็นฉากหลังที่สงบให้สวน',
      ],
      [
        'The gentle gable reaches almost a metre past the walls.',
        'หลังคาจั่วลาดน้อยยื่นพ้นผนังเกือบหนึ่งเมตร',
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
      ['The jagged roofline is borrowed from old factories.', 'แนวหลังคาหยักหยิบยืมมาจากโรงงานเก่า'],
      ['Big gridded windows give the rooms a studio’s light.', 'หน้าต่างตารางบานใหญ่ให้แสงแบบสตูดิโอ'],
      ['Brick, cement and steel are left as they are.', 'อิฐ ปูน และเหล็กโชว์ผิวจริงโดยไม่ปิดทับ'],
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
      ['A fanlight crowns each tall window.', 'หน้าต่างทรงสูงทุกบานมีช่องแสงโค้งอยู่ด้านบน'],
      ['Visitors arrive under a white arch.', 'แขกเดินเข้าบ้านผ่านซุ้มโค้งสีขาว'],
      [
        'White mouldings and red tiles give it the manners of an older house.',
        'คิ้วบัวสีขาวกับกระเบื้องสีแดงให้ความสง่าแบบบ้านเก่า',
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
      [
        'Braced timber posts and boarded walls belong beside an orchard.',
        'เสาไม้มีค้ำยันกับผนังตีเกล็ดเข้ากับบรรยากาศสวนผลไม้',
      ],
      ['The steep metal roof sheds a storm quickly.', 'หลังคาเมทัลชีททรงชันระบายน้ำฝนได้เร็ว'],
      ['Tall, white-trimmed windows give it a country face.', 'หน้าต่างทรงสูงกรอบขาวให้หน้าตาแบบบ้านไร่'],
    ],
    inside: [
      'Sage green, white and honey-coloured wood make it homely.',
      'สีเขียวเสจ สีขาว และไม้สีน้ำผึ้งให้บรรยากาศอบอุ่น',
    ],
  },
}
