import { listNotifications, NOTIFICATION_EVENT, type InboxNotification } from '@saoek/domain'
import { call } from '../../mobile/src/api/client'
import type { PushGateway } from '../../mobile/src/lib/pushGateway'
import { socket } from '../../mobile/src/lib/socket'
import { useSession } from '../../mobile/src/store/session'

const seen = new Set<string>()

async function readUnseen(): Promise<InboxNotification[]> {
  const { items } = await call(listNotifications, { query: { limit: 20 } })
  const unseen = items.filter(({ id }) => !seen.has(id)).reverse()
  for (const { id } of unseen) seen.add(id)
  return unseen
}

/** Reads new rows from the inbox while the app is open, in place of a push service. */
export const pushGateway: PushGateway = {
  async register() {
    await readUnseen()
  },
  onReceive(handler) {
    async function deliver(): Promise<void> {
      const wanted = useSession.getState().profile?.notifyPrefs
      for (const notification of await readUnseen().catch(() => []))
        if (!notification.read && wanted?.[notification.type]) handler(notification)
    }
    socket.on(NOTIFICATION_EVENT, deliver).on('connect', deliver)
    return () => void socket.off(NOTIFICATION_EVENT, deliver).off('connect', deliver)
  },
}
