import { IDEA_COUNT_OPTIONS } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Labelled } from '../../components/Labelled'
import { Row } from '../../components/Layout'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'
import { narrowIdeas, useIdeaSearch } from '../../store/ideaSearch'
import { fonts, makeStyles, radius, space } from '../../theme'

export const COUNTED_FILTERS = ['bedrooms', 'bathrooms', 'storeys', 'parking'] as const

interface CountFilterProps {
  name: (typeof COUNTED_FILTERS)[number]
  /** How many ideas each choice would leave. */
  found: Record<string, number> | undefined
}

/** A row of numbers to choose from, each over the count of its ideas. */
export function CountFilter({ name, found }: CountFilterProps): ReactNode {
  const styles = useStyles()
  const words = useWords('ideas')
  const wanted = useIdeaSearch(({ filters }) => filters[name])
  return (
    <Labelled label={words.facts[name]}>
      <Row wrap gap="xs">
        {IDEA_COUNT_OPTIONS[name].map((count) => {
          const chosen = count === wanted
          const left = found ? words.count(found[count] ?? 0) : ' '
          return (
            <Tap
              key={count}
              role="checkbox"
              label={`${words.filters.options[name](count)}, ${left}`}
              aria-checked={chosen}
              onPress={() => narrowIdeas({ [name]: chosen ? undefined : count })}
              style={[styles.tile, chosen && styles.chosen]}
            >
              <Text strong color={chosen ? 'page' : 'text'}>
                {name === 'storeys' ? count : `${count}+`}
              </Text>
              <Text variant="tag" color={chosen ? 'page' : 'faint'} style={styles.count}>
                {left}
              </Text>
            </Tap>
          )
        })}
      </Row>
    </Labelled>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.skeleton,
  },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
  count: { minWidth: 54, textAlign: 'center', fontFamily: fonts.regular },
}))
