import type { Page } from '@playwright/test'
import { photo, pickFiles } from './support/files'
import { drawFingers, swipe } from './support/fingers'
import { button, heading, shown } from './support/shopping'
import { expect, test } from './support/test'
import { settlerOf } from './tour/settle'

const houseOf = async (person) => (await person.get('/ideas', { storeys: 2 })).body.items[0]
const slide = (page: Page, place: number) => button(page, new RegExp(`^Picture ${place} of`))

async function untilDrawn(page: Page) {
  await expect(heading(page, 'Similar ideas')).toBeAttached()
  await settlerOf(page)()
}

test('fingers swipe the gallery, then pinch, drag and turn pictures at full screen', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const page = await openAs(owner, `/ideas/${(await houseOf(owner)).id}`, { hasTouch: true })
  await untilDrawn(page)
  await swipe(page, [330, 200], [60, 200])
  await expect(slide(page, 2)).toHaveAttribute('tabindex', '0')
  await slide(page, 2).tap()

  const viewed = page.getByRole('dialog').getByRole('img', { name: /^Picture/ })
  const box = async () => (await viewed.boundingBox())!
  await expect(viewed).toHaveAccessibleName(/^Picture 2/)
  await settlerOf(page)()
  await drawFingers(
    page,
    [
      [170, 422],
      [100, 422],
    ],
    [
      [220, 422],
      [290, 422],
    ],
  )
  await expect.poll(async () => (await box()).width).toBeGreaterThan(1.5 * 390)
  const zoomed = await box()
  // It stops at its own edge, and is too short to move down.
  for (let turn = 0; turn < 3; turn++) await swipe(page, [40, 200], [350, 700])
  await expect.poll(box).toEqual({
    ...zoomed,
    x: expect.closeTo(0, 0),
    width: expect.closeTo(zoomed.width, 0),
    height: expect.closeTo(zoomed.height, 0),
  })

  await button(page, 'Zoom').click()
  await expect.poll(async () => (await box()).width).toBe(390)
  await swipe(page, [300, 422], [100, 422])
  await expect(viewed).toHaveAccessibleName(/^Picture 3/)
  await button(page, 'Close').click()
  await expect(slide(page, 3)).toBeInViewport({ ratio: 0.99 })
  await slide(page, 3).tap()
  await expect(viewed).toHaveAccessibleName(/^Picture 3/)
})

test('a mouse turns the gallery by a drag or an arrow, and zooms where it clicks twice', async ({
  signIn,
  openAs,
}) => {
  const owner = await signIn()
  const viewport = { width: 1280, height: 800 }
  const page = await openAs(owner, `/ideas/${(await houseOf(owner)).id}`, { viewport })
  await untilDrawn(page)
  await page.mouse.move(950, 250)
  await page.mouse.down()
  await page.mouse.move(330, 250, { steps: 10 })
  await page.mouse.up()
  await expect(slide(page, 2)).toHaveAttribute('tabindex', '0')
  await expect(page.getByRole('dialog')).toBeHidden()
  await button(page, 'Next picture').click()
  await expect(button(page, 'Next picture')).toBeDisabled()
  await settlerOf(page)()
  await slide(page, 3).click()

  await settlerOf(page)()
  await page.mouse.dblclick(640, 100)
  const viewed = page.getByRole('dialog').getByRole('img', { name: /^Picture 3/ })
  await expect
    .poll(() => viewed.boundingBox())
    .toMatchObject({ width: 3200, y: expect.closeTo(68, 0) })
})

test('Mirror moves every room of a storey across', async ({ signIn, openAs }) => {
  const owner = await signIn()
  const page = await openAs(owner, `/ideas/${(await houseOf(owner)).id}`)
  const offCentre = () =>
    page
      .getByRole('img', { name: /\d×\d/ })
      .evaluateAll((rooms: HTMLElement[]) =>
        rooms.map(
          (room) => room.offsetLeft + (room.offsetWidth - room.parentElement!.offsetWidth) / 2,
        ),
      )
  await page.getByRole('tab', { name: 'Second storey' }).click()
  const before = await offCentre()
  expect(Math.max(...before)).toBeGreaterThan(50)
  await button(page, 'Mirror').click()
  await expect.poll(offCentre).toEqual(before.map((x) => expect.closeTo(-x, -0.6)))
  await button(page, 'Mirrored').click()
  await expect.poll(offCentre).toEqual(before)
})

test('a shared link leads a guest through sign-in to the idea', async ({
  signIn,
  openAs,
  page: guest,
}) => {
  const owner = await signIn()
  const { id, title } = await houseOf(owner)
  const permissions = ['clipboard-read', 'clipboard-write']
  const page = await openAs(owner, `/ideas/${id}`, { permissions })
  await button(page, 'Share').click()
  await expect(shown(page, 'Link copied')).toBeVisible()

  await guest.goto(await page.evaluate(() => navigator.clipboard.readText()))
  const popup = guest.waitForEvent('popup')
  await button(guest, 'Sign in with Google').click()
  await button(await popup, /homeowner@/).click()
  await expect(heading(guest, title)).toBeVisible()
  await button(guest, 'Back').click()
  await expect(guest.getByRole('tab', { name: 'Home' })).toBeVisible()
})

test('ops add an idea with photos, change it and unpublish it', async ({ signIn, openAs }) => {
  const owner = await signIn()
  const title = `Orchid porch ${Date.now()}`
  const found = async () =>
    (await owner.get('/ideas', { q: title })).body.items.filter((idea) => idea.title === title)
  const page = await openAs(await signIn('ops'), '/workbench/ideas')
  await button(page, 'Add an idea').click()
  await page.getByLabel('Title in Thai').fill('ระเบียงกล้วยไม้')
  await page.getByLabel('Title in English').fill(title)
  await page.getByLabel('Lowest cost').fill('90,000')
  await page.getByLabel('Highest cost').fill('150,000')
  await button(page, 'Save').click()
  await expect(shown(page, 'Add at least one photo.')).toBeVisible()
  await pickFiles(page, 'Add photos', [await photo('front.jpg'), await photo('side.jpg')])
  await expect(button(page, /^Remove .*jpg/)).toHaveCount(2)
  await button(page, 'Save').click()
  await expect.poll(found).toMatchObject([{ costMaxTHB: '150000.00', pictures: [{}, {}] }])
  const reader = await openAs(owner, `/ideas/${(await found())[0].id}`)
  await expect(button(reader, 'Picture 1 of 2')).toBeVisible()

  const row = button(page, new RegExp(title))
  await page.getByRole('searchbox').fill(title)
  await row.click()
  await button(page, 'Remove side.jpg').click()
  await button(page, 'Save').click()
  await expect.poll(found).toMatchObject([{ pictures: [{}] }])

  await row.click()
  await page.getByRole('switch', { name: 'Published' }).click()
  await button(page, 'Save').click()
  await expect(row).toContainText('Unpublished')
  await reader.reload()
  await expect(shown(reader, 'This idea is no longer in the library.')).toBeVisible()
})
