import { EventEmitter } from 'node:events'
import pg from 'pg'
import type { StorageSettings } from '../config/settings'
import type { Log } from './log'

export interface Rows<Row> {
  rows: Row[]
  rowCount: number | null
}

export interface QueryOptions {
  /** Plan afresh on every run, for a query whose best plan depends on its values. */
  replan?: boolean
}

/** The pool or a transaction's client. */
export interface Db {
  query<Row = unknown>(sql: string, values?: unknown[], options?: QueryOptions): Promise<Rows<Row>>
}

/** Use nothing but `tx` inside a transaction: the embedded database has one connection. */
export interface Tx extends Db {
  afterCommit(callback: () => void): void
  /** Sends a socket event to every device of an account, once the transaction has committed. */
  tell(accountId: string, event: string, payload?: unknown): void
}

export interface Database extends Db {
  embedded: boolean
  pool: pg.Pool
  commits: EventEmitter<{ tell: Parameters<Tx['tell']> }>
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>
  close(): Promise<void>
}

const { builtins } = pg.types
const parseTime: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ)
const types = new pg.TypeOverrides()
types.setTypeParser(builtins.INT8, Number)
types.setTypeParser(builtins.DATE, String)
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTime(String(text)).toISOString())

const DEADLOCK = '40P01'
const MOST_PREPARED_STATEMENTS = 600
const statementNames = new Map<string, string>()

function statementName(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MOST_PREPARED_STATEMENTS) {
    statementNames.set(sql, `s${statementNames.size}`)
  }
  return statementNames.get(sql)
}

function querying(client: pg.Pool | pg.PoolClient, prepare: boolean): Db['query'] {
  return (text, values, options) => {
    const name = prepare && values && !options?.replan ? statementName(text) : undefined
    return client.query<never>({ text, values, name })
  }
}

/** A `command` may share the embedded database of a running server. A second `server` may not. */
export async function openDatabase(
  settings: StorageSettings,
  log: Log,
  user: 'server' | 'command' = 'server',
): Promise<Database> {
  const engine = settings.DATABASE_URL ? undefined : await import('./embeddedDb')
  const open = user === 'server' ? engine?.startEmbeddedDb : engine?.visitEmbeddedDb
  const embedded = await open?.(settings.DATA_DIR)
  const pool = new pg.Pool({
    types,
    ...(embedded?.connection ?? {
      connectionString: settings.DATABASE_URL,
      max: 12,
      idleTimeoutMillis: 300_000,
      connectionTimeoutMillis: 15_000,
    }),
  })
  // A connection can drop while idle or between two queries. The next query reports it.
  pool.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost'))
  pool.on('connect', (client) => client.on('error', () => {}))
  embedded?.admitGuests(pool)
  const commits: Database['commits'] = new EventEmitter()

  async function attempt<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const client = await pool.connect()
    const callbacks: (() => void)[] = []
    let result: Result
    try {
      await client.query('BEGIN')
      result = await work({
        query: querying(client, !embedded),
        afterCommit: (callback) => callbacks.push(callback),
        tell: (...message) => callbacks.push(() => commits.emit('tell', ...message)),
      })
      await client.query('COMMIT')
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {})
      throw error
    } finally {
      client.release()
    }
    for (const callback of callbacks) callback()
    return result
  }

  return {
    embedded: embedded !== undefined,
    pool,
    commits,
    query: querying(pool, !embedded),
    // PostgreSQL breaks a deadlock by undoing one side, which can then simply run again.
    transaction: (work) =>
      attempt(work).catch((error) => {
        if (error?.code !== DEADLOCK) throw error
        log.warn('a transaction runs again after a deadlock')
        return attempt(work)
      }),
    async close(): Promise<void> {
      await pool.end()
      await embedded?.stop()
    },
  }
}

/** Whether a query failed on the named unique index or check. */
export function breaks(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint
}
