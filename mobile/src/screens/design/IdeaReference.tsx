import type { ReactNode } from 'react'
import { isRefusal } from '../../api/failure'
import { Choices } from '../../components/Choices'
import { RecordCard } from '../../components/RecordCard'
import { useIdea } from '../../hooks/ideas'
import { itemsOf } from '../../hooks/pages'
import { useSavedIdeas } from '../../hooks/savedIdeas'
import { useWords } from '../../i18n'
import { RoundButton } from '../../components/RoundButton'
import { useStack } from '../../navigation/hooks'
import { IdeaThumb } from '../ideas/IdeaThumb'

export function IdeaReference({ id, onRemove }: { id: string; onRemove?: () => void }): ReactNode {
  const words = useWords('design')
  const { removeNamed } = useWords('common')
  const stack = useStack()
  const { data: idea, error } = useIdea(id)
  // The card keeps its place and its cross while the idea is loading, or gone.
  const title = idea?.title ?? (isRefusal(error) ? words.ideaGone : words.idea)
  return (
    <RecordCard
      leading={<IdeaThumb idea={idea ?? { pictures: [] }} />}
      title={title}
      lines={[title !== words.idea && words.idea]}
      trailing={
        onRemove && (
          <RoundButton variant="bare" icon="close" label={removeNamed(title)} onPress={onRemove} />
        )
      }
      onPress={onRemove || !idea ? undefined : () => stack.push('Idea', { id })}
    />
  )
}

export function SavedIdeaChoice({
  onChoose,
}: {
  onChoose: (id: string | null) => void
}): ReactNode {
  const words = useWords('design')
  const saved = itemsOf(useSavedIdeas().data).map(({ id, title }) => [id, title])
  const options: Record<string, string> = { '': words.noIdea, ...Object.fromEntries(saved) }
  return (
    <Choices<string>
      optional
      label={words.idea}
      hint={words.ideaHint}
      options={options}
      value=""
      onChange={(id) => onChoose(id || null)}
    />
  )
}
