// One-storey houses that are one room deep, so that every room has air from two sides.
import { pick, type Random } from '../../kit/random'
import type { Brief } from '../briefs'
import {
  between,
  draftRoom,
  layStrip,
  slotChoices,
  type Slot,
  rightOf,
  sideCarport,
  veranda,
  type Draft,
  type DraftRoom,
  type Strip,
} from '../draft'
import { STYLE_RULES } from '../styleRules'
import { CORRIDOR_ROOMS, dayRoomsFor } from './slots'

const CORRIDOR_M = 1.25
const SECOND_WING =
  slotChoices(`kitchen lobby bedroom | kitchen lobby office | kitchen family bedroom
  | thai_kitchen kitchen lobby bedroom | kitchen lobby family bedroom | thai_kitchen kitchen family office`)
const CARPORT_WING = slotChoices(
  'kitchen thai_kitchen carport | kitchen laundry carport | kitchen lobby bedroom carport | kitchen lobby office carport | kitchen lobby carport',
)

/** Bedrooms beside a corridor, which runs along the strip's low side as far as the last of them. */
function corridorWing(random: Random, strip: Omit<Strip, 'inner'>): DraftRoom[] {
  const { axis, x, y, wing } = strip
  const across = axis === 'y' ? 'x' : 'y'
  const beside: Strip = {
    ...strip,
    inner: 'low',
    [across]: strip[across] + CORRIDOR_M,
    thickness: strip.thickness - CORRIDOR_M,
  }
  const rooms = layStrip(random, beside, pick(random, CORRIDOR_ROOMS))
  const [first, last] = [rooms[0], rooms[rooms.length - 1]]
  const closedAtBack = axis === 'y' && first.kind !== 'bathroom'
  for (const room of closedAtBack ? [first, last] : [last]) {
    room[across] -= CORRIDOR_M
    room[axis === 'y' ? 'width' : 'depth'] += CORRIDOR_M
  }
  const start = closedAtBack ? first.y + first.depth : y
  const corridor =
    axis === 'y' ? [x, start, CORRIDOR_M, last.y - start] : [x, y, last.x - x, CORRIDOR_M]
  return [...rooms, draftRoom('hall', wing, corridor)]
}

const verandaWing = ({ style }: Brief): string =>
  STYLE_RULES[style].canopy === 'hip' ? 'main' : 'canopy-front'

/** Every room in one line along the street, with the kitchen out at the back. */
export function bar(random: Random, brief: Brief): Draft {
  const depth = between(random, 4.5, 5)
  const strip: Strip = { axis: 'x', x: 0, y: 0, thickness: depth, inner: 'low', wing: 'main' }
  const day = layStrip(
    random,
    strip,
    pick(random, slotChoices('dining living | dining living | office living | living')),
  )
  const service: Strip = {
    ...strip,
    x: day[0].kind === 'office' ? day[0].width : 0,
    y: -3,
    thickness: 3,
  }
  const kitchens = layStrip(
    random,
    service,
    pick(
      random,
      slotChoices(
        'kitchen | kitchen thai_kitchen | kitchen laundry | kitchen thai_kitchen laundry',
      ),
    ),
  )
  const night = corridorWing(random, { ...strip, x: rightOf(day) })
  const from = pick(random, [0, 0, day[day.length - 1].x])
  const deck = { x: from, y: depth, width: rightOf(day) - from, depth: between(random, 1.75, 2.25) }
  const front = veranda(verandaWing(brief), deck, 'right')
  if (STYLE_RULES[brief.style].verandas && random() < 0.5) {
    front.push(
      draftRoom('terrace', front[0].wing, [
        rightOf(day),
        depth,
        rightOf(night) - rightOf(day),
        deck.depth,
      ]),
    )
  }
  return [[...day, ...kitchens, ...night, ...front, ...sideCarport(night, brief.cars)]]
}

function livingBarWithWing(random: Random, brief: Brief, choices: Slot[][]): DraftRoom[] {
  const depth = between(random, 4.5, 5.5)
  const day = layStrip(
    random,
    { axis: 'x', x: 0, y: 0, thickness: depth, inner: 'high', wing: 'main' },
    pick(random, choices),
  )
  const night = corridorWing(random, {
    axis: 'y',
    x: rightOf(day),
    y: pick(random, [0, 0, -1.5, -3]),
    thickness: between(random, 4.5, 5),
    wing: 'main',
  })
  const from = day.find(({ kind }) => kind === 'dining' || kind === 'living')?.x ?? 0
  const deck = { x: from, y: depth, width: rightOf(day) - from, depth: between(random, 2, 2.5) }
  const carport = brief.family === 'ell' ? sideCarport(night, brief.cars) : []
  if (night.every(({ y, depth: length }) => y + length < depth + deck.depth + 1)) return []
  return [...day, ...night, ...veranda(verandaWing(brief), deck, 'right'), ...carport]
}

/** Living rooms across the back, and a bedroom wing that reaches toward the street. */
export const ell = (random: Random, brief: Brief): Draft => [
  livingBarWithWing(random, brief, [
    ...dayRoomsFor(brief.bedrooms),
    ['laundry', 'kitchen', 'dining', 'living'],
  ]),
]

/** Two wings either side of an entrance court. */
export function court(random: Random, brief: Brief): Draft {
  const rooms = livingBarWithWing(random, brief, [['dining', 'living']])
  const thickness = between(random, 3.75, 4.75)
  const slots = pick(random, brief.cars ? CARPORT_WING : SECOND_WING)
  const strip: Strip = {
    axis: 'y',
    x: -thickness,
    y: slots[0] === 'kitchen' ? 0 : -1.5,
    thickness,
    inner: 'high',
    wing: 'main',
  }
  return [[...rooms, ...layStrip(random, strip, slots)]]
}
