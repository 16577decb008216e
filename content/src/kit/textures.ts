// Textures that tile. RGB multiplies the material's colour, and alpha is height.
import sharp from 'sharp'
import { clamp } from '../tracer/math'
import { once } from './lists'
import type { Texture } from './material'
import { fbm, fract, gridHash } from './noise'

type Painter = (u: number, v: number) => [shade: number, height: number, warmth?: number]

export const bake = (size: number, paint: Painter): Texture =>
  once(() => {
    const rgba = new Uint8Array(size * size * 4)
    for (let i = 0; i < size * size; i++) {
      const [shade, height, warmth = 0] = paint((i % size) / size, Math.floor(i / size) / size)
      for (let channel = 0; channel < 3; channel++) {
        rgba[i * 4 + channel] = 255 * clamp(shade * (1 + warmth * (1 - channel))) ** (1 / 2.2)
      }
      rgba[i * 4 + 3] = 255 * clamp(height)
    }
    return { size, rgba }
  })

/** Courses of units. `id` is random for each unit, and `face` rises from 0 in a joint to 1. */
function bond(
  u: number,
  v: number,
  across: number,
  rows: number,
  joint: number,
  stagger?: number,
): { id: number; face: number } {
  const row = Math.floor(v * rows)
  const x = u * across + (stagger === undefined ? gridHash(row, 3) : row * stagger)
  const edge = Math.min(
    (0.5 - Math.abs(fract(x) - 0.5)) / across,
    (0.5 - Math.abs(fract(v * rows) - 0.5)) / rows,
  )
  return { id: gridHash(Math.floor(x) % across, row), face: clamp(edge / joint) }
}

export const clouds = bake(1024, (u, v) => [
  1,
  (fbm(u + 0.03 * fbm(u, v, 9, 9, 2), v, 7, 7, 7, 0.53) - 0.5) * 1.7 + 0.5,
])
export const plaster = bake(256, (u, v) => [0.9 + 0.1 * fbm(u, v, 4, 2), fbm(u, v, 64, 64, 2)])
export const mottle = bake(512, (u, v) => [
  0.5 + 0.5 * fbm(u, v, 4, 4, 7, 0.72),
  fbm(u, v, 128, 128, 2),
])
export const grit = bake(512, (u, v) => {
  const noise = fbm(u, v, 70, 70, 3, 0.8)
  return [0.35 + 0.5 * clamp(noise * 2.2 - 0.3) + 0.2 * fbm(u, v, 4), noise]
})
export const sward = bake(512, (u, v) => [
  0.3 + 0.5 * fbm(u, v, 3, 3, 3, 0.7) + 0.42 * fbm(u, v, 90, 40, 2),
  0.5,
  (fbm(v, u, 4, 4, 2) - 0.45) * 0.5,
])
export const ripples = bake(256, (u, v) => [1, fbm(u, v, 7, 9, 2)])
export const grain = bake(512, (u, v) => {
  const noise = fbm(u + 0.02 * fbm(u, v, 3), v, 36, 2)
  return [0.4 + 0.75 * noise, noise]
})
export const rings = bake(256, (u, v) => [
  0.45 + 0.3 * fract(v * 8) + 0.3 * fbm(u, v, 6),
  fract(v * 8),
])
export const veins = bake(256, (u, v) => {
  const off = Math.abs(u - 0.5)
  const rib = 0.5 + 0.5 * Math.sin((v + off * 0.3) * 130)
  return off < 0.015 ? [1, 0, 0.2] : [0.5 + 0.1 * rib + 0.35 * fbm(u, v, 3, 6), rib]
})
export const planks = bake(1024, (u, v) => {
  const { id, face } = bond(u, v, 2, 24, 0.0022)
  return [
    (0.36 + 0.3 * id + 0.45 * fbm(u + id, v, 3, 110, 3)) * (0.25 + 0.75 * face),
    face,
    (fract(id * 9) - 0.5) * 0.12,
  ]
})
export const stone = bake(1024, (u, v) => {
  const { id, face } = bond(u, v, 5, 24, 0.003)
  const noise = fbm(u + id, v, 18, 30, 3)
  return [
    (0.3 + 0.45 * id + 0.35 * noise) * (0.35 + 0.65 * face),
    face * (0.2 + 0.4 * fract(id * 7) + 0.4 * noise),
    (fract(id * 13) - 0.4) * 0.18,
  ]
})
export const pavers = bake(1024, (u, v) => {
  const { id, face } = bond(u, v, 5, 10, 0.003, 0.5)
  return [
    (0.6 + 0.2 * id + 0.22 * fbm(u, v, 6, 6, 4, 0.7)) * (0.4 + 0.6 * face),
    face,
    (fract(id * 13) - 0.5) * 0.05,
  ]
})
export const tiles = bake(1024, (u, v) => {
  const { id, face } = bond(u, v, 2, 4, 0.0018, 0)
  return [
    (0.62 + 0.08 * id + 0.36 * fbm(u + id, v + id, 3, 14, 6, 0.72)) * (0.55 + 0.45 * face),
    face,
  ]
})
export const glazed = bake(1024, (u, v) => {
  const { id, face } = bond(u, v, 16, 4, 0.004, 0)
  const noise = fbm(u + id, v + id, 14, 10, 2)
  return face < 0.5 ? [1, 0] : [0.22 + 0.16 * id + 0.14 * noise, face * (0.5 + 0.5 * noise), -0.25]
})
export const marble = bake(1024, (u, v) => {
  const vein = (k: number, sharpness: number): number =>
    Math.exp(-Math.abs(Math.sin((u + v + 1.1 * fbm(u, v, k, k, 6)) * Math.PI * k)) * sharpness)
  return [0.98 - 0.75 * vein(2, 11) * fbm(u, v, 3) - 0.22 * vein(3, 26) - 0.08 * fbm(u, v, 5), 0.5]
})

export const bricks = bake(512, (u, v) => {
  const { id, face } = bond(u, v, 6, 18, 0.007, 0.5)
  return face < 0.6
    ? [0.75, 0, -0.55]
    : [0.45 + 0.35 * id + 0.2 * fbm(u, v, 24, 24, 2), 1, (fract(id * 11) - 0.5) * 0.2]
})
/** Plain tiles with darker joints, in any count and bond. */
const tiling = (across: number, rows: number, stagger: number, variety: number): Texture =>
  bake(512, (u, v) => {
    const { id, face } = bond(u, v, across, rows, 0.0035, stagger)
    return [(1 - variety * id) * (0.5 + 0.5 * face), face * (0.7 + 0.3 * fbm(u + id, v, 10, 10, 1))]
  })
export const subwayTiles = tiling(6, 12, 0.5, 0.08)
export const squareTiles = tiling(10, 10, 0, 0.3)
export const chequer = bake(512, (u, v) => {
  const dark = (Math.floor((u + v) * 2) + Math.floor((u - v + 1) * 2)) % 2
  return [(dark ? 0.09 : 0.9) * (0.85 + 0.25 * fbm(u, v, 8)), 0.5]
})
export const terrazzo = bake(512, (u, v) => {
  const chip = fbm(u, v, 46, 46, 2, 0.4)
  return chip > 0.7
    ? [0.25 + 0.6 * fbm(u, v, 21, 21, 1), 0.5, fbm(v, u, 17, 17, 1) - 0.35]
    : [0.92, 0.5]
})

/** Artwork such as a label, stretched over the whole texture. `size` is a power of two. */
export async function artwork(svg: string, size = 1024): Promise<Texture> {
  const rgba = await sharp(Buffer.from(svg))
    .resize(size, size, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer()
  return () => ({ size, rgba })
}
