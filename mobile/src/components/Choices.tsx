import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../theme'
import { Chip } from './Chip'
import { Labelled, type LabelledProps } from './Labelled'

export interface ChoicesProps<T extends string> extends LabelledProps {
  /** Each choice's label, in order. */
  options: Partial<Record<T, string>>
  value: T | null | undefined
  onChange: (value: T) => void
}

/** Chips that wrap onto as many lines as they need. */
export function ChipCloud({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.cloud}>{children}</View>
}

/** One of a few, as labelled chips. */
export function Choices<T extends string>({
  options,
  value,
  onChange,
  ...labelled
}: ChoicesProps<T>): ReactNode {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} style={styles.cloud}>
        {(Object.entries(options) as [T, string][]).map(([option, label]) => (
          <Chip
            key={option}
            radio
            label={label}
            chosen={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
})
