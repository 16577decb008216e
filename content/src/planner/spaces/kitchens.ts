import { between } from '../draft'
import { fittedRoom, type SpaceLayout } from './space'

export const KITCHENS: SpaceLayout[] = [
  {
    category: 'other',
    styles: ['modern', 'farmhouse', 'contemporary', 'loft'],
    name: ['island kitchen', 'ห้องครัวพร้อมไอส์แลนด์'],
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
