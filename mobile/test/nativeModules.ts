globalThis.WebSocket = jest.requireActual('ws')

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('expo-linking', () => ({ createURL: () => 'saoek://' }))
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
}))

jest.mock('expo-crypto', () => {
  const { randomUUID, randomFillSync, hash } = jest.requireActual('node:crypto')
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
  }
})

jest.mock('expo-secure-store', () => {
  const { keychain } = jest.requireActual('./phone').phone
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  }
})

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession() {},
  openAuthSessionAsync: jest.requireActual('./phone').openAuthSessionAsync,
}))

jest.mock('expo-file-system', () => ({
  File: jest.requireActual('./phone').PhoneFile,
  Directory: jest.requireActual('./phone').PhoneFile,
  Paths: { cache: 'cache', document: 'document' },
  UploadType: {},
}))

jest.mock('expo-image-picker', () => {
  const { phone } = jest.requireActual('./phone')
  const picked =
    (...names) =>
    async () => ({
      assets: names.map((fileName) => ({
        fileName,
        uri: 'file:///8f3a.png',
        mimeType: 'image/png',
      })),
    })
  return {
    requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }),
    requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
    launchCameraAsync: picked(null),
    launchImageLibraryAsync: picked('ครัว.png', 'yard.png'),
  }
})

jest.mock('expo-notifications', () => {
  const { phone } = jest.requireActual('./phone')
  return {
    requestPermissionsAsync: async () => ({ granted: phone.alertsAllowed }),
    setNotificationHandler() {},
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    scheduleNotificationAsync: async ({ content }) => phone.alerts.push(content.title),
  }
})
