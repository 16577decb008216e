import { z } from 'zod'
import { endpoint, StoredFile } from '../common'

/** `photo` and `public` take photos alone. `design`, like no purpose, also takes drawings. */
export const UploadPurpose = z.enum(['photo', 'public', 'design'])
export type UploadPurpose = z.infer<typeof UploadPurpose>

export const uploadFile = endpoint({
  method: 'post',
  path: '/uploads',
  summary: 'Store a photo or design file. It is private unless ops asks for a public picture',
  access: 'signed_in',
  upload: true,
  query: z.object({ purpose: UploadPurpose.optional() }),
  reply: StoredFile,
})
