import type { IdeaStyle } from '@saoek/domain'
import type { Plant } from '../../kit/plants/growth'
import { areca, coconut } from '../../kit/plants/palms'
import {
  bougainvillea,
  clipped,
  fountainGrass,
  heliconia,
  ixora,
  jasmine,
  plumbago,
  shrub,
  taro,
} from '../../kit/plants/shrubs'
import {
  bamboo,
  flameTree,
  frangipani,
  goldenShower,
  mango,
  maple,
  pine,
  pinkTrumpet,
  terminalia,
} from '../../kit/plants/trees'

export type Setting = 'street' | 'grove' | 'fields' | 'hills' | 'pond' | 'pool'

/** What grows round a style, and where it is likely to be built. */
export interface Planting {
  hedges: Plant[]
  borders: Plant[]
  smallTrees: Plant[]
  tallTrees: Plant[]
  settings: Setting[]
}

export const PLANTINGS: Record<IdeaStyle, Planting> = {
  modern: {
    hedges: [clipped],
    borders: [fountainGrass, jasmine],
    smallTrees: [frangipani, bamboo],
    tallTrees: [terminalia],
    settings: ['street', 'street', 'pool', 'grove', 'hills'],
  },
  minimal: {
    hedges: [clipped, fountainGrass],
    borders: [fountainGrass, jasmine],
    smallTrees: [frangipani, bamboo],
    tallTrees: [terminalia, pinkTrumpet],
    settings: ['street', 'fields', 'grove', 'hills'],
  },
  contemporary: {
    hedges: [clipped, shrub],
    borders: [ixora, jasmine, plumbago],
    smallTrees: [frangipani, areca],
    tallTrees: [terminalia, goldenShower, mango],
    settings: ['street', 'street', 'grove', 'fields'],
  },
  tropical: {
    hedges: [taro, shrub],
    borders: [fountainGrass, ixora, taro],
    smallTrees: [frangipani, areca, heliconia],
    tallTrees: [coconut],
    settings: ['pool', 'pool', 'pond', 'grove', 'hills'],
  },
  thai_contemporary: {
    hedges: [shrub, taro],
    borders: [ixora, jasmine],
    smallTrees: [frangipani, areca],
    tallTrees: [coconut, goldenShower, mango],
    settings: ['pond', 'pond', 'fields', 'grove'],
  },
  lanna: {
    hedges: [taro, shrub],
    borders: [fountainGrass, bougainvillea],
    smallTrees: [frangipani, heliconia, bamboo],
    tallTrees: [flameTree, coconut, goldenShower],
    settings: ['hills', 'fields', 'pond', 'grove'],
  },
  nordic: {
    hedges: [clipped, fountainGrass],
    borders: [plumbago, fountainGrass],
    smallTrees: [maple, frangipani],
    tallTrees: [pine],
    settings: ['hills', 'hills', 'pond', 'street'],
  },
  japanese: {
    hedges: [clipped],
    borders: [fountainGrass, clipped],
    smallTrees: [maple, maple, bamboo],
    tallTrees: [pinkTrumpet, pine, terminalia],
    settings: ['pond', 'hills', 'street', 'grove'],
  },
  loft: {
    hedges: [fountainGrass, shrub],
    borders: [fountainGrass, taro],
    smallTrees: [bamboo, frangipani],
    tallTrees: [terminalia],
    settings: ['street', 'street', 'fields', 'grove'],
  },
  colonial: {
    hedges: [clipped],
    borders: [jasmine, bougainvillea, plumbago],
    smallTrees: [frangipani, areca],
    tallTrees: [coconut, flameTree],
    settings: ['grove', 'street', 'pond'],
  },
  farmhouse: {
    hedges: [shrub, jasmine],
    borders: [plumbago, fountainGrass],
    smallTrees: [frangipani],
    tallTrees: [mango, goldenShower, pinkTrumpet],
    settings: ['fields', 'fields', 'hills'],
  },
}
