import { formatBaht } from '@saoek/domain'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Line } from '../../components/Line'
import { useProfile } from '../../hooks/profile'
import { useWords } from '../../i18n'
import { useStack } from '../../navigation/hooks'

interface QuoteCardProps {
  /** A design request or a job. */
  work: {
    userId: string
    status: string
    quoteTHB: string | null
    quoteDays?: number | null
    orderId: string | null
  }
  paid: boolean
  onAccept: () => void
}

export function QuoteCard({
  work: { userId, status, quoteTHB, quoteDays, orderId },
  paid,
  onAccept,
}: QuoteCardProps): ReactNode {
  const words = useWords('design')
  const { navigate } = useStack()
  const own = userId === useProfile().id
  const payable = own && !paid && status !== 'cancelled'
  if (!quoteTHB) return null
  return (
    <Card>
      <Line total label={words.quote} value={formatBaht(quoteTHB)} color="green" />
      {!!quoteDays && <Line label={words.days} value={String(quoteDays)} />}
      {payable && !orderId && <Button label={words.accept} onPress={onAccept} />}
      {own && !!orderId && (
        <Button
          small
          variant={payable ? 'filled' : 'outlined'}
          label={payable ? words.finishPaying : words.viewOrder}
          onPress={() => navigate('Order', { id: orderId })}
        />
      )}
    </Card>
  )
}
