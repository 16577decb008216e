import { comparisonObstacle, type KeptRoom, type Product } from '@saoek/domain'
import { accountStore } from './stored'

export type Ticked = Pick<Product, 'id' | 'kind' | 'name' | 'pictures'>

interface ShopState {
  ticked: Ticked[]
  room: KeptRoom | null
  recentSearches: string[]
}

const MOST_RECENT = 8

export const useShop = accountStore<ShopState>('shop', () => ({
  ticked: [],
  room: null,
  recentSearches: [],
}))

/** Adds a product to the comparison, or says why it cannot join. */
export function tickProduct({
  id,
  kind,
  name,
  pictures,
}: Product): ReturnType<typeof comparisonObstacle> {
  const others = useShop.getState().ticked.filter((other) => other.id !== id)
  const obstacle = comparisonObstacle(others, { kind })
  if (!obstacle)
    useShop.setState({ ticked: [...others, { id, kind, name, pictures: pictures.slice(0, 1) }] })
  return obstacle
}

export function untickProducts(ids?: string[]): void {
  useShop.setState(({ ticked }) => ({
    ticked: ticked.filter(({ id }) => ids && !ids.includes(id)),
  }))
}

export function rememberSearch(text: string): void {
  useShop.setState(({ recentSearches }) => ({
    recentSearches: [...new Set([text, ...recentSearches])].slice(0, MOST_RECENT),
  }))
}
