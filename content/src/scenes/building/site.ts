import { WET_ROOM_KINDS, type DesignModel, type DesignRoom } from '@saoek/domain'
import type { Scene } from '../../kit/scene'
import type { Decor } from '../looks/decors'
import type { Detail } from '../looks/facades'
import type { Look } from '../looks/look'

/** How far a wall reaches out from its centre line, and in. */
export const SKIN_M = 0.12
export const LINING_M = 0.06
/** The height at which a cut-away slices the walls. */
export const CUT_M = 1.35

/** What every part of a building needs in order to draw itself. */
export interface Site {
  scene: Scene
  model: DesignModel
  look: Look
  seenFrom: 'outside' | 'above' | 'inside'
}

export const hasDetail = ({ look }: Site, detail: Detail): boolean =>
  look.facade.details.includes(detail)

export function finishesOf({ look: { decor } }: Site, { kind }: DesignRoom): Decor['dry'] {
  if (WET_ROOM_KINDS.includes(kind)) return decor.wet
  return (kind === 'living' && decor.living) || decor.dry
}
