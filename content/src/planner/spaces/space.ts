import {
  OPPOSITE_SIDE,
  roomEdges,
  sideOfRect,
  type DesignModel,
  type DesignOpening,
  type DesignRoom,
  type FurnitureKind,
  type IdeaCategory,
  type IdeaStyle,
  type PlanSide,
  type RoomKind,
} from '@saoek/domain'
import type { Random } from '../../kit/random'
import type { Phrase } from '../../words/phrase'
import { openingIn } from '../doors'
import { against, RoomSpace } from '../roomSpace'

/** A way to lay out a bathroom, a garden or the like, which takes its sizes from a seed. */
export interface SpaceLayout {
  category: IdeaCategory
  /** One idea is made in each. */
  styles: IdeaStyle[]
  name: Phrase
  draw(random: Random, style: IdeaStyle): DesignModel
}

/** An offset runs from the back or the left, and a negative one from the other end. */
type OpeningSpec = [
  kind: DesignOpening['kind'],
  side: PlanSide,
  offset: number,
  width: number,
  sill?: number,
]
type PieceSpec = [
  kind: FurnitureKind,
  backsOnTo: PlanSide,
  offset: number,
  length: number,
  depth: number,
  gap?: number,
]

const fromEitherEnd = (offset: number, length: number, whole: number): number =>
  offset < 0 ? whole + offset - length : offset

/** One room inside existing walls. A piece that does not fit is a mistake in the layout. */
export function fittedRoom(
  kind: RoomKind,
  [width, depth]: number[],
  openingSpecs: OpeningSpec[],
  pieces: PieceSpec[],
): DesignModel {
  const room: DesignRoom = { id: `${kind}1`, kind, x: 0, y: 0, width, depth }
  const openings = roomEdges(room, []).flatMap((edge) =>
    openingSpecs
      .filter(([, side]) => side === edge.side)
      .map(([type, , offset, span, sill = 0]) => {
        const leaf =
          type === 'door'
            ? ({ head: 2, hinge: offset < 0 ? 'end' : 'start' } as const)
            : { head: 2.4 }
        return openingIn(
          edge,
          { kind: type, width: span, sill, ...leaf },
          fromEitherEnd(offset, span, edge.length),
        )
      }),
  )
  const space = new RoomSpace(room, openings)
  for (const [piece, side, offset, length, deep, gap] of pieces) {
    const start = fromEitherEnd(offset, length, sideOfRect(space.floor, side).length)
    if (
      !space.put(piece, against(space.floor, side, start, [length, deep], gap), OPPOSITE_SIDE[side])
    ) {
      throw new Error(`The ${piece} does not fit a ${kind} of ${width} by ${depth} m.`)
    }
  }
  const storeys = [{ rooms: [room], openings, furniture: space.furniture }]
  return {
    scope: 'room',
    floorHeight: 0,
    storeyHeight: 2.7,
    ceilingHeight: 2.7,
    storeys,
    roofs: [],
  }
}
