import type { RequestHandler } from 'express'
import helmet from 'helmet'
import type { Settings } from '../config/settings'

export function securityHeaders({ PUBLIC_ORIGIN, SENTRY_DSN }: Settings): RequestHandler {
  const secure = PUBLIC_ORIGIN.startsWith('https:')
  const sockets = PUBLIC_ORIGIN.replace(/^http/, 'ws')
  const crashReports = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : []
  return helmet({
    strictTransportSecurity: secure,
    // Set page by page, where the web build is served.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: ["'self'", 'data:', 'blob:', sockets, ...crashReports],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  })
}
