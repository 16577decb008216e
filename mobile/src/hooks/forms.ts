import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { messagesIn } from '@saoek/domain'
import { useRef } from 'react'
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  type UseFormSetError,
} from 'react-hook-form'
import type { z } from 'zod'
import { ApiFailure } from '../api/failure'
import { useLanguage, wordsNow } from '../i18n'
import { confirm } from '../store/dialog'

/** A form checked by the schema that the server uses, with messages in the reader's language. */
export function useCheckedForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const resolver = zodResolver(schema, messagesIn(useLanguage()))
  return useForm<Input, unknown, Output>({ resolver, defaultValues })
}

/** Puts each of a refusal's messages beside its field. */
export function showFieldErrors<Input extends FieldValues>(
  form: { setError: UseFormSetError<Input> },
  error: unknown,
): void {
  if (!(error instanceof ApiFailure)) return
  for (const [name, message] of Object.entries(error.fields))
    form.setError(name as Path<Input>, { message })
}

export function confirmDiscard(): Promise<boolean> {
  const { title, body, discard, stay } = wordsNow('common').leave
  return confirm({ title, body, confirmLabel: discard, cancelLabel: stay, danger: true })
}

/** Asks before a half-filled screen is left. Call the result once saved, to leave unasked. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation()
  const released = useRef(false)
  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })
  return () => {
    released.current = true
  }
}
