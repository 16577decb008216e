import { createAdapter } from '@socket.io/postgres-adapter'
import { LIMITS } from '@saoek/domain'
import pg from 'pg'
import { Server, type DefaultEventsMap as Events, type Socket } from 'socket.io'
import type { Database } from './db'
import type { Log } from './log'
import type { Account, SessionCache } from './sessionCache'

interface SocketData {
  account: Account
}
export type LiveSocket = Socket<Events, Events, Events, SocketData>

export interface Live {
  /** Each socket is in the room named by its account's id. */
  io: Server<Events, Events, Events, SocketData>
  /** Makes every server forget these deleted sessions and drop their sockets. */
  endSessions(tokenHashes: string[]): void
  /** Drops this server's sockets whose session has expired. */
  dropExpired(): Promise<void>
  close(): Promise<void>
}

/** One connection listens and one publishes, which keeps events in order. */
function openRelay(connectionString: string | undefined): pg.Pool {
  const pool = new pg.Pool({ connectionString, max: 2, idleTimeoutMillis: 0 })
  const borrowed = new Set<pg.PoolClient>()
  pool.on('acquire', (client) => borrowed.add(client))
  pool.on('release', (_error, client) => borrowed.delete(client))
  pool.on('error', () => {})
  pool.on('connect', (client) => {
    client.on('error', () => {})
    // The adapter replaces a listener that has dropped, but never returns it to the pool.
    client.on('end', () => setImmediate(() => borrowed.has(client) && client.release(true)))
  })
  return pool
}

export function createLive(db: Database, sessions: SessionCache, log: Log): Live {
  const relay = db.embedded ? undefined : openRelay(db.pool.options.connectionString)
  const errorHandler = (err: Error): void => log.warn({ err }, 'event not relayed')
  const io: Live['io'] = new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
    ...(relay && { adapter: createAdapter(relay, { errorHandler }) }),
  })

  async function checkSession(socket: LiveSocket): Promise<boolean> {
    const { token } = socket.handshake.auth
    const account = typeof token === 'string' ? await sessions.accountOf(token) : undefined
    if (account) socket.data.account = account
    else if (socket.connected) socket.disconnect(true)
    return account !== undefined
  }

  function admit(socket: LiveSocket, next: (error?: Error) => void): void {
    checkSession(socket).then(
      (signedIn) => next(signedIn ? undefined : new Error('not_signed_in')),
      () => next(new Error('unavailable')),
    )
  }

  io.use(admit)
  io.on('connection', (socket) => {
    void socket.join([socket.data.account.id, socket.data.account.tokenHash])
    // Checked in turn, so that a role taken away stops at once and events keep their order.
    let previous: Promise<unknown> = Promise.resolve()
    socket.use((_event, next) => {
      previous = previous
        .then(async () => (await checkSession(socket)) && next())
        .catch((err) => log.warn({ err }, 'event dropped'))
    })
  })
  io.on('sessions:ended', sessions.forget)
  db.commits.on('tell', (accountId, event, payload) => io.to(accountId).emit(event, payload))

  return {
    io,
    endSessions(tokenHashes): void {
      // An empty list of rooms would mean every socket.
      if (tokenHashes.length === 0) return
      sessions.forget(tokenHashes)
      if (relay) io.serverSideEmit('sessions:ended', tokenHashes)
      io.in(tokenHashes).disconnectSockets(true)
    },
    async dropExpired(): Promise<void> {
      for (const socket of io.sockets.sockets.values()) await checkSession(socket)
    },
    async close(): Promise<void> {
      await (io.engine ? io.close() : io.sockets.adapter.close())
      await relay?.end()
    },
  }
}
