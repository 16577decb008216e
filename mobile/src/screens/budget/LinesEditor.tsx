'use no memo'
import { BudgetLineForm, type BudgetLine } from '@saoek/domain'
import { memo, type ReactNode } from 'react'
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import type { z } from 'zod'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { FieldRow } from '../../components/FieldRow'
import { FormText } from '../../components/FormFields'
import { RoundButton } from '../../components/RoundButton'
import { useWords } from '../../i18n'

type TypedLine = z.input<typeof BudgetLineForm>

export const BLANK_LINE: TypedLine = { name: '', qty: '1', unitPrice: '' }

const PricedLine = BudgetLineForm.omit({ name: true })

/** The lines whose numbers can be read so far. */
export function readableLines(lines: Partial<TypedLine>[] = []): Omit<BudgetLine, 'name'>[] {
  return lines.flatMap((line) => PricedLine.safeParse(line).data ?? [])
}

/** Edits the `lines` of the form that it stands in. */
export const LinesEditor = memo(function LinesEditor(): ReactNode {
  const words = useWords('budget')
  const { removeNamed } = useWords('common')
  const { control } = useFormContext<{ lines: TypedLine[] }>()
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' })
  const errors = useFormState({ control, name: 'lines' }).errors.lines
  const problem = errors?.message ?? errors?.root?.message
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FormText
            control={control}
            name={`lines.${index}.name`}
            label={words.lineName(index + 1)}
          />
          <FieldRow>
            <FormText
              control={control}
              name={`lines.${index}.qty`}
              label={words.qty}
              inputMode="decimal"
            />
            <FormText
              control={control}
              name={`lines.${index}.unitPrice`}
              label={words.unitPrice}
              suffix="฿"
              inputMode="decimal"
            />
          </FieldRow>
          <RoundButton
            variant="bare"
            icon="close"
            label={removeNamed(words.lineName(index + 1))}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </Card>
      ))}
      {!!problem && <Banner tone="red" message={problem} />}
      <Button
        small
        variant="outlined"
        icon="add"
        label={words.addLine}
        onPress={() => append(BLANK_LINE)}
      />
    </>
  )
})

const styles = StyleSheet.create({ remove: { position: 'absolute', top: -2, right: 2 } })
