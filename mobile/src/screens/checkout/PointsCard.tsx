import { formatPrice, groupDigits } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Card } from '../../components/Card'
import { Column } from '../../components/Layout'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useWords } from '../../i18n'
import { PointsSlider } from './PointsSlider'

interface PointsCardProps {
  balance: number
  most: number
  points: number
  typed: string
  error?: string
  onType: (typed: string) => void
}

export function PointsCard({
  balance,
  most,
  points,
  typed,
  error,
  onType,
}: PointsCardProps): ReactNode {
  const { points: words } = useWords('checkout')
  const choose = (chosen: number): void => onType(String(chosen))
  return (
    <Section title={words.title} action={{ label: words.useMost, onPress: () => choose(most) }}>
      <Card>
        <Column gap="none">
          <Text strong>{words.cap(groupDigits(balance), groupDigits(most))}</Text>
          <Text variant="caption" color="second">
            {words.rule}
          </Text>
          <PointsSlider label={words.slider} value={points} most={most} onChange={choose} />
          <TextField
            label={words.use}
            inputMode="numeric"
            placeholder="0"
            selectTextOnFocus
            value={typed}
            error={error}
            onChangeText={onType}
            suffix={
              points > 0 && (
                <Text strong color="green">
                  {formatPrice(-points)}
                </Text>
              )
            }
          />
        </Column>
      </Card>
    </Section>
  )
}
