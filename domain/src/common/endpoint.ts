import { z } from 'zod'
import type { Role } from './role'

export type Access = 'public' | 'signed_in' | readonly Role[]

/** One HTTP route, declared once for the server, the app and the OpenAPI document. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** Below `/api`, with `:name` parameters. */
  path: string
  summary: string
  access: Access
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  reply: z.ZodType
  /** The status of a success, where it is not 200. */
  status?: number
  /** Takes a multipart `file` in place of a JSON body. */
  upload?: boolean
  /** Needs an `Idempotency-Key` header. */
  idempotent?: boolean
  /** The media type of a reply that is a file. */
  produces?: string
}

export function endpoint<const E extends Endpoint>(declared: E): E {
  return declared
}

type RequestPart = 'params' | 'query' | 'body'

/** A part of the request as the caller sends it. */
export type Sent<E extends Endpoint, P extends RequestPart> = E[P] extends z.ZodType
  ? z.input<E[P]>
  : undefined

/** A part of the request as the handler receives it. */
export type Parsed<E extends Endpoint, P extends RequestPart> = E[P] extends z.ZodType
  ? z.output<E[P]>
  : undefined

export type ReplyOf<E extends Endpoint> = z.output<E['reply']>

export const Done = z.object({ ok: z.literal(true) })
export type Done = z.infer<typeof Done>
export const DONE: Done = { ok: true }

export const ErrorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
})
export type ErrorReply = z.infer<typeof ErrorReply>
