import { createWriteStream, existsSync } from 'node:fs'
import {
  cp,
  mkdir,
  mkdtemp,
  open,
  readFile,
  rename,
  rm,
  symlink,
  writeFile,
} from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import * as tar from 'tar'
import { z } from 'zod'
import { SetupError } from '../config/settings'
import type { Database, Tx } from '../lib/db'
import { appliedMigrations, knownMigrations, migrate } from '../lib/migrate'
import {
  holdsShopData,
  insertLines,
  listTables,
  readSequences,
  readTable,
  refillTables,
  ROWS_A_BATCH,
  writeSequences,
  type Table,
} from '../models/snapshot'

const Manifest = z.object({
  migrations: z.array(z.string()),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  sequences: z.record(z.string(), z.number()),
})
export type Manifest = z.infer<typeof Manifest>

export interface Storage {
  db: Database
  dataDir: string
  report(progress: string): void
}

async function inWorkFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(join(dataDir, 'uploads'), { recursive: true, mode: 0o700 })
  const folder = await mkdtemp(join(dataDir, 'backup-'))
  return work(folder).finally(() => rm(folder, { recursive: true }))
}

async function dumpTables(tx: Tx, folder: string, report: Storage['report']): Promise<Manifest> {
  await tx.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY')
  const tables: Manifest['tables'] = []
  for (const table of await listTables(tx)) {
    let rows = 0
    async function* text(): AsyncGenerator<string> {
      for await (const lines of readTable(tx, table)) {
        rows += lines.length
        yield `${lines.join('\n')}\n`
      }
    }
    await pipeline(text, createWriteStream(join(folder, `${table.name}.jsonl`)))
    tables.push({ name: table.name, columns: table.columns.map(({ name }) => name), rows })
    if (rows > 0) report(`${table.name}: ${rows} rows`)
  }
  return { migrations: await appliedMigrations(tx), tables, sequences: await readSequences(tx) }
}

/** Records as of one moment, and every upload, in one .tar.gz that only its owner can read. */
export function writeBackup({ db, dataDir, report }: Storage, file: string): Promise<void> {
  return inWorkFolder(dataDir, async (cwd) => {
    const manifest = await db.transaction((tx) => dumpTables(tx, cwd, report))
    await writeFile(join(cwd, 'manifest.json'), JSON.stringify(manifest))
    await symlink(join(dataDir, 'uploads'), join(cwd, 'uploads'), 'junction')
    report('Packing records and uploads…')
    const parts = [
      'manifest.json',
      ...manifest.tables.map(({ name }) => `${name}.jsonl`),
      'uploads',
    ]
    const filter = (path: string): boolean => !path.endsWith('.part')
    const archive = tar.create({ cwd, gzip: true, follow: true, portable: true, filter }, parts)
    await pipeline(archive, createWriteStream(`${file}.part`, { mode: 0o600, flush: true }))
    await rename(`${file}.part`, file)
  })
}

async function unpack(file: string, cwd: string): Promise<Manifest> {
  if (!existsSync(file)) throw new SetupError(`${file} does not exist.`)
  try {
    tar.extract({ file, cwd, sync: true, strict: true, preserveOwner: false })
    return Manifest.parse(JSON.parse(await readFile(join(cwd, 'manifest.json'), 'utf8')))
  } catch (error) {
    throw new SetupError(`${file} is not a whole Saoek backup: ${(error as Error).message}`)
  }
}

async function migrateToBackup(db: Database, { migrations }: Manifest): Promise<void> {
  const [known, applied] = [await knownMigrations(), await appliedMigrations(db)]
  if (migrations.some((name) => !known.includes(name))) {
    throw new SetupError('This backup was made by a newer Saoek. Upgrade before restoring it.')
  }
  if (applied.length > migrations.length || (applied.length > 0 && (await holdsShopData(db)))) {
    throw new SetupError('This database is in use. Restore into an empty one, or a new DATA_DIR.')
  }
  if (applied.length < migrations.length) await migrate(db, migrations.length - applied.length)
}

async function loadTable(
  tx: Tx,
  folder: string,
  tables: Table[],
  saved: Manifest['tables'][number],
): Promise<void> {
  const present = tables.find(({ name }) => name === saved.name)?.columns ?? []
  const columns = saved.columns.flatMap((wanted) => present.filter(({ name }) => name === wanted))
  if (columns.length < saved.columns.length)
    throw new SetupError(`The table ${saved.name} does not match its migration.`)
  const table = { name: saved.name, columns }
  const batch: string[] = []
  let rows = 0
  for await (const line of (await open(join(folder, `${table.name}.jsonl`))).readLines()) {
    rows += 1
    if (batch.push(line) === ROWS_A_BATCH) await insertLines(tx, table, batch.splice(0))
  }
  await insertLines(tx, table, batch)
  if (rows !== saved.rows) throw new SetupError(`The backup lacks rows of ${table.name}.`)
}

/** Loads the records at the schema they were saved with, whole or not at all, then migrates them. */
export function restoreBackup({ db, dataDir, report }: Storage, file: string): Promise<Manifest> {
  return inWorkFolder(dataDir, async (folder) => {
    report('Unpacking…')
    const manifest = await unpack(file, folder)
    await migrateToBackup(db, manifest)
    await cp(join(folder, 'uploads'), join(dataDir, 'uploads'), { recursive: true })
    const tables = await listTables(db)
    await db.transaction((tx) =>
      refillTables(tx, tables, async () => {
        for (const saved of manifest.tables.filter(({ rows }) => rows > 0)) {
          await loadTable(tx, folder, tables, saved)
          report(`${saved.name}: ${saved.rows} rows`)
        }
        await writeSequences(tx, manifest.sequences)
      }),
    )
    await migrate(db)
    return manifest
  })
}
