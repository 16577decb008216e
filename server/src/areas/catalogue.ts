import type { Area } from '../lib/backend'
import { materialRoutes } from '../routes/materials'
import { productDeskRoutes } from '../routes/productDesk'
import { productRoutes } from '../routes/products'
import { measureNewIdeas } from '../services/materials'
import { rebuildStaleIndex } from '../services/productWrites'

export const catalogueArea: Area = {
  routes: [productRoutes, productDeskRoutes, materialRoutes],
  async prepare(backend) {
    await rebuildStaleIndex(backend)
    await measureNewIdeas(backend.db)
  },
}
