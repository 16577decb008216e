import { roomEdges } from './edges'
import {
  isIndoorRoom,
  OUTSIDE,
  type DesignModel,
  type DesignRoom,
  type DesignStorey,
} from './model'

export interface DesignFloor {
  rooms: Omit<DesignRoom, 'climbs'>[]
  /** Every way from one room to another, open passages included. */
  doors: { from: string; to: string }[]
}

function waysThrough({ rooms, openings }: DesignStorey, level: number): DesignFloor['doors'] {
  const openAir = rooms.filter((room) => !isIndoorRoom(room))
  const doors = openings
    .filter(({ kind }) => kind !== 'window')
    .map(({ from, to }) => ({ from, to }))
  const betweenOpenAir = openAir.flatMap((room) =>
    roomEdges(room, openAir).flatMap(({ side, beyond }) =>
      beyond && (side === 'front' || side === 'right') ? [{ from: room.id, to: beyond.id }] : [],
    ),
  )
  // The front door counts as an outer door even where a porch stands before it.
  const frontDoors = openings.filter(({ kind, from }) => kind === 'entrance' && from !== OUTSIDE)
  const entered =
    level === 0 ? [...frontDoors.map(({ to }) => to), ...openAir.map(({ id }) => id)] : []
  return [...entered.map((to) => ({ from: OUTSIDE, to })), ...doors, ...betweenOpenAir]
}

/** The rooms of each storey and the ways between them, as the HTTP API gives them. */
export function designFloors(model: DesignModel): DesignFloor[] {
  return model.storeys.map((storey, level) => ({
    rooms: storey.rooms.map(({ id, kind, x, y, width, depth }) => ({
      id,
      kind,
      x,
      y,
      width,
      depth,
    })),
    doors: waysThrough(storey, level),
  }))
}
