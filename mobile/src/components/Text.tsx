import type { ReactNode } from 'react'
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native'
import { fonts, makeStyles, typeScale, type ColorName, type TypeVariant } from '../theme'

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant
  color?: ColorName
  strong?: boolean
  align?: 'center' | 'right'
  /** Takes the rest of its row, and wraps within it. */
  grow?: boolean
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  align,
  grow,
  style,
  ...rest
}: TextProps): ReactNode {
  const inks = useInks()
  return (
    <NativeText
      {...rest}
      style={[
        styles[variant],
        inks[color],
        strong && styles.strong,
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontFamily: fonts.strong },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
})

const useInks = makeStyles(
  ({ colors }) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      ColorName,
      TextStyle
    >,
)
