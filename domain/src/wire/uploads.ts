import { z } from 'zod'
import { endpoint, QueryFlag, StoredFile } from '../common'

export const uploadFile = endpoint({
  method: 'post',
  path: '/uploads',
  summary: 'Store a photo or design file. It is private unless ops asks for a public picture',
  access: 'signed_in',
  upload: true,
  query: z.object({ public: QueryFlag.default(false) }),
  reply: StoredFile,
})
