import type { RedemptionStatus } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { ContactLine } from '../../components/ContactLine'
import { ListPage } from '../../components/ListPage'
import { Notice } from '../../components/Notice'
import { StatusFilter } from '../../components/StatusFilter'
import { useHandOver, useRedemptionQueue } from '../../hooks/rewards'
import { useWords } from '../../i18n'
import { RedemptionCard } from './RewardCards'

export function RedemptionDeskScreen(): ReactNode {
  const words = useWords('points')
  const { customer } = useWords('projects')
  const [status, setStatus] = useState<RedemptionStatus>()
  const handOver = useHandOver()
  return (
    <ListPage
      title={words.desk.redemptions}
      header={<StatusFilter statuses={words.statuses} value={status} onChange={setStatus} />}
      query={useRedemptionQueue(status)}
      renderItem={(redemption) => (
        <RedemptionCard redemption={redemption}>
          <ContactLine label={customer} record={redemption} />
          {redemption.status === 'waiting' && (
            <Button
              small
              variant="outlined"
              label={words.desk.handOver}
              disabled={handOver.isPending}
              onPress={() => handOver.mutate(redemption.id)}
            />
          )}
        </RedemptionCard>
      )}
      empty={<Notice icon="gift-outline" title={words.noneRedeemed} />}
    />
  )
}
