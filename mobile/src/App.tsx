import Ionicons from '@expo/vector-icons/Ionicons'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { loadAsync } from 'expo-font'
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { CrashBoundary } from './components/CrashBoundary'
import { DialogHost } from './components/DialogHost'
import { ToastHost } from './components/ToastHost'
import { watchConnection } from './lib/connection'
import { queryClient } from './lib/queryClient'
import { restoreSession } from './lib/sessionLife'
import { storedCache } from './lib/storedCache'
import { Entrance } from './navigation/Entrance'
import { usePreferences } from './store/preferences'
import { FONT_FILES, ThemeContext, THEMES } from './theme'

void preventAutoHideAsync()

export function App(): ReactNode {
  const [ready, setReady] = useState(false)
  const appearance = usePreferences((state) => state.appearance)
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const theme = THEMES[appearance === 'system' ? phoneScheme : appearance]

  useEffect(() => {
    void Promise.allSettled([
      restoreSession(),
      loadAsync({ ...FONT_FILES, ...Ionicons.font }),
    ]).then(() => {
      setReady(true)
      return hideAsync()
    })
    return watchConnection()
  }, [])

  if (!ready) return null
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={storedCache}
            onSuccess={() => void queryClient.invalidateQueries()}
          >
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            <CrashBoundary>{(recovered) => <Entrance fromHome={recovered} />}</CrashBoundary>
            <DialogHost />
            <ToastHost />
          </PersistQueryClientProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
