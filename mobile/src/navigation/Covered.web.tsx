import { useIsFocused } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useDeferredValue, type ReactNode } from 'react'

// An opaque screen would undo the layout of the one beneath, whose list would then lose its place.
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
}

/** Keeps a screen laid out while another covers it, but out of sight and of the keyboard's reach. */
export function Covered({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused()
  // Hiding restyles the whole screen, so it waits until the one above has been drawn.
  const visibility = useDeferredValue(focused) || focused ? undefined : 'hidden'
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, visibility }}>
      {children}
    </div>
  )
}
