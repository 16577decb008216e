import { en as productDeskEn } from './productDesk/en'
import { th as productDeskTh } from './productDesk/th'
import { en as shopEn } from './shop/en'
import { th as shopTh } from './shop/th'

export const shopWords = {
  shop: { en: shopEn, th: shopTh },
  productDesk: { en: productDeskEn, th: productDeskTh },
}
