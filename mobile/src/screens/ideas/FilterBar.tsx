import { IDEA_CATEGORIES } from '@saoek/domain'
import { memo, useEffect, useState, type ReactNode } from 'react'
import { Chip } from '../../components/Chip'
import { Row } from '../../components/Layout'
import { Rail } from '../../components/Rail'
import { RoundButton } from '../../components/RoundButton'
import { SearchBox } from '../../components/SearchBox'
import { useSettled } from '../../hooks/useSettled'
import { useWords } from '../../i18n'
import { chooseIdeaCategory, narrowIdeas, useIdeaSearch } from '../../store/ideaSearch'
import { FilterSheet } from './FilterSheet'

function IdeaSearchBox(): ReactNode {
  const words = useWords('ideas')
  const typed = useIdeaSearch((search) => search.typed)
  const settled = useSettled(typed.trim(), 250)
  useEffect(() => narrowIdeas({ q: settled || undefined }), [settled])
  return (
    <SearchBox
      label={words.search}
      placeholder={words.searchExample}
      value={typed}
      onChangeText={(text) => useIdeaSearch.setState({ typed: text })}
    />
  )
}

function FilterButton(): ReactNode {
  const words = useWords('ideas')
  const [open, setOpen] = useState(false)
  return (
    <>
      <RoundButton
        variant="filled"
        icon="options-outline"
        label={words.filters.title}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet onClose={() => setOpen(false)} />}
    </>
  )
}

function Categories(): ReactNode {
  const words = useWords('ideas')
  const { all } = useWords('common')
  const chosen = useIdeaSearch(({ filters }) => filters.category)
  return (
    <Rail>
      {[undefined, ...IDEA_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          radio
          label={category ? words.categories[category] : all}
          chosen={category === chosen}
          onPress={() => chooseIdeaCategory(category)}
        />
      ))}
    </Rail>
  )
}

export const FilterBar = memo(function FilterBar(): ReactNode {
  return (
    <>
      <Row>
        <IdeaSearchBox />
        <FilterButton />
      </Row>
      <Categories />
    </>
  )
})
