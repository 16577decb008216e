import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Chip } from '../../components/Chip'
import { Rail } from '../../components/Rail'
import { useWords } from '../../i18n'

interface ViewChipsProps<T extends string> {
  labels: Record<T, string>
  value: T
  onChange: (value: T) => void
}

/** Which orders a list shows. */
export function ViewChips<T extends string>({
  labels,
  value,
  onChange,
}: ViewChipsProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={useWords('orders').title}>
      <Rail>
        {(Object.keys(labels) as T[]).map((name) => (
          <Chip
            key={name}
            radio
            label={labels[name]}
            chosen={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </Rail>
    </View>
  )
}
