import { DESIGN_FEATURES } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { ButtonPair } from '../../components/ButtonPair'
import { Chip } from '../../components/Chip'
import { ChipCloud, Choices } from '../../components/Choices'
import { Labelled } from '../../components/Labelled'
import { Sheet } from '../../components/Sheet'
import { useIdeaFacets } from '../../hooks/ideas'
import { useWords } from '../../i18n'
import { narrowIdeas, useAppliedLand, useIdeaSearch } from '../../store/ideaSearch'
import { COUNTED_FILTERS, CountFilter } from './CountFilter'
import { TypedFilters } from './TypedFilters'

export function FilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const words = useWords('ideas')
  const { done } = useWords('common')
  const filters = useIdeaSearch((search) => search.filters)
  const facets = useIdeaFacets({ ...filters, ...useAppliedLand() }).data
  const [resets, setResets] = useState(0)
  const { features = [], q, category, style } = filters

  // What was chosen outside the sheet stays.
  function reset(): void {
    useIdeaSearch.setState({ filters: { q, category, style } })
    setResets(resets + 1)
  }

  return (
    <Sheet
      title={words.filters.title}
      onClose={onClose}
      footer={
        <ButtonPair
          lesser={{ label: words.reset, onPress: reset }}
          main={{ label: facets ? words.filters.show(facets.total) : done, onPress: onClose }}
        />
      }
    >
      {COUNTED_FILTERS.map((name) => (
        <CountFilter key={name} name={name} found={facets?.[name]} />
      ))}
      <TypedFilters key={resets}>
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
      </TypedFilters>
      <Choices
        label={words.filters.sort}
        options={words.filters.sorts}
        value={filters.sort ?? 'featured'}
        onChange={(sort) => narrowIdeas({ sort })}
      />
    </Sheet>
  )
}
