import { productCategoryLabel, type ProductKind } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row } from '../../components/Layout'
import { Photo } from '../../components/Photo'
import { Section } from '../../components/Section'
import { Bone } from '../../components/Skeleton'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useShelves } from '../../hooks/products'
import { useLanguage, useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { radius, space, useColumns, useContentBox } from '../../theme'

export function ShelfTiles({ kind }: { kind: ProductKind }): ReactNode {
  const words = useWords('shop')
  const { seeAll } = useWords('common')
  const language = useLanguage()
  const stack = useStack()
  const [isWhole, setWhole] = useState(false)
  const { data, isLoading } = useShelves()
  const shelves = data?.filter((shelf) => shelf.kind === kind) ?? []
  const span = useContentBox(true).width + space.sm
  const columns = useColumns(105, 4)
  const width = Math.floor(span / columns) - space.sm
  if (shelves.length === 0 && !isLoading) return null
  const toggle = { label: isWhole ? words.fewer : seeAll, onPress: () => setWhole(!isWhole) }
  return (
    <Section title={words.categories} action={shelves.length > 2 * columns ? toggle : undefined}>
      <Row top wrap>
        {isLoading &&
          Array.from({ length: 2 * columns }, (_, place) => (
            <View key={place} style={styles.tile}>
              <Bone width={width} height={width} />
              <Bone width={width / 2} height={18} />
            </View>
          ))}
        {shelves.slice(0, isWhole ? undefined : 2 * columns).map(({ category, picture }) => (
          <Tap
            key={category}
            onPress={() => stack.push('Products', { kind, category })}
            style={[styles.tile, { width }]}
          >
            <Photo picture={picture} width={80} style={styles.photo} />
            <Text variant="tag" align="center">
              {productCategoryLabel(category, language)}
            </Text>
          </Tap>
        ))}
      </Row>
    </Section>
  )
}

const styles = StyleSheet.create({
  tile: { gap: space.xs, alignItems: 'center' },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
})
