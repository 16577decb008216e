import { freePort } from '@saoek/dev/postgres'
import { createScratchStorage } from '@saoek/dev/scratchStorage'
import { SAOEK_FROM_SOURCE, spawnServer, type ServerProcess } from '@saoek/dev/serverProcess'
import { startStandIns } from '@saoek/dev/standIns/index'
import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { readStorageSettings } from '../src/config/settings'
import { openDatabase } from '../src/lib/db'
import { createLog } from '../src/lib/log'

export function runSaoek(variables: object, ...command: string[]) {
  return promisify(execFile)(process.execPath, [...SAOEK_FROM_SOURCE, ...command], {
    env: { ...process.env, ...variables },
  })
}

export function connectTo(variables: Record<string, string>) {
  return openDatabase(readStorageSettings(variables), createLog('silent'), 'command')
}

/** Server processes that share one empty database: on the PostgreSQL given, or with '' embedded. */
export async function createFleet(databaseServer?: string) {
  const storage = await createScratchStorage(databaseServer)
  const standIns = await startStandIns(storage.variables.DATA_DIR)
  const variables = { ...storage.variables, ...standIns.variables, PAYMENT_TIMEOUT_SECONDS: '4' }
  const started: ServerProcess[] = []

  /** Given an earlier server, takes its port, so that its clients carry on. */
  async function start(earlier?: ServerProcess) {
    const PORT = earlier ? new URL(earlier.origin).port : String(await freePort())
    const server = await spawnServer({ ...variables, PORT })
    started.push(server)
    return server
  }

  async function stop() {
    await Promise.all(started.map((server) => server.stop('SIGKILL')))
    await standIns.stop()
    await storage.remove()
  }

  return { variables, standIns, start, stop }
}

export type Fleet = Awaited<ReturnType<typeof createFleet>>
