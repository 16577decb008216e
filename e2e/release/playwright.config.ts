import { defineConfig } from '@playwright/test'
import flows from '../../playwright.config'

export default defineConfig({
  ...flows,
  testDir: '.',
  testMatch: '*.check.ts',
  timeout: 1_200_000,
  webServer: undefined,
})
