import {
  designFacts,
  rectArea,
  roomWalls,
  UNDERCROFT_HEIGHT_M,
  type DesignFacts,
  type DesignFeature,
  type DesignModel,
  type DesignRoom,
  type RoomKind,
} from '@saoek/domain'
import type { Phrase } from './phrase'

export interface RoomTraits extends DesignRoom {
  level: number
  m2: number
  /** Such as `3.5 × 4`. */
  size: string
  /** The kinds of room that a door or a passage joins it to. */
  opensTo: RoomKind[]
  /** How many of its sides have a window or a glass door. */
  glazedSides: number
}

/** What a description may say of a house, all of it read from the plan. */
export interface HouseTraits extends DesignFacts {
  floorHeight: number
  isOnStilts: boolean
  has(feature: DesignFeature): boolean
  /** The largest comes first. */
  rooms(kind: RoomKind): RoomTraits[]
}

/** A sentence, with what it is about, so that a description says each thing once. */
export interface Remark {
  about: Topic[]
  words: Phrase
}
export type Topic = DesignFeature | 'main_bedroom' | 'bedrooms' | 'bathrooms' | 'living' | 'family'

export const remark = (about: Topic[], ...words: Phrase): Remark => ({ about, words })

export function houseTraits(model: DesignModel): HouseTraits {
  const facts = designFacts(model)
  const rooms = model.storeys.flatMap((storey, level) =>
    storey.rooms.map((room): RoomTraits => {
      const joined = storey.openings
        .filter(({ kind, from, to }) => kind !== 'window' && (from === room.id || to === room.id))
        .map(({ from, to }) => (from === room.id ? to : from))
      const glazed = roomWalls(room, storey).filter(({ openings }) =>
        openings.some(({ kind }) => kind === 'window' || kind === 'slider'),
      )
      return {
        ...room,
        level,
        m2: Math.round(rectArea(room)),
        size: `${room.width} × ${room.depth}`,
        opensTo: storey.rooms.filter(({ id }) => joined.includes(id)).map(({ kind }) => kind),
        glazedSides: new Set(glazed.map(({ side }) => side)).size,
      }
    }),
  )
  rooms.sort((a, b) => rectArea(b) - rectArea(a))
  return {
    ...facts,
    floorHeight: model.floorHeight,
    isOnStilts: model.floorHeight >= UNDERCROFT_HEIGHT_M,
    has: (feature) => facts.features.includes(feature),
    rooms: (wanted) => rooms.filter(({ kind }) => kind === wanted),
  }
}
