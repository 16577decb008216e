import { networkInterfaces } from 'node:os'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { readSettings, SetupError } from '@saoek/server/config/settings'
import { createLog } from '@saoek/server/lib/log'
import { oneServerAtATime } from '@saoek/server/lib/migrate'
import { collectGarbageEarly, openBackend, startServer, stopOnSignal } from '@saoek/server/server'
import { signInAt } from './client'
import { DEV_PORT, REPOSITORY } from './places'
import { loadSamples } from './samples'
import { createScratchStorage } from './scratchStorage'
import { createStandIns, STAND_IN_PATHS } from './standIns'
import { devWebBuild } from './webBuild'

const { values: flags } = parseArgs({
  options: {
    lan: { type: 'boolean' },
    scratch: { type: 'boolean' },
    'api-only': { type: 'boolean' },
  },
})

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  const outward = addresses.find((address) => address?.family === 'IPv4' && !address.internal)
  if (!outward) throw new SetupError('This computer has no address on a local network.')
  return outward.address
}

async function launch(): Promise<void> {
  collectGarbageEarly()
  const scratch = flags.scratch ? await createScratchStorage() : undefined
  Object.assign(process.env, scratch?.variables)
  const dataDir = resolve(REPOSITORY, process.env.DATA_DIR || '.data')
  const origin = `http://${flags.lan ? lanAddress() : 'localhost'}:${DEV_PORT}`
  const standIns = await createStandIns(dataDir, origin)
  const settings = readSettings({
    ...standIns.variables,
    PAYMENT_ADAPTER: undefined,
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: flags.lan ? '0.0.0.0' : '127.0.0.1',
    PORT: DEV_PORT,
    PUBLIC_ORIGIN: origin,
    DATA_DIR: dataDir,
  })
  const [backend, webDir] = await Promise.all([
    openBackend(settings, createLog(settings.LOG_LEVEL)),
    flags['api-only'] ? undefined : devWebBuild(),
  ])
  settings.WEB_DIR ??= webDir
  backend.payments ??= standIns.gateway

  let ready = false
  const server = await startServer(backend, (app) => (req, res) => {
    if (!ready && req.url === '/api/health') return void res.writeHead(503).end()
    return STAND_IN_PATHS.test(req.url ?? '') ? standIns.app(req, res) : app(req, res)
  })
  stopOnSignal(() => server.stop().then(scratch?.remove))
  await oneServerAtATime(backend.db, () =>
    loadSamples({ backend, signIn: (role) => signInAt(origin, `${role}@saoek.test`) }),
  )
  ready = true

  console.log(`
  Saoek is running at ${origin}

  Sign in   homeowner@, advisor@, designer@ or ops@saoek.test, or any new address
  Pay       4242 4242 4242 4242 pays, 4000 0000 0000 0002 is declined
  Mail      ${standIns.mailFolder}
`)
}

await launch().catch((error) => {
  console.error(error instanceof SetupError ? error.message : error)
  process.exit(1)
})
