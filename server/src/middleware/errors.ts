import type { ErrorRequestHandler } from 'express'
import { refuse } from '../i18n/frame'
import type { Log } from '../lib/log'
import { Refusal } from '../lib/refusal'
import { languageOf } from '../lib/serve'

// PostgreSQL's classes for a value it cannot hold, and for a server that is going or coming.
const UNSTORABLE_VALUE = /^(22|54)...$/
const DATABASE_AWAY = /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE)$/

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error
  const { status, code = '', message = '' } = Object(error)
  if (status === 404) return refuse(404, 'not_found')
  if (status === 413) return refuse(413, 'body_too_large')
  if (status >= 400 && status < 500) return refuse(422, 'malformed_request').at('body')
  if (UNSTORABLE_VALUE.test(code)) return refuse(422, 'value_out_of_range')
  const away = DATABASE_AWAY.test(code) || /^Connection terminated|not queryable/.test(message)
  return away ? refuse(503, 'unavailable') : refuse(500, 'server_error')
}

export function replyToErrors(log: Log): ErrorRequestHandler {
  return (err, req, res, next) => {
    if (res.headersSent) return next(err)
    const refusal = asRefusal(err)
    if (refusal.status >= 500 || refusal.code === 'value_out_of_range') {
      log.error({ err, path: req.path }, 'request failed')
    }
    res.removeHeader('Content-Disposition')
    res
      .status(refusal.status)
      .type('json')
      .json(refusal.reply(languageOf(req)))
  }
}
