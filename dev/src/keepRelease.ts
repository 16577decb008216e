import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { writeBackup } from '@saoek/server/services/backups'
import manifest from '../../package.json'
import { REPOSITORY } from './places'
import { loadSamples } from './samples'
import { startTestServer } from './testServer'

// Saves the sample shop as this release stores it. A test then opens it under every later migration.
const file = join(REPOSITORY, `server/test/releases/${manifest.version}.tar.gz`)
const { backend, db, signIn, stop } = await startTestServer({ SMTP_URL: '' })
try {
  await loadSamples({ backend, signIn: (role) => signIn(`${role}@saoek.test`) })
  // The sample products' pictures would add megabytes and prove nothing more.
  await rm(backend.files.publicDir, { recursive: true, force: true })
  await writeBackup({ db, dataDir: backend.settings.DATA_DIR, report: console.log }, file)
} finally {
  await stop()
}
