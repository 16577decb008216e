import type { ReactNode } from 'react'
import { makeStyles, radius, TARGET, type ColorName } from '../theme'
import { CountBadge } from './CountBadge'
import { Icon, type IconName } from './Icon'
import { Tap, type TapProps } from './Tap'

const INKS = {
  outlined: 'text',
  bare: 'second',
  filled: 'onMain',
  onHero: 'onHero',
  onPhoto: 'onHero',
} satisfies Record<string, ColorName>

interface RoundButtonProps extends TapProps {
  icon: IconName
  label: string
  variant?: keyof typeof INKS
  color?: ColorName
  /** A count on its shoulder, such as unread messages. */
  badge?: number
}

export function RoundButton({
  icon,
  label,
  variant = 'outlined',
  color,
  badge,
  style,
  ...rest
}: RoundButtonProps): ReactNode {
  const styles = useStyles()
  return (
    <Tap
      {...rest}
      label={badge ? `${label}, ${badge}` : label}
      style={[styles.round, styles[variant], style]}
    >
      <Icon name={icon} size={21} color={color ?? INKS[variant]} />
      <CountBadge count={badge} style={styles.badge} />
    </Tap>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  bare: {},
  filled: { backgroundColor: colors.main },
  onHero: { backgroundColor: colors.heroPanel },
  onPhoto: { backgroundColor: colors.overPhoto },
  badge: { position: 'absolute', top: -3, right: -3 },
}))
