import {
  facetValueLabel,
  groupDigits,
  productCategoryLabel,
  specLabel,
  type ProductPage,
} from '@saoek/domain'
import type { ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Chip } from '../../components/Chip'
import { ChipCloud } from '../../components/Choices'
import { Column, Row } from '../../components/Layout'
import { Rail } from '../../components/Rail'
import { Text } from '../../components/Text'
import { useLanguage, useWords } from '../../i18n'
import { FacetChips, type FilterProps } from './FilterSheet'

interface ResultsHeaderProps extends FilterProps {
  page: ProductPage | undefined
  /** The category that the screen is for, which cannot be taken off. */
  fixedCategory?: string
  onOpenFilters: () => void
}

export function ResultsHeader({
  page,
  fixedCategory,
  onOpenFilters,
  ...props
}: ResultsHeaderProps): ReactNode {
  const words = useWords('shop')
  const language = useLanguage()
  const {
    onChange,
    filters: { q, category = '', filter, sort },
  } = props
  // The one facet worth a tap without opening the sheet: the first that splits the list.
  const quick = page?.facets?.find(
    ({ key, values }) => (q || category) && values.length > 1 && key !== 'brand' && key !== 'price',
  )
  const applied = filter.filter((choice) => !choice.startsWith(`${quick?.key}:`))

  function labelOf(choice: string): string {
    const [key, value] = choice.split(/:(.*)/s)
    const label = facetValueLabel(
      category || (page?.items[0]?.category ?? ''),
      key,
      value,
      language,
    )
    return value === 'yes' || value === 'no' ? `${specLabel(key, language)}: ${label}` : label
  }

  return (
    <Column gap="xs">
      {!!page?.searchedFor && (
        <Banner icon="search-outline" message={words.search.instead(page.searchedFor)} />
      )}
      {page?.isPartial && <Banner icon="search-outline" message={words.search.partial} />}
      {quick && (
        <Rail>
          <FacetChips facet={quick} {...props} />
        </Rail>
      )}
      <Row between wrap>
        <Text variant="heading" role="status">
          {page && words.count(groupDigits(page.total))}
        </Text>
        <Chip icon="options-outline" label={words.filters.title} onPress={onOpenFilters} />
      </Row>
      <ChipCloud>
        {sort !== 'relevance' && (
          <Chip
            removable
            label={words.filters.sorts[sort]}
            onPress={() => onChange({ sort: 'relevance' })}
          />
        )}
        {!!category && category !== fixedCategory && quick?.key !== 'category' && (
          <Chip
            removable
            label={productCategoryLabel(category, language)}
            onPress={() => onChange({ category: undefined, filter: [] })}
          />
        )}
        {applied.map((choice) => (
          <Chip
            key={choice}
            removable
            label={labelOf(choice)}
            onPress={() => onChange({ filter: filter.filter((other) => other !== choice) })}
          />
        ))}
      </ChipCloud>
    </Column>
  )
}
