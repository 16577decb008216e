import { z } from 'zod'
import { endpoint, IdParams, Moment, pageOf, PageQuery } from '../common'

export const NotifyType = z.enum(['chat', 'orders', 'loan', 'project', 'promotions'])
export type NotifyType = z.infer<typeof NotifyType>

export const NotificationTarget = z.enum([
  'order',
  'thread',
  'design_request',
  'loan',
  'job',
  'points',
  'product',
])
export type NotificationTarget = z.infer<typeof NotificationTarget>

export const InboxNotification = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  type: NotifyType,
  title: z.string(),
  body: z.string(),
  targetType: NotificationTarget.nullable(),
  targetId: z.string().nullable(),
  read: z.boolean(),
  createdAt: Moment,
})
export type InboxNotification = z.infer<typeof InboxNotification>

/** The socket event that follows each new notification, and what it carries. */
export const NOTIFICATION_EVENT = 'notification:new'
export type NotificationSignal = Pick<InboxNotification, 'id' | 'type' | 'targetType' | 'targetId'>

export const UnreadCount = z.object({ unread: z.int() })
export type UnreadCount = z.infer<typeof UnreadCount>

export const listNotifications = endpoint({
  method: 'get',
  path: '/notifications',
  summary: 'My notifications, newest first',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(InboxNotification),
})

export const countUnreadNotifications = endpoint({
  method: 'get',
  path: '/notifications/unread',
  summary: 'How many of my notifications are unread',
  access: 'signed_in',
  reply: UnreadCount,
})

export const markNotificationRead = endpoint({
  method: 'post',
  path: '/notifications/:id/read',
  summary: 'Mark one notification as read',
  access: 'signed_in',
  params: IdParams,
  reply: UnreadCount,
})

export const markAllNotificationsRead = endpoint({
  method: 'post',
  path: '/notifications/read',
  summary: 'Mark all my notifications as read',
  access: 'signed_in',
  reply: UnreadCount,
})
