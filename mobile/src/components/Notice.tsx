import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space, type Tone } from '../theme'
import { Button, type ButtonProps } from './Button'
import { IconSquare, type IconName } from './Icon'
import { Column } from './Layout'
import { Text } from './Text'

export interface NoticeProps {
  icon: IconName
  title: string
  body?: string
  tone?: Tone
  action?: ButtonProps
}

/** Stands where content would: an empty list, a failure, a finished task. */
export function Notice({ icon, title, body, tone, action }: NoticeProps): ReactNode {
  return (
    <Column gap="sm" style={styles.notice}>
      <IconSquare name={icon} tone={tone} size={56} />
      <Text variant="heading" align="center" role="heading" aria-level={2} style={styles.apart}>
        {title}
      </Text>
      {!!body && (
        <Text color="second" align="center">
          {body}
        </Text>
      )}
      {action && <Button small {...action} style={styles.apart} />}
    </Column>
  )
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  apart: { marginTop: space.sm },
})
