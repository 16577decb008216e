// Everything that decides a picture, as plain data that can be hashed and sent to a worker.
// Lengths are metres, directions are unit vectors, Y is up and colours are linear RGB.
import { createHash } from 'node:crypto'

export type Triple = [number, number, number]

export interface SceneData {
  width: number
  height: number
  samples: number
  bounces: number
  exposure: number
  bloom: number
  camera: CameraData
  sky: SkyData
  lamps: LampData[]
  textures: TextureData[]
  meshes: MeshData[]
  /** Packed as `INSTANCE`. */
  instances: Float32Array
}

export interface CameraData {
  eye: Triple
  forward: Triple
  right: Triple
  up: Triple
  tanHalfFov: number
  /** How far the lens slides up, in half picture widths. */
  shift: number
  lensRadius: number
  focusDistance: number
}

export interface SkyData {
  sunDir: Triple
  sun: Triple
  /** Angular radius in radians. A larger sun gives softer shadows. */
  sunSize: number
  zenith: Triple
  horizon: Triple
  glow: Triple
  glowDir: Triple
  cloudLit: Triple
  cloudShade: Triple
  /** Index of the texture whose height is the clouds' thickness. */
  cloudTexture: number
  /** From 0, clear, to 1, overcast. */
  cover: number
  /** Slides the clouds, so that pictures differ. */
  drift: number
  /** Share of light lost per metre, well behind the subject. */
  haze: number
}

export interface LampData {
  position: Triple
  color: Triple
  radius: number
  direction: Triple
  /** Cosine of a spotlight's half angle, or -1 to shine all round. */
  cone: number
}

/** A square that tiles. RGB multiplies the material's colour, and alpha is height. */
export interface TextureData {
  /** A power of two. */
  size: number
  rgba: Uint8Array
}

export interface MaterialData {
  /** Blades of `grass` are lit as level ground. Lit one by one, they would look like noise. */
  kind: 'solid' | 'glass' | 'leaf' | 'grass' | 'water'
  color: Triple
  emit: Triple
  rough: number
  metal: number
  /** Share of light mirrored when seen head on. */
  reflect: number
  /** Index into the scene's textures. */
  texture?: number
  /** Metres covered by one repeat of the texture. */
  size: [number, number]
  /** Metres from the texture's lowest point to its highest. */
  bump: number
}

export interface MeshData {
  /** Packed as `TRIANGLE`. */
  triangles: Float32Array
  materials: MaterialData[]
  /** False for what only the camera sees. */
  blocksLight: boolean
  /** True if these triangles never change, so that their search tree can serve later pictures. */
  lasting: boolean
}

/** Offsets in floats. The stride is a multiple of three, so Embree can read corners in place. */
export const TRIANGLE = {
  corners: 0,
  normals: 9,
  uvs: 18,
  material: 24,
  tint: 25,
  stride: 30,
} as const

/** Offsets in floats. The transform is four columns: the X, Y and Z axes, then the position. */
export const INSTANCE = { transform: 0, tint: 12, mesh: 15, stride: 16 } as const

const digest = (data: string | NodeJS.ArrayBufferView): string =>
  createHash('sha256').update(data).digest('hex').slice(0, 20)

// Plants and textures recur in every scene, and are too large to hash each time.
const knownDigests = new WeakMap<ArrayBufferLike, string>()

function digestOnce(array: Float32Array | Uint8Array): string {
  const known = knownDigests.get(array.buffer) ?? digest(array)
  knownDigests.set(array.buffer, known)
  return known
}

/** The same hash gives the same picture, for as long as the tracer itself is unchanged. */
export function hashScene({ textures, meshes, instances, ...settings }: SceneData): string {
  return digest(
    JSON.stringify({
      ...settings,
      textures: textures.map(({ rgba }) => digestOnce(rgba)),
      meshes: meshes.map((mesh) => ({
        ...mesh,
        triangles: (mesh.lasting ? digestOnce : digest)(mesh.triangles),
      })),
      instances: digest(instances),
    }),
  )
}
