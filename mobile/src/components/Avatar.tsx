import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, radius } from '../theme'
import { Text } from './Text'

/** A Thai name may open with a vowel that is written before its consonant. */
function initialOf(name: string): string {
  return ([...name.replace(/^[เแโใไ]/, '')][0] ?? '').toUpperCase()
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant={size > 48 ? 'subtitle' : size > 32 ? 'heading' : 'tag'}
        color="lime"
        maxFontSizeMultiplier={1.2}
      >
        {initialOf(name)}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.hero,
  },
}))
