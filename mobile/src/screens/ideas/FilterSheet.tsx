import { DESIGN_FEATURES, IDEA_COUNT_OPTIONS } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Chip } from '../../components/Chip'
import { ChipCloud, Choices } from '../../components/Choices'
import { Labelled } from '../../components/Labelled'
import { Sheet } from '../../components/Sheet'
import { useIdeaFacets } from '../../hooks/ideas'
import { useWords } from '../../i18n'
import { narrowIdeas, useAppliedLand, useIdeaSearch } from '../../store/ideaSearch'
import { TypedFilters } from './TypedFilters'

export const COUNTED_FILTERS = ['bedrooms', 'bathrooms', 'storeys', 'parking'] as const

export function FilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const words = useWords('ideas')
  const { done } = useWords('common')
  const filters = useIdeaSearch((search) => search.filters)
  const facets = useIdeaFacets({ ...filters, ...useAppliedLand() }).data
  const { features = [] } = filters
  return (
    <Sheet
      title={words.filters.title}
      onClose={onClose}
      footer={<Button label={facets ? words.filters.show(facets.total) : done} onPress={onClose} />}
    >
      {COUNTED_FILTERS.map((name) => (
        <Labelled key={name} label={words.facts[name]}>
          <ChipCloud>
            {IDEA_COUNT_OPTIONS[name].map((count) => (
              <Chip
                key={count}
                label={words.filters.options[name](count)}
                count={facets?.[name][count]}
                chosen={filters[name] === count}
                onPress={() => narrowIdeas({ [name]: filters[name] === count ? undefined : count })}
              />
            ))}
          </ChipCloud>
        </Labelled>
      ))}
      <Labelled label={words.filters.features}>
        <ChipCloud>
          {DESIGN_FEATURES.map((feature) => (
            <Chip
              key={feature}
              label={words.features[feature]}
              count={facets?.features[feature]}
              chosen={features.includes(feature)}
              onPress={() =>
                narrowIdeas({
                  features: DESIGN_FEATURES.filter(
                    (one) => features.includes(one) !== (one === feature),
                  ),
                })
              }
            />
          ))}
        </ChipCloud>
      </Labelled>
      <TypedFilters />
      <Choices
        label={words.filters.sort}
        options={words.filters.sorts}
        value={filters.sort ?? 'featured'}
        onChange={(sort) => narrowIdeas({ sort })}
      />
    </Sheet>
  )
}
