import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../theme'
import { Button, type ButtonProps } from './Button'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface SectionProps {
  title: string
  count?: number
  /** A link at the right of the title. */
  action?: ButtonProps
  children?: ReactNode
}

export function Section({ title, count, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
          {count !== undefined && <Text color="faint">{`  ${count}`}</Text>}
        </Text>
        {action && <Button small variant="bare" {...action} style={styles.link} />}
      </Row>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  link: { marginVertical: -space.sm, marginRight: -space.sm },
})
