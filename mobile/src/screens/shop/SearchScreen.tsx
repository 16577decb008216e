import { useState, type ReactNode } from 'react'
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

export function SearchScreen({ route, navigation }: RouteProps<'ProductSearch'>): ReactNode {
  const words = useWords('shop').search
  const { clear } = useWords('common')
  const [text, setText] = useState(route.params?.q ?? '')
  const typed = text.trim()
  const suggested = useSuggestions(useSettled(typed, 120)).data
  const recent = useShop((shop) => shop.recentSearches)

  function search(q: string): void {
    if (!q) return
    rememberSearch(q)
    navigation.popTo('Products', { q })
  }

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
          onSubmitEditing={() => search(typed)}
        />
      </Row>
      {typed ? (
        <>
          <Menu>
            <MenuRow icon="search-outline" label={words.for(typed)} onPress={() => search(typed)} />
            {suggested?.phrases.map((phrase) => (
              <MenuRow
                key={phrase}
                icon="return-down-forward-outline"
                tone="grey"
                label={phrase}
                onPress={() => search(phrase)}
              />
            ))}
          </Menu>
          {suggested?.products.map((product) => (
            <ProductRow key={product.id} product={product} />
          ))}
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
