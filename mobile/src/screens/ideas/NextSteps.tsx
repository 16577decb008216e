import { getIdeaPdf, type Idea } from '@saoek/domain'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { addressOf } from '../../api/client'
import { Menu, MenuRow } from '../../components/Menu'
import { Section } from '../../components/Section'
import { useDownload } from '../../hooks/useDownload'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'

export function NextSteps({
  idea: { id, title, category, cost, areaM2 },
}: {
  idea: Idea
}): ReactNode {
  const { detail: words } = useWords('ideas')
  const { navigate } = useStack()
  const download = useDownload()
  const jobType = cost?.jobType ?? (category === 'house' ? 'new_build' : 'renovation')
  return (
    <Section title={words.next}>
      <Menu>
        <MenuRow
          icon="calculator-outline"
          label={words.estimate}
          hint={words.estimateHint}
          onPress={() =>
            navigate('NewBudgetPlan', {
              name: title,
              jobType,
              areaM2: String(cost?.areaM2 ?? areaM2 ?? ''),
            })
          }
        />
        <MenuRow
          icon="color-palette-outline"
          tone="amber"
          label={words.customise}
          hint={words.customiseHint}
          onPress={() => navigate('NewDesignRequest', { ideaId: id })}
        />
        <MenuRow
          icon="document-text-outline"
          tone="blue"
          label={words.pdf}
          hint={words.pdfHint}
          trailing={download.isPending && <ActivityIndicator aria-label={words.pdf} />}
          onPress={() =>
            download.mutate({
              address: addressOf(getIdeaPdf, { params: { id } }),
              name: `${title}.pdf`,
            })
          }
        />
      </Menu>
    </Section>
  )
}
