import { landAreaM2, type IdeaFilters } from '@saoek/domain'
import { IDEA_LEXICON, namesFacts, readIdeaWish, type IdeaWish } from '../lib/ideaSearch'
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
    const facts = testsFor(wish)
      .map(([, test]) => test)
      .join(' AND ')
    const worded = words
      ? `id IN (SELECT id FROM idea_contents WHERE terms @@ ${bind(words)}::tsquery)`
      : 'true'
    // A name may hold a word that would otherwise be read as a filter.
    const whole = `${facts} AND ${worded} OR strpos(titles, ${bind(foldText(q))}) > 0`
    // "Cute two-bedroom house" still asks for two bedrooms when no idea is called cute.
    byFilter.q =
      words && namesFacts(wish)
        ? `(${whole} OR ${facts} AND NOT EXISTS (SELECT FROM ideas WHERE ${whole}))`
        : `(${whole})`
  }
  return { byFilter, values }
}
