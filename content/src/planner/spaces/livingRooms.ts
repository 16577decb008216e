import { between } from '../draft'
import { fittedRoom, type SpaceLayout } from './space'

export const LIVING_ROOMS: SpaceLayout[] = [
  {
    category: 'other',
    styles: ['tropical', 'japanese', 'modern', 'thai_contemporary'],
    name: ['garden living room', 'ห้องนั่งเล่นเปิดรับสวน'],
    draw: (random) =>
      fittedRoom(
        'living',
        [between(random, 4.5, 5.25), between(random, 4.25, 5)],
        [
          ['slider', 'back', 0.9, 3],
          ['passage', 'front', -0.3, 1.5],
        ],
        [
          ['sofa', 'left', 0.9, 2.4, 0.9],
          ['coffee_table', 'left', 1.6, 1.1, 0.6, 1.35],
          ['armchair', 'back', 2.2, 0.85, 0.9, 0.5],
          ['plant', 'back', 0.1, 0.5, 0.5, 0.15],
          ['tv_unit', 'right', 1.2, 1.8, 0.4],
        ],
      ),
  },
  {
    category: 'other',
    styles: ['minimal', 'nordic', 'colonial', 'lanna'],
    name: ['reading lounge', 'ห้องนั่งเล่นมุมอ่านหนังสือ'],
    draw: (random) =>
      fittedRoom(
        'living',
        [between(random, 4.75, 5.25), between(random, 3.5, 4)],
        [
          ['window', 'left', 0.6, 2, 0.5],
          ['passage', 'front', -0.3, 1.2],
        ],
        [
          ['sofa', 'back', 0.8, 2.4, 0.9],
          ['coffee_table', 'back', 1.5, 1.1, 0.6, 1.3],
          ['armchair', 'left', 1.3, 0.85, 0.9, 0.2],
          ['plant', 'back', 0.15, 0.5, 0.5, 0.15],
          ['shelves', 'back', 3.4, 1.2, 0.35],
        ],
      ),
  },
  {
    category: 'other',
    styles: ['contemporary', 'loft', 'farmhouse', 'nordic'],
    name: ['living and dining room', 'ห้องนั่งเล่นรวมมุมทานอาหาร'],
    draw: (random) =>
      fittedRoom(
        'living',
        [between(random, 4.25, 5), between(random, 5.75, 6.25)],
        [
          ['slider', 'back', 0.9, 3],
          ['passage', 'front', -0.3, 1.2],
        ],
        [
          ['dining_table', 'back', 1.1, 1.8, 1.7, 0.55],
          ['shelves', 'left', 0.9, 1.2, 0.35],
          ['sofa', 'left', 2.5, 2.4, 0.9],
          ['coffee_table', 'left', 3.15, 1.1, 0.6, 1.3],
          ['tv_unit', 'right', 2.8, 1.8, 0.4],
          ['plant', 'back', 0.1, 0.5, 0.5, 0.15],
        ],
      ),
  },
]
