import type { Page } from '@playwright/test'
import { swipe } from './support/fingers'
import { button, heading, shown } from './support/shopping'
import { expect, test } from './support/test'

const cards = (page: Page) => page.getByTestId('idea-card').filter({ visible: true })
const choose = (page: Page, role, name) => page.getByRole(role, { name }).first().click()

async function scrollBy(page: Page, points: number, times: number) {
  await page.mouse.move(195, 600)
  for (let turn = 0; turn < times; turn++) {
    await page.mouse.wheel(0, points)
    await page.waitForTimeout(150)
  }
}

test('acceptance 11: offline, cached ideas show under the banner and Pay is disabled', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  await owner.put(`/cart/items/${(await owner.get('/products')).body.items[0].id}`, { qty: 1 })
  const page = await openAs(owner)
  await expect(cards(page).first()).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Shop' })).toContainText('1')
  await page.context().setOffline(true)

  await choose(page, 'tab', 'Ideas')
  await expect(shown(page, 'Offline')).toBeVisible()
  await expect(cards(page).nth(3)).toBeVisible()
  await choose(page, 'tab', 'Shop')
  await button(page, /^Cart/).click()
  await button(page, 'Checkout').click()
  await expect(button(page, 'Pay')).toBeDisabled()
})

test('after a failed refresh and a restart with no server, ideas show, and the app recovers', async ({
  signIn,
  openAs,
}) => {
  const page = await openAs(await signIn(), '/ideas')
  await expect(cards(page).first()).toBeVisible()
  await page.route('**/api/ideas*', (route) => route.fulfill({ status: 500 }))
  await button(page, 'Refresh').click()
  await expect(shown(page, /Could not refresh/)).toBeVisible()
  await page.waitForTimeout(1500)

  await page.route('**/api/**', (route) => route.abort())
  await page.reload()
  await expect(shown(page, 'Offline')).toBeVisible()
  await expect(cards(page).nth(3)).toBeVisible()
  await page.unrouteAll()
  await expect(shown(page, 'Offline')).toBeHidden()
})

test('acceptance 12: no minimal garage, so the empty message offers a reset', async ({
  signIn,
  openAs,
}) => {
  const page = await openAs(await signIn(), '/ideas')
  await choose(page, 'radio', 'Garage')
  await choose(page, 'checkbox', /^Minimal$/)
  await expect(heading(page, 'No ideas match these filters')).toBeVisible()
  await button(page, 'Reset filters').click()
  await expect(cards(page).nth(3)).toBeVisible()
})

test('a family goes from Home to a shortlist that fits its needs, budget and land', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const wanted = {
    bedrooms: 3,
    features: 'ground_floor_bedroom',
    maxCostTHB: 2_500_000,
    plotWidthM: 15,
    plotDepthM: 20,
  }
  const { items, total } = (await owner.get('/ideas', { ...wanted, limit: 2 })).body
  const page = await openAs(owner)
  await button(page, 'Ideas').click()
  await button(page, 'Filters').click()
  await choose(page, 'checkbox', /^3\+ bed/)
  await choose(page, 'checkbox', /^Ground-floor bedroom/)
  await page.getByLabel('Budget up to').fill('2,500,000')
  await button(page, /^Show \d+ ideas/).click()
  await button(page, 'Fits my land').click()
  await page.getByLabel('Width along the road').fill('15')
  await page.getByLabel('Depth', { exact: true }).fill('๒๐')
  await button(page, 'Show houses that fit').click()
  await expect(shown(page, `${total} ideas`)).toBeVisible()
  for (const { title } of items) await choose(page, 'checkbox', `Save ${title}`)

  await button(page, 'Saved ideas').click()
  await button(page, 'New board').click()
  await page.getByLabel('Board name').fill('Shortlist')
  await button(page, 'Save').click()
  await button(page, `Board and note for ${items[0].title}`).click()
  await page.getByRole('dialog').getByRole('radio', { name: 'Shortlist' }).click()
  await button(page, 'Save').click()
  await expect(page.getByRole('radio', { name: 'Shortlist 1' })).toBeVisible()

  for (const { title } of items) await choose(page, 'checkbox', `Compare ${title}`)
  await button(page, 'Compare 2 houses').click()
  await expect(heading(page, 'Side by side')).toBeVisible()
  await expect(page.getByRole('group', { name: /Fits your land/ })).toHaveCount(2)
  await choose(page, 'button', items[0].title)
  await expect(shown(page, 'Fits your land')).toBeVisible()
  await button(page, /^Estimate this/).click()
  const { cost } = (await owner.get(`/ideas/${items[0].id}`)).body
  await expect(page.getByLabel('Area', { exact: true })).toHaveValue(String(cost.areaM2))
})

test('recycled cards keep their own heart and picture, and the list keeps its place', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const firstOf = async (query) => (await owner.get('/ideas', query)).body.items[0]
  const [first, bathroom] = [await firstOf({}), await firstOf({ category: 'bathroom' })]
  const page = await openAs(owner, '/ideas')
  const cardOf = ({ title }) => cards(page).filter({ has: page.getByText(title, { exact: true }) })
  const ticked = page.getByRole('checkbox', { checked: true })
  await choose(page, 'checkbox', `Save ${first.title}`)
  await scrollBy(page, 700, 12)
  await expect(ticked).toHaveCount(0)

  const inView = () =>
    cards(page).evaluateAll((all) =>
      all
        .filter((card) => Math.abs(card.getBoundingClientRect().top - 350) < 150)
        .map((card) => card.innerText),
    )
  const before = await inView()
  await choose(page, 'button', before[0].match(/\w.*/)[0])
  await button(page, 'Back').click()
  await expect.poll(inView).toEqual(before)

  await scrollBy(page, -3000, 4)
  await expect(ticked).toHaveAccessibleName(`Save ${first.title}`)
  await expect(cardOf(first).locator('img').last()).toHaveAttribute(
    'src',
    new RegExp(first.imageUrls[0].split('?')[0]),
  )
  await scrollBy(page, 2000, 3)
  await choose(page, 'radio', 'Bathroom')
  await expect(cardOf(bathroom)).toBeInViewport()
})

test('the keyboard alone saves an idea, opens it and closes its viewer', async ({
  signIn,
  openAs,
}) => {
  const page = await openAs(await signIn(), '/ideas')
  await cards(page).getByRole('button').first().focus()
  for (const key of ['Tab', 'Space']) await page.keyboard.press(key)
  await expect(cards(page).first().getByRole('checkbox')).toBeChecked()
  for (const key of ['Shift+Tab', 'Enter']) await page.keyboard.press(key)
  await button(page, /^Picture 1 of/).press('Enter')
  await expect(page.getByRole('dialog')).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Zoom')).toBeHidden()
})

test('the filter sheet resets its own filters alone, and closes when pulled down', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const { total } = (await owner.get('/ideas', { category: 'house' })).body
  const page = await openAs(owner, '/ideas', { hasTouch: true })
  await choose(page, 'radio', 'House')
  await button(page, 'Filters').click()
  await choose(page, 'checkbox', /^3\+ bed/)
  await page.getByLabel('Budget up to').fill('2,500,000')
  await expect(button(page, `Show ${total} ideas`)).toBeHidden()
  await button(page, 'Reset filters').click()
  await expect(button(page, `Show ${total} ideas`)).toBeVisible()
  await expect(page.getByLabel('Budget up to')).toHaveValue('')

  const { y } = (await heading(page, 'Filters').boundingBox())!
  await swipe(page, [200, y], [200, y + 200])
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('one retry brings back all that failed on Home', async ({ signIn, openAs }) => {
  const page = await openAs(await signIn(), '/me')
  await page.route('**/api/{ideas,notifications}*', (route) => route.fulfill({ status: 500 }))
  await choose(page, 'tab', 'Home')
  await expect(button(page, 'Try again')).toBeVisible()
  await expect(heading(page, 'Houses to start from')).toBeHidden()
  await page.unrouteAll()
  await button(page, 'Try again').click()
  await expect(cards(page).first()).toBeVisible()
})
