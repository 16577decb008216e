// A plain hatchback, centred on the origin and facing +Z.
import { times } from '../../kit/lists'
import { material, type Material } from '../../kit/material'
import type { Mesh } from '../../kit/mesh'
import { STOCK } from '../../kit/palette'
import { lastingMesh } from '../../kit/plants/growth'
import { pick } from '../../kit/random'
import { add, TAU, type Pair, type Vector } from '../../kit/vector'
import type { Piece } from './piece'

const AXLE_M = 1.32
const WINDOW = material('#0e1316', { rough: 0.04, reflect: 0.14 })
const RUBBER = material('#1d1d1e')

/** Pushes a sine or cosine toward a square wave, which turns a circle into a rounded box. */
const squared = (value: number, power: number): number =>
  Math.sign(value) * Math.abs(value) ** power

/** The flank, by angle round the car and height from the sill (0) to the middle of the bonnet (1). */
function onBody(angle: number, height: number, proud = 0): Vector {
  const pull =
    height < 0.6
      ? 1 - 0.3 * (height - 0.33) ** 2
      : 0.978 * Math.cos(((height - 0.6) / 0.4) ** 1.6 * (TAU / 4))
  const z = squared(Math.cos(angle), 0.55) * (2.15 + proud) * (0.4 + 0.6 * pull)
  const arch = Math.sqrt(Math.max(0, 0.4 ** 2 - (Math.abs(z) - AXLE_M) ** 2))
  const top = 1.03 - 0.07 * Math.max(0, z - 0.6) ** 2
  const y = Math.max(
    arch && 0.33 + arch,
    0.22 + (top - 0.22) * Math.sin(Math.min(1, height * 1.1) * (TAU / 4)),
  )
  return [squared(Math.sin(angle), 0.3) * (0.9 + proud) * pull, y, z]
}

const onCabin = (angle: number, height: number): Vector => [
  squared(Math.sin(angle), 0.35) * (0.8 - 0.18 * height * height),
  0.98 + 0.5 * Math.sin(height * 1.25),
  squared(Math.cos(angle), 0.5) * (1.52 - 0.6 * height) - 0.38 - 0.2 * height,
]

function wheel(mesh: Mesh, hand: number, z: number): void {
  const rim = (turn: number, radius: number): Vector => [
    hand * 0.86,
    0.34 + Math.sin(turn * TAU) * radius,
    z + Math.cos(turn * TAU) * radius,
  ]
  mesh.surface(RUBBER, 32, 12, (u, v) =>
    add(
      rim(u, 0.285 + 0.055 * squared(Math.cos(v * TAU), 0.5)),
      [hand, 0, 0],
      0.11 * squared(Math.sin(v * TAU), 0.5) - 0.1,
    ),
  )
  mesh.tube(
    STOCK.steel,
    times(25, (i) => rim(i / 24, 0.23)),
    0.014,
  )
  for (let spoke = 0; spoke < 10; spoke++)
    mesh.rod(STOCK.steel, rim(0, 0), rim(spoke / 10 + (spoke % 2) * 0.04, 0.23), 0.026, 0.014)
}

function patch(mesh: Mesh, skin: Material, [from, to]: Pair, [low, high]: Pair): void {
  mesh.surface(skin, 24, 3, (u, v) =>
    onBody(squared(from + (to - from) * u, 3), low + (high - low) * v, 0.012),
  )
}

function drawCar(mesh: Mesh, paintwork: Material): void {
  mesh.surface(paintwork, 240, 24, (u, v) => onBody(u * TAU, v))
  mesh.surface(WINDOW, 64, 6, (u, v) => onCabin(u * TAU, v))
  mesh.surface(paintwork, 64, 6, (u, v) => {
    const [x, y, z] = onCabin(u * TAU, 0.97)
    return [x * (1 - v * v), y + 0.08 * Math.sin(v * 1.57), (z + 0.58) * (1 - v * v) - 0.58]
  })
  patch(mesh, RUBBER, [-0.5, 0.5], [0.36, 0.5])
  patch(mesh, RUBBER, [-0.66, 0.66], [0.03, 0.17])
  mesh.box(STOCK.china, [-0.17, 0.44, 2.15], [0.34, 0.13, 0.02])
  for (const hand of [-1, 1]) {
    patch(mesh, WINDOW, [hand * 0.54, hand * 0.84], [0.44, 0.55])
    patch(mesh, STOCK.china, [hand * 0.56, hand * 0.82], [0.555, 0.585])
    for (const angle of [0.6, 1.5, 2.45])
      mesh.tube(
        angle === 1.5 ? RUBBER : paintwork,
        times(5, (i) => onCabin(hand * angle, i / 4)),
        0.036,
        0.028,
      )
    for (const angle of [1.4, 1.6])
      mesh.tube(
        RUBBER,
        times(8, (i) => onBody(hand * angle, 0.04 + i * 0.085)),
        0.005,
      )
    mesh.soft(paintwork, [hand * 0.92 - 0.09, 1.02, 0.62], [0.18, 0.11, 0.09], 0.04)
    for (const z of [-AXLE_M, AXLE_M]) wheel(mesh, hand, z)
  }
  mesh.box(RUBBER, [-0.74, 0.18, -1.8], [1.48, 0.58, 3.6])
}

const CARS = ['#d9dadb', '#8d9296', '#2f3d52', '#3a3c3f', '#c9c4b8'].map((color) =>
  lastingMesh(0, (mesh) => drawCar(mesh, material(color, { rough: 0.14, reflect: 0.08 }))),
)

export const car = ({ scene, random, depth }: Piece): void =>
  scene.place(pick(random, CARS)(), [0, 0, depth / 2])
