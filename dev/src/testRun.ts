import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** vitest's global set-up: a folder for what the files of one run share. */
export async function setup(): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'saoek-tests-'))
  process.env.TEST_RUN_DIR = folder
  return () => rm(folder, { recursive: true, force: true })
}
