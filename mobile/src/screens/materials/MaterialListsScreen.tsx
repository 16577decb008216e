import { formatMoment, type MaterialListSummary } from '@saoek/domain'
import type { ReactElement, ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordCard } from '../../components/RecordCard'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { useMaterialLists } from '../../hooks/materials'
import { useLanguage, useWords } from '../../i18n'
import { openTab, useStack } from '../../navigation/hooks'
import { Thumb } from '../shop/Thumb'

function ListCard({ id, name, tier, updatedAt, idea }: MaterialListSummary): ReactNode {
  const { tiers } = useWords('common')
  const stack = useStack()
  const lines = [
    idea.title !== name && idea.title,
    `${tiers[tier]} · ${formatMoment(updatedAt, useLanguage())}`,
  ]
  return (
    <RecordCard
      leading={<Thumb of={idea} size={64} />}
      title={name}
      lines={lines}
      onPress={() => stack.navigate('MaterialList', { id })}
    />
  )
}

const drawCard = (list: MaterialListSummary): ReactElement => <ListCard {...list} />

export function MaterialListsScreen(): ReactNode {
  const words = useWords('materials').lists
  const empty = (
    <Notice
      icon="list-outline"
      title={words.emptyTitle}
      body={words.emptyBody}
      action={{ label: words.browse, onPress: () => openTab('Ideas') }}
    />
  )
  return (
    <ListPage
      title={words.title}
      query={useMaterialLists()}
      renderItem={drawCard}
      skeleton={<RecordsSkeleton square={64} />}
      empty={empty}
    />
  )
}
