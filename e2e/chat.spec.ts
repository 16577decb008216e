import { photo, pickFiles } from './support/files'
import { button, shown } from './support/shopping'
import { expect, test } from './support/test'

async function takenConsultation(signIn) {
  const [owner, advisor] = [await signIn(), await signIn('advisor')]
  const { id } = (await owner.post('/threads', { topic: 'general' })).body
  await advisor.post(`/advisor/threads/${id}/take`)
  return { owner, advisor, id }
}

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
  const { owner, advisor, id } = await takenConsultation(signIn)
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

test('a photo attached offline outlives a restart, and is sent once and in its turn', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const { id } = (await owner.post('/threads', { topic: 'general' })).body
  const page = await openAs(owner, `/consultations/${id}`)
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('chatRoomId')

  let reachable = /^$/
  let uploads = 0
  page.on('response', (reply) => reply.url().includes('/uploads') && uploads++)
  await page.route('**/api/**', (route) =>
    reachable.test(route.request().url()) ? route.continue() : route.abort(),
  )
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.reload()
  const notAPhoto = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }
  await pickFiles(page, 'Attach a photo', [await photo('crack.jpg'), notAPhoto])
  await expect(page.getByText('waiting')).toHaveCount(2)
  await page.getByLabel('Message').fill('Is this serious?')
  await button(page, 'Send').click()
  await page.reload()
  await expect(page.getByAltText('crack.jpg')).toHaveJSProperty('naturalWidth', 400)

  // The photo goes up, but the connection drops again before its message does.
  const dropped = page.waitForRequest(
    (sent) => sent.method() === 'POST' && /messages/.test(sent.url()),
  )
  reachable = /health|uploads/
  await dropped
  reachable = /./
  await expect(page.getByText('waiting')).toHaveCount(0)
  await button(page, 'Discard').click()
  await expect(page.getByTestId('bubble')).toHaveCount(2)
  expect((await owner.get(`/threads/${id}/messages`)).body.items).toMatchObject([
    { photo: { name: 'crack.jpg' } },
    { text: 'Is this serious?' },
  ])
  expect(uploads).toBe(2)
  const kept = () =>
    page.evaluate(async () => (await (await caches.open('saoek.unsent')).keys()).length)
  await expect.poll(kept).toBe(0)
})

test('an advisor closes a consultation, and its owner can start another', async ({
  signIn,
  openAs,
}) => {
  const { owner, advisor, id } = await takenConsultation(signIn)
  const page = await openAs(owner, `/consultations/${id}`)
  await expect(page.getByLabel('Message')).toBeVisible()
  const desk = await openAs(advisor, `/consultations/${id}`)
  await button(desk, 'Close consultation').click()
  await desk.getByRole('dialog').getByRole('button', { name: 'Close consultation' }).click()
  for (const side of [desk, page]) {
    await expect(shown(side, 'This consultation is closed.')).toBeVisible()
    await expect(side.getByLabel('Message')).toBeHidden()
  }
  await button(page, 'Start a new consultation').click()
  await button(page, /^Extension/).click()
  await expect(page.getByLabel('Message')).toBeVisible()
})

test('trying again after a failure brings back the place to write', async ({ signIn, openAs }) => {
  const owner = await signIn()
  const { id } = (await owner.post('/threads', { topic: 'general' })).body
  const page = await openAs(owner)
  await page.route(/\/api\/threads/, (route) => route.fulfill({ status: 500, json: {} }))
  await page.goto(`/consultations/${id}`)
  await expect(button(page, 'Try again')).toBeVisible()
  await page.unrouteAll()
  await button(page, 'Try again').click()
  await expect(page.getByLabel('Message')).toBeVisible()
})

test('an upload that stands still is begun again', async ({ signIn, openAs }) => {
  const owner = await signIn()
  const { id } = (await owner.post('/threads', { topic: 'general' })).body
  const page = await openAs(owner)
  await page.clock.install()
  await page.goto(`/consultations/${id}`)
  await page.route('**/api/uploads*', () => {}, { times: 1 })
  const stalled = page.waitForRequest('**/api/uploads*')
  await pickFiles(page, 'Attach a photo', [await photo('crack.jpg')])
  await stalled
  await page.clock.fastForward('01:00')
  await expect(button(page, 'Picture 1 of 1')).toBeVisible()
})
