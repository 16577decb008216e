import { formatMoment, groupDigits, type PointsEntry, type Reward } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { IconSquare } from '../../components/Icon'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { RecordCard } from '../../components/RecordCard'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { Text } from '../../components/Text'
import { useProfile } from '../../hooks/profile'
import { usePointsHistory, useRedeem, useRedemptions, useRewards } from '../../hooks/rewards'
import { useLanguage, useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { toast } from '../../lib/feedback'
import { useStack } from '../../navigation/hooks'
import { confirm } from '../../store/dialog'
import { RedemptionCard, RewardCard } from './RewardCards'

interface PointsPage {
  title: string
  header: ReactNode
}

export function RewardList(page: PointsPage): ReactNode {
  const words = useWords('points')
  const { pointsBalance } = useProfile()
  const online = useOnline()
  const redemption = useRedeem()

  async function redeem({ id, name, costPoints }: Reward): Promise<void> {
    if (redemption.isPending) return
    const body = words.redeemBody(groupDigits(costPoints), groupDigits(pointsBalance - costPoints))
    if (await confirm({ title: words.redeemTitle(name), body, confirmLabel: words.redeem }))
      redemption.mutate(id, { onSuccess: () => toast.done(words.redeemed) })
  }

  return (
    <ListPage
      {...page}
      query={useRewards('offered')}
      empty={<Notice icon="gift-outline" title={words.noRewards} body={words.noRewardsBody} />}
      skeleton={<RecordsSkeleton square={64} />}
      renderItem={(reward) => {
        const short = reward.costPoints - pointsBalance
        const button = (
          <Button
            small
            variant="outlined"
            label={words.redeem}
            spoken={`${words.redeem} ${reward.name}`}
            busy={redemption.isPending && redemption.variables === reward.id}
            disabled={!online || short > 0 || reward.stock === 0}
            onPress={() => redeem(reward)}
          />
        )
        return (
          <RewardCard
            reward={reward}
            note={short > 0 ? words.short(groupDigits(short)) : undefined}
            trailing={button}
          />
        )
      }}
    />
  )
}

function EntryCard({
  entry: { delta, reason, refId, createdAt },
}: {
  entry: PointsEntry
}): ReactNode {
  const { navigate } = useStack()
  const gained = delta > 0
  return (
    <RecordCard
      leading={
        <IconSquare
          name={gained ? 'trending-up' : 'trending-down'}
          tone={gained ? 'green' : 'grey'}
        />
      }
      title={useWords('points').reasons[reason]}
      lines={[formatMoment(createdAt, useLanguage())]}
      trailing={
        <Text
          variant="heading"
          color={gained ? 'green' : 'second'}
        >{`${gained ? '+' : '−'}${groupDigits(Math.abs(delta))}`}</Text>
      }
      onPress={reason === 'redeem_reward' ? undefined : () => navigate('Order', { id: refId })}
    />
  )
}

export function HistoryList(page: PointsPage): ReactNode {
  const words = useWords('points')
  const empty = (
    <Notice icon="sparkles-outline" title={words.noHistory} body={words.noHistoryBody} />
  )
  return (
    <ListPage
      {...page}
      query={usePointsHistory()}
      renderItem={(entry) => <EntryCard entry={entry} />}
      empty={empty}
    />
  )
}

export function RedeemedList(page: PointsPage): ReactNode {
  const words = useWords('points')
  const empty = (
    <Notice icon="gift-outline" title={words.noneRedeemed} body={words.noneRedeemedBody} />
  )
  return (
    <ListPage
      {...page}
      empty={empty}
      query={useRedemptions()}
      renderItem={(redemption) => <RedemptionCard redemption={redemption} />}
    />
  )
}
