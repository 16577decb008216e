import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import { expect } from './support/test'
import { STOPS } from './tour/stops'
import { test } from './tour/visit'

const AREAS = join(import.meta.dirname, '../mobile/src/navigation/areas')
const CONTROLS =
  'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]'

function namesOfSmallTargets(controls: HTMLElement[]) {
  // A room on a plan is drawn to scale.
  const measured = controls.filter((control) => control.dataset.testid !== 'plan-room')
  return measured
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel ?? control.innerText)
}

test('the tour stops at every screen', () => {
  const tables = readdirSync(AREAS).map((file) => readFileSync(join(AREAS, file), 'utf8'))
  const screens = [...tables.join().matchAll(/(\w+): \{\s*component:/g)].map(([, name]) => name)
  expect(screens.length).toBeGreaterThan(40)
  expect(screens.filter((screen) => !STOPS.some(({ name }) => name === screen))).toEqual([])
})

for (const stop of STOPS) {
  test(`${stop.name} is usable by all, in light and dark`, async ({ visit }) => {
    const { page } = await visit(stop, 'filled', STOPS.indexOf(stop) % 2 ? 'th' : 'en')
    const light = await new AxeBuilder({ page }).setLegacyMode().analyze()
    await page.emulateMedia({ colorScheme: 'dark' })
    const dark = await new AxeBuilder({ page })
      .setLegacyMode()
      .withRules('color-contrast')
      .analyze()
    const serious = [...light.violations, ...dark.violations].filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    )
    expect
      .soft(
        serious.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`,
        ),
      )
      .toEqual([])
    expect
      .soft(await page.locator(CONTROLS).filter({ visible: true }).evaluateAll(namesOfSmallTargets))
      .toEqual([])
  })
}
