import {
  changeProduct,
  createProduct,
  getStockedProduct,
  importProducts,
  listStockedProducts,
  type ImportReport,
  type Sent,
  type StockedProduct,
} from '@saoek/domain'
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { addressOf, call } from '../api/client'
import { sendFile } from '../api/transfer'
import type { PickedFile } from '../lib/pickFiles'
import { usePages, type Pages } from './pages'
import { productKey } from './products'
import { useChange, type Change } from './useChange'

type Fields = Sent<typeof createProduct, 'body'>

export function useStockedProducts(
  query: Sent<typeof listStockedProducts, 'query'>,
): Pages<StockedProduct> {
  return usePages(
    productKey('desk', query),
    (cursor, signal) => call(listStockedProducts, { query: { ...query, cursor }, signal }),
    { keepPrevious: true },
  )
}

/** Never from the cache: a form must start from what is stored now. */
export function useStockedProduct(id: string): UseQueryResult<StockedProduct> {
  return useQuery({
    queryKey: productKey('stocked', id),
    queryFn: ({ signal }) => call(getStockedProduct, { params: { id }, signal }),
    gcTime: 0,
    meta: { stored: 'never' },
  })
}

/** An edit sends only the `changed` fields, so that it cannot undo a sale made meanwhile. */
export function useSaveProduct(
  id: string | undefined,
  changed: string[],
): Change<Fields, StockedProduct> {
  return useChange((fields: Fields) => {
    if (!id) return call(createProduct, { body: fields })
    const body = Object.fromEntries(
      Object.entries(fields).filter(([name]) => changed.includes(name)),
    )
    return call(changeProduct, { params: { id }, body })
  }, productKey())
}

export function useImportPreview(): Change<PickedFile, ImportReport> {
  return useMutation({
    mutationFn: (file) => sendFile(addressOf(importProducts, { query: { preview: true } }), file),
    meta: { quiet: true },
  })
}

export function useImport(): Change<PickedFile, ImportReport> {
  return useChange(
    (file: PickedFile) => sendFile<ImportReport>(addressOf(importProducts), file),
    productKey(),
  )
}
