import { z } from 'zod'
import { designModelSchema } from './model'

export const IDEA_CATEGORIES = ['house', 'bathroom', 'garage', 'garden', 'other'] as const
export const IDEA_STYLES = [
  'modern',
  'minimal',
  'contemporary',
  'tropical',
  'thai_contemporary',
  'lanna',
  'nordic',
  'japanese',
  'loft',
  'colonial',
  'farmhouse',
] as const
/** A house has `street`, `dusk` and `cutaway`. Other ideas have `eye_level` and one of the last two. */
export const PICTURE_VIEWS = ['street', 'eye_level', 'dusk', 'cutaway'] as const

const bilingual = z.object({ en: z.string().min(1), th: z.string().min(1) })

/** An idea as it ships with the product. */
export const libraryIdeaSchema = z.object({
  slug: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  category: z.enum(IDEA_CATEGORIES),
  style: z.enum(IDEA_STYLES),
  title: bilingual,
  description: bilingual,
  /** The cover comes first. Each is a 4:3 WebP in the library's pictures folder. */
  pictures: z.array(z.object({ view: z.enum(PICTURE_VIEWS), file: z.string() })),
  model: designModelSchema,
})

export type LibraryIdea = z.infer<typeof libraryIdeaSchema>
export type IdeaCategory = LibraryIdea['category']
export type IdeaStyle = LibraryIdea['style']
export type PictureView = (typeof PICTURE_VIEWS)[number]
