import type { Area } from '../lib/backend'
import { productDeskRoutes } from '../routes/productDesk'
import { productRoutes } from '../routes/products'
import { rebuildStaleIndex } from '../services/productWrites'

export const catalogueArea: Area = {
  routes: [productRoutes, productDeskRoutes],
  prepare: rebuildStaleIndex,
}
