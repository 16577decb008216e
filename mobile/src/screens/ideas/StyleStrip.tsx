import { IDEA_STYLES, type IdeaStyle, type Picture } from '@saoek/domain'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Photo } from '../../components/Photo'
import { Rail } from '../../components/Rail'
import { Bone } from '../../components/Skeleton'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useIdeaShelves } from '../../hooks/ideas'
import { itemsOf } from '../../hooks/pages'
import { useWords } from '../../i18n'
import { narrowIdeas, useIdeaSearch } from '../../store/ideaSearch'
import { makeStyles, radius } from '../../theme'

const SIDE = 76
const HEIGHT = 56

const StyleTile = memo(function StyleTile({
  style,
  cover,
}: {
  style: IdeaStyle
  /** Undefined while it loads, and null if there is none. */
  cover: Picture | null | undefined
}): ReactNode {
  const styles = useStyles()
  const words = useWords('ideas')
  const chosen = useIdeaSearch(({ filters }) => filters.style === style)
  return (
    <Tap
      role="checkbox"
      aria-checked={chosen}
      onPress={() => narrowIdeas({ style: chosen ? undefined : style })}
      style={styles.tile}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        {cover === undefined ? (
          <Bone width={SIDE} height={HEIGHT} />
        ) : (
          <Photo picture={cover} width={SIDE} style={styles.cover} />
        )}
      </View>
      <Text variant="tag" color={chosen ? 'green' : 'second'}>
        {words.styles[style]}
      </Text>
    </Tap>
  )
})

/** The style filter, shown by a house of each. */
export const StyleStrip = memo(function StyleStrip(): ReactNode {
  const { data, isLoading } = useIdeaShelves()
  const shelves = itemsOf(data)
  const missing = isLoading ? undefined : null
  return (
    <Rail gap="xs">
      {IDEA_STYLES.map((style) => (
        <StyleTile
          key={style}
          style={style}
          cover={shelves.find(({ id }) => id === style)?.ideas[0].pictures[0] ?? missing}
        />
      ))}
    </Rail>
  )
})

const useStyles = makeStyles(({ colors }) => ({
  tile: { alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card },
  chosen: { borderColor: colors.green },
  cover: { width: SIDE, height: HEIGHT, borderRadius: radius.tile },
}))
