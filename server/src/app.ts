import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { constants } from 'node:zlib'
import { LIMITS, type Endpoint } from '@saoek/domain'
import compression from 'compression'
import express, { Router, type Express } from 'express'
import { refuse } from './i18n/frame'
import type { Area, Backend } from './lib/backend'
import { describeApi } from './lib/openapi'
import { endpointsOf } from './lib/serve'
import { replyToErrors } from './middleware/errors'
import { identify } from './middleware/identify'
import { limitRates } from './middleware/rateLimits'
import { logRequests } from './middleware/requestLog'
import { securityHeaders } from './middleware/securityHeaders'
import { mountAppLinks } from './routes/appLinks'
import { mountFiles } from './routes/files'
import { mountWebApp } from './routes/webApp'

const PACKAGED_WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url))
const QUICK_COMPRESSION = { level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } }

function notFound(): never {
  throw refuse(404, 'not_found')
}

function createApi(backend: Backend, areas: Area[]): Router {
  const api = Router().use(identify(backend.sessions))
  if (backend.settings.RATE_LIMITS === 'on') limitRates(api)
  api.use(compression(QUICK_COMPRESSION), express.json({ limit: LIMITS.jsonBytes }))
  for (const mount of areas.flatMap((area) => area.routes)) mount(api, backend)
  let document: object | undefined
  api.get('/openapi.json', (_req, res) => res.json((document ??= describeApi(endpointsOf(api)))))
  return api.use(notFound)
}

export function createApp(
  backend: Backend,
  areas: Area[],
): { app: Express; endpoints: Endpoint[] } {
  const { settings, log } = backend
  const api = createApi(backend, areas)
  const app = express().disable('x-powered-by').disable('etag')
  app.set('trust proxy', settings.TRUST_PROXY)
  app.use(logRequests(log), securityHeaders(settings))
  app.use('/api', api)

  const pictureFolders = areas.flatMap((area) => Object.entries(area.pictureFolders ?? {}))
  mountFiles(app, backend, new Map(pictureFolders))
  mountAppLinks(app, settings)
  for (const area of areas) area.pages?.(app, backend)
  const webDir = settings.WEB_DIR ?? PACKAGED_WEB_DIR
  if (existsSync(webDir)) mountWebApp(app, webDir)

  app.use(notFound)
  app.use(replyToErrors(log))
  return { app, endpoints: endpointsOf(api) }
}
