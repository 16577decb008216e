export const fract = (value: number): number => value - Math.floor(value)

/** A number from 0 to 1 for each point of a grid. */
export function gridHash(x: number, y: number): number {
  let bits = Math.imul(x + 17, 374761393) + Math.imul(y + 5, 668265263)
  bits = Math.imul(bits ^ (bits >>> 13), 1274126177)
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32
}

const ease = (share: number): number => share * share * (3 - 2 * share)

function smoothNoise(u: number, v: number, columns: number, rows: number): number {
  const x = fract(u) * columns
  const y = fract(v) * rows
  const left = Math.floor(x) + columns
  const right = ((left + 1) % columns) + columns
  const top = Math.floor(y)
  const bottom = (top + 1) % rows
  const across = ease(fract(x))
  const down = ease(fract(y))
  const upper = gridHash(left, top) * (1 - across) + gridHash(right, top) * across
  const lower = gridHash(left, bottom) * (1 - across) + gridHash(right, bottom) * across
  return upper * (1 - down) + lower * down
}

/** Layered noise from 0 to 1 that repeats each time u or v grows by one. */
export function fbm(
  u: number,
  v: number,
  columns: number,
  rows = columns,
  octaves = 4,
  gain = 0.55,
): number {
  let sum = 0
  let total = 0
  for (let octave = 0, weight = 1; octave < octaves; octave++, weight *= gain) {
    sum +=
      weight * smoothNoise(u + octave * 0.37, v + octave * 0.21, columns << octave, rows << octave)
    total += weight
  }
  return sum / total
}
