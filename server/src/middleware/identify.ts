import type { RequestHandler } from 'express'
import type { SessionCache } from '../lib/sessionCache'

/** Notes who is calling. Each endpoint's `access` then decides whether they may. */
export function identify(sessions: SessionCache): RequestHandler {
  return async (req, res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    res.setHeader('Cache-Control', 'no-store')
    if (token) res.locals.account = await sessions.accountOf(token)
    next()
  }
}
