import type { ReactNode } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { showFieldErrors } from '../hooks/forms'
import type { Change } from '../hooks/useChange'
import { useOneAtATime } from '../hooks/useOneAtATime'
import { useWords } from '../i18n'
import { useOnline } from '../lib/connection'
import { toast } from '../lib/feedback'
import { Button } from './Button'
import { Text } from './Text'

export interface Submission<Input extends FieldValues, Output, Result> {
  form: UseFormReturn<Input, unknown, Output>
  change: Pick<Change, 'isPending'> & { mutateAsync: (values: Output) => Promise<Result> }
  /** "Save", unless given. */
  submitLabel?: string
  /** The toast after a success. "Saved", unless given. */
  doneMessage?: string
  /** Holds the button, as while a file uploads. */
  waiting?: boolean
  worksOffline?: boolean
}

/** Checks a form, sends it once, and puts a refusal's messages beside their fields. */
export function SubmitButton<Input extends FieldValues, Output, Result>(
  props: Submission<Input, Output, Result> & { onDone: (result: Result) => void },
): ReactNode {
  const { form, change, submitLabel, doneMessage, waiting, worksOffline, onDone } = props
  const words = useWords('common')
  const online = useOnline()

  function finish(result: Result): void {
    toast.done(doneMessage ?? words.saved)
    onDone(result)
  }

  const submit = useOneAtATime(
    form.handleSubmit(
      (values) => change.mutateAsync(values).then(finish, (error) => showFieldErrors(form, error)),
      () => toast.problem(words.checkForm),
    ),
  )
  const isCutOff = !online && !worksOffline
  return (
    <>
      {isCutOff && (
        <Text variant="caption" strong color="amber">
          {words.needsConnection}
        </Text>
      )}
      <Button
        label={submitLabel ?? words.save}
        busy={change.isPending}
        disabled={waiting || isCutOff}
        onPress={submit}
      />
    </>
  )
}
