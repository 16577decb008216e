import { times } from '@saoek/content/kit/lists'
import { material, type Material } from '@saoek/content/kit/material'
import type { Mesh } from '@saoek/content/kit/mesh'
import { paint } from '@saoek/content/kit/palette'
import { seeded } from '@saoek/content/kit/random'
import { profile } from '@saoek/content/kit/sanitary'
import { mottle, ripples } from '@saoek/content/kit/textures'
import { add, grey, TAU, type Pair, type Vector } from '@saoek/content/kit/vector'
import { border } from '@saoek/content/scenes/frames'
import { DARK, finishOf, glossy, gritty, plastic, swatch } from './finishes'
import { barrel, folded, type Shape } from './forms'

const MILL_STEEL = material('#6a6f76', { metal: 0.7, rough: 0.45 })
const PYRAMID = profile(-2, 0, 0, 0, 2, 0, -1, 1, 1, 1, 0, 2)

function masonryUnit(mesh: Mesh, style: string | undefined, [length, height, depth]: Vector): void {
  const skin =
    style === 'hollow' ? gritty('grey') : gritty(style === 'aac' ? 'white' : 'terracotta', 0.12)
  if (style === 'hollow') {
    for (const z of [0, depth - 0.017]) mesh.box(skin, [0, 0, z], [length, height, 0.017])
    for (let i = 0; i < 4; i++)
      mesh.box(skin, [i * 0.122, 0, 0.017], [0.024, height, depth - 0.034])
  } else mesh.box(skin, [0, 0, 0], [length, height, depth])
  if (style === 'cored')
    for (const z of [0.02, 0.05])
      barrel(mesh, DARK, [-0.0003, height / 2, z], [length + 0.0003, height / 2, z], 0.008)
}

export const block: Shape = (scene, { style, size = [] }) => {
  const [height, length, depth] = size.map((cm) => cm / 100)
  const places: Vector[] =
    height < 0.1
      ? PYRAMID.map(([i, j]) => [j * 0.008, j * (height + 0.001), i * depth * 0.54])
      : [
          [0, 0, 0],
          [0.08, 0, depth + 0.08],
        ]
  for (const at of places)
    scene.within(at, 0, () => masonryUnit(scene, style, [length, height, depth]))
  return { turn: height < 0.1 ? 0.9 : 0.55, rise: 0.48 }
}

export const screenBlock: Shape = (scene, { style, colour }) => {
  const skin = style ? glossy(colour) : gritty(colour, 0.12)
  const pane = material(swatch(colour), {
    metal: 0.8,
    rough: 0.12,
    texture: ripples,
    size: [0.22, 0.22],
    bump: 0.012,
  })
  for (const [x, y] of profile(0, 0, 0.195, 0, 0, 0.192, 0.195, 0.192)) {
    border(scene, skin, [x, y, 0], [0.19, 0.19, 0.08], 0.016)
    if (style) scene.box(pane, [x + 0.01, y + 0.01, 0.004], [0.17, 0.17, 0.072])
    else
      barrel(
        scene,
        skin,
        [x + 0.095, y + 0.095, 0.002],
        [x + 0.095, y + 0.095, 0.078],
        0.083,
        0.066,
      )
  }
  return { turn: 0.3, rise: 0.2 }
}

export const rebar: Shape = (scene, { style, size: [mm] = [12] }) => {
  const radius = mm / 2000
  for (const [i, j] of [...PYRAMID, ...profile(4, 0, 3, 1, 6.5, 0)]) {
    const end: Vector = [i * radius * 1.15, radius * (1.1 + j * 1.9), -j * 0.012]
    barrel(scene, MILL_STEEL, end, add(end, [0, 0, -0.28]), radius)
    if (style !== 'SR24')
      for (let z = radius; z < 0.275; z += radius * 1.3)
        barrel(
          scene,
          MILL_STEEL,
          add(end, [0, 0, -z]),
          add(end, [radius / 12, 0, -z - radius / 3]),
          radius * 1.16,
        )
  }
  return { turn: 0.65, rise: 0.5 }
}

export const pipes: Shape = (scene, { colour, size: [mm] = [22] }) => {
  const radius = mm / 2000
  for (const [i, j] of PYRAMID) {
    const end: Vector = [i * radius, radius * (1 + j * 1.732), -j * 0.02]
    barrel(
      scene,
      plastic(colour),
      end,
      add(end, [0, 0, -0.25 - radius * 7]),
      radius,
      radius * 0.94 - 0.0015,
    )
  }
  return { turn: 0.65 }
}

export const mesh: Shape = (scene) => {
  for (let at = 0.1; at < 1.2; at += 0.2) {
    scene.rod(MILL_STEEL, [at, 0.03, 0], [at, 0.03, 1.2], 0.007)
    scene.rod(MILL_STEEL, [0, 0.04, at], [1.2, 0.04, at], 0.007)
  }
  return { rise: 0.8 }
}

const arc = (radius: number, share: number): Pair[] =>
  times(25, (i) => [
    Math.cos((i / 24) * share * TAU) * radius,
    Math.sin((i / 24) * share * TAU) * radius,
  ])

/** The cut end of each long product, in millimetres, and its gauge. */
const SECTIONS: Record<string, (width: number, height: number) => [Pair[], number]> = {
  tube: (w, h) => [profile(0, 0, w, 0, w, h, 0, h, 0, 0), 2.2],
  channel: (w, h) => [profile(w / 6, h, 0, h, 0, 0, w, 0, w, h, w - w / 6, h), w / 45],
  angle: (w, h) => [profile(0, h, 0, 0, w, 0), 3.5],
  trim: () => [[[-22, 0], ...arc(11, 0.25)], 1.2],
  skirting: () => [profile(0, 0, 62, 0, 80, -4), 13],
  ridge: () => [arc(115, 0.5), 14],
  flashing: () => [profile(0, 0, 130, 62, 140, 85, 170, 85, 180, 62, 310, 0), 3],
  gutter: () => [profile(0, 115, 0, 0, 95, 0, 105, 35, 135, 75, 140, 115, 125, 115), 3.5],
}

export const section: Shape = (
  scene,
  { style = 'tube', colour, size: [width, height] = [0, 0] },
) => {
  const [bends, gauge] = SECTIONS[style](width, height)
  const span = (Math.max(...bends.map(([x]) => x)) - Math.min(...bends.map(([x]) => x))) / 1000
  const skin = width && colour === 'charcoal' ? MILL_STEEL : finishOf(colour)
  const count = span > 0.13 ? 1 : 3
  for (let i = 0; i < count; i++)
    scene.within([i * span * 1.2, 0.003, -i * span * 0.3], 0, () =>
      folded(
        scene,
        skin,
        bends.map(([x, y]) => [x / 1000, y / 1000]),
        gauge / 1000,
        style === 'ridge' ? 0.42 : 0.16 + span * 2.2,
      ),
    )
  return { turn: 0.6, rise: 0.5 }
}

const rib = (u: number): number =>
  Math.min(1, Math.max(0, (Math.abs(((u * 4) % 1) - 0.5) - 0.3) * 9))
/** Height across one piece, from 0 to 1 of its width. */
const ROOF_PROFILES: Record<string, (u: number) => number> = {
  curved: (u) => 0.035 * Math.max(0, Math.sin(u * 2 * TAU)) ** 0.8,
  glazed: (u) => 0.024 * (1 + Math.sin(u * TAU)),
  flat: (u) => (Math.abs(u - 0.5) > 0.485 ? 0 : 0.008),
  corrugated: (u) => 0.05 * Math.sin(u * 1.2 * TAU) ** 2,
  metal: (u) => 0.028 * rib(u),
}

export const roofing: Shape = (scene, { style = 'curved', colour }) => {
  const isSheet = ['corrugated', 'metal'].includes(style)
  const [width, length, gauge] = isSheet
    ? [style === 'metal' ? 0.76 : 0.5, 1, 0.005]
    : [0.32, 0.42, 0.018]
  const matt = material(swatch(colour), { rough: 0.55 })
  const skin: Material =
    style === 'metal'
      ? finishOf(colour)
      : style === 'glazed' || colour === 'clear'
        ? glossy(colour)
        : matt
  const places = isSheet
    ? times(3, (i): Vector => [0, i * 0.035, -i * 0.07])
    : times(4, (i): Vector => [(i % 2) * width, (i >> 1) * 0.125, (i >> 1) * -0.33])
  for (const at of places) {
    const pointAt = (u: number, v: number): Vector =>
      add(at, [u * width, gauge + ROOF_PROFILES[style](u) + v * length * 0.3, -v * length])
    scene.surface(skin, 160, 1, pointAt, grey(0.85))
    scene.surface(skin, 160, 1, (u, v) => add(pointAt(u, 0), [0, -gauge * v, 0]), grey(0.6))
    scene.surface(skin, 1, 1, (u, v) => add(pointAt(1, u), [0, -gauge * v, 0]), grey(0.6))
  }
  return { rise: 0.5 }
}

export const boards: Shape = (scene, { style, colour, size: [mm] = [9] }) => {
  const face =
    style === 'cement_board'
      ? material('#bdbdb8', { texture: mottle })
      : style === 'plywood' || colour === 'silver'
        ? finishOf(colour)
        : paint(swatch(colour))
  const core = style === 'gypsum' ? plastic('white') : face
  const thickness = mm / 600
  for (let i = 0; i < 4; i++)
    scene.within([0, i * (thickness + 0.002), -i * 0.05], i * 0.035, () => {
      scene.box(core, [0, 0, 0], [0.6, thickness, 0.9], grey(0.8))
      scene.box(face, [0, thickness, 0], [0.6, 0.001, 0.9], grey(0.8))
    })
  return { rise: 0.6 }
}

function rolledUp(target: Mesh, outside: Material, inside: Material, gauge: number): void {
  const turns = Math.min(7, 0.19 / gauge)
  const pointAt = (along: number, depth: number, x: number): Vector => {
    const angle = ((along - 0.05) / 0.95) * turns * TAU
    if (angle < 0) return [x, 0.002 + depth * gauge * 0.94, (0.05 - along) * 11]
    const radius = 0.23 - (angle / TAU + depth * 0.94) * gauge
    return [x, 0.232 - Math.cos(angle) * radius, -Math.sin(angle) * radius]
  }
  target.surface(outside, 400, 1, (u, v) => pointAt(u, 0, v * 0.6))
  target.surface(inside, 400, 1, (u, v) => pointAt(u, 1, v * 0.6))
  target.surface(inside, 400, 1, (u, v) => pointAt(u, v, 0.6))
  target.surface(inside, 1, 1, (u, v) => pointAt(0, u, v * 0.6))
}

export const roll: Shape = (scene, { style, colour, size: [mm] = [3] }) => {
  const foil = material('#c9ccd0', {
    metal: 1,
    rough: 0.35,
    texture: ripples,
    size: [0.08, 0.5],
    bump: 0.004,
  })
  const filling = material(swatch(colour), { texture: mottle, size: [0.04, 0.6], rough: 1 })
  if (style === 'wool') rolledUp(scene, foil, filling, 0.025 + mm / 3000)
  else rolledUp(scene, colour === 'silver' ? foil : plastic(colour), finishOf(colour), 0.016)
  return { turn: 0.8 }
}

export const turf: Shape = (scene, { size: [mm] = [20] }) => {
  const random = seeded(2)
  const blade = material('#62923f', { rough: 0.6 })
  scene.box(material('#2c3d22'), [0, 0, 0], [0.4, 0.006, 0.4])
  times(14_000, () => {
    const root: Vector = [random(0, 0.4), 0.006, random(0, 0.4)]
    const tip = add(root, [
      random(-0.01, 0.01),
      (mm / 1000) * random(0.7, 1.1),
      random(-0.01, 0.01),
    ])
    scene.face(
      blade,
      [root, add(root, [0.003, 0, random(-0.002, 0.002)]), tip],
      grey(random(0.6, 1.3)),
    )
  })
  return { rise: 0.6 }
}

export const pavers: Shape = (scene, { colour, size = [] }) => {
  const [width, length, height] = size.map((cm) => cm / 100)
  const skin = gritty(colour, 0.3)
  const [columns, rows] = [
    Math.max(1, Math.round(0.45 / width)),
    Math.max(1, Math.round(0.45 / length)),
  ]
  times(columns * rows, (i) =>
    scene.box(
      skin,
      [(i % columns) * (width + 0.006), 0, Math.floor(i / columns) * (length + 0.006)],
      [width, height, length],
      grey(0.8 + (i % 3) * 0.1),
    ),
  )
  scene.within([0.05, height, 0.1], 0.35, () => scene.box(skin, [0, 0, 0], [width, height, length]))
  return { rise: 0.6 }
}
