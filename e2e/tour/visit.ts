import type { Page, Route } from '@playwright/test'
import { signInAt, type Person } from '../../dev/src/client'
import { test as base, expect, sessionOf } from '../support/test'
import { prepareRecords, type Records } from './records'
import { settlerOf } from './settle'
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

interface Visit {
  stop: Stop
  state: State
  locale: string
  page: Page
  /** Waits until the page has drawn all that it will. */
  settle: () => Promise<void>
}

// The browser itself reports each request that a state makes fail.
const FAILED_ON_PURPOSE = /Failed to load resource|WebSocket/

const people: Record<string, Promise<Person>> = {}
let records: Promise<Records> | undefined

function personAt(origin: string, who: string) {
  return (people[who] ??= signInAt(origin, `${who}@saoek.test`))
}

async function storageFor(origin: string, stop: Stop, state: State, known: Records) {
  if (stop.role === 'nobody') return undefined
  // A cart and a count of hearts are no lists that can be blanked, so someone new shows them empty.
  const isNew = state === 'empty' && ['Cart', 'Checkout', 'SavedIdeas'].includes(stop.name)
  const storage = sessionOf(await personAt(origin, isNew ? 'newcomer' : stop.role))
  if (state !== 'empty')
    storage.origins[0].localStorage.push({
      name: 'saoek.shop',
      value: JSON.stringify({ state: { ticked: known.tiles }, version: 0 }),
    })
  return storage
}

async function arrive({ page, stop, state, settle }: Visit) {
  await page.getByRole('button').first().waitFor()
  await settle()
  if (state !== 'loading')
    await expect(page.getByRole('progressbar', { name: /^(Loading|กำลังโหลด)$/ })).toHaveCount(0)
  if (stop.opens) {
    await page.getByRole('button', { name: stop.opens }).first().click()
    await page.getByRole('dialog').getByRole('heading').first().waitFor()
  }
  await settle()
}

async function loseNetwork({ page, stop }: Visit) {
  await page.context().setOffline(true)
  if (stop.role !== 'nobody') await page.getByRole('status').first().waitFor()
}

/** Fails on any console error or warning. */
export const test = base.extend<{
  visit: (stop: Stop, state: State, locale: string) => Promise<Visit>
}>({
  visit: async ({ browser, baseURL }, use) => {
    const complaints: string[] = []
    let last: Visit | undefined

    async function leave() {
      await last?.page.unrouteAll({ behavior: 'ignoreErrors' })
      await last?.page.context().close()
    }

    async function open(stop: Stop, state: State, locale: string) {
      await leave()
      const known = await (records ??= personAt(baseURL!, 'homeowner').then(prepareRecords))
      const storageState = await storageFor(baseURL!, stop, state, known)
      const context = await browser.newContext({ storageState, reducedMotion: 'reduce', locale })
      const page = await context.newPage()
      const settle = settlerOf(page)
      const answered = state !== 'loading'
      const visit = (last = { stop, state, locale, page, settle: () => settle({ answered }) })
      page.on('pageerror', (error) => complaints.push(error.message))
      page.on('console', (message) => {
        const excused = visit.state !== 'filled' && FAILED_ON_PURPOSE.test(message.text())
        if (['error', 'warning'].includes(message.type()) && !excused)
          complaints.push(message.text())
      })
      if (STATES[state]) await page.route('**/api/**', STATES[state])
      await page.goto(stop.path(known))
      await arrive(visit)
      return visit
    }

    await use(async (stop, state, locale) => {
      if (state !== 'offline') return open(stop, state, locale)
      const isLoaded = last?.stop === stop && last.state === 'filled' && last.locale === locale
      const visit = isLoaded ? last! : await open(stop, 'filled', locale)
      visit.state = state
      await loseNetwork(visit)
      return visit
    })
    await leave()
    expect(complaints).toEqual([])
  },
})
