import type { Random } from '../../kit/random'
import type { Brief, Family } from '../briefs'
import type { Draft } from '../draft'
import { centralHall } from './centralHall'
import { compact, pavilions } from './compact'
import { narrow } from './narrow'
import { bar, court, ell } from './winged'

/** Each draws one attempt, which may well be empty or break a rule. */
export const FAMILIES: Record<Family, (random: Random, brief: Brief) => Draft> = {
  compact,
  pavilions,
  narrow,
  bar,
  court,
  hall: centralHall,
  bridge: centralHall,
  ell: (random, brief) => (brief.storeys > 1 ? centralHall(random, brief) : ell(random, brief)),
}
