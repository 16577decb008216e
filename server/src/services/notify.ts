import { NOTIFICATION_EVENT, type NotificationSignal } from '@saoek/domain'
import type { Tx } from '../lib/db'
import { insertNotifications, type NotificationContent } from '../models/notifications'

/** Writes to the inbox with the change that caused it. A muted type is written all the same. */
export function notify(tx: Tx, notice: NotificationContent & { userId: string }): Promise<void> {
  return notifyMany(tx, [notice.userId], notice)
}

export async function notifyMany(
  tx: Tx,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  const { type, targetType = null, targetId = null } = content
  for (const { id, userId } of await insertNotifications(tx, userIds, content)) {
    tx.tell(userId, NOTIFICATION_EVENT, {
      id,
      type,
      targetType,
      targetId,
    } satisfies NotificationSignal)
  }
}
