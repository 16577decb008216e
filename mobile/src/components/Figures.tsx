import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { makeStyles, radius, space } from '../theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export interface Figure {
  icon: IconName
  value: string
  label: string
}

/** Key facts as tiles, three to a row on a phone. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles()
  const minWidth = 72 * useWindowDimensions().fontScale
  return (
    <View style={styles.grid}>
      {figures.map(({ icon, value, label }) => (
        <View key={label} accessible style={[styles.tile, { minWidth }]}>
          <Icon name={icon} size={18} color="green" />
          <Text variant="heading" style={styles.value}>
            {value}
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
    flexBasis: '28%',
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  value: { marginTop: space.xs },
}))
