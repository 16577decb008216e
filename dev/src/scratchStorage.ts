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

/** An embedded database to copy, since making one takes seconds. It is made on first use. */
export interface Template {
  folder: string
  make(dataDir: string): Promise<void>
}

const EMPTY: Template = {
  folder: join(REPOSITORY, 'node_modules/.cache/saoek-empty-database'),
  make: async (dataDir) => (await startEmbeddedDb(dataDir)).stop(),
}

async function copyTemplate({ folder, make }: Template, dataDir: string): Promise<void> {
  if (!existsSync(folder)) {
    const draft = `${folder}-${randomUUID()}`
    await mkdir(draft, { recursive: true })
    await make(draft)
    // Another process may have got there first.
    await rename(draft, folder).catch(() => rm(draft, { recursive: true }))
  }
  await cp(folder, dataDir, { recursive: true })
}

async function administer(serverUrl: string, sql: string): Promise<void> {
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(sql).finally(() => client.end())
}

/** A new folder and database: on the server at `serverUrl`, or else embedded. */
export async function createScratchStorage(
  serverUrl = process.env.DATABASE_URL,
  template = EMPTY,
): Promise<ScratchStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'saoek-data-'))
  const name = `saoek_${randomUUID().replaceAll('-', '')}`
  if (serverUrl)
    await administer(serverUrl, `CREATE DATABASE ${name} ENCODING UTF8 TEMPLATE template0`)
  else await copyTemplate(template, DATA_DIR)
  const DATABASE_URL = serverUrl ? Object.assign(new URL(serverUrl), { pathname: name }).href : ''
  return {
    variables: { DATA_DIR, DATABASE_URL },
    async remove(): Promise<void> {
      if (serverUrl) await administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`)
      await rm(DATA_DIR, { recursive: true, force: true })
    },
  }
}
