import type { ReactNode } from 'react'
import { View } from 'react-native'
import { tick } from '../lib/feedback'
import { makeStyles, radius, space } from '../theme'
import { Column } from './Layout'
import { Tap } from './Tap'
import { Text } from './Text'

interface ToggleProps {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** A switch whose whole row is its target. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles()
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        tick()
        onChange(!value)
      }}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="caption" color="second">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: radius.capsule, backgroundColor: colors.control },
  on: { alignItems: 'flex-end', backgroundColor: colors.green },
  thumb: { width: 22, height: 22, borderRadius: radius.capsule, backgroundColor: colors.card },
}))
