import type { IdeaSummary } from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CardBones } from '../../components/CardBones'
import { Rail } from '../../components/Rail'
import { useRailSlot } from '../../components/useRoom'
import { space } from '../../theme'
import { IdeaCard } from './IdeaCard'
import { IDEA_CARD_SHAPE } from './IdeaGrid'

/** Until it has its ideas it shows their bones, for which it must stand in a `Skeleton`. */
export function IdeaRail({ ideas }: { ideas?: IdeaSummary[] }): ReactNode {
  const slot = { width: useRailSlot(232), paddingBottom: space.xs }
  return (
    <Rail gap="md">
      {(ideas ?? Array.from({ length: 5 }, () => null)).map((idea, place) => (
        <View key={idea?.id ?? place} style={slot}>
          {idea ? <IdeaCard idea={idea} /> : <CardBones {...IDEA_CARD_SHAPE} />}
        </View>
      ))}
    </Rail>
  )
}
