import { z } from 'zod'
import { NEED_IDS } from '../catalogue/needs'
import { MEASURES } from '../catalogue/units'
import {
  Baht,
  commaList,
  endpoint,
  Id,
  IdParams,
  LIMITS,
  optionalText,
  pageOf,
  PageQuery,
  Picture,
  QueryFlag,
} from '../common'

export const ProductKind = z.enum(['material', 'service'])
export type ProductKind = z.infer<typeof ProductKind>

export const Product = z.object({
  id: z.uuid(),
  sku: z.string(),
  kind: ProductKind,
  category: z.string(),
  name: z.string(),
  brand: z.string().nullable(),
  /** Shared by the sizes and colours of one product. */
  family: z.string().nullable(),
  unit: z.string(),
  /** For a service, the starting price. */
  priceTHB: Baht,
  comparablePrice: z.object({ amountTHB: Baht, per: z.enum(MEASURES) }).nullable(),
  specs: z.record(z.string(), z.string()),
  pictures: z.array(Picture),
  imageUrls: z.array(z.string()),
  weightKg: z.number().nullable(),
  active: z.boolean(),
  /** What can still be bought. */
  stock: z.int(),
})
export type Product = z.infer<typeof Product>

export const ProductSort = z.enum(['relevance', 'price_asc', 'price_desc', 'comparable_asc'])
export type ProductSort = z.infer<typeof ProductSort>

const SearchText = optionalText(LIMITS.searchLength)
const FacetChoice = optionalText(600)
  .regex(/^\w+:./)
  .transform((choice) => choice.replaceAll('%2C', ','))

export const ProductQuery = PageQuery.extend({
  q: SearchText.optional(),
  kind: ProductKind.optional(),
  category: optionalText(80).optional(),
  /** `KEY:VALUE,…`, with `%2C` for a value's own comma. Values of one key widen the list. */
  filter: commaList(FacetChoice, 40).default([]),
  sort: ProductSort.default('relevance'),
  facets: QueryFlag.default(false),
})
export type ProductQuery = z.output<typeof ProductQuery>

export const ProductFacet = z.object({
  key: z.string(),
  label: z.string(),
  /** Each count is what the list would hold with that value as this facet's only choice. */
  values: z.array(z.object({ value: z.string(), label: z.string(), count: z.int() })),
})
export type ProductFacet = z.infer<typeof ProductFacet>

export const ProductPage = pageOf(Product).extend({
  facets: z.array(ProductFacet).optional(),
  /** What was searched for in place of words that found nothing. */
  searchedFor: z.string().optional(),
  /** True when nothing matches every word, and these match some. */
  isPartial: z.boolean().optional(),
})
export type ProductPage = z.infer<typeof ProductPage>

export const Shelf = z.object({
  kind: ProductKind,
  category: z.string(),
  total: z.int(),
  picture: Picture.nullable(),
})
export type Shelf = z.infer<typeof Shelf>

export const ComparisonRow = z.object({
  key: z.string(),
  label: z.string(),
  help: z.string().nullable(),
  cells: z.array(z.object({ text: z.string().nullable(), isBest: z.boolean() })),
  differs: z.boolean(),
})
export type ComparisonRow = z.infer<typeof ComparisonRow>

export const RelatedProducts = z.object({
  family: z.array(Product),
  alternatives: z.array(Product),
  goesWith: z.array(
    z.object({ need: z.enum(NEED_IDS), product: Product, otherTins: z.array(Product) }),
  ),
  installer: Product.nullable(),
})
export type RelatedProducts = z.infer<typeof RelatedProducts>

export const listProducts = endpoint({
  method: 'get',
  path: '/products',
  summary: 'Browse or search materials and services',
  access: 'signed_in',
  query: ProductQuery,
  reply: ProductPage,
})

export const listShelves = endpoint({
  method: 'get',
  path: '/products/categories',
  summary: 'The categories that have something on sale',
  access: 'signed_in',
  reply: z.object({ items: z.array(Shelf) }),
})

export const suggestProducts = endpoint({
  method: 'get',
  path: '/products/suggestions',
  summary: 'Phrases and products for a search that is still being typed',
  access: 'signed_in',
  query: z.object({ q: SearchText, kind: ProductKind.optional() }),
  reply: z.object({ phrases: z.array(z.string()), products: z.array(Product) }),
})

export const compareProducts = endpoint({
  method: 'get',
  path: '/products/compare',
  summary: 'Two to four products of one kind, side by side. Hidden ones are left out',
  access: 'signed_in',
  query: z.object({ ids: commaList(Id, 100) }),
  reply: z.object({ items: z.array(Product), rows: z.array(ComparisonRow) }),
})

export const getProduct = endpoint({
  method: 'get',
  path: '/products/:id',
  summary: 'One product that is on sale',
  access: 'signed_in',
  params: IdParams,
  reply: Product,
})

export const getRelatedProducts = endpoint({
  method: 'get',
  path: '/products/:id/related',
  summary: 'Its other sizes and colours, alternatives, what goes with it and who installs it',
  access: 'signed_in',
  params: IdParams,
  reply: RelatedProducts,
})
