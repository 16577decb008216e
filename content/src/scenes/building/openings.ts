// Doors and windows, drawn from X = 0 to their width, with the open air toward +Z.
import { FANLIGHT_RISE_M, type DesignOpening, type DesignWall } from '@saoek/domain'
import { times } from '../../kit/lists'
import { material } from '../../kit/material'
import { STOCK } from '../../kit/palette'
import { grey, TAU, type Vector } from '../../kit/vector'
import { border } from '../frames'
import { CUT_M, hasDetail, SKIN_M, type Site } from './site'

const FANLIGHT = material('#35464d', { rough: 0.15 })
const CURTAINED = ['living', 'dining', 'family', 'bedroom', 'office']

function innerDoor(
  { scene, look, seenFrom }: Site,
  wall: DesignWall,
  door: DesignOpening,
  height: number,
): void {
  if (door.to !== wall.room.id) return
  const hingedAtZero = (door.hinge === 'start') === (wall.side === 'front' || wall.side === 'left')
  const swing = seenFrom === 'above' ? 1.3 : 0
  scene.within(
    [hingedAtZero ? 0 : door.width, 0, -0.02],
    hingedAtZero ? swing : TAU / 2 - swing,
    () => scene.box(look.decor.timber, [0, 0, -0.02], [door.width, height, 0.04]),
  )
}

function frontDoor({ scene }: Site, width: number, height: number): void {
  for (let board = 0; board < 7; board++) {
    scene.box(
      STOCK.teak,
      [(board * width) / 7, 0, -0.04],
      [width / 7 - 0.006, height - 0.01, 0.05],
      grey(0.75 + ((board * 7) % 5) * 0.07),
    )
  }
  scene.rod(STOCK.steel, [0.14, 0.7, 0.06], [0.14, Math.min(height, 1.6), 0.06], 0.015)
}

function glazing(
  { scene, look, seenFrom }: Site,
  { width, sill, kind }: DesignOpening,
  height: number,
): void {
  const { frame, pane } = look.facade
  const columns = Math.max(kind === 'slider' ? 2 : 1, Math.round(width / pane[0]))
  const rows = Math.max(1, Math.round(height / pane[1]))
  const bar = rows > 2 ? 0.03 : 0.05
  for (let i = 1; i < columns; i++)
    scene.box(frame, [(i * width) / columns - bar / 2, sill, -0.03], [bar, height - 0.002, 0.055])
  for (let i = 1; i < rows; i++)
    scene.box(frame, [0, sill + (i * height) / rows, -0.025], [width, bar, 0.045])
  // From inside, a pane would show only the lamps' reflections.
  if (seenFrom === 'inside') return
  scene.clear.face(STOCK.glass, [
    [0, sill, 0],
    [width, sill, 0],
    [width, sill + height, 0],
    [0, sill + height, 0],
  ])
}

function shutters({ scene, look }: Site, { width, sill, head }: DesignOpening): void {
  const [leaf, height] = [0.4, head - sill]
  for (const [x, turn] of [
    [0, TAU / 2 + 0.35],
    [width, -0.35],
  ]) {
    scene.within([x, sill, SKIN_M + 0.08], turn, () => {
      border(scene, look.facade.frame, [0, 0, -0.02], [leaf, height, 0.04], 0.06)
      for (let y = 0.08; y < height - 0.08; y += 0.07)
        scene.box(look.facade.frame, [0.05, y, -0.01], [leaf - 0.1, 0.05, 0.02])
    })
  }
}

function fanlight({ scene, look }: Site, { width, head }: DesignOpening): void {
  const hub: Vector = [width / 2, head + 0.1, SKIN_M + 0.015]
  const rim = times(13, (i): Vector => [
    hub[0] + (width / 2 + 0.04) * Math.cos((i * TAU) / 24),
    hub[1] + FANLIGHT_RISE_M * Math.sin((i * TAU) / 24),
    hub[2],
  ])
  scene.face(FANLIGHT, rim)
  scene.tube(look.facade.trim, rim, 0.055)
  for (const spoke of [3, 6, 9]) scene.rod(look.facade.trim, hub, rim[spoke], 0.018)
}

function curtains({ scene }: Site, { width, head }: DesignOpening): void {
  const gathered = width * 0.16
  for (const x of [-0.05, width - gathered + 0.05]) {
    scene.surface(STOCK.curtain, 40, 1, (u, v) => [
      x + u * gathered,
      0.03 + v * (head + 0.05),
      -0.13 + 0.035 * Math.sin(u * gathered * 48 + Math.sin(u * 9)),
    ])
  }
}

function outerTrim(site: Site, opening: DesignOpening): void {
  const { scene, look } = site
  const { kind, width, sill, head } = opening
  const { trim, frame } = look.facade
  const isLarge = head - sill > 1.2
  if (hasDetail(site, 'surrounds')) {
    border(scene, trim, [-0.1, sill - 0.1, SKIN_M], [width + 0.2, head - sill + 0.2, 0.05], 0.1)
    if (sill) scene.box(trim, [-0.15, sill - 0.06, 0.03], [width + 0.3, 0.065, 0.2])
  }
  if (opening.fanlight) fanlight(site, opening)
  if (kind !== 'window') return
  if (hasDetail(site, 'shutters') && isLarge) shutters(site, opening)
  if (hasDetail(site, 'hoods'))
    border(scene, frame, [-0.04, sill - 0.04, 0.04], [width + 0.08, head - sill + 0.08, 0.34], 0.05)
  if (hasDetail(site, 'lattice')) {
    for (let x = -0.05; x < width * (isLarge ? 0.42 : 1.05); x += 0.1)
      scene.box(frame, [x, sill - 0.12, SKIN_M + 0.03], [0.04, head - sill + 0.24, 0.05])
    scene.box(trim, [-0.2, head + 0.12, SKIN_M], [width + 0.4, 0.04, 0.35])
  }
}

export function drawOpening(site: Site, wall: DesignWall, opening: DesignOpening): void {
  const { kind, width, sill, head } = opening
  const height = Math.min(head, site.seenFrom === 'above' ? CUT_M : head) - sill
  if (height < 0.1 || kind === 'passage') return
  if (kind === 'door') return innerDoor(site, wall, opening, height)

  border(site.scene, site.look.facade.frame, [0, sill, -0.05], [width, height, 0.085], 0.055)
  if (site.seenFrom === 'outside') outerTrim(site, opening)
  if (kind === 'entrance') return frontDoor(site, width, height)
  glazing(site, opening, height)
  if (site.seenFrom !== 'above' && CURTAINED.includes(wall.room.kind)) curtains(site, opening)
}
