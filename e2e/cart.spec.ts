import { setTimeout as sleep } from 'node:timers/promises'
import type { Person } from '../dev/src/client'
import { fillCart } from '../dev/src/shopping'
import { addProduct, button, heading, shown } from './support/shopping'
import { expect, test } from './support/test'

const onServer = (buyer: Person) =>
  expect.poll(async () => (await buyer.get('/cart')).body.items[0]?.qty)

test('nine taps on a slow network make 10, with no step backwards', async ({ signIn, openAs }) => {
  const buyer = await signIn()
  await fillCart(buyer, { [await addProduct(await signIn('ops'))]: 1 })
  const page = await openAs(buyer, '/cart')
  await page.route('**/api/cart/**', (route) => sleep(300).then(() => route.continue()))
  for (let qty = 2; qty <= 10; qty++) {
    await button(page, 'One more Cement').click()
    await expect(page.getByLabel('Quantity of Cement')).toHaveValue(String(qty))
  }
  await onServer(buyer).toBe(10)
  await page.unrouteAll({ behavior: 'ignoreErrors' })
})

test('a quantity typed offline reaches the server later, and a removal can be undone', async ({
  signIn,
  openAs,
}) => {
  const buyer = await signIn()
  await fillCart(buyer, { [await addProduct(await signIn('ops'))]: 1 })
  const page = await openAs(buyer, '/cart')
  const quantity = page.getByLabel('Quantity of Cement')
  await expect(quantity).toBeVisible()
  await page.context().setOffline(true)
  await quantity.fill('1,200')
  await expect(shown(page, '฿120,000.00')).toBeVisible()
  await page.context().setOffline(false)
  await onServer(buyer).toBe(1200)

  await button(page, 'Remove Cement').click()
  await button(page, 'Undo').click()
  await expect(quantity).toHaveValue('1200')
  await button(page, 'Save for later: Cement').click()
  await expect(heading(page, 'Your cart is empty')).toBeVisible()
  await onServer(buyer).toBeUndefined()
  await button(page, 'Move to cart').click()
  await onServer(buyer).toBe(1200)
})

test('a line whose price or stock changed says so and offers the fix', async ({
  signIn,
  openAs,
}) => {
  const [buyer, ops] = [await signIn(), await signIn('ops')]
  const id = await addProduct(ops)
  await fillCart(buyer, { [id]: 9 })
  await ops.patch(`/ops/products/${id}`, { priceTHB: '110', stock: 4 })
  const page = await openAs(buyer, '/cart')
  await expect(shown(page, 'Price went up from ฿100')).toBeVisible()
  await expect(button(page, 'Checkout')).toBeDisabled()
  await button(page, 'Change to 4').click()
  await expect(button(page, 'Checkout')).toBeEnabled()
  await onServer(buyer).toBe(4)
})
