import { formatPrice, formatQuantity, Tier, type DesignedIdea } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Card } from '../../components/Card'
import { Line } from '../../components/Line'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useWords } from '../../i18n'

export function CostSection({ idea: { cost, category } }: { idea: DesignedIdea }): ReactNode {
  const words = useWords('ideas')
  const { tiers } = useWords('common')
  const basis = category === 'house' ? words.houseCostBasis : words.spaceCostBasis
  return (
    <Section title={words.detail.cost}>
      <Card>
        {Tier.options.map((tier) => (
          <Line key={tier} label={tiers[tier]} value={formatPrice(cost.byTier[tier])} />
        ))}
        <Text variant="caption" color="faint">
          {basis(formatQuantity(cost.areaM2))}
        </Text>
      </Card>
    </Section>
  )
}
