import { SetupError } from '../config/settings'
import { appliedMigrations } from '../lib/migrate'
import { restoreBackup, writeBackup } from '../services/backups'
import { withStorage } from './storage'

export async function backup(file: string): Promise<void> {
  await withStorage(async (storage) => {
    // A nightly job with the wrong settings must not report an empty backup as a success.
    if ((await appliedMigrations(storage.db)).length === 0) {
      throw new SetupError('There is no shop here. Check DATA_DIR and DATABASE_URL.')
    }
    await writeBackup(storage, file)
  })
  console.log(`Wrote ${file}`)
}

export async function restore(file: string): Promise<void> {
  await withStorage((storage) => restoreBackup(storage, file))
  console.log(`Restored ${file}`)
}
