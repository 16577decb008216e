import { readdir } from 'node:fs/promises'
import { parse } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Database, Db } from './db'

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url))
const START_UP_LOCK = 72_001

export async function knownMigrations(): Promise<string[]> {
  return (await readdir(MIGRATIONS_DIR)).map((file) => parse(file).name).sort()
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rowCount } = await db.query(`SELECT 1 WHERE to_regclass('migrations') IS NOT NULL`)
  if (!rowCount) return []
  const { rows } = await db.query<{ name: string }>('SELECT name FROM migrations ORDER BY name')
  return rows.map(({ name }) => name)
}

/** Applies the migrations not yet run, or only the next `count` of them. */
export async function migrate(db: Database, count?: number): Promise<void> {
  if (String(await appliedMigrations(db)) === String(await knownMigrations())) return
  const { runner } = await import('node-pg-migrate')
  const dbClient = await db.pool.connect()
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    })
  } finally {
    dbClient.release()
  }
}

/** Servers that start together take turns, so each finds the work of the last one done. */
export async function oneServerAtATime(db: Database, work: () => Promise<void>): Promise<void> {
  if (db.embedded) return work()
  const holder = await db.pool.connect()
  try {
    await holder.query('SELECT pg_advisory_lock($1)', [START_UP_LOCK])
    await work()
  } finally {
    // Closing the connection frees the lock.
    holder.release(true)
  }
}
