import { memo, useCallback, useDeferredValue, useState, type ReactNode } from 'react'
import { Chip } from '../../components/Chip'
import { ChipCloud } from '../../components/Choices'
import { Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { Page } from '../../components/Page'
import { SearchBox } from '../../components/SearchBox'
import { Section } from '../../components/Section'
import { useSuggestions } from '../../hooks/products'
import { useSettled } from '../../hooks/useSettled'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { rememberSearch, useShop } from '../../store/shop'
import { ProductRow } from './ProductRow'

interface SuggestionsProps {
  suggested: NonNullable<ReturnType<typeof useSuggestions>['data']>
  onSearch: (phrase: string) => void
}

const Suggestions = memo(function Suggestions({
  suggested: { phrases, products },
  onSearch,
}: SuggestionsProps): ReactNode {
  return (
    <>
      {phrases.length > 0 && (
        <Menu>
          {phrases.map((phrase) => (
            <MenuRow
              key={phrase}
              icon="return-down-forward-outline"
              tone="grey"
              label={phrase}
              onPress={() => onSearch(phrase)}
            />
          ))}
        </Menu>
      )}
      {products.map((product) => (
        <ProductRow key={product.id} product={product} />
      ))}
    </>
  )
})

export function SearchScreen({ route, navigation }: RouteProps<'ProductSearch'>): ReactNode {
  const words = useWords('shop').search
  const { clear } = useWords('common')
  const [text, setText] = useState(route.params?.q ?? '')
  // What lies under the box is drawn in the background, so that no key waits for it.
  const typed = useDeferredValue(text.trim())
  const suggested = useDeferredValue(useSuggestions(useSettled(typed, 120)).data)
  const recent = useShop((shop) => shop.recentSearches)

  const search = useCallback(
    (q: string) => {
      if (!q) return
      rememberSearch(q)
      navigation.popTo('Products', { q })
    },
    [navigation],
  )

  const chips = (phrases: string[]): ReactNode => (
    <ChipCloud>
      {phrases.map((phrase) => (
        <Chip key={phrase} label={phrase} onPress={() => search(phrase)} />
      ))}
    </ChipCloud>
  )
  return (
    <Page compact title={words.title}>
      <Row>
        <SearchBox
          autoFocus
          label={words.label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => search(text.trim())}
        />
      </Row>
      {typed ? (
        <>
          <Menu>
            <MenuRow
              icon="search-outline"
              label={words.for(typed)}
              onPress={() => search(text.trim())}
            />
          </Menu>
          {suggested && <Suggestions suggested={suggested} onSearch={search} />}
        </>
      ) : (
        <>
          {recent.length > 0 && (
            <Section
              title={words.recent}
              action={{ label: clear, onPress: () => useShop.setState({ recentSearches: [] }) }}
            >
              {chips(recent)}
            </Section>
          )}
          <Section title={words.examplesTitle}>{chips(words.examples)}</Section>
        </>
      )}
    </Page>
  )
}
