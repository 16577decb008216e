import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, radius, space } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { useTileBasis } from './useRoom'

export interface Figure {
  icon: IconName
  /** A number, then any unit after a space. */
  value: string
  label: string
}

const UNIT = / \D+$/

/** Key facts as tiles, three to a row on a phone. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles()
  const flexBasis = useTileBasis()
  if (figures.length === 0) return null
  return (
    <View style={styles.grid}>
      {figures.map(({ icon, value, label }) => (
        <View key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Icon name={icon} size={18} color="green" />
          <Text variant="heading" style={styles.value}>
            {value.replace(UNIT, '')}
            <Text variant="caption">{UNIT.exec(value)?.[0]}</Text>
          </Text>
          <Text variant="caption" color="second">
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: space.md,
    paddingHorizontal: 10,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  value: { marginTop: space.xs },
}))
