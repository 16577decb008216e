import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, useTheme, type Tone } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface TagProps {
  label: string
  tone?: Tone
  /** Stands in place of the dot. */
  icon?: IconName
}

export function Tag({ label, tone = 'grey', icon }: TagProps): ReactNode {
  const { colors } = useTheme()
  return (
    <View style={styles.hug}>
      <View style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon ? (
          <Icon name={icon} size={13} color={tone} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
        )}
        <Text variant="tag" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
})
