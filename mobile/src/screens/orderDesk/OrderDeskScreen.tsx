import { groupDigits, type DeskOrder, type OrderStatus } from '@saoek/domain'
import { useCallback, useState, type ReactNode } from 'react'
import { ListPage } from '../../components/ListPage'
import { SearchBox } from '../../components/SearchBox'
import { StatusFilter } from '../../components/StatusFilter'
import { useDeskOrders, type DeskFilter } from '../../hooks/orderDesk'
import { useSettled } from '../../hooks/useSettled'
import { useWords } from '../../i18n'
import type { RouteProps } from '../../navigation/routes'
import { OrderCard } from '../orders/OrderCard'
import { OrdersSkeleton } from '../orders/OrdersSkeleton'
import { EmptyQueue } from '../workbench/EmptyQueue'

type DeskView = OrderStatus | DeskFilter['needs']

function filterOf(view: DeskView): DeskFilter {
  return view === 'shipping' || view === 'refund' || view === 'tax_invoice'
    ? { needs: view }
    : { status: view }
}

export function OrderDeskScreen({ navigation }: RouteProps<'OpsOrders'>): ReactNode {
  const { desk: words, statuses, refundPending, noneMatch } = useWords('orders')
  const { noOrders, tools } = useWords('workbench')
  const [view, setView] = useState<DeskView>()
  const [typed, setTyped] = useState('')
  const q = useSettled(typed.trim(), 300)
  const query = useDeskOrders({ ...filterOf(view), q })
  const total = query.data?.pages[0].total
  const { paid, shipped, delivered, pending_payment, cancelled, refunded } = statuses
  const urgent = {
    shipping: words.toShip,
    shipped,
    refund: refundPending,
    tax_invoice: words.taxInvoices,
  }

  const drawOrder = useCallback(
    (order: DeskOrder) => (
      <OrderCard
        order={order}
        note={[order.buyer?.name ?? words.deletedBuyer, order.address?.province]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.push('OpsOrder', { id: order.id })}
      />
    ),
    [navigation, words],
  )

  function reset(): void {
    setView(undefined)
    setTyped('')
  }

  return (
    <ListPage
      title={words.title}
      caption={total ? words.caption(groupDigits(total)) : tools.OpsOrders.hint}
      captionIcon="receipt-outline"
      pinned={
        <>
          <SearchBox label={words.search} value={typed} onChangeText={setTyped} />
          <StatusFilter
            statuses={{ ...urgent, paid, delivered, pending_payment, cancelled, refunded }}
            value={view}
            onChange={setView}
          />
        </>
      }
      query={query}
      resetKey={`${view} ${q}`}
      skeleton={<OrdersSkeleton />}
      renderItem={drawOrder}
      empty={
        <EmptyQueue
          icon="receipt-outline"
          title={q || view ? noneMatch : noOrders}
          onShowAll={q || view ? reset : undefined}
        />
      }
    />
  )
}
