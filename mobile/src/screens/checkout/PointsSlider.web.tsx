import type { ReactNode } from 'react'
import { TARGET, useTheme } from '../../theme'
import type { PointsSliderProps } from './PointsSlider'

/** The library's web slider takes no keyboard, and the browser's own does. */
export function PointsSlider({ label, value, most, onChange }: PointsSliderProps): ReactNode {
  const { colors, scheme } = useTheme()
  return (
    <input
      type="range"
      aria-label={label}
      min={0}
      max={most}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: TARGET, margin: 0, accentColor: colors.green, colorScheme: scheme }}
    />
  )
}
