import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

export const keychain = { read: getItemAsync, write: setItemAsync, erase: deleteItemAsync }
