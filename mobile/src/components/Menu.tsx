import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space, type Tone } from '../theme'
import { Card } from './Card'
import { Icon, IconSquare, type IconName } from './Icon'
import { Column, Divider } from './Layout'
import { Tap } from './Tap'
import { Text } from './Text'

/** Rows that share a card, with a line between them. */
export function Menu({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  )
}

interface MenuRowProps {
  icon: IconName
  label: string
  hint?: string
  tone?: Tone
  trailing?: ReactNode
  onPress: () => void
}

export function MenuRow({ icon, label, hint, tone, trailing, onPress }: MenuRowProps): ReactNode {
  return (
    <Tap onPress={() => onPress()} style={styles.row}>
      <IconSquare name={icon} tone={tone} />
      <Column gap="none" grow>
        <Text strong color={tone === 'red' ? 'red' : 'text'}>
          {label}
        </Text>
        {!!hint && (
          <Text variant="caption" color="second">
            {hint}
          </Text>
        )}
      </Column>
      {trailing}
      <Icon name="chevron-forward" size={18} color="faint" />
    </Tap>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
})
