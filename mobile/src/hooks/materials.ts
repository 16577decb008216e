import {
  deleteMaterialList,
  getIdeaSheet,
  getMaterialList,
  keepingProducts,
  listIdeasUsingProduct,
  listMaterialChoices,
  listMaterialLists,
  MaterialPricer,
  requirementsOf,
  saveMaterialList,
  selectedProductIds,
  type IdeaSummary,
  type MaterialListFields,
  type MaterialListSummary,
  type MaterialSelection,
  type MaterialSheet,
  type NeedId,
  type PricedMaterials,
  type Product,
} from '@saoek/domain'
import { useIsMutating, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useCallback, useMemo } from 'react'
import { call } from '../api/client'
import { useLanguage } from '../i18n'
import { queryClient } from '../lib/queryClient'
import { setMaterialDraft, useMaterialDrafts } from '../store/materialDrafts'
import { usePages, type Pages } from './pages'
import { productKey } from './products'
import { useChange, type Change } from './useChange'

/** A design's own list, or one that was saved. */
export interface SheetSource {
  kind: 'idea' | 'list'
  id: string
}

export type Reselect = (edit: (selection: MaterialSelection) => Partial<MaterialSelection>) => void

export interface Materials {
  source: SheetSource
  sheet: MaterialSheet
  selection: MaterialSelection
  pricer: MaterialPricer
  priced: PricedMaterials
  /** A saved list is sent to the server after each change. */
  reselect: Reselect
  hasUnsentEdits: boolean
}

const LISTS_KEY = ['materialLists']
// Under "orders", since news of an order changes what has been bought.
const sheetKey = (id: string): string[] => ['orders', 'materials', id]
const draftOf = (id: string): MaterialSelection | undefined =>
  useMaterialDrafts.getState().drafts[id]

export function useMaterialSheet({ kind, id }: SheetSource): UseQueryResult<MaterialSheet> {
  return useQuery({
    queryKey: sheetKey(id),
    queryFn({ signal }) {
      const draft = draftOf(id)
      return call(kind === 'list' ? getMaterialList : getIdeaSheet, {
        params: { id },
        query: { also: draft && selectedProductIds(draft) },
        signal,
      })
    },
    staleTime: 0,
  })
}

/** Makes a product known to a sheet, so that it can be priced and chosen. */
export function offerProduct({ id }: SheetSource, product: Product): void {
  void queryClient.cancelQueries({ queryKey: sheetKey(id) })
  queryClient.setQueryData<MaterialSheet>(
    sheetKey(id),
    (sheet) =>
      sheet && {
        ...sheet,
        offers: { ...sheet.offers, products: [product, ...sheet.offers.products] },
      },
  )
}

export function useSaveMaterialList(id: string): Change<MaterialListFields> {
  return useMutation({
    mutationKey: sheetKey(id),
    scope: { id },
    async mutationFn(body: MaterialListFields) {
      await call(saveMaterialList, { params: { id }, body })
      await queryClient.cancelQueries({ queryKey: sheetKey(id) })
      queryClient.setQueryData<MaterialSheet>(
        sheetKey(id),
        (sheet) => sheet && { ...sheet, ...body },
      )
      await queryClient.invalidateQueries({ queryKey: LISTS_KEY })
      if (draftOf(id) === body.selection) setMaterialDraft(id, undefined)
    },
  })
}

export function useMaterials(
  source: SheetSource,
  sheet: MaterialSheet,
  alsoOffered?: Product[],
): Materials {
  const { kind, id } = source
  const { model, offers, name, ideaId, selection: saved } = sheet
  const language = useLanguage()
  const draft = useMaterialDrafts(({ drafts }) => drafts[id])
  const selection = draft ?? saved
  const { mutate: save } = useSaveMaterialList(id)
  const isSending = useIsMutating({ mutationKey: sheetKey(id) }) > 0
  const pricer = useMemo(
    () =>
      new MaterialPricer(model ? requirementsOf(model) : [], {
        ...offers,
        products: [...offers.products, ...(alsoOffered ?? [])],
      }),
    [model, offers, alsoOffered],
  )
  const priced = useMemo(() => pricer.price(selection, language), [pricer, selection, language])
  const reselect = useCallback<Reselect>(
    (edit) => {
      const before = draftOf(id) ?? saved
      const edited = { ...before, ...edit(before) }
      const after =
        kind === 'list' ? keepingProducts(edited, pricer.price(edited, language).lines) : edited
      setMaterialDraft(id, after)
      if (kind === 'list') save({ name, ideaId, selection: after })
    },
    [id, ideaId, kind, language, name, pricer, save, saved],
  )
  return {
    source,
    sheet,
    selection,
    pricer,
    priced,
    reselect,
    hasUnsentEdits: kind === 'list' && !!draft && !isSending,
  }
}

export function useMaterialLists(): Pages<MaterialListSummary> {
  return usePages(LISTS_KEY, (cursor, signal) =>
    call(listMaterialLists, { query: { cursor }, signal }),
  )
}

export function useDeleteMaterialList(id: string): Change {
  return useChange(() => call(deleteMaterialList, { params: { id } }), LISTS_KEY)
}

export function useMaterialChoices(need: NeedId): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: productKey('need', need),
    queryFn: async ({ signal }) =>
      (await call(listMaterialChoices, { params: { need }, signal })).items,
  })
}

export function useIdeasUsing({ id }: Product): UseQueryResult<IdeaSummary[]> {
  return useQuery({
    queryKey: productKey('ideas', id),
    queryFn: async ({ signal }) =>
      (await call(listIdeasUsingProduct, { params: { id }, signal })).items,
  })
}
