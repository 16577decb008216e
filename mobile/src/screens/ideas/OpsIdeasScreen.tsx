import { useState, type ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordCard } from '../../components/RecordCard'
import { RoundButton } from '../../components/RoundButton'
import { SearchBox } from '../../components/SearchBox'
import { useAllIdeas } from '../../hooks/ideas'
import { useSettled } from '../../hooks/useSettled'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { IdeaThumb } from './IdeaThumb'

export function OpsIdeasScreen(): ReactNode {
  const words = useWords('ideas')
  const { navigate } = useStack()
  const [typed, setTyped] = useState('')
  const q = useSettled(typed)
  const add = { label: words.editor.add, onPress: () => navigate('NewIdea') }
  return (
    <ListPage
      title={words.editor.title}
      actions={<RoundButton variant="filled" icon="add" {...add} />}
      pinned={<SearchBox label={words.search} value={typed} onChangeText={setTyped} />}
      query={useAllIdeas(q)}
      resetKey={q}
      renderItem={({ id, title, pictures, style, category, published }) => (
        <RecordCard
          leading={<IdeaThumb idea={{ pictures }} />}
          title={title}
          lines={[`${words.styles[style]} · ${words.categories[category]}`]}
          tag={published ? undefined : { label: words.editor.unpublished, tone: 'amber' }}
          onPress={() => navigate('EditIdea', { id })}
        />
      )}
      empty={
        q ? (
          <Notice
            icon="search-outline"
            title={words.noMatch}
            action={{ label: words.reset, onPress: () => setTyped('') }}
          />
        ) : (
          <Notice icon="bulb-outline" title={words.noneTitle} action={add} />
        )
      }
    />
  )
}
