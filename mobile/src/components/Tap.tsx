import type { ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { spaceKeyProps } from '../lib/browserAccess'
import { TARGET } from '../theme'

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. Without it, the text inside is read. */
  label?: string
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** Anything that can be pressed: large enough for a thumb, and it shows the press. */
export function Tap({ label, style, disabled, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...rest}
      {...(!disabled && spaceKeyProps(rest))}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.45 },
})
