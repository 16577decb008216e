import type { BrowserContextOptions, Page, Route } from '@playwright/test'
import { signInAt } from '../../dev/src/client'
import { test as base, expect, sessionOf } from '../support/test'
import { prepareRecords, type Records } from './records'
import type { Stop } from './stops'

async function answerEmpty(route: Route) {
  const json = await (await route.fetch()).json()
  await route.fulfill({
    json: 'nextCursor' in json ? { ...json, items: [], total: 0, nextCursor: null } : json,
  })
}

/** How the API behaves in each state. `offline` loses the network after the screen has loaded. */
export const STATES = {
  filled: undefined,
  offline: undefined,
  loading: () => {},
  empty: answerEmpty,
  error: (route: Route) => route.fulfill({ status: 500, json: {} }),
  unreachable: (route: Route) => route.abort(),
}
export type State = keyof typeof STATES

// The browser itself reports each request that a state makes fail.
const FAILED_ON_PURPOSE = /Failed to load resource|WebSocket/

let records: Promise<Records> | undefined

export async function settle(page: Page) {
  await page.waitForTimeout(100)
  await page.evaluate(() => new Promise((idle) => requestIdleCallback(idle, { timeout: 2000 })))
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  )
}

async function arrive(page: Page, stop: Stop, state: State) {
  await page.getByRole('button').first().waitFor()
  await settle(page)
  if (state !== 'loading')
    await expect(page.getByRole('progressbar', { name: /^(Loading|กำลังโหลด)$/ })).toHaveCount(0)
  if (stop.opens) {
    await page.getByRole('button', { name: stop.opens }).first().click()
    await page.getByRole('dialog').getByRole('heading').first().waitFor()
  }
  await settle(page)
  if (state !== 'offline') return
  await page.context().setOffline(true)
  if (stop.role !== 'nobody') await page.getByRole('status').first().waitFor()
}

/** Fails on any console error or warning. */
export const test = base.extend<{
  visit: (stop: Stop, state: State, options: BrowserContextOptions) => Promise<Page>
}>({
  visit: async ({ browser, baseURL }, use) => {
    const complaints: string[] = []
    let page: Page | undefined
    await use(async (stop, state, options) => {
      await page?.unrouteAll({ behavior: 'ignoreErrors' })
      await page?.context().close()
      const known = await (records ??= signInAt(baseURL!, 'homeowner@saoek.test').then(
        prepareRecords,
      ))
      // A cart is no list that can be blanked, so someone new shows it empty.
      const who =
        state === 'empty' && ['Cart', 'Checkout'].includes(stop.name) ? 'newcomer' : stop.role
      const storageState =
        who === 'nobody' ? undefined : sessionOf(await signInAt(baseURL!, `${who}@saoek.test`))
      if (state !== 'empty')
        storageState?.origins[0].localStorage.push({
          name: 'saoek.shop',
          value: JSON.stringify({ state: { ticked: known.tiles }, version: 0 }),
        })

      page = await (
        await browser.newContext({ storageState, reducedMotion: 'reduce', ...options })
      ).newPage()
      page.on('pageerror', (error) => complaints.push(error.message))
      page.on('console', (message) => {
        const excused = state !== 'filled' && FAILED_ON_PURPOSE.test(message.text())
        if (['error', 'warning'].includes(message.type()) && !excused)
          complaints.push(message.text())
      })
      if (STATES[state]) await page.route('**/api/**', STATES[state])
      await page.goto(stop.path(known))
      await arrive(page, stop, state)
      return page
    })
    await page?.unrouteAll({ behavior: 'ignoreErrors' })
    await page?.context().close()
    expect(complaints).toEqual([])
  },
})
