import { randomUUID } from 'node:crypto'
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test'
import { signInAt, type Person } from '../../dev/src/client'

export { expect }

/** A test account's role, any e-mail address, or nothing for a new homeowner. */
type Who = 'homeowner' | 'advisor' | 'designer' | 'ops' | `${string}@${string}`

interface Fixtures {
  /** Signs in over HTTP, for setting things up. */
  signIn: (who?: Who) => Promise<Person>
  /** Opens a screen as that person, in a browser context of their own. */
  openAs: (person: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>
}

/** What the web build keeps once someone has signed in. */
export function sessionOf({ origin, token, profile }: Person) {
  const localStorage = [
    { name: 'saoek.token', value: token },
    { name: 'saoek.session', value: JSON.stringify({ state: { profile }, version: 0 }) },
  ]
  return { cookies: [], origins: [{ origin, localStorage }] }
}

export const test = base.extend<Fixtures>({
  signIn: ({ baseURL }, use) =>
    use((who = `new-${randomUUID().slice(0, 8)}@example.com`) =>
      signInAt(baseURL!, who.includes('@') ? who : `${who}@saoek.test`),
    ),

  openAs: async ({ browser }, use) => {
    const contexts: BrowserContext[] = []
    const crashes: string[] = []
    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({ storageState: sessionOf(person), ...options })
      contexts.push(context)
      const page = await context.newPage()
      page.on('pageerror', (error) => crashes.push(error.message))
      await page.goto(path)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(crashes).toEqual([])
  },
})
