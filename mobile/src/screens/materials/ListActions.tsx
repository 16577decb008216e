import { getIdeaMaterialsFile, getMaterialListFile, isCounted } from '@saoek/domain'
import type { ReactNode } from 'react'
import { addressOf } from '../../api/client'
import { DangerLink } from '../../components/DangerLink'
import { Menu, MenuRow } from '../../components/Menu'
import { Section } from '../../components/Section'
import { saveLinesAsBudget } from '../../hooks/budget'
import { useDeleteMaterialList, type Materials } from '../../hooks/materials'
import { useDownload } from '../../hooks/useDownload'
import { useWords } from '../../i18n'
import { toast } from '../../lib/feedback'
import { useStack } from '../../navigation/hooks'

export function ListActions({ materials }: { materials: Materials }): ReactNode {
  const {
    source: { kind, id },
    sheet,
    selection: { tier, chosen, skipped },
    priced,
    reselect,
  } = materials
  const words = useWords('materials')
  const { undo } = useWords('common')
  const stack = useStack()
  const download = useDownload()
  const remove = useDeleteMaterialList(id)

  function share(format: 'pdf' | 'csv'): void {
    const query = { format, selection: JSON.stringify({ tier, chosen, skipped }) }
    download.mutate({
      address: addressOf(kind === 'list' ? getMaterialListFile : getIdeaMaterialsFile, {
        params: { id },
        query,
      }),
      name: `${sheet.name}.${format}`,
    })
  }

  function saveAsBudget(): void {
    const lines = priced.lines
      .filter(isCounted)
      .map(({ name, qty, unitPrice }) => ({ name, qty, unitPrice: unitPrice ?? '0.00' }))
    saveLinesAsBudget(words.budgetName(sheet.name), lines)
  }

  function reset(): void {
    reselect(() => ({ chosen: {}, kept: {}, skipped: [] }))
    toast.note(words.wasReset, {
      label: undo,
      onPress: () => reselect(() => ({ chosen, skipped })),
    })
  }

  return (
    <Section title={words.use}>
      <Menu>
        {priced.lines.some(isCounted) && (
          <MenuRow icon="calculator-outline" label={words.asBudget} onPress={saveAsBudget} />
        )}
        <MenuRow icon="document-text-outline" label={words.sharePdf} onPress={() => share('pdf')} />
        <MenuRow icon="grid-outline" label={words.shareCsv} onPress={() => share('csv')} />
        {skipped.length + Object.keys(chosen).length > 0 && (
          <MenuRow icon="arrow-undo-outline" tone="grey" label={words.reset} onPress={reset} />
        )}
      </Menu>
      {kind === 'list' && (
        <DangerLink
          label={words.deleteList}
          question={words.deleteQuestion}
          change={remove}
          onDone={() => stack.goBack()}
        />
      )}
    </Section>
  )
}
