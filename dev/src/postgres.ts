import { execFile, execFileSync } from 'node:child_process'
import { randomInt } from 'node:crypto'
import { existsSync } from 'node:fs'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { promisify } from 'node:util'
import getPort, { portNumbers } from 'get-port'
import { globSync } from 'tinyglobby'

export interface OwnPostgres {
  url: string
  /** Stops at once, as a power cut would. */
  crash(): Promise<unknown>
  start(): Promise<unknown>
  remove(): Promise<void>
}

/** The folder of PostgreSQL's server programs: on PATH, or where Debian puts them. */
export function findPostgres(): string | undefined {
  const debian = globSync('*/bin', {
    cwd: '/usr/lib/postgresql',
    onlyDirectories: true,
    absolute: true,
    expandDirectories: false,
  })
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...debian.sort().reverse()]
  return folders.find((folder) => existsSync(join(folder, 'initdb')))
}

/** Below the range that outgoing connections use, so that it stays free while a server restarts. */
export function freePort(): Promise<number> {
  const first = randomInt(20_000, 30_000)
  return getPort({ host: '127.0.0.1', port: portNumbers(first, first + 50) })
}

/** A PostgreSQL server in a temporary folder, for tests and benchmarks. */
export async function startPostgres(): Promise<OwnPostgres> {
  const programs = findPostgres()
  if (!programs) throw new Error('Install PostgreSQL 15 or later, or set DATABASE_URL.')
  const cwd = await mkdtemp(join(tmpdir(), 'saoek-postgres-'))
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']))
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined
  if (user) await chown(cwd, user.uid, user.gid)
  const run = (program: string, ...options: string[]): Promise<unknown> =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...options], { cwd, ...user })

  const port = await freePort()
  const options = `-p ${port} -k ${cwd} -c listen_addresses=127.0.0.1 -c max_connections=300`
  const start = (): Promise<unknown> => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start')
  const crash = (): Promise<unknown> => run('pg_ctl', '-m', 'immediate', '-w', 'stop')
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync')
  await start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().then(() => rm(cwd, { recursive: true })),
  }
}
