import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { mkdtemp, mkdir, cp, readFile, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { glob } from 'tinyglobby'
import { REPOSITORY } from './places'

const MOBILE = join(REPOSITORY, 'mobile')
const EXPO = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli')
const PUSH_GATEWAY = 'dev/src/pushGateway.ts'
const SOURCES = [
  'mobile/*',
  '{mobile,domain}/{src,assets,public}/**',
  PUSH_GATEWAY,
  'package-lock.json',
]
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }

/** Runs `expo export` with these arguments and puts the result in `folder`. */
export async function exportApp(
  folder: string,
  options: string[],
  variables: Record<string, string> = {},
): Promise<void> {
  // Expo writes only inside the project.
  await mkdir(join(MOBILE, '.expo'), { recursive: true })
  const draft = await mkdtemp(join(MOBILE, '.expo', 'export-'))
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  const env = { ...process.env, ...quiet, NODE_ENV: 'production', PUSH_GATEWAY: '', ...variables }
  try {
    const command = [EXPO, 'export', '--output-dir', draft, ...options]
    await promisify(execFile)(process.execPath, command, { cwd: MOBILE, env })
    await rm(folder, { recursive: true, force: true })
    await cp(draft, folder, { recursive: true })
  } finally {
    await rm(draft, { recursive: true, force: true })
  }
}

/** The web build, with compressed copies beside the files that gain from it. */
export async function buildWeb(folder: string, variables?: Record<string, string>): Promise<void> {
  await exportApp(folder, ['--platform', 'web'], variables)
  const files = await glob('**/*.{js,css,ttf,svg}', { cwd: folder, absolute: true })
  const compress = async (file: string): Promise<void> => {
    const content = await readFile(file)
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI))
    await writeFile(`${file}.gz`, await promisify(gzip)(content))
  }
  await Promise.all(files.map(compress))
}

async function fingerprintSources(): Promise<string> {
  const hash = createHash('sha256')
  for (const file of (
    await glob(SOURCES, { cwd: REPOSITORY, ignore: ['**/*.test.*'], expandDirectories: false })
  ).sort()) {
    hash.update(file).update(await readFile(join(REPOSITORY, file)))
  }
  return hash.digest('hex')
}

/** Builds with the local PushGateway, unless `folder` was built from the same sources. */
export async function refreshDevWebBuild(folder: string): Promise<void> {
  const stamp = join(folder, '.sources')
  const fingerprint = await fingerprintSources()
  if ((await readFile(stamp, 'utf8').catch(() => '')) === fingerprint) return
  console.log('Building the web app. The first build takes a minute or two…')
  await buildWeb(folder, { PUSH_GATEWAY: join(REPOSITORY, PUSH_GATEWAY) })
  await writeFile(stamp, fingerprint)
}
