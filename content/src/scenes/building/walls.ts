import {
  FLOOR_SLAB_M,
  anyRectContains,
  isIndoorRoom,
  OPPOSITE_SIDE,
  type DesignRoom,
  type DesignWall,
} from '@saoek/domain'
import { cheapest } from '../../kit/lists'
import type { Material } from '../../kit/material'
import { STOCK } from '../../kit/palette'
import { seeded } from '../../kit/random'
import { grey } from '../../kit/vector'
import { alongRun, border, offsetIn } from '../frames'
import { drawOpening } from './openings'
import { CUT_M, finishesOf, hasDetail, LINING_M, SKIN_M, type Site } from './site'

type Panel = [left: number, right: number, bottom: number, top: number]

const BOARD_M = 0.17

/** The solid rectangles of a wall, round its openings. */
function panelsOf(wall: DesignWall, end: number, top: number): Panel[] {
  const panels: Panel[] = []
  let from = 0
  for (const opening of [...wall.openings].sort((a, b) => offsetIn(wall, a) - offsetIn(wall, b))) {
    const left = offsetIn(wall, opening)
    const right = left + opening.width
    panels.push(
      [from, left, 0, top],
      [left, right, 0, Math.min(top, opening.sill)],
      [left, right, opening.head, top],
    )
    from = right
  }
  panels.push([from, end, 0, top])
  return panels.filter(([left, right, bottom, upper]) => right > left && upper > bottom)
}

/** Only a wall's far end wraps an outside corner, so that two skins never share a plane. */
function wrapsCorner({ x, y, length, side }: DesignWall, indoors: DesignRoom[]): boolean {
  const [atX, atY] = {
    front: [x + length + 0.1, y - 0.1],
    right: [x - 0.1, y - 0.1],
    back: [x - 0.1, y + 0.1],
    left: [x + 0.1, y + length + 0.1],
  }[side]
  return !anyRectContains(indoors, atX, atY)
}

/** The room of a storey that shows most from the street. */
function leadingRoom({ model }: Site, level: number): DesignRoom | undefined {
  return cheapest(
    model.storeys[level].rooms.filter(isIndoorRoom),
    ({ y, depth, width }) => -(y + depth) - width / 10,
  )
}

function isAccented(site: Site, { room, beyond }: DesignWall, level: number): boolean {
  const { accentOn } = site.look.facade
  if (accentOn === 'groundBay') return room === leadingRoom(site, 0)
  if (accentOn === 'bay') return room === leadingRoom(site, level) || beyond?.kind === 'porch'
  if (accentOn === 'upstairs' && site.model.storeys.length > 1) return level > 0
  return beyond !== undefined && beyond.kind !== 'carport'
}

/** A room shown on its own dresses the wall behind its main piece. */
function isFeatureWall({ model }: Site, { side, room }: DesignWall): boolean {
  if (model.scope === 'building')
    return side === 'left' && ['bedroom', 'living', 'bathroom'].includes(room.kind)
  return model.storeys[0].furniture.some(
    ({ kind, faces }) =>
      ['basin', 'sofa', 'counter'].includes(kind) && faces === OPPOSITE_SIDE[side],
  )
}

function lappedBoards({ scene }: Site, skin: Material, [left, right, bottom, top]: Panel): void {
  const variety = skin.bump > 0.001 ? 0.2 : 0.02
  for (let row = Math.floor(bottom / BOARD_M); row * BOARD_M < top; row++) {
    const [low, high] = [Math.max(row * BOARD_M, bottom), Math.min((row + 1) * BOARD_M, top)]
    scene.prism(
      skin,
      [
        [left, low, SKIN_M],
        [left, low, SKIN_M + 0.03],
        [left, high, SKIN_M + 0.002],
      ],
      [right - left, 0, 0],
      grey(1 + seeded(row)(-variety, variety)),
    )
  }
}

function wallLights({ scene }: Site, wall: DesignWall): void {
  const margin = Math.min(
    ...wall.openings.flatMap((gap) => [
      offsetIn(wall, gap),
      wall.length - offsetIn(wall, gap) - gap.width,
    ]),
  )
  if (margin < 0.5 || margin > wall.length) return
  for (const x of [margin / 2, wall.length - margin / 2]) {
    scene.box(STOCK.charcoal, [x - 0.04, 1.75, SKIN_M], [0.08, 0.2, 0.09])
    if (scene.sky.lamps < 0.5) continue
    for (const way of [-1, 1])
      scene.lamp([x, 1.85 + way * 0.13, SKIN_M + 0.1], 2.5, {
        direction: [0, way, 0],
        cone: 0.55,
        radius: 0.02,
      })
  }
}

function outerDressing(site: Site, wall: DesignWall, level: number, end: number): void {
  const { scene, model, look } = site
  const top = model.storeyHeight - FLOOR_SLAB_M
  const proud = hasDetail(site, 'surrounds') ? 0.05 : 0.004
  scene.box(
    look.facade.trim,
    [0, top, 0],
    [end + (end > wall.length ? proud - 0.001 : 0), FLOOR_SLAB_M - 0.002, SKIN_M + proud],
  )
  if (
    end > wall.length &&
    (hasDetail(site, 'lapped') || hasDetail(site, 'pilasters') || hasDetail(site, 'lattice'))
  ) {
    scene.box(look.facade.trim, [end - 0.14, 0, SKIN_M - 0.14], [0.175, top, 0.175])
  }
  if (wall.side !== 'front' || wall.room !== leadingRoom(site, level)) return
  if (level === 0 && !hasDetail(site, 'shutters')) wallLights(site, wall)
  if (hasDetail(site, 'portal') && !wall.beyond && level === model.storeys.length - 1) {
    border(
      scene,
      STOCK.white,
      [-0.14, -0.27, SKIN_M + 0.006],
      [wall.length + 0.28, model.storeyHeight + 0.25, 0.6],
      0.26,
    )
  }
}

export function drawWall(site: Site, wall: DesignWall, level: number): void {
  const { scene, model, look, seenFrom } = site
  const top =
    seenFrom === 'above' ? CUT_M : Math.max(model.ceilingHeight, model.storeyHeight - FLOOR_SLAB_M)
  const wraps = wall.outer && wrapsCorner(wall, model.storeys[level].rooms.filter(isIndoorRoom))
  const end = wall.length + (wraps ? SKIN_M : 0)
  const finishes = finishesOf(site, wall.room)
  const isFeature = isFeatureWall(site, wall)

  const cladding =
    model.scope === 'room'
      ? STOCK.white
      : isAccented(site, wall, level)
        ? look.facade.accent
        : look.facade.wall
  alongRun(scene, wall, () => {
    for (const panel of panelsOf(wall, end, top)) {
      const [left, right, bottom, upper] = panel
      scene.box(
        isFeature ? finishes.feature : finishes.wall,
        [left + 0.0004, bottom, -LINING_M],
        [Math.min(right, wall.length) - left - 0.0004, upper - bottom, LINING_M],
      )
      if (wall.outer) scene.box(cladding, [left, bottom, 0], [right - left, upper - bottom, SKIN_M])
      if (wall.outer && model.scope !== 'room' && hasDetail(site, 'lapped'))
        lappedBoards(site, cladding, panel)
      if (seenFrom !== 'outside' && upper === top) {
        scene.box(
          STOCK.charcoal,
          [left, top, -LINING_M],
          [right - left, wall.axis === 'x' ? 0.006 : 0.008, LINING_M + (wall.outer ? SKIN_M : 0)],
        )
      }
    }
    for (const opening of wall.openings)
      scene.within([offsetIn(wall, opening), 0, 0], 0, () => drawOpening(site, wall, opening))
    if (wall.outer && seenFrom === 'outside') outerDressing(site, wall, level, end)
  })
}
