import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

// The shell comes first: it draws no browser window for each context.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

/** Playwright's launch options for the Chromium in CHROMIUM_PATH, or else on PATH. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const folders = (process.env.PATH ?? '').split(delimiter)
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  )
  const executablePath = process.env.CHROMIUM_PATH || onPath
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH.')
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] }
}
