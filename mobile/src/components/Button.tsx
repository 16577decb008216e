import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { makeStyles, space, useTheme, type ColorName } from '../theme'
import { Icon, type IconName } from './Icon'
import { Tap } from './Tap'
import { Text } from './Text'

const INKS = {
  filled: 'onMain',
  outlined: 'text',
  bare: 'green',
  danger: 'onDanger',
  bareDanger: 'red',
  lime: 'onLime',
  onHero: 'onHero',
} satisfies Record<string, ColorName>

export interface ButtonProps {
  label: string
  onPress: () => void
  /** What a screen reader says, where the label alone would be unclear. */
  spoken?: string
  variant?: keyof typeof INKS
  icon?: IconName
  small?: boolean
  busy?: boolean
  disabled?: boolean
  grow?: boolean
  /** Small, and one of up to four under a table's columns, so its label grows only a little. */
  tight?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    spoken,
    onPress,
    variant = 'filled',
    icon,
    small = props.tight,
    busy,
    disabled,
    grow,
    tight,
    style,
  } = props
  const styles = useStyles()
  const { colors } = useTheme()
  const ink = INKS[variant]
  return (
    <Tap
      label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        !small && styles.large,
        styles[variant],
        grow && styles.grow,
        tight && styles.tight,
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={small ? 17 : 20} color={ink} />}
        <Text
          variant={small ? 'body' : 'button'}
          strong
          color={ink}
          align="center"
          maxFontSizeMultiplier={tight ? 1.25 : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />
      )}
    </Tap>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    justifyContent: 'center',
    // A capsule on one line, and no blob on two.
    borderRadius: 28,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  large: { minHeight: 52 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  grow: { flex: 1 },
  tight: { flex: 1, paddingHorizontal: space.xs },
  onHero: { backgroundColor: colors.heroPanel },
  filled: { backgroundColor: colors.main },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.control },
  bare: { paddingHorizontal: space.sm },
  bareDanger: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
  lime: { backgroundColor: colors.lime },
}))
