import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { tick } from '../lib/feedback'
import { space } from '../theme'
import { Icon } from './Icon'
import { Tap } from './Tap'
import { Text } from './Text'

interface CheckboxProps {
  /** What a screen reader says. */
  label: string
  /** Shown beside the box. */
  text?: string
  checked: boolean
  onChange: (checked: boolean) => void
  disabled?: boolean
}

export function Checkbox({ label, text, checked, onChange, disabled }: CheckboxProps): ReactNode {
  function flip(): void {
    tick()
    onChange(!checked)
  }
  return (
    <Tap
      role="checkbox"
      label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={flip}
      style={[styles.row, !text && styles.alone]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        color={checked ? 'green' : 'control'}
      />
      {!!text && <Text style={styles.text}>{text}</Text>}
    </Tap>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  alone: { justifyContent: 'center' },
  text: { flexShrink: 1 },
})
