import type { ReactNode } from 'react'
import { useWords } from '../i18n'
import { Chip } from './Chip'
import { ChipCloud } from './Choices'
import { Rail } from './Rail'
import { useAtDesk } from './useRoom'

interface StatusFilterProps<T extends string> {
  statuses: Record<T, string>
  value: T | undefined
  onChange: (status: T | undefined) => void
}

export function StatusFilter<T extends string>({
  statuses,
  value,
  onChange,
}: StatusFilterProps<T>): ReactNode {
  const { all } = useWords('common')
  // At a desk there is room for every chip, and a mouse does not scroll sideways.
  const Chips = useAtDesk() ? ChipCloud : Rail
  return (
    <Chips>
      {[undefined, ...(Object.keys(statuses) as T[])].map((status) => (
        <Chip
          key={status ?? 'all'}
          radio
          label={status ? statuses[status] : all}
          chosen={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </Chips>
  )
}
