import { groupDigits } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Column, Row } from '../../components/Layout'
import { RoundButton } from '../../components/RoundButton'
import { Text } from '../../components/Text'
import { Wordmark } from '../../components/Wordmark'
import { useUnreadCount } from '../../hooks/notifications'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { makeStyles, radius, space } from '../../theme'

export function Greeting(): ReactNode {
  const styles = useStyles()
  const { home: words, notifications } = useWords('account')
  const { displayName, pointsBalance } = useProfile()
  const { navigate } = useStack()
  return (
    <Column>
      <Row>
        <Wordmark />
        <RoundButton
          variant="onHero"
          icon="receipt-outline"
          label={words.orders}
          onPress={() => navigate('Orders')}
        />
        <RoundButton
          variant="onHero"
          icon="notifications-outline"
          label={notifications.title}
          badge={useUnreadCount()}
          onPress={() => navigate('Notifications')}
        />
      </Row>
      <Text
        variant="title"
        color="onHero"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {words.greeting}{' '}
        <Text variant="title" color="lime">
          {displayName}
        </Text>
      </Text>
      <Row between wrap style={styles.panel}>
        <Column gap="none" accessible testID="points-balance">
          <Text variant="caption" color="onHeroSoft">
            {words.balance}
          </Text>
          <Text variant="figure" color="onHero">
            {groupDigits(pointsBalance)}
          </Text>
        </Column>
        <Button
          small
          variant="lime"
          icon="gift-outline"
          label={words.rewards}
          onPress={() => navigate('Points')}
        />
      </Row>
    </Column>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.heroPanel,
  },
}))
