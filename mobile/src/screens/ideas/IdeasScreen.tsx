import type { IdeaFilters, IdeaSummary } from '@saoek/domain'
import { memo, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react'
import { Column } from '../../components/Layout'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RoundButton } from '../../components/RoundButton'
import { isNarrowed, useIdeas } from '../../hooks/ideas'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { resetIdeaSearch, useAppliedLand, useIdeaSearch } from '../../store/ideaSearch'
import { AppliedFilters } from './AppliedFilters'
import { FilterBar } from './FilterBar'
import { IdeaCard } from './IdeaCard'
import { useIdeaGrid } from './IdeaGrid'
import { StyleStrip } from './StyleStrip'

const drawCard = (idea: IdeaSummary): ReactElement => <IdeaCard idea={idea} />

const Library = memo(function Library({ filters }: { filters: IdeaFilters }): ReactNode {
  const words = useWords('ideas')
  const { navigate } = useStack()
  const query = useIdeas(filters)
  const total = query.data?.pages[0].total
  return (
    <ListPage
      {...useIdeaGrid()}
      title={words.title}
      caption={total === undefined ? words.caption : words.count(total)}
      captionIcon="bulb-outline"
      actions={
        <RoundButton
          icon="heart-outline"
          label={words.saved.title}
          onPress={() => navigate('SavedIdeas')}
        />
      }
      pinned={<FilterBar />}
      header={
        <Column gap="xs">
          <StyleStrip />
          <AppliedFilters />
        </Column>
      }
      query={query}
      resetKey={JSON.stringify(filters)}
      renderItem={drawCard}
      empty={
        isNarrowed(filters) ? (
          <Notice
            icon="search-outline"
            title={words.noMatch}
            body={words.noMatchBody}
            action={{ label: words.reset, onPress: resetIdeaSearch }}
          />
        ) : (
          <Notice icon="bulb-outline" title={words.noneTitle} body={words.noneBody} />
        )
      }
    />
  )
})

export function IdeasScreen(): ReactNode {
  const filters = useIdeaSearch((search) => search.filters)
  const land = useAppliedLand()
  const wanted = useMemo(() => ({ ...filters, ...land }), [filters, land])
  // The tapped chip is drawn first, and the grid follows.
  return <Library filters={useDeferredValue(wanted)} />
}
