import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { makeStyles, radius } from '../theme'
import { Text } from './Text'

export function CountBadge({
  count,
  style,
}: {
  count?: number
  style?: StyleProp<ViewStyle>
}): ReactNode {
  const styles = useStyles()
  if (!count) return null
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" color="onDanger" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.danger,
  },
}))
