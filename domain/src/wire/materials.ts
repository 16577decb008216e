import { z } from 'zod'
import { BUILDING_STAGES } from '../catalogue/materials/requirements'
import { NEED_IDS } from '../catalogue/needs'
import {
  Baht,
  commaList,
  Done,
  endpoint,
  Id,
  IdParams,
  LIMITS,
  Moment,
  optionalText,
  pageOf,
  PageQuery,
  requiredText,
  wholeNumber,
} from '../common'
import { designModelSchema } from '../design'
import { Tier } from '../planning/budget'
import { IdeaSummary } from './ideas'
import { Product } from './products'

const MOST_LINES = 120
const NeedKey = z.enum(NEED_IDS)
/** A need, or for a tile's adhesive and grout `TILE_NEED/NEED`. */
const LineKey = z.string().regex(/^[a-z_]{1,30}(\/[a-z_]{1,30})?$/)

const LineChoice = z.object({
  productId: Id,
  /** The line's `pack` when this was chosen. */
  pack: optionalText(60).optional(),
  qty: wholeNumber({ min: 1, max: LIMITS.quantity }).optional(),
})
const LineChoices = z
  .record(LineKey, LineChoice)
  .refine((choices) => Object.keys(choices).length <= MOST_LINES)
  .default({})

/** What a person has made of a design's list. */
export const MaterialSelection = z.object({
  tier: Tier,
  /** Swaps and typed quantities, which hold in every tier. */
  chosen: LineChoices,
  /** The tier's products when the list was saved. */
  kept: LineChoices,
  skipped: z.array(LineKey).max(MOST_LINES).default([]),
  /** What went into the cart from this list. */
  carted: LineChoices,
})
export type MaterialSelection = z.output<typeof MaterialSelection>

export const MaterialOffers = z.object({
  /** For each need that the shop can meet, a product's id in each tier. */
  picks: z.partialRecord(NeedKey, z.array(z.uuid())),
  products: z.array(Product),
})
export type MaterialOffers = z.infer<typeof MaterialOffers>

export const MaterialLine = z.object({
  key: z.string(),
  group: z.enum(BUILDING_STAGES),
  need: NeedKey,
  /** Null, with `unitPrice`, for a need that the shop cannot meet. `qty` is then as measured. */
  productId: z.uuid().nullable(),
  name: z.string(),
  unit: z.string(),
  pack: z.string(),
  qty: z.number(),
  unitPrice: Baht.nullable(),
  totalTHB: Baht,
  basis: z.string(),
  state: z.enum(['not_sold', 'no_coverage', 'replaced', 'repacked']).nullable(),
  included: z.boolean(),
  /** Each room's share of what was measured. */
  rooms: z.record(z.string(), z.number()),
})
export type MaterialLine = z.infer<typeof MaterialLine>

export const PricedMaterials = z.object({
  tier: Tier,
  lines: z.array(MaterialLine),
  totalTHB: Baht,
  tierTotals: z.record(Tier, Baht),
})
export type PricedMaterials = z.infer<typeof PricedMaterials>

export const MaterialListName = z.object({ name: requiredText(80) })
const MaterialListFields = MaterialListName.extend({ ideaId: Id, selection: MaterialSelection })
export type MaterialListFields = z.output<typeof MaterialListFields>

/** All that the app needs to price a list by itself, as it is edited. */
export const MaterialSheet = MaterialListFields.extend({
  name: z.string(),
  /** Null for an idea that has only photos. */
  model: designModelSchema.nullable(),
  offers: MaterialOffers,
  /** By product, what the owner has paid for since saving the list. */
  ordered: z.record(z.string(), z.int()),
})
export type MaterialSheet = z.infer<typeof MaterialSheet>

export const MaterialListSummary = z.object({
  id: z.uuid(),
  name: z.string(),
  tier: Tier,
  updatedAt: Moment,
  idea: IdeaSummary,
})
export type MaterialListSummary = z.infer<typeof MaterialListSummary>

const SelectionJson = z
  .string()
  .transform((text): unknown => {
    try {
      return JSON.parse(text)
    } catch {
      return text
    }
  })
  .pipe(MaterialSelection)

const reading = { method: 'get', access: 'signed_in', params: IdParams } as const
const sheet = {
  ...reading,
  query: z.object({ also: commaList(Id, 2 * MOST_LINES).default([]) }),
  reply: MaterialSheet,
} as const
const FileQuery = z.object({ format: z.enum(['pdf', 'csv']), selection: SelectionJson.optional() })
const file = {
  ...reading,
  query: FileQuery,
  produces: 'application/octet-stream',
  reply: z.string(),
} as const

export const getIdeaMaterials = endpoint({
  ...reading,
  path: '/ideas/:id/materials',
  summary: 'A design’s materials at today’s prices. An idea with only photos has no lines',
  query: z.object({ tier: Tier.default('standard') }),
  reply: PricedMaterials,
})

export const getIdeaSheet = endpoint({
  ...sheet,
  path: '/ideas/:id/materials/sheet',
  summary: 'A design with the products that meet its needs, and those named in `also`',
})

export const getIdeaMaterialsFile = endpoint({
  ...file,
  path: '/ideas/:id/materials/file',
  summary: 'A design’s list as a PDF or CSV file. `selection` is JSON',
})

export const listMaterialChoices = endpoint({
  ...reading,
  path: '/material-needs/:need/products',
  summary: 'Products in stock that meet a need, cheapest first',
  params: z.object({ need: NeedKey }),
  reply: z.object({ items: z.array(Product) }),
})

export const listIdeasUsingProduct = endpoint({
  ...reading,
  path: '/products/:id/ideas',
  summary: 'Designs that have a need which this product meets',
  reply: z.object({ items: z.array(IdeaSummary) }),
})

export const listMaterialLists = endpoint({
  method: 'get',
  path: '/material-lists',
  summary: 'My saved material lists',
  access: 'signed_in',
  query: PageQuery,
  reply: pageOf(MaterialListSummary),
})

export const getMaterialList = endpoint({
  ...sheet,
  path: '/material-lists/:id',
  summary: 'A saved list, with today’s products and what has been bought',
})

export const getMaterialListFile = endpoint({
  ...file,
  path: '/material-lists/:id/file',
  summary: 'A saved list as a PDF or CSV file',
})

export const saveMaterialList = endpoint({
  ...reading,
  method: 'put',
  path: '/material-lists/:id',
  summary: 'Save a list under an id that the caller makes',
  body: MaterialListFields,
  reply: Done,
})

export const deleteMaterialList = endpoint({
  ...reading,
  method: 'delete',
  path: '/material-lists/:id',
  summary: 'Delete a saved list',
  reply: Done,
})
