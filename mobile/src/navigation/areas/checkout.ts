import { AddressesScreen } from '../../screens/addresses/AddressesScreen'
import { CartScreen } from '../../screens/cart/CartScreen'
import { CheckoutScreen } from '../../screens/checkout/CheckoutScreen'
import { PaymentScreen } from '../../screens/checkout/PaymentScreen'
import { DeliveryFeesScreen } from '../../screens/orderDesk/DeliveryFeesScreen'
import { DeskOrderScreen } from '../../screens/orderDesk/DeskOrderScreen'
import { OrderDeskScreen } from '../../screens/orderDesk/OrderDeskScreen'
import { OrderScreen } from '../../screens/orders/OrderScreen'
import { OrdersScreen } from '../../screens/orders/OrdersScreen'
import type { ScreenTable } from '../screenTable'

export { useCartBadge } from '../../hooks/cart'

export type CheckoutParams = {
  Cart: undefined
  Checkout: { jobId?: string; designRequestId?: string } | undefined
  Payment: { id: string }
  Orders: undefined
  Order: { id: string }
  Addresses: undefined
  OpsOrders: undefined
  OpsOrder: { id: string }
  OpsDelivery: undefined
}

export const checkoutScreens: ScreenTable<CheckoutParams> = {
  Cart: { component: CartScreen, path: 'cart' },
  Checkout: { component: CheckoutScreen, path: 'checkout' },
  Payment: { component: PaymentScreen, path: 'orders/:id/payment' },
  Orders: { component: OrdersScreen, path: 'orders' },
  Order: { component: OrderScreen, path: 'orders/:id' },
  Addresses: { component: AddressesScreen, path: 'me/addresses' },
  OpsOrders: { component: OrderDeskScreen, path: 'ops/orders', roles: ['ops'] },
  OpsOrder: { component: DeskOrderScreen, path: 'ops/orders/:id', roles: ['ops'] },
  OpsDelivery: { component: DeliveryFeesScreen, path: 'ops/delivery', roles: ['ops'] },
}
