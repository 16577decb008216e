import { availableParallelism } from 'node:os'
import { defineConfig } from 'vitest/config'

const { TEST_REPORTS } = process.env

export default defineConfig({
  test: {
    include: ['{domain,server,content,dev}/{src,test}/**/*.test.ts'],
    // Each worker's server opens a pool, and PostgreSQL allows 100 connections unless told.
    maxWorkers: Math.min(availableParallelism(), 5),
    globalSetup: 'dev/src/testRun.ts',
    testTimeout: 90_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    silent: 'passed-only',
    ...(TEST_REPORTS && {
      reporters: ['default', 'json'],
      outputFile: `${TEST_REPORTS}/vitest.json`,
    }),
  },
})
