// Metres. X runs along the street, Y is up, and Z points from the house to the street.
export type Vector = [number, number, number]
export type Pair = [number, number]

export const TAU = Math.PI * 2
export const UP: Vector = [0, 1, 0]
export const DOWN: Vector = [0, -1, 0]
export const ORIGIN: Vector = [0, 0, 0]

/** `a` plus `times` of `b`. */
export const add = (a: Vector, b: Vector, times = 1): Vector => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
]
export const sub = (a: Vector, b: Vector): Vector => add(a, b, -1)
export const mul = (a: Vector, by: number): Vector => [a[0] * by, a[1] * by, a[2] * by]
export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2]
export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
]
export const length = (a: Vector): number => Math.sqrt(dot(a, a))
export const unit = (a: Vector): Vector => mul(a, 1 / (length(a) || 1))
export const mix = (a: Vector, b: Vector, share: number): Vector => add(a, sub(b, a), share)

/** The direction at `angle` round from +Z, lifted by `rise`. Both are in radians. */
export const compass = (angle: number, rise = 0): Vector => [
  Math.sin(angle) * Math.cos(rise),
  Math.sin(rise),
  Math.cos(angle) * Math.cos(rise),
]
export const sideOf = (direction: Vector): Vector =>
  unit(cross(Math.abs(direction[1]) > 0.99 ? [0, 0, 1] : UP, direction))

export const grey = (level: number): Vector => [level, level, level]
/** Linear RGB from a code such as `#aabbcc`. */
export const hex = (code: string): Vector =>
  [1, 3, 5].map((at) => (parseInt(code.slice(at, at + 2), 16) / 255) ** 2.2) as Vector
