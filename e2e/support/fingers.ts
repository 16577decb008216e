import type { Page } from '@playwright/test'

type Point = [x: number, y: number]

const STEPS = 10

/** Draws one finger along each line at once, with the browser's own touch input. */
export async function drawFingers(page: Page, ...lines: [from: Point, to: Point][]) {
  const screen = await page.context().newCDPSession(page)
  for (let step = 0; step <= STEPS; step++) {
    const along = (from: number, to: number) => from + ((to - from) * step) / STEPS
    await screen.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: lines.map(([from, to], id) => ({
        id,
        x: along(from[0], to[0]),
        y: along(from[1], to[1]),
      })),
    })
  }
  // Lifted at speed, it would be a fling, and the browser would spend the next tap on stopping that.
  await page.waitForTimeout(150)
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await screen.detach()
}

export const swipe = (page: Page, from: Point, to: Point) => drawFingers(page, [from, to])
