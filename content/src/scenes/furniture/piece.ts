import type { DesignRoom } from '@saoek/domain'
import type { Random } from '../../kit/random'
import type { Scene } from '../../kit/scene'
import type { Decor } from '../looks/decors'
import type { Look } from '../looks/look'

/** A piece fills its footprint: it is centred on X, with its back at Z = 0, and faces +Z. */
export interface Piece {
  scene: Scene
  look: Look
  decor: Decor
  random: Random
  room: DesignRoom
  width: number
  depth: number
  /** False in a cut-away, where nothing may hang above the cut. */
  tall: boolean
  /** Whether the wall behind, from one X to another, is there to hang things on. */
  canHang(from: number, to: number): boolean
}
