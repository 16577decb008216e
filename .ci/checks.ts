import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startPostgres } from '../dev/src/postgres'

interface Check {
  command: string
  /** The JSON reports that it writes into TEST_REPORTS. Without any, it counts as one test. */
  reports?: string[]
  needsPostgres?: boolean
}

const PLAYWRIGHT =
  'PLAYWRIGHT_JSON_OUTPUT_FILE="$TEST_REPORTS/playwright.json" npx playwright test --reporter=list,json'

const CHECKS: Record<string, Check> = {
  lint: { command: 'npm run -s lint' },
  types: { command: 'npm run -s types' },
  // The options reach jest, which runs last. vitest's config reads TEST_REPORTS.
  test: {
    command: 'npm test -- --json --outputFile="$TEST_REPORTS/jest.json"',
    reports: ['vitest', 'jest'],
  },
  postgres: { command: 'npx vitest run server/', reports: ['vitest'], needsPostgres: true },
  browser: { command: PLAYWRIGHT, reports: ['playwright'] },
  release: { command: `${PLAYWRIGHT} --config e2e/release`, reports: ['playwright'] },
}

async function readCounts(file: string): Promise<[passed: number, failed: number]> {
  const {
    stats,
    numPassedTests = 0,
    numFailedTests = 1,
  } = JSON.parse(await readFile(file, 'utf8').catch(() => '{}'))
  return stats ? [stats.expected + stats.flaky, stats.unexpected] : [numPassedTests, numFailedTests]
}

async function runCheck({ command, reports, needsPostgres }: Check): Promise<[number, number]> {
  const TEST_REPORTS = await mkdtemp(join(tmpdir(), 'saoek-reports-'))
  const postgres = needsPostgres ? await startPostgres() : undefined
  const env = { ...process.env, TEST_REPORTS, DATABASE_URL: postgres?.url }
  const [code] = await once(spawn(command, { shell: true, stdio: 'inherit', env }), 'exit')
  await postgres?.remove()

  let [passed, failed] = [Number(!reports && code === 0), 0]
  for (const report of reports ?? []) {
    const counts = await readCounts(join(TEST_REPORTS, `${report}.json`))
    passed += counts[0]
    failed += counts[1]
  }
  await rm(TEST_REPORTS, { recursive: true })
  // A runner can fail outside any test, as when a file does not load.
  return [passed, code === 0 ? failed : Math.max(failed, 1)]
}

const asked = process.argv.slice(2)
const summary: string[] = []
let [allPassed, allFailed] = [0, 0]
for (const name of asked.length > 0 ? asked : Object.keys(CHECKS)) {
  console.log(`\n== ${name}`)
  const began = Date.now()
  const [passed, failed] = await runCheck(CHECKS[name]).catch((error) => {
    console.error(error)
    return [0, 1]
  })
  summary.push(
    `${name}: ${passed} of ${passed + failed} in ${Math.round((Date.now() - began) / 1000)} s`,
  )
  allPassed += passed
  allFailed += failed
}
console.log(`\n${summary.join('\n')}\n${allPassed} passed, ${allFailed} failed`)
process.exitCode = allFailed > 0 ? 1 : 0
