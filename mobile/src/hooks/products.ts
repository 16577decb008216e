import {
  compareProducts,
  getProduct,
  getRelatedProducts,
  listProducts,
  listShelves,
  suggestProducts,
  type Product,
  type ProductKind,
  type ProductPage,
  type ProductSort,
  type RelatedProducts,
  type ReplyOf,
  type Shelf,
} from '@saoek/domain'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'
import { wordsNow } from '../i18n'
import { toast } from '../lib/feedback'
import { queryClient } from '../lib/queryClient'
import { untickProducts } from '../store/shop'
import { usePages, type Pages } from './pages'

export interface ProductFilters {
  q?: string
  kind?: ProductKind
  category?: string
  /** Each is `KEY:VALUE`. */
  filter: string[]
  sort: ProductSort
}

export const productKey = (...parts: unknown[]): unknown[] => ['products', ...parts]

export function useProducts(filters: ProductFilters, facets: boolean): Pages<Product, ProductPage> {
  const filter = filters.filter.map((choice) => choice.replaceAll(',', '%2C'))
  return usePages(
    productKey('list', filters, facets),
    (cursor, signal) =>
      call(listProducts, {
        query: { ...filters, filter, cursor, facets: facets && !cursor },
        signal,
      }),
    { keepPrevious: true },
  )
}

export function useShelves(): UseQueryResult<Shelf[]> {
  return useQuery({
    queryKey: productKey('shelves'),
    queryFn: async ({ signal }) => (await call(listShelves, { signal })).items,
  })
}

export function useSuggestions(q: string): UseQueryResult<ReplyOf<typeof suggestProducts>> {
  return useQuery({
    queryKey: productKey('suggestions', q),
    queryFn: ({ signal }) => call(suggestProducts, { query: { q }, signal }),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { stored: 'never' },
  })
}

export function useProduct(id: string): UseQueryResult<Product> {
  return useQuery({
    queryKey: productKey('one', id),
    queryFn: ({ signal }) => call(getProduct, { params: { id }, signal }),
  })
}

/** Lets a product's screen open at once, from the row that was tapped. It is fetched afresh too. */
export function primeProduct(product: Product): void {
  queryClient.setQueryData(productKey('one', product.id), product, { updatedAt: 1 })
}

export function useRelatedProducts({ id }: Product): UseQueryResult<RelatedProducts> {
  return useQuery({
    queryKey: productKey('related', id),
    queryFn: ({ signal }) => call(getRelatedProducts, { params: { id }, signal }),
    placeholderData: keepPreviousData,
  })
}

/** A product that ops has hidden leaves the tray, so that its place can be used again. */
export function useComparison(ids: string[]): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: productKey('compare', ids),
    async queryFn({ signal }) {
      const { items } = await call(compareProducts, { query: { ids }, signal })
      const hidden = ids.filter((id) => !items.some((item) => item.id === id))
      if (hidden.length) {
        untickProducts(hidden)
        toast.note(wordsNow('shop').compare.dropped)
      }
      return items
    },
    select: (items) => items.filter(({ id }) => ids.includes(id)),
    enabled: ids.length >= 2,
    staleTime: 0,
    placeholderData: keepPreviousData,
  })
}
