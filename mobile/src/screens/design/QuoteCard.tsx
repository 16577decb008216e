import { formatBaht } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Line } from '../../components/Line'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'

/** A design request or a job. */
interface QuotedWork {
  userId: string
  status: string
  quoteTHB: string | null
  quoteDays?: number | null
  orderId: string | null
  paid: boolean
}

export function awaitsPayment({ quoteTHB, paid, status }: QuotedWork): boolean {
  return !!quoteTHB && !paid && status !== 'cancelled'
}

export function QuoteCard({ work }: { work: QuotedWork }): ReactNode {
  const words = useWords('design')
  const { navigate } = useStack()
  const { userId, quoteTHB, quoteDays, orderId, paid } = work
  const own = userId === useProfile().id
  if (!quoteTHB) return null
  const unpaid = awaitsPayment(work)
  return (
    <Card>
      <Line total label={words.quote} value={formatBaht(quoteTHB)} color="green" />
      {!!quoteDays && <Line label={words.days} value={String(quoteDays)} />}
      {(paid || unpaid) && <Line label={words.payment} value={paid ? words.paid : words.unpaid} />}
      {own && !!orderId && !unpaid && (
        <Button
          small
          variant="outlined"
          label={words.viewOrder}
          onPress={() => navigate('Order', { id: orderId })}
        />
      )}
    </Card>
  )
}

/** For the owner of work that awaits payment. */
export function PayQuoteButton({
  orderId,
  onAccept,
}: {
  orderId: string | null
  onAccept: () => void
}): ReactNode {
  const words = useWords('design')
  const { navigate } = useStack()
  if (!orderId) return <Button label={words.accept} onPress={onAccept} />
  return <Button label={words.finishPaying} onPress={() => navigate('Order', { id: orderId })} />
}
