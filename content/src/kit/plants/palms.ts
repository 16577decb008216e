import { times } from '../lists'
import { material, type Material } from '../material'
import type { Mesh } from '../mesh'
import type { Random } from '../random'
import { rings } from '../textures'
import { add, compass, mul, TAU, sub, unit, UP, type Vector } from '../vector'
import { arc, foliage, GOLDEN_ANGLE, lastingMesh, leafShade } from './growth'

interface Frond {
  from: Vector
  angle: number
  rise: number
  long: number
  /** How far its leaflets hang down. */
  hang: number
}

const LEAFLETS = 44

function frond(
  mesh: Mesh,
  random: Random,
  skin: Material,
  { from, angle, rise, long, hang }: Frond,
): void {
  const spine = arc(from, angle, rise, long, random(0.9, 1.35), LEAFLETS)
  const [tint, twist, half] = [leafShade(random), random(-0.4, 0.4), long * 0.009]
  mesh.tube(
    skin,
    spine.filter((_, i) => i % 4 === 0),
    half,
    0.004,
    4,
  )
  for (let i = 7; i < LEAFLETS; i++) {
    const share = i / LEAFLETS
    const along = unit(sub(spine[i + 1], spine[i]))
    const size = long * 0.125 * Math.sin(0.35 + share * 2.45)
    for (const hand of [-1, 1]) {
      const sideways = add(compass(angle + (hand * TAU) / 4), along, 0.3 + share * share)
      const out = unit(add(sideways, UP, 0.4 - hang + hand * twist * share + random(-0.1, 0.1)))
      const knee = add(spine[i], out, size)
      const tip = add(knee, unit(add(out, UP, -hang - random(0.1, 0.5))), size)
      const [behind, ahead] = [add(knee, along, -half), add(knee, along, half)]
      mesh.face(
        skin,
        [add(spine[i], along, -half / 2), add(spine[i], along, half / 2), ahead, behind],
        tint,
      )
      mesh.face(skin, [behind, ahead, tip], tint)
    }
  }
}

export const coconut = lastingMesh(6, (mesh, random) => {
  const trunk = times(13, (i): Vector => [1.3 * Math.sin((i / 12) * 1.5), i * 0.72, 0])
  const skin = foliage('#566f30', 0.36)
  mesh.tube(material('#a89d8c', { texture: rings, size: [1, 0.16] }), trunk, 0.18, 0.1, 10)
  for (let i = 0; i < 28; i++) {
    frond(mesh, random, skin, {
      from: trunk[12],
      angle: i * GOLDEN_ANGLE,
      rise: 1.4 - i * 0.07,
      long: random(3.3, 4.1),
      hang: 0.35 + i * 0.025,
    })
  }
})

export const areca = lastingMesh(7, (mesh, random) => {
  const skin = foliage('#607b34', 0.38)
  const cane = material('#98a050', { texture: rings, size: [1, 0.6] })
  for (let shoot = 0; shoot < 9; shoot++) {
    const angle = shoot * GOLDEN_ANGLE
    const stem = arc(mul(compass(angle), 0.14), angle, random(1.35, 1.55), random(0.4, 2), 0.15, 4)
    mesh.tube(cane, stem, 0.03, 0.022, 6)
    for (let i = 0; i < 5; i++) {
      frond(mesh, random, skin, {
        from: stem[4],
        angle: shoot + i * GOLDEN_ANGLE,
        rise: random(0.85, 1.45),
        long: random(1.3, 1.9),
        hang: 0.08,
      })
    }
  }
})
