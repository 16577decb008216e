import type { Area } from '../lib/backend'
import { addressRoutes } from '../routes/addresses'
import { cartRoutes } from '../routes/cart'
import { orderDeskRoutes } from '../routes/orderDesk'
import { bankReturnPage, orderRoutes } from '../routes/orders'
import { pointsRoutes } from '../routes/points'
import { followUpPayments } from '../services/charges'
import { sendDueMail } from '../services/orderMail'
import { expireUnpaidOrders } from '../services/orderMoves'

export const checkoutArea: Area = {
  routes: [cartRoutes, orderRoutes, addressRoutes, pointsRoutes, orderDeskRoutes],
  pages: bankReturnPage,
  timed: [
    { name: 'following up payments', everySeconds: 1, run: followUpPayments },
    { name: 'expiring unpaid orders', everySeconds: 3, run: expireUnpaidOrders },
    { name: 'sending mail', everySeconds: 1, run: sendDueMail },
  ],
}
