import { formatMoment, type InboxNotification, type NotifyType } from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconSquare, type IconName } from '../../components/Icon'
import { Column } from '../../components/Layout'
import { Tap } from '../../components/Tap'
import { Text } from '../../components/Text'
import { openNotification } from '../../hooks/notifications'
import { useLanguage, useWords } from '../../i18n'
import { makeStyles, space, type Tone } from '../../theme'

const MARKS: Record<NotifyType, { name: IconName; tone: Tone }> = {
  chat: { name: 'chatbubbles-outline', tone: 'blue' },
  orders: { name: 'cube-outline', tone: 'green' },
  loan: { name: 'wallet-outline', tone: 'amber' },
  project: { name: 'hammer-outline', tone: 'blue' },
  promotions: { name: 'pricetag-outline', tone: 'red' },
}
const DESIGN_MARK = { name: 'color-palette-outline', tone: 'green' } as const

export function NotificationRow({
  notification,
  brief,
}: {
  notification: InboxNotification
  brief?: boolean
}): ReactNode {
  const styles = useStyles()
  const { notifications: words } = useWords('account')
  const language = useLanguage()
  const { type, targetType, title, body, read, createdAt } = notification
  return (
    <Tap
      label={[!read && words.unreadMark, title, body].filter(Boolean).join('. ')}
      onPress={() => openNotification(notification)}
      style={styles.row}
    >
      <IconSquare {...(targetType === 'design_request' ? DESIGN_MARK : MARKS[type])} />
      <Column gap="none" grow>
        <Text strong={!read}>{title}</Text>
        {!!body && (
          <Text variant="caption" color="second" numberOfLines={brief ? 1 : undefined}>
            {body}
          </Text>
        )}
        <Text variant="caption" color="faint">
          {formatMoment(createdAt, language)}
        </Text>
      </Column>
      {!read && <View style={styles.unread} />}
    </Tap>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.md },
  unread: {
    width: 9,
    height: 9,
    marginTop: space.sm,
    borderRadius: 5,
    backgroundColor: colors.green,
  },
}))
