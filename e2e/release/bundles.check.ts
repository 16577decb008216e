import { readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from '@playwright/test'
import { glob } from 'tinyglobby'
import { TEST_CARDS } from '../../dev/src/standIns/cards'
import { exportApp, REPOSITORY } from '../../scripts/exportApp'

const PLATFORMS = ['ios', 'android', 'web']
const cwd = join(REPOSITORY, 'node_modules/.cache/saoek-bundles')

test.beforeAll(async () => {
  await rm(cwd, { recursive: true, force: true })
  // Hermes' compiler is not built for every machine, and it changes nothing of what is bundled.
  await exportApp(cwd, ['--platform', 'all', '--source-maps', '--no-bytecode'])
})

for (const platform of PLATFORMS) {
  test(`the production bundle for ${platform} holds nothing from dev/`, async () => {
    const read = async (ending: string) => {
      const files = await glob(`_expo/static/js/${platform}/*.${ending}`, { cwd, absolute: true })
      return Promise.all(files.map((file) => readFile(file, 'utf8')))
    }
    const sources: string[] = (await read('map')).flatMap((map) => JSON.parse(map).sources)
    expect(sources).toContainEqual(expect.stringContaining('noPush'))
    expect(
      sources.filter((path) => /(^|\/)dev\//.test(path) && !/node_modules\/(?!@saoek)/.test(path)),
    ).toEqual([])
    const code = (await read('js')).join()
    expect(
      ['@saoek.test', ...Object.values(TEST_CARDS)].filter((secret) => code.includes(secret)),
    ).toEqual([])
  })
}
