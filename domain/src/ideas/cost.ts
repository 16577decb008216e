import { z } from 'zod'
import { Baht, Exact, toBaht } from '../common'
import type { DesignFacts, IdeaCategory } from '../design'
import { JobType, Tier } from '../planning/budget'
import type { RateTable } from '../wire/budget'

export const IdeaCost = z.object({
  jobType: JobType,
  areaM2: z.number(),
  byTier: z.record(Tier, Baht),
})
export type IdeaCost = z.infer<typeof IdeaCost>

type Areas = Pick<DesignFacts, 'areaM2' | 'coveredOutdoorM2' | 'gardenM2'>

/** Indoor area counts in full and outdoor area by half. A house's garden is left out. */
export function ideaCost(category: IdeaCategory, areas: Areas, rates: RateTable): IdeaCost {
  const isHouse = category === 'house'
  const jobType = isHouse ? 'new_build' : 'renovation'
  const outdoor = new Exact(areas.coveredOutdoorM2).plus(isHouse ? 0 : areas.gardenM2)
  const area = outdoor.dividedBy(2).plus(areas.areaM2).toDecimalPlaces(2)
  const at = (tier: Tier): Baht => toBaht(area.times(rates[jobType][tier]))
  return {
    jobType,
    areaM2: area.toNumber(),
    byTier: { basic: at('basic'), standard: at('standard'), premium: at('premium') },
  }
}
