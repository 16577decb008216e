import { formatMoment, groupDigits, type Redemption, type Reward } from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconSquare } from '../../components/Icon'
import { Photo } from '../../components/Photo'
import { RecordCard } from '../../components/RecordCard'
import { useLanguage, useWords } from '../../i18n'
import { radius } from '../../theme'

const SIDE = 64

interface RewardCardProps {
  reward: Reward
  note?: string
  trailing?: ReactNode
  onPress?: () => void
}

export function RewardCard({
  reward: { name, pictures, costPoints, stock, active },
  note,
  ...rest
}: RewardCardProps): ReactNode {
  const words = useWords('points')
  return (
    <RecordCard
      {...rest}
      leading={
        pictures[0] ? (
          <Photo picture={pictures[0]} width={SIDE} style={styles.picture} />
        ) : (
          <IconSquare name="gift-outline" size={SIDE} />
        )
      }
      title={name}
      lines={[
        words.points(groupDigits(costPoints)),
        stock ? (note ?? words.left(groupDigits(stock))) : words.soldOut,
      ]}
      tag={active ? undefined : { label: words.desk.hidden, tone: 'amber' }}
    />
  )
}

export function RedemptionCard({
  redemption,
  children,
}: {
  redemption: Redemption
  children?: ReactNode
}): ReactNode {
  const words = useWords('points')
  const { name, costPoints, status, createdAt } = redemption
  return (
    <RecordCard
      leading={<IconSquare name="gift-outline" size={44} />}
      title={name}
      lines={[words.points(groupDigits(costPoints)), formatMoment(createdAt, useLanguage())]}
      tag={{ label: words.statuses[status], tone: status === 'waiting' ? 'amber' : 'green' }}
    >
      {children}
    </RecordCard>
  )
}

const styles = StyleSheet.create({
  picture: { width: SIDE, height: SIDE, borderRadius: radius.tile },
})
