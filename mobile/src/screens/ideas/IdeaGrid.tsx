import type { ReactNode } from 'react'
import { GridSkeleton } from '../../components/CardBones'
import { useColumns } from '../../theme'

interface IdeaGrid {
  wide: true
  columns: number
  skeleton: ReactNode
}

export const IDEA_CARD_SHAPE = { aspectRatio: 4 / 3, lines: 4 }

/** What a `ListPage` of idea cards takes. */
export function useIdeaGrid(): IdeaGrid {
  const columns = useColumns(230, 2)
  return { wide: true, columns, skeleton: <GridSkeleton columns={columns} {...IDEA_CARD_SHAPE} /> }
}
