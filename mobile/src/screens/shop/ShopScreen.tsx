import { productCategoryLabel, type ProductKind } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Segments } from '../../components/Segments'
import { useLanguage, useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { ProductGrid } from './ProductGrid'
import { RoomRow } from './RoomRow'
import { ShelfTiles } from './ShelfTiles'

export function ShopScreen(): ReactNode {
  const words = useWords('shop')
  const [kind, setKind] = useState<ProductKind>('material')
  const lead = (
    <>
      <Segments options={words.kinds} value={kind} onChange={setKind} />
      <ShelfTiles kind={kind} />
      {kind === 'material' && <RoomRow />}
    </>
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
