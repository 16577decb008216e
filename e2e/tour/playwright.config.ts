import config from '../../playwright.config'

export default {
  ...config,
  testDir: '.',
  testMatch: 'screenshots.ts',
  globalSetup: './setUp.ts',
  fullyParallel: true,
  workers: '50%',
  timeout: 600_000,
  webServer: config.webServer && { ...config.webServer, cwd: '../..' },
}
