import { createNavigationContainerRef, StackActions, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { RootParams, TabParams } from './routes'

export const rootNavigation = createNavigationContainerRef<RootParams>()

export function useStack(): NativeStackNavigationProp<RootParams> {
  return useNavigation()
}

/** Closes every screen over the tabs, and shows one of them. */
export function openTab(screen: keyof TabParams): void {
  rootNavigation.dispatch(StackActions.popTo('Tabs', { screen }))
}
