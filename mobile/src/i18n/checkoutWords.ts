import { en as addressesEn } from './addresses/en'
import { th as addressesTh } from './addresses/th'
import { en as cartEn } from './cart/en'
import { th as cartTh } from './cart/th'
import { en as checkoutEn } from './checkout/en'
import { th as checkoutTh } from './checkout/th'
import { en as ordersEn } from './orders/en'
import { th as ordersTh } from './orders/th'

export const checkoutWords = {
  addresses: { en: addressesEn, th: addressesTh },
  cart: { en: cartEn, th: cartTh },
  checkout: { en: checkoutEn, th: checkoutTh },
  orders: { en: ordersEn, th: ordersTh },
}
