import {
  changeIdea,
  countIdeaFacets,
  createIdea,
  getEditableIdea,
  getIdea,
  listAllIdeas,
  listIdeas,
  listIdeaShelves,
  listSimilarIdeas,
  type EditableIdea,
  type Idea,
  type IdeaFacets,
  type IdeaFilters,
  type IdeaForm,
  type IdeaShelf,
  type IdeaSummary,
} from '@saoek/domain'
import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { call } from '../api/client'
import { UNCACHED } from '../lib/queryClient'
import { findListed, usePages, type Pages } from './pages'
import { useChange, type Change } from './useChange'

export const ideaKeys = {
  all: ['ideas'],
  lists: ['ideas', 'lists'],
  list: (name: string, of?: unknown): unknown[] => ['ideas', 'lists', name, of],
  one: (part: string, of?: unknown): unknown[] => ['ideas', part, of],
}

export function isNarrowed(filters: IdeaFilters): boolean {
  return Object.values(filters).some(Boolean)
}

export function useIdeas(filters: IdeaFilters): Pages<IdeaSummary> {
  return usePages(
    ideaKeys.list('found', filters),
    (cursor, signal) => call(listIdeas, { query: { ...filters, cursor }, signal }),
    {
      keepPrevious: true,
      meta: isNarrowed(filters) ? undefined : { stored: 'first' },
    },
  )
}

export function useIdeaFacets(query: IdeaFilters): UseQueryResult<IdeaFacets> {
  return useQuery({
    queryKey: ideaKeys.one('facets', query),
    queryFn: ({ signal }) => call(countIdeaFacets, { query, signal }),
    placeholderData: keepPreviousData,
    meta: { stored: 'never' },
  })
}

export function useIdeaShelves(): Pages<IdeaShelf> {
  return usePages(ideaKeys.one('shelves'), (_cursor, signal) => call(listIdeaShelves, { signal }), {
    meta: { stored: 'first' },
  })
}

export function ideaQuery(id: string): UseQueryOptions<Idea> {
  return {
    queryKey: ideaKeys.one('detail', id),
    queryFn: ({ signal }) => call(getIdea, { params: { id }, signal }),
  }
}

export function useIdea(id: string): UseQueryResult<Idea> {
  return useQuery({
    ...ideaQuery(id),
    placeholderData: () => findListed<IdeaSummary>(ideaKeys.lists, id),
  })
}

export function useSimilarIdeas(id: string): Pages<IdeaSummary> {
  return usePages(ideaKeys.list('similar', id), (_cursor, signal) =>
    call(listSimilarIdeas, { params: { id }, signal }),
  )
}

export function useAllIdeas(q: string): Pages<IdeaSummary> {
  return usePages(
    ideaKeys.list('all', q),
    (cursor, signal) => call(listAllIdeas, { query: { q, cursor }, signal }),
    { keepPrevious: true },
  )
}

export function useEditableIdea(id: string): UseQueryResult<EditableIdea> {
  return useQuery({
    queryKey: ideaKeys.one('editable', id),
    queryFn: ({ signal }) => call(getEditableIdea, { params: { id }, signal }),
    ...UNCACHED,
  })
}

export function useStoreIdea(id?: string): Change<IdeaForm> {
  return useChange(
    (body: IdeaForm) =>
      id ? call(changeIdea, { params: { id }, body }) : call(createIdea, { body }),
    ideaKeys.all,
  )
}
