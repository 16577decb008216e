import { darkPalette, lightPalette } from './palette'

function luminance(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')].map((byte) =>
    byte <= 10 ? byte / 3294 : (byte / 269 + 0.0521) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05
}

const TONES = ['green', 'red', 'amber', 'blue', 'grey']
const PAIRS = [
  ...['page', 'card', 'inset'].flatMap((ground) =>
    ['text', 'second', 'faint', ...TONES].map((ink) => [ink, ground]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...['Main', 'Danger', 'Emerald', 'Hero', 'Lime'].map((fill) => [`on${fill}`, fill.toLowerCase()]),
]

test.each([lightPalette, darkPalette])('all text reaches 4.5:1 in palette %#', (palette) => {
  const weak = PAIRS.filter((pair) => {
    const lights = pair.map((name) => luminance(palette[name]))
    return Math.max(...lights) / Math.min(...lights) < 4.5
  })
  expect(weak).toEqual([])
})
