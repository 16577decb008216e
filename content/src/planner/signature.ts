import { roomEdges, type DesignRoom } from '@saoek/domain'

/** Which kinds of room touch which. Mirrored or resized copies of a plan share a signature. */
export function planSignature(levels: DesignRoom[][]): string {
  const describe = (room: DesignRoom, _: number, rooms: DesignRoom[]): string => {
    const neighbours = roomEdges(room, rooms).flatMap(({ beyond, length }) =>
      beyond && length >= 1 ? beyond.kind : [],
    )
    return `${room.kind}:${neighbours.sort().join()}`
  }
  return levels
    .map((rooms) =>
      rooms
        .filter(({ kind }) => kind !== 'steps' && kind !== 'carport')
        .map(describe)
        .sort()
        .join(' '),
    )
    .join('/')
}
