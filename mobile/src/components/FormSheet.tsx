'use no memo'
import type { ReactNode } from 'react'
import { useFormState, type FieldValues } from 'react-hook-form'
import { Sheet } from './Sheet'
import { SubmitButton, type Submission } from './SubmitButton'

interface FormSheetProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/** A short form in a sheet, which closes once it is saved. */
export function FormSheet<Input extends FieldValues, Output, Result>(
  props: FormSheetProps & Submission<Input, Output, Result>,
): ReactNode {
  const { isDirty } = useFormState({ control: props.form.control })
  return (
    <Sheet
      {...props}
      unsaved={isDirty}
      footer={<SubmitButton {...props} onDone={props.onClose} />}
    />
  )
}
