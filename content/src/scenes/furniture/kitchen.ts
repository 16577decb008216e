import { material } from '../../kit/material'
import { STOCK } from '../../kit/palette'
import { clipped } from '../../kit/plants/shrubs'
import { bowl, profile, tap } from '../../kit/sanitary'
import type { Piece } from './piece'
import { AMBER, CLAY, jar, pendant, pottedPlant, table } from './props'

const WORKTOP_M = 0.9
const MANGO = material('#e2a633', { rough: 0.4 })
const SINK = material('#7d8184', { metal: 1, rough: 0.35 })

function baseUnits({ scene, decor, room, width }: Piece, depth: number): void {
  const units = Math.max(1, Math.round(width / 0.55))
  const unit = width / units
  // A Thai kitchen's doors sit in a masonry counter.
  const margin = room.kind === 'thai_kitchen' ? 0.05 : 0.003
  scene.box(
    room.kind === 'thai_kitchen' ? STOCK.concrete : STOCK.charcoal,
    [0.004 - width / 2, 0, 0.004],
    [width - 0.008, 0.86, depth - 0.06],
  )
  for (let index = 0; index < units; index++) {
    const left = index * unit - width / 2
    for (const [y, height] of [
      [0.1, 0.56],
      [0.666, 0.185],
    ]) {
      scene.box(decor.cabinet, [left + margin, y, 0], [unit - 2 * margin, height, depth - 0.035])
      const grip = y + height - 0.07
      scene.rod(
        decor.metal,
        [left + unit / 2 - 0.07, grip, depth - 0.02],
        [left + unit / 2 + 0.07, grip, depth - 0.02],
        0.006,
      )
    }
  }
  scene.box(decor.worktop, [-width / 2, 0.86, 0], [width, 0.04, depth])
}

function openShelves({ scene, decor, random }: Piece, left: number, width: number): void {
  for (const y of [1.5, 1.88]) {
    scene.box(decor.timber, [left, y, 0], [width, 0.035, 0.24])
    for (let x = left + 0.1; x < left + width - 0.08; x += 0.2) {
      if (random() < 0.5)
        jar(scene, random() < 0.5 ? CLAY : AMBER, [x, y + 0.035, 0.12], random(0.14, 0.24))
      else
        for (const lift of [0, 0.025, 0.05])
          bowl(scene, [x, y + 0.035 + lift, 0.12], 0.08, 0.055, 1)
    }
  }
}

export function hobCounter(piece: Piece): void {
  const { scene, width, depth, canHang } = piece
  baseUnits(piece, depth)
  scene.box(STOCK.charcoal, [-0.33, WORKTOP_M, 0.08], [0.66, 0.01, 0.45])
  scene.lathe(
    STOCK.steel,
    [-0.16, 0.91, 0.3],
    profile(0.1, 0, 0.11, 0.01, 0.11, 0.12, 0.115, 0.125, 0.02, 0.15, 0.02, 0.17, 0, 0.17),
  )
  bowl(scene, [0.16, 0.91, 0.32], 0.15, 0.07, 1, STOCK.charcoal)
  if (width > 1.5) for (const x of [0.52, 0.62]) jar(scene, AMBER, [x, WORKTOP_M, 0.1], x / 3)
  if (!canHang(-width / 2, width / 2)) return
  scene.box(STOCK.steel, [-0.38, 1.62, 0], [0.76, 0.06, 0.48])
  scene.box(STOCK.steel, [-0.14, 1.68, 0], [0.28, 1.02, 0.26])
  if (width > 1.5)
    for (const left of [0.05 - width / 2, 0.48]) openShelves(piece, left, width / 2 - 0.53)
}

export function sinkCounter(piece: Piece): void {
  const { scene, decor, width, depth, canHang } = piece
  baseUnits(piece, depth)
  scene.soft(STOCK.steel, [-0.36, 0.89, 0.11], [0.72, 0.016, 0.42], 0.008)
  scene.box(SINK, [-0.33, WORKTOP_M, 0.14], [0.66, 0.008, 0.36])
  tap(scene, [0, WORKTOP_M, 0.07], 0.26, 0.18, decor.metal)
  if (width < 2) return
  pottedPlant(scene, [0.62, WORKTOP_M, 0.16], clipped, 0.7, 0.3)
  scene.soft(decor.timber, [width / 2 - 0.45, WORKTOP_M, 0.02], [0.26, 0.36, 0.025], 0.012)
  jar(scene, STOCK.china, [-0.7, WORKTOP_M, 0.16], 0.22)
  for (let left = width / 2 - 0.45; left > 0.3 - width / 2; left -= 0.45) {
    if (canHang(left - 0.03, left + 0.48))
      scene.box(decor.cabinet, [left, 1.5, 0], [0.445, 0.9, 0.33])
  }
}

export function island(piece: Piece): void {
  const { scene, decor, width } = piece
  scene.box(decor.cabinet, [0.04 - width / 2, 0, 0.02], [width - 0.08, 0.86, 0.56])
  for (let x = 0.05 - width / 2; x < width / 2 - 0.06; x += 0.05)
    scene.box(decor.timber, [x, 0, 0.58], [0.035, 0.86, 0.018])
  scene.soft(decor.worktop, [-width / 2, 0.86, 0], [width, 0.045, 0.85], 0.006)
  bowl(scene, [0.3, 0.905, 0.4], 0.17, 0.07, 1)
  for (const x of [0.2, 0.28, 0.36])
    scene.soft(MANGO, [x - 0.02, 0.93, 0.24 + x / 3], [0.07, 0.07, 0.11], 0.035)
  for (const x of [-0.55, 0, 0.55]) {
    table(scene, decor.timber, [x, 0.62, 1], 0.34, 0.34)
    scene.soft(decor.upholstery, [x - 0.17, 0.62, 0.83], [0.34, 0.05, 0.34], 0.025)
    if (piece.tall && x) pendant(piece, [x * 0.8, 1.85, 0.4])
  }
}

export function fridge({ scene, width, depth, tall }: Piece): void {
  const skin = { ...STOCK.steel, rough: 0.4 }
  scene.soft(skin, [-width / 2, 0.02, 0.02], [width, 0.66, depth - 0.04], 0.02)
  scene.soft(skin, [-width / 2, 0.69, 0.02], [width, tall ? 1.15 : 0.62, depth - 0.04], 0.02)
  scene.rod(STOCK.charcoal, [0.07 - width / 2, 0.8, depth], [0.07 - width / 2, 1.25, depth], 0.009)
}

export function washer({ scene, width, depth }: Piece): void {
  scene.soft(STOCK.china, [-width / 2, 0, 0], [width, 0.85, depth - 0.02], 0.02)
  scene.rod(STOCK.charcoal, [0, 0.42, depth - 0.025], [0, 0.42, depth + 0.01], 0.21, 0)
}
