import {
  compareProducts,
  comparisonRows,
  getProduct,
  getRelatedProducts,
  listProducts,
  listShelves,
  PRODUCT_CATEGORIES,
  suggestProducts,
} from '@saoek/domain'
import type { Router } from 'express'
import type { Backend } from '../lib/backend'
import { jsonText } from '../lib/replies'
import { serve } from '../lib/serve'
import { findShelves } from '../models/productListings'
import { productsToCompare, relatedTo, requireProduct } from '../services/productDetails'
import { productPageJson, suggest } from '../services/productSearch'

const LAST_TO_FIRST = Object.keys(PRODUCT_CATEGORIES).reverse()

export function productRoutes(router: Router, { db }: Backend): void {
  serve(router, listProducts, async ({ query, language }) =>
    jsonText(await productPageJson(db, query, language)),
  )

  serve(router, listShelves, async () => ({
    items: (await findShelves(db)).sort(
      (a, b) => LAST_TO_FIRST.indexOf(b.category) - LAST_TO_FIRST.indexOf(a.category),
    ),
  }))

  serve(router, suggestProducts, ({ query, language }) =>
    suggest(db, query.q, query.kind, language),
  )

  serve(router, compareProducts, async ({ query, language }) => {
    const items = await productsToCompare(db, query.ids, language)
    return { items, rows: comparisonRows(items, language) }
  })

  serve(router, getProduct, ({ params, language }) => requireProduct(db, params.id, language))

  serve(router, getRelatedProducts, async ({ params, language }) =>
    relatedTo(db, await requireProduct(db, params.id, language), language),
  )
}
