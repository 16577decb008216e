import { openingsAlong, roomEdges, type RoomEdge } from './edges'
import { isIndoorRoom, type DesignOpening, type DesignRoom, type DesignStorey } from './model'

export interface DesignWall extends RoomEdge {
  /** Whether open air lies beyond it. */
  outer: boolean
  openings: DesignOpening[]
}

/** The walls round an indoor room. Where a passage fills a whole edge, there is none. */
export function roomWalls(
  room: DesignRoom,
  storey: Pick<DesignStorey, 'rooms' | 'openings'>,
): DesignWall[] {
  if (!isIndoorRoom(room)) return []
  return roomEdges(room, storey.rooms)
    .map((edge) => ({
      ...edge,
      outer: !isIndoorRoom(edge.beyond),
      openings: openingsAlong(edge, storey.openings),
    }))
    .filter(
      ({ openings, length }) =>
        !openings.some(({ kind, width }) => kind === 'passage' && width >= length),
    )
}

/** Every wall of a storey, once. */
export function storeyWalls(storey: DesignStorey): DesignWall[] {
  return storey.rooms
    .flatMap((room) => roomWalls(room, storey))
    .filter(({ outer, side }) => outer || side === 'front' || side === 'right')
}
