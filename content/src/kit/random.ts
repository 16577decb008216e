/** A number from `low` up to `high`. */
export type Random = (low?: number, high?: number) => number

/** The same seed always gives the same numbers. */
export function seeded(seed: number | string): Random {
  let state =
    typeof seed === 'number'
      ? seed
      : [...seed].reduce((sum, letter) => Math.imul(sum, 31) + letter.charCodeAt(0), 7)
  return (low = 0, high = 1) => {
    let bits = (state = (state + 0x9e3779b9) | 0)
    bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d)
    bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b)
    return low + (((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (high - low)
  }
}

export const pick = <Item>(random: Random, items: readonly Item[]): Item =>
  items[Math.floor(random(0, items.length))]

export const shuffled = <Item>(random: Random, items: readonly Item[]): Item[] =>
  items
    .map((item) => ({ item, key: random() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item)
