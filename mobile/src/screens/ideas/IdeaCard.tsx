import { formatQuantity, type IdeaSummary } from '@saoek/domain'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Photo } from '../../components/Photo'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { space } from '../../theme'
import { SaveHeart } from './SaveHeart'

interface IdeaCardProps {
  idea: IdeaSummary
  /** Controls below the facts. */
  children?: ReactNode
}

// Every grid and rail asks for one size, so that a card seen anywhere is cached for all.
const PICTURE_WIDTH = 240

export const IdeaCard = memo(function IdeaCard({ idea, children }: IdeaCardProps): ReactNode {
  const words = useWords('ideas')
  const stack = useStack()
  const { id, title, style, category, bedrooms, bathrooms, areaM2 } = idea
  const area = areaM2 && words.area(formatQuantity(areaM2, areaM2 < 20 ? 1 : 0))
  return (
    <Card flush testID="idea-card" style={styles.card}>
      <Tap onPress={() => stack.push('Idea', { id })}>
        <Photo picture={idea.pictures[0]} width={PICTURE_WIDTH} style={styles.picture} />
        <View style={styles.words}>
          <Text strong numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="second" numberOfLines={1}>
            {area ? `${area} · ${words.styles[style]}` : words.styles[style]}
          </Text>
          <Text variant="caption" color="second" numberOfLines={1}>
            {bedrooms ? words.roomCounts(bedrooms, bathrooms ?? 0) : words.categories[category]}
          </Text>
          <Text variant="caption" strong color="green" numberOfLines={1}>
            {words.costRange(idea.costMinTHB, idea.costMaxTHB)}
          </Text>
        </View>
      </Tap>
      <SaveHeart idea={idea} onCard />
      {children}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { aspectRatio: 4 / 3 },
  words: { paddingHorizontal: space.md, paddingVertical: 10 },
})
