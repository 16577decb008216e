import AsyncStorage from '@react-native-async-storage/async-storage'

// A browser has no keychain.
export const keychain = {
  read: AsyncStorage.getItem,
  write: AsyncStorage.setItem,
  erase: AsyncStorage.removeItem,
}
