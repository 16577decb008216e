import type { InboxNotification } from '@saoek/domain'
import { pushGateway } from 'push-gateway'
import { useEffect } from 'react'
import { startAlerts } from '../lib/alerts'
import { useOnline } from '../lib/connection'
import { rootNavigation } from '../navigation/hooks'
import { openNotification } from './notifications'

function isOfOpenChat({ targetId }: InboxNotification): boolean {
  const route = rootNavigation.getCurrentRoute()
  return route?.name === 'Chat' && route.params.id === targetId
}

async function listen(): Promise<(() => void) | undefined> {
  const alerts = pushGateway && (await startAlerts(openNotification))
  if (!pushGateway || !alerts) return undefined
  // Failing here takes the app offline, and coming back online registers again.
  await pushGateway.register().catch(() => undefined)
  const stopReceiving = pushGateway.onReceive(
    (notification) => isOfOpenChat(notification) || alerts.raise(notification),
  )
  return () => {
    stopReceiving()
    alerts.stop()
  }
}

export function usePush(): void {
  const online = useOnline()
  useEffect(() => {
    if (!online) return
    const listening = listen()
    return () => void listening.then((stop) => stop?.())
  }, [online])
}
