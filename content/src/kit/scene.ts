import type { CameraData, LampData, SceneData } from '../tracer/sceneData'
import { Mesh } from './mesh'
import type { Sky } from './skies'
import { clouds } from './textures'
import {
  cross,
  grey,
  length,
  mul,
  ORIGIN,
  sub,
  TAU,
  unit,
  UP,
  type Pair,
  type Vector,
} from './vector'

export interface Camera {
  eye: Vector
  target: Vector
  /** Across the picture, in degrees. */
  fov: number
  /** Tilt instead of shifting the lens. Only for views from above. */
  tilt?: boolean
  /** Lens radius in metres, for depth of field. */
  aperture?: number
}

export interface Placement {
  mesh: Mesh
  /** Four columns: the X, Y and Z axes, then the position. */
  transform: number[]
  tint: Vector
}

type LampOptions = Partial<Pick<LampData, 'color' | 'radius' | 'direction' | 'cone'>>

const WARM_LIGHT: Vector = [1, 0.64, 0.34]

function describeCamera({ eye, target, fov, tilt, aperture = 0 }: Camera): CameraData {
  const look = sub(target, eye)
  const ahead: Vector = tilt ? look : [look[0], 0, look[2]]
  const forward = unit(ahead)
  const right = unit(cross(forward, UP))
  const tanHalfFov = Math.tan((fov * TAU) / 720)
  const focusDistance = length(ahead)
  const shift = tilt ? 0 : look[1] / focusDistance / tanHalfFov
  const up = cross(right, forward)
  return { eye, forward, right, up, tanHalfFov, shift, lensRadius: aperture, focusDistance }
}

/** A mesh together with its sky, camera, lamps and the other meshes placed in it. */
export class Scene extends Mesh {
  /** Glass, water and lamp shades: seen, but casting no shadow. */
  readonly clear = new Mesh()
  bounces = 4
  samples = 8
  size: Pair = [1200, 900]
  readonly placed: Placement[] = []
  private readonly lamps: LampData[] = []

  constructor(
    public sky: Sky,
    public camera: Camera = { eye: [0, 1.6, 10], target: ORIGIN, fov: 47 },
  ) {
    super()
    this.clear.blocksLight = false
    this.place(this, ORIGIN)
    this.place(this.clear, ORIGIN)
  }

  override within(at: Vector, turn: number, draw: () => void): void {
    super.within(at, turn, () => this.clear.within(at, turn, draw))
  }

  place(mesh: Mesh, at: Vector, scale = 1, turn = 0, tint = grey(1)): void {
    const cosine = Math.cos(this.turn + turn) * scale
    const sine = Math.sin(this.turn + turn) * scale
    this.placed.push({
      mesh,
      transform: [cosine, 0, -sine, 0, scale, 0, sine, 0, cosine, ...this.toWorld(at)],
      tint,
    })
  }

  /** Glowing materials light nothing, so each needs one of these beside it. */
  lamp(
    at: Vector,
    power: number,
    { color = WARM_LIGHT, radius = 0.08, direction = UP, cone = -1 }: LampOptions = {},
  ): void {
    if (power <= 0) return
    this.lamps.push({
      position: this.toWorld(at),
      color: mul(color, power),
      radius,
      direction: unit(this.spin(direction)),
      cone,
    })
  }

  /** The scene as the tracer takes it. */
  describe(): SceneData {
    const placed = this.placed.filter(({ mesh }) => mesh.count)
    const meshes = [...new Set(placed.map(({ mesh }) => mesh))]
    const materials = meshes.flatMap((mesh) => mesh.materials)
    const textures = [...new Set([clouds, ...materials.flatMap(({ texture }) => texture ?? [])])]
    const { sky } = this
    return {
      width: this.size[0],
      height: this.size[1],
      samples: this.samples,
      bounces: this.bounces,
      exposure: sky.exposure,
      bloom: 0.12,
      camera: describeCamera(this.camera),
      sky: {
        ...sky,
        sunDir: unit(sky.sunDir),
        glowDir: unit(sky.glowDir),
        cloudTexture: textures.indexOf(clouds),
      },
      lamps: this.lamps,
      textures: textures.map((bake) => bake()),
      meshes: meshes.map((mesh) => ({
        triangles: mesh.triangles,
        materials: mesh.materials.map((skin) => ({
          ...skin,
          texture: skin.texture && textures.indexOf(skin.texture),
        })),
        blocksLight: mesh.blocksLight,
        lasting: mesh.lasting,
      })),
      instances: new Float32Array(
        placed.flatMap(({ transform, tint, mesh }) => [
          ...transform,
          ...tint,
          meshes.indexOf(mesh),
        ]),
      ),
    }
  }
}
