import { deleteMe, exportMyData } from '@saoek/domain'
import type { ReactNode } from 'react'
import { addressOf, call } from '../../api/client'
import { Menu, MenuRow } from '../../components/Menu'
import { Section } from '../../components/Section'
import { leaveAccount } from '../../hooks/signIn'
import { useChange } from '../../hooks/useChange'
import { useDownload } from '../../hooks/useDownload'
import { useWords } from '../../i18n'
import { confirm } from '../../store/dialog'
import { unsentNow } from '../../store/unsent'

export function AccountActions(): ReactNode {
  const { me: words } = useWords('account')
  const download = useDownload()
  const deletion = useChange(() => call(deleteMe).then(leaveAccount))

  async function signOut(): Promise<void> {
    const { plans, messages } = unsentNow()
    const question = {
      title: words.unsentTitle,
      body: words.unsentBody(plans.length, messages.length),
      confirmLabel: words.signOut,
      danger: true,
    }
    if (plans.length + messages.length === 0 || (await confirm(question))) await leaveAccount()
  }

  async function deleteAccount(): Promise<void> {
    if (
      await confirm({
        title: words.deleteTitle,
        body: words.deleteBody,
        confirmLabel: words.deleteAccount,
        danger: true,
      })
    )
      deletion.mutate()
  }

  return (
    <Section title={words.account}>
      <Menu>
        <MenuRow
          icon="download-outline"
          tone="grey"
          label={words.download}
          onPress={() =>
            download.mutate({ address: addressOf(exportMyData), name: 'saoek-my-data.json' })
          }
        />
        <MenuRow icon="log-out-outline" tone="grey" label={words.signOut} onPress={signOut} />
        <MenuRow
          icon="trash-outline"
          tone="red"
          label={words.deleteAccount}
          onPress={deleteAccount}
        />
      </Menu>
    </Section>
  )
}
