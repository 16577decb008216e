import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from './Button'
import { Row } from './Layout'

/** A footer's main button with a lesser one beside it, or above it when text is large. */
export function ButtonPair({ lesser, main }: Record<'lesser' | 'main', ButtonProps>): ReactNode {
  return (
    <Row wrap>
      <Button variant="outlined" {...lesser} style={styles.lesser} />
      <Button {...main} style={styles.main} />
    </Row>
  )
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1 }, main: { flexGrow: 99 } })
