import { z } from 'zod'
import {
  Baht,
  endpoint,
  Id,
  IdParams,
  LIMITS,
  optionalText,
  pageOf,
  PageQuery,
  Picture,
  QueryFlag,
  requiredText,
  typedBaht,
  typedNumber,
  wholeNumber,
} from '../common'
import { ProductKind } from './products'

export const MOST_SPECS = 80

/** A product as ops keeps it. */
export const StockedProduct = z.object({
  id: z.uuid(),
  sku: z.string(),
  kind: ProductKind,
  category: z.string(),
  nameEn: z.string().nullable(),
  nameTh: z.string().nullable(),
  brand: z.string().nullable(),
  family: z.string().nullable(),
  unit: z.string(),
  priceTHB: Baht,
  /** On hand, counting what open orders hold. */
  stock: z.int(),
  held: z.int(),
  weightKg: z.number().nullable(),
  specs: z.record(z.string(), z.string()),
  pictures: z.array(Picture.extend({ id: z.uuid() })),
  active: z.boolean(),
})
export type StockedProduct = z.infer<typeof StockedProduct>

export const ProductFields = z.object({
  sku: requiredText(64),
  kind: ProductKind,
  category: requiredText(80),
  nameEn: optionalText(200).nullish(),
  nameTh: optionalText(200).nullish(),
  brand: optionalText(80).nullish(),
  family: optionalText(80).nullish(),
  unit: requiredText(30),
  priceTHB: typedBaht({ above: 0, max: '99999999.99' }),
  stock: wholeNumber({ min: 0, max: 1_000_000_000 }).optional(),
  weightKg: typedNumber({ min: 0, max: 100_000, places: 3 }).nullish(),
  /** Replaces the whole map. */
  specs: z.record(requiredText(60), optionalText(500)).optional(),
  /** Public uploads, the cover first. */
  pictureIds: z.array(Id).max(LIMITS.photosPerForm).optional(),
  active: z.boolean().optional(),
})
export const ProductChange = ProductFields.partial()
export type ProductChange = z.output<typeof ProductChange>

export const ImportError = z.object({ row: z.int(), column: z.string(), message: z.string() })
export type ImportError = z.infer<typeof ImportError>

export const ImportReport = z.object({
  applied: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Every change of stock, and the first few hundred other changes. A new product has no fields. */
  changes: z.array(
    z.object({
      row: z.int(),
      sku: z.string(),
      name: z.string(),
      fields: z.array(z.object({ column: z.string(), from: z.string(), to: z.string() })),
    }),
  ),
  /** The first few hundred of `errorCount`. */
  errors: z.array(ImportError),
  errorCount: z.int(),
  ignoredColumns: z.array(z.string()),
})
export type ImportReport = z.infer<typeof ImportReport>

const desk = { path: '/ops/products', access: ['ops'], reply: StockedProduct } as const
const one = { ...desk, path: '/ops/products/:id', params: IdParams } as const

export const DESK_VIEWS = ['all', 'sold_out', 'hidden'] as const

export const listStockedProducts = endpoint({
  ...desk,
  method: 'get',
  summary: 'Every product, newest first, found by part of its SKU or name',
  query: PageQuery.extend({
    q: optionalText(LIMITS.searchLength).default(''),
    view: z.enum(DESK_VIEWS).default('all'),
  }),
  reply: pageOf(StockedProduct),
})

export const createProduct = endpoint({
  ...desk,
  method: 'post',
  summary: 'Add a product',
  status: 201,
  body: ProductFields,
})

export const getStockedProduct = endpoint({
  ...one,
  method: 'get',
  summary: 'A product with its stock on hand',
})

export const changeProduct = endpoint({
  ...one,
  method: 'patch',
  summary: 'Change only the fields sent',
  body: ProductChange,
})

export const importProducts = endpoint({
  ...desk,
  method: 'post',
  path: '/ops/products/import',
  summary: 'Apply a CSV or xlsx price list, whole or not at all. A preview changes nothing',
  upload: true,
  query: z.object({ preview: QueryFlag.default(false) }),
  reply: ImportReport,
})

export const exportProducts = endpoint({
  ...desk,
  method: 'get',
  path: '/ops/products/export',
  summary: 'The whole catalogue as a CSV file that imports back unchanged',
  produces: 'text/csv',
  reply: z.string(),
})
