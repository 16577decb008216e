import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { IconSquare } from '../../components/Icon'
import { Row } from '../../components/Layout'
import { Text } from '../../components/Text'
import { useTileBasis } from '../../components/useRoom'
import { useWords } from '../../i18n'
import { openTab, useStack } from '../../navigation/hooks'
import { radius, space } from '../../theme'

const SHORTCUTS = [
  { name: 'ideas', icon: 'bulb-outline', tone: 'amber', screen: null },
  { name: 'expert', icon: 'chatbubbles-outline', tone: 'blue', screen: 'Consultations' },
  { name: 'design', icon: 'color-palette-outline', tone: 'red', screen: 'DesignRequests' },
  { name: 'budget', icon: 'calculator-outline', tone: 'green', screen: 'BudgetPlans' },
  { name: 'loan', icon: 'wallet-outline', tone: 'amber', screen: 'Loans' },
  { name: 'points', icon: 'gift-outline', tone: 'blue', screen: 'Points' },
] as const

export function Shortcuts(): ReactNode {
  const { tiles } = useWords('account').home
  const { navigate } = useStack()
  const flexBasis = useTileBasis()
  return (
    <Row wrap style={styles.grid}>
      {SHORTCUTS.map(({ name, icon, tone, screen }) => (
        <Card
          key={name}
          onPress={() => (screen ? navigate(screen) : openTab('Ideas'))}
          style={[styles.tile, { flexBasis }]}
        >
          <IconSquare name={icon} tone={tone} size={44} />
          <Text variant="caption" strong align="center">
            {tiles[name]}
          </Text>
        </Card>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: radius.tile,
  },
})
