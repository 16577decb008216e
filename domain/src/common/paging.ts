import { z } from 'zod'
import { optionalText, wholeNumber } from './fields'

export const PageQuery = z.object({
  limit: wholeNumber({ min: 1, max: 100 }).default(24),
  cursor: optionalText(2000).optional(),
})
export type PageQuery = z.infer<typeof PageQuery>

export interface PageOf<T> {
  items: T[]
  nextCursor: string | null
  total: number
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString>; total: z.ZodInt }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable(), total: z.int() })
}
