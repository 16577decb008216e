import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { Role } from '@saoek/domain'
import { memo, useMemo, type ComponentType, type ReactNode } from 'react'
import { useWords } from '../i18n'
import { useTheme } from '../theme'
import { Covered, STACK_OPTIONS } from './Covered'
import { rootNavigation } from './hooks'
import { linkingFor, screensFor } from './screens'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator()
const AT_HOME = { routes: [{ name: 'Tabs' }] }

interface RootNavigatorProps {
  role: Role
  /** Ignores the link that opened the app, whose screen may be the one that crashed. */
  fromHome: boolean
}

export const RootNavigator = memo(function RootNavigator({
  role,
  fromHome,
}: RootNavigatorProps): ReactNode {
  const { appName } = useWords('common')
  const { scheme, colors } = useTheme()
  const linking = useMemo(() => linkingFor(role), [role])
  return (
    <NavigationContainer
      ref={rootNavigation}
      linking={linking}
      initialState={fromHome ? AT_HOME : undefined}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${appName}` : appName),
      }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <Covered>{children}</Covered>}
        screenOptions={{ ...STACK_OPTIONS, contentStyle: { backgroundColor: colors.page } }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensFor(role).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
})
