import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, radius, space } from '../theme'
import { Tap } from './Tap'
import { Text } from './Text'

interface SegmentsProps<T extends string> {
  /** Each view's label, in order. */
  options: Record<T, string>
  value: T
  onChange: (value: T) => void
}

/** Switches between a few views of one thing. */
export function Segments<T extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<T>): ReactNode {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.track}>
      {(Object.keys(options) as T[]).map((option) => (
        <Tap
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text strong align="center" color={option === value ? 'onEmerald' : 'second'}>
            {options[option]}
          </Text>
        </Tap>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.bar,
    backgroundColor: colors.greyTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.bar,
  },
  chosen: { backgroundColor: colors.emerald },
}))
