import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { AccountParams } from './areas/account'
import type { CheckoutParams } from './areas/checkout'
import type { IdeaParams } from './areas/ideas'
import type { PlanningParams } from './areas/planning'
import type { ShopParams } from './areas/shop'

export type TabParams = {
  Home: undefined
  Ideas: undefined
  Shop: undefined
  Workbench: undefined
  Projects: undefined
  Me: undefined
}

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  IdeaParams &
  ShopParams &
  CheckoutParams &
  PlanningParams

export type RouteProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>
