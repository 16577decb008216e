import {
  describeIssue,
  inBothLanguages,
  LIMITS,
  type Endpoint,
  type Language,
  type Parsed,
  type ReplyOf,
} from '@saoek/domain'
import type { Request, Response, Router } from 'express'
import type { z } from 'zod'
import { refuse } from '../i18n/frame'
import { receiveFile, type ReceivedFile } from './receiveFile'
import { jsonText, RawReply } from './replies'
import type { Account } from './sessionCache'

export type { Account }

export interface Call<E extends Endpoint> {
  account: E['access'] extends 'public' ? Account | undefined : Account
  language: Language
  params: Parsed<E, 'params'>
  query: Parsed<E, 'query'>
  body: Parsed<E, 'body'>
  file: E['upload'] extends true ? ReceivedFile : undefined
  req: Request
  res: Response
}

type Answer<E extends Endpoint> = ReplyOf<E> | RawReply

const MOST_FIELDS_NAMED = 50
const mounted = new WeakMap<Router, Endpoint[]>()

export function endpointsOf(router: Router): Endpoint[] {
  return mounted.get(router) ?? []
}

export function languageOf(req: Request): Language {
  const header = req.headers['accept-language'] ?? 'en'
  if (header === 'en' || header === 'th') return header
  return req.acceptsLanguages('en', 'th') === 'th' ? 'th' : 'en'
}

/** Parses untrusted input, or throws a 422 that names each field at fault. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true })
  if (result.success) return result.data
  const faults = result.error.issues.slice(0, MOST_FIELDS_NAMED).map((issue) => ({
    field: issue.path.join('.').slice(0, 200) || 'body',
    text: inBothLanguages((language) => describeIssue(issue, language)),
  }))
  const refusal = refuse(422, 'invalid_input', faults[0].field, faults[0].text)
  for (const { field, text } of faults) refusal.at(field, text)
  throw refusal
}

function authorise({ access }: Endpoint, account: Account | undefined): void {
  if (access === 'public') return
  if (!account) throw refuse(401, 'not_signed_in')
  if (access !== 'signed_in' && !access.includes(account.role)) throw refuse(403, 'wrong_role')
}

/** A path that cannot name a record is as missing as one that names none. */
function parseParams(schema: z.ZodType, params: unknown): unknown {
  const result = schema.safeParse(params)
  if (!result.success) throw refuse(404, 'not_found').at(result.error.issues[0].path.join('.'))
  return result.data
}

/** Mounts an endpoint: authorise, parse, call the handler, reply. */
export function serve<E extends Endpoint>(
  router: Router,
  endpoint: E,
  handler: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
  { mostUploadBytes }: { mostUploadBytes: number } = { mostUploadBytes: LIMITS.importBytes },
): void {
  mounted.set(router, [...endpointsOf(router), endpoint])
  router[endpoint.method](endpoint.path, async (req: Request, res: Response) => {
    const account: Account | undefined = res.locals.account
    authorise(endpoint, account)
    const call = {
      account,
      language: languageOf(req),
      params: endpoint.params && parseParams(endpoint.params, req.params),
      query: endpoint.query && parseInput(endpoint.query, req.query),
      body: endpoint.body && parseInput(endpoint.body, req.body ?? {}),
      file: endpoint.upload && (await receiveFile(req, res, mostUploadBytes)),
      req,
      res,
    }
    const answer = await handler(call as Call<E>)
    const reply = answer instanceof RawReply ? answer : jsonText(JSON.stringify(answer))
    reply.send(res.status(endpoint.status ?? 200))
  })
}
