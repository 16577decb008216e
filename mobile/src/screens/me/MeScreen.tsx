import { formatPhone, groupDigits } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { Menu, MenuRow } from '../../components/Menu'
import { Page } from '../../components/Page'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { VERSION } from '../../lib/release'
import { useStack } from '../../navigation/hooks'
import { AccountActions } from './AccountActions'
import { DisplaySettings, NotificationSwitches } from './Settings'

export function MeScreen(): ReactNode {
  const { me: words } = useWords('account')
  const { tabs } = useWords('common')
  const profile = useProfile()
  const { navigate } = useStack()
  return (
    <Page title={tabs.Me}>
      <Card label={words.editProfile} onPress={() => navigate('EditProfile')}>
        <Row gap="md">
          <Avatar name={profile.displayName} size={56} />
          <Column gap="none" grow>
            <Text variant="heading">{profile.displayName}</Text>
            <Text
              variant="caption"
              color="second"
            >{`${words.roles[profile.role]} · ${formatPhone(profile.phone)}`}</Text>
          </Column>
          <Icon name="create-outline" color="second" />
        </Row>
      </Card>
      <Section title={words.myHome}>
        <Menu>
          <MenuRow
            icon="heart-outline"
            label={words.savedIdeas}
            onPress={() => navigate('SavedIdeas')}
          />
          <MenuRow
            icon="list-outline"
            label={words.materialLists}
            onPress={() => navigate('MaterialLists')}
          />
          <MenuRow
            icon="calculator-outline"
            label={words.budgetPlans}
            onPress={() => navigate('BudgetPlans')}
          />
        </Menu>
      </Section>
      <Section title={words.shopping}>
        <Menu>
          <MenuRow
            icon="receipt-outline"
            tone="blue"
            label={words.orders}
            onPress={() => navigate('Orders')}
          />
          <MenuRow
            icon="location-outline"
            tone="blue"
            label={words.addresses}
            onPress={() => navigate('Addresses')}
          />
          <MenuRow
            icon="gift-outline"
            tone="blue"
            label={words.points}
            trailing={<Text color="second">{groupDigits(profile.pointsBalance)}</Text>}
            onPress={() => navigate('Points')}
          />
        </Menu>
      </Section>
      <NotificationSwitches />
      <DisplaySettings />
      <AccountActions />
      <Text variant="caption" color="faint" align="center">
        {words.version(VERSION)}
      </Text>
    </Page>
  )
}
