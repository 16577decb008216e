import { useEffect, useId, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useWords } from '../i18n'
import { useDialog } from '../store/dialog'
import { space } from '../theme'
import { Button } from './Button'
import { Card } from './Card'
import { Column } from './Layout'
import { Overlay } from './Overlay'
import { Text } from './Text'

/** Shows the question that `confirm` asked. */
export function DialogHost(): ReactNode {
  const id = useId()
  const words = useWords('common')
  const asked = useDialog((state) => (state.hosts.at(-1) === id ? state.asked : null))
  useEffect(() => {
    useDialog.setState(({ hosts }) => ({ hosts: [...hosts, id] }))
    return () => useDialog.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }))
  }, [id])
  if (!asked) return null
  return (
    <Overlay label={asked.title} onDismiss={() => asked.answer(false)} style={styles.centred}>
      <Card style={styles.dialog}>
        <Text variant="heading" role="heading">
          {asked.title}
        </Text>
        {!!asked.body && <Text color="second">{asked.body}</Text>}
        <Column gap="sm">
          <Button
            label={asked.confirmLabel}
            variant={asked.danger ? 'danger' : 'filled'}
            onPress={() => asked.answer(true)}
          />
          <Button
            label={asked.cancelLabel ?? words.cancel}
            variant="outlined"
            onPress={() => asked.answer(false)}
          />
        </Column>
      </Card>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center', paddingHorizontal: space.xl },
  dialog: { width: '100%', maxWidth: 380, padding: 20 },
})
