import type { RoomKind } from '@saoek/domain'
import { between, draftRoom, type DraftRoom } from '../draft'
import { outdoorModel } from './outdoors'
import type { SpaceLayout } from './space'

const zone = (kind: RoomKind, ...place: number[]): DraftRoom =>
  draftRoom(kind, kind === 'pavilion' ? 'main' : 'open', place)

/** Beds 1.5 m deep along the back, and 1 m wide down both sides. */
const borders = (width: number, depth: number): DraftRoom[] => [
  zone('planting', 0, 0, width, 1.5),
  zone('planting', 0, 1.5, 1, depth - 1.5),
  zone('planting', width - 1, 1.5, 1, depth - 1.5),
]

export const GARDENS: SpaceLayout[] = [
  {
    category: 'garden',
    styles: ['lanna', 'thai_contemporary', 'japanese', 'tropical'],
    name: ['sala and lily pond', 'สวนศาลาริมบ่อบัว'],
    draw: (random, style) => {
      const [width, depth] = [between(random, 9.5, 11), between(random, 8.5, 9.5)]
      return outdoorModel(
        style,
        [
          ...borders(width, depth),
          zone('pavilion', 1, 1.5, 3.25, 3),
          zone('deck', 4.25, 1.5, 1.75, 3),
          zone('pond', 1, 4.5, 5, depth - 4.5),
          zone('lawn', 6, 1.5, width - 7, depth - 1.5),
        ],
        [
          ['sofa', 1.75, 1.9, 1.75, 0.9],
          ['coffee_table', 2.1, 3.15, 1.1, 0.6],
          ['plant', 5.2, 1.8, 0.5, 0.5],
          ['tree', width - 2.75, 2, 1, 1],
        ],
      )
    },
  },
  {
    category: 'garden',
    styles: ['modern', 'tropical', 'contemporary', 'colonial'],
    name: ['pool garden', 'สวนพร้อมสระว่ายน้ำ'],
    draw: (random, style) => {
      const [width, pool] = [between(random, 9.5, 11), between(random, 3, 3.75)]
      return outdoorModel(
        style,
        [
          ...borders(width, pool + 5.5),
          zone('pavilion', 1, 1.5, 3.5, 3.25),
          zone('deck', 4.5, 1.5, width - 5.5, 3.25),
          zone('pool', 1, 4.75, width - 2, pool),
          zone('paving', 1, 4.75 + pool, width - 2, 0.75),
        ],
        [
          ['sofa', 1.55, 1.9, 2.4, 0.9],
          ['coffee_table', 2.2, 3.2, 1.1, 0.6],
          ['lounger', 5.4, 2.3, 0.7, 1.95],
          ['lounger', 6.8, 2.3, 0.7, 1.95],
          ['tree', width - 2.25, 0.25, 1, 1],
        ],
      )
    },
  },
  {
    category: 'garden',
    styles: ['farmhouse', 'nordic', 'contemporary', 'colonial'],
    name: ['family lawn and patio', 'สวนสนามหญ้าพร้อมลานทานข้าว'],
    draw: (random, style) => {
      const [width, depth] = [between(random, 9, 10.5), between(random, 7, 8.5)]
      return outdoorModel(
        style,
        [
          ...borders(width, depth),
          zone('paving', 1, 1.5, 3.75, 3.5),
          zone('lawn', 4.75, 1.5, width - 5.75, 3.5),
          zone('lawn', 1, 5, width - 2, depth - 5),
        ],
        [
          ['dining_table', 2, 2.5, 1.8, 1.7],
          ['bench', width - 3.5, 1.7, 1.5, 0.55],
          ['tree', 0.75, 0.25, 1, 1],
          ['plant', 4.1, 1.7, 0.5, 0.5],
        ],
      )
    },
  },
  {
    category: 'garden',
    styles: ['japanese', 'minimal', 'loft', 'modern'],
    name: ['gravel courtyard', 'สวนหินดูแลง่าย'],
    draw: (random, style) => {
      const [width, depth] = [between(random, 8, 9), between(random, 5.5, 6.5)]
      return outdoorModel(
        style,
        [
          ...borders(width, depth),
          zone('deck', 1, 1.5, 2.5, depth - 1.5),
          zone('gravel', 3.5, 1.5, width - 4.5, depth - 1.5),
        ],
        [
          ['armchair', 1.25, 1.9, 0.9, 0.85],
          ['armchair', 2.35, 1.9, 0.9, 0.85],
          ['coffee_table', 1.7, 3.15, 1.1, 0.6],
          ['tree', width - 3.25, 2, 1, 1],
        ],
      )
    },
  },
]
