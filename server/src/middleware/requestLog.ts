import type { RequestHandler } from 'express'
import type { Log } from '../lib/log'

/** Leaves out the query, headers and body, where tokens, signatures and cards travel. */
export function logRequests(log: Log): RequestHandler {
  return (req, res, next) => {
    const { method, path, ip } = req
    const started = performance.now()
    res.on('finish', () => {
      const ms = Math.round(performance.now() - started)
      log.info({ method, path, status: res.statusCode, ms, ip, account: res.locals.account?.id })
    })
    next()
  }
}
