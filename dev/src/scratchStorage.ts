import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startEmbeddedDb } from '@saoek/server/lib/embeddedDb'
import pg from 'pg'
import { REPOSITORY } from './places'

export interface ScratchStorage {
  variables: { DATA_DIR: string; DATABASE_URL: string }
  remove(): Promise<void>
}

// Creating an embedded database takes seconds, and copying an empty one a moment.
const EMPTY_DATABASE = join(REPOSITORY, 'node_modules/.cache/saoek-empty-database')

async function copyEmptyDatabase(dataDir: string): Promise<void> {
  if (!existsSync(EMPTY_DATABASE)) {
    const draft = `${EMPTY_DATABASE}-${randomUUID()}`
    await mkdir(draft, { recursive: true })
    await (await startEmbeddedDb(draft)).stop()
    // Another process may have got there first.
    await rename(draft, EMPTY_DATABASE).catch(() => rm(draft, { recursive: true }))
  }
  await cp(EMPTY_DATABASE, dataDir, { recursive: true })
}

async function administer(serverUrl: string, sql: string): Promise<void> {
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(sql).finally(() => client.end())
}

/** An empty folder and database: a new one on the server at `serverUrl`, or else embedded. */
export async function createScratchStorage(
  serverUrl = process.env.DATABASE_URL,
): Promise<ScratchStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'saoek-data-'))
  const name = `saoek_${randomUUID().replaceAll('-', '')}`
  if (serverUrl)
    await administer(serverUrl, `CREATE DATABASE ${name} ENCODING UTF8 TEMPLATE template0`)
  else await copyEmptyDatabase(DATA_DIR)
  const DATABASE_URL = serverUrl ? Object.assign(new URL(serverUrl), { pathname: name }).href : ''
  return {
    variables: { DATA_DIR, DATABASE_URL },
    async remove(): Promise<void> {
      if (serverUrl) await administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`)
      await rm(DATA_DIR, { recursive: true, force: true })
    },
  }
}
