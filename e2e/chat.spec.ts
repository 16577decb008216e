import { photo, pickFiles } from './support/files'
import { button, shown } from './support/shopping'
import { expect, test } from './support/test'

test('acceptance 10: an estimate card is saved as a plan with its lines and total', async ({
  signIn,
  openAs,
}) => {
  const [owner, advisor] = [await signIn(), await signIn('advisor')]
  await advisor.put('/advisor/availability', { available: false })
  const page = await openAs(owner)
  await button(page, 'Ask an expert').click()
  await button(page, 'New').click()
  await button(page, /^Extension/).click()
  await expect(shown(page, 'An advisor will reply soon')).toBeVisible()
  await pickFiles(page, 'Attach a photo', [await photo('yard.jpg')])

  const desk = await openAs(advisor, '/workbench')
  await desk.getByRole('switch', { name: 'Available' }).click()
  await expect(shown(page, 'An advisor will reply soon')).toBeHidden()
  await button(desk, new RegExp(owner.profile.displayName)).click()
  await expect(button(desk, 'Picture 1 of 1')).toBeVisible()
  await button(desk, 'Post an estimate').click()
  await desk.getByLabel('Item 1', { exact: true }).fill('Micropiles')
  await desk.getByLabel('Quantity').fill('4')
  await desk.getByLabel('Unit price').fill('12,000.25')
  await button(desk, 'Post estimate').click()

  await button(page, 'Save as budget').click()
  await page.goto('/budget')
  await button(page, /^Advisor’s estimate.*฿48,001\.00/).click()
  await expect(page.getByLabel('Item 1', { exact: true })).toHaveValue('Micropiles')
  await expect
    .poll(async () => (await owner.get('/budget-plans')).body.items)
    .toMatchObject([
      { totalTHB: '48001.00', lines: [{ name: 'Micropiles', qty: 4, unitPrice: '12000.25' }] },
    ])
})

test('waiting messages outlive a restart, and all arrive once and in order', async ({
  signIn,
  openAs,
}) => {
  const [owner, advisor] = [await signIn(), await signIn('advisor')]
  const { id } = (await owner.post('/threads', { topic: 'general' })).body
  await advisor.post(`/advisor/threads/${id}/take`)
  const advise = (text) => advisor.post(`/threads/${id}/messages`, { clientId: text, text })
  const page = await openAs(owner, `/consultations/${id}`)
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(advisor.id)

  let connected = false
  await page.route('**/api/**', (route) => (connected ? route.continue() : route.abort()))
  await page.routeWebSocket(/socket\.io/, (socket) =>
    connected ? socket.connectToServer() : socket.close(),
  )
  await page.reload()
  for (const text of ['one', 'two']) {
    await page.getByLabel('Message').fill(text)
    await button(page, 'Send').click()
  }
  await page.reload()
  await expect(page.getByText('waiting')).toHaveCount(2)

  await advise('before')
  connected = true
  await expect(page.getByText('waiting')).toHaveCount(0)
  await advise('after')
  await expect(page.getByTestId('bubble')).toHaveText([/^after/, /^two/, /^one/, /^before/])
})
