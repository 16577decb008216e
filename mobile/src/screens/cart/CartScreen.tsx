import {
  amountToPay,
  basketTotals,
  cartLineFault,
  formatBaht,
  formatQuantity,
  type BasketTotals,
  type CartLine,
} from '@saoek/domain'
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePainted } from '../../components/AfterFirstPaint'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Fetched } from '../../components/Fetched'
import { Column, Row } from '../../components/Layout'
import { LongList } from '../../components/LongList'
import { LargeTitle, PageFrame, useEndRoom } from '../../components/PageFrame'
import { Section } from '../../components/Section'
import { RowsSkeleton } from '../../components/Skeleton'
import { Text } from '../../components/Text'
import { usePageScroll } from '../../components/usePageScroll'
import { useAddresses, useDeliveryRules } from '../../hooks/addresses'
import { useCart, type CartView } from '../../hooks/cart'
import { useWords, wordsNow } from '../../i18n'
import { useStack } from '../../navigation/hooks'
import { space, useContentBox } from '../../theme'
import { AddressSheet } from '../addresses/AddressSheet'
import { CartLineCard } from './CartLineCard'
import { DeliveryCard } from './DeliveryCard'
import { EmptyCart } from './EmptyCart'
import { editWithUndo, mendLine } from './lineFixes'
import { TotalBar } from './TotalBar'

/** A line, or the count that heads the lines saved for later. */
type CartEntry = CartLine | number

const keyOf = (entry: CartEntry): string => (typeof entry === 'number' ? 'saved' : entry.productId)
const typeOf = (entry: CartEntry): string => typeof entry

function drawEntry({ item }: { item: CartEntry }): ReactElement {
  if (typeof item !== 'number') return <CartLineCard line={item} />
  return (
    <View style={styles.block}>
      <Section title={wordsNow('cart').savedTitle} count={item} />
    </View>
  )
}

function UnpaidBanner({ order }: { order: NonNullable<CartView['unpaidOrder']> }): ReactNode {
  const words = useWords('cart')
  const stack = useStack()
  const say = order.paymentState === 'confirming' ? words.confirming : words.unpaid
  const open = { label: words.openOrder, onPress: () => stack.push('Order', { id: order.id }) }
  return (
    <Banner
      tone="amber"
      icon="time-outline"
      message={say(formatBaht(order.payTHB))}
      action={open}
    />
  )
}

function CartFooter({ cart, totals }: { cart: CartView; totals: BasketTotals }): ReactNode {
  const words = useWords('cart')
  const stack = useStack()
  const faulty = cart.items.filter(cartLineFault)
  return (
    <>
      {faulty.length > 0 && (
        <Row>
          <Text variant="caption" strong color="amber" grow>
            {words.faults(faulty.length)}
          </Text>
          <Button
            small
            variant="outlined"
            label={words.fixAll}
            onPress={() => editWithUndo(faulty, mendLine, words.fixed)}
          />
        </Row>
      )}
      <TotalBar
        label={cart.deliveryRule ? words.withDelivery : words.subtotal}
        total={amountToPay(totals, 0)}
        action={{
          label: words.checkout,
          disabled: faulty.length > 0,
          onPress: () => stack.navigate('Checkout'),
        }}
      />
    </>
  )
}

/** A changed line is drawn first, and the sums over all lines follow it. */
function useTotals(cart: CartView | undefined): BasketTotals {
  const { items = [], deliveryRule } = useDeferredValue(cart) ?? cart ?? {}
  return basketTotals(
    items.filter((line) => line.active),
    deliveryRule,
  )
}

export function CartScreen(): ReactNode {
  const words = useWords('cart')
  const query = useCart()
  const [addingAddress, setAddingAddress] = useState(false)
  const { scrolled, scrollProps, refreshButton } = usePageScroll(query.refetch)
  // Read here, so that Checkout opens at once.
  useAddresses()
  useDeliveryRules()

  const cart = query.data
  const { items = [], saved = [] } = cart ?? {}
  const totals = useTotals(usePainted() ? cart : undefined)
  const filled = items.length > 0
  const weight =
    totals.weightKg >= 1 ? ` · ${words.weight(formatQuantity(totals.weightKg, 0))}` : ''
  const room = { paddingHorizontal: useContentBox().margin, paddingBottom: useEndRoom(filled) }
  const header = (
    <Column style={styles.block}>
      <LargeTitle
        title={words.title}
        caption={filled ? words.count(items.length) + weight : undefined}
        captionIcon="cart-outline"
      />
      <Fetched query={query} skeleton={<RowsSkeleton square={76} />}>
        {({ unpaidOrder, deliveryRule }) => (
          <>
            {unpaidOrder && <UnpaidBanner order={unpaidOrder} />}
            {filled ? (
              <DeliveryCard
                rule={deliveryRule}
                totals={totals}
                onAddAddress={() => setAddingAddress(true)}
              />
            ) : (
              <EmptyCart />
            )}
          </>
        )}
      </Fetched>
    </Column>
  )
  return (
    <PageFrame
      title={words.title}
      actions={refreshButton}
      scrolled={scrolled}
      footer={cart && filled && <CartFooter cart={cart} totals={totals} />}
    >
      <LongList
        {...scrollProps}
        data={saved.length > 0 ? [...items, saved.length, ...saved] : items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={drawEntry}
        contentContainerStyle={room}
        ListHeaderComponent={header}
      />
      {addingAddress && <AddressSheet onClose={() => setAddingAddress(false)} />}
    </PageFrame>
  )
}

const styles = StyleSheet.create({ block: { paddingBottom: space.md } })
