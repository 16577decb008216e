import {
  correctShipment,
  getDeskOrder,
  listDeskOrders,
  setOrderStatus,
  type DeskOrder,
  type DeskQuery,
  type OrderStatus,
  type ShipmentForm,
} from '@saoek/domain'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'
import { queryClient } from '../lib/queryClient'
import { ORDER_EFFECTS } from './orders'
import { findListed, STAFF_QUEUE, usePages, type Pages } from './pages'
import { useChange, type Change } from './useChange'

export type DeskFilter = Pick<DeskQuery, 'status' | 'needs' | 'q'>

const deskKeys = {
  lists: ['orders', 'deskList'],
  one: (id: string) => ['orders', 'desk', id],
}

function remember(order: DeskOrder): void {
  queryClient.setQueryData(deskKeys.one(order.id), order)
}

export function useDeskOrders(filter: DeskFilter): Pages<DeskOrder> {
  return usePages(
    [...deskKeys.lists, filter],
    (cursor, signal) => call(listDeskOrders, { query: { ...filter, cursor }, signal }),
    { ...STAFF_QUEUE, keepPrevious: true, meta: { stored: 'never' } },
  )
}

export function useDeskOrder(id: string): UseQueryResult<DeskOrder> {
  return useQuery<DeskOrder>({
    queryKey: deskKeys.one(id),
    queryFn: ({ signal }) => call(getDeskOrder, { params: { id }, signal }),
    placeholderData: () => findListed<DeskOrder>(deskKeys.lists, id),
    staleTime: 0,
    meta: { stored: 'never' },
  })
}

export function useMoveOrder(id: string): Change<OrderStatus> {
  const move = (status: OrderStatus): Promise<void> =>
    call(setOrderStatus, { params: { id }, body: { status } }).then(remember)
  return useChange(move, ...ORDER_EFFECTS)
}

/** Ships the order, or corrects the tracking of one that has shipped. */
export function useShipOrder({ id, status }: DeskOrder): Change<ShipmentForm> {
  const send = (body: ShipmentForm): Promise<DeskOrder> =>
    status === 'shipped'
      ? call(correctShipment, { params: { id }, body })
      : call(setOrderStatus, { params: { id }, body: { ...body, status: 'shipped' } })
  return useChange((body: ShipmentForm) => send(body).then(remember), ...ORDER_EFFECTS)
}
