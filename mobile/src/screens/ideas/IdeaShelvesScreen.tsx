import type { IdeaShelf } from '@saoek/domain'
import type { ReactElement, ReactNode } from 'react'
import { Column } from '../../components/Layout'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { Section } from '../../components/Section'
import { Bone, Skeleton } from '../../components/Skeleton'
import { useIdeaShelves } from '../../hooks/ideas'
import { useWords } from '../../i18n'
import { openTab } from '../../navigation/hooks'
import { narrowIdeas, resetIdeaSearch } from '../../store/ideaSearch'
import { space } from '../../theme'
import { IdeaRail } from './IdeaRail'

function Shelf({ shelf: { id, total, ideas } }: { shelf: IdeaShelf }): ReactNode {
  const words = useWords('ideas')
  const { seeAll } = useWords('common')

  function showAll(): void {
    resetIdeaSearch()
    narrowIdeas({ category: 'house', style: id })
    openTab('Ideas')
  }

  return (
    <Section
      title={words.styles[id]}
      count={total}
      action={{ label: seeAll, spoken: `${seeAll}: ${words.styles[id]}`, onPress: showAll }}
    >
      <IdeaRail key={id} ideas={ideas} />
    </Section>
  )
}

function ShelvesSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((shelf) => (
        <Column key={shelf} style={{ marginTop: space.md }}>
          <Bone width={120} height={18} />
          <IdeaRail />
        </Column>
      ))}
    </Skeleton>
  )
}

const drawShelf = (shelf: IdeaShelf): ReactElement => <Shelf shelf={shelf} />

export function IdeaShelvesScreen(): ReactNode {
  const words = useWords('ideas')
  return (
    <ListPage
      wide
      title={words.byStyle}
      caption={words.byStyleCaption}
      captionIcon="albums-outline"
      query={useIdeaShelves()}
      renderItem={drawShelf}
      skeleton={<ShelvesSkeleton />}
      empty={<Notice icon="albums-outline" title={words.noneTitle} body={words.noneBody} />}
    />
  )
}
