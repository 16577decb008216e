import type { LibraryIdea } from '@saoek/domain'
import type { Plant } from '../../kit/plants/growth'
import { pick, seeded } from '../../kit/random'
import { DECORS, type Decor } from './decors'
import { FACADES, type Facade } from './facades'
import { PLANTINGS, type Setting } from './gardens'

/** The choices that every picture of one idea shares. */
export interface Look {
  facade: Facade
  decor: Decor
  setting: Setting
  hedge: Plant
  border: Plant
  smallTree: Plant
  tallTree: Plant
  /** A whole number for lesser choices, such as the colour of a car. */
  seed: number
}

export function lookOf({ slug, style }: LibraryIdea): Look {
  const random = seeded(slug)
  const { hedges, borders, smallTrees, tallTrees, settings } = PLANTINGS[style]
  return {
    facade: pick(random, FACADES[style]),
    decor: DECORS[style],
    setting: pick(random, settings),
    hedge: pick(random, hedges),
    border: pick(random, borders),
    smallTree: pick(random, smallTrees),
    tallTree: pick(random, tallTrees),
    seed: Math.floor(random(0, 1e6)),
  }
}
