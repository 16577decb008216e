import type { Page } from '@playwright/test'
import type { Person } from '../../dev/src/client'
import { made, newProduct } from '../../dev/src/examples/scene'
import { buyGoods, testCard } from '../../dev/src/shopping'

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })
export const heading = (page: Page, name: string) => page.getByRole('heading', { name })
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first()

/** A new product named Cement, at 100.00. */
export function addProduct(ops: Person, changes = {}) {
  return made(ops.post('/ops/products', { ...newProduct(), category: 'other', ...changes }))
}

export async function earnPoints(ops: Person, buyer: Person, points: number) {
  const { id } = await buyGoods(buyer, { [await addProduct(ops, { priceTHB: '25' })]: points })
  await ops.post(`/ops/orders/${id}/status`, { status: 'delivered' })
}

/** Fills in the open card sheet and presses its button. */
export async function payByCard(page: Page, kind?: Parameters<typeof testCard>[0]) {
  const { number, expMonth, expYear, cvc, name } = testCard(kind)
  await page.getByLabel('Card number').fill(number)
  await page.getByLabel('Expiry date').fill(`${expMonth}/${expYear}`)
  await page.getByLabel('Security code').fill(cvc)
  await page.getByLabel('Name on card').fill(name)
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Pay|Retry ·) ฿/ })
    .click()
}
