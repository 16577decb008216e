import type { DesignRoom, RoomKind } from '@saoek/domain'
import { material } from '../../kit/material'
import { STOCK } from '../../kit/palette'
import { areca } from '../../kit/plants/palms'
import { clipped, fountainGrass, heliconia, rock, shrub } from '../../kit/plants/shrubs'
import { bamboo } from '../../kit/plants/trees'
import { grit } from '../../kit/textures'
import { TAU } from '../../kit/vector'
import { slab } from '../frames'
import type { Look } from '../looks/look'
import type { Grounds } from './grounds'
import { digPond, digPool } from './water'

type ZoneDrawer = (grounds: Grounds, zone: DesignRoom, look: Look) => void

const GRAVEL = material('#e2ddd2', { texture: grit, size: [1.6, 1.6], bump: 0.012, rough: 1 })

const plantBed: ZoneDrawer = (grounds, zone, { hedge, border }) => {
  const { x, y, width, depth } = zone
  slab(grounds.scene, STOCK.soil, zone, 0, 0.055)
  if (depth > width) {
    grounds.drift(hedge, [x + width / 2, y + 0.3], [x + width / 2, y + depth / 2], 1.05)
    return grounds.drift(
      border,
      [x + width / 2, y + depth / 2],
      [x + width / 2, y + depth - 0.3],
      0.9,
    )
  }
  const row = (offset: number): [[number, number], [number, number]] => [
    [x + 0.5, y + offset],
    [x + width - 0.5, y + offset],
  ]
  grounds.drift(
    hedge === clipped ? bamboo : hedge === shrub ? areca : heliconia,
    ...row(0.4),
    0.85,
    1.2,
  )
  grounds.drift(shrub, ...row(0.7), 1.2)
  grounds.drift(border, ...row(1.2), 0.8)
  if (grounds.isDusk)
    for (const share of [0.15, 0.5, 0.85])
      grounds.scene.lamp([x + width * share, 1, y + depth], 4, { direction: [0, 1, -0.7], cone: 0 })
}

const spreadGravel: ZoneDrawer = (grounds, zone) => {
  const { scene, random } = grounds
  const { x, y, width, depth } = zone
  grounds.pave(zone, GRAVEL)
  for (const [across, down] of [
    [0.3, 0.25],
    [0.8, 0.7],
    [0.85, 0.2],
  ]) {
    const [atX, atZ] = [x + width * across, y + depth * down]
    scene.place(rock(), [atX, 0.12, atZ], random(0.7, 1.1), random(0, TAU))
    scene.place(rock(), [atX - 0.45, 0.08, atZ + 0.3], random(0.35, 0.5), random(0, TAU))
    scene.place((across < 0.5 ? clipped : fountainGrass)(), [atX + 0.35, 0.05, atZ - 0.4], 0.75)
  }
  for (let step = 0; step < 4; step++)
    scene.soft(
      STOCK.concrete,
      [x + 0.15 + step * 0.6, 0.03, y + depth * 0.55 + step * step * 0.07],
      [0.48, 0.06, 0.55],
      0.03,
      [0.4, 0.4, 0.42],
    )
}

const layLawn: ZoneDrawer = (grounds, { x, y, width, depth }) => {
  if (depth > 3.6 || width > 6)
    grounds.steppingStones(x + 1.1, y + (depth > 3.6 ? 2 : 0.2), y + depth + 3)
  grounds.bollard(x + width - 0.2, y + depth * 0.6)
}

const DRAWERS: Partial<Record<RoomKind, ZoneDrawer>> = {
  planting: plantBed,
  gravel: spreadGravel,
  lawn: layLawn,
  pond: digPond,
  pool: digPool,
  paving: (grounds, zone) => grounds.pave(zone, STOCK.paving, 0.06),
  deck: (grounds, zone) => grounds.pave(zone, STOCK.deck, 0.075),
}

/** One part of a garden's plan, under the sky. */
export const drawZone: ZoneDrawer = (grounds, zone, look) =>
  DRAWERS[zone.kind]?.(grounds, zone, look)
