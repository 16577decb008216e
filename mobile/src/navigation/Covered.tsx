import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false }

// A phone's own navigation hides the screens beneath the top one.
export { Fragment as Covered } from 'react'
