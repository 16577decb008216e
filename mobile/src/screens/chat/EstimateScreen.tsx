'use no memo'
import { EstimateForm, formatBaht, totalOfLines } from '@saoek/domain'
import { randomUUID } from 'expo-crypto'
import { useState, type ReactNode } from 'react'
import { FormProvider, useWatch } from 'react-hook-form'
import { FormPage } from '../../components/FormPage'
import { Line } from '../../components/Line'
import { useCheckedForm } from '../../hooks/forms'
import { usePostEstimate } from '../../hooks/messages'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { BLANK_LINE, LinesEditor, readableLines } from '../budget/LinesEditor'

export function EstimateScreen({ route }: RouteProps<'Estimate'>): ReactNode {
  const { desk: words, kinds } = useWords('chat')
  const { total } = useWords('budget')
  const [clientId] = useState(() => randomUUID())
  const form = useCheckedForm(EstimateForm, { clientId, lines: [BLANK_LINE] })
  const lines = readableLines(useWatch({ control: form.control, name: 'lines' }))
  return (
    <FormProvider {...form}>
      <FormPage
        title={kinds.estimate}
        form={form}
        change={usePostEstimate(route.params.id)}
        submitLabel={words.post}
        doneMessage={words.posted}
        footer={<Line total label={total} value={formatBaht(totalOfLines(lines))} color="green" />}
      >
        <LinesEditor />
      </FormPage>
    </FormProvider>
  )
}
