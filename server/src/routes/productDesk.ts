import {
  bangkokDay,
  changeProduct,
  createProduct,
  exportProducts,
  getStockedProduct,
  importProducts,
  listStockedProducts,
} from '@saoek/domain'
import type { Router } from 'express'
import { refuseProduct } from '../i18n/catalogue'
import type { Backend } from '../lib/backend'
import { attachment } from '../lib/replies'
import { serve } from '../lib/serve'
import { findProducts, pageOfStocked } from '../models/products'
import { applyPriceList, previewPriceList, writePriceList } from '../services/priceLists'
import { saveProduct } from '../services/productWrites'

export function productDeskRoutes(router: Router, backend: Backend): void {
  const { db } = backend

  serve(router, listStockedProducts, ({ query }) => pageOfStocked(db, query))

  serve(router, createProduct, ({ body }) => saveProduct(backend, body))

  serve(router, importProducts, ({ file, query, language }) =>
    (query.preview ? previewPriceList : applyPriceList)(db, file.bytes, language),
  )

  serve(router, exportProducts, async () =>
    attachment(`saoek-products-${bangkokDay(new Date())}.csv`, await writePriceList(db)),
  )

  serve(router, getStockedProduct, async ({ params }) => {
    const [product] = await findProducts(db, [params.id])
    if (!product) throw refuseProduct(404, 'product_not_found')
    return product
  })

  serve(router, changeProduct, ({ params, body }) => saveProduct(backend, body, params.id))
}
