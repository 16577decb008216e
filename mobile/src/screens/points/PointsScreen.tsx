import { groupDigits } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Segments } from '../../components/Segments'
import { Text } from '../../components/Text'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { makeStyles, radius, space } from '../../theme'
import { HistoryList, RedeemedList, RewardList } from './PointsLists'

const LISTS = { rewards: RewardList, history: HistoryList, redeemed: RedeemedList }

export function PointsScreen(): ReactNode {
  const styles = useStyles()
  const words = useWords('points')
  const [view, setView] = useState<keyof typeof LISTS>('rewards')
  const List = LISTS[view]
  const header = (
    <>
      <View style={styles.balance}>
        <Text variant="caption" color="onHeroSoft">
          {words.balance}
        </Text>
        <Text variant="figure" color="lime" testID="balance">
          {groupDigits(useProfile().pointsBalance)}
        </Text>
        <Text variant="caption" color="onHeroSoft">
          {words.rule}
        </Text>
      </View>
      <Segments options={words.views} value={view} onChange={setView} />
    </>
  )
  return <List title={words.title} header={header} />
}

const useStyles = makeStyles(({ colors }) => ({
  balance: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.hero },
}))
