import { en as materialsEn } from './materials/en'
import { th as materialsTh } from './materials/th'
import { en as productDeskEn } from './productDesk/en'
import { th as productDeskTh } from './productDesk/th'
import { en as shopEn } from './shop/en'
import { th as shopTh } from './shop/th'

export const shopWords = {
  shop: { en: shopEn, th: shopTh },
  materials: { en: materialsEn, th: materialsTh },
  productDesk: { en: productDeskEn, th: productDeskTh },
}
