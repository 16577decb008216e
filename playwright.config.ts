import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './dev/src/chromium'

// E2E_ORIGIN names an `npm run dev` that is already running. Without it, one starts on fresh data.
const { E2E_ORIGIN, E2E_PORT = '4900' } = process.env
const baseURL = E2E_ORIGIN ?? `http://localhost:${E2E_PORT}`

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 25_000 },
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: E2E_ORIGIN
    ? undefined
    : {
        command: 'node --import tsx dev/src/launch.ts --scratch',
        env: { PORT: E2E_PORT, RATE_LIMITS: 'off' },
        url: `${baseURL}/api/health`,
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
})
