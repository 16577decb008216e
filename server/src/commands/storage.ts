import { readStorageSettings } from '../config/settings'
import { openDatabase } from '../lib/db'
import { createLog } from '../lib/log'
import { migrate, oneServerAtATime } from '../lib/migrate'
import type { Storage } from '../services/backups'

const PROGRESS_EVERY_MS = 5000

/** Opens the shop's data for one command, which can run beside a server. */
export async function withStorage<Result>(
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  const settings = readStorageSettings(process.env)
  const report = (progress: string): void => console.error(progress)
  const db = await openDatabase(settings, createLog('warn', process.stderr), 'command')
  const pulse = setInterval(
    () => report(`Working… ${Math.round(process.uptime())} s`),
    PROGRESS_EVERY_MS,
  )
  try {
    return await work({ db, dataDir: settings.DATA_DIR, report })
  } finally {
    clearInterval(pulse)
    await db.close()
  }
}

export function withMigratedStorage<Result>(
  work: (storage: Storage) => Promise<Result>,
): Promise<Result> {
  return withStorage(async (storage) => {
    await oneServerAtATime(storage.db, () => migrate(storage.db))
    return work(storage)
  })
}
