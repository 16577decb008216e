import { z } from 'zod'
import {
  Baht,
  commaList,
  endpoint,
  IdParams,
  LIMITS,
  optionalText,
  pageOf,
  PageQuery,
  Picture,
  requiredText,
  saying,
  StoredFile,
  typedBaht,
  typedNumber,
  wholeNumber,
} from '../common'
import { DESIGN_FEATURES, designModelSchema, IDEA_CATEGORIES, IDEA_STYLES } from '../design'
import { IdeaCost } from '../ideas/cost'
import { SmallestPlot } from '../ideas/plot'
import { Tier } from '../planning/budget'
import { FileIds } from './parts'

const Category = z.enum(IDEA_CATEGORIES)
const Style = z.enum(IDEA_STYLES)
const Feature = z.enum(DESIGN_FEATURES)
const RoomCount = wholeNumber({ min: 0, max: 50 })
const FloorArea = typedNumber({ min: 0, max: 100_000 })

export const PlotSide = typedNumber({ above: 0, max: 10_000 })

export const IdeaSort = z.enum(['featured', 'cost_asc', 'cost_desc', 'area_asc', 'area_desc'])
export type IdeaSort = z.infer<typeof IdeaSort>

export const IdeaFilters = z
  .object({
    q: optionalText(LIMITS.searchLength),
    category: Category,
    style: Style,
    bedrooms: RoomCount,
    bathrooms: RoomCount,
    storeys: wholeNumber({ min: 1, max: 50 }),
    parking: RoomCount,
    minAreaM2: FloorArea,
    maxAreaM2: FloorArea,
    maxCostTHB: typedBaht({ above: 0 }),
    /** The tier that `maxCostTHB` is judged at: standard, unless given. */
    tier: Tier,
    features: commaList(Feature, DESIGN_FEATURES.length),
    plotWidthM: PlotSide,
    plotDepthM: PlotSide,
    plotAreaM2: typedNumber({ above: 0, max: 100_000_000 }),
    sort: IdeaSort,
  })
  .partial()
  .refine(({ minAreaM2 = 0, maxAreaM2 = Infinity }) => !(minAreaM2 > maxAreaM2), {
    path: ['minAreaM2'],
    ...saying({ en: 'The minimum is above the maximum', th: 'ค่าต่ำสุดมากกว่าค่าสูงสุด' }),
  })
export type IdeaFilters = z.infer<typeof IdeaFilters>

export const IdeaSummary = z.object({
  id: z.uuid(),
  category: Category,
  style: Style,
  title: z.string(),
  description: z.string(),
  pictures: z.array(Picture),
  imageUrls: z.array(z.string()),
  /** Indoor area, or the whole area of a garage or garden. */
  areaM2: z.number().nullable(),
  bedrooms: z.int().nullable(),
  bathrooms: z.int().nullable(),
  storeys: z.int().nullable(),
  costMinTHB: Baht,
  costMaxTHB: Baht,
  published: z.boolean(),
})
export type IdeaSummary = z.infer<typeof IdeaSummary>

const metres = z.number()
const Floor = z.object({
  rooms: z.array(
    z.object({
      id: z.string(),
      kind: z.string(),
      x: metres,
      y: metres,
      width: metres,
      depth: metres,
    }),
  ),
  doors: z.array(z.object({ from: z.string(), to: z.string() })),
})

/** What follows from an idea's model. One that ops added with photos alone has none of it. */
export const IdeaDesign = z.object({
  model: designModelSchema,
  floors: z.array(Floor),
  widthM: metres,
  depthM: metres,
  indoorM2: z.number(),
  coveredOutdoorM2: z.number(),
  gardenM2: z.number(),
  parking: z.int(),
  features: z.array(Feature),
  cost: IdeaCost,
  /** Null for all but houses. */
  smallestPlot: SmallestPlot.nullable(),
})
export type IdeaDesign = z.infer<typeof IdeaDesign>

export const Idea = IdeaSummary.extend(IdeaDesign.partial().shape)
export type Idea = z.infer<typeof Idea>
export type DesignedIdea = IdeaSummary & IdeaDesign

export function hasDesign(idea: Idea): idea is DesignedIdea {
  return idea.model !== undefined
}

const Counts = z.record(z.string(), z.int())

/** For each option, how many ideas would match if it were chosen. */
export const IdeaFacets = z.object({
  total: z.int(),
  bedrooms: Counts,
  bathrooms: Counts,
  storeys: Counts,
  parking: Counts,
  features: Counts,
})
export type IdeaFacets = z.infer<typeof IdeaFacets>

export const IDEA_COUNT_OPTIONS = {
  bedrooms: [1, 2, 3, 4, 5],
  bathrooms: [1, 2, 3, 4],
  storeys: [1, 2, 3],
  parking: [1, 2],
}

export const IdeaShelf = z.object({ id: Style, total: z.int(), ideas: z.array(IdeaSummary) })
export type IdeaShelf = z.infer<typeof IdeaShelf>

function orBlank<Output, Input>(
  field: z.ZodType<Output, Input>,
): z.ZodType<Output | null, Input | null> {
  return z.preprocess((typed: Input | null) => (typed === '' ? null : typed), field.nullable())
}

export const IdeaForm = z.object({
  category: Category,
  style: Style,
  titleTh: requiredText(120),
  titleEn: requiredText(120),
  descriptionTh: optionalText(4000),
  descriptionEn: optionalText(4000),
  published: z.boolean(),
  pictureIds: FileIds,
  areaM2: orBlank(typedNumber({ above: 0, max: 5000 })),
  bedrooms: orBlank(RoomCount),
  bathrooms: orBlank(RoomCount),
  costMinTHB: orBlank(typedBaht({ above: 0 })),
  costMaxTHB: orBlank(typedBaht({ above: 0 })),
})
export type IdeaForm = z.infer<typeof IdeaForm>

/** An idea as ops edits it. A library idea's pictures, category, facts and cost follow its model. */
export const EditableIdea = IdeaSummary.pick({
  id: true,
  category: true,
  style: true,
  published: true,
  areaM2: true,
  bedrooms: true,
  bathrooms: true,
}).extend({
  fromLibrary: z.boolean(),
  titleTh: z.string(),
  titleEn: z.string(),
  descriptionTh: z.string(),
  descriptionEn: z.string(),
  photos: z.array(StoredFile),
  costMinTHB: Baht.nullable(),
  costMaxTHB: Baht.nullable(),
})
export type EditableIdea = z.infer<typeof EditableIdea>

const IdeaPageQuery = IdeaFilters.safeExtend(PageQuery.shape)

export const listIdeas = endpoint({
  method: 'get',
  path: '/ideas',
  summary: 'Published ideas. Bedrooms, bathrooms and parking mean "at least"',
  access: 'signed_in',
  query: IdeaPageQuery,
  reply: pageOf(IdeaSummary),
})

export const countIdeaFacets = endpoint({
  method: 'get',
  path: '/idea-facets',
  summary: 'How many ideas each further filter would leave',
  access: 'signed_in',
  query: IdeaFilters,
  reply: IdeaFacets,
})

export const listIdeaShelves = endpoint({
  method: 'get',
  path: '/idea-shelves',
  summary: 'The first houses of each style',
  access: 'signed_in',
  reply: pageOf(IdeaShelf),
})

export const getIdea = endpoint({
  method: 'get',
  path: '/ideas/:id',
  summary: 'An idea with its plans, cost by tier and smallest plot',
  access: 'signed_in',
  params: IdParams,
  reply: Idea,
})

export const listSimilarIdeas = endpoint({
  method: 'get',
  path: '/ideas/:id/similar',
  summary: 'The ideas nearest to this one in style, size and rooms',
  access: 'signed_in',
  params: IdParams,
  reply: pageOf(IdeaSummary),
})

export const getIdeaPdf = endpoint({
  method: 'get',
  path: '/ideas/:id/pdf',
  summary: "An idea's pictures, facts and plans, for the family or a builder",
  access: 'signed_in',
  params: IdParams,
  reply: z.string(),
  produces: 'application/pdf',
})

export const listAllIdeas = endpoint({
  method: 'get',
  path: '/ops/ideas',
  summary: 'All ideas, unpublished ones too',
  access: ['ops'],
  query: IdeaPageQuery,
  reply: pageOf(IdeaSummary),
})

export const getEditableIdea = endpoint({
  method: 'get',
  path: '/ops/ideas/:id',
  summary: 'An idea in both languages, to edit',
  access: ['ops'],
  params: IdParams,
  reply: EditableIdea,
})

export const createIdea = endpoint({
  method: 'post',
  path: '/ops/ideas',
  summary: 'Add an idea with photos',
  access: ['ops'],
  body: IdeaForm,
  reply: EditableIdea,
})

export const changeIdea = endpoint({
  method: 'patch',
  path: '/ops/ideas/:id',
  summary: 'Change or unpublish an idea. No upgrade undoes the change',
  access: ['ops'],
  params: IdParams,
  body: IdeaForm.partial(),
  reply: EditableIdea,
})
