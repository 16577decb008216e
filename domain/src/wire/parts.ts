import { z } from 'zod'
import { Id, LIMITS } from '../common'

/** Whom a record belongs to, for the staff who work on it. */
export const Contact = z.object({ displayName: z.string(), phone: z.string() })
export type Contact = z.infer<typeof Contact>

/** Uploads to attach. One named twice counts once. */
export const FileIds = z
  .array(Id)
  .max(LIMITS.photosPerForm)
  .overwrite((ids) => [...new Set(ids)])
