import type { ReactNode } from 'react'
import { Card } from '../../components/Card'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { RoundButton } from '../../components/RoundButton'
import { useMarkAllRead, useNotifications, useUnreadCount } from '../../hooks/notifications'
import { useWords } from '../../i18n'
import { NotificationRow } from './NotificationRow'

export function NotificationsScreen(): ReactNode {
  const { notifications: words } = useWords('account')
  const unread = useUnreadCount()
  const markAll = useMarkAllRead()
  return (
    <ListPage
      title={words.title}
      caption={unread ? words.unread(unread) : words.caption}
      captionIcon="notifications-outline"
      actions={
        <RoundButton
          icon="checkmark-done"
          label={words.markAll}
          disabled={!unread}
          onPress={() => markAll.mutate()}
        />
      }
      query={useNotifications()}
      skeleton={<RecordsSkeleton rows={4} square={36} />}
      renderItem={(notification) => (
        <Card flush>
          <NotificationRow notification={notification} />
        </Card>
      )}
      empty={
        <Notice icon="notifications-outline" title={words.emptyTitle} body={words.emptyBody} />
      }
    />
  )
}
