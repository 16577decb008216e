import { formatQuantity, type Language } from '../common'
import type { Idea } from '../wire/ideas'
import { DESIGN_WORDS, type DesignWords } from './i18n'

export interface IdeaFactLine {
  fact: keyof DesignWords['facts']
  label: string
  value: string
}

/** The facts that an idea has, in words, for its page, its PDF and a comparison. */
export function ideaFactLines(idea: Idea, language: Language): IdeaFactLine[] {
  const words = DESIGN_WORDS[language]
  const area = (m2?: number | null): string => (m2 ? words.area(formatQuantity(m2, 1)) : '')
  const sides = (box?: { widthM?: number; depthM?: number } | null): string =>
    box?.widthM && box.depthM
      ? words.sides(formatQuantity(box.widthM), formatQuantity(box.depthM))
      : ''
  const values: Record<IdeaFactLine['fact'], string | number | null | undefined> = {
    bedrooms: idea.bedrooms,
    bathrooms: idea.bathrooms,
    storeys: idea.storeys,
    areaM2: area(idea.indoorM2 ?? idea.areaM2),
    coveredOutdoorM2: area(idea.coveredOutdoorM2),
    gardenM2: idea.category === 'house' ? '' : area(idea.gardenM2),
    parking: idea.parking,
    size: sides(idea),
    plot: sides(idea.smallestPlot),
  }
  return (Object.keys(values) as IdeaFactLine['fact'][])
    .filter((fact) => values[fact])
    .map((fact) => ({ fact, label: words.facts[fact], value: String(values[fact]) }))
}
