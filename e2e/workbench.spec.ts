import { buyGoods } from '../dev/src/shopping'
import { photo, pickFiles } from './support/files'
import { addProduct, button, earnPoints, shown } from './support/shopping'
import { expect, test } from './support/test'

test('ops add a reward, hand it over once redeemed, and hide it', async ({ signIn, openAs }) => {
  const [owner, ops] = [await signIn(), await signIn('ops')]
  const name = `Tape ${owner.id.slice(0, 8)}`
  const offered = async () =>
    (await owner.get('/rewards')).body.items.find((one) => one.name === name)
  const desk = await openAs(ops, '/workbench/rewards')
  await button(desk, 'Add a reward').click()
  await desk.getByLabel('Name in Thai').fill('ตลับเมตร')
  await desk.getByLabel('Name in English').fill(name)
  await desk.getByLabel('Cost in points').fill('๕๐')
  await desk.getByLabel('Stock').fill('1,000')
  await pickFiles(desk, 'Add photos', [await photo('tape.jpg')])
  await expect(button(desk, 'Picture 1 of 1')).toBeVisible()
  // The first answer is lost, and saving again must not add a second reward.
  await desk.route('**/api/ops/rewards', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  })
  await button(desk, 'Save').click()
  await expect.poll(offered).toMatchObject({ costPoints: 50, stock: 1000, pictures: [{}] })
  await button(desk, 'Save').click()
  await expect(desk.getByRole('dialog')).toBeHidden()
  await expect(button(desk, new RegExp(name))).toHaveCount(1)

  // A redemption made while the form is open must not be undone by saving it.
  await button(desk, new RegExp(name)).click()
  await earnPoints(ops, owner, 50)
  const { id: rewardId } = await offered()
  await owner.post('/points/redeem', { rewardId })
  await desk.getByRole('switch', { name: 'On offer' }).click()
  await button(desk, 'Save').click()
  await expect(button(desk, new RegExp(`${name}.*Hidden.*999 left`))).toBeVisible()
  expect(await offered()).toBeUndefined()

  await desk.goto('/workbench/redemptions')
  await button(desk, `Mark as handed over: ${name}`).click()
  await button(desk, 'Mark as handed over').click()
  await expect(button(desk, `Mark as handed over: ${name}`)).toBeHidden()
  expect((await owner.get('/redemptions')).body.items).toMatchObject([{ status: 'handed_over' }])
})

test('ops change a rate, after a bad one is refused', async ({ signIn, openAs }) => {
  const ops = await signIn('ops')
  const { body: rates } = await ops.get('/rates')
  const desk = await openAs(ops, '/workbench')
  const field = desk.getByLabel('Repair, Premium')
  await button(desk, /^Rate table/).click()
  await field.fill('0')
  await button(desk, 'Save').click()
  await expect(shown(desk, /^(Must be|Enter)/)).toBeVisible()
  await field.fill('9,876')
  await button(desk, 'Save').click()
  await button(desk, /^Rate table/).click()
  await expect(field).toHaveValue('9876')
  const { body: changed } = await ops.get('/rates')
  await ops.put('/ops/rates', rates)
  expect(changed).toEqual({ ...rates, repair: { ...rates.repair, premium: '9876.00' } })
})

test('a promotion reaches a homeowner once, in their language', async ({ signIn, openAs }) => {
  const owner = await signIn()
  const desk = await openAs(await signIn('ops'), '/workbench')
  await button(desk, /^Send a promotion/).click()
  await desk.getByLabel('Title in Thai').fill('กระเบื้องลดราคา')
  await desk.getByLabel('Message in Thai').fill('ถึงวันอาทิตย์')
  await desk.getByLabel('Title in English').fill('Tiles on sale')
  await desk.getByLabel('Message in English').fill('Until Sunday')
  await button(desk, 'Send to all homeowners').dblclick()
  await expect(shown(desk, 'Promotion sent')).toBeVisible()
  const page = await openAs(owner, '/notifications')
  await expect(button(page, /Tiles on sale. Until Sunday/)).toHaveCount(1)
})

test('an order names who edited its tracking', async ({ signIn, openAs }) => {
  const ops = await signIn('ops')
  const { id } = await buyGoods(await signIn(), { [await addProduct(ops)]: 1 })
  await ops.post(`/ops/orders/${id}/status`, { status: 'shipped', trackingNumber: 'TH1' })
  const desk = await openAs(ops, `/ops/orders/${id}`)
  await button(desk, 'Edit tracking').click()
  await desk.getByLabel('Tracking number').fill('TH2')
  await button(desk, 'Save').click()
  await expect(shown(desk, 'Tracking edits')).toBeVisible()
  await expect(shown(desk, new RegExp(`\\d\\d:\\d\\d${ops.profile.displayName}$`))).toBeVisible()
})
