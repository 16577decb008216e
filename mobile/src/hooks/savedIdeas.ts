import {
  changeIdeaBoard,
  createIdeaBoard,
  deleteIdeaBoard,
  listIdeaBoards,
  listSavedIdeaIds,
  listSavedIdeas,
  saveIdea,
  unsaveIdea,
  type IdeaBoard,
  type IdeaBoardForm,
  type SavedIdea,
  type SavedIdeaForm,
} from '@saoek/domain'
import { MutationObserver, queryOptions, useQuery } from '@tanstack/react-query'
import { call } from '../api/client'
import { queryClient } from '../lib/queryClient'
import { ideaKeys } from './ideas'
import { usePages, type Pages } from './pages'
import { useChange, type Change } from './useChange'

const SAVED_LISTS = [...ideaKeys.lists, 'saved']
const BOARDS = ideaKeys.one('boards')
const NONE: never[] = []

const savedIds = queryOptions({
  queryKey: ideaKeys.one('savedIds'),
  queryFn: async ({ signal }) => (await call(listSavedIdeaIds, { signal })).ids,
  meta: { stored: 'first' },
})

export function useSavedIds(): string[] {
  return useQuery(savedIds).data ?? NONE
}

export function useIsSaved(id: string): boolean {
  return (
    useQuery({ ...savedIds, select: (ids) => ids.includes(id), notifyOnChangeProps: ['data'] })
      .data ?? false
  )
}

function showSaved(id: string, saved: boolean): void {
  queryClient.setQueryData(savedIds.queryKey, (ids = []) =>
    saved ? [...ids, id] : ids.filter((other) => other !== id),
  )
}

/** Shows at once. Quick taps reach the server in order, and the last one reads the truth back. */
export function markSaved(id: string, saved: boolean): void {
  const { queryKey } = savedIds
  void queryClient.cancelQueries({ queryKey }, { revert: false })
  showSaved(id, saved)
  const write = new MutationObserver(queryClient, {
    mutationKey: queryKey,
    scope: { id: 'saved ideas' },
    mutationFn: () =>
      saved ? call(saveIdea, { params: { id } }) : call(unsaveIdea, { params: { id } }),
    onSettled() {
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return
      for (const key of [queryKey, SAVED_LISTS, BOARDS])
        void queryClient.invalidateQueries({ queryKey: key })
    },
  })
  write.mutate().catch(() => showSaved(id, !saved))
}

export function useSavedIdeas(boardId?: string): Pages<SavedIdea> {
  return usePages([...SAVED_LISTS, boardId], (cursor, signal) =>
    call(listSavedIdeas, { query: { boardId, cursor }, signal }),
  )
}

export function useFileIdea(id: string): Change<SavedIdeaForm> {
  return useChange(
    (body: SavedIdeaForm) => call(saveIdea, { params: { id }, body }),
    SAVED_LISTS,
    BOARDS,
  )
}

export function useBoards(): IdeaBoard[] {
  return (
    useQuery({
      queryKey: BOARDS,
      queryFn: ({ signal }) => call(listIdeaBoards, { query: { limit: 100 }, signal }),
    }).data?.items ?? NONE
  )
}

export function useStoreBoard(id?: string): Change<IdeaBoardForm> {
  return useChange(
    (body: IdeaBoardForm) =>
      id ? call(changeIdeaBoard, { params: { id }, body }) : call(createIdeaBoard, { body }),
    BOARDS,
  )
}

export function useDeleteBoard(id: string): Change {
  return useChange(() => call(deleteIdeaBoard, { params: { id } }), SAVED_LISTS, BOARDS)
}
