import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

type Store<T> = UseBoundStore<StoreApi<T>>

const loaders: (() => Promise<void> | void)[] = []
const erasers: (() => void)[] = []

/** A store that outlives a restart and a sign-out. `kept` picks the part to write. */
export function phoneStore<T>(
  name: string,
  creator: StateCreator<T>,
  kept: (state: T) => Partial<T> = (state) => state,
): Store<T> {
  const store = create<T>()(
    persist(creator, {
      name: `saoek.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: kept,
      skipHydration: true,
    }),
  )
  loaders.push(() => store.persist.rehydrate())
  return store
}

/** A store that outlives a restart, and is emptied by a sign-out or a change of account. */
export function accountStore<T>(
  name: string,
  creator: StateCreator<T>,
  kept?: (state: T) => Partial<T>,
): Store<T> {
  const store = phoneStore(name, creator, kept)
  erasers.push(() => store.setState(store.getInitialState(), true))
  return store
}

export async function loadStores(): Promise<void> {
  await Promise.all(loaders.map((load) => load()))
}

export function emptyAccountStores(): void {
  for (const erase of erasers) erase()
}
