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

const ALL = [
  TILING,
  PAINTING,
  WATER,
  STRUCTURE,
  ROOFS,
  OPENINGS,
  ELECTRICAL,
  GARDEN,
  SERVICES,
].flat()

const lineOf = ({ family, sku }: Sample): string => family ?? sku
const LEADERS = ALL.filter(({ sku }) => sku.endsWith('-01'))
const TURNS = new Map(
  LEADERS.map((leader) => [
    lineOf(leader),
    LEADERS.filter(({ category }) => category === leader.category).indexOf(leader),
  ]),
)

/** The shop lists in the order of import, so the categories take turns, a product line each. */
export const SAMPLE_RANGE: Sample[] = ALL.sort(
  (a, b) => Number(TURNS.get(lineOf(a))) - Number(TURNS.get(lineOf(b))),
)
