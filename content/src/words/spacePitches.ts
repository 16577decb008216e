import type { Phrase } from './phrase'

/** Whom a layout suits and why, by its name: one for each style that it is made in, in order. */
export const SPACE_PITCHES: Record<string, Phrase[]> = {
  'garden bathroom': [
    [
      'For a main bedroom that looks on to a walled garden. The bath stands at a full-height window, with a separate shower and two basins, so two people can get ready at once.',
      'เหมาะกับห้องนอนใหญ่ที่ติดสวนมีรั้วมิดชิด วางอ่างอาบน้ำริมหน้าต่างบานสูง แยกส่วนฝักบัว และมีอ่างล้างหน้าคู่ให้ใช้พร้อมกันได้สองคน',
    ],
    [
      'For anyone who ends the day with a long soak. The bath faces greenery through glass that runs almost to the floor, and the shower has a corner of its own.',
      'เหมาะกับคนที่ชอบแช่น้ำนาน ๆ หลังเลิกงาน อ่างอาบน้ำหันรับสีเขียวของสวนผ่านกระจกที่ยาวเกือบจรดพื้น ส่วนฝักบัวแยกไปอยู่อีกมุม',
    ],
    [
      'A couple who leave for work at the same hour get a basin each. The middle of the floor is left open, with the bath and the garden beyond it.',
      'คู่ที่ออกไปทำงานเวลาเดียวกันไม่ต้องรอคิว เพราะมีอ่างล้างหน้าคนละใบ กลางห้องเปิดโล่ง มองไปเห็นอ่างอาบน้ำกับสวนด้านหลัง',
    ],
    [
      'Suits a guest house or a weekend home with a private yard. One big window does the lighting by day, so bathing here feels like bathing outdoors.',
      'เหมาะกับบ้านพักรับรองหรือบ้านวันหยุดที่มีลานส่วนตัว หน้าต่างบานใหญ่ให้แสงพอตลอดวัน อาบน้ำแล้วรู้สึกเหมือนอยู่กลางแจ้ง',
    ],
    [
      'For owners turning a spare ground-floor room into a bathroom. It holds a freestanding bath, a shower and a double vanity, and still has room to dry off.',
      'เหมาะกับคนที่จะเปลี่ยนห้องว่างชั้นล่างเป็นห้องน้ำ วางได้ครบทั้งอ่างลอยตัว ฝักบัว และเคาน์เตอร์อ่างคู่ โดยยังเหลือที่ให้ยืนเช็ดตัว',
    ],
  ],
  'small shower room': [
    [
      'Fits the bathroom of a townhouse or a condominium. The shower takes the far end under the window, behind glass, so the floor by the basin and toilet stays dry.',
      'ลงตัวกับห้องน้ำทาวน์เฮาส์หรือคอนโด ส่วนอาบน้ำอยู่ด้านในสุดใต้หน้าต่างและกั้นด้วยกระจก พื้นหน้าอ่างล้างหน้ากับโถสุขภัณฑ์จึงแห้งอยู่เสมอ',
    ],
    [
      'For a first flat or a rented room. Basin, toilet and shower follow one another down the same wall, which keeps the plumbing short and cheap.',
      'เหมาะกับห้องชุดห้องแรกหรือห้องเช่า อ่างล้างหน้า โถสุขภัณฑ์ และฝักบัวเรียงต่อกันบนผนังเดียว งานท่อจึงสั้นและประหยัด',
    ],
    [
      'A second bathroom for a family tired of queuing. It needs little floor, and the high window lets out steam without giving up privacy.',
      'ห้องน้ำห้องที่สองสำหรับบ้านที่ต้องต่อคิวกันทุกเช้า ใช้พื้นที่น้อย หน้าต่างบานสูงระบายไอน้ำได้โดยคนข้างนอกมองไม่เห็น',
    ],
    [
      'Suits a guest room. Visitors reach the basin first and the shower last, so nobody crosses a wet floor to wash their hands.',
      'เหมาะกับห้องนอนแขก เปิดประตูมาเจออ่างล้างหน้าก่อน ส่วนฝักบัวอยู่ในสุด จึงไม่ต้องเดินลุยพื้นเปียกไปล้างมือ',
    ],
    [
      'For people who want less to scrub. The vanity hangs clear of the floor, and one glass screen keeps the spray at the far end.',
      'เหมาะกับคนที่ไม่อยากเสียเวลาขัดห้องน้ำ ตู้ใต้อ่างแขวนลอยจากพื้น และมีฉากกระจกกันน้ำกระเด็นไว้ด้านในสุด',
    ],
  ],
  'family bathroom': [
    [
      'Suits a home with small children. The bath lies under the window with floor to kneel on beside it, and the wide vanity holds everyone’s things.',
      'เหมาะกับบ้านที่มีเด็กเล็ก อ่างอาบน้ำอยู่ใต้หน้าต่างและมีที่ว่างข้างอ่างให้นั่งอาบน้ำให้ลูก เคาน์เตอร์อ่างล้างหน้ากว้างพอเก็บของใช้ของทุกคน',
    ],
    [
      'For parents who do bath time every evening. The toilet and basin are near the door, so a child in the tub is in nobody’s way.',
      'เหมาะกับพ่อแม่ที่อาบน้ำให้ลูกทุกเย็น โถสุขภัณฑ์กับอ่างล้างหน้าอยู่ใกล้ประตู ลูกเล่นน้ำในอ่างได้โดยไม่ขวางใคร',
    ],
    [
      'One bathroom for two or three bedrooms to share. A 1.2 m vanity has space for every toothbrush, and daylight falls straight on the bath.',
      'ห้องน้ำรวมสำหรับสองถึงสามห้องนอน เคาน์เตอร์ยาว 1.2 ม. วางแปรงสีฟันได้ครบทุกคน และแสงธรรมชาติส่องลงที่อ่างอาบน้ำพอดี',
    ],
    [
      'Suits those who want a full-length bath in a room of ordinary size. The 1.7 m tub goes across the end, and one whole side stays free to walk along.',
      'เหมาะกับคนที่อยากได้อ่างอาบน้ำเต็มตัวในห้องขนาดทั่วไป อ่างยาว 1.7 ม. วางขวางท้ายห้อง อีกฝั่งจึงโล่งเป็นทางเดินตลอดแนว',
    ],
  ],
  'step-free bathroom': [
    [
      'Made for older parents. The door is 90 cm wide, the shower has no kerb, and all three fittings share one wall, which leaves the floor clear and keeps the pipes short.',
      'ออกแบบเพื่อผู้สูงอายุ ประตูกว้าง 90 ซม. ส่วนอาบน้ำไม่มีขอบให้สะดุด สุขภัณฑ์ทั้งสามชิ้นเรียงบนผนังเดียว พื้นจึงโล่งและเดินท่อสั้น',
    ],
    [
      'For a household planning for old age. Rails stand beside the toilet, the shower has a stool, and there is no step between them.',
      'เหมาะกับบ้านที่เตรียมไว้อยู่ยามสูงวัย มีราวจับข้างโถสุขภัณฑ์ มีม้านั่งอาบน้ำ และพื้นเรียบเสมอกันทั้งห้อง',
    ],
    [
      'Suits someone who walks with a stick or a frame. They come in by a 90 cm door to open floor, with every fitting straight ahead.',
      'เหมาะกับคนที่ใช้ไม้เท้าหรือเครื่องช่วยเดิน ผ่านประตูกว้าง 90 ซม. เข้ามาเป็นพื้นโล่ง สุขภัณฑ์ทุกชิ้นอยู่ตรงหน้า',
    ],
    [
      'For a family caring for a grandparent at home. There is room for a helper to stand by the toilet and the level shower.',
      'เหมาะกับครอบครัวที่ดูแลปู่ย่าตายายเองที่บ้าน มีที่ให้ผู้ดูแลยืนช่วยได้ทั้งหน้าโถสุขภัณฑ์และส่วนอาบน้ำที่ไม่มีขอบกั้น',
    ],
  ],
  'double carport': [
    [
      'For a two-car household. No post stands between the cars, so both sets of doors open wide, and the open sides let the heat out.',
      'เหมาะกับบ้านที่มีรถสองคัน ไม่มีเสาคั่นกลางจึงเปิดประตูรถได้สะดวกทั้งสองคัน ด้านข้างโปร่งช่วยระบายความร้อน',
    ],
    [
      'Suits a couple who both drive to work. The cars stand side by side, so neither has to be moved to let the other out.',
      'เหมาะกับคู่ที่ขับรถไปทำงานทั้งสองคน จอดเคียงกันได้ จึงไม่ต้องเลื่อนคันหนึ่งเพื่อให้อีกคันออก',
    ],
    [
      'For owners whose cars bake in the sun. One roof shades both, and a planted strip down the side softens the paving.',
      'เหมาะกับบ้านที่รถต้องจอดตากแดดทั้งวัน หลังคาผืนเดียวคลุมได้สองคัน และมีแปลงต้นไม้ด้านข้างช่วยลดความแข็งของลานปูน',
    ],
    [
      'For a family that often has people round. With the cars out, the clear span becomes a shaded floor for a merit-making or a party.',
      'เหมาะกับบ้านที่มีแขกมาบ่อย เมื่อถอยรถออก ใต้หลังคาที่ไม่มีเสากลางก็ใช้จัดงานทำบุญหรืองานเลี้ยงได้',
    ],
  ],
  'carport with a store': [
    [
      'Suits a house that has run out of cupboards. A locked store shares the roof with two cars, and keeps tools, bicycles and the water pump out of the rain.',
      'เหมาะกับบ้านที่ที่เก็บของไม่พอ มีห้องเก็บของล็อกได้อยู่ใต้หลังคาเดียวกับรถสองคัน เก็บเครื่องมือ จักรยาน และปั๊มน้ำให้พ้นฝน',
    ],
    [
      'For keen gardeners. The mower, hose and fertiliser go in a store 2 m wide, next to two parking spaces and away from the house.',
      'เหมาะกับคนรักสวน เครื่องตัดหญ้า สายยาง และปุ๋ยเก็บในห้องกว้าง 2 ม. ข้างที่จอดรถสองคัน ไม่ต้องนำเข้าบ้าน',
    ],
    [
      'Suits people who sell from home. Stock goes from the boot to the store under one roof, whatever the weather.',
      'เหมาะกับคนที่ค้าขายจากบ้าน ยกสินค้าจากท้ายรถเข้าห้องเก็บของได้ใต้หลังคาเดียวกัน ฝนตกก็ไม่เปียก',
    ],
    [
      'For a family with camping and sports gear. The store runs the full depth of the two bays, so long things fit and loading is quick.',
      'เหมาะกับครอบครัวที่มีอุปกรณ์แคมป์และกีฬาเยอะ ห้องเก็บของลึกเท่าช่องจอดรถทั้งสอง เก็บของยาวได้และขนขึ้นรถสะดวก',
    ],
  ],
  'carport with a sitting deck': [
    [
      'For one car and the neighbours who drop by. The same roof shades a deck beside it, a dry place to unload the shopping or to sit in the evening.',
      'สำหรับรถหนึ่งคันและเพื่อนบ้านที่แวะมาหา หลังคาเดียวกันคลุมชานด้านข้าง ใช้ขนของลงจากรถโดยไม่เปียกฝนหรือนั่งรับลมตอนเย็น',
    ],
    [
      'Suits a house with no porch of its own. Callers can be given a seat and a glass of water beside the car, without coming indoors.',
      'เหมาะกับบ้านที่ไม่มีเฉลียงรับแขก ใครมาหาก็เชิญนั่งดื่มน้ำที่ชานข้างรถได้ โดยไม่ต้องเข้าในตัวบ้าน',
    ],
    [
      'For a small front yard that must do two jobs. One roof covers the car and an outdoor sofa, in place of a carport and a separate sala.',
      'เหมาะกับหน้าบ้านที่มีที่จำกัด หลังคาเดียวคลุมทั้งรถและชุดโซฟา ไม่ต้องสร้างโรงรถกับศาลาแยกกัน',
    ],
  ],
  'single carport': [
    [
      'Fits the strip beside a small house. It stands on its own posts, so it can settle without cracking the house, and has a store across the back.',
      'ลงตัวกับที่ว่างข้างบ้านหลังเล็ก ตั้งบนเสาของตัวเอง เมื่อทรุดตัวจึงไม่ดึงผนังบ้านให้ร้าว และมีห้องเก็บของอยู่ด้านหลัง',
    ],
    [
      'For a one-car home with things to put away. The store closes off the far end, where it takes no extra frontage.',
      'เหมาะกับบ้านที่มีรถคันเดียวและมีของต้องเก็บ ห้องเก็บของอยู่ท้ายช่องจอด จึงไม่กินหน้ากว้างของที่ดินเพิ่ม',
    ],
    [
      'A small first addition for new owners. It keeps the car out of the rain, and the bucket and tools are just behind it in the store.',
      'งานต่อเติมชิ้นแรกสำหรับคนเพิ่งย้ายเข้าบ้าน รถไม่ต้องตากฝน ส่วนถังน้ำกับเครื่องมือก็อยู่ในห้องเก็บของด้านหลัง',
    ],
  ],
  'sala and lily pond': [
    [
      'For those who want to sit outside at midday. The sala gives shade and keeps off the rain, and looks over a lily pond with a lawn beside it.',
      'เหมาะกับคนที่อยากนั่งนอกบ้านได้แม้ตอนเที่ยง ศาลาให้ร่มเงาและกันฝน มองออกไปเห็นบ่อบัวกับสนามหญ้าด้านข้าง',
    ],
    [
      'Suits retired owners who are at home all day. The sofa in the sala is at the water’s edge, near enough to feed the fish from.',
      'เหมาะกับวัยเกษียณที่อยู่บ้านทั้งวัน ศาลาตั้งชิดขอบบ่อ นั่งพักแล้วลุกไปให้อาหารปลาได้ในก้าวเดียว',
    ],
    [
      'For hosts who would rather receive guests outdoors. Stepping stones cross the lawn toward a deck and a roofed seat behind the lilies.',
      'เหมาะกับคนที่ชอบรับแขกนอกบ้าน ทางเดินแผ่นหินพาข้ามสนามหญ้าไปยังชานไม้และศาลาหลังกอบัว',
    ],
    [
      'For anyone who needs a quiet place away from the house. Beds on three sides screen the neighbours, and the pond lies between the sala and the back door.',
      'เหมาะกับคนที่อยากมีมุมสงบห่างจากตัวบ้าน แปลงต้นไม้สามด้านช่วยบังสายตาเพื่อนบ้าน และมีบ่อบัวคั่นระหว่างศาลากับบ้าน',
    ],
  ],
  'pool garden': [
    [
      'Turns a back yard into a place for the weekend. The pool runs along a sun deck with two loungers, and parents can watch it from the shade of the pavilion.',
      'เปลี่ยนหลังบ้านให้เป็นที่พักผ่อนวันหยุด สระว่ายน้ำขนานกับชานไม้พร้อมเตียงอาบแดดสองตัว ผู้ใหญ่นั่งดูเด็กเล่นน้ำได้จากร่มศาลา',
    ],
    [
      'For people who would swim every day if the water were at the door. The pool takes the full width between the beds, and the pavilion is there for drying off.',
      'เหมาะกับคนที่อยากว่ายน้ำทุกวันโดยไม่ต้องออกจากบ้าน สระยาวเต็มความกว้างระหว่างแปลงต้นไม้ ขึ้นจากน้ำก็นั่งพักในศาลาได้เลย',
    ],
    [
      'Suits a holiday home or a villa to let. Guests can choose sun on the loungers or shade on the sofa, both a step from the water.',
      'เหมาะกับบ้านพักตากอากาศหรือพูลวิลล่าให้เช่า แขกเลือกได้ว่าจะนอนอาบแดดหรือนั่งโซฟาในร่ม ทั้งสองมุมอยู่ติดขอบสระ',
    ],
    [
      'For owners who like to entertain and hate to mow. Water, deck and paving cover the ground, and the planting keeps to the walls.',
      'เหมาะกับคนที่ชอบจัดงานสังสรรค์แต่ไม่อยากตัดหญ้า พื้นที่ทั้งหมดเป็นสระ ชานไม้ และลานปูพื้น ส่วนต้นไม้ปลูกชิดแนวรั้ว',
    ],
  ],
  'family lawn and patio': [
    [
      'Suits children and dogs. One open lawn is edged with flowering beds, and a paved corner holds a table for six beside a tree.',
      'เหมาะกับบ้านที่มีเด็กและสัตว์เลี้ยง สนามหญ้าโล่งผืนเดียวล้อมด้วยแปลงไม้ดอก มีลานปูพื้นวางโต๊ะหกที่นั่งข้างต้นไม้',
    ],
    [
      'For a family that eats outside in the cool season. Six can sit on firm paving while the children run on the grass in full view.',
      'เหมาะกับครอบครัวที่ชอบทานข้าวนอกบ้านในหน้าหนาว นั่งได้หกคนบนลานปูพื้น และมองเห็นเด็ก ๆ วิ่งเล่นบนสนามได้ตลอด',
    ],
    [
      'A first garden for a new house, with nothing to build but a patio. The rest is turf, beds and one tree, which can go in a little at a time.',
      'สวนแรกของบ้านใหม่ที่มีงานก่อสร้างแค่ลานปูพื้น ที่เหลือเป็นหญ้า แปลงต้นไม้ และไม้ยืนต้นหนึ่งต้น จึงค่อย ๆ ทำไปทีละส่วนได้',
    ],
    [
      'Suits people who like to potter among plants. Beds run round three sides within reach of the lawn, with a bench to rest on afterwards.',
      'เหมาะกับคนชอบปลูกต้นไม้ แปลงปลูกล้อมสามด้านและดูแลได้จากสนามหญ้า เสร็จแล้วก็มีม้านั่งให้พัก',
    ],
  ],
  'gravel courtyard': [
    [
      'For busy people with a small yard. There is no grass to mow: one tree stands in gravel among rocks, with a deck to sit on and rain that drains straight away.',
      'เหมาะกับคนมีเวลาน้อยและพื้นที่จำกัด ไม่มีหญ้าให้ตัด มีต้นไม้เด่นหนึ่งต้นกลางลานกรวดและก้อนหิน พร้อมชานไม้สำหรับนั่งพัก น้ำฝนซึมลงดินได้ทันที',
    ],
    [
      'Suits a couple who take their coffee outdoors. Two chairs on a deck sit beside rocks, pale gravel and a single tree.',
      'เหมาะกับคู่ที่ชอบจิบกาแฟนอกบ้าน เก้าอี้สองตัวบนชานไม้ตั้งอยู่ข้างก้อนหิน ลานกรวดสีอ่อน และต้นไม้เด่นหนึ่งต้น',
    ],
    [
      'For a yard where grass has never done well. Gravel takes its place and never turns to mud, and the green comes from the beds along the walls.',
      'เหมาะกับลานที่ปลูกหญ้าเท่าไรก็ไม่ขึ้น ใช้กรวดแทนจึงไม่เฉอะแฉะ และได้สีเขียวจากแปลงต้นไม้ริมรั้ว',
    ],
    [
      'For owners who are often away. Only the borders and one tree need water, and the deck is ready to sit on the day they return.',
      'เหมาะกับคนที่เดินทางบ่อย มีแค่แปลงริมรั้วกับต้นไม้หนึ่งต้นที่ต้องรดน้ำ กลับมาวันไหนก็นั่งพักที่ชานได้ทันที',
    ],
  ],
  'island kitchen': [
    [
      'For people who cook together. Sink, hob and fridge make an L, and the island gives a second cook a worktop and everyone else a place for breakfast.',
      'เหมาะกับบ้านที่ชอบทำอาหารด้วยกัน อ่างล้างจาน เตา และตู้เย็นเรียงเป็นรูปตัวแอล ส่วนไอส์แลนด์ใช้เตรียมอาหารและนั่งทานมื้อเช้าได้',
    ],
    [
      'Suits a baker. The island is 1.8 m of clear worktop, one turn from the sink and away from the heat of the hob.',
      'เหมาะกับคนชอบทำขนม ไอส์แลนด์ยาว 1.8 ม. เป็นที่นวดแป้งโล่ง ๆ หันตัวก็ถึงอ่างล้างจาน และอยู่ห่างจากความร้อนของเตา',
    ],
    [
      'For hosts who want company while they cook. Friends take the stools on the far side of the island, clear of the path between fridge, sink and hob.',
      'เหมาะกับคนที่ชอบทำอาหารไปคุยไป เพื่อนนั่งสตูลอีกฝั่งของไอส์แลนด์ได้ โดยไม่ขวางทางระหว่างตู้เย็น อ่างล้างจาน และเตา',
    ],
    [
      'For parents with school-age children. Homework can be done at the island while dinner is made along the two walls behind it.',
      'เหมาะกับบ้านที่มีลูกวัยเรียน ลูกนั่งทำการบ้านที่ไอส์แลนด์ ขณะที่พ่อแม่ทำมื้อเย็นอยู่ที่เคาน์เตอร์สองด้านถัดไป',
    ],
  ],
  'eat-in kitchen': [
    [
      'Suits a small house with no dining room. The units keep to two walls, which leaves the middle for a table where four can eat beside the cook.',
      'เหมาะกับบ้านหลังเล็กที่ไม่มีห้องอาหารแยก ชุดครัวชิดผนังสองด้าน เหลือพื้นที่กลางห้องวางโต๊ะสี่ที่นั่งให้ทานข้าวใกล้คนทำ',
    ],
    [
      'For a family of four on busy mornings. Food goes from hob to table in two steps, and the plates go back to the sink as quickly.',
      'เหมาะกับครอบครัวสี่คนที่ตอนเช้าต้องรีบ ยกอาหารจากเตาถึงโต๊ะในสองก้าว ทานเสร็จก็เก็บจานลงอ่างได้ทันที',
    ],
    [
      'Suits a couple who cook simply. A short L of units costs less than an island, and the table doubles as a place to chop or to work.',
      'เหมาะกับคู่ที่ทำอาหารง่าย ๆ ชุดครัวตัวแอลสั้น ๆ ประหยัดกว่าทำไอส์แลนด์ และโต๊ะอาหารก็ใช้เตรียมของหรือนั่งทำงานได้',
    ],
    [
      'For a home where everyone ends up in the kitchen anyway. They get a proper table in the middle, and whoever washes up gets the window.',
      'เหมาะกับบ้านที่ทุกคนชอบมารวมตัวกันในครัว มีโต๊ะให้นั่งจริงจังกลางห้อง ส่วนคนล้างจานก็ได้มองวิวนอกหน้าต่าง',
    ],
  ],
  'Thai kitchen': [
    [
      'For a household that stir-fries every day. Masonry counters take the pounding of a mortar, two wide windows carry the smoke away, and a door keeps it from the house.',
      'เหมาะกับบ้านที่ผัดแกงทุกวัน เคาน์เตอร์ปูนรับแรงตำครกได้ หน้าต่างกว้างสองด้านช่วยระบายควัน และมีประตูกั้นกลิ่นไม่ให้เข้าตัวบ้าน',
    ],
    [
      'For cooks who fry chilli and grill fish. Windows on two walls draw the air across the room, and the smell stays behind a closed door.',
      'เหมาะกับคนที่คั่วพริกย่างปลาเป็นประจำ หน้าต่างสองด้านให้ลมพัดผ่านห้อง และกลิ่นถูกกั้นไว้หลังประตู',
    ],
    [
      'Suits someone who cooks to sell. The L of masonry counter can be scrubbed down daily, and the open floor takes big pots and baskets.',
      'เหมาะกับคนทำอาหารขาย เคาน์เตอร์ปูนรูปตัวแอลขัดล้างได้ทุกวัน พื้นกลางห้องโล่งพอวางหม้อใหญ่และตะกร้าของสด',
    ],
    [
      'For a house whose indoor kitchen is only fit for toast. The heavy cooking moves here, with the sink under a 2 m window and the hob on its own wall.',
      'เหมาะกับบ้านที่ครัวในทำได้แค่อาหารเบา ๆ ย้ายงานครัวหนักมาไว้ที่นี่ อ่างล้างจานอยู่ใต้หน้าต่างกว้าง 2 ม. และเตาแยกไปอีกผนัง',
    ],
  ],
  'garden living room': [
    [
      'For a family that spends its evenings together. The sofa faces the television across the room, not the glare, and wide sliding doors open the far wall to the garden.',
      'เหมาะกับครอบครัวที่ใช้เวลาช่วงเย็นด้วยกัน โซฟาหันเข้าหาทีวีโดยไม่ย้อนแสง และมีประตูบานเลื่อนกว้างเปิดออกสู่สวน',
    ],
    [
      'Suits people who are proud of their garden. Three metres of sliding glass make it the picture on the end wall.',
      'เหมาะกับคนที่ภูมิใจในสวนของตัวเอง ประตูกระจกบานเลื่อนกว้างสามเมตรทำให้สวนกลายเป็นภาพประดับท้ายห้อง',
    ],
    [
      'For a home with a toddler. The seats gather to one side, which leaves open floor to play on between the sofa and the television.',
      'เหมาะกับบ้านที่มีลูกวัยหัดเดิน ชุดที่นั่งรวมอยู่ฝั่งเดียว จึงเหลือพื้นโล่งให้เล่นระหว่างโซฟากับทีวี',
    ],
    [
      'For those who prefer a breeze to air conditioning. The garden doors face the way in, so air can pass right through the room.',
      'เหมาะกับคนที่ชอบลมธรรมชาติมากกว่าแอร์ ประตูสวนอยู่ตรงข้ามทางเข้าห้อง ลมจึงพัดผ่านได้ตลอด',
    ],
  ],
  'reading lounge': [
    [
      'Suits readers and people who like to talk. The seats gather round one table with no screen to face, and daylight comes from the side, over the shoulder.',
      'เหมาะกับคนรักการอ่านและชอบนั่งคุย ที่นั่งล้อมโต๊ะกลางโดยไม่มีจอทีวี แสงธรรมชาติเข้าทางด้านข้างจึงอ่านได้สบายตา',
    ],
    [
      'For anyone with more books than places to put them. The shelves stand next to the sofa, and the armchair has the window.',
      'เหมาะกับคนที่มีหนังสือมากกว่าที่เก็บ ชั้นหนังสืออยู่ข้างโซฟา ส่วนอาร์มแชร์ได้มุมริมหน้าต่าง',
    ],
    [
      'A second sitting room for a house where the television is always on. It has a long sofa, one good chair and nothing to switch off.',
      'ห้องนั่งเล่นห้องที่สองสำหรับบ้านที่เปิดทีวีทั้งวัน มีโซฟายาว เก้าอี้นั่งสบายหนึ่งตัว และความเงียบ',
    ],
    [
      'Suits older owners who have friends to tea. Sofa and chair are close enough for easy talk, and the low sill lets them see out while seated.',
      'เหมาะกับผู้ใหญ่ที่มีเพื่อนมาจิบชา โซฟากับเก้าอี้อยู่ใกล้พอให้คุยกันได้ยินชัด และขอบหน้าต่างต่ำจนนั่งมองสวนได้',
    ],
  ],
  'living and dining room': [
    [
      'Makes the most of a townhouse’s long ground floor. The table for six takes the light by the garden doors, and the sofa keeps to one wall, so the way through stays clear.',
      'ใช้ชั้นล่างทรงยาวของทาวน์เฮาส์ได้คุ้ม โต๊ะอาหารหกที่นั่งรับแสงริมประตูสวน ส่วนโซฟาชิดผนังด้านเดียว ทางเดินจึงโล่งตลอดแนว',
    ],
    [
      'For a family with one room to do everything in. Meals have the garden end and television the other, with no wall to block the light.',
      'เหมาะกับครอบครัวที่ใช้ห้องเดียวทำทุกอย่าง มุมทานข้าวอยู่ฝั่งสวน มุมดูทีวีอยู่อีกฝั่ง โดยไม่มีผนังมาบังแสง',
    ],
    [
      'Suits people who have friends to dinner. Six sit down by the sliding doors, and afterwards the sofa is a few steps away.',
      'เหมาะกับคนที่ชอบชวนเพื่อนมาทานข้าว นั่งได้หกคนริมประตูบานเลื่อน อิ่มแล้วก็ย้ายไปคุยต่อที่โซฟาในไม่กี่ก้าว',
    ],
    [
      'For someone who works from home without a study. The big table has the best daylight and shelves beside it, and the sofa is kept for evenings.',
      'เหมาะกับคนทำงานที่บ้านแต่ไม่มีห้องทำงาน โต๊ะตัวใหญ่ได้แสงดีที่สุดและมีชั้นวางของอยู่ข้าง ๆ ส่วนโซฟาเก็บไว้พักตอนเย็น',
    ],
  ],
}
