import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import axios from 'axios'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { ORIGIN } from './origin'

const PROBE_EVERY_MS = 3000
const PROBE_TIMEOUT_MS = 6000

let nextProbe: ReturnType<typeof setTimeout> | undefined

function probe(): void {
  axios.get(`${ORIGIN}/api/health`, { timeout: PROBE_TIMEOUT_MS }).then(noteAnswer, noteSilence)
}

export function noteAnswer(): void {
  clearTimeout(nextProbe)
  onlineManager.setOnline(true)
}

/** A server that does not answer counts as offline, until a probe reaches it. */
export function noteSilence(): void {
  clearTimeout(nextProbe)
  nextProbe = setTimeout(probe, PROBE_EVERY_MS)
  onlineManager.setOnline(false)
}

/** Tells the query cache when the network or the app comes back. Returns how to stop. */
export function watchConnection(): () => void {
  // On iOS the library would otherwise poll a host of its own choosing.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) noteSilence()
    else if (!onlineManager.isOnline()) probe()
  })
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  )
  return () => {
    stopNetwork()
    foreground.remove()
    clearTimeout(nextProbe)
  }
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
}
