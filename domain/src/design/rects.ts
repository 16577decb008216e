import type { PlanRect } from './model'

const TOLERANCE = 1e-6

export const rectArea = ({ width, depth }: PlanRect): number => width * depth

export const rectContains = (rect: PlanRect, x: number, y: number): boolean =>
  x > rect.x && x < rect.x + rect.width && y > rect.y && y < rect.y + rect.depth

export const anyRectContains = (rects: PlanRect[], x: number, y: number): boolean =>
  rects.some((rect) => rectContains(rect, x, y))

/** Rectangles that only share an edge do not overlap. */
export const rectsOverlap = (a: PlanRect, b: PlanRect): boolean =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > TOLERANCE &&
  Math.min(a.y + a.depth, b.y + b.depth) - Math.max(a.y, b.y) > TOLERANCE

export const growRect = ({ x, y, width, depth }: PlanRect, by: number): PlanRect => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  depth: depth + 2 * by,
})

export function rectAround(rects: PlanRect[]): PlanRect {
  const x = Math.min(...rects.map((rect) => rect.x))
  const y = Math.min(...rects.map((rect) => rect.y))
  const right = Math.max(...rects.map((rect) => rect.x + rect.width))
  const front = Math.max(...rects.map((rect) => rect.y + rect.depth))
  return { x, y, width: right - x, depth: front - y }
}

/** Consecutive pairs of the distinct values, in rising order. */
export function spansBetween(values: number[]): [from: number, to: number][] {
  const cuts = [...new Set(values)].sort((a, b) => a - b)
  return cuts.slice(1).map((cut, index) => [cuts[index], cut])
}

/** The area under any of `rects` and none of `except`, with overlaps counted once. */
export function unionArea(rects: PlanRect[], except: PlanRect[] = []): number {
  const all = [...rects, ...except]
  const rows = spansBetween(all.flatMap(({ y, depth }) => [y, y + depth]))
  let area = 0
  for (const [left, right] of spansBetween(all.flatMap(({ x, width }) => [x, x + width]))) {
    for (const [back, front] of rows) {
      const [x, y] = [(left + right) / 2, (back + front) / 2]
      if (anyRectContains(rects, x, y) && !anyRectContains(except, x, y))
        area += (right - left) * (front - back)
    }
  }
  return area
}
