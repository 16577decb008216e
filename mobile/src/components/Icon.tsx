import Ionicons from '@expo/vector-icons/Ionicons'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme, type ColorName, type Tone } from '../theme'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />
})

interface IconSquareProps {
  name: IconName
  tone?: Tone
  size?: number
}

export function IconSquare({ name, tone = 'green', size = 36 }: IconSquareProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`]
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } })
