import { join } from 'node:path'
import { STOPS } from './stops'
import { settle, STATES, test, type State } from './visit'

/** All of them, or those named in TOUR, as in TOUR=th,390x844,dark,filled. */
function wanted<T extends string>(all: readonly T[]): readonly T[] {
  const named = all.filter((one) => process.env.TOUR?.split(',').includes(one))
  return named.length > 0 ? named : all
}

for (const stop of STOPS) {
  test(stop.name, async ({ visit }) => {
    const states = wanted(Object.keys(STATES) as State[]).filter(
      (state) => !stop.opens || !STATES[state],
    )
    for (const [state, locale] of states.flatMap((one) =>
      wanted(['th', 'en']).map((language) => [one, language] as const),
    )) {
      const page = await visit(stop, state, { locale })
      for (const size of wanted(['390x844', '360x640', '1280x800'])) {
        const [width, height] = size.split('x').map(Number)
        await page.setViewportSize({ width, height })
        for (const colorScheme of wanted(['light', 'dark'] as const)) {
          await page.emulateMedia({ colorScheme })
          await settle(page)
          await page.screenshot({
            path: join(
              import.meta.dirname,
              'shots',
              `${state}-${size}-${locale}-${colorScheme}`,
              `${stop.name}.jpg`,
            ),
          })
        }
      }
    }
  })
}
