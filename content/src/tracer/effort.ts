import { FILM } from './film'
import type { SceneData } from './sceneData'

/** The summed change in surface colour and normal that counts as an edge. */
const EDGE = 0.14

/** Leaves and grass are all edges, but they hide their own noise. */
const isGreenery = (film: Float32Array, at: number): boolean =>
  film[at + 1] > 0.9 * film[at] && film[at + 1] > 2.2 * film[at + 2]

/** How many samples a pixel gets where there is no edge. */
export const plainSamples = ({ samples }: Pick<SceneData, 'samples'>): number =>
  Math.min(samples, Math.max(2, 2 * Math.round(samples / 5)))

function contrast(film: Float32Array, here: number, there: number): number {
  let sum = 0
  for (let channel = 0; channel < 3; channel++) {
    sum += Math.abs(film[here + FILM.albedo + channel] - film[there + FILM.albedo + channel])
    sum += 0.3 * Math.abs(film[here + FILM.normal + channel] - film[there + FILM.normal + channel])
  }
  return sum
}

/**
 * Decides from each pixel's first sample how many it gets in all. Edges need the most. The denoiser
 * makes a plain surface smooth from a few, and the open sky has no noise at all.
 */
export function allotSamples(
  film: Float32Array,
  counts: Uint8Array,
  { width, height, samples }: SceneData,
): void {
  const few = plainSamples({ samples })
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = (y * width + x) * FILM.stride
      let isEdge = false
      let greenery = 0
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
          const beside = (row * width + column) * FILM.stride
          isEdge ||= contrast(film, at, beside) > EDGE
          if (isGreenery(film, beside + FILM.albedo)) greenery++
        }
      }
      const isSky =
        !film[at + FILM.normal] && !film[at + FILM.normal + 1] && !film[at + FILM.normal + 2]
      if (isEdge && greenery < 8)
        counts[y * width + x] = greenery ? Math.min(samples, few + 2) : samples
      // Rooms behind glass are dim, and so noisier.
      else if (film[at + FILM.behindGlass]) counts[y * width + x] = Math.min(samples, 2 * few)
      else counts[y * width + x] = isSky ? 1 : few
    }
  }
}
