import { useState, type ReactElement, type ReactNode } from 'react'
import {
  Animated,
  Platform,
  RefreshControl,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native'
import { useWords } from '../i18n'
import { useOnline } from '../lib/connection'
import { useTheme } from '../theme'
import { RoundButton } from './RoundButton'

interface PageScroll {
  scrolled: Animated.Value
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps'
  > & {
    refreshControl?: ReactElement<RefreshControlProps>
  }
  /** A browser cannot pull to refresh, so it gets a button. */
  refreshButton: ReactNode
}

const ON_WEB = Platform.OS === 'web'

/** Follows a page's scroll, and gives it pull to refresh. */
export function usePageScroll(onRefresh?: () => Promise<unknown>): PageScroll {
  const words = useWords('common')
  const { colors } = useTheme()
  const online = useOnline()
  const [pulled, setPulled] = useState(false)
  const [scrolled] = useState(() => new Animated.Value(0))
  const [onScroll] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
      useNativeDriver: !ON_WEB,
    }),
  )
  const refreshing = pulled && online

  function refresh(): void {
    if (!online) return
    setPulled(true)
    void onRefresh?.().finally(() => setPulled(false))
  }

  const refreshControl =
    onRefresh && !ON_WEB ? (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.green}
        colors={[colors.hero]}
      />
    ) : undefined
  return {
    scrolled,
    scrollProps: {
      onScroll,
      scrollEventThrottle: 16,
      keyboardShouldPersistTaps: 'handled',
      refreshControl,
    },
    refreshButton: onRefresh && ON_WEB && (
      <RoundButton icon="refresh" label={words.refresh} disabled={refreshing} onPress={refresh} />
    ),
  }
}
