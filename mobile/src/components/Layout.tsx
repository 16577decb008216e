import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { makeStyles, space, type Space } from '../theme'

interface ColumnProps extends ViewProps {
  gap?: Space | 'none'
  /** Takes the rest of its parent. */
  grow?: boolean
}

interface RowProps extends ColumnProps {
  /** Lines children up by their tops, in place of their middles. */
  top?: boolean
  between?: boolean
  wrap?: boolean
}

export function Column({ gap = 'md', grow, style, ...rest }: ColumnProps): ReactNode {
  return <View {...rest} style={[styles[gap], grow && styles.grow, style]} />
}

export function Row({ gap = 'sm', grow, top, between, wrap, style, ...rest }: RowProps): ReactNode {
  const options = [
    grow && styles.grow,
    top && styles.top,
    between && styles.between,
    wrap && styles.wrap,
  ]
  return <View {...rest} style={[styles.row, styles[gap], options, style]} />
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  top: { alignItems: 'flex-start' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  none: { gap: 0 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
})

const useStyles = makeStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.outline },
}))
