import { between } from '../draft'
import { fittedRoom, type SpaceLayout } from './space'

export const BATHROOMS: SpaceLayout[] = [
  {
    category: 'bathroom',
    styles: ['tropical', 'japanese', 'modern', 'lanna', 'contemporary'],
    name: ['garden bathroom', 'ห้องน้ำวิวสวน'],
    pitch: [
      'For a main bedroom that looks on to a walled garden. The bath stands at a full-height window, with a separate shower and two basins, so two people can get ready at once.',
      'เหมาะกับห้องนอนใหญ่ที่ติดสวนมีรั้วมิดชิด วางอ่างอาบน้ำริมหน้าต่างบานสูง แยกส่วนฝักบัว และมีอ่างล้างหน้าคู่ให้ใช้พร้อมกันได้สองคน',
    ],
    draw: (random) => {
      const width = between(random, 3.75, 4.5)
      return fittedRoom(
        'bathroom',
        [width, between(random, 3.25, 4)],
        [
          ['window', 'back', 0.7, width - 1.75, 0.1],
          ['door', 'front', -0.15, 0.8],
        ],
        [
          ['bathtub', 'back', width / 2 - 1.05, 1.7, 0.85, 0.25],
          ['shower', 'back', -0.01, 0.9, 1.2],
          ['basin', 'left', 0.45, 1.7, 0.5],
          ['toilet', 'left', 2.3, 0.7, 0.7],
        ],
      )
    },
  },
  {
    category: 'bathroom',
    styles: ['minimal', 'loft', 'nordic', 'thai_contemporary', 'modern'],
    name: ['small shower room', 'ห้องน้ำขนาดเล็ก'],
    pitch: [
      'Fits the bathroom of a townhouse or a condominium. The shower takes the far end under the window, behind glass, so the floor by the basin and toilet stays dry.',
      'ลงตัวกับห้องน้ำทาวน์เฮาส์หรือคอนโด ส่วนอาบน้ำอยู่ด้านในสุดใต้หน้าต่างและกั้นด้วยกระจก พื้นหน้าอ่างล้างหน้ากับโถสุขภัณฑ์จึงแห้งอยู่เสมอ',
    ],
    draw: (random) => {
      const width = between(random, 1.75, 2.25)
      return fittedRoom(
        'bathroom',
        [width, between(random, 2.75, 3.25)],
        [
          ['window', 'back', -0.2, 0.8, 1.5],
          ['door', 'front', -0.12, 0.7],
        ],
        [
          ['shower', 'back', 0, width - 0.14, 0.9],
          ['toilet', 'left', 1, 0.7, 0.7],
          ['basin', 'left', 1.75, 0.8, 0.48],
        ],
      )
    },
  },
  {
    category: 'bathroom',
    styles: ['colonial', 'farmhouse', 'nordic', 'minimal'],
    name: ['family bathroom', 'ห้องน้ำครอบครัว'],
    pitch: [
      'Suits a home with small children. The bath lies under the window with floor to kneel on beside it, and the wide vanity holds everyone’s things.',
      'เหมาะกับบ้านที่มีเด็กเล็ก อ่างอาบน้ำอยู่ใต้หน้าต่างและมีที่ว่างข้างอ่างให้นั่งอาบน้ำให้ลูก เคาน์เตอร์อ่างล้างหน้ากว้างพอเก็บของใช้ของทุกคน',
    ],
    draw: (random) => {
      const width = between(random, 2.5, 3)
      return fittedRoom(
        'bathroom',
        [width, between(random, 3.25, 3.75)],
        [
          ['window', 'back', width / 2 - 0.5, 1.4, 1],
          ['door', 'front', -0.15, 0.7],
        ],
        [
          ['bathtub', 'back', -0.05, 1.7, 0.8, 0.08],
          ['plant', 'back', 0.05, 0.5, 0.5, 0.1],
          ['basin', 'left', 1.05, 1.2, 0.5],
          ['toilet', 'left', 2.35, 0.7, 0.7],
        ],
      )
    },
  },
  {
    category: 'bathroom',
    styles: ['contemporary', 'japanese', 'loft', 'colonial'],
    name: ['step-free bathroom', 'ห้องน้ำพื้นเรียบสำหรับผู้สูงอายุ'],
    pitch: [
      'Made for older parents. The door is 90 cm wide, the shower has no kerb, and all three fittings share one wall, which leaves the floor clear and keeps the pipes short.',
      'ออกแบบเพื่อผู้สูงอายุ ประตูกว้าง 90 ซม. ส่วนอาบน้ำไม่มีขอบให้สะดุด สุขภัณฑ์ทั้งสามชิ้นเรียงบนผนังเดียว พื้นจึงโล่งและเดินท่อสั้น',
    ],
    draw: (random) =>
      fittedRoom(
        'bathroom',
        [between(random, 3.25, 3.75), between(random, 2.25, 2.75)],
        [
          ['window', 'left', 0.9, 1, 1.2],
          ['door', 'front', -0.15, 0.9],
        ],
        [
          ['shower', 'back', 0, 1.1, 1.1],
          ['toilet', 'back', 1.2, 0.7, 0.7],
          ['basin', 'back', -0.1, 1, 0.5],
        ],
      ),
  },
]
