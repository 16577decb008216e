import {
  designBounds,
  designFacts,
  designFloors,
  growRect,
  IDEA_CATEGORIES,
  IDEA_STYLES,
  isGardenRoom,
  isIndoorRoom,
  measureDesign,
  rectsOverlap,
  storeyWalls,
  unionArea,
} from '@saoek/domain'
import { describe, expect, it } from 'vitest'
import { LIBRARY_FOLDER, readIdeas } from './index'
import { anyOverlap, doorSwings, houseFault } from './planner/checks'
import { planSignature } from './planner/signature'

const ideas = (await readIdeas(LIBRARY_FOLDER)).map((idea) => ({
  ...idea,
  facts: designFacts(idea.model),
}))
const houses = ideas.filter(({ category }) => category === 'house')

/** The slugs of the ideas that break a rule, so that a failure names them. */
const breaking = (list, holds) => list.filter((idea) => !holds(idea)).map(({ slug }) => slug)
const onEveryStorey =
  (holds) =>
  ({ model }) =>
    model.storeys.every((storey, level) => holds(storey, level, model))
const areApart = (rects) => !anyOverlap(rects)

describe('the range', () => {
  it('has 240 houses or more, with 20 in every style, and 72 other ideas', () => {
    expect(houses.length).toBeGreaterThanOrEqual(240)
    expect(ideas.length - houses.length).toBeGreaterThanOrEqual(72)
    expect(
      IDEA_STYLES.filter((style) => houses.filter((house) => house.style === style).length < 20),
    ).toEqual([])
    expect(
      IDEA_CATEGORIES.filter(
        (category) => ideas.filter((idea) => idea.category === category).length < 12,
      ),
    ).toEqual([])
  })

  it('has no minimal garage', () => {
    expect(
      breaking(ideas, ({ category, style }) => category !== 'garage' || style !== 'minimal'),
    ).toEqual([])
  })

  it('keeps houses between 40 and 400 m²', () => {
    expect(breaking(houses, ({ facts }) => facts.areaM2 >= 40 && facts.areaM2 <= 400)).toEqual([])
  })

  it.each([
    ['one bedroom', (facts) => facts.bedrooms === 1],
    ['five bedrooms or more', (facts) => facts.bedrooms >= 5],
    ['three storeys', (facts) => facts.storeys === 3],
    ['two cars', (facts) => facts.parking === 2],
    [
      'two storeys and a bedroom downstairs',
      (facts) => facts.storeys === 2 && facts.features.includes('ground_floor_bedroom'),
    ],
    ...['thai_kitchen', 'home_office', 'raised_floor', 'buddha_room', 'narrow_plot'].map(
      (feature) => [feature, (facts) => facts.features.includes(feature)],
    ),
    [
      'three bedrooms, one downstairs, under 2.5 million at 12,000 a m², on 15 × 20 m',
      ({ bedrooms, features, areaM2, coveredOutdoorM2, widthM, depthM }) =>
        bedrooms === 3 &&
        features.includes('ground_floor_bedroom') &&
        (areaM2 + coveredOutdoorM2 / 2) * 12_000 < 2_500_000 &&
        widthM <= 11 &&
        depthM <= 16,
    ],
  ])('offers a choice of houses with %s', (_, matches) => {
    expect(houses.filter(({ facts }) => matches(facts)).length).toBeGreaterThanOrEqual(6)
  })

  it('repeats no plan, even mirrored or resized', () => {
    const signatures = houses.map(({ model }) =>
      planSignature(model.storeys.map(({ rooms }) => rooms)),
    )
    expect(new Set(signatures).size).toBe(houses.length)
  })
})

describe('every plan', () => {
  it('starts at the origin, and has no overlapping rooms or furniture', () => {
    expect(
      breaking(ideas, ({ model }) => designBounds(model).x === 0 && designBounds(model).y === 0),
    ).toEqual([])
    expect(
      breaking(
        ideas,
        onEveryStorey(
          ({ rooms, furniture }) =>
            areApart(rooms) && areApart(furniture.map((piece) => growRect(piece, -0.02))),
        ),
      ),
    ).toEqual([])
  })

  it('has each door and window in a wall, and no furniture in a door’s swing', () => {
    const isSound = (storey) => {
      const built = new Set(storeyWalls(storey).flatMap(({ openings }) => openings))
      const swings = doorSwings(storey)
      return (
        storey.openings.every((opening) => opening.kind === 'passage' || built.has(opening)) &&
        swings.every(
          (swing) => !storey.furniture.some((piece) => rectsOverlap(growRect(piece, -0.02), swing)),
        )
      )
    }
    expect(breaking(ideas, onEveryStorey(isSound))).toEqual([])
  })

  it('measures to no negative quantity', () => {
    const isSane = ({ model }) =>
      measureDesign(model).rooms.every((room) =>
        Object.values(room).every((amount) => typeof amount !== 'number' || amount >= 0),
      )
    expect(breaking(ideas, isSane)).toEqual([])
  })
})

describe('every house', () => {
  it('keeps the planner’s rules', () => {
    expect(
      houses.flatMap(({ slug, model }) =>
        houseFault(model) ? `${slug}: ${houseFault(model)}` : [],
      ),
    ).toEqual([])
  })

  it('leads from the front door to each room, crossing a bedroom only to its own rooms', () => {
    const isReachable = ({ rooms, doors }, level) => {
      const kindOf = (id) => rooms.find((room) => room.id === id)?.kind
      const reached = new Set([
        level === 0 ? 'outside' : rooms.find(({ kind }) => kind === 'stair').id,
      ])
      for (const here of reached) {
        for (const next of doors.flatMap(({ from, to }) =>
          from === here ? to : to === here ? from : [],
        )) {
          if (
            kindOf(here) !== 'bedroom' ||
            ['bathroom', 'closet', 'balcony'].includes(kindOf(next))
          )
            reached.add(next)
        }
      }
      return rooms.every(({ id }) => reached.has(id))
    }
    expect(breaking(houses, ({ model }) => designFloors(model).every(isReachable))).toEqual([])
  })

  it('gives each bedroom a window, 8 m² and a narrow side of 2.5 m', () => {
    const isLegal = ({ rooms, openings }) =>
      rooms
        .filter(({ kind }) => kind === 'bedroom')
        .every(
          ({ id, width, depth }) =>
            width * depth >= 8 &&
            Math.min(width, depth) >= 2.5 &&
            openings.some(({ kind, to }) => kind === 'window' && to === id),
        )
    expect(breaking(houses, onEveryStorey(isLegal))).toEqual([])
  })

  it('has its stair in one place on every storey', () => {
    const stairOf = ({ rooms }) =>
      JSON.stringify({ ...rooms.find(({ kind }) => kind === 'stair'), id: '' })
    expect(breaking(houses, ({ model }) => new Set(model.storeys.map(stairOf)).size === 1)).toEqual(
      [],
    )
  })

  it('has a roof or a floor over every room', () => {
    const isCovered = ({ rooms }, level, { storeys, roofs }) => {
      const eaves = roofs
        .filter(({ storey }) => storey === level)
        .map((roof) => growRect(roof, roof.overhang))
      return (
        unionArea(
          rooms.filter((room) => !isGardenRoom(room)),
          [...eaves, ...(storeys[level + 1]?.rooms ?? [])],
        ) < 0.01
      )
    }
    expect(breaking(houses, onEveryStorey(isCovered))).toEqual([])
  })
})

describe('the words', () => {
  it.each(['en', 'th'])('give each idea its own name and description in %s', (language) => {
    expect(new Set(ideas.map(({ title }) => title[language])).size).toBe(ideas.length)
    expect(new Set(ideas.map(({ description }) => description[language])).size).toBe(ideas.length)
  })

  it('leave no English in the Thai', () => {
    expect(
      breaking(ideas, ({ title, description }) => !/[a-z]/i.test(title.th + description.th)),
    ).toEqual([])
  })

  it('are true to the plan', () => {
    const isTrue = ({ description, facts }) =>
      description.th.includes(`${facts.bedrooms} ห้องนอน ${facts.bathrooms} ห้องน้ำ`) &&
      description.en.includes('Thai kitchen') === facts.features.includes('thai_kitchen') &&
      description.en.includes('covered parking') === facts.parking > 0
    expect(breaking(houses, isTrue)).toEqual([])
  })

  const roomsOf = ({ storeys }, wanted) =>
    storeys.flatMap(({ rooms }) => rooms.filter(({ kind }) => kind === wanted))
  const indoorM2 = ({ rooms }) => unionArea(rooms.filter(isIndoorRoom))
  it.each([
    ['Buddha room', (model) => roomsOf(model, 'buddha_room').length > 0],
    ['office', (model) => roomsOf(model, 'office').length > 0],
    ['balcony', (model) => roomsOf(model, 'balcony').length > 0],
    ['terrace', (model) => roomsOf(model, 'terrace').length > 0],
    ['stilts', (model) => model.floorHeight >= 2],
    ['upstairs larger than down', ({ storeys }) => indoorM2(storeys[1]) > indoorM2(storeys[0])],
    [
      'front door opens on a hall',
      ({ storeys }) => /^hall/.test(storeys[0].openings.find(({ kind }) => kind === 'entrance').to),
    ],
  ])('say “%s” only where the plan bears it out', (claim, holds) => {
    const claiming = houses.filter(({ description }) => description.en.includes(claim))
    expect(claiming.length).toBeGreaterThan(0)
    expect(breaking(claiming, ({ model }) => holds(model))).toEqual([])
  })

  it('say whom each house suits', () => {
    expect(breaking(houses, ({ description }) => description.th.includes('เหมาะ'))).toEqual([])
  })

  it('share at most one sentence, numbers aside, with the next house in the style', () => {
    const sentences = ({ description }) => description.en.replace(/\d[\d.]*/g, '#').split('. ')
    const readsFresh = (house) => {
      const next = houses
        .slice(houses.indexOf(house) + 1)
        .find(({ style }) => style === house.style)
      return !next || sentences(house).filter((one) => sentences(next).includes(one)).length <= 1
    }
    expect(breaking(houses, readsFresh)).toEqual([])
  })
})
