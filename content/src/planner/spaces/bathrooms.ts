import { between } from '../draft'
import { fittedRoom, type SpaceLayout } from './space'

export const BATHROOMS: SpaceLayout[] = [
  {
    category: 'bathroom',
    styles: ['tropical', 'japanese', 'modern', 'lanna', 'contemporary'],
    name: ['garden bathroom', 'ห้องน้ำวิวสวน'],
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
