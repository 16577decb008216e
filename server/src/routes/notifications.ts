import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@saoek/domain'
import type { Router } from 'express'
import { refuse } from '../i18n/frame'
import type { Backend } from '../lib/backend'
import { serve } from '../lib/serve'
import { countUnread, markAllRead, markRead, pageOfNotifications } from '../models/notifications'

export function notificationRoutes(router: Router, { db }: Backend): void {
  serve(router, listNotifications, ({ account, language, query }) =>
    pageOfNotifications(db, account.id, language, query),
  )

  serve(router, countUnreadNotifications, ({ account }) => countUnread(db, account.id))

  serve(router, markNotificationRead, async ({ account, params }) => {
    if (!(await markRead(db, account.id, params.id))) throw refuse(404, 'not_found')
    return countUnread(db, account.id)
  })

  serve(router, markAllNotificationsRead, async ({ account }) => {
    await markAllRead(db, account.id)
    return { unread: 0 }
  })
}
