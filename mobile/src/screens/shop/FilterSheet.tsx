import { groupDigits, type ProductFacet, type ProductPage } from '@saoek/domain'
import type { ReactNode } from 'react'
import { ButtonPair } from '../../components/ButtonPair'
import { Chip } from '../../components/Chip'
import { ChipCloud, Choices } from '../../components/Choices'
import { Labelled } from '../../components/Labelled'
import { Sheet } from '../../components/Sheet'
import type { ProductFilters } from '../../hooks/products'
import { useWords } from '../../i18n'

export interface FilterProps {
  filters: ProductFilters
  onChange: (change: Partial<ProductFilters>) => void
}

export function FacetChips({
  facet: { key, values },
  filters,
  onChange,
}: FilterProps & { facet: ProductFacet }): ReactNode {
  return values.map(({ value, label, count }) => {
    const choice = `${key}:${value}`
    const isChosen =
      key === 'category' ? filters.category === value : filters.filter.includes(choice)
    const filter = isChosen
      ? filters.filter.filter((other) => other !== choice)
      : [...filters.filter, choice]
    // Each category has facets of its own, so its choices do not carry over.
    const change =
      key === 'category' ? { category: isChosen ? undefined : value, filter: [] } : { filter }
    return (
      <Chip
        key={value}
        label={label}
        count={count}
        chosen={isChosen}
        onPress={() => onChange(change)}
      />
    )
  })
}

interface FilterSheetProps extends FilterProps {
  page: ProductPage | undefined
  onReset: () => void
  onClose: () => void
}

export function FilterSheet({ page, onReset, onClose, ...props }: FilterSheetProps): ReactNode {
  const { filters: words, count } = useWords('shop')
  const { done } = useWords('common')
  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      footer={
        <ButtonPair
          lesser={{ label: words.reset, onPress: onReset }}
          main={{
            label: page ? words.show(count(groupDigits(page.total))) : done,
            onPress: onClose,
          }}
        />
      }
    >
      <Choices
        label={words.sort}
        options={words.sorts}
        value={props.filters.sort}
        onChange={(sort) => props.onChange({ sort })}
      />
      {page?.facets
        ?.filter(({ key, values }) => key !== 'category' || values.length > 1)
        .map((facet) => (
          <Labelled key={facet.key} label={facet.label}>
            <ChipCloud>
              <FacetChips facet={facet} {...props} />
            </ChipCloud>
          </Labelled>
        ))}
    </Sheet>
  )
}
