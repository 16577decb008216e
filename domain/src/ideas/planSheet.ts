// How a floor plan and its lettering fit a screen, in points.
import { designBounds, growRect, rectAround, type DesignModel, type PlanRect } from '../design'

// In points a metre. Below the least, a bathroom has no room for its name.
const SCALE = { least: 20, most: 70 }
const TALLEST = 520
const MARGIN_M = 0.4
/** The mean width of a letter in a name and of a figure in a size, and the height of both lines. */
const LETTERING = { letter: 5.8, figure: 4.8, twoLines: 30 }
const THAI_MARKS = /[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/g

/** The part of the plan to draw, and its scale. Storeys line up unless that would crop one. */
export function planSheet(
  model: DesignModel,
  level: number,
  width: number,
): { sheet: PlanRect; scale: number } {
  const house = growRect(designBounds(model), MARGIN_M)
  const fitted = Math.min(width / house.width, TALLEST / house.depth, SCALE.most)
  if (fitted >= SCALE.least) return { sheet: house, scale: fitted }
  const storey = growRect(rectAround(model.storeys[level].rooms), MARGIN_M)
  return { sheet: { ...house, x: storey.x, width: storey.width }, scale: SCALE.least }
}

/** A label turns upright, and then drops the room's size, to stay between the walls. */
export function roomLettering(
  { width, height }: { width: number; height: number },
  name: string,
  sides: string,
): { upright: boolean; showsSides: boolean } {
  const nameWidth = name.replace(THAI_MARKS, '').length * LETTERING.letter
  const sidesWidth = sides.length * LETTERING.figure
  const upright = width < Math.max(nameWidth, sidesWidth) + 2 && height > width
  const [along, across] = upright ? [height, width] : [width, height]
  return { upright, showsSides: along >= sidesWidth && across >= LETTERING.twoLines }
}
