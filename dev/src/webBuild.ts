import { existsSync } from 'node:fs'
import { readdir, rm, stat, utimes } from 'node:fs/promises'
import { join } from 'node:path'
import { exportApp, fingerprintApp, REPOSITORY } from '../../scripts/exportApp'

const PUSH_GATEWAY = 'dev/src/pushGateway.ts'
const BUILDS = join(REPOSITORY, 'node_modules/.cache/saoek-web')
const DAY_MS = 24 * 60 * 60 * 1000

async function removeUnusedBuilds(): Promise<void> {
  for (const name of await readdir(BUILDS)) {
    const { mtimeMs } = await stat(join(BUILDS, name))
    if (Date.now() - mtimeMs > DAY_MS)
      await rm(join(BUILDS, name), { recursive: true, force: true })
  }
}

/** The folder of a web build with the local PushGateway. The same sources are built once. */
export async function devWebBuild(): Promise<string> {
  const folder = join(BUILDS, await fingerprintApp(PUSH_GATEWAY))
  if (!existsSync(folder)) {
    console.log('Building the web app. The first build takes a minute or two…')
    await exportApp(folder, ['--platform', 'web'], join(REPOSITORY, PUSH_GATEWAY)).catch(
      (error) => {
        // Another launcher may have finished the same build first.
        if (!existsSync(folder)) throw error
      },
    )
  }
  await utimes(folder, new Date(), new Date())
  await removeUnusedBuilds()
  return folder
}
