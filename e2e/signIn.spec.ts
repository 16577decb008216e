import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import { button, heading, payByCard, shown } from './support/shopping'
import { expect, test } from './support/test'

async function openProvider(page: Page, label = 'Sign in with Google') {
  const popup = page.waitForEvent('popup')
  await button(page, label).click()
  return popup
}

test('someone new goes from sign-in to a paid order, and leaves nothing behind', async ({
  page,
}) => {
  await page.goto('/')
  const provider = await openProvider(page)
  await provider.getByRole('textbox').fill(`${randomUUID()}@example.com`)
  await button(provider, 'Continue').click()
  await page.getByLabel('Display name').fill('สมใจ')
  await page.getByLabel('Phone').fill('081')
  await button(page, 'Continue').click()
  await expect(shown(page, 'Enter a phone number, such as 081 234 5678')).toBeVisible()
  await page.getByLabel('Phone').fill('081-234-5678')
  await button(page, 'Continue').click()
  await expect(heading(page, 'Hello, สมใจ')).toBeVisible()

  await page.getByRole('tab', { name: 'Shop' }).click()
  await shown(page, /floor tile/).click()
  await button(page, 'Add to cart').click()
  await button(page, /^Cart, 1/).click()
  await button(page, 'Checkout').click()
  await button(page, 'Add an address').click()
  await page.getByLabel('Postcode').fill('10230')
  await button(page, /^Lat Phrao/).click()
  await page.getByLabel('House number').fill('1')
  await button(page, 'Save').click()
  await expect(heading(page, 'Preferred day')).toBeVisible()
  await button(page, 'Pay').click()
  await payByCard(page)
  await expect(heading(page, 'Order confirmed')).toBeVisible()

  await page.goto('/me')
  await button(page, 'Sign out').click()
  await expect(button(page, 'Sign in with Google')).toBeVisible()
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/สมใจ|saoek\.token|tile/)
})

test('a sign-in that cannot reach the server offers a retry, and keeps the link', async ({
  page,
}) => {
  await page.route('**/api/auth/google', (route) => route.abort(), { times: 1 })
  await page.goto('/workbench')
  await button(await openProvider(page), /ops@/).click()
  await expect(shown(page, 'Could not sign in')).toBeVisible()
  await button(await openProvider(page, 'Try again'), /ops@/).click()
  await expect(heading(page, 'Workbench')).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Shop' })).toHaveCount(0)
})

test('a session that ends elsewhere returns to sign-in', async ({ signIn, openAs }) => {
  const owner = await signIn()
  const page = await openAs(owner)
  await expect(page.getByTestId('idea-card').first()).toBeVisible()
  await owner.post('/auth/sign-out')
  await expect(button(page, 'Sign in with Google')).toBeVisible()
})

test('Me changes the language, downloads the data and deletes the account', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const page = await openAs(owner, '/me')
  const download = page.waitForEvent('download')
  await button(page, 'Download my data').click()
  expect((await download).suggestedFilename()).toBe('saoek-my-data.json')
  await page.getByRole('radio', { name: 'ไทย' }).click()
  await button(page, 'ลบบัญชีของฉัน').click()
  await page.getByRole('dialog').getByRole('button', { name: 'ลบบัญชีของฉัน' }).click()
  await expect(button(page, 'เข้าสู่ระบบด้วย Google')).toBeVisible()
  expect((await signIn(owner.profile.email)).id).not.toBe(owner.id)
})
