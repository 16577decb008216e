import { NOTIFICATION_EVENT, type NotificationSignal } from '@saoek/domain'
import { useEffect, useState } from 'react'
import { useOnline } from '../lib/connection'
import { queryClient } from '../lib/queryClient'
import { socket, useSocketEvent } from '../lib/socket'
import { TARGETS } from './notifications'

const RETRY_MS = 5000
const ALWAYS_TOUCHED = ['notifications', 'me', 'points']

function outdate(roots: string[]): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => roots.includes(queryKey[0] as string),
  })
}

/** Holds the socket open, and reads again whatever the server says has changed. */
export function useLiveUpdates(): void {
  const online = useOnline()
  const [attempt, setAttempt] = useState(0)
  useEffect(() => {
    if (!online) return
    socket.connect()
    return () => void socket.disconnect()
  }, [online, attempt])

  useSocketEvent(NOTIFICATION_EVENT, ({ targetType }: NotificationSignal) =>
    outdate(targetType ? [...ALWAYS_TOUCHED, TARGETS[targetType].key] : ALWAYS_TOUCHED),
  )
  // Events sent while the socket was down are not repeated.
  useSocketEvent('connect', () =>
    outdate([
      ...ALWAYS_TOUCHED,
      'orders',
      'threads',
      'messages',
      'designRequests',
      'loans',
      'jobs',
    ]),
  )
  // The server closes the sockets of an ended session. Reading the profile then meets the 401.
  useSocketEvent('disconnect', (reason) => reason === 'io server disconnect' && outdate(['me']))
  // After a refused handshake, such as while the database is down, socket.io does not try again.
  useSocketEvent('connect_error', () => {
    if (socket.active) return
    outdate(['me'])
    setTimeout(() => setAttempt((count) => count + 1), RETRY_MS)
  })
}
