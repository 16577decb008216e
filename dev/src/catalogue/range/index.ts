import type { Sample } from '../sample'
import { ELECTRICAL } from './electrical'
import { GARDEN } from './garden'
import { OPENINGS } from './openings'
import { PAINTING } from './painting'
import { ROOFS } from './roofs'
import { SERVICES } from './services'
import { STRUCTURE } from './structure'
import { TILING } from './tiling'
import { WATER } from './water'

export const SAMPLE_RANGE: Sample[] = [
  TILING,
  STRUCTURE,
  PAINTING,
  WATER,
  ROOFS,
  OPENINGS,
  ELECTRICAL,
  GARDEN,
  SERVICES,
].flat()
