import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { Page } from '../../components/Page'
import { useWords } from '../../i18n'
import { openTab } from '../../navigation/hooks'

export function MissingScreen(): ReactNode {
  const words = useWords('common')
  return (
    <Page compact title={words.appName}>
      <Notice
        icon="compass-outline"
        tone="grey"
        title={words.missingTitle}
        body={words.missingBody}
        action={{ label: words.goHome, onPress: () => openTab('Home') }}
      />
    </Page>
  )
}
