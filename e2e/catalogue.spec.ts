import type { Page } from '@playwright/test'
import { addProduct, button, shown } from './support/shopping'
import { expect, test } from './support/test'

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name }).first()

test('a fifth tick is refused, and the selection stays at 4', async ({ signIn, openAs }) => {
  const page = await openAs(await signIn(), '/shop')
  const ticks = page.getByRole('checkbox', { name: /^Compare / })
  for (let place = 0; place < 5; place++) await ticks.nth(place).click()
  await expect(page.getByText('Compare up to 4 items')).toBeInViewport()
  await expect(ticks.nth(4)).not.toBeChecked()
  await expect(button(page, 'Compare (4)')).toBeVisible()
})

test('the tray outlives a restart, and gives up the place of a hidden product', async ({
  signIn,
  openAs,
}) => {
  const [ops, category] = [await signIn('ops'), `shelf${Date.now()}`]
  const ids = []
  for (const name of 'ABCDE') ids.push(await addProduct(ops, { category, nameEn: `Nail ${name}` }))
  const page = await openAs(await signIn(), `/products?category=${category}`)
  for (const name of 'ABCD') await tick(page, `Nail ${name}`).click()
  await ops.patch(`/ops/products/${ids[1]}`, { active: false })
  await page.reload()
  await button(page, 'Compare (4)').click()
  await expect(page.getByTestId('compare-heads').getByText(/^Nail/)).toHaveText([
    'Nail A',
    'Nail C',
    'Nail D',
  ])
  await button(page, 'Back').click()
  await tick(page, 'Nail E').click()
  await expect(button(page, 'Compare (4)')).toBeVisible()
})

test('a Thai search leads to all that a 2 × 3 m bathroom needs, with the room typed once', async ({
  signIn,
  openAs,
}) => {
  const me = await signIn()
  const page = await openAs(me, '/shop', { locale: 'th', viewport: { width: 360, height: 740 } })

  async function search(words: string) {
    await button(page, /^ค้นหาวัสดุและบริการ/).click()
    await page.getByRole('searchbox').fill(words)
    await page.keyboard.press('Enter')
  }
  async function addJob(working: string) {
    await expect(page.getByTestId('job-part').first()).toContainText(working)
    await button(page, /^เพิ่มทั้งหมดลงตะกร้า/).click()
    await expect(page.getByRole('dialog')).toBeHidden()
  }

  await search('กระเบื้องปูพื้นห้องน้ำ')
  for (const name of [
    'ลายทราย 30×30 ซม. สีเบจ',
    'ลายหินขัด 30×60 ซม. สีขาว',
    'ลายหินกาบ 30×30 ซม. สีเทาเข้ม',
  ])
    await tick(page, name).click()
  await button(page, 'เทียบ (3)').click()
  await button(page, /ใส่ขนาดห้อง/).click()
  await page.getByLabel('กว้าง', { exact: true }).fill('๒')
  await page.getByLabel('ยาว', { exact: true }).fill('3')
  await button(page, 'บันทึก').click()
  await expect(page.getByTestId('compare-floor').getByRole('group')).toHaveText([
    /฿1,253\s*7 กล่อง.*ดีที่สุด/,
    /5 กล่อง$/,
    /7 กล่อง$/,
  ])

  await page.getByTestId('compare-stock').scrollIntoViewIfNeeded()
  await expect(page.getByTestId('compare-heads')).toBeInViewport({ ratio: 1 })
  await button(page, /^เพิ่ม .*ลายทราย/).click()
  await addJob('ใช้ 7 กล่อง')

  await button(page, 'ย้อนกลับ').click()
  await search('กระเบื้องผนังห้องน้ำ')
  await button(page, /^กระเบื้องบุผนัง ผิวเงา 20×30 ซม. สีขาว/).click()
  await button(page, /ต้องใช้เท่าไร/).click()
  await addJob('24.4 ตร.ม.')

  const { items } = (await me.get('/cart')).body
  const qtyOf = (name: RegExp) =>
    items.filter((item) => name.test(item.name)).reduce((sum, { qty }) => sum + qty, 0)
  expect([/floor tile/, /wall tile/, /adhesive/, /grout/].map(qtyOf)).toEqual([7, 28, 2 + 4, 2 + 8])
  expect(
    20 * qtyOf(/waterproofing 20 kg/) + 4 * qtyOf(/waterproofing 4 kg/),
  ).toBeGreaterThanOrEqual(30.4 * 2 * 1.1)
})

test('ops imports a price list after its preview, then edits without undoing a change of stock', async ({
  signIn,
  openAs,
}) => {
  const [ops, sku] = [await signIn('ops'), `IMP-${Date.now()}`]
  const page = await openAs(ops, '/workbench/catalogue')
  const stored = async () => (await ops.get('/ops/products', { q: sku })).body.items[0]

  async function choose(price: string) {
    const chooser = page.waitForEvent('filechooser')
    await button(page, /^Choose (a|another) file/).click()
    const buffer = Buffer.from(
      `sku,category,name_en,unit,price,stock,spec:slip\n${sku},tiles,Imported tile,box,${price},10,R10`,
    )
    await (await chooser).setFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer })
  }

  await button(page, 'Import').click()
  await choose('1.250')
  await expect(shown(page, 'Row 2 · price')).toBeVisible()
  await choose('289')
  await button(page, 'Apply changes (1)').click()
  await button(page, new RegExp(sku)).click()

  await page.getByLabel('Name in English').fill('Renamed tile')
  await ops.patch(`/ops/products/${(await stored()).id}`, { stock: 7 })
  await page.getByLabel('Covers').fill('lots')
  await button(page, 'Save').click()
  await expect(shown(page, /^Enter a number of 0 or more/)).toBeVisible()
  await page.getByLabel('Covers').fill('1.44')
  await page.getByRole('radio', { name: 'R10' }).click()
  await button(page, 'Save').click()
  await expect.poll(stored).toMatchObject({ nameEn: 'Renamed tile', stock: 7 })
  expect((await stored()).specs).toEqual({ coverage_m2: '1.44' })
})
