import { times } from '@saoek/content/kit/lists'
import { material } from '@saoek/content/kit/material'
import { profile } from '@saoek/content/kit/sanitary'
import { add, compass, grey, ORIGIN, type Pair, type Vector } from '@saoek/content/kit/vector'
import { border } from '@saoek/content/scenes/frames'
import { DARK, finishOf, glossy, plastic, STEEL, WHITE } from './finishes'
import { barrel, blob, curve, hoop, type Shape } from './forms'

export const fitting: Shape = (scene, { style, colour }) => {
  const pvc = plastic(colour)
  const centre: Vector = [0, 0.02, 0]
  const [left, right, front]: Vector[] = [
    [-1, 0, 0],
    [1, 0, 0],
    [0, 0, 1],
  ]
  blob(scene, pvc, centre, grey(style === 'valve' ? 0.023 : 0.017))
  for (const way of style === 'elbow'
    ? [right, front]
    : style === 'tee'
      ? [left, right, front]
      : [left, right]) {
    barrel(scene, pvc, centre, add(centre, way, 0.024), 0.017, 0.014)
    barrel(
      scene,
      pvc,
      add(centre, way, style === 'coupling' ? 0.002 : 0.022),
      add(centre, way, 0.05),
      0.02,
      0.0165,
    )
  }
  if (style === 'valve') {
    barrel(scene, pvc, centre, [0, 0.052, 0], 0.011)
    scene.soft(plastic('red'), [-0.038, 0.05, -0.009], [0.076, 0.015, 0.018], 0.006)
  }
  return { turn: 0.75, rise: 0.5 }
}

export const tank: Shape = (scene, { style, colour, size: [litres] = [1000] }) => {
  const skin = finishOf(colour)
  const [radius, height] =
    style === 'septic' ? [0.65, 0.6 + litres / 4000] : [0.45, 0.8 + litres / 2400]
  const foot = style === 'legs' ? 0.25 : 0
  const side = times(81, (i): Pair => [
    radius * (1 + 0.03 * Math.cos((i * Math.PI) / 16) ** 8),
    (i / 80) * height,
  ])
  const dome = times(12, (i): Pair => [
    radius * Math.cos((i + 1) / 8),
    height + 0.22 * Math.sin((i + 1) / 8),
  ])
  scene.lathe(skin, [0, foot, 0], [...side, ...dome])
  barrel(
    scene,
    style === 'legs' ? skin : plastic('charcoal'),
    [0, foot + height, 0],
    [0, foot + height + 0.28, 0],
    0.2,
  )
  const outlet = foot + (style === 'septic' ? height - 0.05 : 0.13)
  barrel(
    scene,
    plastic('pvc'),
    [0, outlet, 0],
    [0, outlet, radius + 0.14],
    radius / 10,
    radius / 13,
  )
  if (foot)
    times(4, (i) =>
      scene.rod(
        skin,
        add(ORIGIN, compass(i * 1.57 + 1), 0.45),
        add([0, 0.3, 0], compass(i * 1.57 + 1), 0.4),
        0.03,
      ),
    )
  return { rise: 0.25 }
}

export const pump: Shape = (scene, { style, colour }) => {
  const [cover, base] = [glossy(colour), plastic('grey')]
  if (style === 'round') {
    barrel(scene, base, ORIGIN, [0, 0.26, 0], 0.18)
    scene.lathe(
      cover,
      [0, 0.26, 0],
      profile(0.19, 0, 0.19, 0.02, 0.185, 0.16, 0.17, 0.2, 0.13, 0.225, 0, 0.235),
    )
  } else {
    scene.soft(base, [-0.18, 0, -0.18], [0.36, 0.13, 0.36], 0.02)
    scene.soft(cover, [-0.185, 0.11, -0.185], [0.37, 0.26, 0.37], 0.05)
  }
  times(4, (i) =>
    scene.box(
      DARK,
      [-0.05, (style === 'round' ? 0.31 : 0.2) + i * 0.025, 0.17],
      [0.1, 0.008, 0.02],
    ),
  )
  for (const way of [compass(0), compass(1.57)])
    barrel(scene, finishOf('gold'), [0, 0.065, 0], add([0, 0.065, 0], way, 0.23), 0.026, 0.018)
}

export const coil: Shape = (scene, { colour }) => {
  const sheath = plastic(colour)
  times(8, (layer) =>
    times(8, (turn) =>
      hoop(
        scene,
        sheath,
        [Math.sin(layer * 5 + turn) * 0.0015, 0.004 + layer * 0.0075, 0],
        0.065 + turn * 0.008,
        0.004,
      ),
    ),
  )
  const tail = curve([-0.12, 0.05, 0.02], [-0.1, 0.03, 0.16], [0, 0.004, 0.18], [0.09, 0.004, 0.16])
  scene.tube(sheath, tail, 0.004)
  scene.rod(material('#d08a54', { metal: 1, rough: 0.3 }), tail[32], [0.12, 0.004, 0.153], 0.0025)
  return { turn: 0.1, rise: 0.65 }
}

export const lamp: Shape = (scene, { style, colour }) => {
  const lit = material('#888888', {
    emit: colour === 'warm' ? [1.3, 0.85, 0.4] : [0.85, 1.05, 1.35],
  })
  if (style === 'globe') {
    barrel(scene, STEEL, ORIGIN, [0, 0.028, 0], 0.012)
    times(4, (i) => hoop(scene, STEEL, [0, 0.005 + i * 0.006, 0], 0.012, 0.0018))
    scene.lathe(WHITE, ORIGIN, profile(0.014, 0.028, 0.016, 0.042, 0.023, 0.06, 0.03, 0.075))
    blob(scene, lit, [0, 0.08, 0], grey(0.0305), 48)
    return { rise: 0.2 }
  }
  if (style === 'square') {
    border(scene, WHITE, [-0.075, 0, 0], [0.15, 0.15, 0.008], 0.018)
    scene.box(lit, [-0.06, 0.015, 0], [0.12, 0.12, 0.004])
  } else {
    barrel(
      scene,
      style === 'can' ? DARK : WHITE,
      [0, 0.075, style === 'can' ? -0.13 : 0],
      [0, 0.075, 0.008],
      0.075,
      0.058,
    )
    barrel(scene, lit, [0, 0.075, 0], [0, 0.075, 0.003], 0.059)
  }
  barrel(scene, plastic('grey'), [0, 0.075, -0.035], [0, 0.075, -0.001], 0.057)
  if (style !== 'can')
    for (const side of [-1, 1])
      scene.beam(
        plastic('terracotta'),
        [side * 0.055, 0.075, -0.02],
        [side * 0.1, 0.075, -0.04],
        0.004,
        0.018,
      )
  return { turn: 0.6, rise: 0.25 }
}

export const plate: Shape = (scene, { style, colour, size: [gangs] = [1] }) => {
  const face = glossy(colour)
  const pitch = style === 'socket' ? 0.042 : 0.026
  scene.box(material('#a9b8b2'), [-0.08, 0, -0.012], [0.16, 0.12, 0.01])
  scene.soft(face, [-0.06, 0.025, -0.004], [0.12, 0.07, 0.012], 0.004)
  times(gangs, (i) => {
    const x = (i - (gangs - 1) / 2) * pitch
    scene.box(DARK, [x - pitch / 2, 0.0395, 0], [pitch, 0.041, 0.0083])
    scene.soft(face, [x - pitch / 2 + 0.0005, 0.04, 0.004], [pitch - 0.001, 0.04, 0.007], 0.0015)
    if (style === 'switch')
      return scene.box(plastic('green'), [x - 0.004, 0.046, 0.011], [0.008, 0.002, 0.0003])
    for (const [dx, y] of profile(-0.009, 0.066, 0.009, 0.066, 0, 0.052))
      barrel(scene, DARK, [x + dx, y, 0.01], [x + dx, y, 0.0113], 0.003)
  })
  return { turn: 0.35, rise: 0.2 }
}

export const consumerUnit: Shape = (scene, { size: [ways] = [6] }) => {
  const width = 0.13 + ways * 0.02
  scene.soft(plastic('cream'), ORIGIN, [width, 0.21, 0.09], 0.012)
  scene.box(plastic('charcoal'), [0.025, 0.06, 0.09], [width - 0.05, 0.095, 0.002])
  times(ways + 3, (i) => {
    scene.box(WHITE, [0.035 + i * 0.02, 0.07, 0.09], [0.0188, 0.075, 0.01])
    scene.box(plastic(i < 3 ? 'red' : 'navy'), [0.038 + i * 0.02, 0.1, 0.1], [0.013, 0.016, 0.01])
  })
  return { rise: 0.2 }
}
