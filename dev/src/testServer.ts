import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { Role, type Endpoint } from '@saoek/domain'
import { readSettings, type Variables } from '@saoek/server/config/settings'
import type { Backend } from '@saoek/server/lib/backend'
import type { Database } from '@saoek/server/lib/db'
import { createLog } from '@saoek/server/lib/log'
import { grantRole } from '@saoek/server/models/accounts'
import { closeBackend, openBackend, startServer } from '@saoek/server/server'
import { io, type Socket } from 'socket.io-client'
import { Client, signInAt, type Person } from './client'
import { createScratchStorage, type Template } from './scratchStorage'
import { startStandIns, type StandIns } from './standIns'

export interface TestServer {
  origin: string
  backend: Backend
  db: Database
  endpoints: Endpoint[]
  standIns: StandIns
  /** Every line that the server has logged. */
  logged: string[]
  nobody: Client
  /** A new person with that role, or the person with that e-mail address. */
  signIn(who?: Role | `${string}@${string}`): Promise<Person>
  stop(): Promise<void>
}

const PUBLIC_ORIGIN = 'http://localhost'
const ERROR_LEVEL = '"level":50'

export async function signInAs(db: Database, origin: string, who = 'homeowner'): Promise<Person> {
  const role = Role.safeParse(who).data
  const email = role ? `${role}-${randomUUID().slice(0, 8)}@saoek.test` : who
  if (role && role !== 'homeowner') await grantRole(db, email, role)
  return signInAt(origin, email)
}

/** A shop as it is after its first start, shared by the files of one test run. */
function openedShop(): Template | undefined {
  const { TEST_RUN_DIR } = process.env
  const make = async (DATA_DIR: string): Promise<void> => {
    const settings = readSettings({ DATA_DIR, PUBLIC_ORIGIN, GOOGLE_CLIENT_IDS: 'unused' })
    await closeBackend(await openBackend(settings, createLog('silent')))
  }
  return TEST_RUN_DIR ? { folder: join(TEST_RUN_DIR, 'shop'), make } : undefined
}

/** The real server in this process, on a free port and an empty database. */
export async function startTestServer(variables: Variables = {}): Promise<TestServer> {
  const storage = await createScratchStorage(undefined, openedShop())
  const standIns = await startStandIns(storage.variables.DATA_DIR)
  const settings = readSettings({
    PORT: '0',
    PUBLIC_ORIGIN,
    RATE_LIMITS: 'off',
    ...storage.variables,
    ...standIns.variables,
    ...variables,
  })
  const logged: string[] = []
  const write = (line: string): void => {
    logged.push(line)
    if (line.includes(ERROR_LEVEL)) console.error(line)
  }
  const backend = await openBackend(settings, createLog('info', { write }))
  backend.payments &&= standIns.gateway
  const server = await startServer(backend)
  const origin = `http://127.0.0.1:${server.port}`

  return {
    origin,
    backend,
    db: backend.db,
    endpoints: server.endpoints,
    standIns,
    logged,
    nobody: new Client(origin),
    signIn: (who) => signInAs(backend.db, origin, who),
    async stop(): Promise<void> {
      await server.stop()
      await standIns.stop()
      await storage.remove()
    },
  }
}

/** A connected socket. It never reconnects, so it ends with its server. */
export function openSocket({ origin, token }: Client): Promise<Socket> {
  const options = {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  }
  const socket = io(origin, options)
  return new Promise((connected, refused) => {
    socket.once('connect', () => connected(socket)).once('connect_error', refused)
  })
}
