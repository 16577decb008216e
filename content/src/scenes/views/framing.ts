import type { Camera } from '../../kit/scene'
import { add, compass, cross, dot, mix, sub, TAU, UP, type Vector } from '../../kit/vector'

interface Shot {
  /** Radians round from the street, and up from level. A level camera keeps walls upright. */
  angle: number
  rise: number
  fov: number
  /** The share of the picture's width and height that the subject may fill. */
  fill: [number, number]
  eyeHeight?: number
}

const ASPECT = 0.75

function extent(values: number[]): { size: number; middle: number } {
  const low = values.reduce((least, value) => Math.min(least, value))
  const high = values.reduce((most, value) => Math.max(most, value))
  return { size: high - low, middle: (low + high) / 2 }
}

/** Backs away until every point fits, keeping them centred. */
export function frame(
  points: Vector[],
  { angle, rise, fov, fill, eyeHeight = 1.65 }: Shot,
): Camera {
  const tangent = Math.tan((fov * TAU) / 720)
  const back = compass(angle, rise)
  const right = compass(angle + TAU / 4)
  const up = cross(back, right)
  const [alongX, , alongZ] = [0, 1, 2].map((axis) => extent(points.map((point) => point[axis])))
  let centre: Vector = [alongX.middle, eyeHeight, alongZ.middle]
  for (let distance = Math.hypot(alongX.size, alongZ.size) * 0.8; ; distance *= 1.02) {
    const eye = add(centre, back, distance)
    const seenAlong = (axis: Vector): number[] =>
      points.map((point) => dot(sub(point, eye), axis) / (dot(sub(eye, point), back) * tangent))
    const [across, high] = [extent(seenAlong(right)), extent(seenAlong(up))]
    const reach = tangent * distance
    if (across.size < 2 * fill[0] && high.size < 2 * ASPECT * fill[1]) {
      return rise
        ? { eye, fov, target: centre, tilt: true }
        : {
            eye,
            fov,
            target: add(centre, UP, (high.middle + Math.max(0, ASPECT - high.size) / 3) * reach),
          }
    }
    const centred = add(
      add(centre, right, across.middle * reach),
      up,
      rise ? high.middle * reach : 0,
    )
    centre = mix(centre, centred, 0.4)
  }
}
