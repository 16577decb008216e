import { formatPrice, formatQuantity, type IdeaFilters } from '@saoek/domain'
import { memo, useState, type ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Chip } from '../../components/Chip'
import { ChipCloud } from '../../components/Choices'
import { useWords, type Words } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { narrowIdeas, useAppliedLand, useIdeaSearch } from '../../store/ideaSearch'
import { COUNTED_FILTERS } from './CountFilter'
import { LandSheet } from './LandSheet'
import { describeLand } from './landWords'

/** Each filter of the sheet that is set, with the change that takes it away. */
function listApplied(
  filters: IdeaFilters,
  words: Words<'ideas'>,
  { tiers }: Words<'common'>,
): [string, IdeaFilters][] {
  const {
    style,
    features = [],
    maxCostTHB,
    tier = 'standard',
    minAreaM2,
    maxAreaM2,
    sort,
  } = filters
  const { options, upTo, from, sorts } = words.filters
  const applied: [string, IdeaFilters][] = []
  if (style) applied.push([words.styles[style], { style: undefined }])
  for (const name of COUNTED_FILTERS)
    if (filters[name]) applied.push([options[name](filters[name]), { [name]: undefined }])
  for (const feature of features)
    applied.push([
      words.features[feature],
      { features: features.filter((other) => other !== feature) },
    ])
  if (maxCostTHB)
    applied.push([
      `${upTo(formatPrice(maxCostTHB))} · ${tiers[tier]}`,
      { maxCostTHB: undefined, tier: undefined },
    ])
  if (minAreaM2 !== undefined)
    applied.push([from(words.area(formatQuantity(minAreaM2))), { minAreaM2: undefined }])
  if (maxAreaM2 !== undefined)
    applied.push([upTo(words.area(formatQuantity(maxAreaM2))), { maxAreaM2: undefined }])
  if (sort && sort !== 'featured') applied.push([sorts[sort], { sort: undefined }])
  return applied
}

export const AppliedFilters = memo(function AppliedFilters(): ReactNode {
  const words = useWords('ideas')
  const common = useWords('common')
  const { navigate } = useStack()
  const filters = useIdeaSearch((search) => search.filters)
  const land = useAppliedLand()
  const [measuring, setMeasuring] = useState(false)
  const applied = listApplied(filters, words, common)
  const amongHouses = (filters.category ?? 'house') === 'house'
  return (
    <>
      <ChipCloud>
        {land && (
          <Chip
            removable
            icon="map-outline"
            label={describeLand(land, words)}
            onPress={() => useIdeaSearch.setState({ onLand: false })}
          />
        )}
        {!land && amongHouses && (
          <Chip icon="map-outline" label={words.land.title} onPress={() => setMeasuring(true)} />
        )}
        {applied.map(([label, change]) => (
          <Chip key={label} removable label={label} onPress={() => narrowIdeas(change)} />
        ))}
        {applied.length === 0 && amongHouses && (
          <Chip
            icon="albums-outline"
            label={words.byStyle}
            onPress={() => navigate('IdeaShelves')}
          />
        )}
      </ChipCloud>
      {land && 'plotAreaM2' in land && <Banner tone="amber" message={words.land.approximate} />}
      {measuring && <LandSheet narrowsList onClose={() => setMeasuring(false)} />}
    </>
  )
})
