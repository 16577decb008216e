import type { z } from 'zod'
import { optionalText, toArabicDigits } from '../common'

/** A code as people write it, with spaces, dashes or Thai digits, less all of those. */
export const TypedDigits: z.ZodString = optionalText(40).overwrite((typed) =>
  toArabicDigits(typed).replace(/[\s.\u200B-]/g, ''),
)

export function digitsOf(typed: string): string {
  return toArabicDigits(typed).replace(/\D/g, '')
}
