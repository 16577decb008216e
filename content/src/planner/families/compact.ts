import { pick, type Random } from '../../kit/random'
import type { Brief } from '../briefs'
import {
  between,
  carportWidth,
  draftRoom,
  frontOf,
  layStrip,
  sideCarport,
  veranda,
  type Draft,
  type Strip,
} from '../draft'
import { STYLE_RULES } from '../styleRules'
import { dayRoomsFor, NIGHT_ROOMS, SIDE_ROOMS } from './slots'

/** Bedrooms on one or both sides of the living space, with no corridor. */
export function compact(random: Random, { style, bedrooms, cars }: Brief): Draft {
  const bay = (name: string, x: number, y: number, thickness: number): Strip => ({
    axis: 'y',
    x,
    y,
    thickness,
    inner: x > 0 ? 'low' : 'high',
    wing: STYLE_RULES[style].roofsByBay ? name : 'main',
  })
  const dayBay = bay(
    'day',
    0,
    0,
    bedrooms > 1 ? between(random, 4, 5.25) : between(random, 3.25, 4.25),
  )
  const day = layStrip(random, dayBay, pick(random, dayRoomsFor(bedrooms)))
  const porch = {
    x: 0,
    y: frontOf(day),
    width: dayBay.thickness,
    depth: between(random, 1.75, 2.5),
  }
  const nightBay = bay(
    'night',
    dayBay.thickness,
    pick(random, [0, 0, 0, 1.5, 2.5]),
    between(random, 3, 4),
  )
  const nightFront =
    porch.y + pick(random, [0, porch.depth, porch.depth, porch.depth + 1.25, -1.25])
  const night = layStrip(random, nightBay, pick(random, NIGHT_ROOMS), nightFront - nightBay.y)
  const rooms = [...day, ...night, ...veranda(dayBay.wing, porch, 'right')]
  if (bedrooms < 2 || random() < (bedrooms > 2 ? 0.1 : 0.75))
    return [[...rooms, ...sideCarport(night, cars)]]

  const width = cars ? Math.max(3.5, carportWidth(cars)) : between(random, 3.25, 4)
  const sideBay = bay('side', -width, pick(random, [0, 0, 1.25]), width)
  const side = layStrip(random, sideBay, pick(random, SIDE_ROOMS))
  const carport = cars
    ? [draftRoom('carport', sideBay.wing, [-width, frontOf(side), width, 5])]
    : []
  return [[...rooms, ...side, ...carport]]
}

/** A day house and a night house, joined by a low entrance hall. */
export function pavilions(random: Random, { style, bedrooms, cars }: Brief): Draft {
  const dayBay: Strip = {
    axis: 'y',
    x: 0,
    y: 0,
    thickness: between(random, 4.25, 5.5),
    inner: 'high',
    wing: 'day',
  }
  const slots = [...pick(random, dayRoomsFor(bedrooms))]
  if (STYLE_RULES[style].verandas || random() < 0.4) slots.push('terrace')
  const day = layStrip(random, dayBay, slots)
  const link = draftRoom('hall', 'canopy-link', [
    dayBay.thickness,
    between(random, 2, 4.5),
    between(random, 2, 2.5),
    between(random, 2.5, 5),
  ])
  const porch = draftRoom('porch', link.wing, [
    link.x,
    frontOf([link]),
    link.width,
    between(random, 1.5, 2.5),
  ])
  const nightBay: Strip = {
    axis: 'y',
    x: link.x + link.width,
    y: between(random, -3, 2),
    thickness: between(random, 3.5, 4.5),
    inner: 'low',
    wing: 'night',
  }
  const night = layStrip(random, nightBay, pick(random, NIGHT_ROOMS))
  const guestBay: Strip = {
    ...dayBay,
    x: -3.5,
    y: between(random, 0, 1),
    thickness: 3.5,
    wing: 'guests',
  }
  const guests =
    bedrooms > 2 && random() < 0.4 ? layStrip(random, guestBay, pick(random, SIDE_ROOMS)) : []
  if (frontOf([porch]) > Math.min(frontOf(day), frontOf(night))) return []
  return [[...day, link, porch, ...night, ...guests, ...sideCarport(night, cars)]]
}
