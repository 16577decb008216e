import { material } from '@saoek/content/kit/material'
import type { Mesh } from '@saoek/content/kit/mesh'
import { profile } from '@saoek/content/kit/sanitary'
import { bake } from '@saoek/content/kit/textures'
import { grey } from '@saoek/content/kit/vector'
import { border } from '@saoek/content/scenes/frames'
import { DARK, finishOf, plastic, STEEL } from './finishes'
import { barrel, blob, type Shape } from './forms'

const glint = bake(256, (u, v) => [
  0.72 + 0.2 * Math.sin((u - v) * Math.PI) ** 8 + 0.08 * Math.sin((u - v) * Math.PI * 3) ** 2,
  0,
])
const PANE = material('#b4d0d6', { texture: glint, size: [1.1, 1.7], rough: 0.08 })
const SCREEN = material('#7d8b8f', { rough: 0.7 })

function handle(mesh: Mesh): void {
  barrel(mesh, STEEL, [0.73, 1, 0.04], [0.73, 1, 0.055], 0.03)
  mesh.soft(STEEL, [0.61, 0.99, 0.07], [0.135, 0.022, 0.016], 0.008)
}

export const door: Shape = (scene, { style, colour }) => {
  const leaf = finishOf(colour)
  const view = { turn: 0.35, rise: 0.2 }
  if (style === 'frame') {
    for (const x of [0, 0.85]) scene.box(leaf, [x, 0, 0], [0.06, 2, 0.12])
    scene.box(leaf, [-0.04, 2, 0], [0.99, 0.06, 0.12])
    return view
  }
  scene.box(
    style === 'frosted' ? plastic('clear') : leaf,
    [0.001, 0, 0],
    [0.798, 1.999, 0.025],
    grey(style === 'grooved' ? 0.35 : 0.8),
  )
  if (style === 'grooved')
    for (let i = 0; i < 6; i++) scene.box(leaf, [0, i * 0.335, 0.001], [0.8, 0.323, 0.04])
  else if (style === 'slit') {
    scene.box(leaf, [0, 0, 0.001], [0.8, 2, 0.04])
    border(scene, STEEL, [0.14, 0.3, 0.04], [0.16, 1.45, 0.008], 0.012)
    scene.box(PANE, [0.15, 0.31, 0.04], [0.14, 1.43, 0.004])
  } else border(scene, leaf, [0, 0, 0.001], [0.8, 2, 0.044], style === 'frosted' ? 0.08 : 0.11)
  if (style === 'panel') {
    scene.box(leaf, [0.36, 0.11, 0.001], [0.08, 1.78, 0.043])
    scene.box(leaf, [0.11, 0.82, 0.001], [0.58, 0.14, 0.044])
    for (const x of [0.145, 0.475])
      for (const [y, height] of profile(0.145, 0.64, 0.995, 0.86))
        scene.box(leaf, [x, y, 0.02], [0.18, height, 0.018])
  }
  if (style === 'vented') {
    scene.box(leaf, [0.11, 0.55, 0.001], [0.58, 0.1, 0.043])
    for (let y = 0.14; y < 0.54; y += 0.055) scene.box(leaf, [0.11, y, 0.02], [0.58, 0.025, 0.03])
  }
  handle(scene)
  return view
}

export const glazing: Shape = (scene, { style, colour, size = [120, 110] }) => {
  const [width, height] = size.map((cm) => cm / 100)
  const frame = finishOf(colour)
  const [half, tall] = [width / 2 - 0.04, height - 0.08]
  const sash = (x: number, z: number, wide: number, pane = PANE): void => {
    border(scene, frame, [x, 0.04, z], [wide, tall, 0.03], 0.045)
    scene.box(pane, [x + 0.02, 0.06, z + 0.01], [wide - 0.04, tall - 0.04, 0.006])
  }
  border(scene, frame, [0, 0, 0], [width, height, 0.09], 0.04)
  if (style === 'louvre')
    for (let y = 0.05; y < height - 0.12; y += 0.095)
      scene.prism(
        PANE,
        [
          [0.04, y, 0.11],
          [0.04, y + 0.005, 0.114],
          [0.04, y + 0.08, 0.03],
          [0.04, y + 0.075, 0.026],
        ],
        [width - 0.08, 0, 0],
      )
  else if (style === 'awning') {
    const [left, right, top] = [0.06, width - 0.06, height - 0.06]
    scene.face(PANE, [
      [left, top, 0.08],
      [right, top, 0.08],
      [right, 0.09, 0.24],
      [left, 0.09, 0.24],
    ])
    for (const x of [left, right]) scene.beam(frame, [x, top, 0.08], [x, 0.09, 0.24], 0.04, 0.03)
    for (const [y, z] of profile(top, 0.08, 0.09, 0.24))
      scene.beam(frame, [0.039, y, z], [width - 0.039, y, z], 0.036, 0.04)
  } else {
    sash(0.04, 0.015, half + 0.02)
    if (style === 'casement') scene.within([width - 0.04, 0, 0.06], 0.6, () => sash(-half, 0, half))
    else {
      sash(width / 2 - 0.02, 0.05, half + 0.02, style === 'screened' ? SCREEN : PANE)
      scene.soft(STEEL, [width / 2 - 0.008, height / 2 - 0.06, 0.08], [0.02, 0.12, 0.02], 0.006)
    }
  }
  return { turn: 0.35, rise: 0.2 }
}

export const lock: Shape = (scene, { style, colour }) => {
  const metal = finishOf(colour)
  scene.box(finishOf('oak'), [-0.17, 0, -0.04], [0.235, 0.26, 0.04])
  scene.box(metal, [0.065, 0.1, -0.033], [0.002, 0.08, 0.026])
  scene.box(metal, [0.065, 0.13, -0.026], [0.012, 0.02, 0.012])
  if (style === 'mortise') {
    scene.soft(metal, [-0.025, 0.03, -0.004], [0.05, 0.19, 0.012], 0.004)
    barrel(scene, DARK, [0, 0.07, 0], [0, 0.07, 0.011], 0.009)
  } else barrel(scene, metal, [0, 0.14, 0], [0, 0.14, 0.01], 0.033)
  barrel(scene, metal, [0, 0.14, 0], [0, 0.14, 0.05], 0.011)
  if (style === 'knob') blob(scene, metal, [0, 0.14, 0.055], [0.03, 0.03, 0.021], 40)
  else scene.soft(metal, [-0.12, 0.129, 0.042], [0.133, 0.022, 0.014], 0.006)
  return { turn: 0.55, rise: 0.2 }
}
