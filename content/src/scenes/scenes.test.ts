// These read the triangles that the tracer would be given, so they need no native library.
import { growRect, highGlassOf, storeyWalls } from '@saoek/domain'
import { describe, expect, it } from 'vitest'
import { LIBRARY_FOLDER, readIdeas } from '../index'
import { times } from '../kit/lists'
import { Scene } from '../kit/scene'
import { shareInSight } from '../kit/sightline'
import { DAY } from '../kit/skies'
import { add, compass, UP } from '../kit/vector'
import { isEntryEdge, openEdgesOf } from './building/openAir'
import { drawRoofs } from './building/roofs'
import { SKIN_M } from './building/site'
import { turnToward } from './frames'
import { lookOf } from './looks/look'
import { frontDoorInSight, LEAST_DOOR_IN_SIGHT } from './views/frontDoor'
import { framedBuilding } from './views/outside'

const houses = (await readIdeas(LIBRARY_FOLDER)).filter(({ category }) => category === 'house')
const styles = [...new Set(houses.map(({ style }) => style))]
const breaking = (list, holds) => list.filter((idea) => !holds(idea)).map(({ slug }) => slug)

it.each(styles)('shows the front door on every %s cover', (style) => {
  const showsDoor = (house) => {
    const { scene } = framedBuilding(house, false)
    return frontDoorInSight(scene, house.model, scene.camera.eye) >= LEAST_DOOR_IN_SIGHT
  }
  expect(
    breaking(
      houses.filter((house) => house.style === style),
      showsDoor,
    ),
  ).toEqual([])
})

it('gives each house one flight of steps, centred on those of its plan', () => {
  const middle = (x, width) => x + width / 2
  const hasOneFlight = ({
    model: {
      storeys: [{ rooms }],
    },
  }) => {
    const flights = rooms.flatMap((room) => openEdgesOf(room, rooms)).filter(isEntryEdge)
    const planned = rooms.filter(({ kind }) => kind === 'steps')
    return (
      flights.length === 1 &&
      planned.every(({ x, width }) => middle(x, width) === middle(flights[0].x, flights[0].length))
    )
  }
  expect(breaking(houses, hasOneFlight)).toEqual([])
})

it.each([
  ['nordic', 'gable_window'],
  ['colonial', 'fanlight'],
])('has the high glass of %s houses in their plans, and in no others', (glazedStyle, wanted) => {
  const isAsStyled = ({ style, model }) =>
    model.storeys.some((_, level) =>
      highGlassOf(model, level).some(({ kind }) => kind === wanted),
    ) ===
    (style === glazedStyle)
  expect(breaking(houses, isAsStyled)).toEqual([])
})

describe('a low roof', () => {
  const stepsOver = (length) => {
    const count = Math.ceil(length / 0.25)
    return times(count + 1, (index) => (index * length) / count)
  }

  /** Along each sill, at the wall's face and 0.3 m out from it. */
  const sillPoints = (storey) =>
    storeyWalls(storey)
      .filter(({ outer }) => outer)
      .flatMap(({ openings, side }) =>
        openings.flatMap(({ axis, x, y, width, sill }) =>
          stepsOver(width).flatMap((along) => {
            const at = axis === 'x' ? [x + along, sill, y] : [x, sill, y + along]
            return [0, 0.3].map((out) => add(at, compass(turnToward(side)), SKIN_M + out))
          }),
        ),
      )

  /** All over each balcony but its very edge, on which a lower wing's wall may stand. */
  const balconyPoints = ({ rooms }) =>
    rooms
      .filter(({ kind }) => kind === 'balcony')
      .map((balcony) => growRect(balcony, -SKIN_M - 0.05))
      .flatMap(({ x, y, width, depth }) =>
        stepsOver(width).flatMap((across) =>
          stepsOver(depth).map((down) => [x + across, 0.01, y + down]),
        ),
      )

  const staysBelow = (pointsOf) => (house) =>
    house.model.storeys.every((storey, level) => {
      const { roofs, floorHeight, storeyHeight } = house.model
      const scene = new Scene(DAY)
      const model = { ...house.model, roofs: roofs.filter((roof) => roof.storey < level) }
      drawRoofs({ scene, model, look: lookOf(house), seenFrom: 'outside' })
      return pointsOf(storey)
        .map((point) => add(point, UP, floorHeight + level * storeyHeight))
        .every((point) => shareInSight(scene, add(point, UP, 10), [point]) === 1)
    })

  const tall = houses.filter(({ model }) => model.storeys.length > 1)

  it.each([
    ['upper windows and doors', sillPoints],
    ['balconies', balconyPoints],
  ])('clears all %s', (_, pointsOf) => {
    expect(breaking(tall, staysBelow(pointsOf))).toEqual([])

    const spoilt = structuredClone(houses.find(({ slug }) => slug === 'vineyard-house'))
    for (const roof of spoilt.model.roofs) Object.assign(roof, { base: 4.5, overhang: 2 })
    expect(staysBelow(pointsOf)(spoilt)).toBe(false)
  })
})
