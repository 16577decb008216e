import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, useTheme, type Tone } from '../theme'
import { Button, type ButtonProps } from './Button'
import { Icon, type IconName } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

const ICONS: Record<Tone, IconName> = {
  green: 'checkmark-circle-outline',
  red: 'alert-circle-outline',
  amber: 'warning-outline',
  blue: 'information-circle-outline',
  grey: 'information-circle-outline',
}

interface BannerProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  action?: ButtonProps
}

/** A note, warning or error within a page. */
export function Banner({ message, title, tone = 'blue', icon, action }: BannerProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`]
  return (
    <Row
      top
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? ICONS[tone]} size={18} color={tone} />
      </View>
      <Column gap="xs" grow>
        {!!title && (
          <Text strong color={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {action && <Button small variant="outlined" {...action} style={styles.action} />}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.tile },
  icon: { paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
})
