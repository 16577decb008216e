const { spawn } = require('node:child_process')
const { once } = require('node:events')
const { createServer } = require('node:net')
const { join } = require('node:path')
const { setTimeout: sleep } = require('node:timers/promises')

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

module.exports = async function startServer() {
  const PORT = String(await freePort())
  const origin = (process.env.EXPO_PUBLIC_ORIGIN = `http://localhost:${PORT}`)
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/src/launch.ts', '--scratch', '--api-only'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, PORT, RATE_LIMITS: 'off' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
  globalThis.saoekServer = server
  while (!(await fetch(`${origin}/api/health`).catch(() => ({}))).ok) {
    if (server.exitCode !== null) throw new Error('The server did not start')
    await sleep(500)
  }
}
