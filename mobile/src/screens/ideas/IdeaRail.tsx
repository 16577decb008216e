import type { IdeaSummary } from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Rail } from '../../components/Rail'
import { IdeaCard } from './IdeaCard'

export function IdeaRail({ ideas }: { ideas: IdeaSummary[] }): ReactNode {
  return (
    <Rail gap="md">
      {ideas.map((idea) => (
        <View key={idea.id} style={styles.slot}>
          <IdeaCard idea={idea} />
        </View>
      ))}
    </Rail>
  )
}

const styles = StyleSheet.create({ slot: { width: 232, paddingBottom: 4 } })
