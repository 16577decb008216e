import type { Product } from '@saoek/domain'
import { useState, type ReactElement, type ReactNode } from 'react'
import { GridSkeleton } from '../../components/CardBones'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { useProducts, type ProductFilters } from '../../hooks/products'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { useShop } from '../../store/shop'
import { useColumns } from '../../theme'
import { CartButton } from './CartButton'
import { CompareTray } from './CompareTray'
import { FilterSheet } from './FilterSheet'
import { ProductCard } from './ProductCard'
import { ResultsHeader } from './ResultsHeader'
import { SearchDoor } from './SearchDoor'
import { ShelfTiles } from './ShelfTiles'

interface ProductGridProps {
  title: string
  /** What the screen is for. Filters narrow it, and start afresh when it changes. */
  scope: Pick<ProductFilters, 'q' | 'kind' | 'category'>
  /** Stands above the results, under a large title. */
  lead?: ReactNode
}

const drawCard = (product: Product): ReactElement => <ProductCard product={product} />

export function ProductGrid({ title, scope, lead }: ProductGridProps): ReactNode {
  const words = useWords('shop')
  const scopeKey = JSON.stringify(scope)
  const [chosen, setChosen] = useState<Record<string, Partial<ProductFilters>>>({})
  const [isFiltering, setFiltering] = useState(false)
  const filters: ProductFilters = { filter: [], sort: 'relevance', ...scope, ...chosen[scopeKey] }
  const query = useProducts(filters, isFiltering || !!(filters.q || filters.category))
  const page = query.data?.pages[0]
  const hasTicked = useShop(({ ticked }) => ticked.length > 0)
  const online = useOnline()
  const columns = useColumns(190, 2)
  const isNarrowed = filters.filter.length > 0 || filters.category !== scope.category
  const reset = (): void => setChosen({})
  const filtering = {
    page,
    filters,
    onChange: (change: Partial<ProductFilters>) =>
      setChosen({ [scopeKey]: { ...filters, ...change } }),
  }

  const empty = isNarrowed ? (
    <Notice
      icon="options-outline"
      title={words.filters.noneTitle}
      action={{ label: words.filters.reset, onPress: reset }}
    />
  ) : scope.q ? (
    <>
      <Notice
        icon="search-outline"
        tone="grey"
        title={words.search.noneTitle(scope.q)}
        body={words.search.noneBody}
      />
      <ShelfTiles kind="material" />
    </>
  ) : (
    <Notice icon="storefront-outline" {...words.empty} />
  )
  return (
    <>
      <ListPage
        wide
        title={title}
        compact={!lead}
        actions={<CartButton />}
        query={query}
        columns={columns}
        resetKey={lead ? scopeKey : JSON.stringify(filters)}
        renderItem={drawCard}
        skeleton={<GridSkeleton columns={columns} aspectRatio={1.05} lines={5} />}
        empty={empty}
        pinned={<SearchDoor q={scope.q} />}
        header={
          <>
            {lead}
            {(isNarrowed || (page ? page.total > 0 : online && query.isLoading)) && (
              <ResultsHeader
                {...filtering}
                fixedCategory={scope.category}
                onOpenFilters={() => setFiltering(true)}
              />
            )}
          </>
        }
        footer={hasTicked && <CompareTray />}
      />
      {isFiltering && (
        <FilterSheet {...filtering} onReset={reset} onClose={() => setFiltering(false)} />
      )}
    </>
  )
}
