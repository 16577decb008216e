import type { ReactNode } from 'react'
import { Section } from '../../components/Section'
import { Skeleton } from '../../components/Skeleton'
import { useIdeas } from '../../hooks/ideas'
import { useWords } from '../../i18n'
import { openTab } from '../../navigation/hooks'
import { useIdeaSearch } from '../../store/ideaSearch'
import { IdeaRail } from '../ideas/IdeaRail'

export function HousePicks(): ReactNode {
  const { home: words } = useWords('account')
  const { seeAll } = useWords('common')
  const land = useIdeaSearch((search) => search.land)
  // With no land this is the list that the Ideas tab opens on, which is then ready.
  const { data, isLoading } = useIdeas(land ?? {})
  const houses =
    data?.pages[0].items.filter(({ category }) => category === 'house').slice(0, 6) ?? []

  function showAll(): void {
    useIdeaSearch.setState({ typed: '', filters: { category: 'house' }, onLand: !!land })
    openTab('Ideas')
  }

  if (!isLoading && houses.length === 0) return null
  return (
    <Section
      title={land ? words.housesThatFit : words.houses}
      action={{ label: seeAll, onPress: showAll }}
    >
      {isLoading ? (
        <Skeleton>
          <IdeaRail />
        </Skeleton>
      ) : (
        <IdeaRail ideas={houses} />
      )}
    </Section>
  )
}
