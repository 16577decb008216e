import { photo, pickFiles } from './support/files'
import { button, earnPoints, heading, payByCard, shown } from './support/shopping'
import { expect, test } from './support/test'

const named = (person) => new RegExp(person.profile.displayName)

test('acceptance 7 and 8: a loan is asked for more, and a second is blocked', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const page = await openAs(owner)
  await button(page, 'Loan').click()
  await button(page, 'Start an application').click()
  await page.getByLabel('Amount').fill('500,000')
  await page.getByLabel('Term').fill('๑๒๐')
  await page.getByLabel('Monthly income').fill('45000')
  const notAPhoto = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }
  await pickFiles(page, 'Add photos', [
    await photo('id.jpg'),
    notAPhoto,
    await photo('payslip.jpg'),
  ])
  await expect(page.getByRole('alert').filter({ hasText: 'notes.jpg' })).toBeVisible()
  await expect(button(page, 'Picture 2 of 2')).toBeVisible()
  await page.reload()
  await button(page, 'Submit application').click()
  await expect(shown(page, '฿500,000.00')).toBeVisible()
  expect((await owner.get('/loans')).body.items).toMatchObject([
    { status: 'submitted', termMonths: 120 },
  ])

  await page.goto('/loans')
  await button(page, 'Start an application').click()
  await expect(heading(page, 'You already have an open application')).toBeVisible()

  const desk = await openAs(await signIn('ops'), '/workbench')
  await button(desk, /^Loan desk/).click()
  await button(desk, named(owner)).click()
  await button(desk, 'Set status').click()
  await desk.getByRole('dialog').getByRole('radio', { name: 'More info needed' }).click()
  const pushed = page
    .getByRole('alert')
    .filter({ hasText: 'Your loan needs more information' })
    .waitFor()
  await button(desk, 'Save').click()
  await pushed

  await button(page, 'View it').click()
  await pickFiles(page, 'Add photos', [await photo('statement.jpg')])
  await expect(button(page, 'Picture 1 of 1')).toBeVisible()
  await button(page, 'Send documents').click()
  await expect(button(page, 'Picture 3 of 3')).toBeVisible()
})

test('acceptance 9: with 20 and 30 of 100 done, the owner sees 50%', async ({ signIn, openAs }) => {
  const owner = await signIn()
  const [service] = (await owner.get('/products', { kind: 'service' })).body.items
  const page = await openAs(owner, `/products/${service.id}`)
  await button(page, 'Request quote').click()
  await page.getByLabel('Site address').fill('99/12 Lat Phrao')
  await button(page, 'Request quote').click()
  await expect(heading(page, 'Milestones')).toBeVisible()

  const desk = await openAs(await signIn('ops'), '/workbench/jobs')
  await button(desk, named(owner)).click()
  for (const weight of ['20', '30', '50']) {
    await button(desk, 'Add milestone').click()
    await desk.getByLabel('Title').fill(`Step ${weight}`)
    await desk.getByLabel('Weight').fill(weight)
    await button(desk, 'Save').click()
  }
  for (const weight of ['20', '30']) {
    await button(desk, `Edit Step ${weight}`).click()
    await desk.getByRole('radio', { name: 'Done' }).click()
    await button(desk, 'Save').click()
  }
  await expect(shown(page, '50%')).toBeVisible()
})

test('a design is asked for from an idea, quoted, paid for and delivered', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const page = await openAs(owner, `/ideas/${(await owner.get('/ideas')).body.items[0].id}`)
  await button(page, /^Customise with a designer/).click()
  await page.getByLabel('Plot or room size').fill('240')
  await page.getByLabel('Household size').fill('4')
  await button(page, 'Submit request').click()
  await expect(heading(page, 'The brief')).toBeVisible()

  const desk = await openAs(await signIn('designer'), '/workbench')
  await button(desk, named(owner)).click()
  await button(desk, 'Send quote').click()
  await desk.getByLabel('Amount').fill('30,000')
  await desk.getByLabel('Days to deliver').fill('14')
  await desk.getByRole('dialog').getByRole('button', { name: 'Send quote' }).click()

  await button(page, 'Accept quote').click()
  await button(page, 'Pay').click()
  await payByCard(page)
  await expect(heading(page, 'Order confirmed')).toBeVisible()

  await button(desk, 'Upload deliverable').click()
  await pickFiles(desk, 'Add a file', [
    { name: 'แบบบ้าน.pdf', mimeType: 'application/pdf', buffer: await page.pdf() },
  ])
  await expect(button(desk, 'Remove แบบบ้าน.pdf')).toBeVisible()
  await button(desk, 'Deliver').click()

  await page.goto('/notifications')
  await button(page, /Your design files are ready/).click()
  const download = page.waitForEvent('download')
  await button(page, 'แบบบ้าน.pdf').click()
  expect((await download).suggestedFilename()).toBe('แบบบ้าน.pdf')
})

test('a reward is redeemed once, after a confirmation', async ({ signIn, openAs }) => {
  const [owner, ops] = [await signIn(), await signIn('ops')]
  await earnPoints(ops, owner, 300)
  const page = await openAs(owner, '/points')
  await button(page, 'Redeem LED downlight').click()
  await expect(shown(page, 'It costs 120 points, which leaves you 180.')).toBeVisible()
  await button(page, 'Redeem').dblclick()
  await expect(page.getByTestId('balance')).toHaveText('180')
  expect((await owner.get('/redemptions')).body.total).toBe(1)
})

test('milestone photos already seen still show offline, with their links dead', async ({
  signIn,
  openAs,
}) => {
  const [owner, ops] = [await signIn(), await signIn('ops')]
  const { id } = (await owner.post('/jobs', { type: 'repair', address: 'Lat Phrao' })).body
  const { body: file } = await ops.upload('/uploads', (await photo('roof.jpg')).buffer, 'roof.jpg')
  await ops.post(`/ops/jobs/${id}/milestones`, { title: 'Roof', weight: 1, photoIds: [file.id] })
  const page = await openAs(owner, `/projects/${id}`)
  const picture = button(page, 'Picture 1 of 1').locator('img').last()
  await expect(picture).toHaveJSProperty('naturalWidth', 160)
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(file.id)

  await page.route(/\/(api|files)\//, (route) => route.abort())
  await page.reload()
  await expect(shown(page, 'Offline')).toBeVisible()
  await expect(picture).toHaveJSProperty('naturalWidth', 160)
})

test('a job, a loan and a design request open from their rows, before the rest arrives', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const docIds = []
  for (const name of ['id.jpg', 'payslip.jpg'])
    docIds.push((await owner.upload('/uploads', (await photo(name)).buffer, name)).body.id)
  await owner.post('/jobs', { type: 'repair', address: 'Lat Phrao', notes: 'It leaks' })
  await owner.post('/loans', {
    purpose: 'build',
    amountTHB: 500_000,
    termMonths: 120,
    monthlyIncomeTHB: 45_000,
    employment: 'salaried',
    docIds,
  })
  await owner.post('/design-requests', {
    scope: 'both',
    sizeM2: 240,
    householdSize: 4,
    notes: 'A big porch',
    photoIds: docIds,
  })

  const page = await openAs(owner)
  for (const [path, row, fromRow, remainder] of [
    ['/projects', /Lat Phrao/, 'It leaks', shown(page, 'Milestones appear here')],
    ['/loans', /฿500,000/, '฿45,000.00', button(page, 'Picture 2 of 2')],
    ['/design-requests', /240/, 'A big porch', button(page, 'Picture 2 of 2')],
  ] as const) {
    const detail = /\/api\/(jobs|loans|design-requests)\/./
    await page.route(detail, (route) => route.fulfill({ status: 500, json: {} }))
    await page.goto(path)
    await button(page, row).click()
    await expect(shown(page, 'Could not load this')).toBeVisible()
    await expect(shown(page, fromRow)).toBeVisible()
    await page.unroute(detail)
    await button(page, 'Try again').click()
    await expect(remainder).toBeVisible()
  }
})
