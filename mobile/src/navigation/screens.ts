import type { LinkingOptions } from '@react-navigation/native'
import type { Role } from '@saoek/domain'
import { createURL } from 'expo-linking'
import { ORIGIN } from '../lib/origin'
import { accountScreens } from './areas/account'
import { checkoutScreens } from './areas/checkout'
import { ideaScreens } from './areas/ideas'
import { planningScreens } from './areas/planning'
import { shopScreens } from './areas/shop'
import type { RootParams } from './routes'
import type { ScreenEntry } from './screenTable'

const SCREENS: Record<string, ScreenEntry> = {
  ...accountScreens,
  ...ideaScreens,
  ...shopScreens,
  ...checkoutScreens,
  ...planningScreens,
}

export function screensFor(role: Role): [string, ScreenEntry][] {
  return Object.entries(SCREENS).filter(([, { roles }]) => !roles || roles.includes(role))
}

export function linkingFor(role: Role): LinkingOptions<RootParams> {
  const middleTab = role === 'homeowner' ? { Shop: 'shop' } : { Workbench: 'workbench' }
  return {
    prefixes: [createURL('/'), ORIGIN],
    filter: (url) => !url.includes('signed-in'),
    config: {
      // So that Back leads somewhere from a screen that a link opened.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: { Home: '', Ideas: 'ideas', ...middleTab, Projects: 'projects', Me: 'me' },
        },
        ...Object.fromEntries(screensFor(role).map(([name, { path }]) => [name, path])),
      },
    },
  }
}
