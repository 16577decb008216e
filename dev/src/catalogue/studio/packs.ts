import { times } from '@saoek/content/kit/lists'
import { material, type Material } from '@saoek/content/kit/material'
import type { Mesh } from '@saoek/content/kit/mesh'
import { fbm } from '@saoek/content/kit/noise'
import { seeded } from '@saoek/content/kit/random'
import { profile } from '@saoek/content/kit/sanitary'
import { artwork } from '@saoek/content/kit/textures'
import { add, compass, grey, mul, ORIGIN, TAU } from '@saoek/content/kit/vector'
import { DARK, glossy, gritty, STEEL, swatch, WHITE } from './finishes'
import { barrel, blob, curve, hoop, type Shape, type Subject } from './forms'

/** A label `width` by 1000, whose print spans the middle `span` of it. */
async function printed(
  { label }: Subject,
  ground: string,
  width: number,
  span: number,
): Promise<Material> {
  if (!label) throw new Error('A pack needs a label.')
  const { brand, title, amount } = label
  const [ink, accent] = brand.inks
  const middle = width / 2
  const text = (y: number, largest: number, fill: string, words: string): string => {
    const size = Math.min(largest, (span * 1.5) / words.replace(/\p{M}/gu, '').length)
    return `<text x="${middle}" y="${y}" font-size="${size}" fill="${fill}" text-anchor="middle" font-weight="bold" font-family="Noto Sans, Noto Sans Thai">${words}</text>`
  }
  const wave = (y: number, sway: number, fill: string): string =>
    `<path d="M0 ${y} Q${middle / 2} ${y + sway} ${middle} ${y} T${width} ${y} V${amount ? 800 : 1000} H0Z" fill="${fill}"/>`
  const drop = amount ? 0 : 80
  const parts = [
    `<rect width="${width}" height="1000" fill="${ground}"/>`,
    `<path d="M${middle - 85} ${190 + drop} l65 -100 32 50 27 -30 46 80Z" fill="${accent}"/>`,
    text(350 + drop, 135, ink, brand.th),
    text(425 + drop, 52, ink, brand.en.toUpperCase()),
    wave(495 + drop, width / 20, accent),
    wave(525 + drop, -width / 40, ink),
    text(655 + drop * 1.4, 92, '#fff', title[1]),
    text(740 + drop * 1.4, 46, '#fff', title[0].toUpperCase()),
    text(925, 90, ink, amount),
  ]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="1000">${parts.join('')}</svg>`
  return material('#ffffff', { texture: await artwork(svg), rough: 0.5 })
}

function pillow(mesh: Mesh, skin: Material, halfWidth: number, height: number): void {
  for (const face of [1, -1])
    mesh.surface(skin, 60, 80, (u, v) => {
      const [a, b] = [u * 2 - 1, v * 2 - 1]
      const fullness = ((1 - a ** 6) * (1 - b ** 10)) ** 0.42
      const crease =
        Math.abs(Math.sin(b * 13 + a * a * b * 9 + Math.sin(a * 5 + b * 7))) * a ** 4 +
        Math.abs(Math.sin(a * 9 + Math.sin(b * 8 + a * 3) * 1.3)) * b ** 6
      return [
        a * halfWidth * (1 + 0.04 * b ** 4 - 0.025 * b),
        v * height,
        face * fullness * (0.088 - 0.018 * b - 0.008 * crease),
      ]
    })
}

const moundHeight = (share: number): number => 0.3 * (1 + Math.cos(share ** 0.8 * Math.PI))

function mound(mesh: Mesh, skin: Material, radius: number): void {
  mesh.surface(skin, 60, 60, (u, v) => {
    const [x, z] = [u * 2 - 1, v * 2 - 1]
    const share = Math.min(1, Math.hypot(x, z) * (0.85 + 0.5 * fbm(u, v, 5)))
    return mul([x, moundHeight(share) - 0.01, z], radius)
  })
}

export const bag: Shape = async (scene, subject) => {
  const isPale = ['white', 'cream', 'beige', 'oak', 'silver', 'yellow'].includes(
    subject.colour ?? '',
  )
  pillow(
    scene,
    await printed(subject, isPale ? swatch(subject.colour) : '#e4e6e3', 700, 560),
    0.215,
    0.63,
  )
  return { turn: 0.35, rise: 0.25 }
}

export const pouch: Shape = async (scene, subject) => {
  pillow(scene, await printed(subject, '#f7f5ef', 780, 600), 0.21, 0.54)
  scene.within([0.2, 0, 0.26], 0, () =>
    mound(scene, material(swatch(subject.colour), { rough: 1 }), 0.22),
  )
  return { turn: 0.25, rise: 0.3 }
}

export const tin: Shape = async (scene, subject) => {
  scene.lathe(
    await printed(subject, '#f7f5ef', 3000, 760),
    ORIGIN,
    profile(0.088, 0.005, 0.088, 0.187),
  )
  barrel(scene, STEEL, [0, 0.16, 0], [0, 0.187, 0], 0.0875, 0.079)
  barrel(scene, glossy(subject.colour), [0, 0.16, 0], [0, 0.18, 0], 0.08)
  for (const [radius, y] of profile(0.088, 0.003, 0.088, 0.19, 0.079, 0.189))
    hoop(scene, STEEL, [0, y, 0], radius, 0.0028)
  return { turn: 0, rise: 0.45 }
}

export const pail: Shape = async (scene, subject) => {
  const rim = material(subject.label?.brand.inks[0] ?? '#ffffff', { rough: 0.35 })
  scene.lathe(await printed(subject, '#f7f5ef', 3200, 820), ORIGIN, profile(0.118, 0, 0.137, 0.25))
  barrel(scene, WHITE, [0, 0.245, 0], [0, 0.29, 0], 0.14, 0.135)
  barrel(scene, glossy(subject.colour), [0, 0.25, 0], [0, 0.278, 0], 0.136)
  hoop(scene, rim, [0, 0.29, 0], 0.14, 0.006)
  hoop(scene, WHITE, [0, 0.25, 0], 0.141, 0.004)
  scene.tube(
    STEEL,
    curve([-0.145, 0.265, 0], [-0.17, 0.38, -0.17], [0.17, 0.38, -0.17], [0.145, 0.265, 0]),
    0.0025,
  )
  return { turn: 0, rise: 0.42 }
}

export const cartridge: Shape = async (scene, subject) => {
  scene.lathe(await printed(subject, '#f7f5ef', 800, 210), ORIGIN, profile(0.027, 0, 0.027, 0.21))
  barrel(scene, WHITE, [0, 0.21, 0], [0, 0.214, 0], 0.027)
  scene.rod(WHITE, [0, 0.21, 0], [0, 0.3, 0], 0.01, 0.002)
  scene.tube(
    glossy(subject.colour),
    curve([0.04, 0.008, 0.05], [0.16, 0.008, 0.1], [0.04, 0.008, -0.1], [0.16, 0.008, -0.06]),
    0.009,
    0.005,
    12,
  )
  return { turn: 0, rise: 0.3 }
}

export const heap: Shape = (scene, { style, colour }) => {
  mound(scene, gritty(colour, 0.3), 1)
  const random = seeded(3)
  const skin = material(swatch(colour), { rough: style === 'pebble' ? 0.4 : 1 })
  times(style === 'sand' ? 0 : 700, () => {
    const share = Math.sqrt(random(0, 0.85))
    const at = add([0, moundHeight(share) + 0.02, 0], compass(random(0, TAU)), share)
    scene.within(at, random(0, TAU), () =>
      blob(
        scene,
        skin,
        ORIGIN,
        [random(0.05, 0.1), random(0.03, 0.06), random(0.04, 0.06)],
        style === 'pebble' ? 10 : 4,
        grey(random(0.5, 1)),
      ),
    )
  })
  return { rise: 0.5, closeUp: [[0, 0.15, 0], 2.2] }
}

export const mixer: Shape = (scene, { colour }) => {
  const livery = glossy(colour)
  scene.box(DARK, [-3.4, 0.6, -0.9], [6.6, 0.4, 1.8])
  scene.soft(livery, [1.7, 0.8, -1.15], [1.8, 2.1, 2.3], 0.25)
  scene.soft(glossy('black'), [2.3, 1.85, -1.17], [1.22, 0.75, 2.34], 0.2)
  for (const x of [-2.5, -1.3, 2.4])
    for (const z of [-1.2, 0.8]) {
      barrel(scene, DARK, [x, 0.52, z], [x, 0.52, z + 0.4], 0.52)
      barrel(scene, STEEL, [x, 0.52, z - 0.02], [x, 0.52, z + 0.42], 0.26)
    }
  const drum = profile(0.5, -3.3, 1.15, -1.3, 1.15, -0.9, 1.15, 0.3, 0.8, 1.3, 0.01, 1.4)
  drum.slice(1).forEach((_, part) =>
    scene.surface([WHITE, glossy('red'), livery][part % 3], 40, 1, (u, v) => {
      const [radius, x] = drum[part + v]
      return [x, 2.15 - x * 0.16 + Math.cos(u * TAU) * radius, Math.sin(u * TAU) * radius]
    }),
  )
  scene.box(livery, [-3.1, 1, -0.5], [0.3, 1.3, 1])
  scene.beam(STEEL, [-3.3, 2.1, 0], [-4.1, 1.3, 0.4], 0.45, 0.12)
  return { turn: 0.55, rise: 0.25 }
}
