import type { ReactNode } from 'react'
import type { IconName } from '../../components/Icon'
import { Menu, MenuRow } from '../../components/Menu'
import { Page } from '../../components/Page'
import { Section } from '../../components/Section'
import { useProfile } from '../../hooks/profile'
import { useWords, type Words } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import type { Tone } from '../../theme'
import { AdvisorDesk } from '../chat/AdvisorDesk'
import { DesignerDesk } from '../design/DesignerDesk'

type Tool = keyof Words<'workbench'>['tools']

const GROUPS: { name: 'queues' | 'editors'; tone: Tone; tools: [Tool, IconName][] }[] = [
  {
    name: 'queues',
    tone: 'green',
    tools: [
      ['OpsOrders', 'cube-outline'],
      ['OpsJobs', 'hammer-outline'],
      ['OpsLoans', 'wallet-outline'],
      ['OpsRedemptions', 'ribbon-outline'],
    ],
  },
  {
    name: 'editors',
    tone: 'blue',
    tools: [
      ['OpsCatalogue', 'storefront-outline'],
      ['OpsIdeas', 'bulb-outline'],
      ['OpsRewards', 'gift-outline'],
      ['OpsDelivery', 'car-outline'],
      ['OpsRates', 'calculator-outline'],
      ['OpsPromotion', 'megaphone-outline'],
    ],
  },
]

function OpsDesk({ title }: { title: string }): ReactNode {
  const words = useWords('workbench')
  const { navigate } = useStack()
  return (
    <Page title={title} caption={words.caption} captionIcon="briefcase-outline">
      {GROUPS.map(({ name, tone, tools }) => (
        <Section key={name} title={words[name]}>
          <Menu>
            {tools.map(([tool, icon]) => (
              <MenuRow
                key={tool}
                {...words.tools[tool]}
                icon={icon}
                tone={tone}
                onPress={() => navigate(tool)}
              />
            ))}
          </Menu>
        </Section>
      ))}
    </Page>
  )
}

const DESKS = { advisor: AdvisorDesk, designer: DesignerDesk, ops: OpsDesk, homeowner: null }

export function WorkbenchScreen(): ReactNode {
  const { tabs } = useWords('common')
  const Desk = DESKS[useProfile().role]
  return Desk && <Desk title={tabs.Workbench} />
}
