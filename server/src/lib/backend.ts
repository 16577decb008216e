import type { IRouter, Router } from 'express'
import type { Settings } from '../config/settings'
import type { Database } from './db'
import type { FileStore } from './fileStore'
import type { Live, LiveSocket } from './live'
import type { Log } from './log'
import type { PaymentAdapter } from './payments'
import type { SessionCache } from './sessionCache'
import type { TimedWork } from './timedWork'

/** What a running server hands to its routes and services. */
export interface Backend {
  settings: Settings
  log: Log
  db: Database
  files: FileStore
  sessions: SessionCache
  live: Live
  payments: PaymentAdapter | undefined
}

/** One part of the product, as the server starts it. */
export interface Area {
  routes: ((router: Router, backend: Backend) => void)[]
  /** Pages outside the API. */
  pages?(router: IRouter, backend: Backend): void
  /** Runs after the migrations, on one server at a time. */
  prepare?(backend: Backend): Promise<unknown>
  timed?: TimedWork[]
  onSocket?(socket: LiveSocket, backend: Backend): void
  /** Folders of public pictures, each served at `/pictures/NAME/FILE`. */
  pictureFolders?: Record<string, string>
}
