import type { ReactNode } from 'react'
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form'
import { Choices, type ChoicesProps } from './Choices'
import { TextField, type TextFieldProps } from './TextField'
import { Toggle } from './Toggle'

export interface Bound<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>
  name: Path<Input>
}

/** A `TextField` bound to a form. */
export function FormText<Input extends FieldValues, Output>(
  props: Bound<Input, Output> &
    TextFieldProps & { /** Rewrites the text as it is typed. */ tidy?: (typed: string) => string },
): ReactNode {
  const { control, name, tidy, onChangeText, ...rest } = props
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message ?? rest.error}
      onBlur={onBlur}
      onChangeText={(typed) => {
        onChange(tidy ? tidy(typed) : typed)
        onChangeText?.(typed)
      }}
    />
  )
}

/** `Choices` bound to a form. */
export function FormChoices<Input extends FieldValues, Output>(
  props: Bound<Input, Output> & Omit<ChoicesProps<string>, 'value' | 'onChange'>,
): ReactNode {
  const { control, name, ...rest } = props
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name })
  return <Choices {...rest} value={value} onChange={onChange} error={fieldState.error?.message} />
}

/** A `Toggle` bound to a form. */
export function FormToggle<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<Input, Output> & { label: string }): ReactNode {
  const { value, onChange } = useController({ control, name }).field
  return <Toggle label={label} value={!!value} onChange={onChange} />
}
