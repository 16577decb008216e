import type { ReactNode } from 'react'
import { useWords } from '../i18n'
import { Column } from './Layout'
import { Text } from './Text'

export interface LabelledProps {
  label: string
  hint?: string
  error?: string
  optional?: boolean
}

/** A control with its label above, and its hint or error below. */
export function Labelled({
  label,
  hint,
  error,
  optional,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  const words = useWords('common')
  return (
    <Column gap="xs">
      <Text variant="caption" strong color="second">
        {label}
        {optional && <Text variant="caption" color="faint">{` (${words.optional})`}</Text>}
      </Text>
      {children}
      {!!error && (
        <Text variant="caption" color="red" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="faint">
          {hint}
        </Text>
      )}
    </Column>
  )
}
