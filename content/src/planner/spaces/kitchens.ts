import { between } from '../draft'
import { fittedRoom, type SpaceLayout } from './space'

export const KITCHENS: SpaceLayout[] = [
  {
    category: 'other',
    styles: ['modern', 'farmhouse', 'contemporary', 'loft'],
    name: ['island kitchen', 'ห้องครัวพร้อมไอส์แลนด์'],
    pitch: [
      'For people who cook together. Sink, hob and fridge make an L, and the island gives a second cook a worktop and everyone else a place for breakfast.',
      'เหมาะกับบ้านที่ชอบทำอาหารด้วยกัน อ่างล้างจาน เตา และตู้เย็นเรียงเป็นรูปตัวแอล ส่วนไอส์แลนด์ใช้เตรียมอาหารและนั่งทานมื้อเช้าได้',
    ],
    draw: (random) => {
      const width = between(random, 4.25, 5)
      return fittedRoom(
        'kitchen',
        [width, between(random, 3.75, 4.5)],
        [
          ['window', 'back', width / 2 - 1.2, 1.8, 1.1],
          ['passage', 'front', -0.3, 1.5],
        ],
        [
          ['sink_counter', 'back', 0, width - 0.95, 0.6],
          ['fridge', 'back', -0.03, 0.75, 0.68],
          ['counter', 'left', 0.6, 2.4, 0.6],
          ['island', 'back', 1.6, 1.8, 1.2, 1.6],
        ],
      )
    },
  },
  {
    category: 'other',
    styles: ['nordic', 'japanese', 'minimal', 'colonial'],
    name: ['eat-in kitchen', 'ห้องครัวพร้อมโต๊ะอาหาร'],
    pitch: [
      'Suits a small house with no dining room. The units keep to two walls, which leaves the middle for a table where four can eat beside the cook.',
      'เหมาะกับบ้านหลังเล็กที่ไม่มีห้องอาหารแยก ชุดครัวชิดผนังสองด้าน เหลือพื้นที่กลางห้องวางโต๊ะสี่ที่นั่งให้ทานข้าวใกล้คนทำ',
    ],
    draw: (random) => {
      const width = between(random, 3.75, 4.5)
      return fittedRoom(
        'kitchen',
        [width, between(random, 4, 4.5)],
        [
          ['window', 'back', width / 2 - 1.05, 1.4, 1.1],
          ['passage', 'front', -0.3, 1.2],
        ],
        [
          ['sink_counter', 'back', 0, width - 0.9, 0.6],
          ['fridge', 'back', -0.03, 0.7, 0.68],
          ['counter', 'left', 0.6, 1.8, 0.6],
          ['dining_table', 'back', 1.75, 1.3, 1.7, 1.45],
          ['plant', 'left', 2.55, 0.5, 0.5],
        ],
      )
    },
  },
  {
    category: 'other',
    styles: ['thai_contemporary', 'tropical', 'loft', 'lanna'],
    name: ['Thai kitchen', 'ครัวไทยหลังบ้าน'],
    pitch: [
      'For a household that stir-fries every day. Masonry counters take the pounding of a mortar, two wide windows carry the smoke away, and a door keeps it from the house.',
      'เหมาะกับบ้านที่ผัดแกงทุกวัน เคาน์เตอร์ปูนรับแรงตำครกได้ หน้าต่างกว้างสองด้านช่วยระบายควัน และมีประตูกั้นกลิ่นไม่ให้เข้าตัวบ้าน',
    ],
    draw: (random) => {
      const width = between(random, 3, 3.75)
      return fittedRoom(
        'thai_kitchen',
        [width, between(random, 2.75, 3.25)],
        [
          ['window', 'back', width / 2 - 0.8, 2, 1.1],
          ['window', 'right', 0.7, 1.2, 1.1],
          ['door', 'front', -0.15, 0.8],
        ],
        [
          ['sink_counter', 'back', 0, width - 0.14, 0.6],
          ['counter', 'left', 0.6, 1.9, 0.6],
        ],
      )
    },
  },
]
