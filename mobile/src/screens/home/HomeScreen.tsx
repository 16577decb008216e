import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { Animated, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Card } from '../../components/Card'
import { Fetched } from '../../components/Fetched'
import { Menu } from '../../components/Menu'
import { OfflineBanner } from '../../components/OfflineBanner'
import { useEndRoom } from '../../components/PageFrame'
import { Section } from '../../components/Section'
import { RowsSkeleton } from '../../components/Skeleton'
import { Text } from '../../components/Text'
import { usePageScroll } from '../../components/usePageScroll'
import { useNotifications } from '../../hooks/notifications'
import { useWords } from '../../i18n'
import { queryClient } from '../../lib/queryClient'
import { useStack } from '../../navigation/hooks'
import { makeStyles, radius, space, useContentBox } from '../../theme'
import { NotificationRow } from '../notifications/NotificationRow'
import { Greeting } from './Greeting'
import { HousePicks } from './HousePicks'
import { Shortcuts } from './Shortcuts'

function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />
}

function LatestNotifications(): ReactNode {
  const words = useWords('account')
  const { seeAll } = useWords('common')
  const { navigate } = useStack()
  return (
    <Section
      title={words.home.latest}
      action={{ label: seeAll, onPress: () => navigate('Notifications') }}
    >
      <Fetched query={useNotifications()} skeleton={<RowsSkeleton rows={3} square={36} />}>
        {({ pages: [{ items }] }) =>
          items.length > 0 ? (
            <Menu>
              {items.slice(0, 3).map((item) => (
                <NotificationRow key={item.id} notification={item} brief />
              ))}
            </Menu>
          ) : (
            <Card>
              <Text color="second">{words.notifications.emptyBody}</Text>
            </Card>
          )
        }
      </Fetched>
    </Section>
  )
}

export function HomeScreen(): ReactNode {
  const styles = useStyles()
  const sides = { paddingHorizontal: useContentBox().margin }
  const { scrollProps } = usePageScroll(() => queryClient.invalidateQueries())
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <LightStatusBar />
      <OfflineBanner />
      <Animated.ScrollView {...scrollProps} contentContainerStyle={styles.content}>
        <View style={[styles.hero, sides]}>
          <Greeting />
        </View>
        <View style={[styles.page, sides, { paddingBottom: useEndRoom(false) }]}>
          <Shortcuts />
          <HousePicks />
          <LatestNotifications />
        </View>
      </Animated.ScrollView>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: { flexGrow: 1 },
  hero: { paddingTop: space.md, paddingBottom: 20 },
  page: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: 20,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
    backgroundColor: colors.page,
  },
}))
