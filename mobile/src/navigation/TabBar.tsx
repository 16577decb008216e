import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs'
import { useContext, type ReactNode } from 'react'
import { View } from 'react-native'
import { CountBadge } from '../components/CountBadge'
import { Icon } from '../components/Icon'
import { Tap } from '../components/Tap'
import { Text } from '../components/Text'
import { useWords } from '../i18n'
import { makeStyles, radius, space } from '../theme'
import { useCartBadge } from './areas/checkout'
import type { TabParams } from './routes'

const ICONS = {
  Home: 'home',
  Ideas: 'bulb',
  Shop: 'storefront',
  Workbench: 'briefcase',
  Projects: 'hammer',
  Me: 'person',
} as const

const FLOAT = 14

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles()
  const { tabs } = useWords('common')
  const cartLines = useCartBadge()
  const reportHeight = useContext(BottomTabBarHeightCallbackContext)
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, FLOAT) }]}
    >
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams
          const active = index === state.index
          const color = active ? 'green' : 'faint'
          return (
            <Tap
              key={route.key}
              role="tab"
              label={tabs[name]}
              aria-selected={active}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
                navigation.navigate(name)
              }}
            >
              <View>
                <Icon
                  name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={23}
                  color={color}
                />
                {name === 'Shop' && <CountBadge count={cartLines} style={styles.badge} />}
              </View>
              <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {tabs[name]}
              </Text>
            </Tap>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  dock: {
    position: 'absolute',
    left: FLOAT,
    right: FLOAT,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 520,
    minHeight: 62,
    paddingHorizontal: space.xs,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -5, left: 15 },
}))
