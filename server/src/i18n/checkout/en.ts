import {
  DECLINE_REASON_WORDS,
  formatBaht,
  formatDay,
  groupDigits,
  ORDER_STATUS_WORDS,
  type Baht,
  type Bilingual,
  type DeclineReason,
  type OrderStatus,
} from '@saoek/domain'

export interface PriceChange {
  name: Bilingual
  from: Baht
  to: Baht
}

export const en = {
  refusals: {
    address_not_found: 'This address could not be found',
    address_required: 'Choose a delivery address',
    too_many_addresses: (most: number): string => `You can save up to ${most} addresses`,
    product_not_found: 'This product could not be found',
    product_unavailable: (name: Bilingual): string => `“${name.en}” is no longer sold`,
    service_not_for_cart: (name: Bilingual): string =>
      `“${name.en}” is a service. Request a quote for it`,
    cart_full: (most: number): string => `A cart holds up to ${most} different products`,
    quantity_too_large: (most: number): string => `A line holds up to ${groupDigits(most)} units`,
    cart_empty: 'Your cart is empty',
    out_of_stock: (name: Bilingual, left: number): string =>
      left ? `Only ${groupDigits(left)} left of “${name.en}”` : `“${name.en}” is sold out`,
    total_changed: (total: Baht, delivery: Baht, changes: PriceChange[]): string =>
      [
        ...changes.map(
          ({ name, from, to }) =>
            `“${name.en}” went from ${formatBaht(from)} to ${formatBaht(to)}.`,
        ),
        `The total is now ${formatBaht(total)}, with ${formatBaht(delivery)} for delivery. Nothing was charged.`,
      ].join(' '),
    total_too_large: 'This order is too large. Split it in two',
    one_thing_an_order: 'An order is for a job or a design, not both',
    too_many_points: (most: number): string =>
      `You can use up to ${groupDigits(most)} points on this order`,
    not_enough_points: (balance: number): string => `You have only ${groupDigits(balance)} points`,
    delivery_day_unavailable: (first: string, last: string): string =>
      `Choose a delivery day from ${formatDay(first, 'en')} to ${formatDay(last, 'en')}`,
    order_not_found: 'This order could not be found',
    order_cancelled: 'This order was cancelled. Order again to pay',
    move_not_allowed: (from: OrderStatus, to: OrderStatus): string =>
      `This order is “${ORDER_STATUS_WORDS.en[from]}” and cannot be set to “${ORDER_STATUS_WORDS.en[to]}” here`,
    cannot_cancel: 'This order can no longer be cancelled in the app',
    not_shipped: 'This order has not shipped',
    not_enough_on_hand: (name: Bilingual, onHand: number): string =>
      `Only ${groupDigits(onHand)} of “${name.en}” on hand. Correct the stock first`,
    orders_open: 'An order or a refund is still on its way. Try again once it has arrived',
    payments_unavailable: 'This shop does not take card payments yet',
    payment_in_progress: 'A payment is being confirmed. You will not be charged twice',
    payment_failed: 'The payment did not go through and nothing was charged. Try again',
    card_declined: (reason: DeclineReason): string => DECLINE_REASON_WORDS.en[reason],
  },
  news: {
    paid: 'Payment received',
    paidBody: (order: string, total: string): string => `Order ${order} is paid: ${total}`,
    shipped: 'Your order is on its way',
    shippedBody: (order: string): string => `Order ${order} has shipped`,
    delivered: 'Order delivered',
    deliveredBody: (order: string, points: string): string =>
      `Points earned on order ${order}: ${points}`,
    cancelled: (order: string): string => `Order ${order} cancelled`,
    refundPending: 'Refund pending',
    refundPendingBody: (order: string, total: string): string =>
      `We are returning ${total} for order ${order} and will tell you when it is sent`,
    refunded: 'Refund sent',
    refundedBody: (order: string, total: string): string =>
      `${total} for order ${order} was sent back to your card`,
  },
  receipt: {
    title: 'Receipt',
    number: 'Receipt no.',
    date: 'Date',
    order: 'Order',
    taxId: 'Tax ID',
    branch: 'Branch',
    billedTo: 'Received from',
    item: 'Item',
    qty: 'Quantity',
    unitPrice: 'Unit price',
    amount: 'Amount',
    subtotal: 'Subtotal',
    delivery: 'Delivery',
    points: 'Points used',
    net: 'Before VAT',
    vat: (rate: number): string => `VAT ${rate}%`,
    total: 'Total paid',
    paidBy: 'Paid by',
    refund: {
      pending: 'A refund of this payment is pending.',
      refunded: 'This payment was refunded.',
    },
    notTaxInvoice: 'Prices include VAT. This receipt is not a tax invoice.',
  },
  mail: {
    subject: (order: string): string => `Order ${order} is confirmed`,
    greeting: (name: string): string => `Thank you, ${name}. We have received your payment.`,
    deliveryOn: (day: string): string => `Preferred delivery day: ${day}`,
    follow: 'Follow the order and download its receipt:',
  },
  bankReturn: {
    title: 'Back to Saoek',
    body: 'You can close this page. The app shows the result of your payment.',
  },
}
