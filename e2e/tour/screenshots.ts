import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { STOPS } from './stops'
import { STATES, test, type State } from './visit'

/** All of them, or those named in TOUR, as in TOUR=th,390x844,dark,filled. */
function wanted<T extends string>(all: readonly T[]): readonly T[] {
  const named = all.filter((one) => process.env.TOUR?.split(',').includes(one))
  return named.length > 0 ? named : all
}

// Each view differs from the last in size or in theme, never both, so a page is drawn again once.
const VIEWS = wanted(['390x844', '360x640', '1280x800']).flatMap((size, index) => {
  const themes = wanted(['light', 'dark'] as const)
  return (index % 2 ? themes.toReversed() : themes).map((theme) => ({ size, theme }))
})

for (const stop of STOPS) {
  test(stop.name, async ({ visit }) => {
    const states = wanted(Object.keys(STATES) as State[]).filter(
      (state) => !stop.opens || !STATES[state],
    )
    for (const locale of wanted(['th', 'en'])) {
      for (const state of states) {
        const { page, settle } = await visit(stop, state, locale)
        // A blinking caret would make two runs differ.
        await page.evaluate(() => (document.body.style.caretColor = 'transparent'))
        // Playwright's own screenshot waits and measures again, which `settle` has done.
        const camera = await page.context().newCDPSession(page)
        for (const { size, theme } of state === 'offline' ? VIEWS.toReversed() : VIEWS) {
          const [width, height] = size.split('x').map(Number)
          await page.setViewportSize({ width, height })
          await page.emulateMedia({ colorScheme: theme })
          await settle()
          const { data } = await camera.send('Page.captureScreenshot', { format: 'jpeg' })
          const folder = join(import.meta.dirname, 'shots', `${state}-${size}-${locale}-${theme}`)
          await mkdir(folder, { recursive: true })
          await writeFile(join(folder, `${stop.name}.jpg`), data, 'base64')
        }
      }
    }
  })
}
