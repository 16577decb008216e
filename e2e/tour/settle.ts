import type { Page } from '@playwright/test'

/** Runs in the page: ends once it has been idle twice with no change, and its pictures are in. */
async function untilStill() {
  let changed = true
  const watcher = new MutationObserver(() => (changed = true))
  watcher.observe(document.body, { subtree: true, childList: true, attributes: true })
  const isAwaited = (image: HTMLImageElement) => {
    if (image.complete || !image.checkVisibility()) return false
    const { top, bottom, left, right } = image.getBoundingClientRect()
    return top < innerHeight && bottom > 0 && left < innerWidth && right > 0
  }
  // A page that never stops moving is still worth a picture.
  const giveUpAt = performance.now() + 10_000
  for (let still = 0; still < 2 && performance.now() < giveUpAt;) {
    changed = false
    await new Promise(requestAnimationFrame)
    await new Promise((idle) => requestIdleCallback(idle, { timeout: 2000 }))
    still = changed || [...document.images].some(isAwaited) ? 0 : still + 1
  }
  watcher.disconnect()
}

/** Follows a page's API calls, and returns how to wait until it has drawn their answers. */
export function settlerOf(page: Page) {
  const asked = new Set()
  page.on('request', (request) => request.url().includes('/api/') && asked.add(request))
  page.on('requestfinished', (request) => asked.delete(request))
  page.on('requestfailed', (request) => asked.delete(request))
  return async ({ answered = true } = {}) => {
    do await page.evaluate(untilStill)
    while (answered && asked.size > 0)
  }
}
