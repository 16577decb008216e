import {
  createAddress,
  deleteAddress,
  listAddresses,
  listDeliveryRules,
  suggestPlaces,
  updateAddress,
  updateDeliveryRule,
  type Address,
  type AddressForm,
  type DeliveryRule,
  type DeliveryRuleForm,
  type DeliveryZone,
  type PageOf,
  type ThaiPlace,
} from '@saoek/domain'
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { call } from '../api/client'
import { queryClient } from '../lib/queryClient'
import { CART_KEY } from './cart'
import { useChange, useCreate, type Change } from './useChange'
import { useSettled } from './useSettled'

const ADDRESSES_KEY = ['addresses']
// Under "orders", so that a refused total reads the fees again.
const RULES_KEY = ['orders', 'deliveryRules']

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: async ({ signal }) =>
      (await call(listAddresses, { query: { limit: 100 }, signal })).items,
    meta: { stored: 'first' },
  })
}

/** Adds an address, or with an id changes that one. */
export function useSaveAddress(id?: string): Change<AddressForm, Address> {
  return useCreate(
    async (body: AddressForm, idempotencyKey) => {
      const saved = await (id
        ? call(updateAddress, { params: { id }, body })
        : call(createAddress, { body, idempotencyKey }))
      queryClient.setQueryData<Address[]>(ADDRESSES_KEY, (all = []) =>
        id ? all.map((one) => (one.id === id ? saved : one)) : [...all, saved],
      )
      return saved
    },
    ADDRESSES_KEY,
    CART_KEY,
  )
}

export function useDeleteAddress(id: string): Change {
  return useChange(() => call(deleteAddress, { params: { id } }), ADDRESSES_KEY, CART_KEY)
}

/** Nothing until two characters are typed. */
export function usePlaces(typed: string): PageOf<ThaiPlace> | undefined {
  const q = useSettled(typed.trim(), 120)
  const { data } = useQuery({
    queryKey: ['places', q],
    queryFn: ({ signal }) => call(suggestPlaces, { query: { q, limit: 100 }, signal }),
    enabled: q.length > 1,
    staleTime: Infinity,
    gcTime: 60_000,
    placeholderData: keepPreviousData,
    meta: { stored: 'never' },
  })
  return typed.trim().length > 1 && q.length > 1 ? data : undefined
}

export function useDeliveryRules(): UseQueryResult<DeliveryRule[]> {
  return useQuery({
    queryKey: RULES_KEY,
    queryFn: async ({ signal }) => (await call(listDeliveryRules, { signal })).items,
    meta: { stored: 'first' },
  })
}

export function useSaveDeliveryRule(zone: DeliveryZone): Change<DeliveryRuleForm> {
  const save = (body: DeliveryRuleForm): Promise<DeliveryRule> =>
    call(updateDeliveryRule, { params: { zone }, body })
  return useChange(save, RULES_KEY, CART_KEY)
}
