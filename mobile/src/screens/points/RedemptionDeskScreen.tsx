import type { Redemption, RedemptionStatus } from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { ContactLine } from '../../components/ContactLine'
import { ListPage } from '../../components/ListPage'
import { RecordsSkeleton } from '../../components/RecordsSkeleton'
import { StatusFilter } from '../../components/StatusFilter'
import { useHandOver, useRedemptionQueue } from '../../hooks/rewards'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { toast } from '../../lib/feedback'
import { confirm } from '../../store/dialog'
import { EmptyQueue } from '../workbench/EmptyQueue'
import { RedemptionCard } from './RewardCards'

export function RedemptionDeskScreen(): ReactNode {
  const words = useWords('points')
  const { customer } = useWords('projects')
  const [status, setStatus] = useState<RedemptionStatus>()
  const handOver = useHandOver()
  const online = useOnline()

  async function askToHandOver({ id, name, owner }: Redemption): Promise<void> {
    const { handOverTitle, handOverBody, handOver: confirmLabel } = words.desk
    if (
      await confirm({
        title: handOverTitle,
        body: handOverBody(name, owner.displayName),
        confirmLabel,
      })
    )
      handOver.mutate(id, { onSuccess: () => toast.done(words.statuses.handed_over) })
  }

  return (
    <ListPage
      title={words.desk.redemptions}
      header={<StatusFilter statuses={words.statuses} value={status} onChange={setStatus} />}
      query={useRedemptionQueue(status)}
      skeleton={<RecordsSkeleton foot={44} />}
      renderItem={(redemption) => (
        <RedemptionCard redemption={redemption}>
          <ContactLine label={customer} record={redemption} />
          {redemption.status === 'waiting' && (
            <Button
              small
              variant="outlined"
              label={words.desk.handOver}
              spoken={`${words.desk.handOver}: ${redemption.name}`}
              busy={handOver.isPending && handOver.variables === redemption.id}
              disabled={!online}
              onPress={() => askToHandOver(redemption)}
            />
          )}
        </RedemptionCard>
      )}
      empty={
        <EmptyQueue
          icon="gift-outline"
          title={words.desk.empty}
          onShowAll={status && (() => setStatus(undefined))}
        />
      }
    />
  )
}
