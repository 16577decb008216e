// A core of stair and hall, with the living rooms on its left and the other rooms on its right.
import { times } from '../../kit/lists'
import { pick, shuffled, type Random } from '../../kit/random'
import type { Brief } from '../briefs'
import { isWellSized } from '../checks'
import {
  finalKind,
  type Slot,
  between,
  carportWidth,
  draftRoom,
  frontOf,
  layStrip,
  slotChoices,
  rightOf,
  sideCarport,
  type Draft,
  type DraftRoom,
  type Strip,
} from '../draft'
import { STYLE_RULES } from '../styleRules'
import { dayRoomsFor, DOWNSTAIRS_ROOMS, NIGHT_ROOMS, UPSTAIRS_ROOMS } from './slots'

const STAIR_DEPTH_M = 3
const BUNGALOW_DAY_ROOMS = [...dayRoomsFor(3), ...slotChoices(`bedroom kitchen dining living`)]
const BUNGALOW_NIGHT_ROOMS = [
  ...NIGHT_ROOMS,
  ...slotChoices(`bedroom bedroom | bedroom ensuite bedroom | bedroom bedroom bedroom
  | ensuite bedroom office bedroom | ensuite bedroom bedroom bedroom | bedroom buddha_room bedroom`),
]

interface Bay {
  strip: Strip
  rooms: DraftRoom[]
}

/** Tries a few of the choices for one whose rooms fill `total` at a good size. */
function fillBay(
  random: Random,
  strip: Strip,
  choices: Slot[][],
  total: number,
  last: Slot[] = [],
): DraftRoom[] {
  for (let triesLeft = 12; ; triesLeft--) {
    const rooms = layStrip(random, strip, [...pick(random, choices), ...last], total)
    if (triesLeft === 0 || rooms.every((room) => isWellSized(finalKind(room), room))) return rooms
  }
}

function groundCore(
  random: Random,
  brief: Brief,
  width: number,
  door: number,
  wing: string,
): DraftRoom[] {
  const rear = brief.storeys > 1 && door > 7.5 && random() < 0.5 ? 2 : 0
  const head: DraftRoom =
    brief.storeys > 1
      ? { ...draftRoom('stair', wing, [0, rear, width, STAIR_DEPTH_M]), climbs: 'back' }
      : draftRoom('bathroom', wing, [0, 0, width, between(random, 2.25, 3)])
  const hall = draftRoom('hall', wing, [0, frontOf([head]), width, door - frontOf([head])])
  return [
    ...(rear ? [draftRoom(pick(random, ['laundry', 'storage']), wing, [0, 0, width, rear])] : []),
    head,
    hall,
  ]
}

function upperCore(random: Random, core: DraftRoom[]): DraftRoom[] {
  return core.flatMap((room): DraftRoom[] => {
    if (room.kind === 'stair') return [room]
    if (room.kind !== 'hall') return [{ ...room, kind: pick(random, ['ensuite', 'closet']) }]
    const landing = between(random, 1.5, 4)
    if (room.depth - landing < 2) return [room]
    const kind = pick(random, [
      'buddha_room',
      'buddha_room',
      'bathroom',
      'ensuite',
      'office',
    ] as const)
    return [
      { ...room, depth: landing },
      { ...room, kind, y: room.y + landing, depth: room.depth - landing },
    ]
  })
}

function upperBay(
  random: Random,
  { strip, rooms }: Bay,
  bedrooms: number,
  balconyDepth: number,
  reach: number,
): DraftRoom[] {
  const terrace = rooms.find(({ kind, wing }) => kind === 'terrace' && wing === strip.wing)
  const front = frontOf(rooms.filter(({ wing }) => wing === strip.wing)) + (terrace ? 0 : reach)
  const depth = terrace?.depth ?? balconyDepth
  const choices = UPSTAIRS_ROOMS.filter(
    (slots) => slots.filter((slot) => slot === 'bedroom').length === bedrooms,
  )
  const inside = fillBay(random, strip, choices, front - depth - strip.y)
  const balcony = draftRoom('balcony', strip.wing, [strip.x, front - depth, strip.thickness, depth])
  return [...inside, ...(depth ? [balcony] : [])]
}

/** The living rooms in a bay as deep as the house. */
function deepDayBay(random: Random, brief: Brief, wing: string): Bay {
  const thickness = between(random, 3.75, 4.5) + (brief.bedrooms > 4 ? 1 : 0)
  const strip: Strip = { axis: 'y', x: -thickness, y: 0, thickness, inner: 'high', wing }
  if (brief.storeys === 1)
    return { strip, rooms: layStrip(random, strip, pick(random, BUNGALOW_DAY_ROOMS)) }
  const depth = between(random, 9, 10 + (brief.bedrooms - 2) * 1.25)
  return { strip, rooms: fillBay(random, strip, dayRoomsFor(brief.bedrooms), depth) }
}

/** The living rooms in a low wing of their own, along the street. */
function lowDayWing(random: Random): Bay {
  const strip: Strip = {
    axis: 'x',
    x: 0,
    y: between(random, 0, 1),
    thickness: between(random, 4.25, 5),
    inner: 'high',
    wing: 'low',
  }
  const rooms = layStrip(random, strip, ['kitchen', 'dining', 'living'], between(random, 9, 10))
  return { strip, rooms: rooms.map((room) => ({ ...room, x: room.x - rightOf(rooms) })) }
}

function nightBay(random: Random, brief: Brief, x: number, day: Bay): Bay {
  const { roofsByBay, symmetric } = STYLE_RULES[brief.style]
  const overCars = brief.family === 'bridge'
  const free = Math.max(between(random, 3.25, 4.25), overCars ? carportWidth(brief.cars) : 0)
  const strip: Strip = {
    axis: 'y',
    x,
    y: 0,
    thickness: symmetric ? day.strip.thickness : free,
    inner: 'low',
    wing: roofsByBay && brief.family !== 'ell' ? 'night' : 'main',
  }
  const choices = brief.storeys > 1 ? DOWNSTAIRS_ROOMS : BUNGALOW_NIGHT_ROOMS
  const step = symmetric
    ? 0
    : pick(random, brief.family === 'ell' ? [3, 3.5, 4.5] : [-2, -1.25, 0, 1.25, 2])
  return {
    strip,
    rooms: fillBay(random, strip, choices, frontOf(day.rooms) + step, overCars ? ['carport'] : []),
  }
}

export function centralHall(random: Random, brief: Brief): Draft {
  const rules = STYLE_RULES[brief.style]
  const lowWing = brief.family === 'ell'
  const day = lowWing ? lowDayWing(random) : deepDayBay(random, brief, 'main')
  const coreWidth = brief.storeys > 1 ? between(random, 2.25, 2.5) : between(random, 1.75, 2)
  const night = nightBay(random, brief, coreWidth, day)
  const [dayFront, nightFront] = [frontOf(day.rooms), frontOf(night.rooms)]
  const leanTo = rules.canopy === 'shed'
  const hasTerrace = !rules.symmetric && (rules.verandas || lowWing || random() < 0.25)
  const door = dayFront - (rules.symmetric || hasTerrace ? 0 : between(random, 1.5, 2))
  const core = groundCore(random, brief, coreWidth, door, 'main')

  const porchDepth = door < dayFront ? dayFront - door : 2
  const spread = rules.symmetric ? pick(random, [1, 1.25, day.strip.thickness]) : 0
  const porchWing =
    spread > 0 && spread < 2 ? 'portico' : leanTo && !lowWing ? 'canopy-front' : 'main'
  const porch = draftRoom('porch', porchWing, [-spread, door, coreWidth + 2 * spread, porchDepth])
  if (hasTerrace) {
    const x = Math.min(...day.rooms.map((room) => room.x))
    day.rooms.push(
      draftRoom('terrace', leanTo ? 'canopy-front' : day.strip.wing, [x, dayFront, -x, porchDepth]),
    )
  }
  if (nightFront < door - 1.25) return []
  const carport = brief.family === 'bridge' ? [] : sideCarport(night.rooms, brief.cars)
  const ground = [...day.rooms, ...core, porch, ...night.rooms, ...carport]

  const bays = lowWing ? [night] : [day, night]
  const jutting = rules.cantilevers ? pick(random, bays) : undefined
  // Every bay upstairs holds one bedroom or two.
  const upperBays = bays.length * (brief.storeys - 1)
  const doubled =
    brief.bedrooms - ground.filter(({ kind }) => kind === 'bedroom').length - upperBays
  if (
    doubled < 0 ||
    doubled > upperBays ||
    !ground.every((room) => isWellSized(finalKind(room), room))
  )
    return []
  const bedrooms = shuffled(
    random,
    times(upperBays, (index) => (index < doubled ? 2 : 1)),
  )
  const upper = times(brief.storeys - 1, (level) => {
    const withBalcony =
      rules.symmetric || leanTo ? undefined : pick(random, [...bays, night, undefined])
    return [
      ...bays.flatMap((bay, index) =>
        upperBay(
          random,
          bay,
          bedrooms[level * bays.length + index],
          bay === withBalcony ? between(random, 1.5, 2) : 0,
          bay === jutting ? 1 : 0,
        ),
      ),
      ...upperCore(random, core),
      ...(porchWing === 'canopy-front' ? [] : [{ ...porch, kind: 'balcony' as const }]),
    ]
  })
  return [ground, ...upper]
}
