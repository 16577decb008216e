import {
  MaterialPricer,
  needsToMatch,
  requirementsOf,
  selectedProductIds,
  type Language,
  type MaterialOffers,
  type MaterialSheet,
  type Requirement,
} from '@saoek/domain'
import { INDEX_VERSION } from '../lib/catalogue/indexRows'
import type { MaterialDocument } from '../lib/catalogue/materialFiles'
import { offered } from '../lib/catalogue/productRecord'
import type { Db } from '../lib/db'
import { sha256 } from '../lib/hash'
import { findUnmeasuredIdeas, writeIdeaNeeds, type UnpricedSheet } from '../models/materialLists'
import { matchNeeds } from '../models/productNeeds'
import { findProducts } from '../models/products'

const MOST_MEASURED = 500
const measured = new Map<string, Requirement[]>()

/** Measuring takes longer than pricing, and depends on nothing but the model. */
function requirementsIn({ model }: UnpricedSheet): Requirement[] {
  const key = sha256(JSON.stringify(model))
  const requirements = measured.get(key) ?? (model ? requirementsOf(model) : [])
  if (measured.size >= MOST_MEASURED) measured.clear()
  measured.set(key, requirements)
  return requirements
}

async function offersFor(
  db: Db,
  requirements: Requirement[],
  alsoIds: string[],
  language: Language,
): Promise<MaterialOffers> {
  const { picks, products } = await matchNeeds(db, needsToMatch(requirements), language)
  const missing = [...new Set(alsoIds)].filter(
    (id) => !products.some((product) => product.id === id),
  )
  const others = missing.length ? await findProducts(db, missing) : []
  const onSale = others.filter(({ active, kind }) => active && kind === 'material')
  return { picks, products: [...products, ...onSale.map((record) => offered(record, language))] }
}

export async function withOffers(
  db: Db,
  sheet: UnpricedSheet,
  alsoIds: string[],
  language: Language,
): Promise<MaterialSheet> {
  const ids = [...alsoIds, ...selectedProductIds(sheet.selection)]
  return { ...sheet, offers: await offersFor(db, requirementsIn(sheet), ids, language) }
}

export async function priceSheet(
  db: Db,
  sheet: UnpricedSheet,
  language: Language,
): Promise<MaterialDocument> {
  const requirements = requirementsIn(sheet)
  const pricer = new MaterialPricer(
    requirements,
    await offersFor(db, requirements, selectedProductIds(sheet.selection), language),
  )
  return {
    ...pricer.price(sheet.selection, language),
    name: sheet.name,
    language,
    skuOf: ({ productId }) => pricer.productOf(productId)?.sku ?? '',
  }
}

export async function measureNewIdeas(db: Db): Promise<void> {
  for (;;) {
    const ideas = await findUnmeasuredIdeas(db, INDEX_VERSION)
    if (ideas.length === 0) return
    await writeIdeaNeeds(
      db,
      INDEX_VERSION,
      ideas.map(({ id, model }) => ({
        id,
        needs: [...needsToMatch(requirementsOf(model)).keys()],
      })),
    )
  }
}
