import { material, type Material, type Texture } from '@saoek/content/kit/material'
import type { Mesh } from '@saoek/content/kit/mesh'
import { fbm } from '@saoek/content/kit/noise'
import { paint, STOCK } from '@saoek/content/kit/palette'
import { seeded } from '@saoek/content/kit/random'
import { bowl, profile, tap } from '@saoek/content/kit/sanitary'
import * as textures from '@saoek/content/kit/textures'
import { add, grey, type Pair, type Vector } from '@saoek/content/kit/vector'
import { finishOf, swatch, WHITE } from './finishes'
import { barrel, blob, curve, type Shape, type Subject } from './forms'

const travertine = textures.bake(512, (u, v) => [
  0.55 + 0.6 * fbm(u, v + 0.04 * fbm(u, v, 3), 2, 22, 5, 0.7),
  0.5,
])
const slate = textures.bake(512, (u, v) => {
  const cleft = Math.round(fbm(u + v, v, 2, 5, 5) * 14) / 14
  return [0.35 + 0.9 * cleft * fbm(u, v, 5, 5, 6, 0.8) + 0.25, cleft]
})
const sand = textures.bake(512, (u, v) => [
  0.5 + 0.5 * fbm(u, v, 90, 90, 2) + 0.2 * fbm(u, v, 5),
  fbm(u, v, 90, 90, 1),
])

/** Each pattern's texture, the metres that it spans, its roughness and its relief. */
const PATTERNS: Record<string, [Texture, Pair, number, number]> = {
  sand: [sand, [0.45, 0.45], 0.8, 0.0003],
  terrazzo: [textures.terrazzo, [0.75, 0.75], 0.55, 0],
  slate: [slate, [0.6, 0.6], 0.6, 0.004],
  marble: [textures.marble, [0.8, 0.8], 0.12, 0],
  plain: [textures.plaster, [1, 1], 0.12, 0],
  cement: [textures.mottle, [0.8, 0.8], 0.4, 0],
  wood: [textures.grain, [0.45, 1.3], 0.55, 0],
  travertine: [travertine, [0.8, 0.8], 0.55, 0],
  cobble: [textures.pavers, [0.55, 0.55], 0.8, 0.002],
  mosaic: [textures.squareTiles, [0.3, 0.3], 0.15, 0.001],
}
const BISCUIT = material('#c9b9a4')

async function glazeOf({ style = 'plain', colour }: Subject): Promise<Material> {
  if (style !== 'heritage') {
    const [texture, size, rough, bump] = PATTERNS[style]
    return material(colour === 'black' ? '#45464b' : swatch(colour), { texture, size, rough, bump })
  }
  const ink = swatch(colour)
  const quarter = (turn: number): string =>
    `<g transform="rotate(${turn} 200 200)"><circle r="105" fill="${ink}"/><circle r="70" fill="none" stroke="#efe8da" stroke-width="12"/><circle r="32" fill="#d2a24c"/><path d="M200 185 Q135 110 200 22 Q265 110 200 185Z" fill="${ink}"/><path d="M178 178 L120 155 105 105 155 120Z" fill="#d2a24c"/></g>`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><rect width="400" height="400" fill="#efe8da"/>${[0, 90, 180, 270].map(quarter).join('')}</svg>`
  return material('#ffffff', {
    texture: await textures.artwork(svg, 512),
    size: [0.2, 0.2],
    rough: 0.55,
  })
}

/** One tile, cut from its own part of the pattern unless the pattern is a repeat. */
function piece(
  mesh: Mesh,
  glaze: Material,
  corner: Vector,
  across: Vector,
  along: Vector,
  back: Vector,
): void {
  const random = seeded(corner.join())
  const [u, v] = glaze.size[0] <= 0.3 ? [0, 0] : [random(), random()]
  const [width, height] = [Math.hypot(...across), Math.hypot(...along)]
  const face = [corner, add(corner, across), add(add(corner, across), along), add(corner, along)]
  const uvs = profile(u, v, u + width, v, u + width, v + height, u, v + height)
  mesh.face(glaze, face, grey(random(0.76, 0.9)), uvs)
  mesh.prism(
    BISCUIT,
    face.map((point) => add(point, back, 0.03)),
    back,
  )
}

const metresOf = ({ size = [30, 30] }: Subject): Pair => [size[0] / 100, size[1] / 100]

export const tile: Shape = async (scene, subject) => {
  const glaze = await glazeOf(subject)
  const [width, height] = metresOf(subject)
  const count = height > 2.5 * width ? 3 : 1
  for (let i = 0; i < count; i++)
    piece(
      scene,
      glaze,
      [(i - count / 2) * width * 1.03, 0, 0],
      [width, 0, 0],
      [0, height * 0.985, -height * 0.17],
      [0, -0.002, -0.009],
    )
  for (let i = 1; i < 4; i++)
    scene.within([width * 0.2, i * 0.0095, width * 0.68], 1.3 + i * 0.06, () =>
      piece(
        scene,
        glaze,
        [-width / 2, 0, -height / 2],
        [width, 0, 0],
        [0, 0, height],
        [0, -0.009, 0],
      ),
    )
  return { turn: 0.35 }
}

export async function layFloor(
  mesh: Mesh,
  subject: Subject,
  [width, depth]: Pair,
  share = 1,
): Promise<void> {
  const glaze = await glazeOf(subject)
  const [across, along] = metresOf(subject)
  for (let x = 0, row = 0; x < width - 0.01; x += across, row++)
    for (
      let z = along > 2.5 * across ? (-(row % 3) * along) / 3 : 0;
      z < depth - 0.01;
      z += along
    ) {
      if (x / width + z / depth > 2 * share) continue
      const [start, end] = [Math.max(z, 0), Math.min(z + along, depth)]
      piece(
        mesh,
        glaze,
        [x, 0.004, start],
        [across - 0.005, 0, 0],
        [0, 0, end - start - 0.005],
        [0, -0.003, 0],
      )
    }
}

export async function layWall(mesh: Mesh, subject: Subject, [width, height]: Pair): Promise<void> {
  const glaze = await glazeOf(subject)
  const [up, across] = metresOf(subject)
  mesh.box(WHITE, [0, 0, 0], [width, height, 0.002])
  for (let y = 0; y < height - 0.01; y += up)
    for (let x = 0; x < width - 0.01; x += across)
      piece(mesh, glaze, [x, y, 0.005], [across - 0.005, 0, 0], [0, up - 0.005, 0], [0, 0, -0.003])
}

function vase(mesh: Mesh, at: Vector): void {
  const leaf = material('#4f6f45', { rough: 0.5 })
  const random = seeded(5)
  mesh.lathe(
    material('#c7a98a'),
    at,
    profile(0.04, 0, 0.07, 0.05, 0.075, 0.1, 0.05, 0.16, 0.025, 0.19, 0.028, 0.22),
  )
  for (const lean of [-0.14, 0.02, 0.16]) {
    const stem = curve(
      at,
      add(at, [0, 0.3, 0]),
      add(at, [lean / 2, 0.42, 0]),
      add(at, [lean, 0.52 - Math.abs(lean) / 2, 0.03]),
    )
    mesh.tube(leaf, stem, 0.002)
    for (let i = 14; i < 33; i += 3)
      blob(
        mesh,
        leaf,
        add(stem[i], [i % 2 ? 0.02 : -0.02, 0, 0]),
        [0.022, random(0.01, 0.018), 0.004],
        10,
      )
  }
}

function stool(mesh: Mesh, at: Vector): void {
  barrel(mesh, STOCK.teak, add(at, [0, 0.4, 0]), add(at, [0, 0.43, 0]), 0.17)
  for (const turn of [0.4, 2.5, 4.6])
    mesh.within(at, turn, () => mesh.rod(STOCK.teak, [0, 0, 0.18], [0, 0.41, 0.1], 0.012, 0.018))
  vase(mesh, add(at, [0, 0.43, 0]))
}

function backWall(mesh: Mesh, colour: string): void {
  mesh.box(paint(colour), [-1, 0, -0.1], [6, 2.2, 0.1])
  mesh.box(WHITE, [-1, 0, 0], [6, 0.08, 0.015])
}

export const tiledFloor: Shape = async (scene, subject) => {
  await layFloor(scene, subject, [4, 3.6])
  backWall(scene, '#ebe6dc')
  stool(scene, [2.15, 0, 0.45])
  return { turn: 0.3, rise: 0.62, closeUp: [[2, 0.1, 0.85], 2.1] }
}

export const tiledWall: Shape = async (scene, subject) => {
  await layWall(scene, subject, [2.4, 2.1])
  scene.box(STOCK.teak, [0, 0.56, 0], [2.4, 0.04, 0.42])
  bowl(scene, [1.1, 0.6, 0.23], 0.16, 0.12, 1.35)
  tap(scene, [1.1, 0.6, 0.04], 0.26, 0.16)
  vase(scene, [1.6, 0.6, 0.16])
  return { turn: 0.25, rise: 0.15, closeUp: [[1.2, 1.1, 0], 1.3] }
}

export const paintedWall: Shape = async (scene, { colour }) => {
  await layFloor(scene, { style: 'wood', colour: 'oak', size: [20, 100] }, [4, 2.5])
  backWall(scene, swatch(colour))
  stool(scene, [2.35, 0, 0.3])
  return { turn: 0.15, rise: 0.12, closeUp: [[2, 0.7, 0], 1.75] }
}

export const planks: Shape = async (scene, { style, colour }) => {
  const grain = await glazeOf({ style: 'wood', colour })
  const thickness = style === 'spc' ? 0.006 : 0.014
  for (let i = 0; i < 4; i++)
    piece(
      scene,
      grain,
      [i * 0.183, thickness, (i % 2) * 0.14],
      [0.18, 0, 0],
      [0, 0, 0.9],
      [0, -thickness, 0],
    )
  scene.within([0.1, thickness * 2.1, 0.2], 0.5, () =>
    piece(scene, grain, [0, 0, 0], [0.18, 0, 0], [0, 0, 0.9], [0, -thickness, 0]),
  )
  return { rise: 0.75 }
}

export const siding: Shape = async (scene, { colour }) => {
  const grain = await glazeOf({ style: 'wood', colour })
  for (let i = 0; i < 6; i++)
    piece(scene, grain, [0, i * 0.125, 0.02], [0, 0.15, -0.02], [0.95, 0, 0], [0, 0, -0.008])
  return { rise: 0.2 }
}

export const decking: Shape = (scene, subject) => {
  const [width] = metresOf(subject)
  const timber = material(swatch(subject.colour), {
    texture: textures.grain,
    size: [0.4, 1.6],
    bump: 0.001,
  })
  for (const z of [0.15, 0.75])
    scene.box(STOCK.charcoal, [-0.05, 0, z], [width * 5 + 0.15, 0.04, 0.04])
  for (let i = 0; i < 5; i++)
    scene.box(
      timber,
      [i * (width + 0.008), 0.04, 0],
      [width, 0.025, 1.05 - i * 0.05],
      grey(0.75 + (i % 3) * 0.08),
    )
  return { rise: 0.6 }
}

export const fence: Shape = (scene, { colour }) => {
  const timber = finishOf(colour)
  for (const y of [0.25, 0.85]) scene.box(STOCK.charcoal, [-0.05, y, -0.03], [1.08, 0.05, 0.03])
  for (let x = 0; x < 0.95; x += 0.145)
    scene.prism(
      timber,
      profile(0, 0, 0.1, 0, 0.1, 1.1, 0.05, 1.18, 0, 1.1).map(([dx, y]) => [x + dx, y, 0]),
      [0, 0, 0.014],
    )
  return { rise: 0.2 }
}
