import { anyRectContains, growRect, spansBetween, type PlanRect } from '@saoek/domain'
import type { Material } from '../../kit/material'
import { fbm } from '../../kit/noise'
import { STOCK } from '../../kit/palette'
import type { Plant } from '../../kit/plants/growth'
import { turf } from '../../kit/plants/shrubs'
import type { Random } from '../../kit/random'
import type { Scene } from '../../kit/scene'
import { grey, TAU, type Pair } from '../../kit/vector'
import { slab } from '../frames'

const HORIZON_M = 1500

/** The land round a building. It remembers what is paved or dug, and grows nothing there. */
export class Grounds {
  private readonly bare: PlanRect[] = []
  private readonly unplanted: PlanRect[] = []
  private readonly holes: PlanRect[] = []

  constructor(
    readonly scene: Scene,
    readonly random: Random,
  ) {}

  get isDusk(): boolean {
    return this.scene.sky.lamps > 0.5
  }

  keepBare(rect: PlanRect): void {
    this.bare.push(rect)
  }

  /** Grass may grow here, but nothing taller. */
  keepUnplanted(rect: PlanRect): void {
    this.unplanted.push(rect)
  }

  pave(rect: PlanRect, skin: Material = STOCK.paving, height = 0.05): void {
    this.keepBare(rect)
    slab(this.scene, skin, rect, 0, height)
  }

  dig(rect: PlanRect): void {
    this.keepBare(growRect(rect, 0.3))
    this.holes.push(rect)
  }

  steppingStones(x: number, from: number, to: number): void {
    for (let z = from; z < to - 0.5; z += 0.8) {
      if (anyRectContains(this.bare, x, z + 0.3)) continue
      this.scene.box(STOCK.concrete, [x - 0.7, 0, z], [1.4, 0.04, 0.58], grey(this.random(0.8, 1)))
    }
    this.keepUnplanted({ x: x - 0.9, y: from, width: 1.8, depth: to - from })
  }

  plant(species: Plant, x: number, z: number, scale = 1, uplight = 0): void {
    const { scene, random } = this
    const shade = random(0.88, 1.12)
    if (anyRectContains([...this.bare, ...this.unplanted], x, z)) return
    scene.place(species(), [x, 0, z], scale, random(0, TAU), [
      shade * random(0.9, 1.15),
      shade,
      shade,
    ])
    if (this.isDusk)
      scene.lamp([x - 0.4, 0.25, z + 1.1], uplight, { cone: 0.1, color: [1, 0.72, 0.4] })
  }

  /** A loose row of one species, as a gardener would plant it. */
  drift(
    species: Plant,
    [fromX, fromZ]: Pair,
    [toX, toZ]: Pair,
    scale = 1,
    spacing = 0.55 * scale,
  ): void {
    const { random } = this
    const count = Math.max(1, Math.ceil(Math.hypot(toX - fromX, toZ - fromZ) / spacing))
    for (let i = 0; i <= count; i++) {
      const [x, z] = [fromX + ((toX - fromX) * i) / count, fromZ + ((toZ - fromZ) * i) / count]
      this.plant(species, x + random(-0.1, 0.1), z + random(-0.18, 0.18), scale * random(0.78, 1.2))
    }
  }

  bollard(x: number, z: number): void {
    const { scene } = this
    scene.box(STOCK.charcoal, [x - 0.04, 0, z - 0.04], [0.08, 0.42, 0.08])
    scene.box(STOCK.charcoal, [x - 0.04, 0.5, z - 0.04], [0.08, 0.03, 0.08])
    scene.clear.box(
      this.isDusk ? STOCK.glow : STOCK.china,
      [x - 0.03, 0.42, z - 0.03],
      [0.06, 0.08, 0.06],
    )
    if (this.isDusk) scene.lamp([x, 0.47, z], 1.2, { radius: 0.02 })
  }

  /** Blades of grass, which are worth their cost only near the camera. */
  sow({ x: left, y: back, width, depth }: PlanRect): void {
    const [eyeX, , eyeZ] = this.scene.camera.eye
    const bare = this.bare.map((rect) => growRect(rect, -0.2))
    for (let x = left + 0.25; x < left + width; x += 0.5) {
      for (let z = back + 0.25; z < back + depth; z += 0.5) {
        if (Math.hypot(x - eyeX, z - eyeZ) > this.random(12, 18) || anyRectContains(bare, x, z))
          continue
        const lushness = fbm(x / 40, z / 40, 9, 9, 3, 0.8)
        this.scene.place(turf(), [x, 0, z], 1, (Math.floor(this.random(0, 4)) * TAU) / 4, [
          0.4 + lushness * 1.2,
          0.62 + lushness * 0.76,
          1,
        ])
      }
    }
  }

  /** The ground itself, out to the horizon. It comes last, to leave the holes open. */
  spread(): void {
    const { holes } = this
    const rows = spansBetween([
      -HORIZON_M,
      HORIZON_M,
      ...holes.flatMap(({ y, depth }) => [y, y + depth]),
    ])
    for (const [left, right] of spansBetween([
      -HORIZON_M,
      HORIZON_M,
      ...holes.flatMap(({ x, width }) => [x, x + width]),
    ])) {
      for (const [back, front] of rows) {
        if (anyRectContains(holes, (left + right) / 2, (back + front) / 2)) continue
        this.scene.face(STOCK.lawn, [
          [left, 0, back],
          [right, 0, back],
          [right, 0, front],
          [left, 0, front],
        ])
      }
    }
  }
}
