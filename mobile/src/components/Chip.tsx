import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useWords } from '../i18n'
import { makeStyles, radius } from '../theme'
import { Icon, type IconName } from './Icon'
import { Tap } from './Tap'
import { Text } from './Text'

interface ChipProps {
  label: string
  onPress: () => void
  /** Given, the chip is a checkbox or a `radio`. Left out, it is a plain button. */
  chosen?: boolean
  radio?: boolean
  count?: number
  icon?: IconName
  /** An applied filter, which a press takes away. */
  removable?: boolean
  disabled?: boolean
}

export function Chip({
  label,
  onPress,
  chosen,
  radio,
  count,
  icon,
  removable,
  disabled,
}: ChipProps): ReactNode {
  const styles = useStyles()
  const words = useWords('common')
  const ink = chosen ? 'page' : removable ? 'green' : 'text'
  return (
    <Tap
      role={chosen === undefined ? 'button' : radio ? 'radio' : 'checkbox'}
      aria-checked={chosen}
      label={removable ? words.removeNamed(label) : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, chosen && styles.chosen, removable && styles.removable]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="caption" strong color={ink} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="tag" color="second" style={styles.count}>
            {count}
          </Text>
        )}
        {removable && <Icon name="close" size={15} color={ink} />}
      </View>
    </Tap>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: colors.skeleton,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  // On a ground of its own, or it would run on from a label that ends in a number.
  count: {
    marginRight: -6,
    paddingHorizontal: 6,
    borderRadius: radius.tile,
    overflow: 'hidden',
    backgroundColor: colors.greyTint,
  },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
  removable: { backgroundColor: colors.greenTint, borderColor: colors.greenTint },
}))
