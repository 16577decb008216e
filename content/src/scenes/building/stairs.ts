import {
  OPPOSITE_SIDE,
  sideOfRect,
  TREAD_DEPTH_M,
  TREADS_PER_FLIGHT,
  type DesignRoom,
} from '@saoek/domain'
import { STOCK } from '../../kit/palette'
import { alongRun } from '../frames'
import { SKIN_M, type Site } from './site'

const OUTDOOR_RISER_M = 0.18

/** Steps down to the land from an edge of the ground floor, toward +Z. */
export function drawSteps({ scene, model, look }: Site, left: number, width: number): void {
  const { floorHeight } = model
  const { frame, trim, rail } = look.facade
  const treads = Math.floor(floorHeight / OUTDOOR_RISER_M)
  const rise = floorHeight / (treads + 1)
  const isOpen = floorHeight > 1.1
  for (let step = 1; step <= treads; step++) {
    const z = (step - 1) * TREAD_DEPTH_M + SKIN_M
    scene.box(isOpen ? STOCK.teak : STOCK.tile, [left, -step * rise - 0.05, z], [width, 0.05, 0.29])
    if (!isOpen)
      scene.box(
        STOCK.concrete,
        [left + 0.03, -floorHeight, z],
        [width - 0.06, floorHeight - step * rise - 0.05, TREAD_DEPTH_M],
      )
  }
  if (!isOpen) return
  const run = (treads + 1) * TREAD_DEPTH_M
  const skin = rail === 'timber' ? trim : frame
  for (const x of [left, left + width]) {
    for (const lift of [-0.1, 0.5, 0.95])
      scene.beam(skin, [x, lift, 0], [x, lift - floorHeight, run], 0.06, lift < 0 ? 0.26 : 0.06)
    for (const share of [0, 0.5, 1])
      scene.box(skin, [x - 0.05, -floorHeight * share - 0.1, run * share - 0.05], [0.1, 1.2, 0.1])
  }
}

/** The two flights that climb from this storey's floor to the next. */
export function drawStair({ scene, look }: Site, stair: DesignRoom, height: number): void {
  const side = OPPOSITE_SIDE[stair.climbs ?? 'back']
  const foot = sideOfRect(stair, side)
  const half = foot.length / 2
  const depth = (stair.width * stair.depth) / foot.length
  const rise = height / (2 * TREADS_PER_FLIGHT + 2)
  const flight = TREADS_PER_FLIGHT * TREAD_DEPTH_M
  const tread = (x: number, width: number, step: number, z: number, going: number): void => {
    scene.box(look.decor.timber, [x, step * rise - 0.04, z - 0.01], [width, 0.04, going + 0.02])
    scene.box(STOCK.white, [x + 0.005, (step - 1) * rise - 0.04, z], [width - 0.01, rise, going])
  }
  alongRun(scene, { ...foot, side }, () => {
    for (let step = 1; step <= TREADS_PER_FLIGHT; step++) {
      tread(0.07, half - 0.1, step, -step * TREAD_DEPTH_M, TREAD_DEPTH_M)
      tread(
        half + 0.03,
        half - 0.1,
        2 * TREADS_PER_FLIGHT + 2 - step,
        -step * TREAD_DEPTH_M,
        TREAD_DEPTH_M,
      )
    }
    tread(0.07, foot.length - 0.14, TREADS_PER_FLIGHT + 1, 0.07 - depth, depth - flight - 0.07)
  })
}
