import type { ReactNode } from 'react'
import { Column } from './Layout'
import { Text } from './Text'

/** Someone's own words under their label, among `Line`s. Nothing, if they wrote none. */
export function Passage({ label, text }: { label: string; text: string }): ReactNode {
  if (!text) return null
  return (
    <Column gap="none">
      <Text color="second">{label}</Text>
      <Text selectable>{text}</Text>
    </Column>
  )
}
