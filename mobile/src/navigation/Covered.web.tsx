import { useIsFocused } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useDeferredValue, type CSSProperties, type ReactNode } from 'react'

// An opaque screen would undo the layout of the one beneath, whose list would then lose its place.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
}

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }

/** Keeps a screen laid out while another covers it, but out of sight and of the keyboard's reach. */
export function Covered({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused()
  // Unlike `visibility`, this is not inherited, so changing it does not restyle the whole screen.
  // It waits for the screen's list to come to rest, since a hidden row is slow to measure.
  const contentVisibility = useDeferredValue(focused) || focused ? undefined : 'hidden'
  return <div style={{ ...FILL, contentVisibility }}>{children}</div>
}
