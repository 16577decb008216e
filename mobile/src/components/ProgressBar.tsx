import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, radius } from '../theme'

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactNode {
  const styles = useStyles()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 7,
    borderRadius: radius.capsule,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.capsule, backgroundColor: colors.emerald },
}))
