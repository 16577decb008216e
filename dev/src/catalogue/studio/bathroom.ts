import { material } from '@saoek/content/kit/material'
import type { Mesh } from '@saoek/content/kit/mesh'
import { STOCK } from '@saoek/content/kit/palette'
import { bowl, profile, tap as swanNeck } from '@saoek/content/kit/sanitary'
import { bake } from '@saoek/content/kit/textures'
import { add, grey, ORIGIN, TAU, type Vector } from '@saoek/content/kit/vector'
import { DARK, finishOf, glossy, STEEL } from './finishes'
import { barrel, curve, type Shape } from './forms'

const BACKING = material('#a9b8b2', { rough: 0.6 })
const PAN = profile(0.15, 0, 0.15, 0.1, 0.165, 0.22, 0.185, 0.33, 0.19, 0.37, 0.188, 0.39, 0, 0.39)
const HUNG_PAN = profile(
  0,
  0.12,
  0.1,
  0.13,
  0.16,
  0.2,
  0.185,
  0.3,
  0.19,
  0.37,
  0.188,
  0.39,
  0,
  0.39,
)

function backing(mesh: Mesh, width: number, height: number): void {
  mesh.box(BACKING, [-width / 2, 0, -0.04], [width, height, 0.04])
}

export const toilet: Shape = (scene, { style, colour }) => {
  const china = glossy(colour)
  const isHung = style === 'hung'
  scene.within([0, 0, isHung ? 0.22 : 0.42], TAU / 4, () => {
    scene.lathe(china, ORIGIN, isHung ? HUNG_PAN : PAN, 1.4)
    for (const y of [0.396, 0.418])
      scene.lathe(
        china,
        [0, y, 0],
        profile(0.185, 0, 0.194, 0.005, 0.194, 0.013, 0.185, 0.018, 0.16, 0.02, 0, 0.02),
        1.4,
      )
  })
  if (isHung) {
    backing(scene, 0.7, 0.9)
    scene.soft(STEEL, [-0.11, 0.68, 0], [0.22, 0.13, 0.012], 0.005)
    return { turn: 0.65 }
  }
  const [foot, top] = style === 'two' ? [0.41, 0.76] : [0, 0.66]
  scene.soft(china, [-0.13, 0, 0.04], [0.26, 0.4, 0.35], 0.04)
  scene.soft(china, [-0.19, foot, 0], [0.38, top - foot, 0.2], 0.04)
  scene.soft(china, [-0.196, top - 0.01, -0.004], [0.392, 0.035, 0.21], 0.016)
  barrel(scene, STEEL, [0, top, 0.1], [0, top + 0.03, 0.1], 0.026)
  return { turn: 0.7 }
}

export const tap: Shape = (scene, { style, colour }) => {
  const metal = finishOf(colour)
  const height = { short: 0.08, lever: 0.13, tall: 0.25 }[style ?? ''] ?? 0.07
  barrel(scene, metal, ORIGIN, [0, 0.006, 0], 0.028)
  barrel(scene, metal, ORIGIN, [0, height, 0], 0.021)
  if (style === 'swan') {
    swanNeck(scene, ORIGIN, 0.24, 0.17, metal)
    barrel(scene, metal, [0, 0.045, 0], [0.075, 0.06, 0], 0.008)
  } else {
    scene.soft(metal, [-0.016, height - 0.04, 0], [0.032, 0.02, 0.06 + height / 2.5], 0.008)
    barrel(
      scene,
      metal,
      [0, height + 0.002, 0],
      [0, height + 0.022, 0],
      style === 'short' ? 0.026 : 0.021,
    )
    if (style !== 'short')
      scene.soft(metal, [-0.01, height + 0.02, -0.015], [0.02, 0.008, 0.1], 0.004)
  }
  return { turn: 0.9, rise: 0.3 }
}

export const basin: Shape = (scene, { style, colour }) => {
  const china = glossy(colour)
  if (style === 'oval' || style === 'round') {
    scene.box(STOCK.teak, [-0.29, 0, -0.22], [0.58, 0.03, 0.44])
    bowl(scene, [0, 0.03, 0], 0.18, 0.13, style === 'oval' ? 1.35 : 1, china)
    return { rise: 0.5 }
  }
  const foot = style === 'pedestal' ? 0.62 : 0.2
  backing(scene, 0.7, foot + 0.4)
  if (style === 'pedestal')
    scene.lathe(china, [0, 0, 0.18], profile(0.11, 0, 0.085, 0.1, 0.08, 0.4, 0.11, 0.63))
  bowl(scene, [0, foot, 0.23], 0.19, 0.15, 1.35, china)
  scene.soft(china, [-0.22, foot + 0.07, -0.01], [0.44, 0.085, 0.12], 0.02)
  scene.within(
    [0, foot + 0.155, 0.05],
    0,
    () => void tap(scene, { style: 'short', colour: 'silver' }),
  )
  return { rise: 0.45 }
}

export const shower: Shape = (scene, { style, colour }) => {
  const metal = finishOf(colour)
  const top = { rain: 1.1, rail: 0.85 }[style ?? ''] ?? 0.5
  const grip: Vector = style === 'rain' ? [0.09, 0.45, 0.05] : [0.03, top - 0.26, 0.07]
  const head = add(grip, [0, 0.16, 0.05])
  const face = style === 'spray' ? 0.02 : 0.052
  backing(scene, 0.25 + top / 3, top + 0.06)
  scene.rod(metal, grip, head, 0.011, 0.015)
  barrel(scene, metal, add(head, [0, 0.008, -0.016]), add(head, [0, -0.01, 0.02]), face)
  barrel(scene, material('#7d8186'), head, add(head, [0, -0.0105, 0.021]), face * 0.8)
  if (style === 'spray')
    scene.rod(metal, add(head, [0, 0.01, -0.02]), add(grip, [0, 0.07, -0.025]), 0.006)
  scene.tube(
    metal,
    curve(grip, [grip[0] + 0.03, -0.02, 0.05], [-0.09, -0.02, 0.05], [-0.07, 0.2, 0.03]),
    0.007,
  )
  barrel(scene, metal, [-0.07, 0.2, 0], [-0.07, 0.2, 0.055], 0.022)
  barrel(scene, metal, [grip[0], grip[1] + 0.02, 0], add(grip, [0, 0.02, 0.01]), 0.015)
  if (top > 0.5) barrel(scene, metal, [0, 0.2, 0.04], [0, top - 0.04, 0.04], 0.011)
  if (style === 'rain') {
    barrel(scene, metal, [-0.12, 0.2, 0.04], [0.12, 0.2, 0.04], 0.022)
    scene.tube(
      metal,
      curve([0, 1.05, 0.04], [0, 1.13, 0.04], [0, 1.13, 0.32], [0, 1.04, 0.32]),
      0.011,
    )
    barrel(scene, metal, [0, 1.025, 0.32], [0, 1.04, 0.32], 0.125)
  }
  return { turn: 0.55, rise: 0.2 }
}

export const bathtub: Shape = (scene, { style, colour }) => {
  bowl(
    scene,
    ORIGIN,
    0.4,
    style === 'long' ? 0.58 : 0.48,
    style === 'long' ? 2.1 : 1.85,
    glossy(colour),
  )
  swanNeck(scene, [0.2, 0, -0.48], 0.8, 0.24, STEEL)
  return { rise: 0.5 }
}

export const drain: Shape = (scene, { style, colour }) => {
  const length = style === 'linear' ? 0.3 : 0.1
  scene.box(finishOf(colour), [0, 0.03, 0], [length, 0.005, 0.1])
  barrel(scene, STEEL, [length / 2, 0, 0.05], [length / 2, 0.03, 0.05], 0.03)
  for (let x = 0.015; x < length - 0.015; x += 0.013)
    for (const z of [0.014, 0.054])
      scene.box(DARK, [x, 0.035, z], [0.005, 0.0002, 0.032], grey(0.2))
  return { rise: 0.6 }
}

const sheen = bake(256, (u, v) => [0.7 + 0.3 * Math.sin((u - v) * Math.PI) ** 6, 0])

export const mirror: Shape = (scene, { style, colour }) => {
  const silvering = material('#dbe7ea', { texture: sheen, size: [0.5, 0.7], rough: 0.05 })
  backing(scene, 0.8, 0.85)
  if (style === 'round') {
    barrel(scene, finishOf(colour), [0, 0.44, 0], [0, 0.44, 0.03], 0.31, 0.295)
    scene.face(
      silvering,
      Array.from({ length: 48 }, (_, i) => [
        Math.cos((i * TAU) / 48) * 0.3,
        0.44 + Math.sin((i * TAU) / 48) * 0.3,
        0.02,
      ]),
    )
  } else scene.box(silvering, [-0.225, 0.13, 0.01], [0.45, 0.6, 0.008])
  return { turn: 0.3, rise: 0.2 }
}

export const sink: Shape = (scene, { style, colour }) => {
  const metal =
    colour === 'black' ? finishOf('charcoal') : material('#b4b8bd', { metal: 0.6, rough: 0.35 })
  for (const x of style === 'double' ? [0.03, 0.415] : [0.03]) {
    for (const dx of [0, 0.353]) scene.box(metal, [x + dx, 0, 0.08], [0.002, 0.16, 0.39])
    for (const z of [0.08, 0.468]) scene.box(metal, [x, 0, z], [0.355, 0.16, 0.002])
    scene.box(metal, [x, 0, 0.08], [0.355, 0.02, 0.39])
    barrel(scene, DARK, [x + 0.16, 0.02, 0.2], [x + 0.16, 0.022, 0.2], 0.035)
  }
  for (const x of [0, 0.385, 0.77]) scene.box(metal, [x, 0.16, 0.08], [0.03, 0.006, 0.39])
  for (const [z, depth] of profile(0, 0.08, 0.47, 0.03))
    scene.box(metal, [0, 0.16, z], [0.8, 0.006, depth])
  if (style === 'single') {
    scene.box(metal, [0.415, 0.156, 0.08], [0.355, 0.004, 0.39])
    for (let z = 0.12; z < 0.45; z += 0.05)
      scene.rod(metal, [0.44, 0.16, z], [0.74, 0.16, z], 0.006)
  }
  return { turn: 0.3, rise: 0.8 }
}
