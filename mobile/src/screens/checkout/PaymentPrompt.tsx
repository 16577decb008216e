import { openBrowserAsync } from 'expo-web-browser'
import { formatBaht, type Order } from '@saoek/domain'
import { useEffect, useState, type ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconSquare } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import type { NoticeProps } from '../../components/Notice'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { sameAgain, type Payable } from '../../hooks/payment'
import { useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { useStack } from '../../navigation/hooks'
import { useTheme } from '../../theme'
import { CardSheet } from './CardSheet'

function TimeLeft({ until }: { until: string }): ReactNode {
  const { result: words } = useWords('checkout')
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [])
  const seconds = Math.max(Math.floor((Date.parse(until) - now) / 1000), 0)
  const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
  return <Tag tone="amber" icon="time-outline" label={words.timeLeft(clock)} />
}

/** What an unpaid or declined order is waiting for, with the one thing to do about it. */
export function PaymentPrompt({
  order,
  offersRetry,
}: {
  order: Order
  offersRetry?: boolean
}): ReactNode {
  const { result: words, card, payAmount } = useWords('checkout')
  const { declines } = useWords('orders')
  const { colors } = useTheme()
  const stack = useStack()
  const online = useOnline()
  const [target, setTarget] = useState<Payable>()
  const { declineReason, confirmUrl } = order
  const confirming = order.paymentState === 'confirming'

  function describe(): NoticeProps {
    if (confirming)
      return {
        icon: 'hourglass-outline',
        tone: 'blue',
        title: words.confirming,
        body: words.confirmingBody,
      }
    if (declineReason) {
      const action = { label: words.retry, onPress: () => setTarget(sameAgain(order)) }
      return {
        icon: 'close-circle-outline',
        tone: 'red',
        title: card.declined,
        body: declines[declineReason],
        action,
      }
    }
    if (confirmUrl) {
      const action = { label: words.openBank, onPress: () => void openBrowserAsync(confirmUrl) }
      return {
        icon: 'shield-checkmark-outline',
        tone: 'blue',
        title: words.bank,
        body: words.bankBody,
        action,
      }
    }
    const action = { label: payAmount(formatBaht(order.payTHB)), onPress: () => setTarget(order) }
    return {
      icon: 'card-outline',
      tone: 'amber',
      title: words.unpaid,
      body: words.unpaidBody,
      action,
    }
  }

  function finish(result?: Order): void {
    setTarget(undefined)
    if (result) stack.replace('Payment', { id: result.id })
  }

  const { icon, tone, title, body, action } = describe()
  const prompt = (
    <Card>
      <Row top gap="md">
        <IconSquare name={icon} tone={tone} size={44} />
        <Column gap="xs" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text color="second">{body}</Text>
          {!confirming && !declineReason && <TimeLeft until={order.expiresAt} />}
        </Column>
      </Row>
      {action ? (
        <Button {...action} disabled={!online} />
      ) : (
        <ActivityIndicator aria-label={title} color={colors.blue} />
      )}
    </Card>
  )
  // The sheet stays while the order changes beneath it.
  return (
    <>
      {(order.status === 'pending_payment' || (offersRetry && !!declineReason)) && prompt}
      {target && <CardSheet target={target} onClose={finish} />}
    </>
  )
}
