import { expect, test } from './support/test'

test('a late picture shows its blur, which goes once the picture is there', async ({
  signIn,
  openAs,
}) => {
  const page = await openAs(await signIn(), '/me')
  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.route('**/pictures/**', (route) => released.then(() => route.continue()))
  await page.getByRole('tab', { name: 'Ideas' }).click()

  const picture = page.getByTestId('idea-card').first().locator('[data-expoimage]')
  await expect(picture).toHaveCSS('background-image', /data:image\/png/)
  release()
  await expect(picture).toHaveCSS('background-image', 'none')
  await expect(picture.locator('img')).not.toHaveJSProperty('naturalWidth', 0)
})

test('a covered list is out of the keyboard’s reach, and catches up on return', async ({
  signIn,
  openAs,
}) => {
  const me = await signIn()
  const [dropped, kept] = (await me.get('/ideas', { limit: 2 })).body.items
  for (const { id } of [dropped, kept]) await me.put(`/saved-ideas/${id}`, {})
  const page = await openAs(me, '/ideas/saved')
  const cards = page.getByTestId('idea-card').filter({ hasText: 'Compare' })
  const covered = await cards
    .filter({ hasText: kept.title })
    .getByRole('checkbox')
    .first()
    .elementHandle()

  await page.getByRole('button', { name: dropped.title }).first().click()
  const refreshed = page.waitForResponse(/\/saved-ideas(\?|$)/)
  await page.getByRole('checkbox', { name: `Save ${dropped.title}` }).click()
  await refreshed
  expect(await covered.evaluate((heart) => (heart.focus(), heart.matches(':focus')))).toBe(false)

  await page.getByRole('button', { name: 'Back' }).click()
  await expect(cards).toHaveText([new RegExp(kept.title)])
})
