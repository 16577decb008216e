import { between, draftRoom, type DraftRoom } from '../draft'
import { outdoorModel } from './outdoors'
import type { SpaceLayout } from './space'

/** A carport that starts `y` from the back, with its apron and a planted strip down one side. */
const parking = (width: number, depth: number, y = 0): DraftRoom[] => [
  draftRoom('carport', 'main', [1, y, width, depth]),
  draftRoom('paving', 'open', [1, y + depth, width, 2]),
  draftRoom('planting', 'open', [0, 0, 1, y + depth + 2]),
]

export const GARAGES: SpaceLayout[] = [
  {
    category: 'garage',
    styles: ['modern', 'thai_contemporary', 'japanese', 'colonial'],
    name: ['double carport', 'โรงจอดรถสองคัน'],
    draw: (random, style) =>
      outdoorModel(style, parking(between(random, 5.75, 6.5), between(random, 5.25, 6))),
  },
  {
    category: 'garage',
    styles: ['nordic', 'loft', 'contemporary', 'farmhouse'],
    name: ['carport with a store', 'โรงจอดรถพร้อมห้องเก็บของ'],
    draw: (random, style) => {
      const [width, depth] = [between(random, 5.5, 6), between(random, 5.75, 6.25)]
      return outdoorModel(style, [
        ...parking(width, depth),
        draftRoom('storage', 'main', [1 + width, 0, 2, depth]),
      ])
    },
  },
  {
    category: 'garage',
    styles: ['tropical', 'lanna', 'modern'],
    name: ['carport with a sitting deck', 'โรงจอดรถพร้อมชานนั่งเล่น'],
    draw: (random, style) => {
      const [width, depth] = [between(random, 3.25, 3.75), between(random, 5.25, 5.75)]
      return outdoorModel(
        style,
        [...parking(width, depth), draftRoom('pavilion', 'main', [1 + width, 0, 2.75, depth])],
        [
          ['sofa', width + 1.5, 2, 1.75, 0.9],
          ['coffee_table', width + 1.75, 3.25, 1.1, 0.6],
          ['plant', width + 3, 4.25, 0.5, 0.5],
        ],
      )
    },
  },
  {
    category: 'garage',
    styles: ['loft', 'farmhouse', 'tropical'],
    name: ['single carport', 'โรงจอดรถหนึ่งคัน'],
    draw: (random, style) => {
      const width = between(random, 3.5, 4)
      return outdoorModel(style, [
        ...parking(width, between(random, 5.75, 6.25), 1.75),
        draftRoom('storage', 'main', [1, 0, width, 1.75]),
      ])
    },
  },
]
