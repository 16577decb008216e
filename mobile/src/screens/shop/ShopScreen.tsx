import { productCategoryLabel, type ProductKind } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column } from '../../components/Layout'
import { Segments } from '../../components/Segments'
import { useLanguage, useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { space } from '../../theme'
import { ProductGrid } from './ProductGrid'
import { RoomRow } from './RoomRow'
import { ShelfTiles } from './ShelfTiles'

export function ShopScreen(): ReactNode {
  const words = useWords('shop')
  const [kind, setKind] = useState<ProductKind>('material')
  const lead = (
    <Column style={styles.lead}>
      <Segments options={words.kinds} value={kind} onChange={setKind} />
      <ShelfTiles kind={kind} />
      {kind === 'material' && <RoomRow />}
    </Column>
  )
  return <ProductGrid title={words.title} scope={{ kind }} lead={lead} />
}

/** A category, or the results of a search. */
export function ProductsScreen({ route }: RouteProps<'Products'>): ReactNode {
  const words = useWords('shop')
  const language = useLanguage()
  const { q, kind, category } = route.params ?? {}
  const title = q
    ? words.search.title
    : category
      ? productCategoryLabel(category, language)
      : (kind && words.kinds[kind]) || words.title
  return <ProductGrid title={title} scope={{ q, kind, category }} />
}

const styles = StyleSheet.create({ lead: { paddingTop: space.sm } })
