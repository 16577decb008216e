import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { glob } from 'tinyglobby'

export const REPOSITORY = fileURLToPath(new URL('..', import.meta.url))

const MOBILE = join(REPOSITORY, 'mobile')
const SOURCES = ['mobile/*', '{mobile,domain}/{src,assets,public}/**', 'package-lock.json']
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }

async function addCompressedCopies(file: string): Promise<void> {
  const content = await readFile(file)
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI))
  await writeFile(`${file}.gz`, await promisify(gzip)(content))
}

/** Runs `expo export` with these options. `folder` must be new, and appears whole or not at all. */
export async function exportApp(
  folder: string,
  options: string[],
  pushGateway = process.env.PUSH_GATEWAY,
): Promise<void> {
  // Expo writes only inside its project.
  await mkdir(join(MOBILE, '.expo'), { recursive: true })
  const draft = await mkdtemp(join(MOBILE, '.expo', 'export-'))
  const expo = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli')
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  const env = { ...process.env, ...quiet, NODE_ENV: 'production', PUSH_GATEWAY: pushGateway }
  try {
    const command = [expo, 'export', '--output-dir', draft, ...options]
    await promisify(execFile)(process.execPath, command, { cwd: MOBILE, env })
    const served = await glob(['**/web/*.js', '**/*.{css,ttf}'], { cwd: draft, absolute: true })
    await Promise.all(served.map(addCompressedCopies))
    await mkdir(dirname(folder), { recursive: true })
    await rename(draft, folder)
  } finally {
    await rm(draft, { recursive: true, force: true })
  }
}

/** Changes whenever the app's sources do, or any of the `extra` files. */
export async function fingerprintApp(...extra: string[]): Promise<string> {
  const hash = createHash('sha256')
  const options = {
    cwd: REPOSITORY,
    ignore: ['**/*.test.*', '**/*.tsbuildinfo'],
    expandDirectories: false,
  }
  for (const file of (await glob([...SOURCES, ...extra], options)).sort()) {
    hash.update(file).update(await readFile(join(REPOSITORY, file)))
  }
  return hash.digest('hex').slice(0, 20)
}
