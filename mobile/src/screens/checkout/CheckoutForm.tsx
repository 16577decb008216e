import {
  amountToPay,
  basketTotals,
  groupDigits,
  messagesIn,
  mostPointsUsable,
  pointsEarnedBy,
  wholeNumber,
  type CartLine,
  type Order,
  type OrderItem,
  type OrderRequest,
  type TaxInvoiceRequest,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Fetched, type Fetchable } from '../../components/Fetched'
import { Divider } from '../../components/Layout'
import { Page } from '../../components/Page'
import { Section } from '../../components/Section'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { useConfig } from '../../hooks/config'
import { useLanguage, useWords } from '../../i18n'
import { useOnline } from '../../lib/connection'
import { useStack } from '../../navigation/hooks'
import { TotalBar } from '../cart/TotalBar'
import { OrderLines, OrderSums } from '../orders/OrderBill'
import { CardSheet } from './CardSheet'
import { CheckoutSkeleton } from './CheckoutSkeleton'
import { DeliveryFields, useDeliveryChoice } from './DeliveryFields'
import { PointsCard } from './PointsCard'
import { TaxInvoiceRow } from './TaxInvoiceRow'

export type QuotedWork = Pick<OrderRequest, 'jobId' | 'designRequestId'>

interface CheckoutFormProps {
  items: Fetchable<(OrderItem | CartLine)[]>
  pointsAvailable: number
  /** Stands in for the form when there is nothing to pay for. */
  empty: ReactNode
  /** Given, the order is for a job or a design, and nothing is delivered. */
  work?: QuotedWork
}

/** Why Pay is disabled, where the buyer can do nothing about it on this screen. */
function useObstacle(): string | undefined {
  const words = useWords('checkout')
  const config = useConfig().data
  if (!useOnline()) return words.offline
  return config?.paymentsEnabled === false ? words.noPayments : undefined
}

export function CheckoutForm({
  items,
  pointsAvailable,
  empty,
  work,
}: CheckoutFormProps): ReactNode {
  const words = useWords('checkout')
  const { total } = useWords('orders')
  const language = useLanguage()
  const stack = useStack()
  const obstacle = useObstacle()
  const delivery = useDeliveryChoice()
  const [typedPoints, setTypedPoints] = useState('')
  const [taxInvoice, setTaxInvoice] = useState<TaxInvoiceRequest>()
  const [paying, setPaying] = useState(false)

  const lines = items.data ?? []
  const totals = basketTotals(lines, work ? null : delivery.rule)
  const mostPoints = mostPointsUsable(pointsAvailable, totals.subtotalTHB)
  const points = wholeNumber({ min: 0, max: mostPoints }).safeParse(
    (mostPoints && typedPoints.trim()) || 0,
    messagesIn(language),
  )
  const pointsUsed = points.data ?? 0
  const payTHB = amountToPay(totals, pointsUsed)
  const what = work ?? { addressId: delivery.address?.id, deliveryDay: delivery.day }
  const ready = !!(work ?? delivery.address)

  function finish(order?: Order): void {
    setPaying(false)
    if (order) stack.replace('Payment', { id: order.id })
  }

  const pay = {
    label: words.pay,
    disabled:
      !!obstacle || !points.success || lines.length === 0 || !(work || delivery.addresses.data),
    onPress: () => (ready ? setPaying(true) : delivery.show('new')),
  }
  const footer = items.data?.length !== 0 && (
    <>
      {!!obstacle && (
        <Text variant="caption" strong color="amber">
          {obstacle}
        </Text>
      )}
      {items.data ? <TotalBar label={total} total={payTHB} action={pay} /> : <Button {...pay} />}
    </>
  )
  const form = (
    <>
      {!work && <DeliveryFields choice={delivery} />}
      {mostPoints > 0 && (
        <PointsCard
          balance={pointsAvailable}
          most={mostPoints}
          points={pointsUsed}
          typed={typedPoints}
          error={points.error?.issues[0].message}
          onType={setTypedPoints}
        />
      )}
      <Section title={words.summary} count={lines.length}>
        <Card>
          <OrderLines items={lines} folded={3} />
          <Divider />
          <OrderSums sums={{ ...totals, pointsUsed, payTHB }} delivered={!work && ready} />
          <Tag
            tone="green"
            icon="sparkles"
            label={words.points.willEarn(groupDigits(pointsEarnedBy(payTHB)))}
          />
        </Card>
      </Section>
      <TaxInvoiceRow invoice={taxInvoice} onChange={setTaxInvoice} />
    </>
  )
  return (
    <Page title={words.title} footer={footer}>
      <Fetched query={items} skeleton={<CheckoutSkeleton />}>
        {() => (lines.length > 0 ? form : !paying && empty)}
      </Fetched>
      {paying && (
        <CardSheet
          target={{ ...what, pointsUsed, taxInvoice, expectedPayTHB: payTHB }}
          onClose={finish}
        />
      )}
    </Page>
  )
}
