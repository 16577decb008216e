import type { RequestHandler, Router } from 'express'
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'
import { refuse } from '../i18n/frame'

/** By account once signed in, since a phone network puts many people behind one address. */
function perMinute(limit: number): RequestHandler {
  return rateLimit({
    limit,
    windowMs: 60_000,
    legacyHeaders: false,
    standardHeaders: 'draft-7',
    keyGenerator: (req, res) => res.locals.account?.id ?? ipKeyGenerator(req.ip ?? ''),
    handler: (_req, _res, next) => next(refuse(429, 'too_many_requests')),
  })
}

export function limitRates(api: Router): void {
  api.use(perMinute(1200))
  api.post('/auth/google', perMinute(120))
  api.post('/uploads', perMinute(60))
  // Tight enough to spoil the testing of stolen cards.
  api.post('/orders/:id/pay', perMinute(30))
}
