import type { PageOf, PageQuery } from '@saoek/domain'
import { z } from 'zod'
import { refuse } from '../i18n/frame'
import type { Db, QueryOptions } from './db'
import { sha256 } from './hash'

export interface Listing extends QueryOptions {
  select: string
  from: string
  where?: string
  values?: unknown[]
  /** Expressions that are never null and together unique, such as `['created_at', 'id']`. */
  orderBy: string[]
  descending?: boolean
}

function seal(payload: string, scope: unknown): string {
  return sha256(payload + JSON.stringify(scope)).slice(0, 12)
}

/** An opaque cursor that only opens under the same `scope`: the filters and order of its list. */
export function writeCursor(position: unknown, scope: unknown): string {
  const payload = Buffer.from(JSON.stringify(position)).toString('base64url')
  return `${payload}.${seal(payload, scope)}`
}

export function readCursor<Shape>(cursor: string, scope: unknown, shape: z.ZodType<Shape>): Shape {
  const [payload, check] = cursor.split('.')
  try {
    z.literal(seal(payload, scope)).parse(check)
    return shape.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()))
  } catch {
    throw refuse(422, 'stale_cursor').at('cursor')
  }
}

const Position = z.object({ after: z.array(z.string()), total: z.int() })

/** One keyset page in one query. The total is counted for the first page and carried onward. */
export async function pageOf<Row>(db: Db, listing: Listing, page: PageQuery): Promise<PageOf<Row>> {
  const { select, from, where = 'true', values = [], orderBy, descending } = listing
  const scope = [where, values, orderBy, descending]
  const position = page.cursor ? readCursor(page.cursor, scope, Position) : undefined
  const after = position ? orderBy.map((_key, index) => position.after[index]) : []
  const marks = after.map((_value, index) => `$${values.length + 2 + index}`)

  const { rows } = await db.query<{ pageKeys: string[]; pageTotal?: number }>(
    `SELECT ${select}, json_build_array(${orderBy.map((key) => `(${key})::text`)}) AS "pageKeys"
       ${position ? '' : `, (SELECT count(*) FROM ${from} WHERE ${where}) AS "pageTotal"`}
     FROM ${from}
     WHERE (${where}) ${position ? `AND (${orderBy}) ${descending ? '<' : '>'} (${marks})` : ''}
     ORDER BY ${orderBy.map((key) => (descending ? `${key} DESC` : key))}
     LIMIT $${values.length + 1}`,
    [...values, page.limit + 1, ...after],
    listing,
  )
  const total = position?.total ?? rows[0]?.pageTotal ?? 0
  const last = rows.length > page.limit ? rows[page.limit - 1] : undefined
  return {
    items: rows.slice(0, page.limit).map(({ pageKeys, pageTotal, ...row }) => row as Row),
    nextCursor: last ? writeCursor({ after: last.pageKeys, total }, scope) : null,
    total,
  }
}
