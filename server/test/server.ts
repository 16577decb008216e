import { startTestServer, type TestServer } from '@saoek/dev/testServer'
import { afterAll, beforeAll } from 'vitest'

export { openSocket } from '@saoek/dev/testServer'
export type { Client, Person } from '@saoek/dev/client'
export type { TestServer }

/** One server for a test file. Its fields are there from the first `beforeAll` on. */
export function serverForTests(variables: Record<string, string> = {}): TestServer {
  const server = {} as TestServer
  beforeAll(async () => void Object.assign(server, await startTestServer(variables)))
  afterAll(() => server.stop?.())
  return server
}
