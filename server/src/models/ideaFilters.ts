import { landAreaM2, type IdeaFilters } from '@saoek/domain'
import { IDEA_LEXICON, readIdeaWish, type IdeaWish } from '../lib/ideaSearch'
import { foldText, tsqueryOf } from '../lib/search'

export interface IdeaConditions {
  /** The SQL for each filter that was given. */
  byFilter: Record<string, string>
  values: unknown[]
}

const TESTS = {
  category: 'category =',
  style: 'style =',
  bedrooms: 'bedrooms >=',
  exactBedrooms: 'bedrooms =',
  bathrooms: 'bathrooms >=',
  exactBathrooms: 'bathrooms =',
  storeys: 'storeys =',
  parking: 'parking >=',
  features: 'features @>',
  minAreaM2: 'area_m2 >=',
  maxAreaM2: 'area_m2 <=',
  plotWidthM: 'plot_width_m <=',
  plotDepthM: 'plot_depth_m <=',
  plotAreaM2: 'plot_area_m2 <=',
}

export function optionCondition(filter: keyof typeof TESTS, literal: string | number): string {
  return `${TESTS[filter]} ${literal}`
}

export function ideaConditions(filters: IdeaFilters): IdeaConditions {
  const { q, tier = 'standard', plotWidthM, plotDepthM } = filters
  const tests = Object.entries({ ...TESTS, maxCostTHB: `cost_${tier} <=` })
  const values: unknown[] = []
  const bind = (value: unknown): string => `$${values.push(value)}`

  function testsFor(wanted: IdeaFilters | IdeaWish): [string, string][] {
    const given: Record<string, unknown> = { ...wanted }
    return tests
      .filter(([name]) => given[name] !== undefined)
      .map(([name, test]) => [name, `${test} ${bind(given[name])}`])
  }

  const plotAreaM2 =
    plotWidthM && plotDepthM ? landAreaM2({ plotWidthM, plotDepthM }) : filters.plotAreaM2
  const byFilter = Object.fromEntries(testsFor({ ...filters, plotAreaM2 }))
  if (q) {
    const wish = readIdeaWish(q)
    const words = tsqueryOf(IDEA_LEXICON.clausesOf(wish.rest, true))
    const wished = testsFor(wish).map(([, test]) => test)
    if (words)
      wished.push(`id IN (SELECT id FROM idea_contents WHERE terms @@ ${bind(words)}::tsquery)`)
    // A name may hold a word that would otherwise be read as a filter.
    byFilter.q = `(${wished.join(' AND ')} OR strpos(titles, ${bind(foldText(q))}) > 0)`
  }
  return { byFilter, values }
}
