import type { ReactNode } from 'react'
import { useWords } from '../i18n'
import { Chip } from './Chip'
import { Rail } from './Rail'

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
  return (
    <Rail>
      {[undefined, ...(Object.keys(statuses) as T[])].map((status) => (
        <Chip
          key={status ?? 'all'}
          radio
          label={status ? statuses[status] : all}
          chosen={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </Rail>
  )
}
