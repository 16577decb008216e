import { material } from '@saoek/content/kit/material'
import { Scene } from '@saoek/content/kit/scene'
import { STUDIO } from '@saoek/content/kit/skies'
import { add, compass, cross, dot, grey, mul, TAU, type Vector } from '@saoek/content/kit/vector'
import { TRIANGLE } from '@saoek/content/tracer/sceneData'
import * as bathroom from './bathroom'
import * as building from './building'
import type { Shape, Subject } from './forms'
import * as joinery from './joinery'
import * as packs from './packs'
import { plot } from './plots'
import { room } from './rooms'
import {
  decking,
  fence,
  paintedWall,
  planks,
  siding,
  tile,
  tiledFloor,
  tiledWall,
} from './surfaces'
import { tool } from './tools'
import * as utilities from './utilities'

const SURFACES = { decking, fence, paintedWall, planks, siding, tile, tiledFloor, tiledWall }
const SHAPES = {
  ...bathroom,
  ...building,
  ...joinery,
  ...packs,
  ...SURFACES,
  ...utilities,
  plot,
  room,
  tool,
} satisfies Record<string, Shape>
export type ShapeName = keyof typeof SHAPES

const FOV = 16
const MARGIN = 1.2

/** The middle of all that is drawn, and the width of the square that holds it. */
function extentOf({ triangles }: Scene, back: Vector, right: Vector): [Vector, number] {
  const axes = [right, cross(back, right), back]
  const spans = axes.map((axis) => {
    let [low, high] = [Infinity, -Infinity]
    for (let at = TRIANGLE.corners; at < triangles.length; at += TRIANGLE.stride)
      for (const k of [at, at + 3, at + 6]) {
        const along = dot(axis, [triangles[k], triangles[k + 1], triangles[k + 2]])
        ;[low, high] = [Math.min(low, along), Math.max(high, along)]
      }
    return { middle: mul(axis, (low + high) / 2), width: high - low }
  })
  return [
    spans.map(({ middle }) => middle).reduce((a, b) => add(a, b)),
    Math.max(spans[0].width, spans[1].width) * MARGIN,
  ]
}

export async function stageProduct(look: Subject & { shape: ShapeName }): Promise<Scene> {
  const scene = new Scene(STUDIO)
  const {
    turn = 0.5,
    rise = 0.4,
    sunTurn = -0.8,
    closeUp,
  } = (await SHAPES[look.shape](scene, look)) ?? {}
  const back = compass(turn, rise)
  const [target, width] = closeUp ?? extentOf(scene, back, compass(turn + TAU / 4))
  scene.camera = {
    eye: add(target, back, width / 2 / Math.tan((FOV * TAU) / 720)),
    target,
    fov: FOV,
    tilt: true,
  }
  scene.sky = { ...STUDIO, sunDir: compass(turn + sunTurn, 0.75), exposure: 0.85 }
  scene.box(material('#f6f4f0'), mul([-40, -1, -40], width), mul([80, 1, 80], width), grey(1.1))
  return scene
}
