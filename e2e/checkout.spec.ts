import type { Page } from '@playwright/test'
import type { Person } from '../dev/src/client'
import { buyGoods, fillCart, orderGoods, SAMPLE_ADDRESS } from '../dev/src/shopping'
import { addProduct, button, earnPoints, heading, payByCard, shown } from './support/shopping'
import { test as base, expect } from './support/test'

const test = base.extend<{ ops: Person; buyer: Person; productId: string }>({
  ops: async ({ signIn }, use) => use(await signIn('ops')),
  buyer: async ({ signIn }, use) => use(await signIn()),
  productId: async ({ ops }, use) => use(await addProduct(ops)),
})

const statusesOf = async (buyer: Person) =>
  (await buyer.get('/orders')).body.items.map(({ status }) => status)
const balanceOf = async (buyer: Person) => (await buyer.get('/me')).body.pointsBalance
const expectConfirmation = (page: Page) => expect(heading(page, 'Order confirmed')).toBeVisible()

test('acceptance 3: a first purchase, with a new address, is paid and announced', async ({
  buyer,
  productId,
  openAs,
}) => {
  await buyer.put(`/cart/items/${productId}`, { qty: 10 })
  const page = await openAs(buyer, '/cart')
  await button(page, 'Checkout').click()
  await button(page, 'Add an address').click()
  await page.getByLabel('Postcode').fill('50200')
  await button(page, /^Si Phum/).click()
  await expect(page.getByLabel('Province')).toHaveValue('Chiang Mai')
  await page.getByLabel('House number').fill('99/9')
  await button(page, 'Save').click()
  await expect(heading(page, 'Preferred day')).toBeVisible()
  await button(page, 'Pay').click()
  await payByCard(page)
  await expectConfirmation(page)

  expect(await statusesOf(buyer)).toEqual(['paid'])
  await page.goto('/cart')
  await expect(heading(page, 'Your cart is empty')).toBeVisible()
  await page.goto('/notifications')
  await expect(shown(page, 'Payment received')).toBeVisible()
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }))
  expect(stored).not.toMatch(/4242 ?4242 ?4242/)
})

test('acceptance 4: marked delivered twice, an order earns 40 points once', async ({
  ops,
  buyer,
  productId,
  openAs,
}) => {
  const order = await buyGoods(buyer, { [productId]: 10 })
  const [desk, otherDesk] = [
    await openAs(ops, '/ops/orders'),
    await openAs(ops, `/ops/orders/${order.id}`),
  ]
  await desk.getByRole('searchbox').fill(order.number)
  await button(desk, new RegExp(`^${order.number}`)).click()
  await expect(button(otherDesk, 'Mark delivered')).toBeVisible()
  for (const page of [desk, otherDesk]) await button(page, 'Mark delivered').click()
  for (const page of [desk, otherDesk]) {
    const answered = page.waitForResponse(/\/status$/)
    await page.getByRole('dialog').getByRole('button', { name: 'Mark delivered' }).click()
    expect((await answered).status()).toBe(200)
  }
  expect(await balanceOf(buyer)).toBe(40)
})

test('acceptance 5: points stop at half the subtotal', async ({
  ops,
  buyer,
  productId,
  openAs,
}) => {
  await earnPoints(ops, buyer, 2000)
  await fillCart(buyer, { [productId]: 10 })
  const page = await openAs(buyer, '/checkout')
  await page.getByLabel('Points to use').fill('501')
  await expect(shown(page, 'Must be at most 500')).toBeVisible()
  await expect(button(page, 'Pay')).toBeDisabled()
  await page.getByRole('slider').press('End')
  await expect(page.getByLabel('Points to use')).toHaveValue('500')
  await button(page, 'Pay').click()
  await payByCard(page)
  await expectConfirmation(page)
  expect(await balanceOf(buyer)).toBe(1500)
})

test('acceptance 6: a decline shows its reason, restores the points and can be retried', async ({
  ops,
  buyer,
  productId,
  openAs,
}) => {
  await earnPoints(ops, buyer, 300)
  await fillCart(buyer, { [productId]: 10 })
  const page = await openAs(buyer, '/checkout')
  await button(page, 'Use the most').click()
  await button(page, 'Pay').click()
  await payByCard(page, 'declined')
  await expect(shown(page, 'Your bank declined this card')).toBeVisible()
  expect([await balanceOf(buyer), (await statusesOf(buyer))[0]]).toEqual([300, 'cancelled'])
  await payByCard(page)
  await expectConfirmation(page)
  expect(await balanceOf(buyer)).toBe(0)
})

test('offline, Pay is disabled until the connection is back', async ({
  buyer,
  productId,
  openAs,
}) => {
  await fillCart(buyer, { [productId]: 1 })
  const page = await openAs(buyer, '/cart')
  await expect(button(page, 'Checkout')).toBeEnabled()
  await page.context().setOffline(true)
  await button(page, 'Checkout').click()
  await expect(shown(page, 'Payment needs a connection')).toBeVisible()
  await expect(button(page, 'Pay')).toBeDisabled()
  await page.context().setOffline(false)
  await expect(button(page, 'Pay')).toBeEnabled()
})

test('a price that changes under the card sheet is named before anything is charged', async ({
  ops,
  buyer,
  productId,
  openAs,
}) => {
  await fillCart(buyer, { [productId]: 10 })
  const page = await openAs(buyer, '/checkout')
  await button(page, 'Pay').click()
  await ops.patch(`/ops/products/${productId}`, { priceTHB: '120' })
  await payByCard(page)
  await expect(shown(page, 'went from ฿100.00 to ฿120.00')).toBeVisible()
  expect(await statusesOf(buyer)).toEqual([])
  await button(page, 'Pay ฿1,200.00').click()
  await expectConfirmation(page)
})

test('an unpaid order is resumed, and confirmed on the bank’s page', async ({
  buyer,
  productId,
  openAs,
}) => {
  const { id } = await orderGoods(buyer, { [productId]: 1 })
  const page = await openAs(buyer, `/orders/${id}`)
  await expect(shown(page, /2\d:\d\d left to pay/)).toBeVisible()
  await button(page, 'Pay ฿100.00').click()
  await payByCard(page, 'bankConfirmation')
  const [bank] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Open the bank’s page').click(),
  ])
  await button(bank, 'Approve').click()
  await expectConfirmation(page)
})

test('a connection lost while paying ends in one paid order', async ({
  buyer,
  productId,
  openAs,
}) => {
  await fillCart(buyer, { [productId]: 1 })
  const page = await openAs(buyer, '/checkout')
  await page.route('**/pay', async (route) => {
    await route.fetch()
    await page.context().setOffline(true)
    await route.abort()
  })
  await button(page, 'Pay').click()
  await payByCard(page)
  await expect(heading(page, 'Confirming payment')).toBeVisible()
  await page.context().setOffline(false)
  await expectConfirmation(page)
  expect(await statusesOf(buyer)).toEqual(['paid'])
})

test('a paid order gives a receipt, can be bought again, and is refunded if cancelled', async ({
  buyer,
  productId,
  openAs,
}) => {
  const { id, receiptNumber } = await buyGoods(buyer, { [productId]: 7 })
  const page = await openAs(buyer, `/orders/${id}`)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Receipt/).click(),
  ])
  expect(download.suggestedFilename()).toBe(`${receiptNumber}.pdf`)
  await button(page, 'Buy again').click()
  await expect.poll(async () => (await buyer.get('/cart')).body.subtotalTHB).toBe('700.00')
  await button(page, 'Cancel order').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click()
  await expect(shown(page, '฿700.00 was sent back to your card')).toBeVisible()
})

for (const [taken, offered] of [
  ['Home', 'Address 2'],
  ['Address 2', 'Address 3'],
])
  test(`beside “${taken}”, a new address is offered another name`, async ({ buyer, openAs }) => {
    await buyer.post('/addresses', { ...SAMPLE_ADDRESS, label: taken })
    const page = await openAs(buyer, '/me/addresses')
    await expect(shown(page, /99\/12/)).toBeVisible()
    await button(page, 'Add an address').click()
    await expect(page.getByLabel('Name this address')).toHaveValue(offered)
  })
