import { useEffect, useEffectEvent } from 'react'
import { io } from 'socket.io-client'
import { usePreferences } from '../store/preferences'
import { useSession } from '../store/session'
import { ORIGIN } from './origin'

export const socket = io(ORIGIN, {
  autoConnect: false,
  // Polling would need every request of a session to reach the same server.
  transports: ['websocket'],
  auth: (send) =>
    send({ token: useSession.getState().token, language: usePreferences.getState().language }),
})

export function useSocketEvent<Payload>(event: string, handler: (payload: Payload) => void): void {
  const handle = useEffectEvent(handler)
  useEffect(() => {
    const listener = (payload: Payload): void => handle(payload)
    socket.on(event, listener)
    return () => void socket.off(event, listener)
  }, [event])
}
