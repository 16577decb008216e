import {
  isGardenRoom,
  isIndoorRoom,
  OPPOSITE_SIDE,
  openingsAlong,
  runStart,
  sideOfRect,
  type DesignFurniture,
  type DesignOpening,
  type DesignRoom,
  type FurnitureKind,
} from '@saoek/domain'
import { seeded } from '../../kit/random'
import { toilet } from '../../kit/sanitary'
import type { Site } from '../building/site'
import { middleOf, turnToward } from '../frames'
import { basin, bathtub, grabRails, shower } from './bathroom'
import { altar, bed, nightstand, wardrobe } from './bedroom'
import { car } from './car'
import { fridge, hobCounter, island, sinkCounter, washer } from './kitchen'
import {
  armchair,
  bench,
  coffeeTable,
  desk,
  diningTable,
  lounger,
  plant,
  shelves,
  sofa,
  tvUnit,
} from './living'
import type { Piece } from './piece'

function tree({ scene, look, depth }: Piece): void {
  scene.place(look.smallTree(), [0, -0.05, depth / 2], 1.05)
  if (scene.sky.lamps > 0.5) scene.lamp([0.3, 0.3, depth + 0.7], 9, { cone: 0.1 })
}

const DRAWERS: Record<FurnitureKind, (piece: Piece) => void> = {
  double_bed: bed,
  single_bed: bed,
  coffee_table: coffeeTable,
  tv_unit: tvUnit,
  dining_table: diningTable,
  counter: hobCounter,
  sink_counter: sinkCounter,
  toilet: ({ scene }) => toilet(scene),
  nightstand,
  wardrobe,
  desk,
  shelves,
  altar,
  sofa,
  armchair,
  island,
  fridge,
  washer,
  basin,
  shower,
  bathtub,
  car,
  bench,
  lounger,
  plant,
  tree,
}

function isBlankBehind(
  item: DesignFurniture,
  room: DesignRoom,
  openings: DesignOpening[],
  from: number,
  to: number,
): boolean {
  const back = sideOfRect(item, OPPOSITE_SIDE[item.faces])
  const hand = item.faces === 'front' || item.faces === 'left' ? 1 : -1
  const ends = [from, to].map((x) => runStart(back) + back.length / 2 + hand * x)
  return openingsAlong(sideOfRect(room, OPPOSITE_SIDE[item.faces]), openings).every(
    (gap) => runStart(gap) >= Math.max(...ends) || runStart(gap) + gap.width <= Math.min(...ends),
  )
}

/** The furniture of one room, where the plan puts it. */
export function drawFurniture(
  { scene, model, look, seenFrom }: Site,
  room: DesignRoom,
  level: number,
): void {
  const { furniture, openings } = model.storeys[level]
  const floor = room.kind === 'carport' || isGardenRoom(room) ? 0.06 - model.floorHeight : 0
  const isStepFree = openings.some(
    ({ kind, to, width }) => kind === 'door' && to === room.id && width >= 0.9,
  )
  const tall = seenFrom !== 'above'
  for (const [index, item] of furniture.entries()) {
    if (item.room !== room.id) continue
    const width = sideOfRect(item, item.faces).length
    const depth = (item.width * item.depth) / width
    const canHang = (from: number, to: number): boolean =>
      tall && isIndoorRoom(room) && isBlankBehind(item, room, openings, from, to)
    const piece = {
      scene,
      look,
      decor: look.decor,
      random: seeded(look.seed + index),
      room,
      width,
      depth,
      tall,
      canHang,
    }
    scene.within(middleOf(item, floor), turnToward(item.faces), () =>
      scene.within([0, 0, -depth / 2], 0, () => {
        DRAWERS[item.kind](piece)
        if (item.kind === 'toilet' && isStepFree) grabRails(piece)
      }),
    )
  }
}
