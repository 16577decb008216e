import { ThreadTopic, type Thread } from '@saoek/domain'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { Menu, MenuRow } from '../../components/Menu'
import { Sheet } from '../../components/Sheet'
import { SheetButton } from '../../components/SheetButton'
import { useStartThread } from '../../hooks/threads'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { useStack } from '../../navigation/hooks'
import { useTheme } from '../../theme'
import { TOPIC_ICONS } from './ThreadCard'

function TopicSheet({ onClose }: { onClose: () => void }): ReactNode {
  const words = useWords('chat')
  const { navigate } = useStack()
  const { loading } = useWords('common')
  const { colors } = useTheme()
  const start = useStartThread()

  function open({ id }: Thread): void {
    onClose()
    navigate('Chat', { id })
  }

  return (
    <Sheet title={words.pickTopic} onClose={onClose}>
      <Menu>
        {ThreadTopic.options.map((topic) => (
          <MenuRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            tone="blue"
            label={words.topics[topic]}
            hint={words.topicHints[topic]}
            trailing={
              start.isPending &&
              start.variables === topic && (
                <ActivityIndicator aria-label={loading} color={colors.green} />
              )
            }
            onPress={() => start.isPending || start.mutate(topic, { onSuccess: open })}
          />
        ))}
      </Menu>
    </Sheet>
  )
}

export function StartConsultation({ label }: { label: string }): ReactNode {
  return (
    <SheetButton
      icon="add"
      label={label}
      disabled={!useOnline()}
      sheet={(close) => <TopicSheet onClose={close} />}
    />
  )
}
