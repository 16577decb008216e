import type { Person } from '../dev/src/client'
import { buyGoods } from '../dev/src/shopping'
import { button, heading, payByCard, shown } from './support/shopping'
import { expect, test } from './support/test'

const firstIdea = async (me: Person, category: string) =>
  (await me.get('/ideas', { category })).body.items[0]

test('a bathroom idea becomes a paid order, with one tile swapped, in 12 taps or fewer', async ({
  signIn,
  openAs,
}) => {
  const me = await signIn()
  const page = await openAs(me, `/ideas/${(await firstIdea(me, 'bathroom')).id}`)
  let taps = 0
  await page.exposeFunction('countTap', () => taps++)
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)')

  async function write(label: string, text: string) {
    await page.getByLabel(label).click()
    await page.getByLabel(label).fill(text)
  }

  await button(page, 'Materials for this design').click()
  await button(page, 'Swap Slip-resistant floor tile').click()
  const other = button(page, /^Choose /).first()
  const tile = (await other.getAttribute('aria-label'))!.replace('Choose ', '')
  await other.click()
  const total = await page.getByTestId('materials-total').innerText()
  await button(page, `Add all to cart · ${total}`).click()
  await button(page, 'Checkout').click()
  await button(page, 'Add an address').click()
  await write('Postcode', '10230')
  await button(page, /^Lat Phrao/).click()
  await write('House number', '99/12')
  await button(page, 'Save').click()
  await expect(heading(page, 'Preferred day')).toBeVisible()
  await button(page, 'Pay').click()
  await payByCard(page)
  await expect(heading(page, 'Order confirmed')).toBeVisible()

  const [order] = (await me.get('/orders')).body.items
  expect(order).toMatchObject({ status: 'paid', subtotalTHB: `${total.replace(/\D/g, '')}.00` })
  expect(order.items.map(({ name }) => name)).toContain(tile)
  expect(taps).toBeGreaterThan(6)
  expect(taps).toBeLessThanOrEqual(12)
})

test('a saved list keeps its edits, adds a stage once and remembers that it was bought', async ({
  signIn,
  openAs,
}) => {
  const me = await signIn()
  const page = await openAs(me, `/ideas/${(await firstIdea(me, 'house')).id}/materials`)
  await button(page, 'Save this list').click()
  await page.getByLabel('Name of the list').fill('Our house')
  await button(page, 'Save').click()
  await expect(page).toHaveURL(/material-lists\//)

  await button(page, /^Walls/).click()
  await page.getByLabel(/Quantity.*Wall blocks/).fill('100')
  await page.getByRole('checkbox', { name: 'Render' }).click()
  await button(page, 'Add this stage to cart: Walls').dblclick()
  await expect(button(page, /^Walls.*In your cart/)).toBeVisible()
  const { items } = await buyGoods(me, {})
  expect(items).toHaveLength(2)
  expect(items.find(({ name }) => name.includes('block'))?.qty).toBe(100)

  await page.goto('/material-lists')
  await button(page, /Our house/).click()
  await expect(button(page, /^Walls.*Bought/)).toBeVisible()

  await button(page, /^By room/).click()
  await page.getByRole('dialog').getByRole('button', { name: /^Bath/ }).first().click()
  await expect(page.getByTestId('line-toilet')).toContainText('This room: 1')
  await expect(page.getByTestId('line-flooring')).toBeHidden()

  const total = await page.getByTestId('materials-total').innerText()
  await button(page, 'Save as a budget plan').click()
  await expect
    .poll(async () => (await me.get('/budget-plans')).body.items[0]?.totalTHB)
    .toBe(`${total.replace(/\D/g, '')}.00`)
  const download = page.waitForEvent('download')
  await shown(page, 'Share as PDF').click()
  expect((await download).suggestedFilename()).toBe('Our house.pdf')
})
