import type { StoredFile } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import type { Bound } from './FormFields'
import { UploadField, type UploadFieldProps } from './UploadField'

interface FormUploadsProps extends Omit<UploadFieldProps, 'files' | 'onChange'> {
  initial?: StoredFile[]
  onChange?: (files: StoredFile[]) => void
}

/** An `UploadField` bound to a form's list of file ids. */
export function FormUploads<Input extends FieldValues, Output>({
  control,
  name,
  initial = [],
  onChange,
  ...rest
}: Bound<Input, Output> & FormUploadsProps): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const [files, setFiles] = useState(initial)

  function change(now: StoredFile[]): void {
    setFiles(now)
    field.onChange(now.map(({ id }) => id))
    onChange?.(now)
  }

  return <UploadField {...rest} files={files} onChange={change} error={fieldState.error?.message} />
}
