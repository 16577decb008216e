import type { Thread } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { PageFrame } from '../../components/PageFrame'
import { RoundButton } from '../../components/RoundButton'
import { useProfile } from '../../hooks/profile'
import { useCloseThread, useTakeThread, useThread } from '../../hooks/threads'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import type { RouteProps } from '../../navigation/routes'
import { confirm } from '../../store/dialog'
import { MessageInput } from './MessageInput'
import { StartConsultation } from './StartConsultation'
import { useThreadTitle } from './ThreadCard'
import { Transcript } from './Transcript'

function AdvisorActions({ id }: { id: string }): ReactNode {
  const { desk: words } = useWords('chat')
  const { navigate } = useStack()
  const closing = useCloseThread(id)

  async function close(): Promise<void> {
    if (
      await confirm({ title: words.closeTitle, body: words.closeBody, confirmLabel: words.close })
    )
      closing.mutate()
  }

  return (
    <>
      <RoundButton
        icon="calculator-outline"
        label={words.estimate}
        onPress={() => navigate('Estimate', { id })}
      />
      <RoundButton icon="checkmark-done" label={words.close} onPress={close} />
    </>
  )
}

function Reply({ thread: { id, status, advisorId, userId } }: { thread: Thread }): ReactNode {
  const words = useWords('chat')
  const profile = useProfile()
  const taking = useTakeThread(id)
  if (status === 'closed')
    return (
      <>
        <Banner tone="grey" message={words.closedNote} />
        {userId === profile.id && <StartConsultation label={words.startAnother} />}
      </>
    )
  if (!advisorId && userId !== profile.id)
    return (
      <Button label={words.desk.take} busy={taking.isPending} onPress={() => taking.mutate()} />
    )
  return (
    <>
      {!advisorId && <Banner icon="time-outline" message={words.replySoon} />}
      <MessageInput threadId={id} />
    </>
  )
}

export function ChatScreen({ route }: RouteProps<'Chat'>): ReactNode {
  const { id } = route.params
  const query = useThread(id)
  const thread = query.data
  const advising = thread?.advisorId === useProfile().id && thread.status === 'open'
  return (
    <PageFrame
      compact
      title={useThreadTitle(thread)}
      actions={advising && <AdvisorActions id={id} />}
      footer={thread && <Reply thread={thread} />}
    >
      <Transcript threadId={id} thread={query} />
    </PageFrame>
  )
}
