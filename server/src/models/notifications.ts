import type {
  InboxNotification,
  Language,
  NotificationTarget,
  NotifyType,
  PageOf,
  PageQuery,
  UnreadCount,
} from '@saoek/domain'
import type { Db } from '../lib/db'
import { pageOf } from '../lib/paging'

export interface NotificationContent {
  type: NotifyType
  targetType?: NotificationTarget | null
  targetId?: string | null
  text(language: Language): { title: string; body: string }
}

export async function insertNotifications(
  db: Db,
  userIds: string[],
  { type, targetType, targetId, text }: NotificationContent,
): Promise<{ id: string; userId: string }[]> {
  const [en, th] = [text('en'), text('th')]
  const { rows } = await db.query<{ id: string; userId: string }>(
    `INSERT INTO notifications
       (user_id, type, target_type, target_id, title_en, body_en, title_th, body_th)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7, $8 RETURNING id, user_id AS "userId"`,
    [userIds, type, targetType, targetId, en.title, en.body, th.title, th.body],
  )
  return rows
}

export function pageOfNotifications(
  db: Db,
  userId: string,
  language: Language,
  page: PageQuery,
): Promise<PageOf<InboxNotification>> {
  const listing = {
    select: `id, user_id AS "userId", type, title_${language} AS title, body_${language} AS body,
      target_type AS "targetType", target_id AS "targetId", read, created_at AS "createdAt"`,
    from: 'notifications',
    where: 'user_id = $1',
    values: [userId],
    orderBy: ['created_at', 'id'],
    descending: true,
  }
  return pageOf(db, listing, page)
}

export async function countUnread(db: Db, userId: string): Promise<UnreadCount> {
  const { rows } = await db.query<UnreadCount>(
    'SELECT count(*) AS unread FROM notifications WHERE user_id = $1 AND NOT read',
    [userId],
  )
  return rows[0]
}

export async function markRead(db: Db, userId: string, id: string): Promise<boolean> {
  const sql = 'UPDATE notifications SET read = true WHERE user_id = $1 AND id = $2'
  return (await db.query(sql, [userId, id])).rowCount === 1
}

export async function markAllRead(db: Db, userId: string): Promise<void> {
  await db.query('UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read', [userId])
}
