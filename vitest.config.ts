import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{domain,server,content,dev}/{src,test}/**/*.test.ts'],
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
})
