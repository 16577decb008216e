import type { InboxNotification } from '@saoek/domain'
import {
  addNotificationResponseReceivedListener,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications'

export interface Alerts {
  raise: (notification: InboxNotification) => void
  stop: () => void
}

/** The phone's own alerts, or nothing where they are not allowed. */
export async function startAlerts(
  onOpen: (notification: InboxNotification) => void,
): Promise<Alerts | undefined> {
  if (!(await requestPermissionsAsync()).granted) return undefined
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })
  const taps = addNotificationResponseReceivedListener(({ notification }) =>
    onOpen(notification.request.content.data as InboxNotification),
  )
  return {
    raise: (data) =>
      void scheduleNotificationAsync({
        content: { title: data.title, body: data.body, data },
        trigger: null,
      }),
    stop: () => taps.remove(),
  }
}
