import Slider from '@react-native-community/slider'
import type { ReactNode } from 'react'
import { TARGET, useTheme } from '../../theme'

export interface PointsSliderProps {
  label: string
  value: number
  most: number
  onChange: (points: number) => void
}

export function PointsSlider({ label, value, most, onChange }: PointsSliderProps): ReactNode {
  const { colors } = useTheme()
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      maximumValue={most}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.green}
      maximumTrackTintColor={colors.control}
      thumbTintColor={colors.green}
      style={{ height: TARGET }}
    />
  )
}
