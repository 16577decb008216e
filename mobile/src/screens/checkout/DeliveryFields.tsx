import { deliveryDays, type Address, type DeliveryRule } from '@saoek/domain'
import { useMemo, useState, type ReactNode } from 'react'
import { Fetched, type Fetchable } from '../../components/Fetched'
import { Menu, MenuRow } from '../../components/Menu'
import { Section } from '../../components/Section'
import { RowsSkeleton } from '../../components/Skeleton'
import { useAddresses, useDeliveryRules } from '../../hooks/addresses'
import { useWords } from '../../i18n'
import { AddressSheet } from '../addresses/AddressSheet'
import { AddressCard } from '../addresses/AddressText'
import { AddressPicker } from './AddressPicker'
import { DayRail } from './DayRail'

type OpenSheet = 'pick' | 'new' | undefined

export interface DeliveryChoice {
  addresses: Fetchable<Address[]>
  address?: Address
  rule?: DeliveryRule
  days: string[]
  day?: string
  sheet: OpenSheet
  show: (sheet: OpenSheet) => void
  chooseAddress: (id: string) => void
  chooseDay: (day: string) => void
}

/** Starts at the default address and the earliest day, so that a returning buyer picks nothing. */
export function useDeliveryChoice(): DeliveryChoice {
  const saved = useAddresses()
  const rules = useDeliveryRules()
  const [addressId, chooseAddress] = useState<string>()
  const [preferredDay, chooseDay] = useState<string>()
  const [sheet, show] = useState<OpenSheet>()
  const addresses = rules.data
    ? saved
    : { data: undefined, error: rules.error, refetch: rules.refetch }
  const address = addresses.data?.find(({ id }) => id === addressId) ?? addresses.data?.[0]
  const rule = rules.data?.find(({ zone }) => zone === address?.zone)
  const days = useMemo(
    () => (rule ? deliveryDays(rule, new Date(rules.dataUpdatedAt)) : []),
    [rule, rules.dataUpdatedAt],
  )
  const day = days.find((offered) => offered === preferredDay) ?? days[0]
  return { addresses, address, rule, days, day, sheet, show, chooseAddress, chooseDay }
}

export function DeliveryFields({ choice }: { choice: DeliveryChoice }): ReactNode {
  const words = useWords('checkout')
  const { add } = useWords('addresses')
  const { addresses, address, days, day, sheet, show } = choice

  function close(chosen?: Address): void {
    if (chosen) choice.chooseAddress(chosen.id)
    show(undefined)
  }

  const addFirst = (
    <Menu>
      <MenuRow icon="add" label={add} onPress={() => show('new')} />
    </Menu>
  )
  return (
    <>
      <Section
        title={words.deliverTo}
        action={address && { label: words.change, onPress: () => show('pick') }}
      >
        <Fetched query={addresses} skeleton={<RowsSkeleton rows={1} />}>
          {() => (address ? <AddressCard address={address} /> : addFirst)}
        </Fetched>
      </Section>
      {address && (
        <Section title={words.day}>
          <DayRail days={days} chosenDay={day} onChoose={choice.chooseDay} />
        </Section>
      )}
      {sheet === 'pick' && (
        <AddressPicker
          addresses={addresses.data ?? []}
          chosenId={address?.id}
          onAdd={() => show('new')}
          onClose={close}
        />
      )}
      {sheet === 'new' && <AddressSheet onClose={close} />}
    </>
  )
}
