import type { ReactNode } from 'react'
import type { Change } from '../hooks/useChange'
import { useWords } from '../i18n'
import { confirm } from '../store/dialog'
import { Button } from './Button'

interface DangerLinkProps {
  label: string
  question: string
  consequence?: string
  change: Change
  onDone?: () => void
}

/** Cancels or deletes something, after asking. */
export function DangerLink({
  label,
  question,
  consequence,
  change,
  onDone,
}: DangerLinkProps): ReactNode {
  const { keep } = useWords('common')

  async function ask(): Promise<void> {
    if (
      await confirm({
        title: question,
        body: consequence,
        confirmLabel: label,
        cancelLabel: keep,
        danger: true,
      })
    )
      change.mutate(undefined, { onSuccess: onDone })
  }

  return <Button small variant="bareDanger" label={label} busy={change.isPending} onPress={ask} />
}
