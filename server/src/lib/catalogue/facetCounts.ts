import {
  facetKeysFor,
  facetLabel,
  facetValueLabel,
  PRICE_BANDS,
  type Language,
  type ProductFacet,
} from '@saoek/domain'

/** Products that are alike in every facet, and how many there are. */
export type FacetGroup = [
  category: string,
  brand: string,
  band: number,
  inStock: boolean,
  specs: string[] | null,
  count: number,
]

const MOST_VALUES = 40
const byFigure = new Intl.Collator('en', { numeric: true }).compare

function splitChoice(choice: string): [key: string, value: string] {
  const at = choice.indexOf(':')
  return [choice.slice(0, at), choice.slice(at + 1)]
}

export function choicesByKey(choices: string[]): Map<string, string[]> {
  const byKey = new Map<string, string[]>()
  for (const [key, value] of choices.map(splitChoice))
    byKey.set(key, [...(byKey.get(key) ?? []), value])
  return byKey
}

export function countFacets(
  groups: FacetGroup[],
  chosenCategory: string | undefined,
  filter: string[],
  language: Language,
): ProductFacet[] {
  const chosen = choicesByKey(chosenCategory ? [`category:${chosenCategory}`, ...filter] : filter)
  const category =
    chosenCategory || (groups.every(([shelf]) => shelf === groups[0][0]) && groups[0]?.[0]) || ''
  const counts = new Map(
    facetKeysFor(category).map((key) => [
      key,
      new Map(chosen.get(key)?.map((value) => [value, 0])),
    ]),
  )

  for (const [shelf, brand, band, inStock, specs, count] of groups) {
    const values = new Map([
      ['category', shelf],
      ['brand', brand],
      ['price', PRICE_BANDS[band]],
      ['stock', inStock ? 'in' : ''],
      ...(specs ?? []).map(splitChoice),
    ])
    const missed = [...chosen].filter(([key, wanted]) => !wanted.includes(values.get(key) ?? ''))
    for (const [key, value] of values) {
      // A facet's own choices do not narrow its counts, so its other values stay on offer.
      const tally = value && missed.every(([other]) => other === key) ? counts.get(key) : undefined
      tally?.set(value, (tally.get(value) ?? 0) + count)
    }
  }

  return [...counts]
    .filter(([, tally]) => tally.size > 0)
    .map(([key, tally]) => {
      const kept = [...tally]
        .sort((a, b) => b[1] - a[1] || byFigure(a[0], b[0]))
        .filter(([value], index) => index < MOST_VALUES || chosen.get(key)?.includes(value))
      if (kept.every(([value]) => /\d/.test(value)))
        kept.sort(([a], [b]) => Number(a) - Number(b) || byFigure(a, b))
      const values = kept.map(([value, count]) => ({
        value,
        count,
        label: facetValueLabel(category, key, value, language),
      }))
      return { key, label: facetLabel(key, language), values }
    })
}
