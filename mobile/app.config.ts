import type { ExpoConfig } from 'expo/config'
import english from './locales/en.json'
import manifest from './package.json'

const FOREST = '#004838'
const appId = process.env.APP_ID ?? 'app.saoek'
const origin = process.env.EXPO_PUBLIC_ORIGIN
// Only an HTTPS server can vouch for the app, and so open its links and return its sign-ins.
const linkedHosts = origin?.startsWith('https:') ? [new URL(origin).hostname] : []

const config: ExpoConfig = {
  name: 'Saoek',
  slug: 'saoek',
  scheme: 'saoek',
  version: manifest.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', th: './locales/th.json' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkedHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    infoPlist: { CFBundleAllowMixedLocalizations: true, ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: FOREST },
    intentFilters: linkedHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      data: [{ scheme: 'https', host }],
      category: ['BROWSABLE', 'DEFAULT'],
    })),
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: FOREST },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-font',
    'expo-secure-store',
    'expo-web-browser',
    '@sentry/react-native',
    ['expo-localization', { supportedLocales: ['en', 'th'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: FOREST }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: FOREST },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
}

export default config
