import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { bundleServer } from './bundleServer'
import { exportApp, fingerprintApp, REPOSITORY } from './exportApp'

const WEB = join(REPOSITORY, 'dist/web')
const STAMP = join(WEB, '.sources')

await bundleServer()
const fingerprint = `${await fingerprintApp()} ${process.env.PUSH_GATEWAY ?? ''}`
if ((await readFile(STAMP, 'utf8').catch(() => '')) !== fingerprint) {
  console.error('Building the web app…')
  await rm(WEB, { recursive: true, force: true })
  await exportApp(WEB, ['--platform', 'web'])
  await writeFile(STAMP, fingerprint)
}
