import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { makeStyles, radius, space } from '../theme'
import { Tap } from './Tap'

interface CardProps {
  children: ReactNode
  /** No padding, for a picture or rows that reach the edges. */
  flush?: boolean
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void
  label?: string
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Card({ flush, onPress, label, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles()
  const look = [styles.card, flush ? styles.flush : styles.padded, style]
  return onPress ? (
    <Tap {...rest} label={label} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  )
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: shadows.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
}))
