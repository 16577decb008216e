import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type InboxNotification,
  type NotificationTarget,
} from '@saoek/domain'
import { useQuery } from '@tanstack/react-query'
import { call } from '../api/client'
import { queryClient } from '../lib/queryClient'
import { rootNavigation } from '../navigation/hooks'
import { usePages, type Pages } from './pages'
import { useChange, type Change } from './useChange'

export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unread: ['notifications', 'unread'],
}

/** The screen that shows each kind of record, and the root of its query keys. */
export const TARGETS = {
  order: { screen: 'Order', key: 'orders' },
  thread: { screen: 'Chat', key: 'threads' },
  design_request: { screen: 'DesignRequest', key: 'designRequests' },
  loan: { screen: 'Loan', key: 'loans' },
  job: { screen: 'Job', key: 'jobs' },
  points: { screen: 'Points', key: 'points' },
  product: { screen: 'Product', key: 'products' },
} as const satisfies Record<NotificationTarget, object>

export function useNotifications(): Pages<InboxNotification> {
  return usePages(notificationKeys.list, (cursor, signal) =>
    call(listNotifications, { query: { cursor }, signal }),
  )
}

export function useUnreadCount(): number {
  const query = useQuery({
    queryKey: notificationKeys.unread,
    queryFn: ({ signal }) => call(countUnreadNotifications, { signal }),
  })
  return query.data?.unread ?? 0
}

export function useMarkAllRead(): Change {
  return useChange(() => call(markAllNotificationsRead), notificationKeys.all)
}

export function openNotification({ id, targetType, targetId }: InboxNotification): void {
  call(markNotificationRead, { params: { id } }).then(
    () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
    // Offline it stays unread, and its record still opens.
    () => undefined,
  )
  const screen = targetType && TARGETS[targetType].screen
  if (screen === 'Points') rootNavigation.navigate(screen)
  else if (screen && targetId) rootNavigation.navigate(screen, { id: targetId })
  else rootNavigation.navigate('Notifications')
}
