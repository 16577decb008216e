import { NotifyType, type Language } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Card } from '../../components/Card'
import { Choices } from '../../components/Choices'
import { Column } from '../../components/Layout'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useChangeProfile, useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { queryClient } from '../../lib/queryClient'
import { chooseLanguage, LANGUAGE_NAMES, usePreferences } from '../../store/preferences'

export function NotificationSwitches(): ReactNode {
  const words = useWords('account')
  const online = useOnline()
  const change = useChangeProfile()
  const shown = {
    ...useProfile().notifyPrefs,
    ...(change.isPending && change.variables.notifyPrefs),
  }
  return (
    <Section title={words.notifications.title}>
      <Card>
        <Column gap="none">
          {NotifyType.options.map((type) => (
            <Toggle
              key={type}
              label={words.me.notifyTypes[type]}
              value={shown[type]}
              disabled={!online}
              onChange={(on) => change.mutate({ notifyPrefs: { [type]: on } })}
            />
          ))}
        </Column>
        <Text variant="caption" color="faint">
          {words.me.alertsHint}
        </Text>
      </Card>
    </Section>
  )
}

export function DisplaySettings(): ReactNode {
  const { me: words } = useWords('account')
  const { language, appearance } = usePreferences()
  const online = useOnline()
  const change = useChangeProfile()

  function switchTo(chosen: Language): void {
    chooseLanguage(chosen)
    void queryClient.invalidateQueries()
    // The server writes e-mail in the profile's language.
    if (online) change.mutate({ language: chosen })
  }

  return (
    <Section title={words.display}>
      <Card>
        <Choices
          label={words.language}
          options={LANGUAGE_NAMES}
          value={language}
          onChange={switchTo}
        />
        <Choices
          label={words.appearance}
          options={words.appearances}
          value={appearance}
          onChange={(chosen) => usePreferences.setState({ appearance: chosen })}
        />
      </Card>
    </Section>
  )
}
