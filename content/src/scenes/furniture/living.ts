import { isIndoorRoom } from '@saoek/domain'
import type { Material } from '../../kit/material'
import { cloth, STOCK } from '../../kit/palette'
import { areca } from '../../kit/plants/palms'
import { taro } from '../../kit/plants/shrubs'
import { bowl } from '../../kit/sanitary'
import { add, compass, TAU, UP, type Vector } from '../../kit/vector'
import type { Piece } from './piece'
import { books, CLAY, jar, LINEN, pendant, pictures, pottedPlant, table } from './props'

const RUG = cloth('#cdc0aa')
const SCREEN = { ...STOCK.charcoal, rough: 0.12 }

function seating({ scene, decor, width }: Piece, fabric: Material): void {
  const inner = width - 0.3
  const seats = Math.max(1, Math.round(inner / 0.72))
  const seat = inner / seats
  table(scene, decor.timber, [0, 0.19, 0.43], width - 0.04, 0.8)
  scene.soft(fabric, [-inner / 2 - 0.1, 0.18, 0], [inner + 0.2, 0.55, 0.18], 0.05)
  for (const arm of [-width / 2, inner / 2])
    scene.soft(fabric, [arm, 0.17, 0], [0.15, 0.42, 0.84], 0.05)
  for (let index = 0; index < seats; index++) {
    const x = index * seat - inner / 2
    scene.soft(fabric, [x, 0.2, 0.15], [seat - 0.005, 0.24, 0.71], 0.06)
    scene.soft(fabric, [x, 0.42, 0.13], [seat - 0.01, 0.42, 0.2], 0.09)
    if (index === 1 && seats === 3) continue
    const cushion = seats === 1 ? LINEN : decor.accents[index ? 1 : 0]
    scene.within([x + seat / 2, 0.43, 0.33], 0.25 - index * 0.25, () =>
      scene.soft(cushion, [-0.2, 0, 0], [0.4, 0.34, 0.14], 0.07),
    )
  }
}

export function sofa(piece: Piece): void {
  seating(piece, piece.decor.upholstery)
  if (isIndoorRoom(piece.room))
    piece.scene.soft(RUG, [-piece.width / 2, 0, 0.6], [piece.width, 0.016, 1.7], 0.008)
  pictures(piece)
}

export const armchair = (piece: Piece): void =>
  seating(piece, isIndoorRoom(piece.room) ? piece.decor.accents[0] : piece.decor.upholstery)

export function coffeeTable({ scene, decor, width, depth }: Piece): void {
  table(scene, decor.timber, [0, 0.38, depth / 2], width, depth)
  pottedPlant(scene, [0.25, 0.38, depth / 2], taro, 0.8, 0.3)
  scene.box(LINEN, [-0.4, 0.38, 0.17], [0.3, 0.03, 0.22])
  scene.box(decor.accents[1], [-0.38, 0.41, 0.19], [0.25, 0.025, 0.18])
}

export function tvUnit({ scene, decor, width, depth }: Piece): void {
  table(scene, decor.timber, [0, 0.18, depth / 2], width, depth)
  for (let door = 0; door < 3; door++)
    scene.soft(
      decor.timber,
      [(door / 3 - 0.5) * width, 0.18, 0],
      [width / 3 - 0.006, 0.3, depth],
      0.006,
    )
  scene.soft(SCREEN, [-0.56, 0.56, 0.1], [1.12, 0.65, 0.03], 0.006)
  scene.box(STOCK.charcoal, [-0.15, 0.48, 0.06], [0.3, 0.09, 0.1])
  jar(scene, CLAY, [width / 2 - 0.12, 0.48, 0.2], 0.26)
}

function chair({ scene, decor }: Piece): void {
  table(scene, decor.timber, [0, 0.44, 0], 0.42, 0.42)
  scene.soft(decor.upholstery, [-0.2, 0.44, -0.2], [0.4, 0.04, 0.4], 0.02)
  for (const x of [-0.17, 0.17]) scene.rod(decor.timber, [x, 0.42, -0.19], [x, 0.78, -0.23], 0.015)
  scene.soft(decor.timber, [-0.21, 0.65, -0.235], [0.42, 0.16, 0.03], 0.014)
}

function parasol({ scene, decor, depth }: Piece): void {
  const crown: Vector = [0, 2.6, depth / 2]
  const tip = (rib: number): Vector => add(crown, compass((rib * TAU) / 8, -0.32), 1.6)
  scene.rod(decor.timber, [0, 0, depth / 2], add(crown, UP, 0.1), 0.022)
  for (let rib = 0; rib < 8; rib++) {
    scene.face(STOCK.curtain, [crown, tip(rib), tip(rib + 1)])
    scene.face(STOCK.curtain, [
      tip(rib),
      tip(rib + 1),
      add(tip(rib + 1), UP, -0.1),
      add(tip(rib), UP, -0.1),
    ])
  }
}

export function diningTable(piece: Piece): void {
  const { scene, decor, width, depth } = piece
  const places = Math.floor(width / 0.59)
  table(scene, decor.timber, [0, 0.75, depth / 2], width, 0.9)
  pottedPlant(scene, [0, 0.75, depth / 2], taro, 0.8, 0.33)
  if (piece.room.kind === 'paving') parasol(piece)
  for (let place = 0; place < places; place++) {
    const x = (place - (places - 1) / 2) * 0.58
    if (piece.tall && isIndoorRoom(piece.room)) pendant(piece, [x, 1.8, depth / 2])
    for (const turn of [0, TAU / 2]) {
      scene.within([x, 0, depth / 2], turn, () => {
        scene.within([0, 0, -0.6], 0, () => chair(piece))
        bowl(scene, [0, 0.75, -0.28], 0.12, 0.02, 1)
      })
    }
  }
}

export function desk(piece: Piece): void {
  const { scene, decor, width } = piece
  table(scene, decor.timber, [0, 0.75, 0.31], width, 0.6)
  scene.box(STOCK.steel, [-0.17, 0.75, 0.2], [0.34, 0.012, 0.23])
  scene.box(SCREEN, [-0.17, 0.75, 0.19], [0.34, 0.22, 0.01])
  books(piece, [0.36, 0.75, 0.05], 5)
  scene.within([0, 0, 0.8], TAU / 2, () => chair(piece))
}

export function shelves(piece: Piece): void {
  const { scene, decor, random, width, depth } = piece
  const boards = piece.tall ? 6 : 4
  for (const x of [-width / 2, width / 2 - 0.025])
    scene.box(decor.timber, [x, 0, 0], [0.025, boards * 0.37 - 0.26, depth])
  for (let board = 0; board < boards; board++) {
    const y = 0.1 + board * 0.37
    const hand = board % 2 ? 1 : -1
    scene.box(decor.timber, [0.025 - width / 2, y - 0.025, 0], [width - 0.05, 0.025, depth])
    if (board === boards - 1) continue
    books(piece, [hand > 0 ? 0.04 - width / 2 : 0.05, y, 0.12], Math.floor(random(7, 14)))
    jar(scene, board % 3 ? CLAY : STOCK.china, [hand * 0.32, y, 0.2], random(0.16, 0.28))
  }
}

/** Indoors it stays small, or its leaves would show through the wall. */
export const plant = ({ scene, room, depth }: Piece): void =>
  pottedPlant(scene, [0, 0, depth / 2], areca, isIndoorRoom(room) ? 0.26 : 0.36)

export function bench({ scene, width, depth }: Piece): void {
  table(scene, STOCK.teak, [0, 0.44, depth / 2], width, depth)
  for (const y of [0.55, 0.67, 0.79])
    scene.box(STOCK.teak, [-width / 2, y, 0.03], [width, 0.08, 0.025])
  for (const x of [-0.45, 0.42]) scene.box(STOCK.teak, [x * width, 0.4, 0], [0.05, 0.47, 0.03])
}

export function lounger({ scene, decor, width, depth }: Piece): void {
  table(scene, STOCK.teak, [0, 0.26, depth / 2], width, depth)
  scene.soft(LINEN, [0.03 - width / 2, 0.26, 0.65], [width - 0.06, 0.08, depth - 0.68], 0.035)
  scene.beam(LINEN, [0, 0.3, 0.68], [0, 0.7, 0.08], width - 0.06, 0.08)
  scene.soft(decor.accents[0], [-0.22, 0.34, 1.35], [0.44, 0.06, 0.3], 0.03)
}
