import { button, heading, shown } from './support/shopping'
import { expect, test } from './support/test'

test('acceptance 1: a plan totals 1,331,000.00 and is listed', async ({ signIn, openAs }) => {
  const page = await openAs(await signIn())
  await button(page, 'Budget').click()
  await expect(heading(page, 'No budget plans yet')).toBeVisible()
  await button(page, 'New plan').click()
  await page.getByLabel('Area', { exact: true }).fill('100')
  await button(page, 'Add an item').click()
  await page.getByLabel('Item 1', { exact: true }).fill('Gate')
  await page.getByLabel('Quantity').fill('2')
  await page.keyboard.press('Enter')
  await page.keyboard.type('5,000')
  await page.getByLabel('Contingency').fill('10')
  await expect(shown(page, '฿1,331,000.00')).toBeVisible()

  await button(page, 'Back').click()
  await button(page, 'Keep editing').click()
  await button(page, 'Save').click()
  await button(page, /^My budget.*฿1,331,000\.00/).click()
  await page.getByLabel('Plan name').fill('บ้านใหม่')
  await button(page, 'Save').click()
  await button(page, /^บ้านใหม่/).click()
  await button(page, 'Delete plan').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete plan' }).click()
  await expect(heading(page, 'No budget plans yet')).toBeVisible()
})

test('a plan saved on a stalled network outlives a restart and syncs once', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const page = await openAs(owner, '/budget/new')
  const plansOnServer = async () => (await owner.get('/budget-plans')).body.total
  // The server hears it, and the phone never hears back.
  await page.route('**/api/budget-plans', (route) =>
    route.request().method() === 'POST' ? route.fetch() : route.continue(),
  )
  await page.getByLabel('Area', { exact: true }).fill('12,5')
  await button(page, 'Save').click()
  await expect.poll(plansOnServer).toBe(1)

  await page.route('**/api/**', (route) => route.abort())
  await page.goto('/me')
  await button(page, 'Sign out').click()
  await expect(heading(page, 'Sign out and drop unsent work?')).toBeVisible()
  await button(page, 'Cancel').click()
  await button(page, 'Budget plans').click()
  await expect(button(page, /Waiting to sync.*฿165,000\.00/)).toBeVisible()
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await expect(shown(page, 'Waiting to sync')).toBeHidden()
  expect(await plansOnServer()).toBe(1)
})
