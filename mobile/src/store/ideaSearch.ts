import type { IdeaFilters, Land } from '@saoek/domain'
import { accountStore } from './stored'

interface IdeaSearch {
  typed: string
  filters: IdeaFilters
  /** Remembered whether or not the list is narrowed to it. */
  land: Land | null
  onLand: boolean
}

export const useIdeaSearch = accountStore<IdeaSearch>(
  'land',
  () => ({ typed: '', filters: {}, land: null, onLand: false }),
  ({ land }) => ({ land }),
)

export function narrowIdeas(change: IdeaFilters): void {
  useIdeaSearch.setState(({ filters }) => ({ filters: { ...filters, ...change } }))
}

/** Bedrooms or a plot would leave no bathroom or garden at all, so they stay with houses. */
export function chooseIdeaCategory(category: IdeaFilters['category']): void {
  if (!category || category === 'house') return narrowIdeas({ category })
  useIdeaSearch.setState(({ filters: { q, style, sort } }) => ({
    filters: { category, q, style, sort },
    onLand: false,
  }))
}

export function resetIdeaSearch(): void {
  useIdeaSearch.setState({ typed: '', filters: {}, onLand: false })
}

export function useAppliedLand(): Land | null {
  return useIdeaSearch(({ land, onLand }) => (onLand ? land : null))
}
